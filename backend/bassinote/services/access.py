"""Decides what a user may do with a child, for routes, events, notifications and exports."""

from collections import defaultdict
from collections.abc import Iterable
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import Select, Table, bindparam, exists, or_, select

from bassinote.context import Context, UserContext
from bassinote.errors import NoAccessError, RoleForbiddenError
from bassinote.models import Role, children, circles, membership_children, memberships


class Permission(Enum):
    READ = auto()
    LOG = auto()
    EDIT_SAFETY = auto()
    WRITE_HOME_NOTE = auto()
    EXPORT = auto()
    MANAGE = auto()


PERMISSIONS_BY_ROLE = {
    Role.OWNER: set(Permission),
    Role.HELPER: {Permission.READ, Permission.LOG},
    Role.PARENT: {
        Permission.READ,
        Permission.EDIT_SAFETY,
        Permission.WRITE_HOME_NOTE,
        Permission.EXPORT,
    },
}

# One row for each membership and each child that it covers. A user with several memberships can
# have several rows for one child.
child_grants = (
    select(
        memberships.c.user_id,
        memberships.c.circle_id,
        memberships.c.role,
        children.c.id.label("child_id"),
    )
    .join(children, children.c.circle_id == memberships.c.circle_id)
    .where(
        or_(
            memberships.c.has_all_children,
            exists().where(
                membership_children.c.membership_id == memberships.c.id,
                membership_children.c.child_id == children.c.id,
            ),
        )
    )
    .subquery("child_grants")
)

SELECT_ROLES_FOR_USER_AND_CHILD = select(child_grants.c.role).where(
    child_grants.c.user_id == bindparam("user_id"), child_grants.c.child_id == bindparam("child_id")
)
SELECT_CHILD_ROLES = select(child_grants.c.child_id, child_grants.c.role).where(
    child_grants.c.user_id == bindparam("user_id")
)
SELECT_USER_ROLES = select(child_grants.c.user_id, child_grants.c.role).where(
    child_grants.c.child_id == bindparam("child_id")
)
SELECT_CIRCLE_ROLES = select(memberships.c.circle_id, memberships.c.role).where(
    memberships.c.user_id == bindparam("user_id")
)
LOCK_CIRCLE = (
    select(circles.c.id)
    .where(circles.c.id == bindparam("circle_id"))
    .with_for_update(key_share=True)
)


def get_strongest_role(roles: Iterable[str]) -> Role | None:
    held_roles = set(roles)
    return next((role for role in Role if role in held_roles), None)


def group_strongest_roles(id_role_pairs: Iterable[tuple[UUID, str]]) -> dict[UUID, Role]:
    roles_by_id = defaultdict(list)
    for key, role_name in id_role_pairs:
        roles_by_id[key].append(role_name)
    return {key: role for key, roles in roles_by_id.items() if (role := get_strongest_role(roles))}


def has_permission(role: Role | None, permission: Permission) -> bool:
    return role is not None and permission in PERMISSIONS_BY_ROLE[role]


def require_permission(role: Role | None, permission: Permission) -> Role:
    if role is None:
        raise NoAccessError
    if not has_permission(role, permission):
        raise RoleForbiddenError
    return role


def get_child_role(context: Context, user_id: UUID, child_id: UUID) -> Role | None:
    parameters = {"user_id": user_id, "child_id": child_id}
    roles = context.connection.scalars(SELECT_ROLES_FOR_USER_AND_CHILD, parameters)
    return get_strongest_role(roles)


def require_child_permission(context: UserContext, child_id: UUID, permission: Permission) -> Role:
    """Return the caller's role for the child, or raise NoAccessError or RoleForbiddenError."""
    return require_permission(get_child_role(context, context.user_id, child_id), permission)


def get_roles_by_child_id(context: Context, user_id: UUID) -> dict[UUID, Role]:
    """Return every child that the user may see, archived ones included."""
    rows = context.connection.execute(SELECT_CHILD_ROLES, {"user_id": user_id})
    return group_strongest_roles((row.child_id, row.role) for row in rows)


def get_roles_by_user_id(context: Context, child_id: UUID) -> dict[UUID, Role]:
    """Return every user who may see the child."""
    rows = context.connection.execute(SELECT_USER_ROLES, {"child_id": child_id})
    return group_strongest_roles((row.user_id, row.role) for row in rows)


def get_roles_by_circle_id(context: Context, user_id: UUID) -> dict[UUID, Role]:
    rows = context.connection.execute(SELECT_CIRCLE_ROLES, {"user_id": user_id})
    return group_strongest_roles((row.circle_id, row.role) for row in rows)


def get_circle_role(context: UserContext, circle_id: UUID) -> Role | None:
    return get_roles_by_circle_id(context, context.user_id).get(circle_id)


def require_circle_owner(context: UserContext, circle_id: UUID) -> None:
    require_permission(get_circle_role(context, circle_id), Permission.MANAGE)


def select_owner_ids(circle_id: UUID) -> Select[UUID]:
    return select(memberships.c.user_id).where(
        memberships.c.circle_id == circle_id, memberships.c.role == Role.OWNER
    )


def get_circle_id(context: Context, table: Table, row_id: UUID) -> UUID:
    """Return the circle of a row of `table`, without authorizing, or raise NoAccessError."""
    statement = select(table.c.circle_id).where(table.c.id == row_id)
    circle_id: UUID | None = context.connection.scalar(statement)
    if circle_id is None:
        raise NoAccessError
    return circle_id


def lock_circle(context: Context, circle_id: UUID) -> None:
    """Serialize changes to the circle's members, rooms and children until the commit.

    A transaction that also locks children locks the circle first.
    """
    context.connection.execute(LOCK_CIRCLE, {"circle_id": circle_id})
