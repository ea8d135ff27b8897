from uuid import UUID

from fastapi import APIRouter, status

from itacate.addresses import queries, service
from itacate.addresses.schemas import SavedAddressCreate, SavedAddressDetail, SavedAddressUpdate
from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.idempotency import IdempotentRequestDep
from itacate.core.pagination import Page, PageQueryDep
from itacate.core.runtime import SessionDep

router = APIRouter(prefix="/me/addresses", tags=["addresses"])


@router.get("")
async def list_saved_addresses(
    page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> Page[SavedAddressDetail]:
    """Most recently used first."""
    return await queries.list_addresses(session, caller.user_id, page_query)


@router.post("")
async def create_saved_address(
    body: SavedAddressCreate,
    session: SessionDep,
    caller: CurrentCaller,
    request: IdempotentRequestDep,
) -> SavedAddressDetail:
    address_id = await request.run_once(
        caller.user_id, body, lambda: service.create_address(session, caller.user_id, body)
    )
    await commit_and_publish_events(session)
    address = await queries.get_own_address(session, address_id, caller.user_id)
    return SavedAddressDetail.model_validate(address)


@router.get("/{address_id}")
async def get_saved_address(
    address_id: UUID, session: SessionDep, caller: CurrentCaller
) -> SavedAddressDetail:
    address = await queries.get_own_address(session, address_id, caller.user_id)
    return SavedAddressDetail.model_validate(address)


@router.patch("/{address_id}")
async def update_saved_address(
    address_id: UUID, body: SavedAddressUpdate, session: SessionDep, caller: CurrentCaller
) -> SavedAddressDetail:
    address = await queries.get_own_address(session, address_id, caller.user_id, lock=True)
    service.update_address(address, body)
    await commit_and_publish_events(session)
    return SavedAddressDetail.model_validate(address)


@router.delete("/{address_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_saved_address(
    address_id: UUID, session: SessionDep, caller: CurrentCaller
) -> None:
    address = await queries.get_own_address(session, address_id, caller.user_id, lock=True)
    await session.delete(address)
    await commit_and_publish_events(session)
