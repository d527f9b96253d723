"""A real SMTP listener on the loopback interface."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mail import extract_code
from tests.support.server import WAIT_TIMEOUT_SECONDS, find_free_port


class Inbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.envelopes: list[Envelope] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    def get_latest_code(self) -> str:
        content = self.envelopes[-1].original_content or b""
        return extract_code(message_from_bytes(content, policy=policy.default))


@contextmanager
def run_smtp_listener(**controller_options: Any) -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(
        inbox, "127.0.0.1", inbox.port, ready_timeout=WAIT_TIMEOUT_SECONDS, **controller_options
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
