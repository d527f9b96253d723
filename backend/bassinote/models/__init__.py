"""SQLAlchemy Core tables. Importing this package registers all of them on `metadata`."""

from bassinote.models.accounts import (
    devices,
    notification_events,
    notification_windows,
    notifications,
    passkey_challenges,
    passkeys,
    sessions,
    sign_in_codes,
    users,
)
from bassinote.models.base import metadata
from bassinote.models.diary import (
    EntryType,
    entries,
    handoffs,
    home_notes,
    imports,
    shift_children,
    shifts,
)
from bassinote.models.operations import rate_limit_counters, sync_state
from bassinote.models.sharing import (
    InviteState,
    Role,
    child_authors,
    children,
    circles,
    invite_children,
    invites,
    membership_children,
    memberships,
    rooms,
)

__all__ = [
    "EntryType",
    "InviteState",
    "Role",
    "child_authors",
    "children",
    "circles",
    "devices",
    "entries",
    "handoffs",
    "home_notes",
    "imports",
    "invite_children",
    "invites",
    "membership_children",
    "memberships",
    "metadata",
    "notification_events",
    "notification_windows",
    "notifications",
    "passkey_challenges",
    "passkeys",
    "rate_limit_counters",
    "rooms",
    "sessions",
    "shift_children",
    "shifts",
    "sign_in_codes",
    "sync_state",
    "users",
]
