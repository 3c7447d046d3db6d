from threading import BoundedSemaphore

from passlib.context import CryptContext

# OWASP's recommended Argon2id parameters.
MEMORY_COST_KIB = 19 * 1024
TIME_COST = 2

# Bounds the memory that a burst of sign-ins can take.
MAX_CONCURRENT_HASHES = 2


class SecretHasher:
    """Hashes low-entropy secrets: sign-in codes and passwords."""

    def __init__(self, memory_cost_kib: int = MEMORY_COST_KIB) -> None:
        self._context = CryptContext(
            schemes=["argon2"],
            argon2__memory_cost=memory_cost_kib,
            argon2__rounds=TIME_COST,
            argon2__parallelism=1,
        )
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)

    def hash_secret(self, secret: str) -> str:
        with self._semaphore:
            return self._context.hash(secret)

    def verify_secret(self, secret: str, secret_hash: str | None) -> bool:
        """With `secret_hash` None, return False after the usual verification time."""
        with self._semaphore:
            return self._context.verify(secret, secret_hash)
