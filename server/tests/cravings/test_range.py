import pytest

from itacate.core.clock import get_current_time
from tests.support.cravings import fetch_craving_list, post_craving, post_proposal
from tests.support.factories import create_block, create_craving, create_kitchen, get_auth_headers
from tests.support.locations import CENTER, offset_point
from tests.support.orders import list_notifications


async def measure_access(client, session, customer, kitchen):
    """Posts a craving; returns the cook's notification count, list length and apply status."""
    craving_id = (await post_craving(client, customer.id)).json()["id"]
    return (
        len(await list_notifications(session, kitchen.owner_id)),
        len(await fetch_craving_list(client, "/cravings/nearby", kitchen.owner_id)),
        (await post_proposal(client, craving_id, kitchen.owner_id)).status_code,
    )


@pytest.mark.parametrize("bearing_degrees", range(0, 360, 45))
@pytest.mark.parametrize(
    ("distance_meters", "expected_access"),
    [(999, (1, 1, 201)), (1000, (1, 1, 201)), (1001, (0, 0, 404))],
)
async def test_craving_reaches_kitchens_within_one_kilometer(
    client, session, customer, bearing_degrees, distance_meters, expected_access
):
    kitchen = await create_kitchen(session, **offset_point(distance_meters, bearing_degrees))

    assert await measure_access(client, session, customer, kitchen) == expected_access


async def test_paused_kitchen_gets_no_cravings(client, session, customer):
    kitchen = await create_kitchen(session, active=False)

    assert await measure_access(client, session, customer, kitchen) == (0, 0, 409)


async def test_blocked_kitchen_gets_no_cravings(client, session, customer, kitchen):
    await create_block(session, customer.id, kitchen.owner_id)

    assert await measure_access(client, session, customer, kitchen) == (0, 0, 404)


async def test_own_kitchen_gets_no_cravings(client, session, customer):
    kitchen = await create_kitchen(session, owner=customer)

    assert await measure_access(client, session, customer, kitchen) == (0, 0, 403)


async def test_hidden_craving_is_not_listed(client, session, kitchen):
    await create_craving(session, hidden_at=get_current_time())

    assert await fetch_craving_list(client, "/cravings/nearby", kitchen.owner_id) == []


async def test_kitchen_that_moved_away_cannot_apply_again(
    client, session, craving, proposal, kitchen
):
    proposal.status = "withdrawn"
    kitchen.sqlmodel_update(offset_point(2000))
    await session.commit()

    response = await post_proposal(client, craving.id, kitchen.owner_id)

    assert response.json()["code"] == "craving_out_of_range"


async def test_reach_counts_kitchens_in_range(client, session, customer):
    for distance_meters in (200, 900, 1200):
        await create_kitchen(session, **offset_point(distance_meters))

    response = await client.get(
        "/cravings/reach", params=CENTER, headers=get_auth_headers(customer.id)
    )

    assert response.json() == {"kitchenCount": 2}


async def test_notifying_takes_a_constant_number_of_queries(
    client, session, customer, executed_statements
):
    query_counts = []
    for added_kitchen_count in (2, 30):
        for _ in range(added_kitchen_count):
            await create_kitchen(session)
        executed_statements.clear()
        await post_craving(client, customer.id)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
