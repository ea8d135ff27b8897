from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlmodel import delete, update

from itacate.auth.models import AuthSession
from itacate.auth.tokens import issue_session_token
from itacate.core.clock import get_current_time
from itacate.core.events import commit_and_publish_events, queue_session_end
from tests.support.factories import create_user, get_auth_headers, save_record
from tests.support.sockets import wait_until


async def revoke_session(session, auth_session_id):
    await session.exec(delete(AuthSession).where(AuthSession.id == auth_session_id))
    await session.commit()


async def expire_session(session, auth_session_id):
    last_used_at = get_current_time() - timedelta(days=91)
    await session.exec(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(last_used_at=last_used_at)
    )
    await session.commit()


with_ended_session = pytest.mark.parametrize("end_session", [revoke_session, expire_session])


async def test_accepts_token_in_auth_object(session, live_url, create_socket):
    user = await create_user(session)
    socket = create_socket()

    await socket.connect(live_url, auth={"token": issue_session_token(user.id, user.id)})

    assert socket.is_connected


@pytest.mark.parametrize("auth", [None, {"token": "invalid"}, {"token": 7}])
async def test_refuses_handshake_without_valid_token(runtime, live_url, create_socket, auth):
    socket = create_socket()

    with pytest.raises(SocketConnectionError):
        await socket.connect(live_url, auth=auth)

    assert socket.events["connect_error"][0]["data"]["code"] == "unauthorized"


@with_ended_session
async def test_refuses_handshake_of_ended_session(session, live_url, create_socket, end_session):
    user = await create_user(session)
    await end_session(session, user.id)

    with pytest.raises(SocketConnectionError):
        await create_socket().connect(live_url, headers=get_auth_headers(user.id))


@with_ended_session
async def test_ended_session_cannot_join_or_send(
    session, live_url, connect_user, order, end_session
):
    customer = await connect_user(live_url, order.customer_id)
    await end_session(session, order.customer_id)

    acknowledgements = [await customer.join_chat(order), await customer.send_message(order)]

    assert [item["status"] for item in acknowledgements] == [401, 401]


@with_ended_session
async def test_periodic_check_disconnects_only_ended_sessions(
    session, live_app, live_url, connect_user, order, end_session
):
    customer = await connect_user(live_url, order.customer_id)
    cook = await connect_user(live_url, order.cook_id)
    await customer.join_chat(order)
    await end_session(session, order.customer_id)

    await live_app.state.socket_server.disconnect_ended_sessions()
    acknowledgement = await cook.send_message(order)
    await wait_until(lambda: not customer.is_connected)

    assert acknowledgement["ok"] is True
    assert customer.message_bodies == []


async def test_session_end_keeps_other_sessions_of_user(
    session, live_app, live_url, connect_user, create_socket, order
):
    ended_socket = await connect_user(live_url, order.customer_id)
    other_session = await save_record(session, AuthSession(user_id=order.customer_id))
    other_socket = create_socket()
    token = issue_session_token(order.customer_id, other_session.id)
    await other_socket.connect(live_url, auth={"token": token})

    async with live_app.state.runtime.open_session() as live_session:
        queue_session_end(live_session, [order.customer_id])
        await commit_and_publish_events(live_session)
    await wait_until(lambda: not ended_socket.is_connected)

    assert await other_socket.join_chat(order) == {"ok": True}
