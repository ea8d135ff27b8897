from fastapi import APIRouter

from itacate.account_deletion import queries, service
from itacate.account_deletion.schemas import DeletionPreview
from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.runtime import SessionDep

router = APIRouter(tags=["account deletion"])


@router.get("/me/deletion-preview")
async def get_deletion_preview(session: SessionDep, caller: CurrentCaller) -> DeletionPreview:
    return await queries.get_deletion_preview(session, caller.user_id)


@router.delete("/me", status_code=204)
async def delete_account(session: SessionDep, caller: CurrentCaller) -> None:
    await service.delete_account(session, caller.user_id)
    await commit_and_publish_events(session)
