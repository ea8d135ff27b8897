import asyncio

import pytest

from itacate.addresses.usage import record_address_use
from tests.support.factories import create_user, get_auth_headers
from tests.support.locations import CENTER, offset_point


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
def headers(user):
    return get_auth_headers(user.id)


async def post_address(client, headers, **fields):
    body = {"label": "Casa", "addressDetails": "Portón verde", **CENTER} | fields
    return await client.post("/me/addresses", json=body, headers=headers)


async def create_address_url(client, headers):
    return f"/me/addresses/{(await post_address(client, headers)).json()['id']}"


async def list_labels(client, headers):
    page = (await client.get("/me/addresses", headers=headers)).json()
    return [address["label"] for address in page["items"]]


async def test_stores_pin_and_trimmed_text(client, headers):
    response = await post_address(client, headers, label=" Oficina ", addressDetails=" Piso 3 ")

    address = (await client.get(f"/me/addresses/{response.json()['id']}", headers=headers)).json()
    assert (address["label"], address["addressDetails"]) == ("Oficina", "Piso 3")
    assert {"lat": address["lat"], "lng": address["lng"]} == CENTER


async def test_lists_most_recently_used_first(client, session, user, headers):
    for index, label in enumerate(["Casa", "Oficina", "Escuela"]):
        await post_address(client, headers, label=label, **offset_point(100 * index))

    await record_address_use(session, user.id, **offset_point(100))
    await session.commit()

    assert await list_labels(client, headers) == ["Oficina", "Escuela", "Casa"]


async def test_cursor_continues_list(client, headers):
    for label in ["Casa", "Oficina", "Escuela"]:
        await post_address(client, headers, label=label)
    first_page = (await client.get("/me/addresses?limit=2", headers=headers)).json()

    response = await client.get(
        "/me/addresses", params={"cursor": first_page["nextCursor"]}, headers=headers
    )

    assert [address["label"] for address in response.json()["items"]] == ["Casa"]


@pytest.mark.parametrize(
    "changes", [{"label": "Depa"}, {"addressDetails": None}, offset_point(100)], ids=str
)
async def test_updates_only_the_sent_fields(client, headers, changes):
    url = await create_address_url(client, headers)
    original_address = (await client.get(url, headers=headers)).json()

    await client.patch(url, json=changes, headers=headers)

    assert (await client.get(url, headers=headers)).json() == original_address | changes


async def test_refuses_update_of_one_coordinate(client, headers):
    url = await create_address_url(client, headers)

    response = await client.patch(url, json={"lat": 20}, headers=headers)

    assert response.status_code == 422


async def test_deletes_address(client, headers):
    response = await client.delete(await create_address_url(client, headers), headers=headers)

    assert response.status_code == 204
    assert await list_labels(client, headers) == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("label", " "), ("label", "a" * 41), ("lat", 91), ("addressDetails", "a" * 201)],
)
async def test_refuses_invalid_field(client, headers, field_name, value):
    response = await post_address(client, headers, **{field_name: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field_name])


async def test_retry_with_idempotency_key_creates_one_address(client, headers):
    for _ in range(2):
        await post_address(client, headers | {"Idempotency-Key": "key-1"})

    assert await list_labels(client, headers) == ["Casa"]


async def test_concurrent_requests_respect_limit(client, headers, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_saved_addresses", 2)

    responses = await asyncio.gather(*(post_address(client, headers) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 409, 409]


async def test_unrelated_user_lists_nothing(client, session, headers):
    await post_address(client, headers)
    unrelated_user = await create_user(session)

    assert await list_labels(client, get_auth_headers(unrelated_user.id)) == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_unrelated_user_cannot_reach_address(client, session, headers, method):
    url = await create_address_url(client, headers)
    unrelated_user_headers = get_auth_headers((await create_user(session)).id)

    response = await client.request(
        method, url, json={"label": "Mía"}, headers=unrelated_user_headers
    )

    assert response.status_code == 404
    assert await list_labels(client, headers) == ["Casa"]
