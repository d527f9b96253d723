from typing import Annotated
from uuid import UUID

from pydantic import Field

from bassinote import limits
from bassinote.models import Role
from bassinote.schemas.base import NoNul, ReplyModel, RequestModel
from bassinote.schemas.children import Child
from bassinote.schemas.shifts import Shift
from bassinote.schemas.users import User

CircleName = Annotated[str, Field(min_length=1, max_length=limits.CIRCLE_NAME_MAX_LENGTH), NoNul]


class CircleCreate(RequestModel):
    name: CircleName


class CircleUpdate(RequestModel):
    name: CircleName


class Circle(ReplyModel):
    id: UUID
    name: str
    role: Role = Field(description="The caller's strongest role in the circle.")


class Room(ReplyModel):
    id: UUID
    circle_id: UUID
    name: str
    sort_order: int


class Author(ReplyModel):
    id: UUID
    display_name: str | None = Field(description="Null for a deleted account.")


class CircleState(ReplyModel):
    """Everything but diary records that the caller may see."""

    sync_epoch: str
    user: User
    circles: list[Circle]
    rooms: list[Room]
    children: list[Child]
    shifts: list[Shift]
    authors: list[Author]
