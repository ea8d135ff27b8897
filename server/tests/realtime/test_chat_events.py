import pytest

from itacate.realtime.server import MAX_MESSAGE_BYTES
from tests.support.factories import create_block, create_order, create_user
from tests.support.sockets import wait_until


async def test_delivers_acknowledged_message_to_room(live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)
    cook = await connect_user(live_url, order.cook_id)
    await cook.join_chat(order)

    acknowledgement = await customer.send_message(order, "  Sin cebolla 🌮 ")
    await wait_until(lambda: cook.message_bodies)

    assert cook.events["chat:message"] == [acknowledgement["chatMessage"]]
    assert cook.message_bodies == ["Sin cebolla 🌮"]


async def test_notifies_recipient_outside_room_without_body(live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)
    cook = await connect_user(live_url, order.cook_id)

    await customer.send_message(order, "Vivo en Uxmal 12")
    await wait_until(lambda: cook.events["notification:new"])

    [notification] = cook.events["notification:new"]
    assert (notification["type"], notification["role"]) == ("new_message", "cook")
    assert "Uxmal" not in str(cook.events)


async def test_unrelated_user_cannot_join_or_send(session, live_url, connect_user, order):
    unrelated_user = await connect_user(live_url, (await create_user(session)).id)

    acknowledgements = [
        await unrelated_user.join_chat(order),
        await unrelated_user.send_message(order),
    ]

    assert [item["status"] for item in acknowledgements] == [404, 404]


async def test_refuses_join_before_acceptance(session, live_url, connect_user):
    order = await create_order(session, status="requested")
    customer = await connect_user(live_url, order.customer_id)

    acknowledgement = await customer.join_chat(order)

    assert (acknowledgement["ok"], acknowledgement["error"]["code"]) == (False, "chat_locked")


async def test_block_locks_joined_chat(session, live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)
    await customer.join_chat(order)
    await create_block(session, order.cook_id, order.customer_id)

    acknowledgement = await customer.send_message(order)

    assert acknowledgement["error"]["message"] == "El chat de este pedido está cerrado."


@pytest.mark.parametrize("body", ["   ", "a" * 1001, "a\x00b", "\ud800", None, 7])
async def test_refuses_invalid_body(live_url, connect_user, order, body):
    customer = await connect_user(live_url, order.customer_id)

    acknowledgement = await customer.send_message(order, body)

    assert acknowledgement["status"] == 422
    assert list(acknowledgement["error"]["fieldErrors"]) == ["body"]


async def test_accepts_longest_body(live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)

    acknowledgement = await customer.send_message(order, "🌮" * 1000)

    assert acknowledgement["chatMessage"]["body"] == "🌮" * 1000


@pytest.mark.parametrize("payload", [None, "text", [], {"orderId": "1"}, ({}, {})])
async def test_refuses_malformed_payload(live_url, connect_user, order, payload):
    customer = await connect_user(live_url, order.customer_id)

    acknowledgement = await customer.client.call("chat:send", payload)

    assert acknowledgement["status"] == 422


async def test_deeply_nested_payload_leaves_socket_usable(live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)

    # The client's JSON encoder cannot nest this deeply, so the packet is written as text.
    await customer.client.eio.send(f'2["chat:send",{"[" * 8000}{"]" * 8000}]')

    assert (await customer.send_message(order))["ok"] is True


async def test_closes_socket_on_oversized_message(live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)

    await customer.client.emit("chat:send", {"body": "a" * MAX_MESSAGE_BYTES})
    await wait_until(lambda: not customer.is_connected)

    assert customer.message_bodies == []


async def test_applies_write_rate_limit(settings, monkeypatch, live_url, connect_user, order):
    monkeypatch.setattr(settings, "max_writes_per_minute", 1)
    customer = await connect_user(live_url, order.customer_id)
    await customer.send_message(order)

    acknowledgement = await customer.send_message(order)

    assert (acknowledgement["status"], acknowledgement["error"]["code"]) == (429, "rate_limited")


async def test_resend_after_lost_acknowledgement_is_delivered_once(live_url, connect_user, order):
    customer = await connect_user(live_url, order.customer_id)
    cook = await connect_user(live_url, order.cook_id)
    await cook.join_chat(order)
    payload = {"orderId": str(order.id), "body": "Uno", "clientId": "first"}
    await customer.client.emit("chat:send", payload)
    await wait_until(lambda: cook.message_bodies)
    await customer.client.disconnect()

    customer = await connect_user(live_url, order.customer_id)
    await customer.send_message(order, "Uno", client_id="first")
    await customer.send_message(order, "Dos")
    await wait_until(lambda: "Dos" in cook.message_bodies)

    assert cook.message_bodies == ["Uno", "Dos"]
