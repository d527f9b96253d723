from datetime import UTC, datetime, timedelta

from bassinote.clock import format_instant


class FakeClock:
    """The server's clock. It stands still until a test advances it."""

    def __init__(self) -> None:
        self.now = datetime(2026, 3, 10, 12, tzinfo=UTC)

    def __call__(self) -> datetime:
        return self.now

    def advance(self, **duration: float) -> None:
        self.now += timedelta(**duration)

    def format_time(self, **offset: float) -> str:
        """Return now plus `offset` as the API writes it, for example `format_time(minutes=-5)`."""
        return format_instant(self.now + timedelta(**offset))
