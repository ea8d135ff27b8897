"""The other list routes have this test beside their domain's tests."""

import pytest

from itacate.addresses.models import SavedAddress
from itacate.reviews.models import Review, ReviewTargetType
from tests.support.factories import (
    create_block,
    create_dish,
    create_kitchen,
    create_order,
    create_user,
    save_record,
)
from tests.support.locations import CENTER
from tests.support.moderation import fetch_items


async def add_address(session, user, _kitchen):
    await save_record(session, SavedAddress(user_id=user.id, label="Casa", **CENTER))


async def add_block(session, user, _kitchen):
    await create_block(session, user.id, (await create_user(session)).id)


async def add_dish(session, _user, kitchen):
    await create_dish(session, kitchen)


async def add_received_review(session, user, _kitchen):
    order = await create_order(session, user, status="completed")
    review = Review(
        order_id=order.id,
        author_id=order.cook_id,
        target_type=ReviewTargetType.CUSTOMER,
        target_id=user.id,
        emoji_score=5,
    )
    await save_record(session, review)


@pytest.mark.parametrize(
    ("path", "add_item"),
    [
        ("/me/addresses", add_address),
        ("/me/blocks", add_block),
        ("/me/dishes", add_dish),
        ("/me/reviews", add_received_review),
    ],
)
async def test_query_count_is_constant_in_page_size(
    client, session, executed_statements, path, add_item
):
    user = await create_user(session)
    kitchen = await create_kitchen(session, user)
    for _ in range(4):
        await add_item(session, user, kitchen)

    query_counts = []
    for limit in (1, 4):
        executed_statements.clear()
        assert len(await fetch_items(client, path, user.id, limit=limit)) == limit
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
