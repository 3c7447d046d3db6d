"""Runs the server for development. Reads DATABASE_URL, REDIS_URL and PORT_OFFSET."""

import argparse
import os
import signal
from contextlib import ExitStack

from dev.commands import build_dev_commands
from dev.demo.seed import (
    DEMO_DOMAIN,
    DEMO_NAMES,
    DEMO_PASSWORD,
    build_email,
    create_demo_accounts,
    has_demo_accounts,
)
from dev.environment import (
    build_environment,
    get_database_url,
    get_redis_url,
)
from dev.ephemeral import create_ephemeral_storage
from dev.mailbox.server import run_mailbox
from dev.ports import LOOPBACK_HOST, Ports, build_ports, is_port_open
from dev.processes import ProcessSupervisor
from dev.services import create_dev_services
from dev.storage import (
    check_redis,
    create_database,
    migrate_database,
)

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--host",
        nargs="?",
        const="0.0.0.0",
        default=LOOPBACK_HOST,
        help="serve the API on the local network, for a physical phone",
    )
    parser.add_argument(
        "--ephemeral",
        action="store_true",
        help="use a new database and Redis key prefix, and remove both on exit",
    )
    return parser.parse_args()


def handle_stop_signal(signal_number: int, frame: object) -> None:
    # A second signal would interrupt the cleanup and leave processes running.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit(0)


def check_ports(ports: Ports) -> None:
    for port in (ports.api, ports.inbound_smtp, ports.mailbox_http, ports.mailbox_smtp):
        if is_port_open(port):
            raise SystemExit(
                f"Port {port} is in use. Stop its process or set PORT_OFFSET."
            )


def seed_database() -> None:
    services = create_dev_services()
    if not has_demo_accounts(services, DEMO_DOMAIN):
        create_demo_accounts(services, DEMO_DOMAIN)
    services.database.engine.dispose()


def print_addresses(ports: Ports) -> None:
    emails = " or ".join(build_email(name, DEMO_DOMAIN) for name in DEMO_NAMES)
    print(
        f"Web version   http://localhost:{ports.web}\n"
        f"API           http://localhost:{ports.api}\n"
        f"Mailbox       http://localhost:{ports.mailbox_http} (codes and invites)\n"
        f"Inbound SMTP  localhost:{ports.inbound_smtp}\n"
        f"Demo login    {emails}, password {DEMO_PASSWORD}",
        flush=True,
    )


def main() -> None:
    arguments = parse_arguments()
    port_offset = int(os.environ.get("PORT_OFFSET") or 0)
    ports = build_ports(port_offset)
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    check_ports(ports)
    check_redis(get_redis_url())

    with ExitStack() as stack:
        environment = build_environment(ports)
        if arguments.ephemeral:
            environment |= stack.enter_context(
                create_ephemeral_storage(f"sunup_ephemeral_{port_offset}")
            )
        else:
            create_database(get_database_url())
            migrate_database(get_database_url())
        os.environ.update(environment)
        seed_database()

        stack.enter_context(run_mailbox(ports))
        commands = build_dev_commands(ports, arguments.host)
        supervisor = ProcessSupervisor(commands, environment)
        stack.callback(supervisor.close)
        supervisor.start_all()
        supervisor.wait_for_port(ports.api)
        supervisor.wait_for_port(ports.inbound_smtp)
        print_addresses(ports)
        supervisor.wait_for_failure()


if __name__ == "__main__":
    main()
