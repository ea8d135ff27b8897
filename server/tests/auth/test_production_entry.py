"""`itacate.main`, with the providers' URLs pointing at a local key server."""

import runpy

import pytest
from httpx2 import ASGITransport, AsyncClient

from itacate.core.settings import Settings
from tests.auth.provider import GOOGLE_CLIENT_ID, NONCE, sign_apple_token, sign_google_token

PROVIDERS = pytest.mark.parametrize(
    ("path", "sign_token"), [("/auth/google", sign_google_token), ("/auth/apple", sign_apple_token)]
)


@pytest.fixture
async def production_client(runtime, settings, key_server, monkeypatch):
    monkeypatch.setattr(settings, "google_client_ids", [GOOGLE_CLIENT_ID])
    monkeypatch.setattr(settings, "google_certificates_url", f"{key_server.url}/certs")
    monkeypatch.setattr(settings, "apple_api_url", key_server.url)
    app = runpy.run_module("itacate.main")["app"]
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client,
    ):
        yield client


async def post_sign_in(client, path, id_token):
    return await client.post(path, json={"idToken": id_token, "nonce": NONCE})


@PROVIDERS
async def test_accepts_provider_token(production_client, signing_key, path, sign_token):
    response = await post_sign_in(production_client, path, sign_token(signing_key))

    headers = {"Authorization": f"Bearer {response.json()['token']}"}
    assert (await production_client.get("/me", headers=headers)).status_code == 200


@pytest.mark.parametrize("path", ["/auth/google", "/auth/apple"])
async def test_refuses_development_token(production_client, path):
    response = await post_sign_in(production_client, path, "dev:ana")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_identity_token")


@PROVIDERS
async def test_unreachable_provider_is_503(
    production_client, key_server, signing_key, path, sign_token
):
    key_server.failure = "disconnect"

    response = await post_sign_in(production_client, path, sign_token(signing_key))

    assert (response.status_code, response.json()["code"]) == (503, "identity_provider_unavailable")


def test_refuses_to_start_without_client_ids(settings, monkeypatch):
    monkeypatch.setattr(settings, "google_client_ids", [])

    with pytest.raises(ValueError, match="GOOGLE_CLIENT_IDS"):
        runpy.run_module("itacate.main")


@pytest.mark.parametrize(
    ("name", "value"),
    [("SESSION_SECRET", ""), ("SESSION_SECRET", "short"), ("DATABASE_URL", ""), ("REDIS_URL", "")],
)
def test_refuses_to_start_without_secret(monkeypatch, name, value):
    monkeypatch.setenv(name, value)
    # Bypasses the cache that holds the test process's valid settings.
    monkeypatch.setattr("itacate.core.settings.get_settings", Settings)

    with pytest.raises(ValueError, match=name.lower()):
        runpy.run_module("itacate.main")
