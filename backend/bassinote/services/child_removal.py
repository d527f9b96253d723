"""Archiving a child, which keeps the diary, and erasing one, which does not."""

from uuid import UUID

from sqlalchemy import delete, update

from bassinote.context import UserContext
from bassinote.models import children
from bassinote.schemas.children import Child
from bassinote.services import access, events, revisions
from bassinote.services.access import Permission
from bassinote.services.access_changes import track_access_changes
from bassinote.services.children import build_child, get_child_row


def set_archived(context: UserContext, child_id: UUID, *, is_archived: bool) -> Child:
    role = revisions.begin_child_write(context, child_id, Permission.MANAGE)
    if is_archived != (get_child_row(context, child_id).archived_at is not None):
        context.connection.execute(
            update(children)
            .where(children.c.id == child_id)
            .values(archived_at=context.now if is_archived else None)
        )
        events.emit_circles_changed_for_children(context, [child_id])
    return build_child(get_child_row(context, child_id), role)


def erase_child(context: UserContext, child_id: UUID) -> None:
    """Delete the child. The foreign keys cascade to every record about it."""
    circle_id = access.get_circle_id(context, children, child_id)
    with track_access_changes(context, circle_id):
        access.require_child_permission(context, child_id, Permission.MANAGE)
        context.connection.execute(delete(children).where(children.c.id == child_id))
