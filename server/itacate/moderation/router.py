from uuid import UUID

import structlog
from fastapi import APIRouter

from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.pagination import Page, PageQueryDep
from itacate.core.runtime import SessionDep
from itacate.moderation import blocking, reports
from itacate.moderation.schemas import BlockCreate, BlockedUser, ReportCreate

router = APIRouter(tags=["moderation"])
logger = structlog.get_logger()


@router.post("/reports", status_code=204)
async def create_report(body: ReportCreate, session: SessionDep, caller: CurrentCaller) -> None:
    await reports.create_report(session, caller.user_id, body)
    await commit_and_publish_events(session)
    # The terms promise a review within 24 hours, so the operator alerts on this event.
    logger.warning("report_received", target_type=body.target_type, reason=body.reason)


@router.get("/me/blocks")
async def list_blocked_users(
    page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> Page[BlockedUser]:
    return await blocking.list_blocked_users(session, caller.user_id, page_query)


@router.post("/me/blocks", status_code=204)
async def block_user(body: BlockCreate, session: SessionDep, caller: CurrentCaller) -> None:
    await blocking.block_user(session, caller.user_id, body)
    await commit_and_publish_events(session)


@router.delete("/me/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, session: SessionDep, caller: CurrentCaller) -> None:
    await blocking.unblock_user(session, caller.user_id, user_id)
    await commit_and_publish_events(session)
