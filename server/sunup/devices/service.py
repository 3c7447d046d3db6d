from uuid import UUID

from sqlalchemy import delete

from sunup.auth.models import SessionRow
from sunup.auth.sessions import Principal
from sunup.core.errors import NotFoundError, UnauthorizedError
from sunup.devices.models import DeviceRow
from sunup.devices.schemas import DevicePlatform, DeviceRegistration
from sunup.reminders.summary_schedule import schedule_next_summary
from sunup.services import Services
from sunup.sync.transaction import WriteTransaction, begin_write
from sunup.users.models import UserRow


def get_or_create_device(
    transaction: WriteTransaction,
    principal: Principal,
    device_id: UUID,
    platform: DevicePlatform,
) -> DeviceRow:
    """Return the session's device. Raises NotFoundError for another user's id."""
    session = transaction.session
    device = session.get(DeviceRow, device_id)
    if device and device.user_id != principal.user_id:
        raise NotFoundError(f"device {device_id} not found")
    if device and device.session_id == principal.session_id:
        return device

    if not session.get(SessionRow, principal.session_id, with_for_update=True):
        raise UnauthorizedError("session was revoked during the request")
    # A reinstalled iOS app has a new device id, and its old session from the keychain.
    session.execute(
        delete(DeviceRow).where(
            (DeviceRow.id == device_id) | (DeviceRow.session_id == principal.session_id)
        )
    )
    device = DeviceRow(
        id=device_id,
        user_id=principal.user_id,
        session_id=principal.session_id,
        platform=platform,
    )
    session.add(device)
    return device


def store_device_registration(
    services: Services,
    principal: Principal,
    device_id: UUID,
    registration: DeviceRegistration,
) -> None:
    with begin_write(services, principal.user_id) as transaction:
        device = get_or_create_device(
            transaction, principal, device_id, registration.platform
        )
        previous_token = device.push_token
        user = transaction.session.get_one(UserRow, principal.user_id)
        schedule_next_summary(transaction.session, user, transaction.now)

    if registration.push:
        services.push.gateway.register(device_id, registration.push)
    elif previous_token:
        services.push.gateway.revoke(previous_token)


def store_activity_token(
    transaction: WriteTransaction,
    principal: Principal,
    device_id: UUID,
    token: str | None,
) -> None:
    # The token can arrive before the device's registration and first report.
    device = get_or_create_device(transaction, principal, device_id, DevicePlatform.IOS)
    device.activity_push_token = token
