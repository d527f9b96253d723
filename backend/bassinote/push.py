"""The production PushSender, which uses no vendor."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import insert, select

from bassinote.context import Context, PushMessage
from bassinote.database import build_upsert
from bassinote.models import devices, notifications
from bassinote.services.events import emit_to_users

NOTIFICATION_LIFETIME = timedelta(hours=24)


class StoredPushSender:
    """Announces a message on the socket, and keeps it for each device until that one has it."""

    def send(self, context: Context, user_id: UUID, message: PushMessage) -> None:
        values = {
            **vars(message),
            "user_id": user_id,
            "created_at": context.now,
            "expires_at": context.now + NOTIFICATION_LIFETIME,
        }
        session_ids = context.connection.scalars(
            select(devices.c.session_id).where(devices.c.user_id == user_id)
        ).all()
        for session_id in session_ids:
            context.connection.execute(insert(notifications), {**values, "session_id": session_id})
        payload = {"title": message.title, "body": message.body, "childId": str(message.child_id)}
        emit_to_users(context, [user_id], "notification:created", payload)

    def register_device(self, context: Context, user_id: UUID, token: str) -> None:
        """`token` is a session id, so a registration ends with its session."""
        context.connection.execute(
            build_upsert(context.connection, devices).on_conflict_do_nothing(),
            {"session_id": UUID(token), "user_id": user_id, "created_at": context.now},
        )
