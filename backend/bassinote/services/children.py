"""Child profiles."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, func, insert, select, update

from bassinote import limits
from bassinote.context import Context, UserContext
from bassinote.database import AnyRow
from bassinote.errors import InvalidInputError, LimitReachedError, ProfileConflictError
from bassinote.models import Role, children, rooms
from bassinote.schemas.children import Child, ChildCreate, ChildUpdate
from bassinote.services import access, events, revisions
from bassinote.services.access import Permission

SAFETY_FIELDS = {"allergies", "instructions", "safety_notes", "medications", "contacts"}
# A birth date has no time zone, so it is in the future only if it is in every zone.
MAX_UTC_OFFSET = timedelta(hours=14)

SELECT_CHILD = select(children).where(children.c.id == bindparam("child_id"))


def build_child(row: AnyRow, role: Role) -> Child:
    return Child.model_validate({**row._asdict(), "role": role})


def get_child_row(context: Context, child_id: UUID) -> AnyRow:
    return context.connection.execute(SELECT_CHILD, {"child_id": child_id}).one()


def validate_birth_date(context: Context, birth_date: date | None) -> None:
    if birth_date is not None and birth_date > (context.now + MAX_UTC_OFFSET).date():
        raise InvalidInputError("birthDate must not be in the future.", field="birthDate")


def validate_room(context: Context, circle_id: UUID, room_id: UUID | None) -> None:
    if room_id is None:
        return
    statement = select(rooms.c.id).where(rooms.c.id == room_id, rooms.c.circle_id == circle_id)
    if context.connection.scalar(statement) is None:
        raise InvalidInputError("roomId must identify a room of the same circle.", field="roomId")


def create_child(context: UserContext, request: ChildCreate) -> Child:
    access.lock_circle(context, request.circle_id)
    access.require_circle_owner(context, request.circle_id)
    validate_birth_date(context, request.birth_date)
    validate_room(context, request.circle_id, request.room_id)
    child_count = context.connection.execute(
        select(func.count()).where(children.c.circle_id == request.circle_id)
    ).scalar_one()
    if child_count >= limits.CHILDREN_MAX_COUNT:
        raise LimitReachedError(f"A circle can hold at most {limits.CHILDREN_MAX_COUNT} children.")

    values = request.model_dump(by_alias=False) | {"created_at": context.now}
    if any(values[name] for name in SAFETY_FIELDS):
        values |= {"safety_updated_by": context.user_id, "safety_updated_at": context.now}
    row = context.connection.execute(insert(children).returning(children), values).one()
    # Registering the first author also sends `circles:changed` to the new child's viewers.
    revisions.register_author(context, row.id)
    return build_child(row, Role.OWNER)


def extract_requested_values(request: ChildUpdate) -> dict[str, Any]:
    values = request.model_dump(by_alias=False, exclude_none=True, exclude={"base_version"})
    if "room_id" in request.model_fields_set:
        values["room_id"] = request.room_id
    return values


def check_conflicts(row: AnyRow, changes: dict[str, Any], base_version: int | None) -> None:
    if base_version is None:
        return
    for name in changes:
        # A baseVersion above the stored version was read before a backup was restored.
        if row.field_versions.get(name, 1) > base_version or base_version > row.version:
            raise ProfileConflictError(field=to_camel(name))


def update_child(context: UserContext, child_id: UUID, request: ChildUpdate) -> Child:
    values = extract_requested_values(request)
    permission = Permission.EDIT_SAFETY if values.keys() <= SAFETY_FIELDS else Permission.MANAGE
    role = revisions.begin_child_write(context, child_id, permission)
    if request.base_version is None and SAFETY_FIELDS & values.keys():
        raise InvalidInputError("baseVersion is required for safety fields.", field="baseVersion")

    row = get_child_row(context, child_id)
    validate_birth_date(context, request.birth_date)
    validate_room(context, row.circle_id, request.room_id)
    changes = {name: value for name, value in values.items() if value != getattr(row, name)}
    if not changes:
        return build_child(row, role)
    check_conflicts(row, changes, request.base_version)

    version = row.version + 1
    field_versions = row.field_versions | dict.fromkeys(changes, version)
    if SAFETY_FIELDS & changes.keys():
        changes |= {"safety_updated_by": context.user_id, "safety_updated_at": context.now}
    updated_row = context.connection.execute(
        update(children)
        .where(children.c.id == child_id)
        .values(**changes, version=version, field_versions=field_versions)
        .returning(children)
    ).one()
    events.emit_circles_changed_for_children(context, [child_id])
    return build_child(updated_row, role)
