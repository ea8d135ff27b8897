import json

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from pydantic import SecretStr

from dev.push import FakePushSender
from itacate.notifications.push import factory
from itacate.notifications.push.apns import ApnsSender
from itacate.notifications.push.base import PushOutcome
from itacate.notifications.push.fcm import FcmSender
from tests.notifications.push.support import build_push_message, encode_private_key


async def test_skips_push_without_credentials(settings):
    unconfigured = {"apns_private_key": None, "fcm_service_account_json": None}
    sender = factory.create_push_sender(settings.model_copy(update=unconfigured))

    result = await sender.send(build_push_message())

    assert result.outcome == PushOutcome.SKIPPED


async def test_routes_message_by_platform():
    ios, android = FakePushSender(), FakePushSender()
    sender = factory.PlatformPushSender({"ios": ios, "android": android})

    await sender.send(build_push_message(platform="android"))

    assert (len(ios.sent_messages), len(android.sent_messages)) == (0, 1)


def test_creates_apns_sender_from_settings(settings):
    private_key = SecretStr(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    fields = {"apns_team_id": "TEAM", "apns_key_id": "KEY", "apns_private_key": private_key}

    assert isinstance(factory.create_apns_sender(settings.model_copy(update=fields)), ApnsSender)


def test_creates_fcm_sender_from_settings(settings):
    service_account_info = {
        "project_id": "itacate-test",
        "client_email": "push@itacate.test",
        "private_key": encode_private_key(rsa.generate_private_key(65537, 2048)),
        "token_uri": "http://127.0.0.1/token",
    }
    fields = {"fcm_service_account_json": SecretStr(json.dumps(service_account_info))}

    assert isinstance(factory.create_fcm_sender(settings.model_copy(update=fields)), FcmSender)
