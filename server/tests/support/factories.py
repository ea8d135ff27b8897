"""Factories commit their rows. Keyword arguments override model fields."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from itacate.auth.models import AuthSession
from itacate.auth.tokens import issue_session_token
from itacate.core.clock import get_current_time, get_local_date
from itacate.cravings.models import Craving, Proposal
from itacate.dishes.models import Dish
from itacate.kitchens.models import Kitchen
from itacate.media.models import Upload
from itacate.moderation.models import Block
from itacate.orders.models import Fulfilment, Order, OrderSource, OrderStatus, OrderStatusEvent
from itacate.orders.policy import FINAL_STATUSES
from itacate.users.models import User
from tests.support.locations import CENTER


async def save_record(session, record):
    session.add(record)
    await session.commit()
    return record


async def reload_record(session, record):
    await session.refresh(record)
    await session.commit()
    return record


async def create_user(session, **fields):
    """Also creates a session row with the user's ID, which `get_auth_headers` names."""
    defaults = {
        "auth_id": f"google:{uuid4()}",
        "display_name": "Cliente",
        "phone_e164": "+525512345678",
    }
    user = await save_record(session, User(**defaults | fields))
    await save_record(session, AuthSession(id=user.id, user_id=user.id))
    return user


def get_auth_headers(user_id):
    return {"Authorization": f"Bearer {issue_session_token(user_id, user_id)}"}


async def create_kitchen(session, owner=None, **fields):
    owner = owner or await create_user(
        session, display_name="Cocinera", phone_e164="+525587654321", is_cook=True
    )
    defaults = {"name": "Cocina", "time_zone": "America/Mexico_City", **CENTER}
    return await save_record(session, Kitchen(owner_id=owner.id, **defaults | fields))


async def create_dish(session, kitchen=None, **fields):
    kitchen = kitchen or await create_kitchen(session)
    defaults = {
        "title": "Mole",
        "price_mxn": Decimal(80),
        "available_date": get_local_date(kitchen.time_zone),
        "portions_left": 5,
        "initial_portion_count": fields.get("portions_left", 5),
    }
    return await save_record(session, Dish(kitchen_id=kitchen.id, **defaults | fields))


async def create_order(session, customer=None, kitchen=None, status="requested", **fields):
    """An order in any status. It reserves no portions and has no deadline."""
    customer = customer or await create_user(session)
    kitchen = kitchen or await create_kitchen(session)
    status = OrderStatus(status)
    now = get_current_time()
    defaults = {
        "reference": "K482",
        "source": OrderSource.DISH,
        "title": "Mole",
        "quantity": 1,
        "unit_price_mxn": Decimal(80),
        "items_mxn": Decimal(80),
        "delivery_mxn": Decimal(0),
        "total_mxn": Decimal(80),
        "fulfilment": Fulfilment.PICKUP,
        "accepted_at": None if status in {"requested", "declined"} else now,
        "finished_at": now if status in FINAL_STATUSES else None,
    }
    participants = {"customer_id": customer.id, "cook_id": kitchen.owner_id}
    order = Order(kitchen_id=kitchen.id, status=status, **participants, **defaults | fields)
    await save_record(session, order)
    await save_record(session, OrderStatusEvent(order_id=order.id, status=status))
    return order


async def create_craving(session, customer=None, **fields):
    customer = customer or await create_user(session)
    wanted_by = fields.get("wanted_by", get_current_time() + timedelta(hours=2))
    defaults = {
        "text": "Unos chilaquiles verdes",
        "fulfilment": Fulfilment.DELIVERY,
        "wanted_by": wanted_by,
        "expires_at": wanted_by,
        **CENTER,
    }
    return await save_record(session, Craving(customer_id=customer.id, **defaults | fields))


async def create_proposal(session, craving, kitchen=None, **fields):
    kitchen = kitchen or await create_kitchen(session)
    defaults = {
        "price_mxn": Decimal(90),
        "delivery_mxn": Decimal(15),
        "ready_at": get_current_time() + timedelta(hours=1),
    }
    proposal = Proposal(craving_id=craving.id, kitchen_id=kitchen.id, **defaults | fields)
    return await save_record(session, proposal)


async def create_upload(session, owner_id, **fields):
    """The row only; no file is written."""
    upload = Upload(url=f"/media/{uuid4().hex}.jpg", owner_id=owner_id, **fields)
    return await save_record(session, upload)


async def create_block(session, blocker_id, blocked_id):
    return await save_record(session, Block(blocker_id=blocker_id, blocked_id=blocked_id))
