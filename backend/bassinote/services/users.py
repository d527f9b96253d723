"""User records and their settings."""

from uuid import UUID

from sqlalchemy import bindparam, select, update

from bassinote.context import Context, UserContext
from bassinote.database import build_upsert
from bassinote.models import child_authors, users
from bassinote.schemas.users import User, UserUpdate
from bassinote.services import access, events

SELECT_USER = select(users).where(users.c.id == bindparam("user_id"))


def get_user(context: Context, user_id: UUID) -> User:
    return User.model_validate(context.connection.execute(SELECT_USER, {"user_id": user_id}).one())


def get_current_user(context: UserContext) -> User:
    return get_user(context, context.user_id)


def find_or_create_user(context: Context, email: str, language: str) -> UUID:
    context.connection.execute(
        build_upsert(context.connection, users).on_conflict_do_nothing(),
        {"email": email, "language": language, "created_at": context.now},
    )
    user_id: UUID = context.connection.execute(
        select(users.c.id).where(users.c.email == email)
    ).scalar_one()
    return user_id


def emit_author_changed(context: Context, user_id: UUID) -> None:
    """Send `circles:changed` to everyone whose device may hold the user's display name."""
    authored_child_ids = context.connection.scalars(
        select(child_authors.c.child_id).where(child_authors.c.user_id == user_id)
    ).all()
    visible_child_ids = access.get_roles_by_child_id(context, user_id)
    events.emit_circles_changed_for_children(context, {*authored_child_ids, *visible_child_ids})


def update_current_user(context: UserContext, request: UserUpdate) -> User:
    locked_row = context.connection.execute(
        SELECT_USER.with_for_update(key_share=True), {"user_id": context.user_id}
    ).one()
    values = request.model_dump(by_alias=False, exclude_none=True)
    values["notify_prefs"] = locked_row.notify_prefs | values.get("notify_prefs", {})
    context.connection.execute(update(users).where(users.c.id == context.user_id).values(values))

    if request.display_name not in {None, locked_row.display_name}:
        emit_author_changed(context, context.user_id)
    events.emit_circles_changed(context, [context.user_id])
    return get_current_user(context)
