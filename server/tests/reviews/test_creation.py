import asyncio

import pytest

from itacate.core.clock import get_current_time
from tests.support.factories import (
    create_block,
    create_order,
    create_upload,
    create_user,
    get_auth_headers,
    reload_record,
)
from tests.support.orders import fetch_order, list_notifications
from tests.support.reviews import patch_review, post_review


async def test_customer_review_rates_kitchen(client, session, kitchen, order):
    upload = await create_upload(session, order.customer_id)

    response = await post_review(
        client, order, emojiScore=4, comment="  Muy rico ", photoUrl=upload.url
    )

    review = response.json()
    assert (review["targetType"], review["targetId"]) == ("kitchen", str(kitchen.id))
    assert (review["comment"], review["photoUrl"]) == ("Muy rico", upload.url)
    await reload_record(session, kitchen)
    assert (kitchen.rating_avg, kitchen.rating_count) == (4, 1)


async def test_cook_sees_rating_of_reviewed_customer(client, order):
    await post_review(client, order, order.cook_id, emojiScore=3)

    counterpart = (await fetch_order(client, order.id, order.cook_id))["counterpart"]

    assert (counterpart["ratingAvg"], counterpart["ratingCount"]) == (3, 1)


async def test_notifies_reviewed_side(client, session, order):
    await post_review(client, order)

    [notification] = await list_notifications(session, order.cook_id)
    assert (notification.type, notification.role) == ("new_review", "cook")
    assert notification.ref_id == order.id


async def test_accepts_one_of_concurrent_reviews_from_same_side(client, session, kitchen, order):
    responses = await asyncio.gather(*(post_review(client, order) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]
    assert (await reload_record(session, kitchen)).rating_count == 1


async def test_concurrent_reviews_and_edits_keep_mean_exact(client, session, kitchen):
    orders = [await create_order(session, kitchen=kitchen, status="completed") for _ in range(30)]
    scores = [index * index % 5 + 1 for index in range(len(orders))]

    async def review_and_edit(order, score):
        review = (await post_review(client, order, emojiScore=3)).json()
        await patch_review(client, review, emojiScore=score)

    await asyncio.gather(
        *map(review_and_edit, orders, scores),
        *(post_review(client, order, order.cook_id) for order in orders),
    )

    await reload_record(session, kitchen)
    assert kitchen.rating_avg == sum(scores) / len(scores)
    assert kitchen.score_counts == [scores.count(score) for score in range(1, 6)]


@pytest.mark.parametrize("status", ["requested", "on_the_way", "cancelled", "declined"])
async def test_refuses_order_that_is_not_completed(client, session, status):
    order = await create_order(session, status=status)

    response = await post_review(client, order)

    assert (response.status_code, response.json()["code"]) == (409, "order_not_reviewable")


async def test_refuses_review_of_deleted_account(client, session):
    customer = await create_user(session, deleted_at=get_current_time())
    order = await create_order(session, customer, status="completed")

    assert (await post_review(client, order, order.cook_id)).status_code == 409


async def test_unrelated_user_cannot_review(client, session, order):
    unrelated_user = await create_user(session)

    assert (await post_review(client, order, unrelated_user.id)).status_code == 404


async def test_blocked_customer_can_review_without_notifying(client, session, order):
    await create_block(session, order.cook_id, order.customer_id)

    assert (await fetch_order(client, order.id, order.customer_id))["canReview"] is True
    assert (await post_review(client, order, emojiScore=1)).status_code == 201
    assert await list_notifications(session, order.cook_id) == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("emojiScore", 0),
        ("emojiScore", 6),
        ("emojiScore", 4.5),
        ("emojiScore", True),
        ("comment", "😍" * 301),
        ("comment", "Cocinero pendejo"),
        ("photoUrl", "/media/unknown.jpg"),
    ],
)
async def test_refuses_invalid_field(client, order, field_name, value):
    response = await post_review(client, order, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_customer_lists_received_reviews_under_kitchen_name(client, order):
    await post_review(client, order, order.cook_id, emojiScore=4)
    await post_review(client, order, order.customer_id, emojiScore=1)

    page = (await client.get("/me/reviews", headers=get_auth_headers(order.customer_id))).json()

    assert [review["author"]["name"] for review in page["items"]] == ["Cocina de Lupita"]
    assert page["summary"] == {"ratingAvg": 4, "ratingCount": 1, "scoreCounts": [0, 0, 0, 1, 0]}
