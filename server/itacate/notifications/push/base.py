from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol

GATEWAY_TIMEOUT_SECONDS = 10


class AndroidChannel(StrEnum):
    """The app creates channels with the same IDs."""

    DEFAULT = "default"
    NEW_ORDERS = "new_orders"


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    platform: str
    token: str
    title: str
    body: str
    data: Mapping[str, str]
    android_channel: AndroidChannel
    # A device replaces a displayed push with a later one that has the same collapse_id.
    collapse_id: str
    time_to_live: timedelta


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    RETRYABLE = "retryable"
    UNREGISTERED = "unregistered"
    REJECTED = "rejected"
    # The platform has no credentials.
    SKIPPED = "skipped"


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    reason: str | None = None
    min_retry_delay: timedelta = timedelta()
    # A token that was registered again after unregistered_at is valid.
    unregistered_at: datetime | None = None


class PushSender(Protocol):
    async def send(self, message: PushMessage) -> PushResult:
        """Report gateway and network failures in the result instead of raising."""
        ...
