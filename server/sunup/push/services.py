from dataclasses import dataclass

from sunup.core.clock import Clock
from sunup.core.database import Database
from sunup.push.apns import ApnsTransport
from sunup.push.gateway import PushGateway
from sunup.push.http_gateway import HttpPushGateway
from sunup.push.schemas import PushConfig
from sunup.push.signing import load_private_key
from sunup.push.web_push import WebPushTransport
from sunup.settings import Settings


@dataclass(frozen=True)
class PushServices:
    gateway: PushGateway
    config: PushConfig


def create_push_services(
    settings: Settings, clock: Clock, database: Database
) -> PushServices:
    apns = web_push = None
    if apns_key := settings.push.apns_private_key:
        apns = ApnsTransport(settings.push, load_private_key(apns_key), clock)
    if vapid_key := settings.push.vapid_private_key:
        web_push = WebPushTransport(settings.push, load_private_key(vapid_key), clock)
    return PushServices(
        gateway=HttpPushGateway(database, apns, web_push),
        config=PushConfig(
            vapid_public_key=web_push.public_key if web_push else None,
            apns_available=apns is not None,
        ),
    )
