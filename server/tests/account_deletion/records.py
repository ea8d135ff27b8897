"""Gives an account every kind of record, and searches tables and files for what remains."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import text

from itacate.core.clock import get_current_time
from itacate.orders.models import Order
from itacate.tables import metadata
from tests.media.images import encode_image
from tests.support.chat import post_message
from tests.support.factories import (
    create_user,
    get_auth_headers,
)
from tests.support.locations import CENTER

# Everything that the deleted user writes or pins contains one of these values.
SECRET = "zqsecreto"
PHONE_NUMBER = "5599887766"
PIN = {"lat": 19.3951234, "lng": -99.1554321}
ERASED_VALUES = [SECRET, PHONE_NUMBER, "19.3951234", "99.1554321"]

# The tables in which an account's ID may remain. A new table must be classified here or erased.
TABLES_THAT_KEEP_THE_USER_ID = {
    "users",
    "kitchens",
    "cravings",
    "orders",
    "reports",
    "reviews",
    "notifications",
}


class Account:
    def __init__(self, client, user):
        self.client = client
        self.id = user.id
        self.photo_urls = []

    async def send_request(self, method, path, **body):
        headers = get_auth_headers(self.id) | {"Idempotency-Key": uuid4().hex}
        response = await self.client.request(method, path, json=body or None, headers=headers)
        assert response.is_success, response.text
        return response.json() if response.content else None

    async def upload_photo(self):
        files = {"file": ("photo.jpg", encode_image(), "image/jpeg")}
        response = await self.client.post("/media", files=files, headers=get_auth_headers(self.id))
        self.photo_urls.append(response.json()["url"])
        return self.photo_urls[-1]

    async def create_order(self, dish_id, **fields):
        body = {"quantity": 1, "fulfilment": "pickup", "expectedTotalMxn": 80} | fields
        return await self.send_request("POST", "/orders", dishId=str(dish_id), **body)

    async def set_statuses(self, order, *statuses, **fields):
        for status in statuses:
            await self.send_request(
                "PATCH", f"/orders/{order['id']}/status", status=status, **fields
            )

    async def post_craving(self, **fields):
        wanted_by = (get_current_time() + timedelta(hours=3)).isoformat()
        return await self.send_request(
            "POST", "/cravings", fulfilment="delivery", wantedBy=wanted_by, **fields
        )

    async def send_proposal(self, craving, message):
        ready_at = (get_current_time() + timedelta(hours=1)).isoformat()
        body = {"priceMxn": 90, "deliveryMxn": 10, "readyAt": ready_at, "message": message}
        return await self.send_request("POST", f"/cravings/{craving['id']}/proposals", **body)


async def create_messages_and_reviews(session, order, account, counterpart):
    stored_order = await session.get_one(Order, UUID(order["id"]))
    await post_message(session, stored_order, account.id, SECRET)
    await post_message(session, stored_order, counterpart.id, "Mensaje del vecino")
    photo_url = await account.upload_photo()
    review = {"orderId": order["id"], "emojiScore": 4}
    await account.send_request("POST", "/reviews", **review, comment=SECRET, photoUrl=photo_url)
    await counterpart.send_request("POST", "/reviews", **review, comment="Reseña del vecino")


async def create_customer_records(session, account, counterpart, dish):
    destination = {"addressDetails": SECRET, **PIN}
    await account.send_request("POST", "/me/addresses", label=SECRET, **destination)
    await account.send_request("PUT", f"/kitchens/{dish.kitchen_id}/follow")

    delivery = {"fulfilment": "delivery", "customerNote": SECRET, **destination}
    order = await account.create_order(dish.id, **delivery)
    await counterpart.set_statuses(order, "accepted", "preparing", "on_the_way")
    await account.set_statuses(order, "completed")
    await create_messages_and_reviews(session, order, account, counterpart)
    await account.set_statuses(
        await account.create_order(dish.id), "cancelled", cancelReason=SECRET
    )
    await account.create_order(dish.id, **delivery)

    craving_fields = {"text": f"Antojo {SECRET}", **destination}
    await account.post_craving(**craving_fields)
    craving = await account.post_craving(**craving_fields, photoUrl=await account.upload_photo())
    proposal = await counterpart.send_proposal(craving, "Propuesta del vecino")
    craving_order = await account.send_request("POST", f"/proposals/{proposal['id']}/accept")
    await counterpart.set_statuses(craving_order, "preparing")


async def create_cook_records(session, account, counterpart):
    delivery = {"offersDelivery": True, "defaultDeliveryMxn": 0, "deliveryRadiusKm": 1}
    kitchen = await account.send_request(
        "PUT", "/me/kitchen", name=SECRET, bio=SECRET, addressDetails=SECRET, **PIN, **delivery
    )
    photo_urls = [await account.upload_photo()]
    dish = await account.send_request(
        "POST", "/dishes", title="Tinga", description=SECRET, priceMxn=80, photoUrls=photo_urls
    )
    await counterpart.send_request("PUT", f"/kitchens/{kitchen['id']}/follow")
    await account.send_request("PUT", f"/dishes/{dish['id']}/availability", portionsLeft=5)

    order = await counterpart.create_order(dish["id"], customerNote="Nota del vecino")
    await account.set_statuses(order, "accepted", "preparing", "ready_for_pickup")
    await counterpart.set_statuses(order, "completed")
    await create_messages_and_reviews(session, order, account, counterpart)
    declined_order = await counterpart.create_order(dish["id"])
    await account.set_statuses(declined_order, "declined", cancelReason=SECRET)

    await account.send_proposal(
        await counterpart.post_craving(text="Pozole rojo", **CENTER), SECRET
    )
    craving = await counterpart.post_craving(text="Pozole verde", **CENTER)
    proposal = await account.send_proposal(craving, SECRET)
    await counterpart.send_request("POST", f"/proposals/{proposal['id']}/accept")


async def create_account_records(client, session, account):
    profile = {"displayName": SECRET, "phoneE164": PHONE_NUMBER}
    location = {"lastLat": PIN["lat"], "lastLng": PIN["lng"]}
    await account.send_request(
        "PATCH", "/me", avatarUrl=await account.upload_photo(), **profile, **location
    )
    await account.send_request("PUT", "/me/push-token", token=SECRET, platform="android")
    await account.upload_photo()

    unrelated_user = Account(client, await create_user(session))
    for blocker, blocked in [(account, unrelated_user), (unrelated_user, account)]:
        await blocker.send_request("POST", "/me/blocks", userId=str(blocked.id), name=SECRET)
        await blocker.send_request(
            "POST", "/reports", targetType="user", targetId=str(blocked.id), reason="spam"
        )


async def find_tables_containing(session, values):
    table_names = set()
    for table_name in metadata.tables:
        rows = await session.exec(text(f"SELECT record::text FROM {table_name} AS record"))
        if any(value in row.lower() for row in rows.scalars() for value in values):
            table_names.add(table_name)
    return table_names


def list_file_urls(settings):
    return {f"/media/{path.name}" for path in settings.media_directory.iterdir()}


def list_photo_and_thumbnail_urls(account):
    [photo_url] = account.photo_urls
    return {photo_url, photo_url.replace(".jpg", ".thumb.jpg")}
