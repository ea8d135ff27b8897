"""A history longer than the request's batch is left to the worker."""

import asyncio

import pytest
from sqlmodel import select

from itacate.account_deletion import service, tasks
from itacate.core.clock import get_current_time
from itacate.core.events import TaskEvent
from itacate.media.models import Upload
from tests.account_deletion.records import (
    ERASED_VALUES,
    TABLES_THAT_KEEP_THE_USER_ID,
    Account,
    find_tables_containing,
    list_file_urls,
    list_photo_and_thumbnail_urls,
)
from tests.support.factories import (
    create_block,
    create_craving,
    create_kitchen,
    create_user,
    get_auth_headers,
)
from tests.support.moderation import fetch_items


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
