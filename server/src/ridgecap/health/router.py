from fastapi import APIRouter, Depends, Response

from ridgecap.common.errors import ApiError
from ridgecap.common.schemas import ResponseModel
from ridgecap.error_handlers import ErrorResponse
from ridgecap.health.migrations import is_migrated
from ridgecap.resources import AppResources


class HealthStatus(ResponseModel):
    status: str = "ok"


async def disable_caching(response: Response) -> None:
    response.headers["Cache-Control"] = "no-store"


router = APIRouter(tags=["health"], dependencies=[Depends(disable_caching)])


@router.get("/health")
async def check_health() -> HealthStatus:
    """Succeed while the process serves requests. It does not use the database."""
    return HealthStatus()


@router.get("/ready", responses={503: {"model": ErrorResponse}})
async def check_readiness(resources: AppResources) -> HealthStatus:
    """Succeed if the database is reachable and migrated."""
    async with resources.engine.connect() as connection:
        if not await connection.run_sync(is_migrated):
            raise ApiError(503, "migration_pending", "the database requires `alembic upgrade head`")
    return HealthStatus()
