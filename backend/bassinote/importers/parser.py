"""The package's entry point: `parse_file`."""

from dataclasses import dataclass, field, replace
from datetime import datetime, tzinfo
from uuid import UUID

from bassinote.importers.children import group_rows_by_child
from bassinote.importers.conversion import DiaryValues, convert_entry
from bassinote.importers.dates import DateOrder
from bassinote.importers.errors import (
    AmbiguousDateError,
    AnswersNeededError,
    RowSkippedError,
    SkipReason,
)
from bassinote.importers.keys import RowKeyGenerator, derive_entry_key
from bassinote.importers.quantities import VolumeUnit
from bassinote.importers.reader import Table, check_row_count, read_table
from bassinote.importers.row import Row
from bassinote.importers.source import SourceEntry, SourceName
from bassinote.importers.sources import SOURCES
from bassinote.importers.text import normalize_keyword
from bassinote.limits import DISPLAY_NAME_MAX_LENGTH

QUOTED_VALUE_MAX_LENGTH = 60


@dataclass(frozen=True)
class ParseOptions:
    """Answers to what a file may not say. Each applies only where the file is silent."""

    time_zone: tzinfo
    unit: VolumeUnit | None = None
    date_order: DateOrder | None = None
    child_name: str | None = None


@dataclass(frozen=True, slots=True)
class ParsedEntry:
    key: UUID
    values: DiaryValues
    author_name: str | None


@dataclass(frozen=True, slots=True)
class SkippedRow:
    line: int
    reason: SkipReason
    value: str | None


@dataclass
class ParsedFile:
    source: SourceName
    row_count: int
    other_child_row_count: int
    entries: list[ParsedEntry] = field(default_factory=list)
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    uses_time_zone: bool = False
    uses_unit: bool = False


def parse_file(content: bytes, options: ParseOptions, now: datetime) -> ParsedFile:
    """Parse an export. Raises FileRefusedError, also when `options` lacks a needed answer."""
    table = read_table(content, SOURCES, options.date_order)
    rows, child_choices = _select_child_rows(table, options.child_name)
    parsed_file = ParsedFile(table.source.name, len(table.rows), len(table.rows) - len(rows))
    ambiguous_date = None
    try:
        _parse_rows(parsed_file, table, rows, options, now)
    except AmbiguousDateError as error:
        ambiguous_date = error.value
        # The file is refused below. A provisional order reveals whether a unit is needed too.
        provisional_rows = [replace(row, date_order="dayFirst") for row in rows]
        _parse_rows(parsed_file, table, provisional_rows, options, now)

    needs_unit = parsed_file.uses_unit and options.unit is None
    if child_choices or needs_unit or ambiguous_date:
        raise AnswersNeededError(child_choices, needs_unit, ambiguous_date)
    check_row_count(len(parsed_file.entries))
    return parsed_file


def _parse_rows(
    parsed_file: ParsedFile, table: Table, rows: list[Row], options: ParseOptions, now: datetime
) -> None:
    """Add each of `rows` to `parsed_file`, as entries or as a skipped row."""
    key_generator = RowKeyGenerator(table.source.name)
    for row in rows:
        try:
            source_entries = _parse_row(table, row)
            parsed_file.uses_time_zone |= any(map(_lacks_time_zone, source_entries))
            parsed_file.uses_unit |= any(map(_lacks_unit, source_entries))
            row_key = key_generator.generate_key(table.source.get_row_id(row), source_entries)
            row_values = _convert_entries(source_entries, options, now)
        except RowSkippedError as error:
            value = error.value and error.value[:QUOTED_VALUE_MAX_LENGTH]
            parsed_file.skipped_rows.append(SkippedRow(row.line_number, error.reason, value))
        else:
            author_name = table.source.get_author_name(row)[:DISPLAY_NAME_MAX_LENGTH] or None
            parsed_file.entries += (
                ParsedEntry(derive_entry_key(row_key, index), values, author_name)
                for index, values in enumerate(row_values)
            )


def _select_child_rows(table: Table, child_name: str | None) -> tuple[list[Row], list[str]]:
    """Return the chosen child's rows; or, while the choice is open, all rows and the names."""
    rows_by_name, unnamed_rows = group_rows_by_child(table)
    if len(rows_by_name) <= 1:
        return table.rows, []
    for name, rows in rows_by_name.items():
        if normalize_keyword(name) == normalize_keyword(child_name or ""):
            return sorted(rows + unnamed_rows, key=lambda row: row.line_number), []
    return table.rows, sorted(rows_by_name)


def _parse_row(table: Table, row: Row) -> list[SourceEntry]:
    # An unquoted delimiter shifts every later cell, so none of the row's values can be trusted.
    if extra_text := "".join(row.cells[table.column_count :]).strip():
        raise RowSkippedError(SkipReason.EXTRA_CELLS, extra_text)
    if "\0" in "".join(row.cells):
        raise RowSkippedError(SkipReason.INVALID_TEXT)
    return table.source.parse_row(row)


def _convert_entries(
    entries: list[SourceEntry], options: ParseOptions, now: datetime
) -> list[DiaryValues]:
    # A result that depends on this default unit is never returned: `parse_file` asks for the unit.
    unit = options.unit or "ml"
    return [
        values for entry in entries for values in convert_entry(entry, options.time_zone, unit, now)
    ]


def _lacks_time_zone(entry: SourceEntry) -> bool:
    return entry.start.tzinfo is None or (entry.end is not None and entry.end.tzinfo is None)


def _lacks_unit(entry: SourceEntry) -> bool:
    return any(volume.unit is None for volume in entry.volumes)
