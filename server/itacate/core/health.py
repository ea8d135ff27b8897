from fastapi import APIRouter
from sqlmodel import literal, select

from itacate.core.runtime import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, operation_id="probe_liveness")
async def check_liveness() -> None:
    """Answers without database access; the app uses it as its reachability probe."""


@router.get("/health/ready", status_code=204)
async def check_readiness(session: SessionDep) -> None:
    """Answers 503 while PostgreSQL is unreachable. Requests succeed without Redis."""
    await session.exec(select(literal(1)))
