import json
from collections.abc import Mapping

import structlog

from itacate.core.settings import Settings
from itacate.notifications.push import apns, fcm
from itacate.notifications.push.base import PushMessage, PushOutcome, PushResult, PushSender

logger = structlog.get_logger()


class PlatformPushSender:
    """Routes each message to the gateway of its platform."""

    def __init__(self, senders_by_platform: Mapping[str, PushSender]) -> None:
        self._senders_by_platform = senders_by_platform

    async def send(self, message: PushMessage) -> PushResult:
        sender = self._senders_by_platform.get(message.platform)
        if sender is None:
            return PushResult(PushOutcome.SKIPPED)
        return await sender.send(message)


def create_push_sender(settings: Settings) -> PushSender:
    senders = {"ios": create_apns_sender(settings), "android": create_fcm_sender(settings)}
    if disabled_platforms := [platform for platform, sender in senders.items() if not sender]:
        logger.warning("push_disabled_without_credentials", platforms=disabled_platforms)
    return PlatformPushSender({platform: sender for platform, sender in senders.items() if sender})


def create_apns_sender(settings: Settings) -> PushSender | None:
    if not (settings.apns_team_id and settings.apns_key_id and settings.apns_private_key):
        return None
    credentials = apns.ApnsCredentials(
        team_id=settings.apns_team_id,
        key_id=settings.apns_key_id,
        private_key=settings.apns_private_key.get_secret_value(),
        topic=settings.apns_topic,
    )
    base_url = apns.SANDBOX_URL if settings.apns_use_sandbox else apns.PRODUCTION_URL
    return apns.ApnsSender(credentials, base_url)


def create_fcm_sender(settings: Settings) -> PushSender | None:
    if not settings.fcm_service_account_json:
        return None
    service_account_info = json.loads(settings.fcm_service_account_json.get_secret_value())
    return fcm.FcmSender(service_account_info, fcm.PRODUCTION_URL)
