"""Circles, and adding memberships to them."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, update

from bassinote import limits
from bassinote.context import Context, UserContext
from bassinote.errors import LimitReachedError
from bassinote.models import Role, circles, membership_children, memberships
from bassinote.schemas.circles import Circle, CircleCreate, CircleUpdate
from bassinote.services import access, events
from bassinote.services.access_changes import track_access_changes


def insert_membership_children(
    context: Context, membership_id: UUID, child_ids: Collection[UUID]
) -> None:
    if child_ids:
        context.connection.execute(
            insert(membership_children),
            [{"membership_id": membership_id, "child_id": child_id} for child_id in set(child_ids)],
        )


def insert_membership(
    context: Context, circle_id: UUID, user_id: UUID, role: Role, child_ids: Collection[UUID]
) -> UUID:
    """Add a membership without authorizing it. Empty `child_ids` covers all children."""
    membership_id = uuid4()
    context.connection.execute(
        insert(memberships).values(
            id=membership_id,
            circle_id=circle_id,
            user_id=user_id,
            role=role,
            has_all_children=not child_ids,
            created_at=context.now,
        )
    )
    insert_membership_children(context, membership_id, child_ids)
    return membership_id


def create_circle(context: UserContext, request: CircleCreate) -> Circle:
    roles = list(access.get_roles_by_circle_id(context, context.user_id).values())
    if roles.count(Role.OWNER) >= limits.OWNED_CIRCLES_MAX_COUNT:
        raise LimitReachedError(f"A user can own at most {limits.OWNED_CIRCLES_MAX_COUNT} circles.")

    circle = Circle(id=uuid4(), name=request.name, role=Role.OWNER)
    context.connection.execute(
        insert(circles).values(id=circle.id, name=circle.name, created_at=context.now)
    )
    insert_membership(context, circle.id, context.user_id, Role.OWNER, [])
    events.emit_circles_changed(context, [context.user_id])
    return circle


def rename_circle(context: UserContext, circle_id: UUID, request: CircleUpdate) -> Circle:
    access.lock_circle(context, circle_id)
    access.require_circle_owner(context, circle_id)
    context.connection.execute(
        update(circles).where(circles.c.id == circle_id).values(name=request.name)
    )
    events.emit_circles_changed_for_circle(context, circle_id)
    return Circle(id=circle_id, name=request.name, role=Role.OWNER)


def delete_circle(context: UserContext, circle_id: UUID) -> None:
    """The foreign keys cascade to its rooms, children, diaries, memberships and invites."""
    with track_access_changes(context, circle_id):
        access.require_circle_owner(context, circle_id)
        context.connection.execute(delete(circles).where(circles.c.id == circle_id))
