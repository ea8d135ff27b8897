import asyncio

import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlmodel import func, select, text

from itacate.core.failures import report_failure
from itacate.core.i18n import Language
from itacate.core.logging import format_exception_without_messages
from itacate.realtime.errors import render_refusal
from itacate.users.guards import lock_active_user
from tests.support.factories import create_user, get_auth_headers


async def test_deadlock_victim_gets_503(runtime, session):
    user_ids = [(await create_user(session)).id for _ in range(2)]
    barrier = asyncio.Barrier(2)

    async def lock_in_order(first_id, second_id):
        async with runtime.open_session() as session:
            await lock_active_user(session, first_id)
            await barrier.wait()
            await lock_active_user(session, second_id)

    results = await asyncio.gather(
        lock_in_order(*user_ids), lock_in_order(*reversed(user_ids)), return_exceptions=True
    )

    assert [report_failure(error).status_code for error in results if error] == [503]


@pytest.fixture
def get_profile_with_statement(app, session, monkeypatch):
    """Requests GET /me with a query that runs the given statement instead."""

    async def get_profile(statement):
        async def run_statement(session, *_):
            await session.exec(statement)

        headers = get_auth_headers((await create_user(session)).id)
        monkeypatch.setattr("itacate.users.queries.get_user_profile", run_statement)
        transport = ASGITransport(app, raise_app_exceptions=False)
        async with AsyncClient(transport=transport, base_url="http://localhost") as client:
            return await client.get("/me", headers=headers)

    return get_profile


async def test_lost_connection_gets_503(get_profile_with_statement):
    statement = select(func.pg_terminate_backend(func.pg_backend_pid()))

    response = await get_profile_with_statement(statement)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_failed_statement_gets_500_and_logs_no_value(get_profile_with_statement, capsys):
    statement = text("UPDATE users SET created_at = NULL")

    response = await get_profile_with_statement(statement)

    log = capsys.readouterr().out
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "NotNullViolationError" in log
    # PostgreSQL's message quotes the whole row.
    assert "5512345678" not in log + response.text


@pytest.mark.parametrize(("error", "status"), [(ConnectionRefusedError(), 503), (KeyError(), 500)])
def test_socket_event_gets_the_status_of_a_route(error, status):
    assert render_refusal(error, Language.ENGLISH).status == status


def test_logged_exception_keeps_frames_and_causes_but_no_message():
    latitude = "19.3953"
    with pytest.raises(KeyError) as raised:
        raise KeyError(latitude) from ValueError(latitude)

    formatted = format_exception_without_messages((raised.type, raised.value, raised.tb))

    assert "raise KeyError(latitude) from ValueError(latitude)" in formatted
    assert formatted.endswith("KeyError\nCaused by:\nValueError")
    assert latitude not in formatted


@pytest.mark.usefixtures("app")
async def test_unretrieved_task_exception_is_logged_without_its_message(caplog):
    future = asyncio.get_running_loop().create_future()
    future.set_exception(KeyError("19.3953"))

    del future

    assert caplog.messages == ["Future exception was never retrieved"]
