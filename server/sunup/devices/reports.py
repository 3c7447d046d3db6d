from sunup.auth.sessions import Principal
from sunup.devices.schemas import DeviceReport
from sunup.sync.transaction import WriteTransaction


def store_device_report(
    transaction: WriteTransaction, principal: Principal, report: DeviceReport
) -> None:
    """Store `report` in the transaction of the mutations that it arrived with."""
