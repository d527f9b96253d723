from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from bassinote.database import Database
from bassinote.migrate import build_alembic_config, require_current_schema, upgrade_database
from bassinote.models import metadata
from tests.support.databases import create_empty_database


@pytest.fixture
def upgraded_url(tmp_path: Path) -> Iterator[str]:
    with create_empty_database(tmp_path) as url:
        upgrade_database(url)
        yield url


def test_migrated_schema_matches_the_models(upgraded_url: str) -> None:
    with closing(Database(upgraded_url)) as database, database.begin_read() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table(upgraded_url: str) -> None:
    command.downgrade(build_alembic_config(upgraded_url), "base")

    with closing(Database(upgraded_url)) as database:
        assert inspect(database.read_engine).get_table_names() == ["alembic_version"]


def test_unmigrated_database_names_the_command_to_run(tmp_path: Path) -> None:
    with create_empty_database(tmp_path) as url, pytest.raises(SystemExit, match="upgrade head"):
        require_current_schema(url)
