import socket
from contextlib import ExitStack
from dataclasses import astuple, dataclass

LOOPBACK_HOST = "127.0.0.1"


@dataclass(frozen=True)
class Ports:
    api: int = 8000
    web: int = 5173
    inbound_smtp: int = 2525
    mailbox_http: int = 8025
    mailbox_smtp: int = 1025


def build_ports(offset: int) -> Ports:
    return Ports(*(port + offset for port in astuple(Ports())))


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        listeners = [
            stack.enter_context(socket.create_server((LOOPBACK_HOST, 0)))
            for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


def allocate_ports() -> Ports:
    return Ports(*find_free_ports(len(astuple(Ports()))))


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0
