from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from urllib.parse import quote

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from itacate.notifications.push.base import (
    GATEWAY_TIMEOUT_SECONDS,
    PushMessage,
    PushOutcome,
    PushResult,
)

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"

# APNs requires a new provider token after 20 to 60 minutes.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
RATE_LIMIT_RETRY_DELAY = timedelta(minutes=1)
EXPIRED_PROVIDER_TOKEN = "ExpiredProviderToken"


@dataclass(frozen=True, kw_only=True)
class ApnsCredentials:
    team_id: str
    key_id: str
    private_key: str
    topic: str


class ApnsError(BaseModel):
    reason: str | None = None
    timestamp: datetime | None = None


class ApnsSender:
    def __init__(self, credentials: ApnsCredentials, base_url: str) -> None:
        self._credentials = credentials
        self._signing_key = jwt.Key.load(credentials.private_key, "ES256")
        self._client = httpx2.AsyncClient(
            base_url=base_url, http1=False, http2=True, timeout=GATEWAY_TIMEOUT_SECONDS
        )
        self._renew_provider_token()

    async def send(self, message: PushMessage) -> PushResult:
        if datetime.now(UTC) - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME:
            self._renew_provider_token()
        provider_token = self._provider_token
        result = await self._post_message(message)
        if result.reason != EXPIRED_PROVIDER_TOKEN:
            return result
        # A concurrent send may have renewed the token already.
        if provider_token == self._provider_token:
            self._renew_provider_token()
        return await self._post_message(message)

    async def aclose(self) -> None:
        await self._client.aclose()

    def _renew_provider_token(self) -> None:
        self._provider_token_issued_at = datetime.now(UTC)
        self._provider_token = jwt.encode(
            {"iss": self._credentials.team_id, "iat": self._provider_token_issued_at},
            self._signing_key,
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )

    async def _post_message(self, message: PushMessage) -> PushResult:
        expires_at = datetime.now(UTC) + message.time_to_live
        try:
            response = await self._client.post(
                f"/3/device/{quote(message.token, safe='')}",
                headers={
                    "authorization": f"bearer {self._provider_token}",
                    "apns-topic": self._credentials.topic,
                    "apns-push-type": "alert",
                    "apns-priority": "10",
                    "apns-expiration": str(int(expires_at.timestamp())),
                    "apns-collapse-id": message.collapse_id,
                },
                json={
                    "aps": {
                        "alert": {"title": message.title, "body": message.body},
                        "sound": "default",
                    },
                    # expo-notifications exposes only this key to the app.
                    "body": dict(message.data),
                },
            )
        except httpx2.RequestError as error:
            return PushResult(PushOutcome.RETRYABLE, type(error).__name__)
        return classify_response(response)


def classify_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    error = parse_error(response)
    reason = error.reason or f"HTTP {response.status_code}"
    if response.status_code == HTTPStatus.GONE:
        return PushResult(PushOutcome.UNREGISTERED, reason, unregistered_at=error.timestamp)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return PushResult(PushOutcome.RETRYABLE, reason, RATE_LIMIT_RETRY_DELAY)
    if response.is_server_error:
        return PushResult(PushOutcome.RETRYABLE, reason, SERVER_ERROR_RETRY_DELAY)
    if reason == EXPIRED_PROVIDER_TOKEN:
        return PushResult(PushOutcome.RETRYABLE, reason)
    return PushResult(PushOutcome.REJECTED, reason)


def parse_error(response: httpx2.Response) -> ApnsError:
    try:
        return ApnsError.model_validate_json(response.content)
    except ValidationError:
        # A proxy in front of the gateway can answer with HTML.
        return ApnsError()
