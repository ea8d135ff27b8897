"""Notification rows hold only IDs, so names and titles are loaded when a text is rendered."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.models import AuthSession
from itacate.core.i18n import Language
from itacate.kitchens.models import Kitchen
from itacate.notifications import texts
from itacate.notifications.models import NewNotification, NotificationType
from itacate.notifications.schemas import NotificationItem
from itacate.orders.models import Order, OrderSource
from itacate.users.guards import IS_USER_ACTIVE
from itacate.users.models import Role, User

_TYPES_WITH_ORDER_LABEL = {NotificationType.ORDER_STATUS, NotificationType.NEW_REVIEW}


class UserProfile(NamedTuple):
    id: UUID
    display_name: str | None
    kitchen_name: str | None
    is_active: bool
    muted_types: list[str]
    # The language of the most recently used session; None without a session.
    language: Language | None
    has_push_token: bool


_USER_PROFILE_COLUMNS = [
    col(User.id),
    col(User.display_name),
    select(Kitchen.name).where(Kitchen.owner_id == User.id).scalar_subquery(),
    IS_USER_ACTIVE,
    col(User.muted_notification_types),
    select(AuthSession.language)
    .where(AuthSession.user_id == User.id)
    .order_by(col(AuthSession.last_used_at).desc())
    .limit(1)
    .scalar_subquery(),
    exists().where(col(AuthSession.user_id) == User.id, col(AuthSession.push_token).is_not(None)),
]
# Unlike IN, ANY gives one prepared statement for every number of users.
_SELECT_USER_PROFILES = select(*_USER_PROFILE_COLUMNS).where(
    col(User.id) == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)


@dataclass(frozen=True)
class RenderContext:
    users_by_id: dict[UUID, UserProfile]
    orders_by_id: dict[UUID, Order]

    def render_notification(
        self, notification: NewNotification, language: Language
    ) -> NotificationItem:
        template = texts.get_template(notification)
        values = {
            "actor": self._get_actor_name(notification) or texts.UNKNOWN_ACTOR.render(language),
            "order": self._render_order_label(notification, language),
        }
        return NotificationItem(
            id=notification.id,
            type=notification.type,
            ref_id=notification.ref_id,
            role=notification.role,
            order_status=notification.order_status,
            title=template.title.render(language, **values),
            body=template.body.render(language, **values),
            read=notification.read,
            created_at=notification.created_at,
        )

    def _get_actor_name(self, notification: NewNotification) -> str | None:
        if notification.actor_id is None:
            return None
        actor = self.users_by_id[notification.actor_id]
        return actor.kitchen_name if notification.role == Role.CUSTOMER else actor.display_name

    def _render_order_label(self, notification: NewNotification, language: Language) -> str:
        order = self.orders_by_id.get(notification.ref_id)
        if order is None:
            return texts.UNKNOWN_ORDER_LABEL.render(language)
        if order.source == OrderSource.CRAVING:
            return texts.CRAVING_ORDER_LABEL.render(language, reference=order.reference)
        if order.quantity == 1:
            return order.title
        return texts.MULTIPLE_PORTIONS_LABEL.render(
            language, quantity=order.quantity, title=order.title
        )


async def load_render_context(
    session: AsyncSession, notifications: Sequence[NewNotification]
) -> RenderContext:
    """Takes at most two queries, however many `notifications` there are."""
    user_ids = {item.user_id for item in notifications} | {
        item.actor_id for item in notifications if item.actor_id
    }
    user_rows = await session.exec(_SELECT_USER_PROFILES, params={"user_ids": list(user_ids)})
    users_by_id = {row[0]: UserProfile(*row) for row in user_rows}

    order_ids = {item.ref_id for item in notifications if item.type in _TYPES_WITH_ORDER_LABEL}
    if not order_ids:
        return RenderContext(users_by_id, {})
    orders = await session.exec(select(Order).where(col(Order.id).in_(order_ids)))
    return RenderContext(users_by_id, {order.id: order for order in orders})
