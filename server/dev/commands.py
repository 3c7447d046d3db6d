"""The command lines of the server's processes."""

import sys

from dev.ports import LOOPBACK_HOST, Ports

DEV_ENTRYPOINT = (sys.executable, "-m", "dev.entrypoint")
WORKER_OPTIONS = ("--without-mingle", "--without-gossip", "--without-heartbeat")


def build_dev_commands(
    ports: Ports, api_host: str = LOOPBACK_HOST
) -> dict[str, list[str]]:
    return {
        "api": [*DEV_ENTRYPOINT, "api", api_host, str(ports.api)],
        "worker": [*DEV_ENTRYPOINT, "celery", "--quiet", "worker", *WORKER_OPTIONS],
        "beat": [*DEV_ENTRYPOINT, "celery", "--quiet", "beat"],
        "inbound_mail": [*DEV_ENTRYPOINT, "inbound_mail"],
    }


def build_production_command(entrypoint: str, *arguments: str) -> list[str]:
    return [sys.executable, "-m", f"sunup.entrypoints.{entrypoint}", *arguments]


def build_production_listener_commands(ports: Ports) -> dict[str, list[str]]:
    """Return the API and the mail receiver as deployed, without any fake."""
    return {
        "api": build_production_command("api", f"--port={ports.api}"),
        "inbound_mail": build_production_command("inbound_mail"),
    }
