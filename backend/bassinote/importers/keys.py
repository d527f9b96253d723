"""Keys that recognise a row in a later export.

A key comes from the source's own values, before any time zone or unit is applied, so it is the
same whichever answers the user gives. Keys are stored: a change to their input makes rows that
are already in a diary count as new.
"""

from collections import Counter
from datetime import datetime
from uuid import UUID, uuid5

from bassinote.importers.source import SourceEntry
from bassinote.importers.text import normalize_keyword

KEY_NAMESPACE = UUID("6f0c1d7e-52b4-4a57-9a55-3c0e8b1f42d9")


class RowKeyGenerator:
    """Gives the rows of one file distinct keys. Identical rows differ by their occurrence."""

    def __init__(self, source_name: str) -> None:
        self._source_name = source_name
        self._occurrence_counts: Counter[UUID] = Counter()

    def generate_key(self, row_id: UUID | str, entries: list[SourceEntry]) -> UUID:
        if isinstance(row_id, UUID):
            key = row_id
        else:
            identity = row_id or "\n".join(map(_serialize_entry, entries))
            key = uuid5(KEY_NAMESPACE, f"{self._source_name}\n{identity}")
        occurrence_index = self._occurrence_counts[key]
        self._occurrence_counts[key] += 1
        return uuid5(key, f"occurrence {occurrence_index}") if occurrence_index else key


def derive_entry_key(row_key: UUID, entry_index: int) -> UUID:
    """Return the key of one of the entries that a single row gives."""
    return uuid5(row_key, f"entry {entry_index}") if entry_index else row_key


def _serialize_entry(entry: SourceEntry) -> str:
    # Spreadsheets drop seconds and change spacing, so neither is part of a row's identity.
    # Feed minutes are left out because some sources derive them from those seconds.
    values = (
        entry.type,
        _serialize_time(entry.start),
        _serialize_time(entry.end),
        *(f"{name}={value}" for name, value in sorted(entry.data.items()) if name != "minutes"),
        *(f"{amount:g}{unit or ''}" for amount, unit in entry.volumes),
        entry.text,
    )
    return normalize_keyword("|".join(values))


def _serialize_time(timestamp: datetime | None) -> str:
    return timestamp.isoformat(timespec="minutes") if timestamp else ""
