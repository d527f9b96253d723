"""The children that an invite or a membership covers. In the API, an empty scope means all."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Table, select

from bassinote.context import Context
from bassinote.errors import InvalidInputError, NoAccessError
from bassinote.models import Role, children


def validate_scope(
    context: Context, circle_id: UUID, role: Role, child_ids: Collection[UUID]
) -> None:
    if role is Role.PARENT and not child_ids:
        raise InvalidInputError("childIds must not be empty for a parent.", field="childIds")
    if role is Role.OWNER and child_ids:
        raise InvalidInputError("childIds must be empty for an owner.", field="childIds")
    circle_child_ids = context.connection.scalars(
        select(children.c.id).where(children.c.circle_id == circle_id)
    )
    if not set(child_ids) <= set(circle_child_ids):
        raise NoAccessError


def get_scopes(
    context: Context, table: Table, link_table: Table, *conditions: ColumnElement[bool]
) -> defaultdict[UUID, list[UUID]]:
    """Map the id of each row of `table` that meets `conditions` to its ids in `link_table`."""
    rows = context.connection.execute(
        select(table.c.id, link_table.c.child_id)
        .select_from(table.join(link_table).join(children, children.c.id == link_table.c.child_id))
        .where(*conditions)
        .order_by(children.c.created_at, children.c.name, children.c.id)
    )
    child_ids_by_id = defaultdict(list)
    for row in rows:
        child_ids_by_id[row.id].append(row.child_id)
    return child_ids_by_id
