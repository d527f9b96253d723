"""A user's signed-in devices, and the notifications that wait for each."""

from uuid import UUID

from sqlalchemy import delete, select

from bassinote import limits
from bassinote.context import UserContext
from bassinote.errors import NoAccessError
from bassinote.models import notifications, sessions
from bassinote.schemas.account import Notification, SessionSummary
from bassinote.services.access import child_grants
from bassinote.services.sessions import end_sessions


def list_sessions(context: UserContext) -> list[SessionSummary]:
    is_current = (sessions.c.id == context.session_id).label("is_current")
    rows = context.connection.execute(
        select(sessions, is_current)
        .where(sessions.c.user_id == context.user_id, sessions.c.expires_at > context.now)
        .order_by(is_current.desc(), sessions.c.last_used_at.desc(), sessions.c.id)
    )
    return [SessionSummary.model_validate(row) for row in rows]


def end_own_session(context: UserContext, session_id: UUID) -> None:
    user_id = context.connection.scalar(
        select(sessions.c.user_id).where(sessions.c.id == session_id)
    )
    if user_id != context.user_id:
        raise NoAccessError
    end_sessions(context, [session_id])


def register_current_device(context: UserContext) -> None:
    """With no push vendor to issue one, a device's token is its session id."""
    context.push_sender.register_device(context, context.user_id, str(context.session_id))


def list_notifications(context: UserContext) -> list[Notification]:
    # Revocation deletes notifications, but cannot see one that is committed at the same moment.
    visible_child_ids = select(child_grants.c.child_id).where(
        child_grants.c.user_id == context.user_id
    )
    rows = context.connection.execute(
        select(notifications)
        .where(
            notifications.c.session_id == context.session_id,
            notifications.c.expires_at > context.now,
            notifications.c.child_id.in_(visible_child_ids),
        )
        .order_by(notifications.c.created_at, notifications.c.id)
        .limit(limits.PAGE_MAX_SIZE)
    )
    return [Notification.model_validate(row) for row in rows]


def acknowledge_notifications(context: UserContext, notification_ids: list[UUID]) -> None:
    context.connection.execute(
        delete(notifications).where(
            notifications.c.session_id == context.session_id,
            notifications.c.id.in_(notification_ids),
        )
    )
