from unittest.mock import AsyncMock, Mock

import pytest

from itacate.core import events
from itacate.core.events import EventPublisher, SocketEvent, TaskEvent


@pytest.fixture
def publisher():
    return EventPublisher(socket_manager=AsyncMock(), celery=Mock())


@pytest.fixture
def clock(monkeypatch):
    clock = Mock(monotonic=Mock(return_value=0))
    monkeypatch.setattr(events, "time", clock)
    return clock


async def test_socket_events_of_a_commit_share_one_message(publisher):
    await publisher.publish_events([SocketEvent(["a"], "one", {}), SocketEvent(["b"], "two", {})])

    publisher.socket_manager.emit_batch.assert_awaited_once_with(
        [(["a"], "one", {}), (["b"], "two", {})]
    )


async def test_task_that_has_not_started_serves_an_equal_event(publisher, clock):
    for _ in range(2):
        await publisher.publish_events([TaskEvent("sweep", ())])

    publisher.celery.send_task.assert_called_once_with(
        "sweep", (), countdown=events.TASK_DELAY_SECONDS
    )


async def test_event_after_the_start_time_enqueues_the_task_again(publisher, clock):
    await publisher.publish_events([TaskEvent("sweep", ())])
    clock.monotonic.return_value = events.TASK_DELAY_SECONDS

    await publisher.publish_events([TaskEvent("sweep", ())])

    assert publisher.celery.send_task.call_count == 2


async def test_tasks_with_different_arguments_are_both_enqueued(publisher, clock):
    await publisher.publish_events([TaskEvent("send", (1,)), TaskEvent("send", (2,))])

    assert publisher.celery.send_task.call_count == 2
