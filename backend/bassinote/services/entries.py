"""Creating, editing and deleting entries."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from bassinote.context import UserContext
from bassinote.database import AnyRow
from bassinote.errors import RoleForbiddenError, TimeOutOfRangeError
from bassinote.models import EntryType, Role
from bassinote.schemas.entries import Entry, EntryCreate, EntryUpdate
from bassinote.services import sleeps
from bassinote.services.access import Permission, has_permission
from bassinote.services.entry_data import normalize_entry_data
from bassinote.services.log_times import (
    WriteTime,
    require_backdate_window,
    require_sleep_end,
    resolve_write_time,
)
from bassinote.services.notification_events import record_event
from bassinote.services.revisions import begin_child_write
from bassinote.services.sleeps import entry_store

MILLISECOND = timedelta(milliseconds=1)


def create_entry(context: UserContext, request: EntryCreate) -> tuple[Entry, bool]:
    """Return the entry and whether this request created it."""
    begin_child_write(context, request.child_id, Permission.LOG)
    if duplicate := entry_store.find_duplicate(context, request.client_id, request.child_id):
        return duplicate, False

    write_time = resolve_write_time(request.logged_at, context.now)
    occurred_at = require_backdate_window(
        request.occurred_at - write_time.clock_skew, write_time.saved_at, "occurredAt"
    )
    values: dict[str, Any] = {
        "client_id": request.client_id,
        "author_id": context.user_id,
        "type": request.type,
        "occurred_at": occurred_at,
        "data": normalize_entry_data(request.type, request.data),
        "logged_at": write_time.saved_at,
        "updated_at": write_time.saved_at,
        "clock_skew_ms": write_time.clock_skew // MILLISECOND,
    }
    if request.ended_at is not None:
        sleeps.require_sleep_type(request.type)
        ended_at = request.ended_at - write_time.clock_skew
        values |= sleeps.build_end_values(
            context, require_sleep_end(ended_at, occurred_at, context.now)
        )
        values["is_end_edited"] = True
    elif request.type == EntryType.SLEEP:
        is_open = sleeps.claim_open_sleep(context, request.child_id, occurred_at)
        values["is_end_unknown"] = not is_open

    entry = entry_store.insert(context, request.child_id, values)
    if entry.ended_at is not None:
        sleeps.mark_superseded_sleep(context, entry.child_id)
    record_event(context, request.type, entry.child_id, entry.id)
    return entry, True


def can_edit_entry(context: UserContext, row: AnyRow, role: Role) -> bool:
    return row.author_id == context.user_id or has_permission(role, Permission.MANAGE)


def can_edit_sleep_end(context: UserContext, row: AnyRow) -> bool:
    """A sleep's end is open to whoever ended it, and to any caregiver while it has none.

    A deleted sleep records no End taps, so a late change to its end is ignored and not refused.
    """
    has_ended_it = str(context.user_id) in row.ending_user_ids
    is_open_to_all = row.ended_at is None or row.deleted_at is not None
    return row.type == EntryType.SLEEP and (is_open_to_all or has_ended_it)


def is_edit_outdated(row: AnyRow, write_time: WriteTime) -> bool:
    # A shifted logged_at is the time of arrival, which can be later than a queued first edit.
    is_unedited_and_shifted = row.clock_skew_ms > 0 and row.updated_at == row.logged_at
    return write_time.saved_at < row.updated_at and not is_unedited_and_shifted


def resolve_edited_start(
    row: AnyRow, requested: datetime | None, write_time: WriteTime
) -> datetime:
    stored: datetime = row.occurred_at
    # An edit queued behind its create repeats the time as it was before the server shifted it.
    if requested is None or requested in {stored, stored + row.clock_skew_ms * MILLISECOND}:
        return stored
    return require_backdate_window(requested - write_time.clock_skew, row.logged_at, "occurredAt")


def build_edit_values(
    context: UserContext, row: AnyRow, request: EntryUpdate, write_time: WriteTime
) -> dict[str, Any]:
    occurred_at = resolve_edited_start(row, request.occurred_at, write_time)
    values: dict[str, Any] = {"occurred_at": occurred_at, "updated_at": write_time.saved_at}
    if request.data is not None:
        values["data"] = normalize_entry_data(EntryType(row.type), request.data)

    if request.ended_at is not None:
        sleeps.require_sleep_type(row.type)
        ended_at = request.ended_at - write_time.clock_skew
        values |= sleeps.build_end_values(
            context, require_sleep_end(ended_at, occurred_at, context.now)
        )
        values |= {"is_end_edited": True, "ending_user_ids": sleeps.add_ending_user(context, row)}
    elif row.ended_at is not None and occurred_at > row.ended_at:
        raise TimeOutOfRangeError("occurredAt must not be after endedAt.", field="occurredAt")
    return values


def update_entry(context: UserContext, entry_id: UUID, request: EntryUpdate) -> Entry:
    """Apply the edit unless a later edit or a deletion has won. Return the final entry."""
    row, role = entry_store.get_for_write(context, entry_id, Permission.LOG)
    if not can_edit_entry(context, row, role):
        if request.ended_at is None or not can_edit_sleep_end(context, row):
            raise RoleForbiddenError
        # The other fields are this caller's copy of the entry, which may be stale.
        request = request.model_copy(update={"occurred_at": None, "data": None})

    write_time = resolve_write_time(request.updated_at, context.now)
    if row.deleted_at is not None or is_edit_outdated(row, write_time):
        return Entry.model_validate(row)

    entry = entry_store.update(context, row, build_edit_values(context, row, request, write_time))
    if row.type != EntryType.SLEEP:
        return entry
    superseded_sleep = sleeps.mark_superseded_sleep(context, row.child_id)
    return superseded_sleep if superseded_sleep and superseded_sleep.id == entry.id else entry


def delete_entry(context: UserContext, entry_id: UUID) -> None:
    """Erase the entry's content and keep its row, which tells other devices of the deletion."""
    row, role = entry_store.get_for_write(context, entry_id, Permission.LOG)
    if not can_edit_entry(context, row, role):
        raise RoleForbiddenError
    if row.deleted_at is not None:
        return

    values = {"deleted_at": context.now, "data": {}, "imported_author_name": None}
    entry_store.update(context, row, values)
    if row.type == EntryType.SLEEP:
        sleeps.reopen_displaced_sleep(context, row.child_id)
