from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from sunup.core.schemas import ApiModel, StorableText
from sunup.push.schemas import ApnsToken, PushRegistration

MAX_OCCURRENCE_KEY_LENGTH = 64
MAX_REPORTED_KEYS = 5000

OccurrenceKey = Annotated[
    StorableText, StringConstraints(max_length=MAX_OCCURRENCE_KEY_LENGTH)
]
OccurrenceKeys = Annotated[list[OccurrenceKey], Field(max_length=MAX_REPORTED_KEYS)]


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class DeviceReport(ApiModel):
    device_id: UUID
    platform: DevicePlatform
    notifications_allowed: bool
    exact_alarms_allowed: bool
    scheduled_keys: OccurrenceKeys
    delivered_keys: OccurrenceKeys


class DeviceRegistration(ApiModel):
    platform: DevicePlatform
    push: PushRegistration | None


class ActivityTokenRequest(ApiModel):
    activity_push_token: ApnsToken | None
