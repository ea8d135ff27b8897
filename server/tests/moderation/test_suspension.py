import asyncio

import pytest

from tests.support.factories import (
    create_craving,
    create_dish,
    create_kitchen,
    create_order,
    create_proposal,
    create_user,
    get_auth_headers,
    reload_record,
)
from tests.support.locations import CENTER
from tests.support.moderation import fetch_nearby_dishes, restore_user, suspend_user
from tests.support.orders import fetch_order, list_notifications


async def sign_in(client):
    return await client.post("/auth/google", json={"idToken": "dev:ana"})


async def test_refuses_token_and_sign_in(client, session):
    user = await create_user(session, auth_id="google:ana")

    await suspend_user(session, user.id)

    assert (await client.get("/me", headers=get_auth_headers(user.id))).status_code == 401
    assert (await sign_in(client)).json()["code"] == "account_suspended"


async def test_restored_user_signs_in_to_same_account(client, session):
    user = await create_user(session, auth_id="google:ana")
    await suspend_user(session, user.id)

    await restore_user(session, user.id)

    assert (await sign_in(client)).json()["user"]["id"] == str(user.id)


async def test_hides_kitchen_until_restored(client, session, customer, kitchen):
    await create_dish(session, kitchen)

    await suspend_user(session, kitchen.owner_id)
    assert await fetch_nearby_dishes(client, customer.id) == []
    assert (await client.get(f"/menus/{kitchen.id}")).status_code == 404

    await restore_user(session, kitchen.owner_id)
    assert len(await fetch_nearby_dishes(client, customer.id)) == 1


async def test_ends_cravings_and_proposals(session, cook, kitchen):
    craving = await create_craving(session, cook)
    proposal = await create_proposal(session, await create_craving(session), kitchen)

    await suspend_user(session, cook.id)

    assert (await reload_record(session, craving)).status == "cancelled"
    assert (await reload_record(session, proposal)).status == "withdrawn"


@pytest.mark.parametrize("status", ["requested", "accepted"])
async def test_cancels_order_and_notifies_only_counterpart(session, customer, kitchen, status):
    order = await create_order(session, customer, kitchen, status)

    await suspend_user(session, kitchen.owner_id)

    [notification] = await list_notifications(session, customer.id)
    assert (notification.ref_id, notification.order_status) == (order.id, "cancelled")
    assert await list_notifications(session, kitchen.owner_id) == []


async def test_later_stage_order_continues_without_chat(client, session, customer, kitchen):
    order = await create_order(session, customer, kitchen, "ready_for_pickup")

    await suspend_user(session, kitchen.owner_id)

    detail = await fetch_order(client, order.id, customer.id)
    assert (detail["allowedStatuses"], detail["canChat"]) == (["completed"], False)


async def test_new_craving_notifies_no_suspended_cook(client, session, customer, kitchen):
    await suspend_user(session, kitchen.owner_id)

    body = {"text": "Un pozole rojo", "fulfilment": "pickup", "wantedBy": "2100-01-01T00:00:00Z"}
    headers = get_auth_headers(customer.id)
    response = await client.post("/cravings", json=body | CENTER, headers=headers)

    assert response.status_code == 201
    assert await list_notifications(session, kitchen.owner_id) == []


@pytest.mark.parametrize("round_index", range(4))
async def test_crossed_proposals_do_not_deadlock_two_suspensions(runtime, session, round_index):
    async def suspend_in_own_session(user):
        async with runtime.open_session() as own_session:
            await own_session.connection()
            await barrier.wait()
            await suspend_user(own_session, user.id)

    barrier = asyncio.Barrier(2)
    users = [await create_user(session) for _ in range(2)]
    cravings = [await create_craving(session, user) for user in users]
    for craving, cook in zip(cravings, reversed(users), strict=True):
        await create_proposal(session, craving, await create_kitchen(session, cook))

    await asyncio.gather(*map(suspend_in_own_session, users))

    for craving in cravings:
        assert (await reload_record(session, craving)).status == "cancelled"
