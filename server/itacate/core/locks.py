from sqlalchemy import ColumnExpressionArgument
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

# Selects the rows to lock. mypy types a comparison of a SQLModel attribute as `bool`.
Condition = ColumnExpressionArgument[bool] | bool


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Waits for the other transactions that hold `name`, then holds it until this one ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
