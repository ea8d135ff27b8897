from uuid import UUID

from fastapi import APIRouter

from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.runtime import SessionDep
from itacate.follows import service

router = APIRouter(prefix="/kitchens/{kitchen_id}/follow", tags=["follows"])


@router.put("", status_code=204)
async def follow_kitchen(kitchen_id: UUID, session: SessionDep, caller: CurrentCaller) -> None:
    await service.follow_kitchen(session, caller.user_id, kitchen_id)
    await commit_and_publish_events(session)


@router.delete("", status_code=204)
async def unfollow_kitchen(kitchen_id: UUID, session: SessionDep, caller: CurrentCaller) -> None:
    await service.unfollow_kitchen(session, caller.user_id, kitchen_id)
    await commit_and_publish_events(session)
