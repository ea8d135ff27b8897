import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlmodel import select, update

from itacate.core.database import acquire_connection
from itacate.users.models import User
from tests.support.factories import create_user, get_auth_headers


@pytest.fixture
async def user(session):
    user = await create_user(session)
    await session.close()
    return user


@pytest.fixture
async def held_connections(runtime, settings, user):
    """Every connection of the pool."""
    async with AsyncExitStack() as stack:
        yield [
            await stack.enter_async_context(runtime.engine.connect())
            for _ in range(settings.database_pool_size)
        ]


async def test_waiting_caller_is_served_before_new_caller(runtime, held_connections):
    served_callers = []

    async def use_connection(caller_name):
        async with runtime.open_session() as session:
            await acquire_connection(session)
            served_callers.append(caller_name)

    waiting_caller = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)

    await held_connections[0].close()
    await use_connection("new")
    await waiting_caller

    assert served_callers == ["waiting", "new"]


@pytest.mark.usefixtures("held_connections")
async def test_every_request_that_waits_past_pool_timeout_gets_503(
    client, user, settings, monkeypatch
):
    monkeypatch.setattr(settings, "database_pool_timeout_seconds", 0.05)
    headers = get_auth_headers(user.id)

    responses = await asyncio.gather(*(client.get("/me", headers=headers) for _ in range(3)))

    assert [response.status_code for response in responses] == [503] * 3


async def test_request_succeeds_after_another_timed_out(
    client, user, settings, monkeypatch, held_connections
):
    headers = get_auth_headers(user.id)
    with monkeypatch.context() as patch:
        patch.setattr(settings, "database_pool_timeout_seconds", 0.05)
        await client.get("/me", headers=headers)

    await held_connections[0].close()

    assert (await client.get("/me", headers=headers)).status_code == 200


@pytest.mark.parametrize(("autocommit", "expected_name"), [(True, "Eva"), (False, "Cliente")])
async def test_write_without_commit_is_stored_only_in_autocommit(
    runtime, user, held_connections, autocommit, expected_name
):
    # Every session below gets this connection, which the first one uses in autocommit.
    await held_connections[0].close()
    async with runtime.open_session(autocommit=True) as session:
        await session.exec(select(User))

    async with runtime.open_session(autocommit=autocommit) as session:
        await session.exec(update(User).values(display_name="Eva"))

    async with runtime.open_session() as session:
        assert (await session.get_one(User, user.id)).display_name == expected_name
