from datetime import datetime, timedelta

import pytest
import time_machine

from tests.support.factories import create_upload, reload_record
from tests.support.reviews import patch_review, post_review, review_kitchen


async def test_edit_recomputes_average(client, session, kitchen):
    await review_kitchen(client, session, kitchen, emojiScore=5)
    review = await review_kitchen(client, session, kitchen, emojiScore=5)

    await patch_review(client, review, emojiScore=2)

    await reload_record(session, kitchen)
    assert (kitchen.rating_avg, kitchen.rating_count) == (3.5, 2)


async def test_absent_field_keeps_its_value(client, order):
    review = (await post_review(client, order, comment="Rico")).json()

    edited_review = (await patch_review(client, review, emojiScore=4)).json()

    assert edited_review == review | {"emojiScore": 4}


async def test_removed_photo_is_scheduled_for_cleanup(client, session, order):
    upload = await create_upload(session, order.customer_id)
    review = (await post_review(client, order, photoUrl=upload.url)).json()

    edited_review = (await patch_review(client, review, photoUrl=None)).json()

    assert edited_review["photoUrl"] is None
    assert (await reload_record(session, upload)).check_at is not None


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=7, seconds=-1), 200), (timedelta(days=7), 409)]
)
async def test_edit_window_counts_from_creation(client, order, age, expected_status):
    review = (await post_review(client, order)).json()
    created_at = datetime.fromisoformat(review["createdAt"])
    with time_machine.travel(created_at + timedelta(days=3)):
        await patch_review(client, review, emojiScore=4)

    with time_machine.travel(created_at + age, tick=False):
        response = await patch_review(client, review, emojiScore=3)

    assert response.status_code == expected_status


async def test_only_author_can_edit(client, order):
    review = (await post_review(client, order, emojiScore=1)).json()

    assert (await patch_review(client, review, order.cook_id, emojiScore=5)).status_code == 404
