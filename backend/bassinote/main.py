"""The production entry point: `uvicorn bassinote.main:app`."""

from bassinote.application import create_app
from bassinote.logs import configure_logging
from bassinote.mail import SmtpMailSender
from bassinote.migrate import require_current_schema
from bassinote.push import StoredPushSender
from bassinote.settings import load_settings

configure_logging()
settings = load_settings()
require_current_schema(settings.database_url)
app = create_app(settings, mail_sender=SmtpMailSender(settings), push_sender=StoredPushSender())
