"""The text that the map's search reads, without case or accents."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_local_date
from itacate.core.search import fold_text
from itacate.dishes.models import Dish
from itacate.kitchens.models import Kitchen

# Every query that loads a kitchen also loads this text.
MAX_MENU_SEARCH_TEXT_LENGTH = 1000


def update_search_text(dish: Dish) -> None:
    dish.search_text = fold_text(f"{dish.title} {dish.description}")


async def update_menu_search_text(session: AsyncSession, kitchen: Kitchen) -> None:
    """Must follow each change to a dish's date or text, or searches miss that dish.

    Requires the row lock on `kitchen`.
    """
    search_texts = await session.exec(
        select(Dish.search_text).where(
            Dish.kitchen_id == kitchen.id,
            col(Dish.available_date) >= get_local_date(kitchen.time_zone),
        )
    )
    menu_text = " ".join(sorted({word for text in search_texts for word in text.split()}))
    kitchen.menu_search_text = menu_text if len(menu_text) <= MAX_MENU_SEARCH_TEXT_LENGTH else None
