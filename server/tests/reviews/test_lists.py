from itacate.orders.models import OrderSource
from tests.support.factories import create_block, create_order, create_user
from tests.support.moderation import suspend_user
from tests.support.reviews import get_kitchen_reviews, post_review, review_kitchen


async def test_pages_newest_first_with_distribution(client, session, kitchen):
    for score in [1, 4, 4]:
        await review_kitchen(client, session, kitchen, emojiScore=score)

    first_page = (await get_kitchen_reviews(client, kitchen.id, kitchen.owner_id, limit=2)).json()
    response = await get_kitchen_reviews(
        client, kitchen.id, kitchen.owner_id, limit=2, cursor=first_page["nextCursor"]
    )

    reviews = first_page["items"] + response.json()["items"]
    assert [review["emojiScore"] for review in reviews] == [4, 4, 1]
    assert response.json()["nextCursor"] is None
    assert first_page["summary"]["scoreCounts"] == [1, 0, 0, 2, 0]


async def test_unrated_kitchen_has_no_average(client, kitchen):
    page = (await get_kitchen_reviews(client, kitchen.id, kitchen.owner_id)).json()

    assert page["summary"]["ratingAvg"] is None


async def test_unrelated_user_gets_no_order_id_or_craving_text(client, session, kitchen):
    order = await create_order(
        session, kitchen=kitchen, status="completed", source=OrderSource.CRAVING, title="Caldo"
    )
    await post_review(client, order)
    unrelated_user = await create_user(session)

    [review] = (await get_kitchen_reviews(client, kitchen.id, unrelated_user.id)).json()["items"]

    assert (review["orderId"], review["dishTitle"], review["isOwn"]) == (None, None, False)


async def test_omits_blocked_and_suspended_authors_but_counts_scores(client, session, kitchen):
    viewer, blocked_author, suspended_author = [await create_user(session) for _ in range(3)]
    await review_kitchen(client, session, kitchen, blocked_author)
    await review_kitchen(client, session, kitchen, suspended_author)
    await create_block(session, viewer.id, blocked_author.id)
    await suspend_user(session, suspended_author.id)

    page = (await get_kitchen_reviews(client, kitchen.id, viewer.id)).json()

    assert (page["items"], page["summary"]["ratingCount"]) == ([], 2)


async def test_blocked_kitchen_is_not_found(client, session, kitchen):
    viewer = await create_user(session)
    await create_block(session, kitchen.owner_id, viewer.id)

    assert (await get_kitchen_reviews(client, kitchen.id, viewer.id)).status_code == 404


async def test_query_count_is_constant(client, session, kitchen, executed_statements):
    for _ in range(6):
        await review_kitchen(client, session, kitchen)

    query_counts = []
    for limit in [1, 6]:
        executed_statements.clear()
        await get_kitchen_reviews(client, kitchen.id, kitchen.owner_id, limit=limit)
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
