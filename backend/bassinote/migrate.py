"""Alembic operations that the server and its tools run themselves."""

from contextlib import closing
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from bassinote.database import Database

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def require_current_schema(database_url: str) -> None:
    """Exit unless the database is at the latest migration."""
    expected = ScriptDirectory.from_config(build_alembic_config(database_url)).get_current_head()
    with closing(Database(database_url)) as database, database.begin_read() as connection:
        actual = MigrationContext.configure(connection).get_current_revision()
    if actual != expected:
        raise SystemExit(
            f"The database at DATABASE_URL is at revision {actual}, expected {expected}. "
            "Run `alembic upgrade head`."
        )
