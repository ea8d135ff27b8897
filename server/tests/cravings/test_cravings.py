from datetime import datetime, timedelta

import pytest

from itacate.cravings.tasks import expire_cravings
from tests.support.cravings import (
    accept_proposal,
    cancel_craving,
    fetch_craving_list,
    format_future_time,
    get_craving,
    post_craving,
    post_proposal,
)
from tests.support.factories import (
    create_craving,
    create_proposal,
    create_upload,
    create_user,
    get_auth_headers,
    reload_record,
)


async def test_craving_expires_after_24_hours_at_the_latest(client, customer):
    craving = (await post_craving(client, customer.id, wantedBy=format_future_time(days=3))).json()

    expires_at, created_at = (
        datetime.fromisoformat(craving[name]) for name in ("expiresAt", "createdAt")
    )
    assert expires_at - created_at == timedelta(hours=24)


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "  tacos     "},
        {"text": "a" * 281},
        {"text": "Unos tacos para un pendejo"},
        {"wantedBy": "2020-01-01T12:00:00Z"},
        {"wantedBy": "2100-01-01T12:00:00"},
        {"budgetMxn": 0},
        {"photoUrl": "https://example.com/photo.jpg"},
    ],
)
async def test_invalid_field_is_named(client, customer, fields):
    response = await post_craving(client, customer.id, **fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()


async def test_craving_keeps_its_photo(client, session, customer):
    upload = await create_upload(session, customer.id)

    response = await post_craving(client, customer.id, photoUrl=upload.url)

    assert response.json()["photoUrl"] == upload.url


async def test_sixth_open_craving_is_refused(client, session, customer):
    for _ in range(5):
        await create_craving(session, customer)

    response = await post_craving(client, customer.id)

    assert response.json()["code"] == "too_many_open_cravings"


async def test_retry_returns_the_same_craving(client, customer):
    arguments = {"headers": {"Idempotency-Key": "a"}, "wantedBy": format_future_time(hours=1)}

    responses = [await post_craving(client, customer.id, **arguments) for _ in range(2)]

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_cancellation_rejects_pending_proposals(client, session, customer, craving, proposal):
    response = await cancel_craving(client, craving.id, customer.id)

    assert response.json()["status"] == "cancelled"
    assert (await reload_record(session, proposal)).status == "rejected"


async def test_cook_cannot_cancel_a_craving(client, craving, kitchen):
    assert (await cancel_craving(client, craving.id, kitchen.owner_id)).status_code == 403


@pytest.mark.parametrize("send_request", [get_craving, cancel_craving, post_proposal])
async def test_unrelated_user_cannot_reach_a_craving(client, session, craving, send_request):
    unrelated_user = await create_user(session)

    assert (await send_request(client, craving.id, unrelated_user.id)).status_code == 404


@pytest.mark.parametrize("path", ["/cravings/nearby", "/cravings/applied"])
async def test_cook_lists_require_a_kitchen(client, customer, path):
    assert (await client.get(path, headers=get_auth_headers(customer.id))).status_code == 403


async def test_overdue_craving_is_in_history_before_the_task_runs(
    client, customer, craving, time_machine
):
    time_machine.move_to(craving.expires_at)

    history = await fetch_craving_list(client, "/cravings?state=history", customer.id)

    assert [item["status"] for item in history] == ["expired"]
    assert await fetch_craving_list(client, "/cravings?state=active", customer.id) == []


async def test_overdue_craving_accepts_no_proposal(client, craving, kitchen, time_machine):
    time_machine.move_to(craving.expires_at)

    response = await post_proposal(client, craving.id, kitchen.owner_id)

    assert response.json()["code"] == "craving_closed"


async def test_task_expires_the_craving_and_rejects_its_proposals(
    session, craving, proposal, time_machine
):
    time_machine.move_to(craving.expires_at)

    await expire_cravings(session)

    assert (await reload_record(session, craving)).status == "expired"
    assert (await reload_record(session, proposal)).status == "rejected"


@pytest.mark.parametrize("state", ["active", "history"])
async def test_matched_craving_is_in_neither_list(client, customer, proposal, state):
    await accept_proposal(client, proposal.id, customer.id)

    assert await fetch_craving_list(client, f"/cravings?state={state}", customer.id) == []


@pytest.mark.parametrize("path", ["/cravings", "/cravings/nearby", "/cravings/applied"])
async def test_query_count_is_constant_in_page_size(
    client, session, customer, kitchen, executed_statements, path
):
    for _ in range(4):
        await create_proposal(session, await create_craving(session, customer), kitchen)
    viewer_id = customer.id if path == "/cravings" else kitchen.owner_id
    query_counts = []
    for limit in (1, 4):
        executed_statements.clear()
        assert len(await fetch_craving_list(client, f"{path}?limit={limit}", viewer_id)) == limit
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
