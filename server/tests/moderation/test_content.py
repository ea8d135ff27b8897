from uuid import UUID

from tests.support.chat import post_message
from tests.support.factories import (
    create_craving,
    create_dish,
    create_order,
    create_proposal,
    reload_record,
)
from tests.support.moderation import fetch_items, fetch_nearby_dishes, hide_record, unhide_record
from tests.support.orders import post_order
from tests.support.reviews import get_kitchen_reviews, patch_review, review_kitchen


async def test_hidden_dish_cannot_be_found_or_ordered(client, session, customer, kitchen):
    dish = await create_dish(session, kitchen)

    await hide_record(session, "dish", dish.id)

    assert await fetch_nearby_dishes(client, customer.id) == []
    assert dish.title not in (await client.get(f"/menus/{kitchen.id}")).text
    assert (await post_order(client, dish, customer)).json()["code"] == "dish_unavailable"


async def test_hidden_craving_closes(client, session, kitchen):
    craving = await create_craving(session)
    proposal = await create_proposal(session, craving, kitchen)

    await hide_record(session, "craving", craving.id)

    assert await fetch_items(client, "/cravings/nearby", kitchen.owner_id) == []
    assert (await reload_record(session, proposal)).status == "rejected"


async def test_hidden_review_leaves_list_and_rating_once(client, session, customer, kitchen):
    await review_kitchen(client, session, kitchen, emojiScore=5)
    review = await review_kitchen(client, session, kitchen, emojiScore=1)

    await hide_record(session, "review", UUID(review["id"]))
    await hide_record(session, "review", UUID(review["id"]))

    page = (await get_kitchen_reviews(client, kitchen.id, customer.id)).json()
    assert [review["emojiScore"] for review in page["items"]] == [5]
    assert page["summary"] == {"ratingAvg": 5, "ratingCount": 1, "scoreCounts": [0, 0, 0, 0, 1]}


async def test_hidden_review_cannot_be_edited(client, session, kitchen):
    review = await review_kitchen(client, session, kitchen)

    await hide_record(session, "review", UUID(review["id"]))

    assert (await patch_review(client, review, emojiScore=1)).status_code == 409


async def test_hidden_message_leaves_chat(client, session):
    order = await create_order(session, status="accepted")
    message = await post_message(session, order, order.cook_id)

    await hide_record(session, "message", message.id)

    assert await fetch_items(client, f"/orders/{order.id}/messages", order.customer_id) == []


async def test_unhidden_dish_returns_to_map(client, session, customer, kitchen):
    dish = await create_dish(session, kitchen)
    await hide_record(session, "dish", dish.id)

    await unhide_record(session, "dish", dish.id)

    assert [item["id"] for item in await fetch_nearby_dishes(client, customer.id)] == [str(dish.id)]


async def test_unhidden_review_counts_once(client, session, customer, kitchen):
    review_id = UUID((await review_kitchen(client, session, kitchen, emojiScore=2))["id"])
    await hide_record(session, "review", review_id)

    await unhide_record(session, "review", review_id)
    await unhide_record(session, "review", review_id)

    page = (await get_kitchen_reviews(client, kitchen.id, customer.id)).json()
    assert [review["id"] for review in page["items"]] == [str(review_id)]
    assert page["summary"] == {"ratingAvg": 2, "ratingCount": 1, "scoreCounts": [0, 1, 0, 0, 0]}


async def test_unhidden_message_returns_to_chat(client, session):
    order = await create_order(session, status="accepted")
    message = await post_message(session, order, order.cook_id)
    await hide_record(session, "message", message.id)

    await unhide_record(session, "message", message.id)

    messages = await fetch_items(client, f"/orders/{order.id}/messages", order.customer_id)
    assert [item["id"] for item in messages] == [str(message.id)]


async def test_unhiding_visible_craving_leaves_it_open(session):
    craving = await create_craving(session)

    await unhide_record(session, "craving", craving.id)

    assert (await reload_record(session, craving)).status == "open"
