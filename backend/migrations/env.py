"""Alembic environment: migrates DATABASE_URL, or the URL in `config.attributes`."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import create_engine

from bassinote.database import parse_database_url
from bassinote.models import metadata
from bassinote.models.base import UtcDateTime
from bassinote.settings import DatabaseSettings


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so that migrations import no application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        return "sa.DateTime(timezone=True)"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

# A plain engine leaves SQLite's foreign keys off. With them on, a batch operation that recreates
# a table would cascade its DROP TABLE to the rows that reference it.
engine = create_engine(parse_database_url(database_url))
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        render_as_batch=True,
        render_item=render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
