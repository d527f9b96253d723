from typing import Annotated
from uuid import UUID

from pydantic import Field

from bassinote import limits
from bassinote.schemas.base import NoNul, RequestModel

RoomName = Annotated[str, Field(min_length=1, max_length=limits.ROOM_NAME_MAX_LENGTH), NoNul]


class RoomCreate(RequestModel):
    circle_id: UUID
    name: RoomName


class RoomUpdate(RequestModel):
    name: RoomName


class RoomOrder(RequestModel):
    room_ids: list[UUID] = Field(
        max_length=limits.ROOMS_MAX_COUNT,
        description="Rooms that are not listed follow, in their previous order.",
    )
