"""Generates the keys that tests and benchmarks of the real transports need."""

from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
)

from dev.ports import LOOPBACK_HOST


def generate_private_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


def encode_private_key(key: ec.EllipticCurvePrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def write_loopback_certificate(output_directory: Path) -> Path:
    """Write a self-signed TLS certificate and its key to one PEM file."""
    key = generate_private_key()
    name = x509.Name.from_rfc4514_string(f"CN={LOOPBACK_HOST}")
    addresses = x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK_HOST))])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(addresses, critical=False)
        .sign(key, SHA256())
    )
    path = output_directory / "loopback.pem"
    path.write_text(
        certificate.public_bytes(Encoding.PEM).decode() + encode_private_key(key)
    )
    return path
