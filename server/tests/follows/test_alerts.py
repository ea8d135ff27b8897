import asyncio
from datetime import datetime, time, timedelta

import pytest
from sqlmodel import select

from itacate.core.clock import get_current_time
from itacate.core.events import TaskEvent
from itacate.follows.models import Follow
from itacate.follows.tasks import send_menu_alerts
from itacate.notifications.models import Notification
from tests.support.factories import (
    create_block,
    create_dish,
    create_kitchen,
    create_user,
    get_auth_headers,
    save_record,
)
from tests.support.marketplace import get_past_date, post_dish
from tests.support.moderation import suspend_user


async def create_follower(session, kitchen, **fields):
    follower = await create_user(session, **fields)
    await save_record(session, Follow(user_id=follower.id, kitchen_id=kitchen.id))
    return follower


async def send_and_list_alerts(session):
    await send_menu_alerts(session)
    columns = select(Notification.user_id, Notification.type, Notification.ref_id)
    return (await session.exec(columns)).all()


async def test_concurrent_publications_send_one_alert(client, session):
    kitchen = await create_kitchen(session)
    follower = await create_follower(session, kitchen)

    await asyncio.gather(*(post_dish(client, kitchen, portionsLeft=5) for _ in range(3)))

    assert await send_and_list_alerts(session) == [(follower.id, "menu_published", kitchen.id)]


async def test_next_date_sends_another_alert(client, session, time_machine):
    kitchen = await create_kitchen(session)
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)
    await send_menu_alerts(session)

    time_machine.move_to(get_current_time() + timedelta(days=1))
    await post_dish(client, kitchen, portionsLeft=5)

    assert len(await send_and_list_alerts(session)) == 2


async def test_repeating_last_menu_sends_alert(client, session):
    kitchen = await create_kitchen(session)
    await create_follower(session, kitchen)
    await create_dish(session, kitchen, available_date=get_past_date())

    await client.post("/me/menu/repeat", headers=get_auth_headers(kitchen.owner_id))

    assert len(await send_and_list_alerts(session)) == 1


@pytest.mark.parametrize(
    ("kitchen_fields", "portion_count"),
    [({}, None), ({"active": False}, 5), ({"opens_at": time(8), "closes_at": time(12)}, 5)],
)
async def test_dish_not_on_sale_sends_no_alert(
    client, session, time_machine, kitchen_fields, portion_count
):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T14:00-06:00"))
    kitchen = await create_kitchen(session, **kitchen_fields)
    await create_follower(session, kitchen)

    response = await post_dish(client, kitchen, portionsLeft=portion_count)

    assert response.status_code == 201
    assert await send_and_list_alerts(session) == []


async def resume_kitchen(client, kitchen):
    headers = get_auth_headers(kitchen.owner_id)
    response = await client.patch("/me/kitchen", json={"active": True}, headers=headers)
    assert response.status_code == 200


async def test_menu_published_during_pause_sends_one_alert_on_resume(client, session):
    kitchen = await create_kitchen(session, active=False)
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)

    await resume_kitchen(client, kitchen)
    await resume_kitchen(client, kitchen)

    assert len(await send_and_list_alerts(session)) == 1


async def test_resume_without_menu_sends_no_alert(client, session):
    kitchen = await create_kitchen(session, active=False)
    await create_follower(session, kitchen)
    await create_dish(session, kitchen, available_date=get_past_date())

    await resume_kitchen(client, kitchen)

    assert await send_and_list_alerts(session) == []


async def test_menu_published_after_closing_sends_alert_when_hours_are_extended(
    client, session, time_machine
):
    time_machine.move_to(datetime.fromisoformat("2027-01-11T14:00-06:00"))
    kitchen = await create_kitchen(session, opens_at=time(8), closes_at=time(12))
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)
    headers = get_auth_headers(kitchen.owner_id)
    body = (await client.get("/me/kitchen", headers=headers)).json()

    await client.put("/me/kitchen", json={**body, "closesAt": "18:00"}, headers=headers)

    assert len(await send_and_list_alerts(session)) == 1


async def test_blocked_and_suspended_followers_get_no_alert(client, session):
    kitchen = await create_kitchen(session)
    follower = await create_follower(session, kitchen)
    await create_follower(session, kitchen, suspended_at=get_current_time())
    await create_block(session, kitchen.owner_id, (await create_follower(session, kitchen)).id)

    await post_dish(client, kitchen, portionsLeft=5)

    assert [alert.user_id for alert in await send_and_list_alerts(session)] == [follower.id]


async def test_query_count_is_independent_of_follower_count(client, session, executed_statements):
    query_counts = []
    for follower_count in (2, 12):
        kitchen = await create_kitchen(session)
        for _ in range(follower_count):
            await create_follower(session, kitchen)
        executed_statements.clear()
        await post_dish(client, kitchen, portionsLeft=5)
        await send_menu_alerts(session)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]


async def test_publication_enqueues_the_task(client, session, published_events):
    await post_dish(client, await create_kitchen(session), portionsLeft=5)

    assert TaskEvent("send_menu_alerts", ()) in published_events


async def test_concurrent_workers_send_each_alert_once(client, session, runtime):
    kitchens = [await create_kitchen(session) for _ in range(4)]
    for kitchen in kitchens:
        await create_follower(session, kitchen)
        await post_dish(client, kitchen, portionsLeft=5)

    async with runtime.open_session() as first, runtime.open_session() as second:
        await asyncio.gather(send_menu_alerts(first), send_menu_alerts(second))

    alerts = await send_and_list_alerts(session)
    assert sorted(alert.ref_id for alert in alerts) == sorted(kitchen.id for kitchen in kitchens)


async def test_alert_is_dropped_when_date_ends_before_task_runs(client, session, time_machine):
    kitchen = await create_kitchen(session)
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)

    time_machine.move_to(get_current_time() + timedelta(days=1))

    assert await send_and_list_alerts(session) == []


async def test_alert_is_dropped_when_cook_is_suspended_before_task_runs(client, session):
    kitchen = await create_kitchen(session)
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)

    await suspend_user(session, kitchen.owner_id)

    assert await send_and_list_alerts(session) == []


async def test_worker_outage_over_two_dates_sends_one_alert(client, session, time_machine):
    kitchen = await create_kitchen(session)
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)

    time_machine.move_to(get_current_time() + timedelta(days=1))
    response = await post_dish(client, kitchen, portionsLeft=5)

    assert response.status_code == 201
    assert len(await send_and_list_alerts(session)) == 1


async def test_pause_before_task_runs_keeps_the_alert(client, session):
    kitchen = await create_kitchen(session)
    await create_follower(session, kitchen)
    await post_dish(client, kitchen, portionsLeft=5)

    headers = get_auth_headers(kitchen.owner_id)
    await client.patch("/me/kitchen", json={"active": False}, headers=headers)

    assert len(await send_and_list_alerts(session)) == 1
