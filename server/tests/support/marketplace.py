"""Requests that the kitchen, dish, menu and discovery tests share."""

from datetime import timedelta

from itacate.core.clock import get_local_date
from tests.support.factories import get_auth_headers
from tests.support.locations import CENTER


def get_past_date(day_count=1):
    return get_local_date("America/Mexico_City") - timedelta(days=day_count)


async def put_kitchen(client, owner_id, **fields):
    body = {"name": "Cocina", "offersDelivery": False, **CENTER} | fields
    return await client.put("/me/kitchen", json=body, headers=get_auth_headers(owner_id))


async def post_dish(client, kitchen, headers=None, **fields):
    body = {"title": "Mole", "priceMxn": 80} | fields
    headers = get_auth_headers(kitchen.owner_id) | (headers or {})
    return await client.post("/dishes", json=body, headers=headers)


async def put_availability(client, kitchen, dish, portion_count):
    return await client.put(
        f"/dishes/{dish.id}/availability",
        json={"portionsLeft": portion_count},
        headers=get_auth_headers(kitchen.owner_id),
    )


async def get_map_page(client, viewer, path="/dishes", **parameters):
    response = await client.get(
        path, params=CENTER | parameters, headers=get_auth_headers(viewer.id)
    )
    assert response.status_code == 200, response.text
    return response.json()


async def list_map_titles(client, viewer, **parameters):
    page = await get_map_page(client, viewer, **parameters)
    return [dish["title"] for dish in page["items"]]
