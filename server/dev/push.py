from collections import deque

import structlog

from itacate.notifications.push.base import PushMessage, PushOutcome, PushResult

logger = structlog.get_logger()


class FakePushSender:
    """Logs each push instead of calling a gateway. `scripted_results` are returned first."""

    def __init__(self) -> None:
        self.sent_messages: deque[PushMessage] = deque(maxlen=1000)
        self.scripted_results: deque[PushResult] = deque()

    async def send(self, message: PushMessage) -> PushResult:
        self.sent_messages.append(message)
        logger.info("fake_push_sent", title=message.title, body=message.body, **message.data)
        if self.scripted_results:
            return self.scripted_results.popleft()
        return PushResult(PushOutcome.ACCEPTED)
