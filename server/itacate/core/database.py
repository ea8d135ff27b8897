import asyncio

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.settings import Settings, get_settings


def get_database_url(settings: Settings) -> URL:
    return make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+asyncpg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        get_database_url(settings),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_pool_timeout_seconds,
        # Parameters hold phone numbers and coordinates, which must stay out of logged errors.
        hide_parameters=True,
        # The default cache of 100 statements per connection is smaller than the API's working set.
        connect_args={"timeout": 5, "prepared_statement_cache_size": 300},
    )


async def acquire_connection(session: AsyncSession) -> AsyncConnection:
    """Serves callers in arrival order when the pool is exhausted.

    The pool gives a returned connection to a new caller before it resumes a waiting one, which
    then waits again at the end of the queue. With the lock, one caller at a time waits there,
    or opens a new connection.
    """
    checkout_lock: asyncio.Lock = session.info["checkout_lock"]
    async with asyncio.timeout(get_settings().database_pool_timeout_seconds), checkout_lock:
        return await session.connection()
