"""A circle's members. A member is one user, who holds one or more memberships."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from bassinote.context import Context, UserContext
from bassinote.errors import InvalidInputError, NoAccessError
from bassinote.models import Role, membership_children, memberships, users
from bassinote.schemas.members import Member, Membership, MembershipUpdate
from bassinote.services import access
from bassinote.services.access import Permission
from bassinote.services.access_changes import track_access_changes
from bassinote.services.circles import insert_membership_children
from bassinote.services.scopes import get_scopes, validate_scope


def get_role_rank(role: Role) -> int:
    return list(Role).index(role)


def list_memberships(context: Context, *conditions: ColumnElement[bool]) -> list[Membership]:
    scopes = get_scopes(context, memberships, membership_children, *conditions)
    rows = context.connection.execute(
        select(memberships).where(*conditions).order_by(memberships.c.created_at, memberships.c.id)
    )
    return [
        Membership.model_validate({**row._asdict(), "child_ids": scopes[row.id]}) for row in rows
    ]


def get_membership(context: Context, membership_id: UUID) -> Membership:
    matches = list_memberships(context, memberships.c.id == membership_id)
    if not matches:
        raise NoAccessError
    return matches[0]


def list_members(context: UserContext, circle_id: UUID) -> list[Member]:
    """Return every member to an owner, and only the caller to anyone else."""
    conditions = [memberships.c.circle_id == circle_id]
    role = access.get_circle_role(context, circle_id)
    if access.require_permission(role, Permission.READ) is not Role.OWNER:
        conditions.append(memberships.c.user_id == context.user_id)

    memberships_by_user_id = defaultdict(list)
    visible_memberships = list_memberships(context, *conditions)
    for membership in sorted(visible_memberships, key=lambda item: get_role_rank(item.role)):
        memberships_by_user_id[membership.user_id].append(membership)

    statement = select(users).where(users.c.id.in_(memberships_by_user_id))
    members = [
        Member(
            user_id=user.id,
            display_name=user.display_name,
            email=user.email,
            role=memberships_by_user_id[user.id][0].role,
            memberships=memberships_by_user_id[user.id],
        )
        for user in context.connection.execute(statement.order_by(users.c.email))
    ]
    return sorted(
        members,
        key=lambda member: (get_role_rank(member.role), (member.display_name or "").casefold()),
    )


def get_managed_membership(context: UserContext, membership_id: UUID) -> Membership:
    """Another user's membership is invisible to a non-owner, so it answers as nonexistent."""
    membership = get_membership(context, membership_id)
    role = access.get_circle_role(context, membership.circle_id)
    if role is not Role.OWNER and membership.user_id != context.user_id:
        raise NoAccessError
    access.require_permission(role, Permission.MANAGE)
    return membership


def resolve_child_ids(membership: Membership, role: Role, request: MembershipUpdate) -> list[UUID]:
    if request.child_ids is not None:
        return request.child_ids
    if role is Role.OWNER:
        return []
    if membership.role is Role.OWNER:
        raise InvalidInputError("childIds is required to demote an owner.", field="childIds")
    return membership.child_ids


def update_membership(
    context: UserContext, membership_id: UUID, request: MembershipUpdate
) -> Membership:
    circle_id = access.get_circle_id(context, memberships, membership_id)
    with track_access_changes(context, circle_id):
        membership = get_managed_membership(context, membership_id)
        role = request.role or membership.role
        child_ids = resolve_child_ids(membership, role, request)
        validate_scope(context, circle_id, role, child_ids)
        context.connection.execute(
            update(memberships)
            .where(memberships.c.id == membership_id)
            .values(role=role, has_all_children=not child_ids)
        )
        context.connection.execute(
            delete(membership_children).where(membership_children.c.membership_id == membership_id)
        )
        insert_membership_children(context, membership_id, child_ids)
    return get_membership(context, membership_id)


def delete_membership(context: UserContext, membership_id: UUID) -> None:
    circle_id = access.get_circle_id(context, memberships, membership_id)
    with track_access_changes(context, circle_id):
        get_managed_membership(context, membership_id)
        context.connection.execute(delete(memberships).where(memberships.c.id == membership_id))


def delete_user_memberships(context: Context, circle_id: UUID, user_id: UUID) -> None:
    result = context.connection.execute(
        delete(memberships).where(
            memberships.c.circle_id == circle_id, memberships.c.user_id == user_id
        )
    )
    if result.rowcount == 0:
        raise NoAccessError


def remove_member(context: UserContext, circle_id: UUID, user_id: UUID) -> None:
    with track_access_changes(context, circle_id):
        access.require_circle_owner(context, circle_id)
        delete_user_memberships(context, circle_id, user_id)


def leave_circle(context: UserContext, circle_id: UUID) -> None:
    with track_access_changes(context, circle_id):
        delete_user_memberships(context, circle_id, context.user_id)
