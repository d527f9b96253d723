"""Disposable databases: SQLite files, or PostgreSQL databases when TEST_POSTGRES_URL is set."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from sqlalchemy import NullPool, create_engine

from bassinote.database import Database, parse_database_url
from bassinote.models import metadata

POSTGRES_URL = os.environ.get("TEST_POSTGRES_URL")
REDIS_URL = os.environ.get("TEST_REDIS_URL")


@contextmanager
def create_empty_database(directory: Path) -> Iterator[str]:
    name = f"bassinote_test_{uuid4().hex}"
    if not POSTGRES_URL:
        yield f"sqlite:///{directory / name}.sqlite3"
        return

    server_url = parse_database_url(POSTGRES_URL)
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def delete_all_rows(database: Database) -> None:
    with database.begin_write() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())


def dump_tables(database: Database) -> dict[str, list[str]]:
    """Return every row of every table as text, to compare or to search."""
    with database.begin_read() as connection:
        return {
            table.name: sorted(repr(tuple(row)) for row in connection.execute(table.select()))
            for table in metadata.sorted_tables
        }


@contextmanager
def preserve_rows(database: Database) -> Iterator[None]:
    """Undo whatever the block commits."""
    with database.begin_read() as connection:
        rows_by_table = {
            table: [row._asdict() for row in connection.execute(table.select())]
            for table in metadata.sorted_tables
        }
    yield
    with database.begin_write() as connection:
        for table in reversed(rows_by_table):
            connection.execute(table.delete())
        for table, rows in rows_by_table.items():
            if rows:
                connection.execute(table.insert(), rows)
