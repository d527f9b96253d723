from typing import Annotated
from uuid import UUID

from pydantic import Field

from bassinote import limits
from bassinote.models import Role
from bassinote.schemas.base import Instant, ReplyModel, RequestModel

ChildScope = Annotated[
    list[UUID],
    Field(
        max_length=limits.CHILDREN_MAX_COUNT,
        description="Empty means all children, present and future. It is never empty for a parent.",
    ),
]


class MembershipUpdate(RequestModel):
    """Omitted and null fields stay unchanged. Demoting an owner requires `childIds`."""

    role: Role | None = None
    child_ids: ChildScope | None = None


class Membership(ReplyModel):
    id: UUID
    circle_id: UUID
    user_id: UUID
    role: Role
    child_ids: ChildScope
    created_at: Instant


class Member(ReplyModel):
    user_id: UUID
    display_name: str | None = Field(description="Null until the user has chosen one.")
    email: str
    role: Role = Field(description="The strongest role among `memberships`.")
    memberships: list[Membership] = Field(description="Strongest role first.")
