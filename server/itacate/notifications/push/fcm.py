import asyncio
import json
from collections.abc import Mapping
from datetime import timedelta
from functools import partial
from http import HTTPStatus

import httpx2
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import BaseModel, Field, ValidationError

from itacate.notifications.push.base import (
    GATEWAY_TIMEOUT_SECONDS,
    PushMessage,
    PushOutcome,
    PushResult,
)

PRODUCTION_URL = "https://fcm.googleapis.com"
OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
BAD_REQUEST_DETAIL_TYPE = "type.googleapis.com/google.rpc.BadRequest"

QUOTA_RETRY_DELAY = timedelta(minutes=1)
SERVER_ERROR_RETRY_DELAY = timedelta(seconds=10)


class FcmErrorDetail(BaseModel):
    type: str = Field("", alias="@type")
    error_code: str | None = Field(None, alias="errorCode")


class FcmError(BaseModel):
    details: list[FcmErrorDetail] = []


class FcmErrorResponse(BaseModel):
    error: FcmError


class FcmSender:
    def __init__(self, service_account_info: Mapping[str, str], base_url: str) -> None:
        self._credentials = Credentials.from_service_account_info(  # type: ignore[no-untyped-call]
            service_account_info, scopes=[OAUTH_SCOPE]
        )
        self._credentials_lock = asyncio.Lock()
        self._path = f"/v1/projects/{service_account_info['project_id']}/messages:send"
        self._client = httpx2.AsyncClient(
            base_url=base_url, http2=True, timeout=GATEWAY_TIMEOUT_SECONDS
        )

    async def send(self, message: PushMessage) -> PushResult:
        try:
            access_token = await self._get_access_token()
            response = await self._client.post(
                self._path,
                headers={"Authorization": f"Bearer {access_token}"},
                json=build_payload(message),
            )
        except (httpx2.RequestError, TransportError) as error:
            return PushResult(PushOutcome.RETRYABLE, type(error).__name__)
        except GoogleAuthError as error:
            outcome = PushOutcome.RETRYABLE if error.retryable else PushOutcome.REJECTED
            return PushResult(outcome, type(error).__name__)
        return classify_response(response)

    async def aclose(self) -> None:
        await self._client.aclose()

    async def _get_access_token(self) -> str:
        async with self._credentials_lock:
            if not self._credentials.valid:
                request = partial(Request(), timeout=GATEWAY_TIMEOUT_SECONDS)
                await asyncio.to_thread(self._credentials.refresh, request)
            return str(self._credentials.token)


def build_payload(message: PushMessage) -> dict[str, object]:
    return {
        "message": {
            "token": message.token,
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses this JSON string and exposes it to the app.
            "data": {"body": json.dumps(dict(message.data))},
            "android": {
                "priority": "HIGH",
                "ttl": f"{int(message.time_to_live.total_seconds())}s",
                "notification": {"channel_id": message.android_channel, "tag": message.collapse_id},
            },
        }
    }


def classify_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    details = parse_error_details(response)
    error_codes = [detail.error_code for detail in details if detail.error_code]
    reason = error_codes[0] if error_codes else f"HTTP {response.status_code}"
    is_payload_invalid = any(detail.type == BAD_REQUEST_DETAIL_TYPE for detail in details)
    if reason == "UNREGISTERED" or (reason == "INVALID_ARGUMENT" and not is_payload_invalid):
        return PushResult(PushOutcome.UNREGISTERED, reason)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        delay = parse_retry_after(response) or QUOTA_RETRY_DELAY
        return PushResult(PushOutcome.RETRYABLE, reason, delay)
    if response.is_server_error:
        delay = parse_retry_after(response) or SERVER_ERROR_RETRY_DELAY
        return PushResult(PushOutcome.RETRYABLE, reason, delay)
    return PushResult(PushOutcome.REJECTED, reason)


def parse_error_details(response: httpx2.Response) -> list[FcmErrorDetail]:
    try:
        return FcmErrorResponse.model_validate_json(response.content).error.details
    except ValidationError:
        # A proxy in front of the gateway can answer with HTML.
        return []


def parse_retry_after(response: httpx2.Response) -> timedelta | None:
    seconds = response.headers.get("Retry-After", "")
    return timedelta(seconds=int(seconds)) if seconds.isdecimal() else None
