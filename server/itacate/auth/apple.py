import asyncio
import hashlib
from json import JSONDecodeError
from typing import Any

import jwt
import structlog

from itacate.auth.apple_tokens import APPLE_ISSUER, AppleTokenClient, AppleTokenRejectedError
from itacate.auth.identity import (
    CLOCK_SKEW_SECONDS,
    KEY_REFRESH_COOLDOWN_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    AppleGrant,
    Identity,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
)

logger = structlog.get_logger()


class AppleVerifier:
    def __init__(
        self,
        *,
        client_ids: list[str],
        keys_url: str,
        token_client: AppleTokenClient | None,
        refresh_cooldown_seconds: float = KEY_REFRESH_COOLDOWN_SECONDS,
    ) -> None:
        self._client_ids = client_ids
        self._token_client = token_client
        self._key_client = jwt.PyJWKClient(
            keys_url, timeout=PROVIDER_TIMEOUT_SECONDS, cooldown_duration=refresh_cooldown_seconds
        )

    async def verify_token(
        self, id_token: str, *, nonce: str, authorization_code: str | None
    ) -> Identity:
        claims = await asyncio.to_thread(self._decode_token, id_token)
        # The app's library sends Apple the SHA-256 of the nonce and returns the raw value.
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdentityTokenError("nonce does not match the nonce claim of id_token")
        grant = await self._fetch_grant(authorization_code, client_id=claims["aud"])
        return Identity("apple", claims["sub"], apple_grant=grant)

    def _decode_token(self, id_token: str) -> dict[str, Any]:
        try:
            return jwt.decode(
                id_token,
                self._key_client.get_signing_key_from_jwt(id_token),
                algorithms=["RS256"],
                audience=self._client_ids,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except (
            jwt.PyJWKClientConnectionError,
            jwt.PyJWKSetError,
            JSONDecodeError,
            OSError,
        ) as error:
            raise IdentityProviderUnavailableError("Apple key set download failed") from error
        except jwt.PyJWTError as error:
            raise InvalidIdentityTokenError(
                f"id_token failed verification: {type(error).__name__}"
            ) from error

    async def _fetch_grant(
        self, authorization_code: str | None, *, client_id: str
    ) -> AppleGrant | None:
        if not authorization_code or self._token_client is None:
            return None
        try:
            refresh_token = await self._token_client.exchange_authorization_code(
                authorization_code, client_id=client_id
            )
        except (AppleTokenRejectedError, IdentityProviderUnavailableError) as error:
            # The grant serves only revocation, and a retried sign-in repeats a consumed code.
            logger.warning("apple_code_exchange_failed", reason=str(error))
            return None
        return AppleGrant(client_id=client_id, refresh_token=refresh_token)
