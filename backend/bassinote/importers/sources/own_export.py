"""Bassinote's own export."""

from datetime import datetime
from uuid import UUID

from bassinote.export_format import Column, unescape_cell
from bassinote.importers.errors import RowSkippedError, SkipReason
from bassinote.importers.quantities import Volume, normalize_number, parse_decimal
from bassinote.importers.row import Row
from bassinote.importers.source import Source, SourceEntry, build_medicine, build_note

FEED_KINDS = ("breastLeft", "breastRight", "breastBoth", "breast", "bottle", "solids")
MILK_TYPES = ("formula", "breastMilk", "mixed", "other")
MOOD_LEVELS = ("1", "2", "3", "4", "5")


def parse_row(row: Row) -> list[SourceEntry]:
    start = row.get_timestamp(Column.START)
    text = _get_user_text(row, Column.TEXT)
    medicine, dose = _get_user_text(row, Column.MEDICINE), _get_user_text(row, Column.DOSE)

    match row.get_keyword(Column.TYPE):
        case "feed":
            entry = _parse_feed(row, start, text)
        case "sleep":
            entry = SourceEntry(
                "sleep", start, text=text, end=row.get_optional_timestamp(Column.END)
            )
        case "diaper":
            is_wet, is_dirty = row.get_boolean(Column.WET), row.get_boolean(Column.DIRTY)
            entry = SourceEntry("diaper", start, {"wet": is_wet, "dirty": is_dirty}, text)
        case "mood":
            level = int(_get_choice(row, Column.MOOD, MOOD_LEVELS))
            entry = SourceEntry("mood", start, {"level": level}, text)
        case "med":
            entry = build_medicine(start, medicine, dose, text)
        case "home note" if medicine:
            given_at = row.get_optional_timestamp(Column.GIVEN_AT) or start
            entry = build_medicine(given_at, medicine, dose, text)
        case "note" | "handoff" | "home note":
            entry = build_note(start, text)
        case _:
            raise RowSkippedError(SkipReason.UNKNOWN_VALUE, row.get_text(Column.TYPE))
    return [entry]


def _parse_feed(row: Row, start: datetime, text: str) -> SourceEntry:
    kind = _get_choice(row, Column.FEED_KIND, FEED_KINDS)
    entry = SourceEntry("feed", start, {"kind": kind}, text)
    if minutes := parse_decimal(row.get_keyword(Column.MINUTES).removesuffix("min") or "0"):
        entry.data["minutes"] = minutes
    if amount := row.get_keyword(Column.AMOUNT_ML).removesuffix("ml"):
        entry.volumes = (Volume(parse_decimal(amount), "ml"),)
    if row.get_text(Column.MILK_TYPE):
        entry.data["milkType"] = _get_choice(row, Column.MILK_TYPE, MILK_TYPES)
    return entry


def _get_choice(row: Row, column: Column, choices: tuple[str, ...]) -> str:
    for choice in choices:
        if choice.casefold() == normalize_number(row.get_keyword(column)):
            return choice
    raise RowSkippedError(SkipReason.UNKNOWN_VALUE, row.get_text(column))


def _get_user_text(row: Row, column: Column) -> str:
    return unescape_cell(row.get_exact_text(column))


def _get_row_id(row: Row) -> UUID | str:
    row_id = row.get_keyword(Column.ID)
    try:
        return UUID(row_id)
    except ValueError:
        # A row added in a spreadsheet has no identifier, or one that the user made up.
        return row_id


SOURCE = Source(
    name="bassinote",
    required_columns=(Column.TYPE, Column.START, Column.FEED_KIND, Column.AMOUNT_ML, Column.TEXT),
    date_columns=(Column.START, Column.END, Column.GIVEN_AT),
    parse_row=parse_row,
    get_author_name=lambda row: _get_user_text(row, Column.AUTHOR).strip(),
    get_row_id=_get_row_id,
)
