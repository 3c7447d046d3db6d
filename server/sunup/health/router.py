from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from sunup.health.schemas import HealthResponse
from sunup.http.dependencies import ServicesDep

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(services: ServicesDep) -> HealthResponse:
    """Answers 503 while PostgreSQL is down."""
    with services.database.open_read_session() as session:
        session.execute(select(1))
    try:
        services.redis.ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
