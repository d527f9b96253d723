"""Metadata and column helpers shared by all tables."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    Column,
    DateTime,
    Dialect,
    ForeignKey,
    Index,
    MetaData,
    TypeDecorator,
    Uuid,
    text,
)

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        "ck": "ck_%(table_name)s_%(constraint_name)s",
    }
)


class UtcDateTime(TypeDecorator[datetime]):
    """Stores and returns UTC. SQLite alone would drop an offset without converting the time."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError("UtcDateTime requires a timezone-aware datetime.")
        return value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


def define_id() -> Column[UUID]:
    return Column("id", Uuid, primary_key=True, default=uuid4)


def define_parent_key(
    name: str, target: str, *, index: bool = False, primary_key: bool = False
) -> Column[UUID]:
    """A required foreign key whose row is deleted together with the `target` row."""
    foreign_key = ForeignKey(target, ondelete="CASCADE")
    return Column(name, Uuid, foreign_key, nullable=False, index=index, primary_key=primary_key)


def define_user_key(name: str, *, nullable: bool = False) -> Column[UUID]:
    """Attributes a row to a user. It never cascades: a deleted user's row stays, anonymized."""
    return Column(name, Uuid, ForeignKey("users.id"), nullable=nullable)


def define_partial_index(name: str, *columns: str, where: str, unique: bool = False) -> Index:
    return Index(
        name, *columns, unique=unique, sqlite_where=text(where), postgresql_where=text(where)
    )
