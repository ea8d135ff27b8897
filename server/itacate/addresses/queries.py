from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.models import SavedAddress
from itacate.addresses.schemas import SavedAddressDetail
from itacate.core.errors import NotFoundError
from itacate.core.pagination import Page, PageQuery, paginate_newest_first, split_page


async def get_own_address(
    session: AsyncSession, address_id: UUID, user_id: UUID, *, lock: bool = False
) -> SavedAddress:
    statement = select(SavedAddress).where(
        SavedAddress.id == address_id, SavedAddress.user_id == user_id
    )
    result = await session.exec(statement.with_for_update() if lock else statement)
    address = result.first()
    if address is None:
        raise NotFoundError(f"User {user_id} has no address {address_id}")
    return address


async def list_addresses(
    session: AsyncSession, user_id: UUID, page_query: PageQuery
) -> Page[SavedAddressDetail]:
    statement = paginate_newest_first(
        select(SavedAddress).where(SavedAddress.user_id == user_id),
        page_query,
        col(SavedAddress.last_used_at),
        col(SavedAddress.id),
    )
    addresses, next_cursor = split_page(
        (await session.exec(statement)).all(),
        page_query.limit,
        lambda address: (address.last_used_at, address.id),
    )
    items = [SavedAddressDetail.model_validate(address) for address in addresses]
    return Page(items=items, next_cursor=next_cursor)
