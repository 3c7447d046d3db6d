"""Makes one attempt at claimed deliveries. No transaction is open while it sends."""

import logging
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta

from pydantic import TypeAdapter

from sunup.devices.models import DeviceRow
from sunup.push.alerts import (
    build_hand_off_alert,
    build_project_deleted_alert,
    build_reminder_alert,
    build_summary_alert,
)
from sunup.push.gateway import Push, SendResult
from sunup.push.leases import CLOSED, Delivery, Release, release_deliveries
from sunup.push.live_activity import build_activity_payload
from sunup.push.payloads import PushKind, PushPayload, SyncPayload
from sunup.push.schemas import ApnsRegistration, PushRegistration
from sunup.push.snapshot import Snapshot, load_snapshots
from sunup.reminders.backup_rules import get_backup_delay
from sunup.services import Services

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(seconds=5), timedelta(seconds=60))
MAX_ATTEMPTS = len(RETRY_DELAYS) + 1

REGISTRATION_ADAPTER: TypeAdapter[PushRegistration] = TypeAdapter(PushRegistration)


def attempt_deliveries(services: Services, deliveries: Sequence[Delivery]) -> None:
    with services.database.open_read_session() as session:
        snapshots = load_snapshots(session, deliveries)

    now = services.clock.now()
    releases = dict.fromkeys(deliveries, CLOSED)
    pushes = {}
    for snapshot in snapshots:
        match plan_attempt(snapshot, now):
            case Push() as push:
                pushes[snapshot.delivery] = push
            case Release() as release:
                releases[snapshot.delivery] = release
    releases |= send_pushes(services, pushes)

    with services.database.begin_transaction() as session:
        release_deliveries(session, releases)


def plan_attempt(snapshot: Snapshot, now: datetime) -> Push | Release:
    """Return the push to send now, or how to release the delivery without one."""
    delivery = snapshot.delivery
    # The count exceeds the maximum only if a worker died during the last attempt.
    if now >= delivery.expires_at or delivery.attempt_count > MAX_ATTEMPTS:
        return CLOSED
    delay = get_backup_delay(snapshot.device, delivery.occurrence_key)
    if delay is None:
        return CLOSED
    if now < delivery.occurred_at + delay:
        return Release(delivery.occurred_at + delay, counts_as_attempt=False)

    registration = find_registration(snapshot.device, delivery.kind)
    payload = build_payload(snapshot, now)
    if registration is None or payload is None:
        return CLOSED
    return Push(delivery.device_id, registration, payload, delivery.expires_at)


def find_registration(device: DeviceRow, kind: PushKind) -> PushRegistration | None:
    if device.push_registration is None:
        return None
    registration = REGISTRATION_ADAPTER.validate_python(device.push_registration)
    if kind is not PushKind.LIVE_ACTIVITY:
        return registration
    if isinstance(registration, ApnsRegistration) and device.activity_push_token:
        # An activity has its own token, in the APNs environment of its app.
        return registration.model_copy(update={"token": device.activity_push_token})
    return None


def build_payload(snapshot: Snapshot, now: datetime) -> PushPayload | None:
    match snapshot.delivery.kind:
        case PushKind.REMINDER:
            return build_reminder_alert(snapshot)
        case PushKind.SUMMARY:
            return build_summary_alert(snapshot)
        case PushKind.HAND_OFF:
            return build_hand_off_alert(snapshot)
        case PushKind.PROJECT_DELETED:
            return build_project_deleted_alert(snapshot)
        case PushKind.SYNC:
            return SyncPayload()
        case PushKind.LIVE_ACTIVITY:
            return build_activity_payload(snapshot.focus_session, now)


def send_pushes(
    services: Services, pushes: Mapping[Delivery, Push]
) -> dict[Delivery, Release]:
    gateway = services.push.gateway
    results = gateway.send(list(pushes.values()))
    now = services.clock.now()
    releases = dict.fromkeys(pushes, CLOSED)
    for (delivery, push), result in zip(pushes.items(), results, strict=True):
        if result is SendResult.TOKEN_GONE:
            gateway.revoke(push.registration.token)
        elif result is SendResult.FAILED:
            releases[delivery] = plan_retry(delivery, now)
        elif result is SendResult.NOT_ATTEMPTED:
            releases[delivery] = Release(now, counts_as_attempt=False)
    return releases


def plan_retry(delivery: Delivery, now: datetime) -> Release:
    if delivery.attempt_count < MAX_ATTEMPTS:
        return Release(now + RETRY_DELAYS[delivery.attempt_count - 1])
    details = {"device_id": delivery.device_id, "kind": delivery.kind}
    logger.warning("push dropped after %d attempts", MAX_ATTEMPTS, extra=details)
    return CLOSED
