import pytest

from itacate.notifications.models import Notification, NotificationType
from itacate.orders.models import OrderStatus
from itacate.users.models import Role
from tests.support.factories import create_order, create_user, get_auth_headers
from tests.support.notifications import build_notification, notify_cook_of_order, notify_user


async def list_notifications(client, user_id, language="es", **params):
    headers = {**get_auth_headers(user_id), "Accept-Language": language}
    return (await client.get("/notifications", params=params, headers=headers)).json()


async def get_unread_count(client, user_id):
    response = await client.get("/notifications/unread-count", headers=get_auth_headers(user_id))
    return response.json()["unreadCount"]


async def test_pages_from_newest_to_oldest(client, session):
    user = await create_user(session)
    ids = [str((await notify_user(session, user.id)).id) for _ in range(3)]

    first_page = await list_notifications(client, user.id, limit=2)
    second_page = await list_notifications(client, user.id, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == ids[::-1]


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [("es", "{Ana} te pidió Mole."), ("en", "{Ana} ordered Mole.")],
)
async def test_renders_text_in_requested_language(client, session, language, expected_body):
    order = await create_order(session, await create_user(session, display_name="{Ana}"))
    await notify_cook_of_order(session, order)

    [item] = (await list_notifications(client, order.cook_id, language))["items"]

    assert (item["body"], item["role"]) == (expected_body, "cook")


async def test_counts_portions_when_order_has_several(client, session):
    order = await create_order(session, quantity=2, unit_price_mxn=40)
    await notify_cook_of_order(session, order)

    [item] = (await list_notifications(client, order.cook_id))["items"]

    assert item["body"].endswith("te pidió Mole (2 porciones).")


async def test_names_kitchen_instead_of_cook_for_customer(client, session):
    order = await create_order(session)
    await notify_user(
        session, order.customer_id, type=NotificationType.NEW_PROPOSAL, actor_id=order.cook_id
    )

    [item] = (await list_notifications(client, order.customer_id))["items"]

    assert item["body"] == "Cocina quiere cocinar tu antojo."


@pytest.mark.parametrize("language", ["es", "en"])
async def test_renders_every_type_and_status(client, session, language):
    user = await create_user(session)
    variants = [
        *({"type": type_} for type_ in NotificationType),
        *({"type": "order_status", "order_status": status} for status in OrderStatus),
        {"type": "order_status", "order_status": "cancelled", "actor_id": user.id},
        {"type": "order_status", "order_status": "cancelled", "role": Role.COOK},
        {"type": "order_status", "order_status": "requested", "is_reminder": True},
    ]
    session.add_all(
        Notification.model_validate(build_notification(user.id, **fields)) for fields in variants
    )
    await session.commit()

    items = (await list_notifications(client, user.id, language))["items"]

    assert len({item["body"] for item in items}) == len(variants)


async def test_query_count_is_constant(client, session, executed_statements):
    order = await create_order(session)
    for _ in range(3):
        await notify_cook_of_order(session, order)
    executed_statements.clear()
    await list_notifications(client, order.cook_id, limit=1)
    single_row_count = len(executed_statements)
    executed_statements.clear()

    await list_notifications(client, order.cook_id)

    assert len(executed_statements) == single_row_count


@pytest.mark.parametrize("body", [None, {}])
async def test_marks_all_read_without_ids(client, session, body):
    user = await create_user(session)
    await notify_user(session, user.id)
    await notify_user(session, user.id)

    await client.post("/notifications/read", json=body, headers=get_auth_headers(user.id))

    assert await get_unread_count(client, user.id) == 0


@pytest.mark.parametrize("id_count", [0, 1])
async def test_marks_only_listed_ids_read(client, session, id_count):
    user = await create_user(session)
    ids = [str((await notify_user(session, user.id)).id) for _ in range(2)]

    body = {"notificationIds": ids[:id_count]}
    await client.post("/notifications/read", json=body, headers=get_auth_headers(user.id))

    assert await get_unread_count(client, user.id) == 2 - id_count


async def test_keeps_notification_newer_than_created_until_unread(client, session):
    user = await create_user(session)
    await notify_user(session, user.id)
    [listed_item] = (await list_notifications(client, user.id))["items"]
    await notify_user(session, user.id)

    body = {"createdUntil": listed_item["createdAt"]}
    await client.post("/notifications/read", json=body, headers=get_auth_headers(user.id))

    items = (await list_notifications(client, user.id))["items"]
    assert [item["read"] for item in items] == [False, True]


async def test_unrelated_user_cannot_list_or_mark_notification(client, session):
    owner, unrelated_user = await create_user(session), await create_user(session)
    notification = await notify_user(session, owner.id)

    body = {"notificationIds": [str(notification.id)]}
    await client.post("/notifications/read", json=body, headers=get_auth_headers(unrelated_user.id))

    assert (await list_notifications(client, unrelated_user.id))["items"] == []
    assert await get_unread_count(client, owner.id) == 1


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/unread-count"), ("POST", "/read")]
)
async def test_refuses_signed_out_caller(client, method, suffix):
    response = await client.request(method, f"/notifications{suffix}")

    assert response.status_code == 401
