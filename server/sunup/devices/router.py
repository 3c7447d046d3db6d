from uuid import UUID

from fastapi import APIRouter

from sunup.auth.dependencies import PrincipalDep
from sunup.devices.schemas import ActivityTokenRequest, DeviceRegistration
from sunup.devices.service import store_activity_token, store_device_registration
from sunup.http.dependencies import ServicesDep
from sunup.sync.transaction import begin_write

router = APIRouter(prefix="/devices", tags=["devices"])


@router.put("/{device_id}", status_code=204)
def register_device(
    device_id: UUID,
    body: DeviceRegistration,
    principal: PrincipalDep,
    services: ServicesDep,
) -> None:
    """Sets how push reaches the device. A null `push` stops its pushes."""
    store_device_registration(services, principal, device_id, body)


@router.put("/{device_id}/activity-token", status_code=204)
def set_activity_token(
    device_id: UUID,
    body: ActivityTokenRequest,
    principal: PrincipalDep,
    services: ServicesDep,
) -> None:
    """Sets the push token of the iPhone's Live Activity, or null when it has none."""
    with begin_write(services, principal.user_id) as transaction:
        store_activity_token(
            transaction, principal, device_id, body.activity_push_token
        )
