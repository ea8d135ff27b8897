from datetime import UTC, datetime, time

import pytest

from tests.support.factories import create_dish, create_kitchen, create_user
from tests.support.orders import post_order

CHOICE_GROUPS = [
    {"name": "Sopa", "options": ["Fideo", "Consomé"], "default_option": "Fideo"},
    {"name": "Agua", "options": ["Jamaica", "Horchata"], "default_option": "Jamaica"},
]


@pytest.fixture
async def lunch_order_arguments(client, session, time_machine):
    """At 10:00 in Mexico City, for a kitchen that serves from 13:00 to 16:00."""
    time_machine.move_to(datetime(2027, 1, 11, 16, tzinfo=UTC), tick=False)
    kitchen = await create_kitchen(session, opens_at=time(13), closes_at=time(16))
    return client, await create_dish(session, kitchen), await create_user(session)


async def test_omitted_choice_takes_its_default(client, session, customer):
    dish = await create_dish(session, choice_groups=CHOICE_GROUPS)

    response = await post_order(
        client, dish, customer, choices=[{"name": "Agua", "option": "Horchata"}]
    )

    assert response.json()["choices"] == [
        {"name": "Sopa", "option": "Fideo"},
        {"name": "Agua", "option": "Horchata"},
    ]


async def test_unknown_choice_is_refused(client, session, customer):
    dish = await create_dish(session, choice_groups=CHOICE_GROUPS)

    response = await post_order(
        client, dish, customer, choices=[{"name": "Sopa", "option": "Pozole"}]
    )

    assert list(response.json()["fieldErrors"]) == ["choices"]


@pytest.mark.parametrize(
    ("local_time", "expected_status"),
    [("12:59", 422), ("13:00", 201), ("16:00", 201), ("16:01", 422)],
)
async def test_scheduled_time_must_be_within_serving_hours(
    lunch_order_arguments, local_time, expected_status
):
    response = await post_order(
        *lunch_order_arguments, scheduledAt=f"2027-01-11T{local_time}:00-06:00"
    )

    assert response.status_code == expected_status


async def test_response_deadline_counts_from_opening(lunch_order_arguments):
    response = await post_order(*lunch_order_arguments)

    assert response.json()["deadlineAt"] == "2027-01-11T19:30:00Z"


async def test_order_after_closing_is_refused(lunch_order_arguments, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 22, tzinfo=UTC))

    response = await post_order(*lunch_order_arguments)

    assert response.json()["code"] == "dish_unavailable"


async def test_cash_note_is_stored(client, dish, customer):
    response = await post_order(client, dish, customer, paymentMethod="cash", cashAmountMxn=200)

    assert response.json()["cashAmountMxn"] == 200


async def test_cash_note_below_the_total_is_refused(client, dish, customer):
    response = await post_order(client, dish, customer, paymentMethod="cash", cashAmountMxn=50)

    assert response.json()["fieldErrors"] == {
        "cashAmountMxn": "Con eso no alcanza: el total es $80."
    }
