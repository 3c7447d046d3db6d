from datetime import timedelta

from sunup.devices.models import DeviceRow
from sunup.devices.schemas import DevicePlatform

ANDROID_BACKUP_DELAY = timedelta(seconds=60)


def get_backup_delay(device: DeviceRow, occurrence_key: str) -> timedelta | None:
    """Return how long after an occurrence to push it to `device`, or None for never."""
    if occurrence_key in device.delivered_keys:
        return None
    if device.notifications_allowed and occurrence_key in device.scheduled_keys:
        if device.platform is DevicePlatform.IOS:
            # An iOS app cannot discard a visible push that duplicates its own alert.
            return None
        if device.platform is DevicePlatform.ANDROID and device.exact_alarms_allowed:
            # The app discards the push if its alarm has fired.
            return ANDROID_BACKUP_DELAY
    return timedelta(0)
