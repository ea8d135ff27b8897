import pytest
from sqlmodel import update

from itacate.chat.models import Message
from itacate.core.clock import get_current_time
from tests.support.chat import post_message
from tests.support.factories import (
    create_block,
    create_order,
    create_user,
    get_auth_headers,
    reload_record,
)


@pytest.fixture
async def order(session):
    """Has three messages from the cook, with the bodies "1" to "3"."""
    order = await create_order(session, status="accepted")
    for body in "123":
        await post_message(session, order, order.cook_id, body)
    return order


async def get_messages(client, order, **params):
    headers = get_auth_headers(order.customer_id)
    return await client.get(f"/orders/{order.id}/messages", params=params, headers=headers)


async def mark_read(client, order, sequence):
    headers = get_auth_headers(order.customer_id)
    url = f"/orders/{order.id}/messages/read"
    return await client.post(url, json={"sequence": sequence}, headers=headers)


def get_bodies(response):
    return [message["body"] for message in response.json()["items"]]


async def test_pages_from_newest_to_oldest(client, session, order):
    first_page = await get_messages(client, order, limit=2)
    await post_message(session, order, order.cook_id, "4")
    second_page = await get_messages(client, order, limit=2, cursor=first_page.json()["nextCursor"])

    assert (get_bodies(first_page), get_bodies(second_page)) == (["3", "2"], ["1"])
    assert second_page.json()["nextCursor"] is None


async def test_refuses_invalid_cursor(client, order):
    response = await get_messages(client, order, cursor="invalid")

    assert response.status_code == 422


async def test_omits_hidden_message(client, session, order):
    await session.exec(
        update(Message).where(Message.sequence == 2).values(hidden_at=get_current_time())
    )
    await session.commit()

    assert get_bodies(await get_messages(client, order)) == ["3", "1"]


async def test_history_is_readable_after_lock(client, session, order):
    await create_block(session, order.cook_id, order.customer_id)

    assert get_bodies(await get_messages(client, order)) == ["3", "2", "1"]


async def test_query_count_is_constant(client, order, executed_statements):
    await get_messages(client, order, limit=1)
    single_row_count = len(executed_statements)
    executed_statements.clear()

    await get_messages(client, order, limit=3)

    assert len(executed_statements) == single_row_count


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read")])
async def test_refuses_unrelated_user_and_signed_out_caller(client, session, order, method, suffix):
    url = f"/orders/{order.id}/messages{suffix}"
    unrelated_user_headers = get_auth_headers((await create_user(session)).id)

    responses = [
        await client.request(method, url, json={"sequence": 1}, headers=headers)
        for headers in (unrelated_user_headers, {})
    ]

    assert [response.status_code for response in responses] == [404, 401]


async def test_counts_unread_messages_for_recipient(session, order):
    await reload_record(session, order)

    assert (order.customer_unread_count, order.cook_unread_count) == (3, 0)


@pytest.mark.parametrize(
    ("sequences", "expected_count"), [([2], 1), ([3], 0), ([3, 1], 0), ([99], 0)]
)
async def test_read_marker_only_moves_forward(client, session, order, sequences, expected_count):
    for sequence in sequences:
        await mark_read(client, order, sequence)

    assert (await reload_record(session, order)).customer_unread_count == expected_count


@pytest.mark.parametrize(("sequence", "expected_count"), [(2, 1), (3, 0)])
async def test_reading_every_message_clears_notification(client, order, sequence, expected_count):
    await mark_read(client, order, sequence)

    headers = get_auth_headers(order.customer_id)
    response = await client.get("/notifications/unread-count", headers=headers)
    assert response.json() == {"unreadCount": expected_count}
