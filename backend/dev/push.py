"""A push sender that also keeps its messages in memory."""

from uuid import UUID

from bassinote.context import Context, PushMessage
from bassinote.push import StoredPushSender


class RecordingPushSender(StoredPushSender):
    def __init__(self) -> None:
        self.messages: list[tuple[UUID, PushMessage]] = []

    def send(self, context: Context, user_id: UUID, message: PushMessage) -> None:
        super().send(context, user_id, message)
        self.messages.append((user_id, message))
