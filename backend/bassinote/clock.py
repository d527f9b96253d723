"""UTC instants with millisecond precision, which is what JavaScript clients can represent."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def normalize_instant(instant: datetime) -> datetime:
    utc_instant = instant.astimezone(UTC)
    return utc_instant.replace(microsecond=utc_instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_system_time() -> datetime:
    return normalize_instant(datetime.now(UTC))
