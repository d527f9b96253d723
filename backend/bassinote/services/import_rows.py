"""Passes a file's entries to the database as one JSON parameter.

Binding them row by row would run Python for each row while the write lock is held, and every
row would wait for the interpreter lock. This way the transaction is only the database's own work.
"""

import json
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    CTE,
    JSON,
    ColumnElement,
    Connection,
    Text,
    cast,
    column,
    func,
    literal,
    select,
    type_coerce,
)

from bassinote.importers.parser import ParsedEntry
from bassinote.models import entries
from bassinote.models.base import UtcDateTime

# The order of the values in each encoded row. `revision` holds the row's index.
ENCODED_COLUMNS = (
    entries.c.id,
    entries.c.import_key,
    entries.c.type,
    entries.c.occurred_at,
    entries.c.ended_at,
    entries.c.data,
    entries.c.imported_author_name,
    entries.c.revision,
)


def encode_entries(parsed_entries: Sequence[ParsedEntry]) -> str:
    # Consecutive ids are adjacent in their indexes. Random ones would rewrite a page for each row.
    first_id = uuid4().int
    rows = [
        (
            UUID(int=first_id + index).hex,
            entry.key.hex,
            entry.values.type,
            _encode_instant(entry.values.occurred_at),
            _encode_instant(entry.values.ended_at),
            json.dumps(entry.values.data, ensure_ascii=False),
            entry.author_name,
            index,
        )
        for index, entry in enumerate(parsed_entries)
    ]
    return json.dumps(rows, ensure_ascii=False)


def _encode_instant(instant: datetime | None) -> str | None:
    """Return a UTC instant in the format in which SQLAlchemy stores one on SQLite."""
    return instant.replace(tzinfo=None).isoformat(" ", "microseconds") if instant else None


def select_encoded_rows(connection: Connection, encoded_entries: str) -> CTE:
    """Select the result of `encode_entries`, with the names of ENCODED_COLUMNS."""
    is_sqlite = connection.dialect.name == "sqlite"
    document = literal(encoded_entries, Text)
    elements = (
        func.json_each(document) if is_sqlite else func.json_array_elements(cast(document, JSON))
    )
    row = elements.table_valued(column("value", JSON)).c.value

    values: list[ColumnElement[Any]] = []
    for index, target in enumerate(ENCODED_COLUMNS):
        text = row[index].as_string()
        if is_sqlite:
            # SQLite stores all of these types as the values that they already are.
            values.append(type_coerce(text, target.type).label(target.name))
        else:
            suffix = "Z" if isinstance(target.type, UtcDateTime) else ""
            values.append(cast(text.concat(suffix), target.type).label(target.name))
    # Without MATERIALIZED, a value is extracted again for each expression that uses it.
    return select(*values).cte("file_rows").prefix_with("MATERIALIZED")
