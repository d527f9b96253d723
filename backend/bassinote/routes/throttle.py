"""The general request rate limit."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from bassinote.errors import RateLimitedError

WINDOW_SECONDS = 60


class RequestThrottle:
    """Counts requests per user in this process's memory, so that a read never causes a write."""

    def __init__(self, requests_per_minute: int) -> None:
        self._requests_per_minute = requests_per_minute
        self._window_index = 0
        self._request_counts: Counter[UUID] = Counter()

    def count_request(self, user_id: UUID, now: datetime) -> None:
        window_index, elapsed_seconds = divmod(int(now.timestamp()), WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._request_counts.clear()
        self._request_counts[user_id] += 1
        if self._request_counts[user_id] > self._requests_per_minute:
            raise RateLimitedError(WINDOW_SECONDS - elapsed_seconds)
