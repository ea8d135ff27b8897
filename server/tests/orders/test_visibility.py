from datetime import timedelta

import pytest

from itacate.core.clock import get_current_time
from tests.support.factories import create_block, create_order, create_user, get_auth_headers
from tests.support.locations import CENTER
from tests.support.orders import fetch_order, patch_order_status

DELIVERY_FIELDS = {"fulfilment": "delivery", "address_details": "Depto 4", **CENTER}
NO_CONTACT = (None, None, None, False)
FULL_CONTACT = (CENTER["lat"], "Depto 4", "+525512345678", True)


async def fetch_contact_seen_by_cook(client, order):
    body = await fetch_order(client, order.id, order.cook_id)
    return body["lat"], body["addressDetails"], body["counterpart"]["phoneE164"], body["canChat"]


@pytest.mark.parametrize(
    ("status", "expected_contact"),
    [
        ("requested", (CENTER["lat"], None, None, False)),
        ("accepted", FULL_CONTACT),
        ("completed", FULL_CONTACT),
        ("declined", NO_CONTACT),
    ],
)
async def test_contact_data_depends_on_status(client, session, status, expected_contact):
    order = await create_order(session, status=status, **DELIVERY_FIELDS)

    assert await fetch_contact_seen_by_cook(client, order) == expected_contact


async def test_contact_data_is_removed_48_hours_after_the_end(client, session):
    finished_at = get_current_time() - timedelta(hours=48)
    order = await create_order(
        session, status="completed", finished_at=finished_at, **DELIVERY_FIELDS
    )

    assert await fetch_contact_seen_by_cook(client, order) == NO_CONTACT


async def test_block_removes_contact_data(client, session):
    order = await create_order(session, status="accepted", **DELIVERY_FIELDS)
    await create_block(session, order.customer_id, order.cook_id)

    assert await fetch_contact_seen_by_cook(client, order) == NO_CONTACT


@pytest.mark.parametrize(
    ("status", "expected_location"),
    [("requested", None), ("accepted", CENTER | {"addressDetails": "Portón verde"})],
)
async def test_pickup_location_appears_once_accepted(
    client, session, customer, kitchen, status, expected_location
):
    order = await create_order(session, customer, kitchen, status)

    assert (await fetch_order(client, order.id, customer.id))["pickupLocation"] == expected_location


async def test_finished_order_can_be_reordered_while_its_dish_is_available(
    client, session, customer, kitchen, dish
):
    order = await create_order(session, customer, kitchen, "completed", dish_id=dish.id)

    assert (await fetch_order(client, order.id, customer.id))["canReorder"] is True


async def test_unrelated_user_cannot_read_an_order(client, session):
    order = await create_order(session)
    unrelated_user = await create_user(session)

    response = await client.get(f"/orders/{order.id}", headers=get_auth_headers(unrelated_user.id))

    assert response.status_code == 404


async def test_unrelated_user_cannot_change_an_order(client, session):
    order = await create_order(session)
    unrelated_user = await create_user(session)

    response = await patch_order_status(client, order.id, unrelated_user.id, "cancelled")

    assert response.status_code == 404
