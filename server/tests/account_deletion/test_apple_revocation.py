from urllib.parse import parse_qsl

import httpx2
import pytest
import time_machine
from sqlmodel import select

from itacate.account_deletion import apple_revocation
from itacate.account_deletion.apple_revocation import (
    REJECTED_RETRY_DELAY,
    REVOKE_APPLE_TOKENS_TASK,
    UNAVAILABLE_RETRY_DELAY,
    revoke_apple_tokens,
)
from itacate.auth.apple_tokens import AppleTokenClient
from itacate.auth.models import AppleRefreshToken
from itacate.core.clock import get_current_time
from itacate.core.events import TaskEvent
from tests.support.factories import create_user, get_auth_headers, save_record
from tests.support.keys import generate_es256_private_key


class MockAppleApi:
    def __init__(self):
        self.status_code = 200
        self.received_tokens = []

    def handle_request(self, request):
        self.received_tokens.append(dict(parse_qsl(request.content.decode()))["token"])
        return httpx2.Response(self.status_code)


@pytest.fixture
def apple_api(monkeypatch):
    api = MockAppleApi()
    token_client = AppleTokenClient(
        api_url="https://apple.test",
        team_id="TEAM",
        key_id="KEY",
        private_key=generate_es256_private_key(),
        transport=httpx2.MockTransport(api.handle_request),
    )
    monkeypatch.setattr(apple_revocation, "create_apple_token_client", lambda _: token_client)
    return api


async def create_apple_user(session, refresh_token):
    user = await create_user(session)
    token = AppleRefreshToken(user_id=user.id, client_id="mx.test", refresh_token=refresh_token)
    await save_record(session, token)
    return user


async def list_stored_tokens(session):
    return (await session.exec(select(AppleRefreshToken.refresh_token))).all()


@pytest.fixture
async def deleted_user(client, session):
    user = await create_apple_user(session, "deleted-user-token")
    await client.delete("/me", headers=get_auth_headers(user.id))


pytestmark = pytest.mark.usefixtures("deleted_user")


async def test_deletion_enqueues_revocation(published_events):
    assert TaskEvent(REVOKE_APPLE_TOKENS_TASK, ()) in published_events


async def test_revokes_and_forgets_only_deleted_users_token(session, apple_api):
    await create_apple_user(session, "active-user-token")

    await revoke_apple_tokens(session)

    assert apple_api.received_tokens == ["deleted-user-token"]
    assert await list_stored_tokens(session) == ["active-user-token"]


@pytest.mark.parametrize(
    ("status_code", "retry_delay"), [(503, UNAVAILABLE_RETRY_DELAY), (400, REJECTED_RETRY_DELAY)]
)
async def test_retries_after_delay(session, apple_api, status_code, retry_delay):
    apple_api.status_code = status_code
    await revoke_apple_tokens(session)
    apple_api.status_code = 200
    await revoke_apple_tokens(session)
    assert len(apple_api.received_tokens) == 1

    with time_machine.travel(get_current_time() + retry_delay):
        await revoke_apple_tokens(session)

    assert await list_stored_tokens(session) == []


async def test_keeps_token_until_apple_key_is_configured(session):
    await revoke_apple_tokens(session)

    assert await list_stored_tokens(session) == ["deleted-user-token"]
