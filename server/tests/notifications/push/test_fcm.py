import json
from datetime import timedelta

import jwt
import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as LoopbackServer
from cryptography.hazmat.primitives.asymmetric import rsa

from itacate.notifications.push.base import PushOutcome, PushResult
from itacate.notifications.push.fcm import BAD_REQUEST_DETAIL_TYPE, OAUTH_SCOPE, FcmSender
from tests.notifications.push.support import build_push_message, encode_private_key

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class MockFcmGateway:
    """Serves the OAuth token endpoint and the FCM send endpoint."""

    def __init__(self):
        self.token_response = None
        self.send_response = None
        self.assertions = []
        self.payloads = []
        self.authorization_headers = []
        app = web.Application()
        app.router.add_post("/token", self.issue_token)
        app.router.add_post("/v1/projects/itacate-test/messages:send", self.receive_message)
        self.server = LoopbackServer(app, host="127.0.0.1")

    async def issue_token(self, request):
        self.assertions.append((await request.post())["assertion"])
        if self.token_response is not None:
            return self.token_response
        return web.json_response({"access_token": "access-token", "expires_in": 3600})

    async def receive_message(self, request):
        self.payloads.append(await request.json())
        self.authorization_headers.append(request.headers["Authorization"])
        if self.send_response is not None:
            return self.send_response
        return web.json_response({"name": "projects/itacate-test/messages/1"})


def build_error_response(status, error_code, *extra_details, headers=None):
    fcm_detail = {
        "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
        "errorCode": error_code,
    }
    body = {"error": {"code": status, "details": [fcm_detail, *extra_details]}}
    return web.json_response(body, status=status, headers=headers)


@pytest.fixture
async def gateway():
    gateway = MockFcmGateway()
    async with gateway.server:
        yield gateway


@pytest.fixture
async def sender(gateway):
    service_account_info = {
        "project_id": "itacate-test",
        "client_email": "push@itacate.test",
        "private_key": encode_private_key(PRIVATE_KEY),
        "token_uri": str(gateway.server.make_url("/token")),
    }
    sender = FcmSender(service_account_info, str(gateway.server.make_url("")))
    yield sender
    await sender.aclose()


async def test_sends_notification_payload(sender, gateway):
    result = await sender.send(build_push_message(platform="android"))

    assert result == PushResult(PushOutcome.ACCEPTED)
    assert gateway.payloads[0]["message"] == {
        "token": "a1b2c3",
        "notification": {"title": "Nuevo pedido", "body": "2 × Mole"},
        "data": {"body": json.dumps({"type": "order_status", "refId": "42"})},
        "android": {
            "priority": "HIGH",
            "ttl": "3600s",
            "notification": {"channel_id": "new_orders", "tag": "order_status:42"},
        },
    }


async def test_requests_one_scoped_access_token(sender, gateway):
    await sender.send(build_push_message())
    await sender.send(build_push_message())

    [assertion] = gateway.assertions
    claims = jwt.decode(
        assertion,
        jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
        algorithms=["RS256"],
        options={"verify_aud": False},
    )
    assert claims["scope"] == OAUTH_SCOPE
    assert gateway.authorization_headers == ["Bearer access-token"] * 2


@pytest.mark.parametrize(
    ("status", "error_code", "expected_outcome", "expected_delay_seconds"),
    [
        (404, "UNREGISTERED", PushOutcome.UNREGISTERED, 0),
        (400, "INVALID_ARGUMENT", PushOutcome.UNREGISTERED, 0),
        (403, "SENDER_ID_MISMATCH", PushOutcome.REJECTED, 0),
        (401, "THIRD_PARTY_AUTH_ERROR", PushOutcome.REJECTED, 0),
        (429, "QUOTA_EXCEEDED", PushOutcome.RETRYABLE, 60),
        (500, "INTERNAL", PushOutcome.RETRYABLE, 10),
        (503, "UNAVAILABLE", PushOutcome.RETRYABLE, 10),
    ],
)
async def test_classifies_error_response(
    sender, gateway, status, error_code, expected_outcome, expected_delay_seconds
):
    gateway.send_response = build_error_response(status, error_code)

    result = await sender.send(build_push_message())

    expected_delay = timedelta(seconds=expected_delay_seconds)
    assert result == PushResult(expected_outcome, error_code, expected_delay)


@pytest.mark.parametrize(
    ("status", "error_code"), [(429, "QUOTA_EXCEEDED"), (500, "INTERNAL"), (503, "UNAVAILABLE")]
)
async def test_honours_retry_after(sender, gateway, status, error_code):
    gateway.send_response = build_error_response(status, error_code, headers={"Retry-After": "90"})

    result = await sender.send(build_push_message())

    assert result.min_retry_delay == timedelta(seconds=90)


async def test_invalid_payload_does_not_unregister_token(sender, gateway):
    gateway.send_response = build_error_response(
        400, "INVALID_ARGUMENT", {"@type": BAD_REQUEST_DETAIL_TYPE, "fieldViolations": []}
    )

    result = await sender.send(build_push_message())

    assert result.outcome == PushOutcome.REJECTED


async def test_404_without_error_code_does_not_unregister_token(sender, gateway):
    gateway.send_response = web.Response(status=404, text="<html>Not Found</html>")

    result = await sender.send(build_push_message())

    assert result == PushResult(PushOutcome.REJECTED, "HTTP 404")


async def test_invalid_service_account_is_rejected(sender, gateway):
    gateway.token_response = web.json_response({"error": "invalid_grant"}, status=400)

    result = await sender.send(build_push_message())

    assert result == PushResult(PushOutcome.REJECTED, "RefreshError")


async def test_unreachable_token_endpoint_is_retryable(sender, gateway):
    await gateway.server.close()

    result = await sender.send(build_push_message())

    assert result == PushResult(PushOutcome.RETRYABLE, "TransportError")


async def test_unreachable_gateway_is_retryable(sender, gateway):
    await sender.send(build_push_message())
    await gateway.server.close()

    result = await sender.send(build_push_message())

    assert result.outcome == PushOutcome.RETRYABLE
