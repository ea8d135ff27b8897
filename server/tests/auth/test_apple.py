import httpx2
import jwt
import pytest

from itacate.auth.apple import AppleVerifier
from itacate.auth.apple_tokens import AppleTokenClient
from itacate.auth.identity import (
    AppleGrant,
    Identity,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
)
from tests.auth.provider import (
    APPLE_BUNDLE_ID,
    APPLE_SERVICES_ID,
    DEEPLY_NESTED_TOKEN,
    NONCE,
    SigningKey,
    sign_apple_token,
)


def create_verifier(key_server, token_client=None, **options):
    return AppleVerifier(
        client_ids=[APPLE_BUNDLE_ID, APPLE_SERVICES_ID],
        keys_url=f"{key_server.url}/auth/keys",
        token_client=token_client,
        **options,
    )


def create_token_client(private_key, response):
    return AppleTokenClient(
        api_url="https://apple.test",
        team_id="TEAM",
        key_id="KEY",
        private_key=private_key,
        transport=httpx2.MockTransport(lambda request: response),
    )


async def verify_token(verifier, token, authorization_code=None):
    return await verifier.verify_token(token, nonce=NONCE, authorization_code=authorization_code)


@pytest.mark.parametrize("audience", [APPLE_BUNDLE_ID, APPLE_SERVICES_ID])
async def test_returns_subject_of_valid_token(key_server, signing_key, audience):
    token = sign_apple_token(signing_key, aud=audience)

    assert await verify_token(create_verifier(key_server), token) == Identity("apple", "subject-1")


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "mx.another.app"},
        {"aud": None},
        {"iss": "https://issuer.example"},
        {"nonce": "another-nonce"},
        {"nonce": NONCE},
        {"nonce": None},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
async def test_rejects_invalid_claims(key_server, signing_key, claims):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(create_verifier(key_server), sign_apple_token(signing_key, **claims))


@pytest.mark.parametrize("key_id", ["key-1", "unknown-key"])
async def test_rejects_token_signed_with_another_key(key_server, key_id):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(create_verifier(key_server), sign_apple_token(SigningKey(key_id)))


@pytest.mark.parametrize(
    "token",
    [
        "dev:ana",
        "a.b.c",
        pytest.param(DEEPLY_NESTED_TOKEN, id="deeply nested"),
        "ñ.ñ.ñ",
        jwt.encode({"sub": "ana"}, None, "none", {"kid": "key-1"}),
    ],
)
async def test_rejects_malformed_token(key_server, token):
    with pytest.raises(InvalidIdentityTokenError):
        await verify_token(create_verifier(key_server), token)


async def test_accepts_rotated_key(key_server, signing_key):
    verifier = create_verifier(key_server, refresh_cooldown_seconds=0)
    await verify_token(verifier, sign_apple_token(signing_key))
    rotated_key = SigningKey("key-2")
    key_server.keys = [rotated_key]

    identity = await verify_token(verifier, sign_apple_token(rotated_key))

    assert identity.subject == "subject-1"


@pytest.mark.parametrize("failure", ["disconnect", "server_error", "html"])
async def test_reports_provider_failure(key_server, signing_key, failure):
    key_server.failure = failure

    with pytest.raises(IdentityProviderUnavailableError):
        await verify_token(create_verifier(key_server), sign_apple_token(signing_key))


async def test_exchanges_code_for_grant_of_token_audience(
    key_server, signing_key, apple_private_key
):
    response = httpx2.Response(200, json={"refresh_token": "refresh-1"})
    verifier = create_verifier(key_server, create_token_client(apple_private_key, response))
    token = sign_apple_token(signing_key, aud=APPLE_SERVICES_ID)

    identity = await verify_token(verifier, token, authorization_code="code-1")

    assert identity.apple_grant == AppleGrant(APPLE_SERVICES_ID, "refresh-1")


@pytest.mark.parametrize("status_code", [400, 503])
async def test_failed_code_exchange_does_not_fail_sign_in(
    key_server, signing_key, apple_private_key, status_code
):
    response = httpx2.Response(status_code, json={"error": "invalid_grant"})
    verifier = create_verifier(key_server, create_token_client(apple_private_key, response))

    identity = await verify_token(verifier, sign_apple_token(signing_key), "code-1")

    assert identity == Identity("apple", "subject-1", apple_grant=None)
