"""Entries, shifts, handoffs, home notes and imports."""

from enum import StrEnum

from sqlalchemy import (
    JSON,
    BigInteger,
    Boolean,
    Column,
    ForeignKey,
    Index,
    Integer,
    Table,
    Text,
    UniqueConstraint,
    Uuid,
)

from bassinote.models.base import (
    UtcDateTime,
    define_id,
    define_parent_key,
    define_partial_index,
    define_user_key,
    metadata,
)


class EntryType(StrEnum):
    FEED = "feed"
    SLEEP = "sleep"
    DIAPER = "diaper"
    MOOD = "mood"
    MED = "med"
    NOTE = "note"


# Queries repeat this text verbatim: SQLite uses a partial index only for a matching condition.
OPEN_SLEEP_CONDITION = (
    "type = 'sleep' AND ended_at IS NULL AND deleted_at IS NULL AND NOT is_end_unknown"
)

entries = Table(
    "entries",
    metadata,
    define_id(),
    Column("client_id", Uuid, nullable=False, unique=True),
    define_parent_key("child_id", "children.id"),
    define_user_key("author_id"),
    Column("type", Text, nullable=False),
    Column("occurred_at", UtcDateTime, nullable=False),
    Column("data", JSON, nullable=False),
    Column("ended_at", UtcDateTime),
    # ended_by set the current ended_at; ending_user_ids lists everyone who ended the sleep.
    define_user_key("ended_by", nullable=True),
    Column("ending_user_ids", JSON, nullable=False, default=list),
    Column("is_end_edited", Boolean, nullable=False, default=False),
    Column("is_end_unknown", Boolean, nullable=False, default=False),
    Column("logged_at", UtcDateTime, nullable=False),
    # How far the times of the creating request were shifted back for a fast client clock.
    Column("clock_skew_ms", BigInteger, nullable=False, default=0),
    Column("created_at", UtcDateTime, nullable=False),
    Column("updated_at", UtcDateTime, nullable=False),
    Column("deleted_at", UtcDateTime),
    Column("revision", BigInteger, nullable=False),
    Column("import_id", Uuid, ForeignKey("imports.id", ondelete="SET NULL")),
    # Derived from the source row's own values, to recognize it in a later import.
    Column("import_key", Uuid),
    Column("imported_author_name", Text),
    UniqueConstraint("child_id", "revision"),
    Index(None, "child_id", "type", "occurred_at"),
    define_partial_index(
        "ix_entries_sleep_end", "child_id", "ended_at", where="ended_at IS NOT NULL"
    ),
    # Without the constant `type` column, SQLite picks another index and scans every sleep.
    define_partial_index(
        "uq_entries_open_sleep", "child_id", "type", where=OPEN_SLEEP_CONDITION, unique=True
    ),
    define_partial_index("ix_entries_import_id", "import_id", where="import_id IS NOT NULL"),
    define_partial_index(
        "uq_entries_import_key",
        "child_id",
        "import_key",
        where="import_key IS NOT NULL",
        unique=True,
    ),
)

imports = Table(
    "imports",
    metadata,
    define_id(),
    define_parent_key("child_id", "children.id", index=True),
    define_user_key("created_by"),
    Column("source", Text, nullable=False),
    Column("file_name", Text, nullable=False),
    Column("time_zone", Text),
    Column("entry_count", Integer, nullable=False),
    Column("first_occurred_at", UtcDateTime),
    Column("last_occurred_at", UtcDateTime),
    Column("created_at", UtcDateTime, nullable=False),
)

shifts = Table(
    "shifts",
    metadata,
    define_id(),
    Column("client_id", Uuid, nullable=False, unique=True),
    define_user_key("user_id"),
    Column("started_at", UtcDateTime, nullable=False),
    Column("ended_at", UtcDateTime),
    define_partial_index("ix_shifts_active", "user_id", where="ended_at IS NULL"),
)

shift_children = Table(
    "shift_children",
    metadata,
    define_parent_key("shift_id", "shifts.id", primary_key=True),
    define_parent_key("child_id", "children.id", primary_key=True),
    # False once the shift has ended, or its user has stopped being a caregiver of this child.
    Column("is_active", Boolean, nullable=False, default=True),
    Index(None, "child_id", "is_active"),
)

handoffs = Table(
    "handoffs",
    metadata,
    define_id(),
    Column("client_id", Uuid, nullable=False),
    define_parent_key("shift_id", "shifts.id", index=True),
    define_parent_key("child_id", "children.id"),
    define_user_key("from_user_id"),
    Column("note", Text),
    Column("started_at", UtcDateTime, nullable=False),
    Column("ended_at", UtcDateTime, nullable=False),
    Column("open_sleep_started_at", UtcDateTime),
    define_user_key("acknowledged_by", nullable=True),
    Column("acknowledged_at", UtcDateTime),
    Column("created_at", UtcDateTime, nullable=False),
    Column("revision", BigInteger, nullable=False),
    UniqueConstraint("client_id", "child_id"),
    UniqueConstraint("child_id", "revision"),
)

home_notes = Table(
    "home_notes",
    metadata,
    define_id(),
    Column("client_id", Uuid, nullable=False, unique=True),
    define_parent_key("child_id", "children.id"),
    define_user_key("author_id"),
    Column("text", Text, nullable=False),
    Column("medication", JSON(none_as_null=True)),
    Column("given_at", UtcDateTime),
    Column("logged_at", UtcDateTime, nullable=False),
    define_user_key("acknowledged_by", nullable=True),
    Column("acknowledged_at", UtcDateTime),
    Column("created_at", UtcDateTime, nullable=False),
    Column("deleted_at", UtcDateTime),
    Column("revision", BigInteger, nullable=False),
    UniqueConstraint("child_id", "revision"),
    Index(None, "author_id"),
)
