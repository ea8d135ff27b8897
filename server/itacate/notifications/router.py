from fastapi import APIRouter, status
from sqlalchemy import ColumnElement
from sqlmodel import col

from itacate.auth.dependencies import CurrentCaller
from itacate.core.events import commit_and_publish_events
from itacate.core.pagination import Page, PageQueryDep
from itacate.core.runtime import SessionDep
from itacate.notifications import queries, service
from itacate.notifications.models import Notification
from itacate.notifications.schemas import (
    NotificationItem,
    NotificationsRead,
    UnreadNotificationCount,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    page_query: PageQueryDep, session: SessionDep, caller: CurrentCaller
) -> Page[NotificationItem]:
    return await queries.list_notifications(session, caller, page_query)


@router.get("/unread-count")
async def get_unread_notification_count(
    session: SessionDep, caller: CurrentCaller
) -> UnreadNotificationCount:
    unread_count = await queries.count_unread_notifications(session, caller.user_id)
    return UnreadNotificationCount(unread_count=unread_count)


@router.post("/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notifications_read(
    session: SessionDep, caller: CurrentCaller, body: NotificationsRead | None = None
) -> None:
    """Marks every notification when `notificationIds` and `createdUntil` are absent."""
    conditions: list[ColumnElement[bool]] = []
    if body and body.notification_ids is not None:
        conditions.append(col(Notification.id).in_(body.notification_ids))
    if body and body.created_until:
        conditions.append(col(Notification.created_at) <= body.created_until)
    await service.mark_notifications_read(session, caller.user_id, *conditions)
    await commit_and_publish_events(session)
