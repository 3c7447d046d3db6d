from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from sunup.devices.models import DeviceRow
from sunup.push.schemas import PushRegistration


def store_push_registration(
    session: Session, device_id: UUID, registration: PushRegistration
) -> None:
    # After an offline sign-out, the phone's previous session still holds the token.
    clear_token(session, registration.token)
    session.execute(
        update(DeviceRow)
        .where(DeviceRow.id == device_id)
        .values(
            push_registration=registration.model_dump(), push_token=registration.token
        )
    )


def clear_token(session: Session, token: str) -> None:
    """`token` is a device's push token or a Live Activity's."""
    session.execute(
        update(DeviceRow)
        .where(DeviceRow.push_token == token)
        .values(push_registration=None, push_token=None)
    )
    session.execute(
        update(DeviceRow)
        .where(DeviceRow.activity_push_token == token)
        .values(activity_push_token=None)
    )
