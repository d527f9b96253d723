"""State that the server's processes share."""

from sqlalchemy import Column, Integer, Table, Text

from bassinote.models.base import UtcDateTime, metadata

rate_limit_counters = Table(
    "rate_limit_counters",
    metadata,
    # A keyed digest of the limit's name and its subject, so that no address is stored.
    Column("key_digest", Text, primary_key=True),
    Column("hit_count", Integer, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
)

# One row. Restoring a backup replaces the epoch, which invalidates every sync cursor.
sync_state = Table(
    "sync_state",
    metadata,
    Column("id", Integer, primary_key=True, autoincrement=False),
    Column("epoch", Text, nullable=False),
)
