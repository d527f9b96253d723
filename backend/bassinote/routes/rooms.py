from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.circles import Room
from bassinote.schemas.rooms import RoomCreate, RoomOrder, RoomUpdate
from bassinote.services import rooms

router = APIRouter(tags=["rooms"])


@router.post("/rooms", status_code=201)
async def create_room(body: RoomCreate, caller: CallerDependency) -> Room:
    return await caller.write(rooms.create_room, body)


@router.patch("/rooms/{room_id}")
async def rename_room(room_id: UUID, body: RoomUpdate, caller: CallerDependency) -> Room:
    return await caller.write(rooms.rename_room, room_id, body)


@router.delete("/rooms/{room_id}", status_code=204)
async def delete_room(room_id: UUID, caller: CallerDependency) -> None:
    """The room's children stay in the circle, without a room."""
    await caller.write(rooms.delete_room, room_id)


@router.put("/circles/{circle_id}/room-order")
async def reorder_rooms(circle_id: UUID, body: RoomOrder, caller: CallerDependency) -> list[Room]:
    return await caller.write(rooms.reorder_rooms, circle_id, body)
