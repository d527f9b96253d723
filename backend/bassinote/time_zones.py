"""IANA time zones by name."""

from functools import cache
from zoneinfo import ZoneInfo, available_timezones


def find_time_zone(name: str) -> ZoneInfo | None:
    """Return the zone called `name`, in any letter case, or None."""
    canonical_name = _get_canonical_names().get(name.strip().casefold())
    return ZoneInfo(canonical_name) if canonical_name else None


@cache
def _get_canonical_names() -> dict[str, str]:
    return {name.casefold(): name for name in available_timezones()}
