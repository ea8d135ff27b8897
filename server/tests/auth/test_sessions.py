import asyncio
from datetime import timedelta

import jwt
import pytest
import time_machine
from sqlmodel import col, select

from itacate.auth.models import AuthSession
from itacate.auth.tasks import delete_expired_sessions
from itacate.auth.tokens import issue_session_token
from itacate.core.clock import get_current_time
from itacate.core.events import DisconnectEvent, get_session_room
from tests.support.factories import create_user, get_auth_headers, save_record


async def get_profile_status(client, headers):
    return (await client.get("/me", headers=headers)).status_code


async def put_push_token(client, user, token="token-1"):
    body = {"token": token, "platform": "ios"}
    return await client.put("/me/push-token", json=body, headers=get_auth_headers(user.id))


async def list_push_registrations(session):
    statement = select(AuthSession.user_id, AuthSession.push_token, AuthSession.push_platform)
    result = await session.exec(statement.where(col(AuthSession.push_token).is_not(None)))
    return [tuple(row) for row in result]


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


async def test_sign_out_revokes_only_the_calling_session(client, session):
    user = await create_user(session)
    other_session = await save_record(session, AuthSession(user_id=user.id))
    other_headers = {"Authorization": f"Bearer {issue_session_token(user.id, other_session.id)}"}

    response = await client.post("/auth/sign-out", headers=get_auth_headers(user.id))

    assert response.status_code == 204
    assert await get_profile_status(client, get_auth_headers(user.id)) == 401
    assert await get_profile_status(client, other_headers) == 200


async def test_sign_out_removes_push_token(client, session):
    user = await create_user(session)
    await put_push_token(client, user)

    await client.post("/auth/sign-out", headers=get_auth_headers(user.id))

    assert await list_push_registrations(session) == []


async def test_sign_out_ends_sockets_of_the_session(client, session, published_events):
    user = await create_user(session)

    await client.post("/auth/sign-out", headers=get_auth_headers(user.id))

    assert published_events == [DisconnectEvent(get_session_room(user.id))]


async def test_refuses_token_signed_with_another_secret(client, session):
    user = await create_user(session)
    key = jwt.Key.load("another-secret-" * 4, "HS256")
    token = jwt.encode({"sub": str(user.id), "sid": str(user.id)}, key, "HS256")

    assert await get_profile_status(client, {"Authorization": f"Bearer {token}"}) == 401


async def test_session_expires_after_90_days_without_use(client, session):
    user = await create_user(session)

    with travel_days(91):
        assert await get_profile_status(client, get_auth_headers(user.id)) == 401


async def test_use_extends_session(client, session):
    headers = get_auth_headers((await create_user(session)).id)
    with travel_days(89):
        await client.get("/me", headers=headers)

    with travel_days(170):
        assert await get_profile_status(client, headers) == 200


async def test_periodic_task_deletes_only_expired_sessions(session):
    await create_user(session)
    with travel_days(2):
        recent_user = await create_user(session)

    with travel_days(91):
        await delete_expired_sessions(session)

    assert (await session.exec(select(AuthSession.user_id))).all() == [recent_user.id]


async def test_push_token_belongs_to_last_session_that_registered_it(client, session):
    first_user, second_user = await create_user(session), await create_user(session)
    await put_push_token(client, first_user)

    response = await put_push_token(client, second_user)

    assert response.status_code == 204
    assert await list_push_registrations(session) == [(second_user.id, "token-1", "ios")]


async def test_concurrent_registrations_leave_one_owner(client, session):
    users = [await create_user(session) for _ in range(6)]

    responses = await asyncio.gather(*(put_push_token(client, user) for user in users))

    assert {response.status_code for response in responses} == {204}
    assert len(await list_push_registrations(session)) == 1


@pytest.mark.parametrize("token", ["", "../token", "a\x00", pytest.param("a" * 3000, id="long")])
async def test_refuses_malformed_push_token(client, session, token):
    response = await put_push_token(client, await create_user(session), token)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["token"])
