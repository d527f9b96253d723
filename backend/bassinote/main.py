"""The production entry point: `uvicorn bassinote.main:app`."""

from bassinote.application import create_app
from bassinote.logs import configure_logging
from bassinote.mail import SmtpMailSender
from bassinote.push import StoredPushSender
from bassinote.settings import load_settings

configure_logging()
settings = load_settings()
app = create_app(settings, mail_sender=SmtpMailSender(settings), push_sender=StoredPushSender())
