from fastapi import APIRouter, Depends

from sunup.auth.dependencies import authenticate_request
from sunup.http.dependencies import ServicesDep
from sunup.push.schemas import PushConfig

router = APIRouter(prefix="/push", tags=["push"])


@router.get("/config", dependencies=[Depends(authenticate_request)])
def get_push_config(services: ServicesDep) -> PushConfig:
    return services.push.config
