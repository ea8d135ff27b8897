from fastapi import APIRouter

from itacate.auth.dependencies import CurrentCaller, CurrentUser
from itacate.core.events import commit_and_publish_events
from itacate.core.runtime import SessionDep
from itacate.users import queries, service
from itacate.users.guards import lock_active_user
from itacate.users.schemas import UserProfile, UserProfileUpdate

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_my_profile(session: SessionDep, user: CurrentUser) -> UserProfile:
    return await queries.get_user_profile(session, user)


@router.patch("")
async def update_my_profile(
    body: UserProfileUpdate, session: SessionDep, caller: CurrentCaller
) -> UserProfile:
    user = await lock_active_user(session, caller.user_id)
    await service.update_profile(session, user, body)
    await commit_and_publish_events(session)
    return await queries.get_user_profile(session, user)
