import asyncio

import pytest
import socketio
from httpx2 import ASGITransport, AsyncClient

from tests.support.commands import run_command
from tests.support.factories import get_auth_headers
from tests.support.moderation import post_block
from tests.support.sockets import wait_until


@pytest.fixture
async def live_client(live_app):
    async with AsyncClient(
        transport=ASGITransport(live_app), base_url="http://localhost"
    ) as client:
        yield client


async def test_block_reaches_open_chat_and_refuses_both_sides(
    live_client, live_url, connect_user, order
):
    customer = await connect_user(live_url, order.customer_id)
    cook = await connect_user(live_url, order.cook_id)
    await asyncio.gather(customer.join_chat(order), cook.join_chat(order))

    await post_block(live_client, order.customer_id, order.cook_id)
    await wait_until(lambda: cook.events["resource:changed"])

    acknowledgements = [await customer.send_message(order), await cook.send_message(order)]
    assert [item["error"]["code"] for item in acknowledgements] == ["chat_locked"] * 2


async def test_suspension_command_disconnects_for_good(live_url, connect_user, order):
    cook = await connect_user(live_url, order.cook_id)

    await run_command("accounts", "suspend", order.cook_id)
    await wait_until(lambda: not cook.is_connected)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_user(live_url, order.cook_id)


async def test_deletion_disconnects_and_notifies_counterpart(
    live_client, live_url, connect_user, order
):
    customer = await connect_user(live_url, order.customer_id)
    cook = await connect_user(live_url, order.cook_id)

    await live_client.delete("/me", headers=get_auth_headers(order.customer_id))
    await wait_until(lambda: not customer.is_connected and cook.events["notification:new"])

    assert [item["refId"] for item in cook.events["notification:new"]] == [str(order.id)]
