"""Per-child revisions, which order the changes that a pull returns.

A writer holds the child's row lock from before it allocates a revision until it commits. Revisions
therefore become visible in ascending order, and a cursor never skips a late commit.
"""

from uuid import UUID

from sqlalchemy import bindparam, insert, select, update

from bassinote.context import Context, UserContext
from bassinote.errors import NoAccessError
from bassinote.models import Role, child_authors, children
from bassinote.services.access import Permission, require_child_permission
from bassinote.services.events import emit_circles_changed_for_children

LOCK_CHILD = (
    select(children.c.id)
    .where(children.c.id == bindparam("child_id"))
    .with_for_update(key_share=True)
)
ADVANCE_REVISION = (
    update(children)
    .where(children.c.id == bindparam("child_id"))
    .values(revision=children.c.revision + bindparam("count"))
    .returning(children.c.revision)
)
SELECT_CHILD_AUTHOR = select(child_authors.c.user_id).where(
    child_authors.c.child_id == bindparam("child_id"),
    child_authors.c.user_id == bindparam("user_id"),
)


def lock_child(context: Context, child_id: UUID) -> None:
    """Serialize writes to the child until the commit. Lock several children in id order."""
    if context.connection.scalar(LOCK_CHILD, {"child_id": child_id}) is None:
        raise NoAccessError


def register_author(context: UserContext, child_id: UUID) -> None:
    """Make the caller's name visible to the child's viewers. Requires the child's lock."""
    parameters = {"child_id": child_id, "user_id": context.user_id}
    if context.connection.scalar(SELECT_CHILD_AUTHOR, parameters) is None:
        context.connection.execute(insert(child_authors), parameters)
        emit_circles_changed_for_children(context, [child_id])


def begin_child_write(context: UserContext, child_id: UUID, permission: Permission) -> Role:
    """Authorize the caller, lock the child and register the caller as one of its authors."""
    role = require_child_permission(context, child_id, permission)
    lock_child(context, child_id)
    register_author(context, child_id)
    return role


def allocate_revisions(context: Context, child_id: UUID, count: int = 1) -> range:
    parameters = {"child_id": child_id, "count": count}
    last_revision = context.connection.execute(ADVANCE_REVISION, parameters).scalar_one()
    return range(last_revision - count + 1, last_revision + 1)
