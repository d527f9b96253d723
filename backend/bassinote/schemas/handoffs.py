from uuid import UUID

from pydantic import Field, computed_field

from bassinote import limits
from bassinote.schemas.base import Instant, ReplyModel, RequestInstant, RequestModel
from bassinote.schemas.entries import NoteText


class HandoffCreate(RequestModel):
    client_id: UUID
    shift_id: UUID = Field(description="The shift's id or clientId.")
    ended_at: RequestInstant
    notes_by_child_id: dict[UUID, NoteText | None] = Field(
        default_factory=dict, max_length=limits.CHILDREN_MAX_COUNT
    )


class HandoffSummary(ReplyModel):
    """Holds no counts: the app derives them, so that late and deleted entries are reflected."""

    started_at: Instant
    ended_at: Instant
    open_sleep_started_at: Instant | None


class Handoff(ReplyModel):
    id: UUID
    client_id: UUID
    shift_id: UUID
    child_id: UUID
    from_user_id: UUID
    note: str | None
    acknowledged_by: UUID | None
    acknowledged_at: Instant | None
    created_at: Instant
    revision: int

    started_at: Instant = Field(exclude=True)
    ended_at: Instant = Field(exclude=True)
    open_sleep_started_at: Instant | None = Field(exclude=True)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def summary(self) -> HandoffSummary:
        return HandoffSummary.model_validate(self)
