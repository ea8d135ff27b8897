from datetime import timedelta

from itacate.core.clock import get_current_time
from tests.support.factories import get_auth_headers
from tests.support.locations import CENTER


def format_future_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


async def post_craving(client, customer_id, headers=None, **fields):
    body = {
        "text": "Unos chilaquiles verdes",
        "fulfilment": "delivery",
        "wantedBy": format_future_time(hours=2),
        **CENTER,
    }
    headers = get_auth_headers(customer_id) | (headers or {})
    return await client.post("/cravings", json=body | fields, headers=headers)


async def post_proposal(client, craving_id, cook_id, headers=None, **fields):
    body = {"priceMxn": 90, "deliveryMxn": 15, "readyAt": format_future_time(hours=1)}
    headers = get_auth_headers(cook_id) | (headers or {})
    return await client.post(
        f"/cravings/{craving_id}/proposals", json=body | fields, headers=headers
    )


async def accept_proposal(client, proposal_id, user_id):
    return await client.post(f"/proposals/{proposal_id}/accept", headers=get_auth_headers(user_id))


async def withdraw_proposal(client, proposal_id, user_id):
    return await client.post(
        f"/proposals/{proposal_id}/withdraw", headers=get_auth_headers(user_id)
    )


async def cancel_craving(client, craving_id, user_id):
    return await client.post(f"/cravings/{craving_id}/cancel", headers=get_auth_headers(user_id))


async def get_craving(client, craving_id, user_id):
    return await client.get(f"/cravings/{craving_id}", headers=get_auth_headers(user_id))


async def fetch_craving_list(client, path, user_id):
    return (await client.get(path, headers=get_auth_headers(user_id))).json()["items"]
