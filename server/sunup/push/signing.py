"""APNs and Web Push both authenticate the server by an ES256 JWT."""

import jwt
from cryptography.hazmat.primitives.asymmetric.ec import (
    SECP256R1,
    EllipticCurvePrivateKey,
)
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import SecretStr

SIGNING_ALGORITHM = "ES256"


def load_private_key(pem: SecretStr) -> EllipticCurvePrivateKey:
    key = load_pem_private_key(pem.get_secret_value().encode(), password=None)
    if isinstance(key, EllipticCurvePrivateKey) and isinstance(key.curve, SECP256R1):
        return key
    raise ValueError("private key must be on the P-256 curve")


def sign_token(
    claims: dict[str, object],
    private_key: EllipticCurvePrivateKey,
    headers: dict[str, str] | None = None,
) -> str:
    key = jwt.Key.load(private_key, SIGNING_ALGORITHM)
    return jwt.encode(claims, key, SIGNING_ALGORITHM, headers)
