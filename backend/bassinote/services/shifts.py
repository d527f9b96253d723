"""Shifts. One shift can cover children of several circles."""

from collections.abc import Collection
from datetime import datetime
from itertools import groupby
from uuid import UUID

from sqlalchemy import bindparam, exists, insert, or_, select, update

from bassinote.context import Context, UserContext
from bassinote.database import AnyRow
from bassinote.errors import ClientIdConflictError, NoAccessError
from bassinote.models import Role, shift_children, shifts
from bassinote.schemas.shifts import Shift, ShiftCreate
from bassinote.services import access, events, revisions
from bassinote.services.access import Permission

SELECT_ACTIVE_SHIFTS = (
    select(shifts, shift_children.c.child_id)
    .join(shift_children)
    .where(
        shift_children.c.child_id.in_(bindparam("child_ids", expanding=True)),
        shift_children.c.is_active == True,  # noqa: E712
    )
    .order_by(shifts.c.started_at, shifts.c.id, shift_children.c.child_id)
)


def build_shift(row: AnyRow, child_ids: Collection[UUID], *, is_active: bool) -> Shift:
    state = "active" if is_active else "ended"
    return Shift.model_validate({**row._asdict(), "child_ids": sorted(child_ids), "state": state})


def list_active_shifts(context: Context, child_ids: list[UUID]) -> list[Shift]:
    rows = context.connection.execute(SELECT_ACTIVE_SHIFTS, {"child_ids": child_ids})
    groups = (list(group) for _, group in groupby(rows, key=lambda row: row.id))
    return [
        build_shift(group[0], [row.child_id for row in group], is_active=True) for group in groups
    ]


def find_shift(context: Context, shift_id: UUID) -> AnyRow | None:
    """Resolve an id or a clientId."""
    return context.connection.execute(
        select(shifts)
        .where(or_(shifts.c.id == shift_id, shifts.c.client_id == shift_id))
        .order_by((shifts.c.id == shift_id).desc())
    ).first()


def get_visible_child_roles(context: UserContext, shift_id: UUID) -> dict[UUID, Role]:
    """Return the caller's role for each child of the shift that the caller may see."""
    roles = access.get_roles_by_child_id(context, context.user_id)
    child_ids = context.connection.scalars(
        select(shift_children.c.child_id).where(shift_children.c.shift_id == shift_id)
    )
    return {child_id: roles[child_id] for child_id in child_ids if child_id in roles}


def filter_permitted_child_ids(roles: dict[UUID, Role], permission: Permission) -> list[UUID]:
    """Return the children for which `permission` is held, in lock order. Raise if there is none."""
    access.require_permission(access.get_strongest_role(roles.values()), permission)
    return sorted(key for key, role in roles.items() if access.has_permission(role, permission))


def get_shift(context: UserContext, shift_id: UUID) -> Shift:
    row = context.connection.execute(select(shifts).where(shifts.c.id == shift_id)).one()
    child_ids = get_visible_child_roles(context, shift_id)
    is_active = context.connection.execute(
        select(
            exists().where(
                shift_children.c.shift_id == shift_id,
                shift_children.c.child_id.in_(child_ids),
                shift_children.c.is_active,
            )
        )
    ).scalar_one()
    return build_shift(row, child_ids, is_active=is_active)


def deactivate_shift_children(
    context: Context, shift: AnyRow, child_ids: Collection[UUID], ended_at: datetime
) -> None:
    """Take the shift's user off shift for `child_ids`. The shift ends with its last child."""
    is_active_in_shift = (shift_children.c.shift_id == shift.id) & shift_children.c.is_active
    deactivated_ids = context.connection.scalars(
        update(shift_children)
        .where(is_active_in_shift, shift_children.c.child_id.in_(child_ids))
        .values(is_active=False)
        .returning(shift_children.c.child_id)
    ).all()
    context.connection.execute(
        update(shifts)
        .where(shifts.c.id == shift.id, shifts.c.ended_at.is_(None))
        .where(~exists().where(is_active_in_shift))
        .values(ended_at=clamp_end_time(context, shift, ended_at))
    )
    events.emit_circles_changed_for_children(context, deactivated_ids)


def clamp_end_time(context: Context, shift: AnyRow, ended_at: datetime) -> datetime:
    started_at: datetime = shift.started_at
    return max(started_at, min(ended_at, context.now))


def remove_children_from_shifts(
    context: Context, user_id: UUID, child_ids: Collection[UUID]
) -> None:
    statement = select(shifts).where(shifts.c.user_id == user_id, shifts.c.ended_at.is_(None))
    for shift in context.connection.execute(statement).all():
        deactivate_shift_children(context, shift, child_ids, context.now)


def start_shift(context: UserContext, request: ShiftCreate) -> tuple[Shift, bool]:
    """Return the shift and whether this request created it."""
    child_ids = sorted(set(request.child_ids))
    for child_id in child_ids:
        revisions.begin_child_write(context, child_id, Permission.LOG)

    duplicate = find_shift(context, request.client_id)
    if duplicate is not None:
        if duplicate.user_id != context.user_id:
            raise ClientIdConflictError(field="clientId")
        return get_shift(context, duplicate.id), False

    # A user is on one shift per child, so a new shift supersedes one started on another device.
    remove_children_from_shifts(context, context.user_id, child_ids)
    row = context.connection.execute(
        insert(shifts)
        .values(
            client_id=request.client_id,
            user_id=context.user_id,
            started_at=min(request.started_at, context.now),
        )
        .returning(shifts)
    ).one()
    context.connection.execute(
        insert(shift_children),
        [{"shift_id": row.id, "child_id": child_id} for child_id in child_ids],
    )
    events.emit_circles_changed_for_children(context, child_ids)
    return build_shift(row, child_ids, is_active=True), True


def end_shift(context: UserContext, shift_id: UUID, ended_at: datetime) -> Shift:
    """End a shift without a handoff. An owner ends it only for the children that they manage."""
    shift = find_shift(context, shift_id)
    if shift is None:
        raise NoAccessError
    permission = Permission.LOG if shift.user_id == context.user_id else Permission.MANAGE
    child_ids = filter_permitted_child_ids(get_visible_child_roles(context, shift.id), permission)
    deactivate_shift_children(context, shift, child_ids, ended_at)
    return get_shift(context, shift.id)
