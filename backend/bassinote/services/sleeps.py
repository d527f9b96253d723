"""Open sleeps.

A sleep without an end is open only while no other sleep starts or ends after its start. Otherwise
it is marked `is_end_unknown`. Imported sleeps are never open and never affect the open one.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, or_, select, text

from bassinote.context import Context, UserContext
from bassinote.database import AnyRow
from bassinote.errors import InvalidInputError
from bassinote.models import EntryType, entries
from bassinote.models.diary import OPEN_SLEEP_CONDITION
from bassinote.schemas.entries import Entry
from bassinote.services.access import Permission
from bassinote.services.notification_events import EventKind, record_event
from bassinote.services.records import RecordStore

entry_store = RecordStore(entries, Entry, "entry")

STARTED_AT = bindparam("started_at", type_=entries.c.occurred_at.type)
IS_LOGGED_FOR_CHILD = (
    (entries.c.child_id == bindparam("child_id"))
    & entries.c.deleted_at.is_(None)
    & entries.c.import_id.is_(None)
)
IS_LOGGED_SLEEP = IS_LOGGED_FOR_CHILD & (entries.c.type == EntryType.SLEEP)

SELECT_OPEN_SLEEP = select(entries).where(
    entries.c.child_id == bindparam("child_id"), text(OPEN_SLEEP_CONDITION)
)
SELECT_LAST_SLEEP_STARTED_BY = (
    select(entries)
    .where(IS_LOGGED_SLEEP, entries.c.occurred_at <= STARTED_AT)
    .order_by(entries.c.occurred_at.desc(), entries.c.is_end_unknown)
    .limit(1)
)
# Two subqueries, so that each uses its own index. Only sleeps have ended_at.
SELECT_HAS_LATER_SLEEP = select(
    or_(
        exists().where(IS_LOGGED_SLEEP, entries.c.occurred_at > STARTED_AT),
        exists().where(IS_LOGGED_FOR_CHILD, entries.c.ended_at > STARTED_AT),
    )
)


def find_open_sleep(context: Context, child_id: UUID) -> AnyRow | None:
    return context.connection.execute(SELECT_OPEN_SLEEP, {"child_id": child_id}).first()


def find_last_sleep(context: Context, child_id: UUID, started_by: datetime) -> AnyRow | None:
    parameters = {"child_id": child_id, "started_at": started_by}
    return context.connection.execute(SELECT_LAST_SLEEP_STARTED_BY, parameters).first()


def has_later_sleep(context: Context, child_id: UUID, started_at: datetime) -> bool:
    parameters = {"child_id": child_id, "started_at": started_at}
    return bool(context.connection.scalar(SELECT_HAS_LATER_SLEEP, parameters))


def find_sleep_start_at(context: Context, child_id: UUID, instant: datetime) -> datetime | None:
    """Return the start of the sleep that was in progress at `instant`."""
    sleep = find_last_sleep(context, child_id, instant)
    if sleep is None or sleep.is_end_unknown or (sleep.ended_at and sleep.ended_at <= instant):
        return None
    started_at: datetime = sleep.occurred_at
    return started_at


def claim_open_sleep(context: Context, child_id: UUID, started_at: datetime) -> bool:
    """Return whether a sleep starting at `started_at` is open. If so, displace the open one."""
    if has_later_sleep(context, child_id, started_at):
        return False
    open_sleep = find_open_sleep(context, child_id)
    if open_sleep is None:
        return True
    if open_sleep.occurred_at == started_at:
        return False
    entry_store.update(context, open_sleep, {"is_end_unknown": True})
    return True


def mark_superseded_sleep(context: Context, child_id: UUID) -> Entry | None:
    """Mark the open sleep `is_end_unknown` if another now starts or ends later, and return it."""
    open_sleep = find_open_sleep(context, child_id)
    if open_sleep is None or not has_later_sleep(context, child_id, open_sleep.occurred_at):
        return None
    return entry_store.update(context, open_sleep, {"is_end_unknown": True})


def reopen_displaced_sleep(context: Context, child_id: UUID) -> None:
    """After a deletion, reopen the last sleep if only the deleted one kept it from being open."""
    sleep = find_last_sleep(context, child_id, context.now)
    if sleep and sleep.is_end_unknown and claim_open_sleep(context, child_id, sleep.occurred_at):
        entry_store.update(context, sleep, {"is_end_unknown": False})


def require_sleep_type(entry_type: str) -> None:
    if entry_type != EntryType.SLEEP:
        raise InvalidInputError("endedAt is valid only for type sleep.", field="endedAt")


def build_end_values(context: UserContext, ended_at: datetime) -> dict[str, Any]:
    return {"ended_at": ended_at, "ended_by": context.user_id, "is_end_unknown": False}


def add_ending_user(context: UserContext, row: AnyRow) -> list[str]:
    return sorted({*row.ending_user_ids, str(context.user_id)})


def end_sleep(context: UserContext, entry_id: UUID, ended_at: datetime) -> Entry:
    """Apply an End tap. It is clamped and never refused, and it leaves `updated_at` unchanged."""
    row, _role = entry_store.get_for_write(context, entry_id, Permission.LOG)
    require_sleep_type(row.type)
    if row.deleted_at is not None:
        return Entry.model_validate(row)

    ended_at = max(row.occurred_at, min(ended_at, context.now))
    values: dict[str, Any] = {"ending_user_ids": add_ending_user(context, row)}
    if row.ended_at is None or (ended_at < row.ended_at and not row.is_end_edited):
        values |= build_end_values(context, ended_at)
    entry = entry_store.update(context, row, values)
    if row.ended_at is None:
        record_event(context, EventKind.WAKE, row.child_id, row.id)
    mark_superseded_sleep(context, row.child_id)
    return entry
