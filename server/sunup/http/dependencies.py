"""These dependencies are async because FastAPI runs a synchronous one in a thread."""

from ipaddress import ip_network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from sunup.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_client_ip(connection: HTTPConnection) -> str:
    """Return the subject of per-IP rate limits. An IPv6 subscriber has a whole /64."""
    host = connection.client.host if connection.client else "unknown"
    is_ipv6 = ":" in host and "." not in host
    return str(ip_network((host, 64), strict=False)) if is_ipv6 else host


ServicesDep = Annotated[Services, Depends(get_services)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
