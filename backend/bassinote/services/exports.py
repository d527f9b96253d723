"""Writes a child's whole diary as CSV."""

import csv
import io
from collections.abc import Iterator
from datetime import datetime, tzinfo
from operator import itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import select

from bassinote.context import Context, UserContext
from bassinote.export_format import Column, escape_cell
from bassinote.models import entries, handoffs, home_notes, users
from bassinote.services.access import Permission, require_child_permission

FORMER_CAREGIVER = "Former caregiver"
COLUMNS_BY_DATA_FIELD = {
    "kind": Column.FEED_KIND,
    "amountMl": Column.AMOUNT_ML,
    "minutes": Column.MINUTES,
    "milkType": Column.MILK_TYPE,
    "wet": Column.WET,
    "dirty": Column.DIRTY,
    "level": Column.MOOD,
    "name": Column.MEDICINE,
    "dose": Column.DOSE,
    "text": Column.TEXT,
}

Record = dict[Column, Any]


def export_diary(context: UserContext, child_id: UUID, time_zone: tzinfo) -> bytes:
    """Return every entry, handoff and home note, oldest first, with times in `time_zone`."""
    require_child_permission(context, child_id, Permission.EXPORT)
    records = [
        *iterate_entries(context, child_id),
        *iterate_handoffs(context, child_id),
        *iterate_home_notes(context, child_id),
    ]
    output = io.StringIO()
    writer = csv.DictWriter(output, list(Column))
    writer.writeheader()
    writer.writerows(
        {column: format_cell(value, time_zone) for column, value in record.items()}
        for record in sorted(records, key=itemgetter(Column.START))
    )
    # Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
    return output.getvalue().encode("utf-8-sig")


def format_cell(value: object, time_zone: tzinfo) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "yes" if value else "no"
        case float():
            return repr(value).removesuffix(".0")
        case datetime():
            # Spreadsheets leave this spelling as text, so saving the file keeps its offset.
            return value.astimezone(time_zone).isoformat(timespec="milliseconds")
        case _:
            return escape_cell(str(value))


def iterate_entries(context: Context, child_id: UUID) -> Iterator[Record]:
    rows = context.connection.execute(
        select(
            *entries.c["id", "import_key", "type", "occurred_at", "ended_at", "data"],
            entries.c.imported_author_name,
            users.c.display_name,
        )
        .join(users, users.c.id == entries.c.author_id)
        .where(entries.c.child_id == child_id, entries.c.deleted_at.is_(None))
        .order_by(entries.c.revision)
    )
    for row in rows:
        yield {
            Column.TYPE: row.type,
            Column.START: row.occurred_at,
            Column.END: row.ended_at,
            **{COLUMNS_BY_DATA_FIELD[field]: value for field, value in row.data.items()},
            Column.AUTHOR: row.imported_author_name or row.display_name or FORMER_CAREGIVER,
            # An imported entry keeps one identity, however many diaries it passes through.
            Column.ID: row.import_key or row.id,
        }


def iterate_handoffs(context: Context, child_id: UUID) -> Iterator[Record]:
    rows = context.connection.execute(
        select(handoffs, users.c.display_name)
        .join(users, users.c.id == handoffs.c.from_user_id)
        .where(handoffs.c.child_id == child_id)
    )
    for row in rows:
        yield {
            Column.TYPE: "handoff",
            Column.START: row.ended_at,
            Column.TEXT: row.note,
            Column.AUTHOR: row.display_name or FORMER_CAREGIVER,
            Column.ID: row.id,
        }


def iterate_home_notes(context: Context, child_id: UUID) -> Iterator[Record]:
    rows = context.connection.execute(
        select(home_notes, users.c.display_name)
        .join(users, users.c.id == home_notes.c.author_id)
        .where(home_notes.c.child_id == child_id, home_notes.c.deleted_at.is_(None))
    )
    for row in rows:
        medication = row.medication or {}
        yield {
            Column.TYPE: "home note",
            Column.START: row.logged_at,
            Column.MEDICINE: medication.get("name"),
            Column.DOSE: medication.get("dose"),
            Column.GIVEN_AT: row.given_at,
            Column.TEXT: row.text,
            Column.AUTHOR: row.display_name or FORMER_CAREGIVER,
            Column.ID: row.id,
        }
