from uuid import uuid4

import pytest
from sqlmodel import select

from itacate.moderation.models import Report
from tests.support.chat import post_message
from tests.support.factories import create_craving, create_dish, create_order, create_user
from tests.support.moderation import post_report
from tests.support.reviews import post_review

TARGET_TYPES = ["user", "dish", "craving", "review", "message"]


@pytest.fixture
async def target_ids(client, session, customer, cook, kitchen):
    """One record of each type by the cook."""
    order = await create_order(session, customer, kitchen, "completed")
    return {
        "user": cook.id,
        "dish": (await create_dish(session, kitchen)).id,
        "craving": (await create_craving(session, cook)).id,
        "review": (await post_review(client, order, cook.id)).json()["id"],
        "message": (await post_message(session, order, cook.id)).id,
    }


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_records_author_of_target(client, session, customer, cook, target_ids, target_type):
    await post_report(client, customer.id, target_type, target_ids[target_type])

    report = (await session.exec(select(Report))).one()
    assert (report.reporter_id, report.reported_user_id) == (customer.id, cook.id)


async def test_repeat_updates_open_report(client, session, customer, cook):
    await post_report(client, customer.id, "user", cook.id)

    await post_report(client, customer.id, "user", cook.id, reason="fraud", details="Cobró doble")

    report = (await session.exec(select(Report))).one()
    assert (report.reason, report.details) == ("fraud", "Cobró doble")


async def test_details_may_quote_prohibited_word(client, customer, cook):
    response = await post_report(client, customer.id, "user", cook.id, details="Me dijo pendejo")

    assert response.status_code == 204


async def test_unrelated_user_cannot_report_message(client, session, target_ids):
    unrelated_user = await create_user(session)

    response = await post_report(client, unrelated_user.id, "message", target_ids["message"])

    assert response.status_code == 404


async def test_refuses_own_content(client, cook, target_ids):
    response = await post_report(client, cook.id, "dish", target_ids["dish"])

    assert response.json()["code"] == "self_report"


async def test_refuses_unknown_target(client, customer):
    assert (await post_report(client, customer.id, "dish", uuid4())).status_code == 404
