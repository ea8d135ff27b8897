"""Accounts, kitchens and dishes."""

from datetime import time, timedelta
from decimal import Decimal

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalog import CATALOG, TIME_ZONE, CustomerEntry, DishEntry, KitchenEntry, derive_id
from dev.seed.photos import add_photo
from itacate.addresses.models import SavedAddress
from itacate.core.clock import get_local_date
from itacate.core.search import fold_text
from itacate.dishes.models import Dish, StoredChoiceGroup
from itacate.dishes.portions import publish_dish
from itacate.dishes.search_text import update_menu_search_text, update_search_text
from itacate.follows.models import Follow
from itacate.kitchens.models import Kitchen
from itacate.users.models import User

FOLLOWED_KITCHENS = {"lucia": ["carmen", "chuy", "ximena"], "sofia": ["carmen", "rosa"]}

_ACCOUNT_ENTRIES = [*CATALOG.customers, *CATALOG.kitchens]


def get_auth_id(entry: CustomerEntry) -> str:
    return f"google:{entry.subject}"


async def has_seed_account(session: AsyncSession) -> bool:
    # A deleted account has only its ID; one that signed in before any seed has only its auth ID.
    is_seed_account = or_(
        col(User.id).in_([derive_id("user", entry.subject) for entry in _ACCOUNT_ENTRIES]),
        col(User.auth_id).in_([get_auth_id(entry) for entry in _ACCOUNT_ENTRIES]),
    )
    return (await session.exec(select(User.id).where(is_seed_account))).first() is not None


async def create_neighbourhood(session: AsyncSession) -> None:
    session.add_all(build_user(entry, index) for index, entry in enumerate(_ACCOUNT_ENTRIES))
    await session.flush()
    session.add_all(build_kitchen(entry) for entry in CATALOG.kitchens)
    await session.flush()
    for kitchen_entry in CATALOG.kitchens:
        for dish_entry in kitchen_entry.dishes:
            await add_dish(session, kitchen_entry, dish_entry)
    session.add_all(build_saved_addresses())
    session.add_all(
        Follow(user_id=derive_id("user", follower), kitchen_id=derive_id("kitchen", cook))
        for follower, cooks in FOLLOWED_KITCHENS.items()
        for cook in cooks
    )
    await session.flush()


async def publish_daily_dishes(session: AsyncSession) -> None:
    """Leaves alone a dish that is deleted, hidden or already dated today, even if sold out."""
    today = get_local_date(TIME_ZONE)
    dish_ids = [
        derive_id("dish", dish.picture)
        for kitchen in CATALOG.kitchens
        for dish in kitchen.dishes
        if dish.is_daily
    ]
    dishes = await session.exec(
        select(Dish).where(
            col(Dish.id).in_(dish_ids),
            col(Dish.available_date) < today,
            col(Dish.archived_at).is_(None),
            col(Dish.hidden_at).is_(None),
        )
    )
    for dish in dishes:
        publish_dish(dish, today, dish.initial_portion_count)
        await update_menu_search_text(session, await session.get_one(Kitchen, dish.kitchen_id))


def build_user(entry: CustomerEntry, index: int) -> User:
    return User(
        id=derive_id("user", entry.subject),
        auth_id=get_auth_id(entry),
        display_name=entry.owner_name if isinstance(entry, KitchenEntry) else entry.name,
        # No subscriber number starts with 0, so the WhatsApp button reaches no real person.
        phone_e164=f"+52550000{index + 1:04}",
        is_cook=isinstance(entry, KitchenEntry),
        last_lat=entry.lat,
        last_lng=entry.lng,
    )


def build_kitchen(entry: KitchenEntry) -> Kitchen:
    return Kitchen(
        id=derive_id("kitchen", entry.subject),
        owner_id=derive_id("user", entry.subject),
        name=entry.name,
        search_text=fold_text(entry.name),
        bio=entry.bio,
        lat=entry.lat,
        lng=entry.lng,
        time_zone=TIME_ZONE,
        address_details=entry.address,
        offers_delivery=entry.delivery_mxn is not None,
        default_delivery_mxn=entry.delivery_mxn or Decimal(0),
        delivery_radius_km=entry.delivery_radius_km,
        opens_at=entry.opens_at,
        # Serving until midnight keeps the dishes on the map at any hour.
        closes_at=time.max if entry.opens_at else None,
    )


async def add_dish(session: AsyncSession, kitchen_entry: KitchenEntry, entry: DishEntry) -> None:
    photo_url = await add_photo(session, derive_id("user", kitchen_entry.subject), entry.picture)
    dish = Dish(
        id=derive_id("dish", entry.picture),
        kitchen_id=derive_id("kitchen", kitchen_entry.subject),
        photo_urls=[photo_url],
        choice_groups=[
            StoredChoiceGroup(name=name, options=options, default_option=options[0])
            for name, options in entry.choices.items()
        ],
        **entry.model_dump(exclude={"picture", "portion_count", "is_daily", "choices"}),
    )
    update_search_text(dish)
    publish_dish(dish, get_local_date(TIME_ZONE) - timedelta(days=1), entry.portion_count)
    session.add(dish)


def build_saved_addresses() -> list[SavedAddress]:
    # The address created last counts as the last used, so the office comes first.
    office = SavedAddress(
        user_id=derive_id("user", "lucia"),
        label="Oficina",
        lat=19.3938,
        lng=-99.1702,
        address_details="Av. Coyoacán 512, piso 3, dejar en recepción",
    )
    homes = [
        SavedAddress(
            user_id=derive_id("user", entry.subject),
            label="Casa",
            lat=entry.lat,
            lng=entry.lng,
            address_details=entry.address,
        )
        for entry in CATALOG.customers
    ]
    return [office, *homes]
