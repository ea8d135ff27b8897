from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from itacate.core.settings import Settings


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
