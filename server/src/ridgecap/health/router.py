from fastapi import APIRouter, Response

from ridgecap.common.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthStatus(ResponseModel):
    status: str = "ok"


@router.get("/health")
async def check_health(response: Response) -> HealthStatus:
    """Succeed while the process serves requests. It does not use the database."""
    # Phones poll this route to detect a connection, so a cached answer would be wrong.
    response.headers["Cache-Control"] = "no-store"
    return HealthStatus()
