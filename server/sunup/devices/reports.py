from sunup.auth.sessions import Principal
from sunup.core.errors import NotFoundError
from sunup.devices.schemas import DeviceReport
from sunup.devices.service import get_or_create_device
from sunup.sync.transaction import WriteTransaction


def store_device_report(
    transaction: WriteTransaction, principal: Principal, report: DeviceReport
) -> None:
    """Store `report` in the transaction of the mutations that it arrived with."""
    try:
        device = get_or_create_device(
            transaction, principal, report.device_id, report.platform
        )
    except NotFoundError:
        # A report for another user's device must not block the mutation queue.
        return
    device.notifications_allowed = report.notifications_allowed
    device.exact_alarms_allowed = report.exact_alarms_allowed
    device.scheduled_keys = report.scheduled_keys
    device.delivered_keys = report.delivered_keys
