from uuid import UUID

from sqlmodel import col, func, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.auth.sessions import Caller
from itacate.core.pagination import Page, PageQuery, paginate_newest_first, split_page
from itacate.notifications.models import Notification
from itacate.notifications.rendering import load_render_context
from itacate.notifications.schemas import NotificationItem

MAX_UNREAD_COUNT = 100


async def list_notifications(
    session: AsyncSession, caller: Caller, page_query: PageQuery
) -> Page[NotificationItem]:
    statement = paginate_newest_first(
        select(Notification).where(Notification.user_id == caller.user_id),
        page_query,
        col(Notification.created_at),
        col(Notification.id),
    )
    notifications, next_cursor = split_page(
        (await session.exec(statement)).all(),
        page_query.limit,
        lambda notification: (notification.created_at, notification.id),
    )
    context = await load_render_context(session, notifications)
    items = [context.render_notification(item, caller.language) for item in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    unread_rows = (
        select(Notification.user_id)
        .where(Notification.user_id == user_id, not_(col(Notification.read)))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return (await session.exec(select(func.count()).select_from(unread_rows))).one()
