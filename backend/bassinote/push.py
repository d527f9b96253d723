"""The production PushSender, which uses no vendor."""

from uuid import UUID, uuid4

from sqlalchemy import delete, insert

from bassinote.clock import format_instant
from bassinote.context import Context, PushMessage, UserContext
from bassinote.models import devices, notifications
from bassinote.services.events import emit_to_users


class StoredPushSender:
    """Stores each message and delivers it over the socket. The app fetches those it missed."""

    def send(self, context: Context, user_id: UUID, message: PushMessage) -> None:
        notification_id = uuid4()
        context.connection.execute(
            insert(notifications),
            {"id": notification_id, "user_id": user_id, "created_at": context.now, **vars(message)},
        )
        payload = {
            "id": str(notification_id),
            "title": message.title,
            "body": message.body,
            "childId": str(message.child_id),
            "createdAt": format_instant(context.now),
        }
        emit_to_users(context, [user_id], "notification:created", payload)

    def register_device(self, context: UserContext, user_id: UUID, token: str) -> None:
        context.connection.execute(
            delete(devices).where(devices.c.session_id == context.session_id)
        )
        context.connection.execute(
            insert(devices).values(
                session_id=context.session_id, user_id=user_id, token=token, created_at=context.now
            )
        )
