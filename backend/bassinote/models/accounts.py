"""Users, their credentials and their notifications."""

from sqlalchemy import JSON, BigInteger, Column, Index, Integer, LargeBinary, Table, Text, Uuid

from bassinote.models.base import UtcDateTime, define_id, define_parent_key, metadata

users = Table(
    "users",
    metadata,
    define_id(),
    # email and display_name are NULL once deleted_at is set.
    Column("email", Text, unique=True),
    Column("display_name", Text),
    Column("unit", Text, nullable=False, default="ml"),
    Column("language", Text, nullable=False, default="en"),
    Column("notify_prefs", JSON, nullable=False, default=dict),
    Column("created_at", UtcDateTime, nullable=False),
    Column("deleted_at", UtcDateTime),
)

sessions = Table(
    "sessions",
    metadata,
    define_id(),
    define_parent_key("user_id", "users.id", index=True),
    Column("device_name", Text),
    Column("created_at", UtcDateTime, nullable=False),
    Column("last_used_at", UtcDateTime, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
)

sign_in_codes = Table(
    "sign_in_codes",
    metadata,
    # A keyed digest, so that requesting a code stores no address.
    Column("email_digest", Text, primary_key=True),
    Column("code_hash", Text, nullable=False),
    Column("language", Text, nullable=False),
    Column("attempt_count", Integer, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
)

passkeys = Table(
    "passkeys",
    metadata,
    define_id(),
    define_parent_key("user_id", "users.id", index=True),
    Column("credential_id", LargeBinary, nullable=False, unique=True),
    Column("public_key", LargeBinary, nullable=False),
    Column("sign_count", BigInteger, nullable=False),
    Column("device_name", Text),
    Column("created_at", UtcDateTime, nullable=False),
    Column("last_used_at", UtcDateTime),
)

passkey_challenges = Table(
    "passkey_challenges",
    metadata,
    define_id(),
    Column("challenge", LargeBinary, nullable=False, unique=True),
    # The registering user, or NULL for a sign-in challenge.
    Column("user_id", Uuid),
    Column("expires_at", UtcDateTime, nullable=False),
)

devices = Table(
    "devices",
    metadata,
    define_parent_key("session_id", "sessions.id", primary_key=True),
    define_parent_key("user_id", "users.id", index=True),
    Column("created_at", UtcDateTime, nullable=False),
)

# Sent, and waiting for one device to acknowledge it.
notifications = Table(
    "notifications",
    metadata,
    define_id(),
    define_parent_key("session_id", "devices.session_id", index=True),
    define_parent_key("user_id", "users.id"),
    define_parent_key("child_id", "children.id", index=True),
    Column("title", Text, nullable=False),
    Column("body", Text, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
)

# Not sent yet: one row for each event and recipient.
notification_events = Table(
    "notification_events",
    metadata,
    Column("id", BigInteger().with_variant(Integer, "sqlite"), primary_key=True),
    define_parent_key("user_id", "users.id"),
    define_parent_key("child_id", "children.id"),
    Column("kind", Text, nullable=False),
    Column("entry_id", Uuid),
    Column("created_at", UtcDateTime, nullable=False),
    Index(None, "child_id", "user_id"),
)

notification_windows = Table(
    "notification_windows",
    metadata,
    define_parent_key("user_id", "users.id", primary_key=True),
    define_parent_key("child_id", "children.id", primary_key=True, index=True),
    # The earliest time at which this user may receive another notification about this child.
    Column("ends_at", UtcDateTime, nullable=False),
)
