"""What a service function receives: one open transaction and the values that go with it."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Connection

from bassinote.settings import Settings


@dataclass(frozen=True)
class Event:
    """A socket event, emitted to `session_ids` after the transaction commits."""

    name: str
    payload: dict[str, Any]
    session_ids: list[UUID]


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    child_id: UUID


class PushSender(Protocol):
    def send(self, context: "Context", user_id: UUID, message: PushMessage) -> None: ...

    def register_device(self, context: "Context", user_id: UUID, token: str) -> None: ...


@dataclass(frozen=True)
class Context:
    connection: Connection
    now: datetime
    settings: Settings
    push_sender: PushSender
    events: list[Event]


@dataclass(frozen=True)
class UserContext(Context):
    """A context whose session has been verified in this transaction."""

    user_id: UUID
    session_id: UUID
