"""Outgoing e-mail."""

import logging
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from bassinote.errors import MailUnavailableError
from bassinote.settings import Settings

logger = logging.getLogger(__name__)

# Shorter than the app's request timeout, so that the user gets the specific error.
SMTP_TIMEOUT_SECONDS = 10


class MailSender(Protocol):
    async def send(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise MailUnavailableError."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send(self, message: EmailMessage) -> None:
        password = self.settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.smtp_security == "tls",
                # The library's default falls back to clear text when STARTTLS is not offered.
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The SMTP server's reply can quote the recipient, so only the type is logged.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError from error
