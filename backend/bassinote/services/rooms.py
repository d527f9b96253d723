"""Rooms, which group a circle's children and grant no access."""

from uuid import UUID

from sqlalchemy import delete, insert, select, update

from bassinote import limits
from bassinote.context import Context, UserContext
from bassinote.errors import InvalidInputError, LimitReachedError, NoAccessError
from bassinote.models import rooms
from bassinote.schemas.circles import Room
from bassinote.schemas.rooms import RoomCreate, RoomOrder, RoomUpdate
from bassinote.services import access, events
from bassinote.services.circle_state import SELECT_ROOMS


def list_rooms(context: Context, circle_id: UUID) -> list[Room]:
    statement = select(rooms).where(rooms.c.circle_id == circle_id)
    rows = context.connection.execute(statement.order_by(rooms.c.sort_order, rooms.c.id))
    return [Room.model_validate(row) for row in rows]


def begin_room_change(context: UserContext, circle_id: UUID) -> None:
    access.lock_circle(context, circle_id)
    access.require_circle_owner(context, circle_id)
    events.emit_circles_changed_for_circle(context, circle_id)


def get_visible_room(context: UserContext, room_id: UUID) -> Room:
    child_ids = list(access.get_roles_by_child_id(context, context.user_id))
    row = context.connection.execute(
        SELECT_ROOMS.where(rooms.c.id == room_id),
        {"user_id": context.user_id, "child_ids": child_ids},
    ).first()
    if row is None:
        raise NoAccessError
    return Room.model_validate(row)


def create_room(context: UserContext, request: RoomCreate) -> Room:
    begin_room_change(context, request.circle_id)
    existing_rooms = list_rooms(context, request.circle_id)
    if len(existing_rooms) >= limits.ROOMS_MAX_COUNT:
        raise LimitReachedError(f"A circle can hold at most {limits.ROOMS_MAX_COUNT} rooms.")

    sort_order = existing_rooms[-1].sort_order + 1 if existing_rooms else 0
    row = context.connection.execute(
        insert(rooms)
        .values(circle_id=request.circle_id, name=request.name, sort_order=sort_order)
        .returning(rooms)
    ).one()
    return Room.model_validate(row)


def rename_room(context: UserContext, room_id: UUID, request: RoomUpdate) -> Room:
    room = get_visible_room(context, room_id)
    begin_room_change(context, room.circle_id)
    context.connection.execute(update(rooms).where(rooms.c.id == room_id).values(name=request.name))
    return get_visible_room(context, room_id)


def delete_room(context: UserContext, room_id: UUID) -> None:
    """The foreign key leaves the room's children without a room."""
    begin_room_change(context, get_visible_room(context, room_id).circle_id)
    context.connection.execute(delete(rooms).where(rooms.c.id == room_id))


def reorder_rooms(context: UserContext, circle_id: UUID, request: RoomOrder) -> list[Room]:
    begin_room_change(context, circle_id)
    existing_ids = [room.id for room in list_rooms(context, circle_id)]
    if not set(request.room_ids) <= set(existing_ids):
        raise InvalidInputError("roomIds must identify rooms of this circle.", field="roomIds")

    ordered_ids = dict.fromkeys([*request.room_ids, *existing_ids])
    for sort_order, room_id in enumerate(ordered_ids):
        context.connection.execute(
            update(rooms).where(rooms.c.id == room_id).values(sort_order=sort_order)
        )
    return list_rooms(context, circle_id)
