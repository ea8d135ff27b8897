"""Changes to a dish's content. Callers hold the kitchen's row lock."""

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.settings import get_settings
from itacate.dishes.errors import DishLimitError
from itacate.dishes.models import Dish
from itacate.dishes.portions import set_portion_count
from itacate.dishes.schemas import DishCreate, DishUpdate
from itacate.dishes.search_text import update_menu_search_text, update_search_text
from itacate.kitchens.models import Kitchen
from itacate.media.references import release_photos, require_own_photos
from itacate.moderation.words import reject_prohibited_words


async def create_dish(session: AsyncSession, kitchen: Kitchen, body: DishCreate) -> Dish:
    await enforce_dish_limit(session, kitchen)
    await validate_content(session, kitchen, body)
    dish = Dish(kitchen_id=kitchen.id, **body.model_dump(exclude={"portions_left"}))
    update_search_text(dish)
    session.add(dish)
    if body.portions_left:
        await set_portion_count(session, kitchen, dish, body.portions_left)
    return dish


async def update_dish(
    session: AsyncSession, kitchen: Kitchen, dish: Dish, body: DishUpdate
) -> None:
    await validate_content(session, kitchen, body)
    if body.photo_urls is not None:
        await release_photos(session, set(dish.photo_urls) - set(body.photo_urls))
    dish.sqlmodel_update(body.model_dump(exclude_none=True))
    update_search_text(dish)
    await update_menu_search_text(session, kitchen)


async def archive_dish(session: AsyncSession, dish: Dish) -> None:
    await release_photos(session, dish.photo_urls)
    dish.photo_urls = []
    dish.archived_at = get_current_time()


async def enforce_dish_limit(session: AsyncSession, kitchen: Kitchen) -> None:
    """Bounds the responses that hold a whole menu."""
    statement = select(func.count()).where(
        Dish.kitchen_id == kitchen.id, col(Dish.archived_at).is_(None)
    )
    dish_count = (await session.exec(statement)).one()
    max_count = get_settings().max_dishes_per_kitchen
    if dish_count >= max_count:
        raise DishLimitError(f"Kitchen {kitchen.id} has {dish_count} dishes", max_count=max_count)


async def validate_content(
    session: AsyncSession, kitchen: Kitchen, body: DishCreate | DishUpdate
) -> None:
    choice_text = "\n".join(
        text for group in body.choice_groups or [] for text in (group.name, *group.options)
    )
    await reject_prohibited_words(
        session, {"title": body.title, "description": body.description, "choiceGroups": choice_text}
    )
    await require_own_photos(session, kitchen.owner_id, body.photo_urls or [], "photoUrls")
