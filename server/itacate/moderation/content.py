"""The records that users report and that the operator hides."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.chat.models import Message
from itacate.core.clock import get_current_time
from itacate.core.errors import InvalidInputError, NotFoundError
from itacate.core.events import queue_resource_change
from itacate.cravings.closing import cancel_cravings_by_server
from itacate.cravings.models import Craving
from itacate.dishes.models import Dish
from itacate.kitchens.models import Kitchen
from itacate.moderation.models import ReportTargetType
from itacate.orders.models import Order
from itacate.reviews.models import Review
from itacate.reviews.service import set_review_visibility
from itacate.users.models import User

Content = User | Dish | Craving | Review | Message

_MODELS_BY_TARGET_TYPE: dict[ReportTargetType, type[Content]] = {
    ReportTargetType.USER: User,
    ReportTargetType.DISH: Dish,
    ReportTargetType.CRAVING: Craving,
    ReportTargetType.REVIEW: Review,
    ReportTargetType.MESSAGE: Message,
}


@dataclass(frozen=True)
class ContentDescription:
    author_id: UUID | None
    # Texts and photo URLs.
    values: list[str | None]


async def get_content(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> Content | None:
    return await session.get(_MODELS_BY_TARGET_TYPE[target_type], target_id)


async def describe_content(session: AsyncSession, content: Content) -> ContentDescription:
    match content:
        case User():
            kitchens = await session.exec(select(Kitchen).where(Kitchen.owner_id == content.id))
            kitchen = kitchens.first()
            kitchen_values = [kitchen.name, kitchen.bio] if kitchen else []
            return ContentDescription(
                content.id, [content.display_name, content.avatar_url, *kitchen_values]
            )
        case Dish():
            dish_kitchen = await session.get_one(Kitchen, content.kitchen_id)
            return ContentDescription(
                dish_kitchen.owner_id, [content.title, content.description, *content.photo_urls]
            )
        case Craving():
            return ContentDescription(content.customer_id, [content.text, content.photo_url])
        case Review():
            return ContentDescription(content.author_id, [content.comment, content.photo_url])
        case Message():
            return ContentDescription(content.sender_id, [content.body])


async def set_content_visibility(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID, *, is_hidden: bool
) -> None:
    """Idempotent. Hiding cancels an open craving, and unhiding does not reopen it."""
    content = await get_content(session, target_type, target_id)
    match content:
        case None:
            raise NotFoundError(f"No {target_type} has ID {target_id}")
        case User():
            raise InvalidInputError("A user cannot be hidden; suspend the account instead")
        case Review():
            await set_review_visibility(session, content.id, is_hidden=is_hidden)
        case Craving() if is_hidden:
            await cancel_cravings_by_server(session, col(Craving.id) == content.id)
        case Dish():
            kitchen = await session.get_one(Kitchen, content.kitchen_id)
            queue_resource_change(session, [kitchen.owner_id], "dishes", content.id)
        case Message():
            order = await session.get_one(Order, content.order_id)
            queue_resource_change(session, [order.customer_id, order.cook_id], "orders", order.id)
    content.hidden_at = (content.hidden_at or get_current_time()) if is_hidden else None
