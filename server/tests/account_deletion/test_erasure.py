"""An account with every kind of record is deleted, then every table and file is searched."""

import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text
from sqlmodel import select

from itacate.account_deletion import service, tasks
from itacate.core.clock import get_current_time
from itacate.core.events import TaskEvent
from itacate.media.models import Upload
from itacate.moderation.models import Report
from itacate.orders.models import Order
from itacate.tables import metadata
from tests.media.images import encode_image
from tests.support.chat import post_message
from tests.support.factories import (
    create_block,
    create_craving,
    create_dish,
    create_kitchen,
    create_user,
    get_auth_headers,
)
from tests.support.locations import CENTER
from tests.support.moderation import fetch_items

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


@pytest.fixture
async def counterpart_user(session):
    return await create_user(session, is_cook=True)


@pytest.fixture
async def counterpart(client, counterpart_user):
    return Account(client, counterpart_user)


@pytest.fixture
async def account(client, session, counterpart, counterpart_user, settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    account = Account(client, await create_user(session, auth_id=f"google:{SECRET}"))
    kitchen = await create_kitchen(session, counterpart_user, offers_delivery=True)
    dish = await create_dish(session, kitchen, photo_urls=[await counterpart.upload_photo()])
    await create_account_records(client, session, account)
    await create_customer_records(session, account, counterpart, dish)
    await create_cook_records(session, account, counterpart)
    return account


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


async def test_no_table_holds_an_erased_value(session, account):
    erased_values = ERASED_VALUES + account.photo_urls
    assert await find_tables_containing(session, erased_values) == {
        *["users", "auth_sessions", "saved_addresses", "uploads", "blocks", "kitchens", "dishes"],
        *["cravings", "proposals", "orders", "messages", "reviews"],
    }

    await account.send_request("DELETE", "/me")

    assert await find_tables_containing(session, erased_values) == set()


async def test_only_shared_records_name_the_account(session, account):
    await account.send_request("DELETE", "/me")

    assert await find_tables_containing(session, [str(account.id)]) == TABLES_THAT_KEEP_THE_USER_ID
    assert account.id not in set(await session.exec(select(Report.reporter_id)))


async def test_media_directory_keeps_only_other_users_files(settings, account, counterpart):
    await account.send_request("DELETE", "/me")

    assert list_file_urls(settings) == list_photo_and_thumbnail_urls(counterpart)


async def test_counterpart_history_still_opens(client, account, counterpart):
    await account.send_request("DELETE", "/me")

    orders = [
        await counterpart.send_request("GET", f"/orders/{order['id']}")
        for role in ["customer", "cook"]
        for order in await fetch_items(
            client, "/orders", counterpart.id, role=role, state="history"
        )
    ]
    assert sorted((order["title"], order["status"]) for order in orders) == [
        ("Mole", "cancelled"),
        ("Mole", "cancelled"),
        ("Mole", "completed"),
        ("Pozole verde", "cancelled"),
        ("Tinga", "completed"),
        ("Tinga", "declined"),
    ]
    assert {order["counterpart"]["name"] for order in orders} == {None}


async def test_counterpart_keeps_own_text(client, session, account, counterpart):
    await account.send_request("DELETE", "/me")

    assert await find_tables_containing(session, ["del vecino"]) == {
        "messages",
        "orders",
        "proposals",
        "reviews",
    }
    for craving in await fetch_items(client, "/cravings", counterpart.id, state="active"):
        assert (await counterpart.send_request("GET", f"/cravings/{craving['id']}"))[
            "status"
        ] == "open"


async def test_review_score_stays_without_author(client, account, counterpart):
    await account.send_request("DELETE", "/me")

    kitchen_id = (await counterpart.send_request("GET", "/me"))["kitchenId"]
    page = await counterpart.send_request("GET", f"/kitchens/{kitchen_id}/reviews")
    [review] = page["items"]
    assert (review["emojiScore"], review["author"], review["comment"]) == (4, None, None)
    assert page["summary"]["ratingAvg"] == 4


@pytest.fixture
def single_record_batches(monkeypatch):
    """Makes the account's history longer than a batch."""
    monkeypatch.setattr(service, "FIRST_BATCH_SIZE", 1)
    monkeypatch.setattr(tasks, "BATCH_SIZE", 1)


async def test_short_history_enqueues_no_erasure(account, published_events):
    await account.send_request("DELETE", "/me")

    assert TaskEvent("erase_deleted_accounts", ()) not in published_events


@pytest.mark.usefixtures("single_record_batches")
async def test_long_history_enqueues_erasure(account, published_events):
    await account.send_request("DELETE", "/me")

    assert TaskEvent("erase_deleted_accounts", ()) in published_events


@pytest.mark.usefixtures("single_record_batches")
async def test_request_erases_profile_and_kitchen_despite_long_history(session, account):
    await account.send_request("DELETE", "/me")

    table_names = await find_tables_containing(session, ERASED_VALUES)
    assert table_names & {"users", "auth_sessions", "kitchens", "orders"} == {"orders"}


@pytest.mark.usefixtures("single_record_batches")
async def test_task_erases_rest_of_long_history(session, account):
    await account.send_request("DELETE", "/me")

    await tasks.erase_deleted_accounts(session)

    assert await find_tables_containing(session, ERASED_VALUES + account.photo_urls) == set()
    assert await find_tables_containing(session, [str(account.id)]) == TABLES_THAT_KEEP_THE_USER_ID


@pytest.mark.usefixtures("single_record_batches")
async def test_task_deletes_remaining_photo_files(session, settings, account, counterpart):
    await account.send_request("DELETE", "/me")

    await tasks.erase_deleted_accounts(session)

    assert list_file_urls(settings) == list_photo_and_thumbnail_urls(counterpart)


@pytest.mark.usefixtures("single_record_batches")
async def test_concurrent_tasks_finish_erasure(session, runtime, account):
    await account.send_request("DELETE", "/me")

    async with runtime.open_session() as first, runtime.open_session() as second:
        await asyncio.gather(*map(tasks.erase_deleted_accounts, [first, second]))

    assert await find_tables_containing(session, ERASED_VALUES) == set()


@pytest.mark.usefixtures("single_record_batches")
async def test_reviews_that_await_erasure_are_not_listed(account, counterpart):
    await account.send_request("DELETE", "/me")

    kitchen_id = (await counterpart.send_request("GET", "/me"))["kitchenId"]
    pages = [
        await counterpart.send_request("GET", path)
        for path in [f"/kitchens/{kitchen_id}/reviews", "/me/reviews"]
    ]
    # Of the account's two reviews, the request erased one.
    assert [review["comment"] for page in pages for review in page["items"]] == [None]


@pytest.mark.usefixtures("single_record_batches")
async def test_records_that_await_erasure_reveal_no_contact(client, account, counterpart):
    await account.send_request("DELETE", "/me")

    orders = [
        order
        for state in ["active", "history"]
        for order in await fetch_items(client, "/orders", counterpart.id, role="cook", state=state)
    ]
    cravings = await fetch_items(client, "/cravings/applied", counterpart.id)
    assert {(item["lat"], item["addressDetails"]) for item in orders + cravings} == {(None, None)}


@pytest.mark.usefixtures("single_record_batches")
async def test_blocked_cook_cannot_read_craving_that_awaits_erasure(client, session):
    customer = await create_user(session)
    cravings = [await create_craving(session, customer) for _ in range(3)]
    cook_id = (await create_kitchen(session)).owner_id
    await create_block(session, customer.id, cook_id)

    await Account(client, customer).send_request("DELETE", "/me")

    responses = [
        await client.get(f"/cravings/{craving.id}", headers=get_auth_headers(cook_id))
        for craving in cravings
    ]
    assert [response.status_code for response in responses] == [404] * 3


@pytest.fixture
async def undeletable_path(client, session, settings, monkeypatch, tmp_path, single_record_batches):
    """The first of two deleted accounts has a photo file that the task cannot delete."""
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    accounts = [Account(client, await create_user(session)) for _ in range(2)]
    for account in accounts:
        await account.upload_photo()
        await account.upload_photo()
        await account.send_request("DELETE", "/me")
    photo_url = (await session.exec(select(Upload.url).filter_by(owner_id=accounts[0].id))).one()
    path = tmp_path / photo_url.removeprefix("/media/")
    path.unlink()
    path.mkdir()
    return path


async def test_failed_erasure_does_not_block_later_account(session, undeletable_path):
    await tasks.erase_deleted_accounts(session)

    assert list(await session.exec(select(Upload.url))) == [f"/media/{undeletable_path.name}"]


async def test_failed_erasure_is_retried(session, undeletable_path, time_machine):
    await tasks.erase_deleted_accounts(session)
    undeletable_path.rmdir()

    time_machine.move_to(get_current_time() + tasks.RETRY_DELAY)
    await tasks.erase_deleted_accounts(session)

    assert list(await session.exec(select(Upload.url))) == []
