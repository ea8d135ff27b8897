import pytest

from tests.support.cravings import (
    accept_proposal,
    fetch_craving_list,
    format_future_time,
    get_craving,
    post_proposal,
    withdraw_proposal,
)
from tests.support.factories import create_craving, create_proposal, create_user, reload_record
from tests.support.orders import fetch_order, list_notifications


async def test_proposal_notifies_the_customer(client, session, customer, craving, kitchen):
    await post_proposal(client, craving.id, kitchen.owner_id)

    [notification] = await list_notifications(session, customer.id)
    assert (notification.type, notification.ref_id) == ("new_proposal", craving.id)


async def test_pickup_craving_forces_free_delivery(client, session, kitchen):
    craving = await create_craving(session, fulfilment="pickup")

    response = await post_proposal(client, craving.id, kitchen.owner_id, deliveryMxn=30)

    assert (response.json()["deliveryMxn"], response.json()["totalMxn"]) == (0, 90)


@pytest.mark.parametrize(("price_mxn", "is_over_budget"), [(85, False), (85.01, True)])
async def test_total_over_the_budget_is_labelled(
    client, craving, kitchen, price_mxn, is_over_budget
):
    response = await post_proposal(client, craving.id, kitchen.owner_id, priceMxn=price_mxn)

    assert response.json()["isOverBudget"] is is_over_budget


async def test_late_proposal_is_labelled(client, craving, kitchen):
    ready_at = format_future_time(hours=3)

    response = await post_proposal(client, craving.id, kitchen.owner_id, readyAt=ready_at)

    assert response.json()["isLate"] is True


async def test_past_ready_time_is_refused(client, craving, kitchen):
    ready_at = format_future_time(minutes=-1)

    response = await post_proposal(client, craving.id, kitchen.owner_id, readyAt=ready_at)

    assert list(response.json()["fieldErrors"]) == ["readyAt"]


@pytest.mark.usefixtures("proposal")
async def test_second_pending_proposal_is_refused(client, craving, kitchen):
    response = await post_proposal(client, craving.id, kitchen.owner_id)

    assert response.json()["code"] == "duplicate_proposal"


async def test_new_proposal_replaces_a_withdrawn_one(client, craving, kitchen, proposal):
    await withdraw_proposal(client, proposal.id, kitchen.owner_id)
    await post_proposal(client, craving.id, kitchen.owner_id, priceMxn=70)

    [applied_craving] = await fetch_craving_list(client, "/cravings/applied", kitchen.owner_id)

    assert [item["priceMxn"] for item in applied_craving["proposals"]] == [70]


async def test_owner_still_sees_a_kitchen_that_withdrew(
    client, customer, craving, kitchen, proposal
):
    await withdraw_proposal(client, proposal.id, kitchen.owner_id)

    response = await get_craving(client, craving.id, customer.id)

    assert [item["status"] for item in response.json()["proposals"]] == ["withdrawn"]


async def test_cook_sees_no_other_kitchens_proposal(client, session, craving, kitchen):
    await create_proposal(session, craving)

    assert (await get_craving(client, craving.id, kitchen.owner_id)).json()["proposals"] == []


async def test_acceptance_creates_an_accepted_order(client, customer, proposal):
    order = (await accept_proposal(client, proposal.id, customer.id)).json()

    assert (order["status"], order["source"], order["totalMxn"]) == ("accepted", "craving", 105)


async def test_acceptance_matches_the_craving_and_rejects_the_rest(
    client, session, customer, craving, proposal
):
    other_proposal = await create_proposal(session, craving)

    await accept_proposal(client, proposal.id, customer.id)

    records = (craving, proposal, other_proposal)
    statuses = [(await reload_record(session, record)).status for record in records]
    assert statuses == ["matched", "accepted", "rejected"]


async def test_address_details_reach_the_cook_on_the_order(client, customer, kitchen, proposal):
    order_id = (await accept_proposal(client, proposal.id, customer.id)).json()["id"]

    assert (await fetch_order(client, order_id, kitchen.owner_id))["addressDetails"] == "Depto 4"


async def test_repeated_acceptance_returns_the_same_order(
    client, session, customer, kitchen, proposal
):
    responses = [await accept_proposal(client, proposal.id, customer.id) for _ in range(2)]

    assert responses[0].json()["id"] == responses[1].json()["id"]
    assert len(await list_notifications(session, kitchen.owner_id)) == 1


async def test_withdrawn_proposal_cannot_be_accepted(client, customer, kitchen, proposal):
    await withdraw_proposal(client, proposal.id, kitchen.owner_id)

    response = await accept_proposal(client, proposal.id, customer.id)

    assert response.json()["code"] == "proposal_closed"


async def test_cook_cannot_accept_own_proposal(client, kitchen, proposal):
    assert (await accept_proposal(client, proposal.id, kitchen.owner_id)).status_code == 403


async def test_customer_cannot_withdraw_a_proposal(client, customer, proposal):
    assert (await withdraw_proposal(client, proposal.id, customer.id)).status_code == 403


@pytest.mark.parametrize("send_request", [accept_proposal, withdraw_proposal])
async def test_unrelated_user_cannot_reach_a_proposal(client, session, proposal, send_request):
    unrelated_user = await create_user(session)

    assert (await send_request(client, proposal.id, unrelated_user.id)).status_code == 404
