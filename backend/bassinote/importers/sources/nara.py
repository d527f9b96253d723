"""Nara: columns are named "[Type] Field", and each row has its instant and an identifier."""

import re
from datetime import UTC, datetime, timedelta

from bassinote.importers.errors import RowSkippedError, SkipReason
from bassinote.importers.quantities import normalize_number, parse_minutes, parse_volumes
from bassinote.importers.row import Row
from bassinote.importers.source import (
    Source,
    SourceEntry,
    build_bottle,
    build_breastfeed,
    build_diaper,
    build_feed,
    build_medicine,
    build_note,
    describe_activity,
    describe_minutes,
    join_lines,
    join_values,
    label_value,
)
from bassinote.time_zones import find_time_zone

START_COLUMN = "Start Date/time"
SLEEP_END_COLUMN = "[Sleep] End Date/time"
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
EPOCH_MILLISECONDS = re.compile(r"\d{12,13}")
ROUNDED_EPOCH_SUFFIX = "0000000"
MEDICINE_WITH_DOSE = re.compile(r"(?P<name>.+), (?P<amount>[\d.,]+) \((?P<unit>[^()]+)\)")
UNIT_SPELLINGS = {"floz": "oz", "c": "°C", "f": "°F"}


def parse_row(row: Row) -> list[SourceEntry]:
    activity = row.get_keyword("Type")
    if activity == "profile":
        raise RowSkippedError(SkipReason.PROFILE)
    start = _get_instant(row, START_COLUMN)
    if start is None:
        raise RowSkippedError(SkipReason.MISSING_TIME)
    note = join_lines(row.get_text("Note"), label_value("Photo", row.get_text("Photo")))

    match activity:
        case "sleep":
            return [SourceEntry("sleep", start, text=note, end=_get_instant(row, SLEEP_END_COLUMN))]
        case "breastfeed":
            return [_parse_breastfeed(row, "[Breastfeed]", start, note)]
        case "bottle feed":
            return [_parse_bottle(row, "[Bottle Feed]", start, note)]
        case "combo feed":
            return [
                _parse_breastfeed(row, "[Combo Feed]", start, note),
                _parse_bottle(row, "[Combo Feed]", start, ""),
            ]
        case "solid feed":
            foods = join_values(*_describe_fields(row))
            return [build_feed(start, "solids", 0, join_lines(foods, note))]
        case "diaper":
            details = join_values(*_describe_fields(row, excluded_field="type")).capitalize()
            return [build_diaper(start, row.get_text("[Diaper] Type"), join_lines(details, note))]
        case "medical" if row.get_text("[Medical] Medication"):
            return _parse_medicines(row, start, note)
        case _:
            description = describe_activity(row.get_text("Type"), *_describe_fields(row))
            return [build_note(start, description, note)]


def _get_instant(row: Row, column: str) -> datetime | None:
    epoch = row.get_text(f"{column} (Epoch)")
    # A spreadsheet rounds an epoch to "1.71151E+12", and may then save that as 1711510000000.
    # The local time and its zone are still exact.
    is_rounded = epoch.endswith(ROUNDED_EPOCH_SUFFIX) and row.get_text(column)
    if EPOCH_MILLISECONDS.fullmatch(epoch) and not is_rounded:
        return UNIX_EPOCH + timedelta(milliseconds=int(epoch))
    timestamp = row.get_optional_timestamp(column)
    if timestamp is None or timestamp.tzinfo is not None:
        return timestamp
    return timestamp.replace(tzinfo=find_time_zone(row.get_text("Time Zone")))


def _parse_breastfeed(row: Row, prefix: str, start: datetime, note: str) -> SourceEntry:
    left_minutes = parse_minutes(row.get_text(f"{prefix} Left Duration (Seconds)"), "s")
    right_minutes = parse_minutes(row.get_text(f"{prefix} Right Duration (Seconds)"), "s")
    if left_minutes or right_minutes:
        return build_breastfeed(start, left_minutes, right_minutes, 0, note)
    sides = row.get_keyword(f"{prefix} Begin Side") + row.get_keyword(f"{prefix} End Side")
    kinds = {(True, True): "breastBoth", (True, False): "breastLeft", (False, True): "breastRight"}
    return build_feed(start, kinds.get(("left" in sides, "right" in sides), "breast"), 0, note)


def _parse_bottle(row: Row, prefix: str, start: datetime, note: str) -> SourceEntry:
    breast_milk, formula, unspecified = (
        parse_volumes(row.get_text(f"{prefix} {field}"), row.get_text(f"{prefix} {field} Unit"))
        for field in ("Breast Milk Volume", "Formula Volume", "Volume")
    )
    text = join_lines(row.get_text(f"{prefix} Formula Name"), note)
    volumes = breast_milk + formula or unspecified
    return build_bottle(start, volumes, row.get_text(f"{prefix} Type"), 0, text)


def _parse_medicines(row: Row, start: datetime, note: str) -> list[SourceEntry]:
    """Parse one medicine a line, as in "Gas drops, 0.3 (ML)". The first keeps the row's text."""
    entries = []
    for line in filter(None, map(str.strip, row.get_text("[Medical] Medication").splitlines())):
        if match := MEDICINE_WITH_DOSE.fullmatch(line):
            dose = _describe_quantity(match["amount"], match["unit"])
            entries.append(build_medicine(start, match["name"], dose, ""))
        else:
            entries.append(build_medicine(start, line, "", ""))
    measurements = join_values(*_describe_fields(row, excluded_field="medication"))
    entries[0].text = join_lines(measurements[:1].upper() + measurements[1:], note)
    return entries


def _describe_fields(row: Row, excluded_field: str = "") -> list[str]:
    """Describe each filled "[Type] Field" column, as in "left volume 50 ml"."""
    descriptions = []
    for column in row.list_filled_columns("["):
        field = column.partition("] ")[2]
        if field == excluded_field or field.endswith(" unit") or "date/time" in field:
            continue
        value = row.get_text(column)
        if field == "duration (seconds)":
            descriptions.append(describe_minutes(parse_minutes(value, "s")))
        elif unit := row.get_text(f"{column} unit"):
            descriptions.append(f"{field} {_describe_quantity(value, unit)}")
        else:
            descriptions.append(join_values(*value.splitlines()))
    return descriptions


def _describe_quantity(amount: str, unit: str) -> str:
    return f"{normalize_number(amount)} {UNIT_SPELLINGS.get(unit.lower(), unit.lower())}"


SOURCE = Source(
    name="nara",
    required_columns=("Type", START_COLUMN),
    date_columns=(START_COLUMN, SLEEP_END_COLUMN),
    parse_row=parse_row,
    get_author_name=lambda row: row.get_text("Created By Caregiver"),
    get_child_name=lambda row: row.get_text("Profile Name"),
    get_child_id=lambda row: row.get_text("_profileKey"),
    get_row_id=lambda row: row.get_keyword("_activityKey"),
)
