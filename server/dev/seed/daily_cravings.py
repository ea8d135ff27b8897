"""The open cravings and their proposals, created once per date."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.catalog import CATALOG, CUSTOMERS_BY_SUBJECT, TIME_ZONE, derive_id
from dev.seed.participants import can_trade, is_account_active
from dev.seed.photos import add_photo
from itacate.core.clock import get_current_time, get_local_date
from itacate.cravings.models import Craving, Proposal
from itacate.cravings.policy import is_in_range
from itacate.kitchens.models import Kitchen
from itacate.notifications.models import Notification, NotificationType
from itacate.orders.models import Fulfilment
from itacate.users.models import Role

PROPOSAL_DELAY = timedelta(minutes=5)


@dataclass(frozen=True)
class ProposalEntry:
    cook: str
    price_mxn: int
    preparation_time: timedelta
    message: str


@dataclass(frozen=True)
class CravingEntry:
    customer: str
    text: str
    fulfilment: Fulfilment
    age: timedelta
    time_left: timedelta
    budget_mxn: Decimal | None = None
    picture: str | None = None
    proposals: tuple[ProposalEntry, ...] = ()


DAILY_CRAVINGS = [
    CravingEntry(
        "lucia",
        "Unas enchiladas rojas bien picosas, con mucho queso y aguacate.",
        Fulfilment.DELIVERY,
        age=timedelta(minutes=18),
        time_left=timedelta(hours=5),
        budget_mxn=Decimal(110),
        picture="enchiladas-rojas",
        proposals=(
            ProposalEntry(
                "rosa",
                85,
                timedelta(hours=2),
                "Te las hago de pollo, con guajillo y chile de árbol.",
            ),
            ProposalEntry(
                "lupita",
                95,
                timedelta(hours=3),
                "Van con frijolitos y el envío corre por mi cuenta.",
            ),
            ProposalEntry(
                "chuy", 115, timedelta(hours=4), "Con pastor encima. ¡No te vas a arrepentir!"
            ),
        ),
    ),
    CravingEntry(
        "sofia",
        "Un caldito de pollo con verduras para dos, que andamos con gripa.",
        Fulfilment.DELIVERY,
        age=timedelta(minutes=9),
        time_left=timedelta(hours=4),
        budget_mxn=Decimal(160),
        picture="caldo-de-pollo",
    ),
    CravingEntry(
        "andres",
        "Arroz con leche como el de antes, con canela y pasitas. Un litro.",
        Fulfilment.PICKUP,
        age=timedelta(minutes=40),
        time_left=timedelta(hours=8),
    ),
    CravingEntry(
        "valeria",
        "Una docena de sopes surtidos para ver el partido en la casa.",
        Fulfilment.DELIVERY,
        age=timedelta(minutes=55),
        time_left=timedelta(hours=10),
        budget_mxn=Decimal(250),
        picture="sopes",
        proposals=(
            ProposalEntry("carmen", 220, timedelta(hours=6), "De tinga, de papa y de frijol."),
        ),
    ),
]


async def create_daily_cravings(session: AsyncSession) -> None:
    for index, entry in enumerate(DAILY_CRAVINGS):
        craving = build_craving(entry, index)
        is_new = await session.get(Craving, craving.id) is None
        if is_new and await is_account_active(session, craving.customer_id):
            await add_craving(session, craving, entry)


def build_craving(entry: CravingEntry, index: int) -> Craving:
    now = get_current_time()
    home = CUSTOMERS_BY_SUBJECT[entry.customer]
    wanted_by = (now + entry.time_left).replace(minute=0, second=0, microsecond=0)
    return Craving(
        id=derive_id("craving", get_local_date(TIME_ZONE), index),
        customer_id=derive_id("user", entry.customer),
        text=entry.text,
        budget_mxn=entry.budget_mxn,
        lat=home.lat,
        lng=home.lng,
        address_details=home.address if entry.fulfilment is Fulfilment.DELIVERY else None,
        fulfilment=entry.fulfilment,
        wanted_by=wanted_by,
        expires_at=wanted_by,
        created_at=now - entry.age,
    )


async def add_craving(session: AsyncSession, craving: Craving, entry: CravingEntry) -> None:
    if entry.picture:
        craving.photo_url = await add_photo(session, craving.customer_id, entry.picture)
    session.add(craving)
    await session.flush()

    proposals_by_kitchen_id = {derive_id("kitchen", item.cook): item for item in entry.proposals}
    for kitchen in await list_kitchens_in_range(session, craving):
        notification = Notification(
            user_id=kitchen.owner_id,
            type=NotificationType.NEW_CRAVING_NEARBY,
            ref_id=craving.id,
            role=Role.COOK,
            actor_id=craving.customer_id,
            created_at=craving.created_at,
        )
        session.add(notification)
        if proposal_entry := proposals_by_kitchen_id.get(kitchen.id):
            add_proposal(session, craving, kitchen, proposal_entry)


async def list_kitchens_in_range(session: AsyncSession, craving: Craving) -> list[Kitchen]:
    kitchen_ids = [derive_id("kitchen", entry.subject) for entry in CATALOG.kitchens]
    kitchens = await session.exec(select(Kitchen).where(col(Kitchen.id).in_(kitchen_ids)))
    return [
        kitchen
        for kitchen in kitchens
        if is_in_range(craving, kitchen) and await can_trade(session, craving.customer_id, kitchen)
    ]


def add_proposal(
    session: AsyncSession, craving: Craving, kitchen: Kitchen, entry: ProposalEntry
) -> None:
    is_delivery = craving.fulfilment is Fulfilment.DELIVERY
    proposal = Proposal(
        craving_id=craving.id,
        kitchen_id=kitchen.id,
        price_mxn=Decimal(entry.price_mxn),
        delivery_mxn=kitchen.default_delivery_mxn if is_delivery else Decimal(0),
        ready_at=(craving.created_at + entry.preparation_time).replace(minute=30, second=0),
        message=entry.message,
        created_at=craving.created_at + PROPOSAL_DELAY,
    )
    notification = Notification(
        user_id=craving.customer_id,
        type=NotificationType.NEW_PROPOSAL,
        ref_id=craving.id,
        role=Role.CUSTOMER,
        actor_id=kitchen.owner_id,
        created_at=proposal.created_at,
    )
    session.add_all([proposal, notification])
