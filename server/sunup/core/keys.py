from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr


def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    """Derive a 32-byte key that is independent of the key for any other `purpose`."""
    hkdf = HKDF(algorithm=SHA256(), length=32, salt=None, info=purpose.encode())
    return hkdf.derive(secret_key.get_secret_value().encode())
