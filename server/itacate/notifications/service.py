from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, insert, not_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.events import queue_task, queue_user_event
from itacate.core.i18n import Language
from itacate.notifications.models import NewNotification, Notification
from itacate.notifications.rendering import load_render_context

SEND_DUE_PUSHES_TASK = "send_due_pushes"

# Without `render_nulls`, rows that differ in which columns are NULL take separate statements.
_INSERT_NOTIFICATIONS = insert(Notification).execution_options(render_nulls=True)


async def create_notifications(
    session: AsyncSession, notifications: Sequence[NewNotification]
) -> None:
    """Stores the rows and queues their socket events and pushes. A muted type is still listed."""
    if not notifications:
        return
    context = await load_render_context(session, notifications)
    rows = []
    for notification in notifications:
        recipient = context.users_by_id[notification.user_id]
        if not recipient.is_active:
            continue
        if recipient.has_push_token and notification.type not in recipient.muted_types:
            notification.push_due_at = notification.created_at
        rows.append(notification.model_dump())
        item = context.render_notification(notification, recipient.language or Language.SPANISH)
        queue_user_event(session, [recipient.id], "notification:new", item.model_dump(mode="json"))
    if rows:
        await session.exec(_INSERT_NOTIFICATIONS, params=rows)
    if any(notification.push_due_at for notification in notifications):
        queue_task(session, SEND_DUE_PUSHES_TASK)


async def mark_notifications_read(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user_id, not_(col(Notification.read)), *conditions)
        .values(read=True)
    )
