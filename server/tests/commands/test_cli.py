from uuid import uuid4

import pytest
from sqlmodel import select

from itacate.moderation.models import Report
from tests.support.commands import run_command
from tests.support.factories import create_dish, create_user, reload_record
from tests.support.moderation import post_report


@pytest.fixture
async def user(session):
    return await create_user(session, display_name="Ana")


@pytest.fixture
async def report(client, session, user):
    dish = await create_dish(session, title="Mole \x1b[2J")
    await post_report(client, user.id, "dish", dish.id, details="No es comida")
    return (await session.exec(select(Report))).one()


async def test_lists_report_with_escaped_content(report):
    output = (await run_command("reports", "list")).output

    assert f"dish {report.target_id}" in output
    assert "'No es comida'" in output
    assert r"'Mole \x1b[2J'" in output


async def test_resolved_report_moves_to_resolved_list(report):
    await run_command("reports", "resolve", report.id, "--note", "Dish hidden")

    assert (await run_command("reports", "list")).output == "No reports.\n"
    assert "Dish hidden" in (await run_command("reports", "list", "--resolved")).output


async def test_refuses_second_resolution(report):
    await run_command("reports", "resolve", report.id, "--note", "Dish hidden")

    result = await run_command("reports", "resolve", report.id, "--note", "Dismissed")

    assert "already resolved: Dish hidden" in result.stderr


async def test_hides_content(session):
    dish = await create_dish(session)

    await run_command("content", "hide", "dish", dish.id)

    assert (await reload_record(session, dish)).hidden_at is not None


async def test_unhides_content(session):
    dish = await create_dish(session)
    await run_command("content", "hide", "dish", dish.id)

    await run_command("content", "unhide", "dish", dish.id)

    assert (await reload_record(session, dish)).hidden_at is None


async def test_finds_account_by_phone_as_typed(user):
    output = (await run_command("accounts", "find", "(55) 1234-5678")).output

    assert output.split() == [str(user.id), f"{user.created_at:%Y-%m-%d}", "active", "'Ana'"]


async def test_suspends_and_restores_account(session, user):
    await run_command("accounts", "suspend", user.id)
    assert (await reload_record(session, user)).suspended_at is not None

    await run_command("accounts", "restore", user.id)
    assert (await reload_record(session, user)).suspended_at is None


@pytest.mark.parametrize(("answer", "expected_name"), [("y", None), ("n", "Ana")])
async def test_deletes_account_only_after_confirmation(session, user, answer, expected_name):
    await run_command("accounts", "delete", user.id, stdin=f"{answer}\n")

    assert (await reload_record(session, user)).display_name == expected_name


@pytest.mark.usefixtures("runtime")
async def test_edits_prohibited_words():
    await run_command("words", "add", "Tequíla", "Vino  Tinto")
    await run_command("words", "remove", "IMBÉCIL")

    words = set((await run_command("words", "list")).output.splitlines())

    assert {"tequila", "vino tinto", "pendejo"} <= words
    assert "imbecil" not in words


@pytest.mark.parametrize(
    ("command", "expected_error"),
    [
        ("accounts suspend {unknown_id}", "No user has ID"),
        ("accounts restore {user_id}", "is not suspended"),
        ("content hide dish {unknown_id}", "No dish has ID"),
        ("content hide user {user_id}", "suspend the account instead"),
        ("reports resolve {unknown_id} --note x", "No report has ID"),
        ("words add !!!", "has no letters or digits"),
    ],
)
async def test_refusal_exits_with_its_cause(user, command, expected_error):
    result = await run_command(*command.format(user_id=user.id, unknown_id=uuid4()).split())

    assert result.exit_code == 1
    assert expected_error in result.stderr
