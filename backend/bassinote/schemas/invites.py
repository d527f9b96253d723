from typing import Literal
from uuid import UUID

from pydantic import Field

from bassinote.schemas.base import Instant, ReplyModel, RequestModel
from bassinote.schemas.members import ChildScope

CODE_INPUT_MAX_LENGTH = 200

InviteRole = Literal["helper", "parent"]


class InviteCreate(RequestModel):
    circle_id: UUID
    role: InviteRole
    # No default, so that all children is always an explicit choice.
    child_ids: ChildScope


class InviteRedemption(RequestModel):
    code: str = Field(
        max_length=CODE_INPUT_MAX_LENGTH,
        description="Letter case, whitespace and hyphens are ignored.",
    )


class Invite(ReplyModel):
    id: UUID
    code: str
    circle_id: UUID
    role: InviteRole
    child_ids: ChildScope
    state: Literal["open"]
    created_at: Instant
    expires_at: Instant
