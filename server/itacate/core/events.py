"""Socket events and background tasks that leave the process only after their commit."""

import asyncio
import time
from collections.abc import Awaitable, Iterable, Sequence
from dataclasses import dataclass
from typing import Any, Literal
from uuid import UUID

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.socket_manager import SocketManager

REDIS_TIMEOUT_SECONDS = 0.5
TASK_DELAY_SECONDS = 0.25

logger = structlog.get_logger()


@dataclass(frozen=True)
class SocketEvent:
    rooms: list[str]
    name: str
    payload: dict[str, Any]


@dataclass(frozen=True)
class TaskEvent:
    name: str
    arguments: tuple[object, ...]


@dataclass(frozen=True)
class DisconnectEvent:
    room: str
    name: str = "disconnect"


Event = SocketEvent | TaskEvent | DisconnectEvent


class EventPublisher:
    """Publishes on a best-effort basis: periodic tasks and client refetches cover any loss."""

    def __init__(self, socket_manager: SocketManager, celery: Celery) -> None:
        self.socket_manager = socket_manager
        self.celery = celery
        self.start_times_by_task: dict[TaskEvent, float] = {}

    async def publish_events(self, events: Sequence[Event]) -> None:
        publications: list[Awaitable[None]] = []
        socket_events = []
        for event in events:
            match event:
                case SocketEvent():
                    socket_events.append((event.rooms, event.name, event.payload))
                case DisconnectEvent():
                    disconnection = self.socket_manager.close_room(event.room, "/")
                    publications.append(self.publish(event.name, disconnection))
                case TaskEvent():
                    publications.append(self.publish(event.name, self.enqueue_task(event)))
        if socket_events:
            publications.append(self.publish("emit", self.socket_manager.emit_batch(socket_events)))
        await asyncio.gather(*publications)

    async def enqueue_task(self, event: TaskEvent) -> None:
        """Delays the task's start, so that one run serves every equal event until then."""
        now = time.monotonic()
        self.start_times_by_task = {
            task: start_time
            for task, start_time in self.start_times_by_task.items()
            if start_time > now
        }
        if event not in self.start_times_by_task:
            self.start_times_by_task[event] = now + TASK_DELAY_SECONDS
            await asyncio.to_thread(
                self.celery.send_task, event.name, event.arguments, countdown=TASK_DELAY_SECONDS
            )

    async def publish(self, name: str, redis_call: Awaitable[object]) -> None:
        try:
            # A suspended Redis accepts the connection and never answers.
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await redis_call
        except (TimeoutError, OperationalError) as error:
            logger.warning("event_not_published", name=name, error=type(error).__name__)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(auth_session_id: UUID) -> str:
    return f"session:{auth_session_id}"


def get_chat_room(order_id: UUID) -> str:
    return f"chat:{order_id}"


def queue_event(session: AsyncSession, event: Event) -> None:
    session.info.setdefault("events", []).append(event)


def queue_task(session: AsyncSession, name: str, *arguments: object) -> None:
    """`arguments` must be JSON values or UUIDs."""
    queue_event(session, TaskEvent(name, arguments))


def queue_user_event(
    session: AsyncSession, user_ids: Iterable[UUID], name: str, payload: dict[str, Any]
) -> None:
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty room list as a broadcast.
    if rooms:
        queue_event(session, SocketEvent(rooms, name, payload))


def queue_resource_change(
    session: AsyncSession,
    user_ids: Iterable[UUID],
    resource: Literal["orders", "cravings", "dishes"],
    resource_id: UUID,
) -> None:
    """Makes the users' open screens refetch, without a notification."""
    payload = {"resource": resource, "id": str(resource_id)}
    queue_user_event(session, user_ids, "resource:changed", payload)


def queue_session_end(session: AsyncSession, auth_session_ids: Iterable[UUID]) -> None:
    for auth_session_id in auth_session_ids:
        queue_event(session, DisconnectEvent(get_session_room(auth_session_id)))


async def commit_and_publish_events(session: AsyncSession) -> None:
    events: list[Event] = session.info.pop("events", [])
    await session.commit()
    publisher: EventPublisher = session.info["event_publisher"]
    await publisher.publish_events(events)
