"""These tests create their data through the in-process server, then call separate processes."""

import pytest

from bassinote.clock import get_system_time
from bassinote.settings import Settings
from tests.support.clock import FakeClock
from tests.support.smtp import Inbox


@pytest.fixture
def clock(clock: FakeClock) -> FakeClock:
    """Separate processes use the system time, so the data must start from it."""
    clock.now = get_system_time()
    return clock


@pytest.fixture
def settings(settings: Settings, inbox: Inbox) -> Settings:
    return settings.model_copy(update={"smtp_port": inbox.port, "smtp_security": "none"})
