"""The general request rate limit."""

import math
from collections import Counter
from datetime import datetime, timedelta
from uuid import UUID

from bassinote.errors import RateLimitedError
from bassinote.runtime import Runtime
from bassinote.services.rate_limits import RateLimit, consume_rate_limit

WINDOW = timedelta(minutes=1)
BATCHES_PER_WINDOW = 100


class RequestThrottle:
    """Limits each user's requests across all processes.

    A process counts in memory and adds each full batch to the shared counter in the database, so
    that few reads cause a write. The limit is therefore exact to within one batch per process.
    """

    def __init__(self, runtime: Runtime, requests_per_minute: int) -> None:
        self._runtime = runtime
        self._batch_size = max(1, requests_per_minute // BATCHES_PER_WINDOW)
        self._batch_limit = RateLimit("requests", requests_per_minute // self._batch_size, WINDOW)
        self._window_end = runtime.clock() + WINDOW
        self._request_counts: Counter[UUID] = Counter()
        self._retry_times: dict[UUID, datetime] = {}

    async def count_request(self, user_id: UUID) -> None:
        """Count one request, or raise RateLimitedError."""
        now = self._runtime.clock()
        if now >= self._window_end:
            self._start_window(now)
        if (retry_time := self._retry_times.get(user_id, now)) > now:
            raise RateLimitedError(math.ceil((retry_time - now).total_seconds()))

        self._request_counts[user_id] += 1
        if self._request_counts[user_id] % self._batch_size != 0:
            return
        try:
            await self._runtime.write(consume_rate_limit, self._batch_limit, str(user_id))
        except RateLimitedError as error:
            self._retry_times[user_id] = now + timedelta(seconds=error.retry_after_seconds)
            raise

    def _start_window(self, now: datetime) -> None:
        """Drop the state of earlier windows, so that it does not grow with the number of users."""
        self._window_end = now + WINDOW
        self._request_counts.clear()
        self._retry_times = {
            user_id: retry_time
            for user_id, retry_time in self._retry_times.items()
            if retry_time > now
        }
