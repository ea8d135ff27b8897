import asyncio
from datetime import date

import pytest

from itacate.core.events import SocketEvent, get_user_room
from itacate.orders.models import OrderStatus
from tests.support.factories import create_order, reload_record, save_record
from tests.support.orders import (
    fetch_order,
    get_portions_left,
    list_notifications,
    patch_order_status,
    post_order,
)

SHARED_TRANSITIONS = {
    ("cook", "requested", "accepted"),
    ("cook", "requested", "declined"),
    ("cook", "requested", "cancelled"),
    ("cook", "accepted", "preparing"),
    ("cook", "accepted", "cancelled"),
    ("customer", "requested", "cancelled"),
    ("customer", "accepted", "cancelled"),
    ("customer", "on_the_way", "completed"),
    ("customer", "ready_for_pickup", "completed"),
}


@pytest.mark.parametrize(
    ("fulfilment", "handover_status"), [("pickup", "ready_for_pickup"), ("delivery", "on_the_way")]
)
async def test_only_the_specified_transitions_succeed(
    client, session, customer, kitchen, fulfilment, handover_status
):
    successful_transitions = set()
    for role, user_id in [("customer", customer.id), ("cook", kitchen.owner_id)]:
        for source in OrderStatus:
            for target in set(OrderStatus) - {source}:
                order = await create_order(
                    session, customer, kitchen, source, fulfilment=fulfilment
                )
                if (await patch_order_status(client, order.id, user_id, target)).is_success:
                    successful_transitions.add((role, source, target))

    assert successful_transitions == SHARED_TRANSITIONS | {("cook", "preparing", handover_status)}


async def test_timeline_has_one_event_per_status(client, kitchen, dish, customer):
    order_id = (await post_order(client, dish, customer)).json()["id"]
    cook_statuses = ["accepted", "preparing", "ready_for_pickup"]
    for status in cook_statuses:
        await patch_order_status(client, order_id, kitchen.owner_id, status)

    order = (await patch_order_status(client, order_id, customer.id, "completed")).json()

    statuses = [event["status"] for event in order["statusEvents"]]
    assert statuses == ["requested", *cook_statuses, "completed"]


async def test_customer_cannot_accept(client, session):
    order = await create_order(session)

    response = await patch_order_status(client, order.id, order.customer_id, "accepted")

    assert response.status_code == 403


async def test_cancellation_requires_a_reason(client, session):
    order = await create_order(session)

    response = await patch_order_status(
        client, order.id, order.customer_id, "cancelled", cancelReason="  "
    )

    assert list(response.json()["fieldErrors"]) == ["cancelReason"]


async def test_repeated_transition_succeeds_and_notifies_once(client, session):
    order = await create_order(session)
    await patch_order_status(client, order.id, order.cook_id, "accepted")

    response = await patch_order_status(client, order.id, order.cook_id, "accepted")

    assert response.status_code == 200
    assert len(await list_notifications(session, order.customer_id)) == 1


async def test_transition_reaches_the_other_side_through_the_socket(
    client, session, published_events
):
    order = await create_order(session)

    await patch_order_status(client, order.id, order.cook_id, "accepted")

    assert {
        event.name
        for event in published_events
        if isinstance(event, SocketEvent) and get_user_room(order.customer_id) in event.rooms
    } >= {"resource:changed"}


async def test_stale_accept_leaves_the_order_declined(client, session):
    order = await create_order(session)
    await patch_order_status(client, order.id, order.cook_id, "declined")

    response = await patch_order_status(client, order.id, order.cook_id, "accepted")

    current_order = await fetch_order(client, order.id, order.cook_id)
    assert response.status_code == 409
    assert (current_order["status"], current_order["canChat"]) == ("declined", False)


async def test_cancel_racing_a_decline_restores_portions_once(
    client, session, kitchen, dish, customer
):
    order_id = (await post_order(client, dish, customer, quantity=3)).json()["id"]

    await asyncio.gather(
        patch_order_status(client, order_id, customer.id, "cancelled"),
        patch_order_status(client, order_id, kitchen.owner_id, "declined"),
    )

    assert await get_portions_left(session, dish) == 5


async def test_portions_are_not_restored_to_another_date(client, session, dish, customer):
    order_id = (await post_order(client, dish, customer)).json()["id"]
    dish.sqlmodel_update({"available_date": date(2100, 1, 1), "portions_left": 10})
    await save_record(session, dish)

    await patch_order_status(client, order_id, customer.id, "cancelled")

    assert await get_portions_left(session, dish) == 10


async def test_restored_portion_does_not_undo_sold_out(client, session, dish, customer):
    order_id = (await post_order(client, dish, customer)).json()["id"]
    dish.is_available = False
    await save_record(session, dish)

    await patch_order_status(client, order_id, customer.id, "cancelled")

    assert (await reload_record(session, dish)).is_available is False
