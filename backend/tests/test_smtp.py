"""The production mail sender against a real SMTP listener."""

import httpx2
import pytest

from bassinote.mail import SmtpMailSender
from bassinote.settings import Settings
from tests.support.api import get_error
from tests.support.server import find_free_port
from tests.support.smtp import Inbox

EMAIL = "rosa@example.com"


@pytest.fixture
def mail_sender(settings: Settings, inbox: Inbox) -> SmtpMailSender:
    settings.smtp_port = inbox.port
    settings.smtp_security = "none"
    return SmtpMailSender(settings)


def test_delivered_code_signs_in(client: httpx2.Client, inbox: Inbox) -> None:
    client.post("/auth/code", json={"email": EMAIL})

    (envelope,) = inbox.envelopes
    code = inbox.get_latest_code()

    assert envelope.rcpt_tos == [EMAIL]
    assert client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_code_is_never_sent_in_clear_text_instead(
    client: httpx2.Client,
    inbox: Inbox,
    settings: Settings,
    monkeypatch: pytest.MonkeyPatch,
    security: str,
) -> None:
    monkeypatch.setattr(settings, "smtp_security", security)

    response = client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")
    assert inbox.envelopes == []


def test_unreachable_smtp_server_is_reported(client: httpx2.Client, settings: Settings) -> None:
    settings.smtp_port = find_free_port()

    assert get_error(client.post("/auth/code", json={"email": EMAIL})) == (503, "mail_unavailable")


def test_smtp_outage_does_not_use_up_the_sending_limit(
    client: httpx2.Client, settings: Settings, inbox: Inbox
) -> None:
    settings.smtp_port = find_free_port()
    for _ in range(6):
        client.post("/auth/code", json={"email": EMAIL})
    settings.smtp_port = inbox.port

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 204


@pytest.mark.parametrize("email", ["rosa@bücher.example.com", "josé@example.com"])
def test_international_address_is_delivered(
    client: httpx2.Client, inbox: Inbox, email: str
) -> None:
    assert client.post("/auth/code", json={"email": email}).status_code == 204
    assert len(inbox.envelopes) == 1
