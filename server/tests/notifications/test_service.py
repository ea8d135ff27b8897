import pytest
from sqlmodel import select

from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events
from itacate.core.i18n import Language
from itacate.notifications.models import Notification
from itacate.notifications.service import create_notifications
from tests.support.factories import create_user
from tests.support.notifications import build_notification, create_device, notify_user


def get_event_names(events):
    return [event.name for event in events]


async def test_publishes_socket_event_and_push_task_after_commit(session, published_events):
    user = await create_user(session)
    await create_device(session, user.id)

    await create_notifications(session, [build_notification(user.id)])
    names_before_commit = get_event_names(published_events)
    await commit_and_publish_events(session)

    assert names_before_commit == []
    assert get_event_names(published_events) == ["notification:new", "send_due_pushes"]


async def test_socket_event_uses_language_of_latest_session(session, published_events):
    user = await create_user(session)
    await create_device(session, user.id, language=Language.ENGLISH)

    await notify_user(session, user.id)

    assert published_events[0].payload["title"] == "New review"


async def test_queues_no_push_without_token(session, published_events):
    await notify_user(session, (await create_user(session)).id)

    assert get_event_names(published_events) == ["notification:new"]


async def test_muted_type_is_stored_without_push(session):
    user = await create_user(session, muted_notification_types=["new_review"])
    await create_device(session, user.id)

    await notify_user(session, user.id)

    assert (await session.exec(select(Notification.push_due_at))).all() == [None]


@pytest.mark.parametrize("field_name", ["deleted_at", "suspended_at"])
async def test_stores_nothing_for_inactive_user(session, field_name):
    user = await create_user(session, **{field_name: get_current_time()})

    await notify_user(session, user.id)

    assert (await session.exec(select(Notification))).all() == []


async def test_query_count_is_constant(session, executed_statements):
    users = [await create_user(session) for _ in range(6)]
    await create_device(session, users[2].id)
    statement_counts = []

    for recipients in (users[:1], users):
        executed_statements.clear()
        await create_notifications(session, [build_notification(user.id) for user in recipients])
        await commit_and_publish_events(session)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]
