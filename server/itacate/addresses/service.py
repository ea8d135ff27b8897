from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.addresses.models import SavedAddress
from itacate.addresses.schemas import SavedAddressCreate, SavedAddressUpdate
from itacate.core.errors import ConflictError
from itacate.core.i18n import LocalizedText
from itacate.core.settings import get_settings
from itacate.users.guards import lock_active_user


class AddressLimitError(ConflictError):
    code = "address_limit_reached"
    user_message = LocalizedText(
        es="Puedes guardar hasta {limit} direcciones. Borra una para agregar otra.",
        en="You can save up to {limit} addresses. Delete one to add another.",
    )


async def create_address(
    session: AsyncSession, user_id: UUID, body: SavedAddressCreate
) -> SavedAddress:
    await lock_active_user(session, user_id)
    limit = get_settings().max_saved_addresses
    result = await session.exec(select(func.count()).where(SavedAddress.user_id == user_id))
    if result.one() >= limit:
        raise AddressLimitError(f"User {user_id} already has {limit} addresses", limit=limit)
    address = SavedAddress(
        user_id=user_id,
        label=body.label,
        lat=body.lat,
        lng=body.lng,
        address_details=body.address_details or None,
    )
    session.add(address)
    return address


def update_address(address: SavedAddress, update: SavedAddressUpdate) -> None:
    address.sqlmodel_update(update.model_dump(exclude_none=True))
    if "address_details" in update.model_fields_set:
        address.address_details = update.address_details or None
