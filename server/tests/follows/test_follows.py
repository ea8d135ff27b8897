from decimal import Decimal

from itacate.core.clock import get_current_time
from itacate.follows.models import Follow
from tests.support.factories import (
    create_block,
    create_dish,
    create_kitchen,
    create_user,
    get_auth_headers,
    save_record,
)


async def request_follow(client, method, user_id, kitchen):
    headers = get_auth_headers(user_id)
    return await client.request(method, f"/kitchens/{kitchen.id}/follow", headers=headers)


async def get_followed_page(client, user, **parameters):
    headers = get_auth_headers(user.id)
    return (await client.get("/me/followed-kitchens", params=parameters, headers=headers)).json()


async def create_followed_kitchen(session, user, **fields):
    kitchen = await create_kitchen(session, **fields)
    await save_record(session, Follow(user_id=user.id, kitchen_id=kitchen.id))
    return kitchen


async def test_following_twice_succeeds(client, session):
    user = await create_user(session)
    kitchen = await create_kitchen(session)

    responses = [await request_follow(client, "PUT", user.id, kitchen) for _ in range(2)]

    detail = await client.get(f"/kitchens/{kitchen.id}", headers=get_auth_headers(user.id))
    assert [response.status_code for response in responses] == [204, 204]
    assert detail.json()["isFollowed"] is True


async def test_unfollowing_removes_only_own_follow(client, session):
    user, other_user = await create_user(session), await create_user(session)
    kitchen = await create_followed_kitchen(session, user)
    await request_follow(client, "PUT", other_user.id, kitchen)

    await request_follow(client, "DELETE", user.id, kitchen)

    assert (await get_followed_page(client, user))["items"] == []
    assert len((await get_followed_page(client, other_user))["items"]) == 1


async def test_cook_cannot_follow_own_kitchen(client, session):
    kitchen = await create_kitchen(session)

    assert (await request_follow(client, "PUT", kitchen.owner_id, kitchen)).status_code == 403


async def test_blocked_user_cannot_follow(client, session):
    user = await create_user(session)
    kitchen = await create_kitchen(session)
    await create_block(session, kitchen.owner_id, user.id)

    assert (await request_follow(client, "PUT", user.id, kitchen)).status_code == 404


async def test_list_summarizes_dishes_on_sale(client, session):
    user = await create_user(session)
    paused_kitchen = await create_followed_kitchen(session, user, active=False)
    open_kitchen = await create_followed_kitchen(session, user)
    for kitchen in (paused_kitchen, open_kitchen):
        await create_dish(session, kitchen, photo_urls=["/media/a.jpg"])
        await create_dish(session, kitchen, price_mxn=Decimal(10), portions_left=0)

    items = (await get_followed_page(client, user))["items"]

    assert [(item["dishCount"], item["priceFromMxn"], item["thumbnailUrl"]) for item in items] == [
        (1, 80, "/media/a.thumb.jpg"),
        (0, None, None),
    ]


async def test_list_omits_hidden_and_blocked_kitchens(client, session):
    user = await create_user(session)
    await create_followed_kitchen(session, user, hidden_at=get_current_time())
    await create_block(session, user.id, (await create_followed_kitchen(session, user)).owner_id)

    assert (await get_followed_page(client, user))["items"] == []


async def test_list_pages_with_one_query_after_authentication(client, session, executed_statements):
    user = await create_user(session)
    for name in "ABC":
        await create_followed_kitchen(session, user, name=name)
    first_page = await get_followed_page(client, user, limit=1)
    executed_statements.clear()

    last_page = await get_followed_page(client, user, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + last_page["items"]] == ["C", "B", "A"]
    assert len(executed_statements) == 2
