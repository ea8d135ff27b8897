from itacate.core.events import commit_and_publish_events
from itacate.moderation.content import set_content_visibility
from itacate.moderation.models import ReportTargetType
from itacate.moderation.suspension import restore_account, suspend_account
from tests.support.factories import get_auth_headers
from tests.support.locations import CENTER


async def post_block(client, blocker_id, blocked_id, **fields):
    body = {"userId": str(blocked_id)} | fields
    return await client.post("/me/blocks", json=body, headers=get_auth_headers(blocker_id))


async def post_report(client, reporter_id, target_type, target_id, **fields):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"} | fields
    return await client.post("/reports", json=body, headers=get_auth_headers(reporter_id))


async def suspend_user(session, user_id):
    await suspend_account(session, user_id)
    await commit_and_publish_events(session)


async def restore_user(session, user_id):
    await restore_account(session, user_id)
    await commit_and_publish_events(session)


async def hide_record(session, target_type, target_id):
    await set_content_visibility(session, ReportTargetType(target_type), target_id, is_hidden=True)
    await commit_and_publish_events(session)


async def unhide_record(session, target_type, target_id):
    await set_content_visibility(session, ReportTargetType(target_type), target_id, is_hidden=False)
    await commit_and_publish_events(session)


async def fetch_items(client, path, user_id, **params):
    response = await client.get(path, params=params, headers=get_auth_headers(user_id))
    assert response.status_code == 200, response.text
    return response.json()["items"]


async def fetch_nearby_dishes(client, user_id):
    return await fetch_items(client, "/dishes", user_id, km=3, **CENTER)
