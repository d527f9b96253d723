"""Baby Connect: local times. A bottle's unit and the nursing sides are only in the Text column."""

import re

from bassinote.importers.quantities import NUMBER, normalize_number, parse_minutes, parse_volumes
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
    join_lines,
)
from bassinote.importers.text import normalize_spacing

# Exports name the start column in one of two ways.
START_COLUMNS = ("Date and Time", "Start Time")
VOLUME = re.compile(rf"(?P<amount>{NUMBER}) ?(?P<unit>ml|(?:fl\.? ?)?oz)\b", re.IGNORECASE)
SIDE_DURATION = re.compile(r"(?:(\d{1,2})h)?(?:(\d{1,3})m(?:in)?)? (left|right)\b", re.IGNORECASE)
SLEEP_LOCATION = re.compile(r" slept ([^(]+)", re.IGNORECASE)
DIAPER_DETAILS = re.compile(r"\(([^()]+)\)$")
DOSE_OF_MEDICINE = re.compile(rf" (?P<dose>{NUMBER} ?\w{{1,12}}) of (?P<name>.+)")


def parse_row(row: Row) -> list[SourceEntry]:
    start = row.get_timestamp(next(filter(row.get_text, START_COLUMNS), START_COLUMNS[0]))
    # A paused timer makes the duration shorter than the time from start to end.
    minutes = parse_minutes(row.get_text("Duration (min)"), "min")
    sentence = normalize_spacing(row.get_text("Text"))
    extra_data = row.get_text("Extra data")
    notes = row.get_text("Notes")

    match row.get_keyword("Activity"):
        case "sleep":
            text = join_lines(_search_text(SLEEP_LOCATION, sentence), notes)
            end = row.get_optional_timestamp("End Time")
            entry = SourceEntry("sleep", start, text=text, end=end, stated_minutes=minutes)
        case "bottle":
            match = VOLUME.search(sentence)
            amount, unit = match.groups() if match else ("", "")
            volumes = parse_volumes(row.get_text("Quantity") or amount, unit)
            entry = build_bottle(start, volumes, extra_data, minutes, notes)
        case "nursing":
            left_minutes = _sum_side_minutes(sentence, "left")
            right_minutes = _sum_side_minutes(sentence, "right")
            entry = build_breastfeed(start, left_minutes, right_minutes, minutes, notes)
        case "solid" | "solid food":
            entry = build_feed(start, "solids", minutes, join_lines(sentence, notes))
        case "diaper":
            text = join_lines(_search_text(DIAPER_DETAILS, sentence), notes)
            entry = build_diaper(start, extra_data or sentence, text)
        case "medicine":
            name, dose = _split_medicine(sentence)
            entry = build_medicine(start, name or extra_data, dose, notes)
        case _:
            entry = build_note(start, _describe_other_activity(row, sentence), notes)
    return [entry]


def _describe_other_activity(row: Row, sentence: str) -> str:
    activity = row.get_text("Activity")
    if activity.casefold() in sentence.casefold():
        return sentence
    quantity = f"{normalize_number(row.get_text('Quantity'))} {row.get_text('Extra data')}"
    return describe_activity(activity, sentence or quantity.strip())


def _search_text(pattern: re.Pattern[str], sentence: str) -> str:
    match = pattern.search(sentence)
    return match[1].strip().capitalize() if match else ""


def _sum_side_minutes(sentence: str, side: str) -> int:
    return sum(
        int(hours or 0) * 60 + int(minutes or 0)
        for hours, minutes, found_side in SIDE_DURATION.findall(sentence)
        if found_side.lower() == side
    )


def _split_medicine(sentence: str) -> tuple[str, str]:
    """Split "Ada took 2.5 ml of Tylenol" into name and dose. Any other sentence is the name."""
    match = DOSE_OF_MEDICINE.search(sentence)
    return (match["name"], match["dose"]) if match else (sentence, "")


SOURCE = Source(
    name="babyConnect",
    required_columns=("Activity", "End Time", "Quantity", "Extra data", "Text"),
    date_columns=(*START_COLUMNS, "End Time"),
    parse_row=parse_row,
    get_author_name=lambda row: row.get_text("Caregiver"),
    get_child_name=lambda row: row.get_text("Child Name"),
)
