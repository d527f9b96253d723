"""Applies the consequences of a change to who may access a circle's children."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from bassinote.context import Context
from bassinote.errors import LastOwnerError
from bassinote.models import (
    InviteState,
    Role,
    circles,
    invite_children,
    invites,
    membership_children,
    memberships,
    notification_events,
    notification_windows,
    notifications,
)
from bassinote.services import access, events
from bassinote.services.access import Permission, child_grants
from bassinote.services.shifts import remove_children_from_shifts


def get_member_grants(context: Context, circle_id: UUID) -> dict[UUID, dict[UUID, Role]]:
    """Map each member's user id to their role by child id."""
    member_ids = context.connection.scalars(events.SELECT_CIRCLE_USERS, {"circle_id": circle_id})
    grants: dict[UUID, list[tuple[UUID, str]]] = {user_id: [] for user_id in member_ids}
    circle_grants = select(child_grants).where(child_grants.c.circle_id == circle_id)
    for row in context.connection.execute(circle_grants):
        grants[row.user_id].append((row.child_id, row.role))
    return {user_id: access.group_strongest_roles(pairs) for user_id, pairs in grants.items()}


def revoke_children(context: Context, user_id: UUID, child_ids: set[UUID]) -> None:
    for table in (notification_events, notification_windows, notifications):
        context.connection.execute(
            delete(table).where(table.c.user_id == user_id, table.c.child_id.in_(child_ids))
        )
    payload = {"childIds": sorted(str(child_id) for child_id in child_ids)}
    events.emit_to_users(context, [user_id], "access:revoked", payload)


def filter_loggable_child_ids(roles_by_child_id: dict[UUID, Role]) -> set[UUID]:
    return {
        child_id
        for child_id, role in roles_by_child_id.items()
        if access.has_permission(role, Permission.LOG)
    }


def require_remaining_owner(context: Context, circle_id: UUID) -> None:
    ownerless_circle = select(circles.c.id).where(
        circles.c.id == circle_id, ~access.select_owner_ids(circle_id).exists()
    )
    if context.connection.scalar(ownerless_circle) is not None:
        raise LastOwnerError


def delete_childless_memberships(context: Context, circle_id: UUID) -> None:
    has_children = exists().where(membership_children.c.membership_id == memberships.c.id)
    context.connection.execute(
        delete(memberships).where(
            memberships.c.circle_id == circle_id, ~memberships.c.has_all_children, ~has_children
        )
    )


def revoke_orphaned_invites(context: Context, circle_id: UUID) -> None:
    """Revoke the open invites that have no child left, or whose creator is no longer an owner."""
    has_children = exists().where(invite_children.c.invite_id == invites.c.id)
    is_childless = ~invites.c.has_all_children & ~has_children
    context.connection.execute(
        update(invites)
        .where(invites.c.circle_id == circle_id, invites.c.state == InviteState.OPEN)
        .where(is_childless | invites.c.created_by.not_in(access.select_owner_ids(circle_id)))
        .values(state=InviteState.REVOKED)
    )


@contextmanager
def track_access_changes(context: Context, circle_id: UUID) -> Iterator[None]:
    """Lock the circle around a block that changes its memberships or deletes its children.

    Raises LastOwnerError if the block leaves the circle without an owner. Otherwise memberships
    and invites that it made void are ended.

    Afterwards, a user who lost children gets `access:revoked`, loses their notifications about
    them and goes off shift for them. All former and current members get `circles:changed`.
    """
    access.lock_circle(context, circle_id)
    previous_grants = get_member_grants(context, circle_id)
    yield
    require_remaining_owner(context, circle_id)
    delete_childless_memberships(context, circle_id)
    revoke_orphaned_invites(context, circle_id)
    current_grants = get_member_grants(context, circle_id)

    for user_id, previous_roles in previous_grants.items():
        current_roles = current_grants.get(user_id, {})
        if revoked_ids := previous_roles.keys() - current_roles.keys():
            revoke_children(context, user_id, revoked_ids)
        previously_loggable_ids = filter_loggable_child_ids(previous_roles)
        if off_shift_ids := previously_loggable_ids - filter_loggable_child_ids(current_roles):
            remove_children_from_shifts(context, user_id, off_shift_ids)
    events.emit_circles_changed(context, previous_grants.keys() | current_grants.keys())
