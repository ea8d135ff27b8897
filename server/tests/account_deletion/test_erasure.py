"""An account with every kind of record is deleted, then every table and file is searched."""

from sqlmodel import select

from itacate.moderation.models import Report
from tests.account_deletion.records import (
    ERASED_VALUES,
    TABLES_THAT_KEEP_THE_USER_ID,
    find_tables_containing,
    list_file_urls,
    list_photo_and_thumbnail_urls,
)
from tests.support.moderation import fetch_items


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
