import asyncio
import math
import time

import structlog
from limits import RateLimitItemPerMinute
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from itacate.core.errors import RateLimitError
from itacate.core.events import REDIS_TIMEOUT_SECONDS

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        storage = RedisStorage(
            f"async+{redis_url}",
            implementation="redispy",
            key_prefix=f"{key_prefix}:limits",
            wrap_exceptions=True,
        )
        self.strategy = FixedWindowRateLimiter(storage)

    async def enforce_limit(self, action: str, subject: str, max_per_minute: int) -> None:
        """Counts one `action` by `subject`. Fails open when Redis is unavailable."""
        limit = RateLimitItemPerMinute(max_per_minute)
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                if await self.strategy.hit(limit, action, subject):
                    return
                window = await self.strategy.get_window_stats(limit, action, subject)
        except (TimeoutError, StorageError) as error:
            logger.warning("rate_limit_skipped", action=action, error=type(error).__name__)
            return
        raise RateLimitError(
            f"More than {max_per_minute} {action} requests in one minute",
            retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
        )
