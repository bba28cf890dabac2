from fastapi import APIRouter
from sqlalchemy import text

from myna.database import DatabaseSession
from myna.errors import ServiceUnavailableError, describe_errors
from myna.redis_client import get_redis

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=204, responses=describe_errors(ServiceUnavailableError))
def check_readiness(session: DatabaseSession) -> None:
    """Succeeds while MySQL and Redis answer."""
    session.execute(text("SELECT 1"))
    get_redis().ping()
