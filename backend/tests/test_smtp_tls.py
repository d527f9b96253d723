"""The production mail sender against a listener that demands TLS and a password."""

import ssl
from collections.abc import Iterator
from pathlib import Path

import httpx2
import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session
from pydantic import SecretStr

from bassinote.mail import SmtpMailSender
from bassinote.settings import Settings
from tests.support.api import get_error
from tests.support.smtp import Inbox, run_smtp_listener

CODE_REQUEST = {"email": "rosa@example.com"}
USERNAME = "diary@example.com"
PASSWORD = "correct horse"

pytestmark = [
    # aiosmtpd does not count implicit TLS as TLS, and warns about authentication without it.
    pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS"),
    pytest.mark.filterwarnings("ignore:Session.login_data is deprecated"),
]


def check_credentials(
    _server: SMTP, _session: Session, _envelope: Envelope, _mechanism: str, login: LoginPassword
) -> AuthResult:
    expected_login = LoginPassword(USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=login == expected_login, handled=False)


@pytest.fixture
def tls_context(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> ssl.SSLContext:
    """A server context whose certificate for 127.0.0.1 this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture(params=["starttls", "tls"])
def inbox(
    request: pytest.FixtureRequest, settings: Settings, tls_context: ssl.SSLContext
) -> Iterator[Inbox]:
    settings.smtp_security = request.param
    options = {
        "starttls": {"tls_context": tls_context, "require_starttls": True},
        "tls": {"ssl_context": tls_context, "auth_require_tls": False},
    }[request.param]
    with run_smtp_listener(
        authenticator=check_credentials, auth_required=True, **options
    ) as smtp_inbox:
        yield smtp_inbox


@pytest.fixture
def mail_sender(settings: Settings, inbox: Inbox) -> SmtpMailSender:
    settings.smtp_port = inbox.port
    settings.smtp_username = USERNAME
    settings.smtp_password = SecretStr(PASSWORD)
    return SmtpMailSender(settings)


def test_code_is_delivered(client: httpx2.Client, inbox: Inbox) -> None:
    assert client.post("/auth/code", json=CODE_REQUEST).status_code == 204
    assert len(inbox.envelopes) == 1


def test_wrong_password_is_reported(client: httpx2.Client, settings: Settings) -> None:
    settings.smtp_password = SecretStr("wrong")

    assert get_error(client.post("/auth/code", json=CODE_REQUEST)) == (503, "mail_unavailable")


def test_untrusted_certificate_is_refused(
    client: httpx2.Client, inbox: Inbox, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.delenv("SSL_CERT_FILE")

    assert get_error(client.post("/auth/code", json=CODE_REQUEST)) == (503, "mail_unavailable")
    assert inbox.envelopes == []
