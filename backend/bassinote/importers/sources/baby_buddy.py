"""Baby Buddy: one file a type, several children a file, local times and amounts without a unit."""

from collections.abc import Callable
from datetime import datetime, time
from functools import partial

from bassinote.importers.quantities import normalize_number, parse_volumes
from bassinote.importers.row import Row
from bassinote.importers.source import (
    Source,
    SourceEntry,
    build_bottle,
    build_feed,
    build_medicine,
    build_note,
    describe_activity,
    describe_minutes,
    get_elapsed_minutes,
    join_lines,
    join_values,
    label_value,
)

FEED_KINDS_BY_METHOD = {
    "left breast": "breastLeft",
    "right breast": "breastRight",
    "both breasts": "breastBoth",
}
# Growth measurements have a date only. Noon keeps them on that date in nearby time zones.
MEASUREMENT_TIME = time(12)


def parse_feeding(row: Row) -> SourceEntry:
    start = row.get_timestamp("start")
    method, notes = row.get_keyword("method"), _get_notes(row)
    if row.get_keyword("type") == "solid food":
        # An amount of solid food can be a weight, so it is not converted to millilitres.
        entry = build_feed(start, "solids", 0, join_lines(_describe_amount(row), notes))
    elif method in FEED_KINDS_BY_METHOD:
        entry = build_feed(start, FEED_KINDS_BY_METHOD[method], 0, notes)
        entry.volumes = parse_volumes(row.get_text("amount"))
    else:
        text = notes if method == "bottle" else join_lines(row.get_text("method"), notes)
        volumes = parse_volumes(row.get_text("amount"))
        entry = build_bottle(start, volumes, row.get_text("type"), 0, text)
    entry.end = row.get_optional_timestamp("end")
    return entry


def parse_sleep(row: Row) -> SourceEntry:
    end = row.get_optional_timestamp("end")
    return SourceEntry("sleep", row.get_timestamp("start"), text=_get_notes(row), end=end)


def parse_diaper_change(row: Row) -> SourceEntry:
    text = join_lines(join_values(row.get_text("color"), _describe_amount(row)), _get_notes(row))
    is_wet, is_dirty = row.get_boolean("wet"), row.get_boolean("solid")
    return SourceEntry(
        "diaper", row.get_timestamp("time"), {"wet": is_wet, "dirty": is_dirty}, text
    )


def parse_medication(row: Row) -> SourceEntry:
    dosage = normalize_number(row.get_text("dosage"))
    dose = f"{dosage} {row.get_text('dosage_unit')}".strip() if dosage else ""
    return build_medicine(row.get_timestamp("time"), row.get_text("name"), dose, _get_notes(row))


def parse_note(row: Row) -> SourceEntry:
    return build_note(row.get_timestamp("time"), row.get_text("note"), _get_notes(row))


def parse_timed_activity(title: str, value_column: str, row: Row) -> SourceEntry:
    start = row.get_timestamp("start")
    duration = describe_minutes(get_elapsed_minutes(start, row.get_optional_timestamp("end")))
    value = normalize_number(row.get_text(value_column))
    return build_note(start, describe_activity(title, value, duration), _get_notes(row))


def parse_measurement(title: str, value_column: str, row: Row) -> SourceEntry:
    if row.get_text("date"):
        start = datetime.combine(row.get_date("date"), MEASUREMENT_TIME)
    else:
        start = row.get_timestamp("time")
    value = normalize_number(row.get_text(value_column))
    return build_note(start, describe_activity(title, value), _get_notes(row))


def _get_notes(row: Row) -> str:
    return join_lines(row.get_text("notes"), label_value("Tags", row.get_text("tags")))


def _describe_amount(row: Row) -> str:
    return label_value("Amount", normalize_number(row.get_text("amount")))


def _get_child_name(row: Row) -> str:
    return f"{row.get_text('child_first_name')} {row.get_text('child_last_name')}".strip()


def _define_source(columns: tuple[str, ...], parse_entry: Callable[[Row], SourceEntry]) -> Source:
    return Source(
        name="babyBuddy",
        required_columns=("child_id", *columns),
        date_columns=("start", "end", "time", "date"),
        parse_row=lambda row: [parse_entry(row)],
        get_child_name=_get_child_name,
        get_child_id=lambda row: normalize_number(row.get_text("child_id")),
    )


# The first match wins, and a sleep file has no column of its own, so it comes last.
SOURCES = (
    _define_source(("start", "type", "method"), parse_feeding),
    _define_source(("time", "wet", "solid"), parse_diaper_change),
    _define_source(("time", "name", "dosage"), parse_medication),
    _define_source(("time", "note"), parse_note),
    _define_source(("start", "amount"), partial(parse_timed_activity, "Pumping", "amount")),
    _define_source(("time", "amount"), partial(parse_measurement, "Pumping", "amount")),
    _define_source(("milestone",), partial(parse_timed_activity, "Tummy time", "milestone")),
    _define_source(("temperature",), partial(parse_measurement, "Temperature", "temperature")),
    _define_source(("weight",), partial(parse_measurement, "Weight", "weight")),
    _define_source(("height",), partial(parse_measurement, "Height", "height")),
    _define_source(
        ("head_circumference",),
        partial(parse_measurement, "Head circumference", "head_circumference"),
    ),
    _define_source(("bmi",), partial(parse_measurement, "BMI", "bmi")),
    _define_source(("start", "end"), parse_sleep),
)
