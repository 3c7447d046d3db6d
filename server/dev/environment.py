"""The environment variables that configure the server for development."""

import os

from dev.identity.wiring import build_identity_environment
from dev.ports import LOOPBACK_HOST, Ports

UNLIMITED_RATE = "1000000/hour"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql://localhost/sunup_dev"


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or "redis://localhost:6379/0"


def build_environment(ports: Ports) -> dict[str, str]:
    return {
        "DATABASE_URL": get_database_url(),
        "DATABASE_POOL_SIZE": "3",
        "REDIS_URL": get_redis_url(),
        "REDIS_KEY_PREFIX": f"sunup_dev_{ports.api}",
        "SECRET_KEY": "development-only-key-that-protects-nothing",
        "API_URL": f"http://localhost:{ports.api}",
        "WEB_URL": f"http://localhost:{ports.web}",
        "EXTRA_CORS_ORIGINS": '["*"]',
        "INBOX_DOMAIN": "in.sunup.example",
        "INBOUND_SMTP_PORT": str(ports.inbound_smtp),
        "MAIL_FROM_ADDRESS": "hello@sunup.example",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(ports.mailbox_smtp),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
        # Every client of a development server has the same address.
        "CODE_REQUESTS_PER_IP": UNLIMITED_RATE,
        "SIGN_IN_ATTEMPTS_PER_IP": UNLIMITED_RATE,
        **build_identity_environment(),
    }
