from typing import Literal

from sunup.core.schemas import ApiModel


class HealthResponse(ApiModel):
    """`degraded` means that Redis is down: sync works, but sign-in and jobs do not."""

    status: Literal["ok", "degraded"]
