"""Records what opted-in users are to be told. `notification_batches` sends it, off the request."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Insert, Text, Uuid, bindparam, insert, select

from bassinote.context import UserContext
from bassinote.models import notification_events, users
from bassinote.models.base import UtcDateTime
from bassinote.services.access import child_grants


class EventKind(StrEnum):
    """Declared in the order in which a batch lists them."""

    FEED = "feed"
    SLEEP = "sleep"
    WAKE = "wake"
    MED = "med"
    HANDOFF = "handoff"

    @property
    def preference(self) -> str:
        """The key in `notifyPrefs` that opts in to this kind."""
        return "sleep" if self is EventKind.WAKE else self.value


def build_event_insert(kind: EventKind) -> Insert:
    child_id = bindparam("event_child_id", type_=Uuid)
    viewer_ids = select(child_grants.c.user_id).where(child_grants.c.child_id == child_id)
    recipients = select(
        users.c.id,
        child_id,
        bindparam("event_kind", kind.value, type_=Text),
        bindparam("event_entry_id", type_=Uuid),
        bindparam("now", type_=UtcDateTime),
    ).where(
        users.c.id.in_(viewer_ids),
        users.c.id != bindparam("actor_id"),
        users.c.notify_prefs[kind.preference].as_boolean(),
    )
    columns = ["user_id", "child_id", "kind", "entry_id", "created_at"]
    return insert(notification_events).from_select(columns, recipients)


INSERT_EVENTS_BY_KIND = {kind.value: build_event_insert(kind) for kind in EventKind}


def record_event(context: UserContext, kind: str, child_id: UUID, entry_id: UUID | None) -> None:
    """Queue the event for the child's other viewers who opted in, with a single statement.

    `kind` is an EventKind or an entry type. Types that nobody can opt in to are ignored.
    """
    if (statement := INSERT_EVENTS_BY_KIND.get(kind)) is not None:
        parameters = {
            "event_child_id": child_id,
            "event_entry_id": entry_id,
            "actor_id": context.user_id,
            "now": context.now,
        }
        context.connection.execute(statement, parameters)
