"""Huckleberry: one file a child, in local time. A column's meaning depends on the row's Type."""

import re
from datetime import datetime

from bassinote.importers.quantities import parse_volumes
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
    get_elapsed_minutes,
    join_lines,
    join_values,
)

DETAIL_COLUMNS = ("Start Condition", "Start Location", "End Condition")
DURATION = re.compile(r"(\d{1,3}):(\d\d)(?::\d\d)?")
SIDE_DURATION = re.compile(r"(\d{1,3}):(\d\d) ?([LR])", re.IGNORECASE)


def parse_row(row: Row) -> list[SourceEntry]:
    start = row.get_timestamp("Start")
    end = row.get_optional_timestamp("End")
    notes = row.get_text("Notes")
    details = [row.get_text(column) for column in DETAIL_COLUMNS]
    start_condition, start_location, end_condition = details

    match row.get_keyword("Type"), row.get_keyword("Start Location"):
        case "sleep", _:
            text = join_lines(join_values(*details), notes)
            stated_minutes = _parse_minutes(row.get_text("Duration"))
            entry = SourceEntry("sleep", start, text=text, stated_minutes=stated_minutes)
        case "feed", "bottle":
            volumes = parse_volumes(end_condition)
            entry = build_bottle(start, volumes, start_condition, 0, notes)
        case "feed", "breast":
            entry = _parse_breastfeed(start, f"{start_condition} {end_condition}", notes)
        case "solids", _:
            entry = build_feed(start, "solids", 0, join_lines(join_values(*details), notes))
        case "diaper", _:
            has_sizes = ":" in end_condition
            colour = row.get_text("Duration")
            observations = (end_condition if has_sizes else "", colour, *details[:2])
            text = join_lines(join_values(*observations), notes)
            entry = build_diaper(start, end_condition, text)
        case "meds", _:
            text = join_lines(end_condition, notes)
            entry = build_medicine(start, start_location, start_condition, text)
        case _:
            minutes = get_elapsed_minutes(start, end) or _parse_minutes(row.get_text("Duration"))
            duration = describe_minutes(minutes)
            description = describe_activity(row.get_text("Type"), *details, duration)
            entry = build_note(start, description, notes)
    # The Duration column is often a minute short, so a length comes from Start and End.
    if entry.type in ("sleep", "feed"):
        entry.end = end
    return [entry]


def _parse_breastfeed(start: datetime, sides: str, notes: str) -> SourceEntry:
    minutes_by_side = {
        side.upper(): int(hours) * 60 + int(minutes)
        for hours, minutes, side in SIDE_DURATION.findall(sides)
    }
    left_minutes, right_minutes = minutes_by_side.get("L", 0), minutes_by_side.get("R", 0)
    return build_breastfeed(start, left_minutes, right_minutes, 0, notes)


def _parse_minutes(duration: str) -> int:
    match = DURATION.fullmatch(duration)
    return int(match[1]) * 60 + int(match[2]) if match else 0


SOURCE = Source(
    name="huckleberry",
    required_columns=("Type", "Start", "End", *DETAIL_COLUMNS),
    date_columns=("Start", "End"),
    parse_row=parse_row,
    get_author_name=lambda row: row.get_text("Logged By"),
)
