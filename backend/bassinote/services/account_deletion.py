"""Deleting an account. What the user logged stays with its circle, under an anonymous user row."""

import re
from uuid import UUID

from sqlalchemy import delete, select, update

from bassinote.context import UserContext
from bassinote.errors import InvalidInputError, LastOwnerError
from bassinote.i18n import translate
from bassinote.models import (
    Role,
    circles,
    home_notes,
    passkey_challenges,
    passkeys,
    sessions,
    sign_in_codes,
    users,
)
from bassinote.schemas.account import AccountDeletion, OwnerCandidate, SoleOwnedCircle
from bassinote.schemas.circles import CircleUpdate
from bassinote.schemas.members import Member, MembershipUpdate
from bassinote.services import access, members
from bassinote.services.circles import delete_circle, rename_circle
from bassinote.services.home_notes import home_note_store
from bassinote.services.revisions import lock_child
from bassinote.services.sessions import end_sessions
from bassinote.services.sign_in import compute_email_digest
from bassinote.services.users import emit_author_changed, get_current_user


def list_successors(context: UserContext, circle_id: UUID) -> list[Member] | None:
    """Return the circle's other members if the caller is its only owner, and otherwise None."""
    circle_members = members.list_members(context, circle_id)
    owner_ids = [member.user_id for member in circle_members if member.role is Role.OWNER]
    if owner_ids != [context.user_id]:
        return None
    return [member for member in circle_members if member.user_id != context.user_id]


def list_sole_owned_circles(context: UserContext) -> list[SoleOwnedCircle]:
    circle_ids = access.get_roles_by_circle_id(context, context.user_id)
    statement = select(circles).where(circles.c.id.in_(circle_ids))
    return [
        SoleOwnedCircle(
            id=circle.id,
            name=circle.name,
            candidates=[
                OwnerCandidate(
                    id=member.user_id,
                    display_name=member.display_name or member.email,
                    role=member.role,
                )
                for member in successors
            ],
        )
        for circle in context.connection.execute(
            statement.order_by(circles.c.created_at, circles.c.id)
        ).all()
        if (successors := list_successors(context, circle.id)) is not None
    ]


def promote_successor(context: UserContext, successors: list[Member], user_id: UUID) -> None:
    successor = next((member for member in successors if member.user_id == user_id), None)
    if successor is None:
        raise InvalidInputError("newOwnerId must be another member of the circle.", field="circles")
    members.update_membership(
        context, successor.memberships[0].id, MembershipUpdate(role=Role.OWNER)
    )


def withdraw_from_circle(
    context: UserContext, circle_id: UUID, new_owner_ids: dict[UUID, UUID | None]
) -> None:
    """A choice applies only to a circle with no other owner, so a stale one deletes nothing."""
    successors = list_successors(context, circle_id)
    if successors is not None:
        if circle_id not in new_owner_ids:
            raise LastOwnerError(field="circles")
        if (new_owner_id := new_owner_ids[circle_id]) is None:
            delete_circle(context, circle_id)
            return
        promote_successor(context, successors, new_owner_id)
    members.leave_circle(context, circle_id)


def anonymize_circle_names(context: UserContext) -> None:
    """Rename the user's own circles that bear their name, as the app's default name does."""
    user = get_current_user(context)
    if user.display_name is None:
        return
    # The optional "s" is the German genitive, which has no apostrophe.
    name_pattern = re.compile(rf"(?<!\w){re.escape(user.display_name)}s?(?!\w)", re.IGNORECASE)
    roles = access.get_roles_by_circle_id(context, user.id)
    for circle in context.connection.execute(select(circles).where(circles.c.id.in_(roles))).all():
        if roles[circle.id] is Role.OWNER and name_pattern.search(circle.name):
            neutral_name = translate(user.language, "circle.neutralName")
            rename_circle(context, circle.id, CircleUpdate(name=neutral_name))


def erase_home_note_texts(context: UserContext) -> None:
    """A dose given at home stays, since caregivers rely on it. A note without one goes whole."""
    statement = select(home_notes).where(
        home_notes.c.author_id == context.user_id, home_notes.c.deleted_at.is_(None)
    )
    rows = context.connection.execute(statement).all()
    for child_id in sorted({row.child_id for row in rows}):
        lock_child(context, child_id)
    for row in rows:
        deletion = {"deleted_at": context.now} if row.medication is None else {}
        home_note_store.update(context, row, {"text": "", **deletion})


def delete_credentials(context: UserContext) -> None:
    """Devices and their notifications go with their sessions."""
    session_ids = select(sessions.c.id).where(sessions.c.user_id == context.user_id)
    end_sessions(context, context.connection.scalars(session_ids).all())
    for table in (passkeys, passkey_challenges):
        context.connection.execute(delete(table).where(table.c.user_id == context.user_id))
    email_digest = compute_email_digest(context, get_current_user(context).email)
    context.connection.execute(
        delete(sign_in_codes).where(sign_in_codes.c.email_digest == email_digest)
    )


def delete_account(context: UserContext, request: AccountDeletion) -> None:
    circle_ids = sorted(access.get_roles_by_circle_id(context, context.user_id))
    for circle_id in circle_ids:
        access.lock_circle(context, circle_id)

    # The sessions end first, so that the user's own devices are not told of lost access.
    delete_credentials(context)
    emit_author_changed(context, context.user_id)
    erase_home_note_texts(context)
    anonymize_circle_names(context)
    new_owner_ids = {item.circle_id: item.new_owner_id for item in request.circles}
    for circle_id in circle_ids:
        withdraw_from_circle(context, circle_id, new_owner_ids)
    context.connection.execute(
        update(users)
        .where(users.c.id == context.user_id)
        .values(email=None, display_name=None, notify_prefs={}, deleted_at=context.now)
    )
