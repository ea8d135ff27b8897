from datetime import timedelta

import pytest
import time_machine
from sqlmodel import select

from itacate.core.clock import get_current_time
from itacate.media import cleanup
from itacate.media.images import ProcessedImage
from itacate.media.models import Upload
from itacate.media.references import release_photos, require_own_photos
from itacate.media.service import create_upload
from itacate.media.storage import write_photo_files
from itacate.reviews.models import Review, ReviewTargetType
from itacate.tables import metadata
from tests.support.factories import (
    create_craving,
    create_dish,
    create_kitchen,
    create_order,
    create_user,
    reload_record,
    save_record,
)


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path


@pytest.fixture
async def user(session):
    return await create_user(session)


async def store_photo(session, owner):
    upload = create_upload(session, owner.id)
    await session.commit()
    write_photo_files(upload.url, ProcessedImage(b"image", b"thumbnail"))
    return upload


async def run_cleanup(session, *, after_hours):
    with time_machine.travel(get_current_time() + timedelta(hours=after_hours)):
        await cleanup.delete_unreferenced_uploads(session)


async def list_upload_urls(session):
    return (await session.exec(select(Upload.url))).all()


def count_files(directory):
    return len(list(directory.iterdir()))


async def use_as_avatar(session, owner, url):
    owner.avatar_url = url
    await session.commit()


async def use_in_dish(session, owner, url):
    await create_dish(session, await create_kitchen(session, owner), photo_urls=["other", url])


async def use_in_craving(session, owner, url):
    await create_craving(session, owner, photo_url=url)


async def use_in_dish_order(session, owner, url):
    await create_order(session, kitchen=await create_kitchen(session, owner), photo_url=url)


async def use_in_craving_order(session, owner, url):
    await create_order(session, customer=owner, photo_url=url)


async def use_in_review(session, owner, url):
    order = await create_order(session, customer=owner, status="completed")
    review = Review(
        order_id=order.id,
        author_id=owner.id,
        target_type=ReviewTargetType.KITCHEN,
        target_id=order.kitchen_id,
        emoji_score=5,
        photo_url=url,
    )
    await save_record(session, review)


async def test_deletes_unreferenced_uploads_in_batches(session, user, media_directory, monkeypatch):
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 2)
    for _ in range(5):
        await store_photo(session, user)

    await run_cleanup(session, after_hours=25)

    assert await list_upload_urls(session) == []
    assert count_files(media_directory) == 0


async def test_keeps_upload_for_24_hours(session, user):
    upload = await store_photo(session, user)

    await run_cleanup(session, after_hours=23)

    assert await list_upload_urls(session) == [upload.url]


@pytest.mark.parametrize(
    "use_photo",
    [
        use_as_avatar,
        use_in_dish,
        use_in_craving,
        use_in_dish_order,
        use_in_craving_order,
        use_in_review,
    ],
)
async def test_keeps_only_the_referenced_upload(session, user, media_directory, use_photo):
    upload = await store_photo(session, user)
    await store_photo(session, user)
    await use_photo(session, user, upload.url)

    await run_cleanup(session, after_hours=25)

    assert await list_upload_urls(session) == [upload.url]
    assert count_files(media_directory) == 2


async def test_does_not_reexamine_referenced_upload(session, user):
    upload = await store_photo(session, user)
    await use_as_avatar(session, user, upload.url)

    await run_cleanup(session, after_hours=25)

    assert (await reload_record(session, upload)).check_at is None


async def test_deletes_released_upload(session, user):
    upload = await store_photo(session, user)
    await use_as_avatar(session, user, upload.url)
    await run_cleanup(session, after_hours=25)
    await release_photos(session, [upload.url])
    await use_as_avatar(session, user, None)

    await run_cleanup(session, after_hours=25)

    assert await list_upload_urls(session) == []


async def test_skips_upload_that_an_open_transaction_is_about_to_use(runtime, session, user):
    upload = await store_photo(session, user)

    async with runtime.open_session() as request_session:
        await require_own_photos(request_session, user.id, [upload.url], "photoUrl")
        await run_cleanup(session, after_hours=25)

    assert await list_upload_urls(session) == [upload.url]


async def test_deletes_uploads_of_one_user(session, user, media_directory):
    await store_photo(session, user)
    other_upload = await store_photo(session, await create_user(session))

    await cleanup.delete_user_uploads(session, user.id, batch_size=100)

    assert await list_upload_urls(session) == [other_upload.url]
    assert count_files(media_directory) == 2


def test_cleanup_checks_every_photo_column():
    """A new photo column needs a condition in the cleanup task, or its photos get deleted."""
    photo_columns = {
        str(column)
        for table in metadata.tables.values()
        for column in table.columns
        if column.name.endswith(("_url", "_urls"))
    }

    assert photo_columns == {
        "cravings.photo_url",
        "dishes.photo_urls",
        "orders.photo_url",
        "reviews.photo_url",
        "users.avatar_url",
    }
