"""The records that make Today correct before a device has pulled a child's whole history."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Column,
    ColumnElement,
    CompoundSelect,
    Select,
    Table,
    bindparam,
    func,
    select,
    text,
    union,
)

from bassinote import limits
from bassinote.context import UserContext
from bassinote.models import EntryType, entries, handoffs, home_notes
from bassinote.models.base import UtcDateTime
from bassinote.models.diary import OPEN_SLEEP_CONDITION
from bassinote.schemas.sync import Records
from bassinote.services.access import Permission, require_child_permission

RECENT_PERIOD = timedelta(hours=48)

CHILD_ID = bindparam("child_id", type_=entries.c.child_id.type)
CUTOFF = bindparam("cutoff", type_=UtcDateTime)

IS_ENTRY = (entries.c.child_id == CHILD_ID) & entries.c.deleted_at.is_(None)
IS_HANDOFF = handoffs.c.child_id == CHILD_ID
IS_HOME_NOTE = (home_notes.c.child_id == CHILD_ID) & home_notes.c.deleted_at.is_(None)


def select_latest_ids(
    time_column: Column[Any], condition: ColumnElement[bool], count: int = limits.PAGE_MAX_SIZE
) -> Select[Any]:
    latest = select(time_column.table.c.id).where(condition).order_by(time_column.desc())
    return select(latest.limit(count).subquery().c.id)


def select_last_dose_ids(
    time_column: Column[Any], name: ColumnElement[str], condition: ColumnElement[bool]
) -> Select[Any]:
    rank = func.row_number().over(partition_by=name, order_by=time_column.desc())
    doses = select(time_column.table.c.id, rank.label("rank")).where(condition).subquery()
    return select(doses.c.id).where(doses.c.rank == 1)


def select_rows(table: Table, ids: CompoundSelect[Any]) -> Select[Any]:
    return select(table).where(table.c.id.in_(ids)).order_by(table.c.revision)


ENTRY_IDS = union(
    select_latest_ids(
        entries.c.occurred_at,
        IS_ENTRY & entries.c.type.in_(list(EntryType)) & (entries.c.occurred_at >= CUTOFF),
    ),
    select_latest_ids(entries.c.ended_at, IS_ENTRY & (entries.c.ended_at >= CUTOFF)),
    select_latest_ids(entries.c.ended_at, IS_ENTRY & entries.c.ended_at.is_not(None), 1),
    select(entries.c.id).where(entries.c.child_id == CHILD_ID, text(OPEN_SLEEP_CONDITION)),
    *(
        select_latest_ids(entries.c.occurred_at, IS_ENTRY & (entries.c.type == entry_type), 1)
        for entry_type in EntryType
    ),
    select_last_dose_ids(
        entries.c.occurred_at,
        entries.c.data["name"].as_string(),
        IS_ENTRY & (entries.c.type == EntryType.MED),
    ),
)
HANDOFF_IDS = union(
    select_latest_ids(handoffs.c.ended_at, IS_HANDOFF & (handoffs.c.ended_at >= CUTOFF)),
    select_latest_ids(
        handoffs.c.ended_at,
        IS_HANDOFF & handoffs.c.acknowledged_at.is_(None) & handoffs.c.note.is_not(None),
    ),
)
HOME_NOTE_IDS = union(
    select_latest_ids(
        home_notes.c.logged_at,
        IS_HOME_NOTE
        & ((home_notes.c.logged_at >= CUTOFF) | home_notes.c.acknowledged_at.is_(None)),
    ),
    select_last_dose_ids(
        home_notes.c.given_at,
        home_notes.c.medication["name"].as_string(),
        IS_HOME_NOTE & home_notes.c.given_at.is_not(None),
    ),
)
SELECT_RECENT_BY_TABLE_NAME = {
    entries.name: select_rows(entries, ENTRY_IDS),
    handoffs.name: select_rows(handoffs, HANDOFF_IDS),
    home_notes.name: select_rows(home_notes, HOME_NOTE_IDS),
}


def get_recent_records(context: UserContext, child_id: UUID) -> Records:
    require_child_permission(context, child_id, Permission.READ)
    parameters = {"child_id": child_id, "cutoff": context.now - RECENT_PERIOD}
    return Records.model_validate(
        {
            name: context.connection.execute(statement, parameters).all()
            for name, statement in SELECT_RECENT_BY_TABLE_NAME.items()
        }
    )
