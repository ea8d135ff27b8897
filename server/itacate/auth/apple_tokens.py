"""Apple's REST API: authorization code exchange and token revocation."""

from datetime import UTC, datetime, timedelta
from functools import cache
from ssl import SSLContext

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from itacate.auth.identity import PROVIDER_TIMEOUT_SECONDS, IdentityProviderUnavailableError
from itacate.core.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleTokenRejectedError(Exception):
    """Apple refused the request; repeating it unchanged cannot succeed."""


class _TokenResponse(BaseModel):
    refresh_token: str


@cache
def _load_ssl_context() -> SSLContext:
    """Loading the root certificates blocks the event loop for tens of milliseconds."""
    return httpx2.create_ssl_context()


class AppleTokenClient:
    def __init__(
        self,
        *,
        api_url: str,
        team_id: str,
        key_id: str,
        private_key: str,
        services_id: str | None = None,
        redirect_uri: str | None = None,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._api_url = api_url
        self._team_id = team_id
        self._key_id = key_id
        self._private_key = jwt.Key.load(private_key, "ES256")
        self._services_id = services_id
        self._redirect_uri = redirect_uri
        self._transport = transport

    async def exchange_authorization_code(self, authorization_code: str, *, client_id: str) -> str:
        """Return the refresh token for `authorization_code`."""
        form = {"code": authorization_code, "grant_type": "authorization_code"}
        # Only the Android web flow, which uses the Services ID, has a redirect URI.
        if client_id == self._services_id and self._redirect_uri:
            form["redirect_uri"] = self._redirect_uri
        response = await self._post_form("/auth/token", form, client_id=client_id)
        try:
            return _TokenResponse.model_validate_json(response.content).refresh_token
        except ValidationError:
            # The validation error quotes the response, which can hold other tokens.
            raise IdentityProviderUnavailableError(
                "Apple /auth/token returned no refresh_token"
            ) from None

    async def revoke_refresh_token(self, refresh_token: str, *, client_id: str) -> None:
        """Idempotent: Apple also answers 200 for a `refresh_token` that is already invalid."""
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        await self._post_form("/auth/revoke", form, client_id=client_id)

    async def _post_form(
        self, path: str, form: dict[str, str], *, client_id: str
    ) -> httpx2.Response:
        credentials = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        try:
            async with httpx2.AsyncClient(
                base_url=self._api_url,
                timeout=PROVIDER_TIMEOUT_SECONDS,
                transport=self._transport,
                verify=_load_ssl_context(),
            ) as client:
                response = await client.post(path, data=form | credentials)
        except httpx2.HTTPError as error:
            raise IdentityProviderUnavailableError(f"Apple {path} is unreachable") from error

        if response.is_success:
            return response
        failure = f"Apple {path} returned {response.status_code}"
        if response.is_client_error and response.status_code != httpx2.codes.TOO_MANY_REQUESTS:
            raise AppleTokenRejectedError(f"{failure}: {response.text[:200]}")
        raise IdentityProviderUnavailableError(failure)

    def _sign_client_secret(self, client_id: str) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._key_id})


def create_apple_token_client(settings: Settings) -> AppleTokenClient | None:
    """Return None when the Sign in with Apple key is not configured."""
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        return None
    return AppleTokenClient(
        api_url=settings.apple_api_url,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=settings.apple_private_key.get_secret_value(),
        services_id=settings.apple_services_id,
        redirect_uri=settings.apple_redirect_uri,
    )
