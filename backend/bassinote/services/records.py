"""Storage of the record types that devices sync: entries, handoffs and home notes."""

from collections.abc import Mapping
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import Table, bindparam, insert, or_, select, update

from bassinote.context import Context, UserContext
from bassinote.database import AnyRow
from bassinote.errors import ClientIdConflictError, NoAccessError, RoleForbiddenError
from bassinote.models import Role
from bassinote.schemas.base import ReplyModel
from bassinote.services.access import Permission
from bassinote.services.events import emit_to_child_viewers
from bassinote.services.revisions import allocate_revisions, begin_child_write

Reply = TypeVar("Reply", bound=ReplyModel)


class RecordStore(Generic[Reply]):
    """Gives every change its own revision and queues its `<event_prefix>:<change>` event."""

    def __init__(self, table: Table, reply_model: type[Reply], event_prefix: str) -> None:
        self.reply_model = reply_model
        self.event_prefix = event_prefix
        record_id = bindparam("record_id", type_=table.c.id.type)
        self._insert = insert(table).returning(table)
        self._update = update(table).where(table.c.id == record_id).returning(table)
        self._select_by_id = select(table).where(table.c.id == record_id)
        self._select_by_client_id = select(table).where(table.c.client_id == record_id)
        # Clients choose clientId, so a match on id takes precedence.
        self._select_identities = (
            select(table.c.id, table.c.child_id)
            .where(or_(table.c.id == record_id, table.c.client_id == record_id))
            .order_by((table.c.id == record_id).desc())
        )

    def find_identities(self, context: Context, record_id: UUID) -> list[AnyRow]:
        """Return `id` and `child_id` of the records whose id or clientId is `record_id`."""
        return list(context.connection.execute(self._select_identities, {"record_id": record_id}))

    def get_for_write(
        self, context: UserContext, record_id: UUID, permission: Permission
    ) -> tuple[AnyRow, Role]:
        """Resolve an id or clientId, lock the record's child, and return the record as locked."""
        identities = self.find_identities(context, record_id)
        if not identities:
            raise NoAccessError
        role = begin_child_write(context, identities[0].child_id, permission)
        row = context.connection.execute(self._select_by_id, {"record_id": identities[0].id}).one()
        return row, role

    def find_duplicate(self, context: UserContext, client_id: UUID, child_id: UUID) -> Reply | None:
        """Return the record that an earlier attempt of the same request created."""
        parameters = {"record_id": client_id}
        row = context.connection.execute(self._select_by_client_id, parameters).first()
        if row is None:
            return None
        if row.author_id != context.user_id or row.child_id != child_id:
            raise ClientIdConflictError(field="clientId")
        return self.reply_model.model_validate(row)

    def insert(self, context: Context, child_id: UUID, values: Mapping[str, Any]) -> Reply:
        (revision,) = allocate_revisions(context, child_id)
        parameters = {
            **values,
            "child_id": child_id,
            "created_at": context.now,
            "revision": revision,
        }
        row = context.connection.execute(self._insert, parameters).one()
        return self._emit_change(context, row, "created")

    def update(self, context: Context, row: AnyRow, values: Mapping[str, Any]) -> Reply:
        """Write `values`. If the row already holds them, its revision stays and nothing is sent."""
        if all(getattr(row, name) == value for name, value in values.items()):
            return self.reply_model.model_validate(row)
        (revision,) = allocate_revisions(context, row.child_id)
        parameters = {**values, "record_id": row.id, "revision": revision}
        updated_row = context.connection.execute(self._update, parameters).one()
        change = "deleted" if "deleted_at" in values else "updated"
        return self._emit_change(context, updated_row, change)

    def acknowledge(self, context: UserContext, row: AnyRow, sender_id: UUID) -> Reply:
        """Record the first caregiver other than the sender who has read a handoff or home note."""
        if sender_id == context.user_id:
            raise RoleForbiddenError("The sender of a note cannot acknowledge it.")
        if row.acknowledged_at is not None:
            return self.reply_model.model_validate(row)
        values = {"acknowledged_by": context.user_id, "acknowledged_at": context.now}
        return self.update(context, row, values)

    def _emit_change(self, context: Context, row: AnyRow, change: str) -> Reply:
        # On a row, each camelCase alias is first looked up as an attribute, and fails slowly.
        reply = self.reply_model.model_validate(row._asdict())
        emit_to_child_viewers(context, row.child_id, f"{self.event_prefix}:{change}", reply)
        return reply
