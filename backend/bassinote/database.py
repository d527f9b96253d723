"""Engines and transactions for SQLite and PostgreSQL."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import URL, Connection, Engine, Row, Table, create_engine, event, make_url
from sqlalchemy.dialects import postgresql, sqlite

AnyRow = Row[*tuple[Any, ...]]

READER_COUNT = 4
POSTGRESQL_WRITER_COUNT = 8
SQLITE_BUSY_TIMEOUT_SECONDS = 10
SQLITE_WRITER_CACHE_KIB = 48 * 1024
POSTGRESQL_CONNECT_TIMEOUT_SECONDS = 5


def parse_database_url(database_url: str) -> URL:
    url = make_url(database_url)
    if url.drivername in {"postgres", "postgresql"}:
        return url.set(drivername="postgresql+psycopg")
    return url


def create_sqlite_engine(url: URL, pool_size: int, begin_statement: str) -> Engine:
    engine = create_engine(
        url,
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"timeout": SQLITE_BUSY_TIMEOUT_SECONDS},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(driver_connection: sqlite3.Connection, _record: object) -> None:
        # Disables the driver's implicit BEGIN, so that `begin_transaction` chooses the lock mode.
        driver_connection.isolation_level = None
        driver_connection.executescript(
            "PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL;"
            "PRAGMA foreign_keys=ON; PRAGMA secure_delete=ON;"
        )

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine


def enlarge_page_cache(driver_connection: sqlite3.Connection, _record: object) -> None:
    """With the default of 2 MB, a large import spills pages to disk while it holds the lock."""
    driver_connection.execute(f"PRAGMA cache_size=-{SQLITE_WRITER_CACHE_KIB}")


def create_postgresql_engine(url: URL, pool_size: int, isolation_level: str) -> Engine:
    return create_engine(
        url,
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        pool_pre_ping=True,
        isolation_level=isolation_level,
        connect_args={"connect_timeout": POSTGRESQL_CONNECT_TIMEOUT_SECONDS},
    )


class Database:
    """A read transaction sees one snapshot. A write transaction is durable when it returns.

    SQLite has a single writer that takes the write lock at BEGIN, because upgrading a read lock
    fails without waiting. PostgreSQL writers run concurrently and lock the rows they depend on.
    """

    def __init__(self, database_url: str) -> None:
        url = parse_database_url(database_url)
        if url.get_backend_name() == "sqlite":
            self.writer_count = 1
            self.read_engine = create_sqlite_engine(url, READER_COUNT, "BEGIN")
            self.write_engine = create_sqlite_engine(url, self.writer_count, "BEGIN IMMEDIATE")
            event.listen(self.write_engine, "connect", enlarge_page_cache)
        else:
            self.writer_count = POSTGRESQL_WRITER_COUNT
            self.read_engine = create_postgresql_engine(url, READER_COUNT, "REPEATABLE READ")
            self.write_engine = create_postgresql_engine(url, self.writer_count, "READ COMMITTED")

    @contextmanager
    def begin_read(self) -> Iterator[Connection]:
        with self.read_engine.connect() as connection:
            yield connection

    @contextmanager
    def begin_write(self) -> Iterator[Connection]:
        with self.write_engine.begin() as connection:
            yield connection

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()


def build_upsert(connection: Connection, table: Table) -> postgresql.Insert | sqlite.Insert:
    """Return the dialect's INSERT, which offers `on_conflict_do_nothing` and `_do_update`."""
    if connection.dialect.name == "sqlite":
        return sqlite.insert(table)
    return postgresql.insert(table)
