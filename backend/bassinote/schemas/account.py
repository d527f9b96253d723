from typing import Annotated
from uuid import UUID

from pydantic import Field

from bassinote import limits
from bassinote.models import Role
from bassinote.schemas.base import Instant, ReplyModel, RequestModel


class SessionSummary(ReplyModel):
    id: UUID
    device_name: str | None
    created_at: Instant
    last_used_at: Instant
    is_current: bool


class Notification(ReplyModel):
    id: UUID
    child_id: UUID
    title: str
    body: str
    created_at: Instant


class NotificationAcknowledgement(RequestModel):
    ids: Annotated[list[UUID], Field(max_length=limits.PAGE_MAX_SIZE)]


class OwnerCandidate(ReplyModel):
    id: UUID
    display_name: str
    role: Role


class SoleOwnedCircle(ReplyModel):
    id: UUID
    name: str
    candidates: list[OwnerCandidate]


class CircleSuccession(RequestModel):
    """`newOwnerId` is required, and null deletes the circle."""

    circle_id: UUID
    new_owner_id: UUID | None


class AccountDeletion(RequestModel):
    """`circles` has one item for each circle that has no other owner."""

    circles: list[CircleSuccession] = Field(default=[], max_length=limits.PAGE_MAX_SIZE)
