from sqlmodel import select

from itacate.notifications.models import Notification
from tests.support.factories import get_auth_headers, reload_record


async def post_order(client, dish, customer, headers=None, **fields):
    quantity = fields.get("quantity", 1)
    body = {
        "dishId": str(dish.id),
        "quantity": quantity,
        "fulfilment": "pickup",
        "expectedTotalMxn": float(dish.price_mxn * quantity),
    }
    headers = get_auth_headers(customer.id) | (headers or {})
    return await client.post("/orders", json=body | fields, headers=headers)


async def patch_order_status(client, order_id, user_id, status, **fields):
    body = {"status": status, "cancelReason": "Cambio de planes"} | fields
    return await client.patch(
        f"/orders/{order_id}/status", json=body, headers=get_auth_headers(user_id)
    )


async def fetch_order(client, order_id, user_id):
    return (await client.get(f"/orders/{order_id}", headers=get_auth_headers(user_id))).json()


async def get_portions_left(session, dish):
    return (await reload_record(session, dish)).portions_left


async def list_notifications(session, user_id):
    statement = select(Notification).where(Notification.user_id == user_id)
    return (await session.exec(statement.order_by(Notification.created_at))).all()
