import asyncio

import pytest

from tests.support.factories import (
    create_kitchen,
    create_upload,
    create_user,
    get_auth_headers,
    reload_record,
)


async def get_profile(client, user):
    return (await client.get("/me", headers=get_auth_headers(user.id))).json()


async def patch_profile(client, user, **fields):
    return await client.patch("/me", json=fields, headers=get_auth_headers(user.id))


async def test_customer_profile_has_rating_and_no_kitchen(client, session):
    user = await create_user(session, rating_avg=4.5, rating_count=2)

    profile = await get_profile(client, user)

    assert (profile["isCook"], profile["kitchenId"]) == (False, None)
    assert (profile["ratingAvg"], profile["ratingCount"]) == (4.5, 2)


async def test_cook_profile_names_kitchen(client, session):
    user = await create_user(session)
    kitchen = await create_kitchen(session, owner=user)

    profile = await get_profile(client, user)

    assert (profile["isCook"], profile["kitchenId"]) == (True, str(kitchen.id))


async def test_stores_trimmed_name_and_normalized_phone(client, session):
    user = await create_user(session, display_name=None, phone_e164=None)

    await patch_profile(client, user, displayName="  María José ", phoneE164="+52 1 55 1234 5678")

    profile = await get_profile(client, user)
    assert (profile["displayName"], profile["phoneE164"]) == ("María José", "+525512345678")


async def test_absent_and_null_fields_are_unchanged(client, session):
    user = await create_user(session, avatar_url="/media/avatar.jpg")
    original_profile = await get_profile(client, user)

    response = await patch_profile(client, user, displayName=None, lastLat=19.4, lastLng=-99.1)

    assert response.json() == original_profile | {"lastLat": 19.4, "lastLng": -99.1}


async def test_ignores_server_owned_fields(client, session):
    user = await create_user(session)
    original_profile = await get_profile(client, user)

    response = await patch_profile(client, user, isCook=True, ratingAvg=5, authId="google:other")

    assert response.json() == original_profile


async def test_invalid_phone_names_the_cause_and_saves_nothing(client, session):
    user = await create_user(session, display_name="Ana")

    response = await patch_profile(client, user, displayName="Bea", phoneE164="551234567")

    assert response.json()["fieldErrors"] == {
        "phoneE164": "Escribe un número de México de 10 dígitos."
    }
    assert (await get_profile(client, user))["displayName"] == "Ana"


@pytest.mark.parametrize("display_name", ["  ", "a" * 61, "a\x00", "El pendejo"])
async def test_refuses_invalid_name(client, session, display_name):
    response = await patch_profile(client, await create_user(session), displayName=display_name)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["displayName"])


@pytest.mark.parametrize(
    "fields",
    [{"lastLat": 19.4}, {"lastLat": 91, "lastLng": 0}, {"notificationSettings": {"unknown": True}}],
    ids=str,
)
async def test_refuses_invalid_fields(client, session, fields):
    response = await patch_profile(client, await create_user(session), **fields)

    assert response.status_code == 422


async def test_concurrent_notification_settings_merge(client, session):
    user = await create_user(session, muted_notification_types=["new_review", "order_status"])
    updates = [{"new_message": False}, {"menu_published": False}, {"order_status": True}]

    await asyncio.gather(
        *(patch_profile(client, user, notificationSettings=update) for update in updates)
    )

    settings = (await get_profile(client, user))["notificationSettings"]
    muted_types = {name for name, is_enabled in settings.items() if not is_enabled}
    assert muted_types == {"new_review", "new_message", "menu_published"}


async def test_sets_own_upload_as_avatar(client, session):
    user = await create_user(session)
    upload = await create_upload(session, user.id)

    profile = (await patch_profile(client, user, avatarUrl=upload.url)).json()

    assert profile["avatarUrl"] == upload.url
    assert profile["avatarThumbnailUrl"] == upload.url.replace(".jpg", ".thumb.jpg")


async def test_refuses_upload_of_another_user_as_avatar(client, session):
    upload = await create_upload(session, (await create_user(session)).id)

    response = await patch_profile(client, await create_user(session), avatarUrl=upload.url)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["avatarUrl"])


async def test_removing_avatar_schedules_its_cleanup(client, session):
    user = await create_user(session)
    upload = await create_upload(session, user.id, check_at=None)
    await patch_profile(client, user, avatarUrl=upload.url)

    response = await patch_profile(client, user, avatarUrl=None)

    assert response.json()["avatarUrl"] is None
    assert (await reload_record(session, upload)).check_at is not None
