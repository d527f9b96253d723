"""Handoffs: ending a shift leaves one for each of its children."""

from uuid import UUID

from sqlalchemy import select

from bassinote.context import UserContext
from bassinote.database import AnyRow
from bassinote.errors import (
    ClientIdConflictError,
    InvalidInputError,
    NoAccessError,
    RoleForbiddenError,
)
from bassinote.models import handoffs, shift_children
from bassinote.schemas.handoffs import Handoff, HandoffCreate
from bassinote.services import access, shifts
from bassinote.services.access import Permission
from bassinote.services.notification_events import EventKind, record_event
from bassinote.services.records import RecordStore
from bassinote.services.revisions import lock_child
from bassinote.services.sleeps import find_sleep_start_at

handoff_store = RecordStore(handoffs, Handoff, "handoff")


def find_duplicates(context: UserContext, client_id: UUID, shift: AnyRow) -> list[Handoff]:
    rows = context.connection.execute(
        select(handoffs).where(handoffs.c.client_id == client_id).order_by(handoffs.c.child_id)
    ).all()
    if any(row.shift_id != shift.id for row in rows):
        raise ClientIdConflictError(field="clientId")
    return [Handoff.model_validate(row) for row in rows]


def validate_note_child_ids(
    context: UserContext, shift_child_ids: list[UUID], request: HandoffCreate
) -> None:
    """A note for a child that the caller has lost passes, so that it blocks no other note."""
    roles = access.get_roles_by_child_id(context, context.user_id)
    other_ids = (request.notes_by_child_id.keys() & roles.keys()) - set(shift_child_ids)
    if any(access.has_permission(roles[child_id], Permission.LOG) for child_id in other_ids):
        raise InvalidInputError(
            "notesByChildId must contain only children of the shift.", field="notesByChildId"
        )


def filter_handed_off_child_ids(
    context: UserContext, shift: AnyRow, child_ids: list[UUID], request: HandoffCreate
) -> list[UUID]:
    """Leave out the children who left the shift before the others did, unless they have a note."""
    active_ids = set(
        context.connection.scalars(
            select(shift_children.c.child_id).where(
                shift_children.c.shift_id == shift.id, shift_children.c.is_active
            )
        )
    )
    if not active_ids:
        return child_ids
    notes = request.notes_by_child_id
    return [child_id for child_id in child_ids if child_id in active_ids or notes.get(child_id)]


def create_handoffs(context: UserContext, request: HandoffCreate) -> tuple[list[Handoff], bool]:
    """Return the handoffs and whether this request created them.

    A shift that has already ended still gets them, so that a queued note is not lost. Children for
    whom the caller is no longer a caregiver are left out.
    """
    shift = shifts.find_shift(context, request.shift_id)
    if shift is None:
        raise NoAccessError
    roles = shifts.get_visible_child_roles(context, shift.id)
    child_ids = shifts.filter_permitted_child_ids(roles, Permission.LOG)
    if shift.user_id != context.user_id:
        raise RoleForbiddenError
    for child_id in child_ids:
        lock_child(context, child_id)

    if duplicates := find_duplicates(context, request.client_id, shift):
        return [handoff for handoff in duplicates if handoff.child_id in roles], False
    validate_note_child_ids(context, child_ids, request)
    child_ids = filter_handed_off_child_ids(context, shift, child_ids, request)

    ended_at = shifts.clamp_end_time(context, shift, request.ended_at)
    created_handoffs = [
        handoff_store.insert(
            context,
            child_id,
            {
                "client_id": request.client_id,
                "shift_id": shift.id,
                "from_user_id": context.user_id,
                "note": request.notes_by_child_id.get(child_id) or None,
                "started_at": shift.started_at,
                "ended_at": ended_at,
                "open_sleep_started_at": find_sleep_start_at(context, child_id, ended_at),
            },
        )
        for child_id in child_ids
    ]
    for child_id in child_ids:
        record_event(context, EventKind.HANDOFF, child_id, None)
    shifts.deactivate_shift_children(context, shift, child_ids, ended_at)
    return created_handoffs, True


def acknowledge_handoff(context: UserContext, handoff_id: UUID) -> Handoff:
    row, _role = handoff_store.get_for_write(context, handoff_id, Permission.LOG)
    if row.id != handoff_id and len(handoff_store.find_identities(context, handoff_id)) > 1:
        raise InvalidInputError("This clientId identifies several handoffs. Use the handoff's id.")
    return handoff_store.acknowledge(context, row, sender_id=row.from_user_id)
