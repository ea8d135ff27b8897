import asyncio
import time

import jwt
import pytest

from itacate.auth.google import GoogleVerifier
from itacate.auth.identity import (
    Identity,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
)
from tests.auth.provider import DEEPLY_NESTED_TOKEN, GOOGLE_CLIENT_ID, SigningKey, sign_google_token


def create_verifier(key_server, **options):
    return GoogleVerifier(
        client_ids=["ios-client", GOOGLE_CLIENT_ID],
        certificates_url=f"{key_server.url}/certs",
        **options,
    )


@pytest.mark.parametrize("issuer", ["accounts.google.com", "https://accounts.google.com"])
async def test_returns_subject_and_name_of_valid_token(key_server, signing_key, issuer):
    token = sign_google_token(signing_key, iss=issuer, name="Ana López")

    identity = await create_verifier(key_server).verify_token(token)

    assert identity == Identity("google", "subject-1", "Ana López")


async def test_tolerates_small_clock_skew(key_server, signing_key):
    token = sign_google_token(signing_key, iat=int(time.time()) + 5)

    identity = await create_verifier(key_server).verify_token(token)

    assert identity.subject == "subject-1"


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-client"},
        {"aud": None},
        {"iss": "https://issuer.example"},
        {"iss": None},
        {"exp": 1},
        {"exp": None},
    ],
    ids=str,
)
async def test_rejects_invalid_claims(key_server, signing_key, claims):
    with pytest.raises(InvalidIdentityTokenError):
        await create_verifier(key_server).verify_token(sign_google_token(signing_key, **claims))


@pytest.mark.parametrize("key_id", ["key-1", "unknown-key"])
async def test_rejects_token_signed_with_another_key(key_server, key_id):
    with pytest.raises(InvalidIdentityTokenError):
        await create_verifier(key_server).verify_token(sign_google_token(SigningKey(key_id)))


@pytest.mark.parametrize(
    "token",
    [
        "dev:ana",
        "a.b.c",
        pytest.param(DEEPLY_NESTED_TOKEN, id="deeply nested"),
        "W10.W10.W10",
        "ñ.ñ.ñ",
        jwt.encode({"sub": "ana"}, None, "none"),
    ],
)
async def test_rejects_malformed_token(key_server, token):
    with pytest.raises(InvalidIdentityTokenError):
        await create_verifier(key_server).verify_token(token)


async def test_accepts_rotated_key(key_server, signing_key):
    verifier = create_verifier(key_server, refresh_cooldown_seconds=0)
    await verifier.verify_token(sign_google_token(signing_key))
    rotated_key = SigningKey("key-2")
    key_server.keys = [rotated_key]

    identity = await verifier.verify_token(sign_google_token(rotated_key))

    assert identity.subject == "subject-1"


async def test_concurrent_and_later_sign_ins_share_one_download(key_server, signing_key):
    verifier = create_verifier(key_server)
    token = sign_google_token(signing_key)

    await asyncio.gather(*(verifier.verify_token(token) for _ in range(5)))
    await verifier.verify_token(token)

    assert key_server.request_count == 1


async def test_unknown_key_causes_no_download_during_cooldown(key_server, signing_key):
    verifier = create_verifier(key_server)
    await verifier.verify_token(sign_google_token(signing_key))

    with pytest.raises(InvalidIdentityTokenError):
        await verifier.verify_token(sign_google_token(SigningKey("unknown-key")))

    assert key_server.request_count == 1


@pytest.mark.parametrize("failure", ["disconnect", "server_error", "html"])
async def test_reports_provider_failure_and_recovers(key_server, signing_key, failure):
    verifier = create_verifier(key_server)
    token = sign_google_token(signing_key)
    key_server.failure = failure

    with pytest.raises(IdentityProviderUnavailableError):
        await verifier.verify_token(token)

    key_server.failure = None
    assert (await verifier.verify_token(token)).subject == "subject-1"
