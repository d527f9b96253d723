"""Shortcuts around sign-in codes and invites."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from bassinote.context import Context
from bassinote.models import Role, invites, users
from bassinote.schemas.users import SignInResult
from bassinote.services.access_changes import track_access_changes
from bassinote.services.circles import insert_membership
from bassinote.services.invites import get_open_invite
from bassinote.services.sessions import create_session
from bassinote.services.users import find_or_create_user


def sign_in_without_code(context: Context, email: str, display_name: str | None) -> SignInResult:
    user_id = find_or_create_user(context, email, "en")
    if display_name is not None:
        context.connection.execute(
            update(users).where(users.c.id == user_id).values(display_name=display_name)
        )
    return create_session(context, user_id, None)


def add_member(
    context: Context, circle_id: UUID, user_id: UUID, role: Role, child_ids: list[UUID]
) -> UUID:
    with track_access_changes(context, circle_id):
        return insert_membership(context, circle_id, user_id, role, child_ids)


def backdate_invite(context: Context, code: str, offset: timedelta) -> None:
    invite = get_open_invite(context, code)
    context.connection.execute(
        update(invites)
        .where(invites.c.id == invite.id)
        .values(created_at=invite.created_at - offset, expires_at=invite.expires_at - offset)
    )
