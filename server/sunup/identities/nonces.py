from sunup.core.tokens import hash_token
from sunup.identities.errors import InvalidIdentityTokenError
from sunup.identities.verifier import MAX_CLOCK_SKEW, IdentityClaims
from sunup.services import Services


def consume_nonce(
    services: Services, claims: IdentityClaims, nonce: str | None
) -> None:
    """Raise unless the token was issued for `nonce` and has not been used.

    The token holds only the hash, so a leaked token does not sign anyone in.
    """
    if nonce is None or hash_token(nonce) != claims.nonce_hash:
        raise InvalidIdentityTokenError("nonce does not match identityToken")
    key = f"{services.settings.redis_key_prefix}:used_nonces:{claims.nonce_hash}"
    acceptance_period = claims.expires_at - claims.issued_at + 2 * MAX_CLOCK_SKEW
    if not services.redis.set(key, 1, nx=True, ex=acceptance_period):
        raise InvalidIdentityTokenError("nonce has already been used")
