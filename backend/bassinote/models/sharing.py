"""Circles, their children, and who may access them."""

from enum import StrEnum

from sqlalchemy import (
    JSON,
    BigInteger,
    Boolean,
    CheckConstraint,
    Column,
    Date,
    ForeignKey,
    Integer,
    Table,
    Text,
    Uuid,
)

from bassinote.models.base import (
    UtcDateTime,
    define_id,
    define_parent_key,
    define_user_key,
    metadata,
)


class Role(StrEnum):
    """Declared from strongest to weakest."""

    OWNER = "owner"
    HELPER = "helper"
    PARENT = "parent"


class InviteState(StrEnum):
    """Expiry is not stored as a state: it follows from `expires_at`."""

    OPEN = "open"
    USED = "used"
    REVOKED = "revoked"


PARENT_SCOPE_CHECK = "NOT (role = 'parent' AND has_all_children)"

circles = Table(
    "circles",
    metadata,
    define_id(),
    Column("name", Text, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
)

rooms = Table(
    "rooms",
    metadata,
    define_id(),
    define_parent_key("circle_id", "circles.id", index=True),
    Column("name", Text, nullable=False),
    Column("sort_order", Integer, nullable=False),
)

children = Table(
    "children",
    metadata,
    define_id(),
    define_parent_key("circle_id", "circles.id", index=True),
    Column("room_id", Uuid, ForeignKey("rooms.id", ondelete="SET NULL"), index=True),
    Column("name", Text, nullable=False),
    Column("birth_date", Date, nullable=False),
    Column("allergies", JSON, nullable=False, default=list),
    Column("instructions", Text, nullable=False, default=""),
    Column("safety_notes", Text, nullable=False, default=""),
    Column("medications", JSON, nullable=False, default=list),
    Column("contacts", JSON, nullable=False, default=list),
    # version counts profile edits; field_versions maps a column to the version that last set it.
    Column("version", Integer, nullable=False, default=1),
    Column("field_versions", JSON, nullable=False, default=dict),
    define_user_key("safety_updated_by", nullable=True),
    Column("safety_updated_at", UtcDateTime),
    # The highest revision given to any of the child's entries, handoffs and home notes.
    Column("revision", BigInteger, nullable=False, default=0),
    Column("created_at", UtcDateTime, nullable=False),
    Column("archived_at", UtcDateTime),
)

# Users who have written to a child's diary, so that listing authors does not scan its history.
child_authors = Table(
    "child_authors",
    metadata,
    define_parent_key("child_id", "children.id", primary_key=True),
    define_parent_key("user_id", "users.id", primary_key=True, index=True),
)

memberships = Table(
    "memberships",
    metadata,
    define_id(),
    define_parent_key("circle_id", "circles.id", index=True),
    define_parent_key("user_id", "users.id", index=True),
    Column("role", Text, nullable=False),
    # An explicit flag, so that deleting a membership's last child never widens it to all.
    Column("has_all_children", Boolean, nullable=False),
    Column("created_at", UtcDateTime, nullable=False),
    CheckConstraint(PARENT_SCOPE_CHECK, name="parent_scope"),
)

membership_children = Table(
    "membership_children",
    metadata,
    define_parent_key("membership_id", "memberships.id", primary_key=True),
    define_parent_key("child_id", "children.id", primary_key=True, index=True),
)

invites = Table(
    "invites",
    metadata,
    define_id(),
    Column("code", Text, nullable=False, unique=True),
    define_parent_key("circle_id", "circles.id", index=True),
    Column("role", Text, nullable=False),
    Column("has_all_children", Boolean, nullable=False),
    Column("state", Text, nullable=False, default=InviteState.OPEN),
    define_user_key("created_by"),
    define_user_key("used_by", nullable=True),
    Column("created_at", UtcDateTime, nullable=False),
    Column("expires_at", UtcDateTime, nullable=False),
    CheckConstraint(PARENT_SCOPE_CHECK, name="parent_scope"),
)

invite_children = Table(
    "invite_children",
    metadata,
    define_parent_key("invite_id", "invites.id", primary_key=True),
    define_parent_key("child_id", "children.id", primary_key=True, index=True),
)
