from urllib.parse import parse_qsl

import httpx2
import jwt
import pytest
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from itacate.auth.apple_tokens import AppleTokenClient, AppleTokenRejectedError
from itacate.auth.identity import IdentityProviderUnavailableError
from tests.auth.provider import APPLE_BUNDLE_ID, APPLE_SERVICES_ID

REDIRECT_URI = "https://itacate.test/auth/apple/callback"


class MockAppleApi:
    def __init__(self):
        self.response = httpx2.Response(200, json={"refresh_token": "refresh-1"})
        self.error = None

    def handle_request(self, request):
        if self.error:
            raise self.error
        self.path = request.url.path
        self.form = dict(parse_qsl(request.content.decode()))
        self.client_secret = self.form.pop("client_secret")
        return self.response


@pytest.fixture
def apple_api():
    return MockAppleApi()


@pytest.fixture
def token_client(apple_api, apple_private_key):
    return AppleTokenClient(
        api_url="https://apple.test",
        team_id="TEAM",
        key_id="KEY",
        private_key=apple_private_key,
        services_id=APPLE_SERVICES_ID,
        redirect_uri=REDIRECT_URI,
        transport=httpx2.MockTransport(apple_api.handle_request),
    )


async def test_exchanges_ios_code_without_redirect_uri(token_client, apple_api):
    token = await token_client.exchange_authorization_code("code-1", client_id=APPLE_BUNDLE_ID)

    assert token == "refresh-1"
    assert apple_api.path == "/auth/token"
    assert apple_api.form == {
        "client_id": APPLE_BUNDLE_ID,
        "code": "code-1",
        "grant_type": "authorization_code",
    }


async def test_exchanges_android_code_with_redirect_uri(token_client, apple_api):
    await token_client.exchange_authorization_code("code-1", client_id=APPLE_SERVICES_ID)

    assert apple_api.form["redirect_uri"] == REDIRECT_URI


async def test_exchange_reports_response_without_refresh_token(token_client, apple_api):
    apple_api.response = httpx2.Response(200, text="<html></html>")

    with pytest.raises(IdentityProviderUnavailableError):
        await token_client.exchange_authorization_code("code-1", client_id=APPLE_BUNDLE_ID)


async def test_revokes_refresh_token(token_client, apple_api):
    apple_api.response = httpx2.Response(200)

    await token_client.revoke_refresh_token("refresh-1", client_id=APPLE_BUNDLE_ID)

    assert apple_api.path == "/auth/revoke"
    assert apple_api.form == {
        "client_id": APPLE_BUNDLE_ID,
        "token": "refresh-1",
        "token_type_hint": "refresh_token",
    }


async def test_signs_client_secret_with_team_key(token_client, apple_api, apple_private_key):
    public_key = load_pem_private_key(apple_private_key.encode(), password=None).public_key()

    await token_client.revoke_refresh_token("refresh-1", client_id=APPLE_BUNDLE_ID)

    secret = jwt.decode_complete(
        apple_api.client_secret,
        jwt.Key.load(public_key, "ES256"),
        ["ES256"],
        audience="https://appleid.apple.com",
    )
    assert secret["header"]["kid"] == "KEY"
    assert (secret["payload"]["iss"], secret["payload"]["sub"]) == ("TEAM", APPLE_BUNDLE_ID)


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, AppleTokenRejectedError),
        (429, IdentityProviderUnavailableError),
        (503, IdentityProviderUnavailableError),
    ],
)
async def test_classifies_error_response(token_client, apple_api, status_code, expected_error):
    apple_api.response = httpx2.Response(status_code, json={"error": "invalid_client"})

    with pytest.raises(expected_error):
        await token_client.revoke_refresh_token("refresh-1", client_id=APPLE_BUNDLE_ID)


async def test_timeout_is_retryable(token_client, apple_api):
    apple_api.error = httpx2.ReadTimeout("timed out")

    with pytest.raises(IdentityProviderUnavailableError):
        await token_client.revoke_refresh_token("refresh-1", client_id=APPLE_BUNDLE_ID)
