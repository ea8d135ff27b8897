import asyncio
import json
from datetime import UTC, datetime, timedelta

import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import ec

from itacate.notifications.push.apns import ApnsCredentials, ApnsSender
from itacate.notifications.push.base import PushOutcome, PushResult
from tests.notifications.push.support import MockApnsGateway, build_push_message, encode_private_key

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def gateway():
    return MockApnsGateway()


@pytest.fixture
async def sender(gateway):
    credentials = ApnsCredentials(
        team_id="TEAM",
        key_id="KEY",
        private_key=encode_private_key(PRIVATE_KEY),
        topic="mx.itacate.app",
    )
    async with await asyncio.start_server(gateway.handle_connection, "127.0.0.1", 0) as server:
        sender = ApnsSender(credentials, f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}")
        yield sender
        await sender.aclose()


def get_provider_tokens(gateway):
    return [request.headers["authorization"].split()[1] for request in gateway.requests]


async def test_sends_alert_payload(sender, gateway):
    result = await sender.send(build_push_message())

    assert result == PushResult(PushOutcome.ACCEPTED)
    assert json.loads(gateway.requests[0].body) == {
        "aps": {"alert": {"title": "Nuevo pedido", "body": "2 × Mole"}, "sound": "default"},
        "body": {"type": "order_status", "refId": "42"},
    }


async def test_sends_required_headers(sender, gateway):
    now = datetime.now(UTC)
    with time_machine.travel(now, tick=False):
        await sender.send(build_push_message())

    expected_headers = {
        ":path": "/3/device/a1b2c3",
        "apns-topic": "mx.itacate.app",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "order_status:42",
        "apns-expiration": str(int(now.timestamp()) + 3600),
    }
    assert expected_headers.items() <= gateway.requests[0].headers.items()


async def test_escapes_device_token_in_path(sender, gateway):
    await sender.send(build_push_message(token="a/b?c"))

    assert gateway.requests[0].headers[":path"] == "/3/device/a%2Fb%3Fc"


async def test_signs_provider_token(sender, gateway):
    await sender.send(build_push_message())

    [token] = get_provider_tokens(gateway)
    public_key = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")
    assert jwt.decode(token, public_key, algorithms=["ES256"])["iss"] == "TEAM"
    assert jwt.get_unverified_header(token)["kid"] == "KEY"


async def test_reuses_connection(sender, gateway):
    await sender.send(build_push_message())
    await sender.send(build_push_message())

    assert gateway.connection_count == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_token_count"), [(19, 1), (59, 2)])
async def test_renews_provider_token_between_20_and_60_minutes(
    sender, gateway, elapsed_minutes, expected_token_count
):
    await sender.send(build_push_message())
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
        await sender.send(build_push_message())

    assert len(set(get_provider_tokens(gateway))) == expected_token_count


@pytest.mark.parametrize(
    ("status", "reason", "expected_outcome", "expected_delay_minutes"),
    [
        (410, "Unregistered", PushOutcome.UNREGISTERED, 0),
        (410, "ExpiredToken", PushOutcome.UNREGISTERED, 0),
        (400, "BadDeviceToken", PushOutcome.REJECTED, 0),
        (400, "DeviceTokenNotForTopic", PushOutcome.REJECTED, 0),
        (400, "BadTopic", PushOutcome.REJECTED, 0),
        (403, "InvalidProviderToken", PushOutcome.REJECTED, 0),
        (413, "PayloadTooLarge", PushOutcome.REJECTED, 0),
        (429, "TooManyRequests", PushOutcome.RETRYABLE, 1),
        (429, "TooManyProviderTokenUpdates", PushOutcome.RETRYABLE, 1),
        (500, "InternalServerError", PushOutcome.RETRYABLE, 15),
        (503, "ServiceUnavailable", PushOutcome.RETRYABLE, 15),
    ],
)
async def test_classifies_error_response(
    sender, gateway, status, reason, expected_outcome, expected_delay_minutes
):
    gateway.responses.append((status, {"reason": reason}))

    result = await sender.send(build_push_message())

    assert result == PushResult(expected_outcome, reason, timedelta(minutes=expected_delay_minutes))


async def test_reports_time_of_unregistration(sender, gateway):
    gateway.responses.append((410, {"reason": "Unregistered", "timestamp": 1_799_000_000_000}))

    result = await sender.send(build_push_message())

    assert result.unregistered_at == datetime.fromtimestamp(1_799_000_000, UTC)


async def test_retries_with_new_provider_token_after_expiry(sender, gateway):
    gateway.responses.append((403, {"reason": "ExpiredProviderToken"}))

    result = await sender.send(build_push_message())

    assert result.outcome == PushOutcome.ACCEPTED
    assert len(set(get_provider_tokens(gateway))) == 2


async def test_defers_message_when_new_provider_token_is_also_expired(sender, gateway):
    gateway.responses.extend([(403, {"reason": "ExpiredProviderToken"})] * 2)

    result = await sender.send(build_push_message())

    assert result.outcome == PushOutcome.RETRYABLE


async def test_keeps_provider_token_after_too_many_updates(sender, gateway):
    gateway.responses.append((429, {"reason": "TooManyProviderTokenUpdates"}))

    await sender.send(build_push_message())
    await sender.send(build_push_message())

    assert len(set(get_provider_tokens(gateway))) == 1


async def test_classifies_non_json_error_by_status(sender, gateway):
    gateway.responses.append((502, "<html>Bad Gateway</html>"))

    result = await sender.send(build_push_message())

    assert (result.outcome, result.reason) == (PushOutcome.RETRYABLE, "HTTP 502")


async def test_dropped_connection_is_retryable(sender, gateway):
    gateway.is_dropping_connections = True

    result = await sender.send(build_push_message())

    assert result.outcome == PushOutcome.RETRYABLE
