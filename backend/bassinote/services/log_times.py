"""The backdating window, and the correction of client clocks that run fast."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from bassinote import limits
from bassinote.errors import TimeOutOfRangeError

BACKDATE_LIMIT = timedelta(hours=limits.BACKDATE_MAX_HOURS)
# Covers request latency, and the delay between choosing a time at the window's edge and saving.
TIME_TOLERANCE = timedelta(seconds=30)


@dataclass(frozen=True)
class WriteTime:
    """When the user saved a write, on the server's clock, and how far the client ran ahead."""

    saved_at: datetime
    clock_skew: timedelta


def resolve_write_time(client_time: datetime | None, now: datetime) -> WriteTime:
    client_time = client_time or now
    saved_at = min(client_time, now)
    return WriteTime(saved_at, clock_skew=client_time - saved_at)


def require_backdate_window(instant: datetime, logged_at: datetime, field: str) -> datetime:
    """Return `instant`, capped at `logged_at`, or raise if it is outside the window before it."""
    if not logged_at - BACKDATE_LIMIT - TIME_TOLERANCE <= instant <= logged_at + TIME_TOLERANCE:
        raise TimeOutOfRangeError(
            f"{field} must be within the {limits.BACKDATE_MAX_HOURS} hours before loggedAt.",
            field=field,
        )
    return min(instant, logged_at)


def require_sleep_end(ended_at: datetime, started_at: datetime, now: datetime) -> datetime:
    """Return `ended_at`, capped at `now`, or raise if it is not between the start and now."""
    if not started_at <= ended_at <= now + TIME_TOLERANCE:
        raise TimeOutOfRangeError(
            "endedAt must be between occurredAt and the current time.", field="endedAt"
        )
    return max(started_at, min(ended_at, now))
