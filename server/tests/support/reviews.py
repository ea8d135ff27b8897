from tests.support.factories import create_order, get_auth_headers


async def post_review(client, order, author_id=None, **fields):
    body = {"orderId": str(order.id), "emojiScore": 5} | fields
    headers = get_auth_headers(author_id or order.customer_id)
    return await client.post("/reviews", json=body, headers=headers)


async def patch_review(client, review, user_id=None, **fields):
    headers = get_auth_headers(user_id or review["authorId"])
    return await client.patch(f"/reviews/{review['id']}", json=fields, headers=headers)


async def review_kitchen(client, session, kitchen, customer=None, **fields):
    order = await create_order(session, customer, kitchen, status="completed")
    return (await post_review(client, order, **fields)).json()


async def get_kitchen_reviews(client, kitchen_id, viewer_id, **params):
    headers = get_auth_headers(viewer_id)
    return await client.get(f"/kitchens/{kitchen_id}/reviews", params=params, headers=headers)
