from typing import Literal
from uuid import UUID

from pydantic import Field

from bassinote import limits
from bassinote.schemas.base import Instant, ReplyModel, RequestInstant, RequestModel


class ShiftCreate(RequestModel):
    client_id: UUID
    child_ids: list[UUID] = Field(min_length=1, max_length=limits.CHILDREN_MAX_COUNT)
    started_at: RequestInstant


class ShiftEnd(RequestModel):
    ended_at: RequestInstant


class Shift(ReplyModel):
    id: UUID
    client_id: UUID
    user_id: UUID
    child_ids: list[UUID] = Field(description="Limited to the children that the caller may see.")
    started_at: Instant
    ended_at: Instant | None
    state: Literal["active", "ended"]
