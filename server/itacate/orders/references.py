"""The short code, such as "K482", by which a customer and a cook name an order aloud."""

import secrets
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.orders.models import Order

# Letters that are hard to mishear in Spanish or to misread as a digit.
REFERENCE_LETTERS = "ACEFHJKLMRTUXZ"
MAX_ATTEMPT_COUNT = 100


def generate_reference() -> str:
    return f"{secrets.choice(REFERENCE_LETTERS)}{100 + secrets.randbelow(900)}"


async def select_reference(session: AsyncSession, cook_id: UUID) -> str:
    """Avoids the references of the cook's unfinished orders, unless nearly all are in use."""
    result = await session.exec(
        select(Order.reference).where(Order.cook_id == cook_id, col(Order.finished_at).is_(None))
    )
    used_references = set(result)
    for _ in range(MAX_ATTEMPT_COUNT):
        reference = generate_reference()
        if reference not in used_references:
            break
    return reference
