import asyncio

import typer

from dev.databases import create_database_if_missing, drop_database
from dev.environment import apply_development_defaults
from dev.seed import seed_database
from itacate.core.database import get_database_url
from itacate.core.migration import upgrade_database
from itacate.core.runtime import Runtime
from itacate.core.settings import Settings, get_settings


async def run_seed(settings: Settings) -> None:
    runtime = Runtime(settings)
    async with runtime.open_session() as session:
        await seed_database(session, settings)
        await session.commit()
    await runtime.close()


def prepare_database(seed: bool = False, reset: bool = False) -> None:
    """Creates the database in DATABASE_URL if it is missing, and migrates it."""
    apply_development_defaults()
    settings = get_settings()
    database_url = get_database_url(settings)
    if reset:
        asyncio.run(drop_database(database_url))
    asyncio.run(create_database_if_missing(database_url))
    upgrade_database()
    if seed:
        asyncio.run(run_seed(settings))


if __name__ == "__main__":
    typer.run(prepare_database)
