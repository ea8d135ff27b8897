"""Creates and drops whole databases. The role in the URL needs CREATEDB."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine


@asynccontextmanager
async def connect_to_maintenance_database(url: URL) -> AsyncIterator[AsyncConnection]:
    engine = create_async_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database_if_missing(url: URL) -> None:
    async with connect_to_maintenance_database(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": url.database}):
            name = connection.dialect.identifier_preparer.quote(str(url.database))
            await connection.execute(
                text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
            )


async def drop_database(url: URL) -> None:
    async with connect_to_maintenance_database(url) as connection:
        name = connection.dialect.identifier_preparer.quote(str(url.database))
        await connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
