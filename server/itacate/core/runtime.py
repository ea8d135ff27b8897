import asyncio
from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.database import create_database_engine
from itacate.core.events import EventPublisher
from itacate.core.rate_limit import RateLimiter
from itacate.core.settings import Settings
from itacate.core.socket_manager import SocketManager
from itacate.core.task_queue import create_celery


class Runtime:
    """One process's clients, shared by routes, socket handlers, tasks and commands.

    Every client connects on first use, so constructing a runtime needs no running service.
    """

    def __init__(self, settings: Settings, *, serves_sockets: bool = False) -> None:
        redis_url = settings.redis_url.get_secret_value()
        self.engine = create_database_engine(settings)
        self.checkout_lock = asyncio.Lock()
        self.celery = create_celery(settings)
        self.rate_limiter = RateLimiter(redis_url, settings.redis_key_prefix)
        self.socket_manager = SocketManager(
            redis_url,
            channel=f"{settings.redis_key_prefix}:socket.io",
            write_only=not serves_sockets,
        )
        self.event_publisher = EventPublisher(self.socket_manager, self.celery)

    def open_session(self, *, autocommit: bool = False) -> AsyncSession:
        return AsyncSession(
            self.engine,
            # An engine with this option would also dispatch events for each statement.
            execution_options={"isolation_level": "AUTOCOMMIT"} if autocommit else {},
            expire_on_commit=False,
            info={"event_publisher": self.event_publisher, "checkout_lock": self.checkout_lock},
        )

    async def close(self) -> None:
        await self.engine.dispose()
        self.celery.close()


def get_runtime(request: Request) -> Runtime:
    return cast(Runtime, request.app.state.runtime)


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    # At READ COMMITTED, a transaction gives reads nothing for its two extra round trips.
    session = get_runtime(request).open_session(autocommit=request.method == "GET")
    # `async with` would start a task for each request to close the session.
    try:
        yield session
    finally:
        await session.close()


# The function scope returns the connection to the pool before a slow client reads the response.
SessionDep = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
