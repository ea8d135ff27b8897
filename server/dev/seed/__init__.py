"""A neighbourhood in Narvarte, Mexico City, for development."""

from sqlmodel.ext.asyncio.session import AsyncSession

import itacate.tables  # noqa: F401
from dev.seed.daily_cravings import create_daily_cravings
from dev.seed.daily_orders import create_daily_orders
from dev.seed.history import create_history
from dev.seed.neighbourhood import create_neighbourhood, has_seed_account, publish_daily_dishes
from dev.seed.photos import write_missing_photos
from itacate.core.settings import Settings


async def seed_database(session: AsyncSession, settings: Settings) -> None:
    """Safe to repeat: it adds what today lacks and keeps every edit. The caller commits."""
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    if not await has_seed_account(session):
        await create_neighbourhood(session)
        await create_history(session)
    await publish_daily_dishes(session)
    await create_daily_orders(session)
    await create_daily_cravings(session)
    await write_missing_photos(session)
