import asyncio
import math
import time

import httpx2
from google.auth import jwt as google_jwt
from pydantic import TypeAdapter, ValidationError

from itacate.auth.identity import (
    CLOCK_SKEW_SECONDS,
    KEY_REFRESH_COOLDOWN_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    Identity,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
)

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CERTIFICATE_TTL_SECONDS = 3600

_certificates_adapter = TypeAdapter(dict[str, str])


class GoogleVerifier:
    """Verifies Google ID tokens with google-auth.

    `verify_oauth2_token` downloads the certificates on every call, so this class caches them and
    calls the decoder that it wraps.
    """

    def __init__(
        self,
        *,
        client_ids: list[str],
        certificates_url: str,
        refresh_cooldown_seconds: float = KEY_REFRESH_COOLDOWN_SECONDS,
    ) -> None:
        self._client_ids = client_ids
        self._certificates_url = certificates_url
        self._refresh_cooldown_seconds = refresh_cooldown_seconds
        self._certificates: dict[str, str] = {}
        self._fetched_at = -math.inf
        self._refresh_task: asyncio.Task[None] | None = None

    async def verify_token(self, id_token: str) -> Identity:
        try:
            header = google_jwt.decode_header(id_token)  # type: ignore[no-untyped-call]
            certificates = await self._get_certificates(key_id=str(header.get("kid")))
            claims = await asyncio.to_thread(
                google_jwt.decode,
                id_token,
                certs=certificates,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except (ValueError, RecursionError) as error:
            # The messages of google-auth can quote the token.
            raise InvalidIdentityTokenError("id_token failed verification") from error
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise InvalidIdentityTokenError("id_token has an unexpected iss claim")
        return Identity("google", claims["sub"], claims.get("name"))

    async def _get_certificates(self, *, key_id: str) -> dict[str, str]:
        # An unknown key_id may be a rotated key; the cooldown bounds the downloads it can cause.
        is_known_key = key_id in self._certificates
        max_age = CERTIFICATE_TTL_SECONDS if is_known_key else self._refresh_cooldown_seconds
        if time.monotonic() - self._fetched_at >= max_age:
            # Concurrent sign-ins share one download, and so one timeout.
            if self._refresh_task is None or self._refresh_task.done():
                self._refresh_task = asyncio.create_task(self._refresh_certificates())
            await asyncio.shield(self._refresh_task)
        return self._certificates

    async def _refresh_certificates(self) -> None:
        try:
            async with httpx2.AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS) as client:
                response = await client.get(self._certificates_url)
            response.raise_for_status()
            self._certificates = _certificates_adapter.validate_json(response.content)
        except (httpx2.HTTPError, ValidationError) as error:
            raise IdentityProviderUnavailableError("Google certificate download failed") from error
        self._fetched_at = time.monotonic()
