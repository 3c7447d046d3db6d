from dataclasses import astuple, dataclass


@dataclass(frozen=True)
class Ports:
    api: int = 8000
    web: int = 5173
    inbound_smtp: int = 2525
    mailbox_http: int = 8025
    mailbox_smtp: int = 1025


def build_ports(offset: int) -> Ports:
    return Ports(*(port + offset for port in astuple(Ports())))
