"""Queues socket events in the transaction. The runtime emits them after the commit."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, select

from bassinote.context import Context, Event
from bassinote.models import memberships, sessions
from bassinote.services.access import child_grants

CIRCLES_CHANGED_EVENT = "circles:changed"

Payload = BaseModel | dict[str, Any]

SELECT_ACTIVE_SESSIONS = select(sessions.c.id).where(sessions.c.expires_at > bindparam("now"))
SELECT_USER_SESSIONS = SELECT_ACTIVE_SESSIONS.where(
    sessions.c.user_id.in_(bindparam("user_ids", expanding=True))
)
SELECT_CHILD_SESSIONS = SELECT_ACTIVE_SESSIONS.where(
    sessions.c.user_id.in_(
        select(child_grants.c.user_id).where(child_grants.c.child_id == bindparam("child_id"))
    )
)
SELECT_CIRCLE_USERS = select(memberships.c.user_id).where(
    memberships.c.circle_id == bindparam("circle_id")
)
SELECT_CHILDREN_USERS = select(child_grants.c.user_id).where(
    child_grants.c.child_id.in_(bindparam("child_ids", expanding=True))
)


def emit_to_sessions(
    context: Context, session_ids: Iterable[UUID], name: str, payload: Payload
) -> None:
    if isinstance(payload, BaseModel):
        payload = payload.model_dump(mode="json")
    context.events.append(Event(name, payload, list(session_ids)))


def emit_to_users(context: Context, user_ids: Iterable[UUID], name: str, payload: Payload) -> None:
    parameters = {"user_ids": list(set(user_ids)), "now": context.now}
    session_ids = context.connection.scalars(SELECT_USER_SESSIONS, parameters)
    emit_to_sessions(context, session_ids, name, payload)


def emit_to_child_viewers(context: Context, child_id: UUID, name: str, payload: Payload) -> None:
    parameters = {"child_id": child_id, "now": context.now}
    session_ids = context.connection.scalars(SELECT_CHILD_SESSIONS, parameters)
    emit_to_sessions(context, session_ids, name, payload)


def emit_child_changed(context: Context, child_id: UUID) -> None:
    """Tell the child's viewers to pull, after a change to too many records to emit each."""
    emit_to_child_viewers(context, child_id, "child:changed", {"childId": str(child_id)})


def emit_circles_changed(context: Context, user_ids: Iterable[UUID]) -> None:
    """Tell the users to fetch GET /circles again."""
    emit_to_users(context, user_ids, CIRCLES_CHANGED_EVENT, {})


def emit_circles_changed_for_circle(context: Context, circle_id: UUID) -> None:
    user_ids = context.connection.scalars(SELECT_CIRCLE_USERS, {"circle_id": circle_id})
    emit_circles_changed(context, user_ids)


def emit_circles_changed_for_children(context: Context, child_ids: Iterable[UUID]) -> None:
    user_ids = context.connection.scalars(SELECT_CHILDREN_USERS, {"child_ids": list(child_ids)})
    emit_circles_changed(context, user_ids)
