import asyncio
from uuid import UUID

import httpx2
import pytest
import time_machine
from sqlmodel import select

from itacate.auth.identity import AppleGrant, Identity
from itacate.auth.models import AppleRefreshToken, AuthSession
from itacate.auth.service import sign_in
from itacate.core.clock import get_current_time
from itacate.core.i18n import Language
from itacate.legal.version import TERMS_VERSION
from itacate.moderation.models import SuspendedIdentity
from itacate.moderation.suspended_identities import hash_auth_id
from itacate.users.models import User
from tests.support.factories import create_user, reload_record, save_record


async def post_google_sign_in(client, id_token="dev:ana"):
    return await client.post("/auth/google", json={"idToken": id_token})


async def post_apple_sign_in(client, **fields):
    return await client.post("/auth/apple", json={"idToken": "dev:ana", "nonce": "n"} | fields)


async def test_first_sign_in_creates_empty_account_with_working_token(client):
    result = (await post_google_sign_in(client)).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert response.json() == result["user"]
    assert (result["user"]["displayName"], result["user"]["phoneE164"]) == (None, None)


async def test_later_sign_in_keeps_account_and_chosen_name(client, session):
    user = await create_user(session, auth_id="google:ana", display_name="Anita")

    result = (await post_google_sign_in(client, "dev:ana:Ana López")).json()

    assert (result["user"]["id"], result["user"]["displayName"]) == (str(user.id), "Anita")


async def test_same_subject_from_another_provider_is_another_account(client, session):
    google_user = await create_user(session, auth_id="google:ana")

    result = (await post_apple_sign_in(client)).json()

    assert result["user"]["id"] != str(google_user.id)


async def test_prefills_name_from_google(client):
    result = (await post_google_sign_in(client, "dev:ana:Ana López")).json()

    assert result["user"]["displayName"] == "Ana López"


@pytest.mark.parametrize(
    ("provider_name", "expected_name"), [(" Ana ", "Ana"), ("a" * 80, "a" * 60), (" ", None)]
)
async def test_prefills_name_from_apple(client, provider_name, expected_name):
    result = (await post_apple_sign_in(client, displayName=provider_name)).json()

    assert result["user"]["displayName"] == expected_name


async def test_does_not_prefill_name_with_prohibited_word(client):
    result = (await post_apple_sign_in(client, displayName="Ana Pendejo")).json()

    assert result["user"]["displayName"] is None


async def test_concurrent_first_sign_ins_share_one_account(client, session):
    responses = await asyncio.gather(*(post_google_sign_in(client) for _ in range(10)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1
    assert len((await session.exec(select(AuthSession))).all()) == 10


async def test_records_terms_version_and_time(client, session):
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        result = (await post_google_sign_in(client)).json()

    user = await session.get_one(User, UUID(result["user"]["id"]))
    assert (user.terms_version, user.terms_accepted_at) == (TERMS_VERSION, now)


async def test_records_newer_terms_at_next_sign_in(client, session):
    user = await create_user(session, auth_id="google:ana", terms_version="2020-01-01")

    await post_google_sign_in(client)

    assert (await reload_record(session, user)).terms_version == TERMS_VERSION


async def test_keeps_acceptance_time_of_unchanged_terms(client, session):
    accepted_at = get_current_time()
    user = await create_user(
        session, auth_id="google:ana", terms_version=TERMS_VERSION, terms_accepted_at=accepted_at
    )

    await post_google_sign_in(client)

    assert (await reload_record(session, user)).terms_accepted_at == accepted_at


async def test_stores_latest_apple_grant_per_client(session):
    for client_id, refresh_token in [("ios", "old"), ("android", "other"), ("ios", "new")]:
        identity = Identity("apple", "ana", apple_grant=AppleGrant(client_id, refresh_token))
        await sign_in(session, identity, Language.SPANISH)
        await session.commit()

    stored_tokens = await session.exec(select(AppleRefreshToken.refresh_token))
    assert set(stored_tokens) == {"other", "new"}


async def test_refuses_suspended_account(client, session, settings):
    await create_user(session, auth_id="google:ana", suspended_at=get_current_time())

    response = await post_google_sign_in(client)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
    assert settings.operator_email in response.json()["message"]


async def test_refuses_identity_deleted_while_suspended(client, session):
    deleted_user = await create_user(session, auth_id=None, deleted_at=get_current_time())
    await save_record(
        session, SuspendedIdentity(user_id=deleted_user.id, auth_id_hash=hash_auth_id("google:ana"))
    )

    response = await post_google_sign_in(client)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
    assert (await session.exec(select(User.id))).all() == [deleted_user.id]


async def test_limits_sign_ins_per_ip_address(app, client, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_sign_ins_per_minute", 2)

    async def sign_in_from(ip_address):
        transport = httpx2.ASGITransport(app, client=(ip_address, 1234))
        async with httpx2.AsyncClient(transport=transport, base_url=client.base_url) as ip_client:
            return await post_google_sign_in(ip_client)

    responses = [await sign_in_from("192.0.2.1") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert 1 <= int(responses[-1].headers["Retry-After"]) <= 60
    assert (await sign_in_from("192.0.2.2")).status_code == 200
