"""What a source module declares, and the entries it makes from a row."""

import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID

from bassinote.importers.errors import RowSkippedError, SkipReason
from bassinote.importers.quantities import Volume
from bassinote.importers.row import Row

SourceName = Literal["bassinote", "huckleberry", "nara", "babyBuddy", "babyConnect"]
EntryData = dict[str, str | float | bool]

WET_WORDS = {"wet", "pee", "both", "mixed"}
DIRTY_WORDS = {"dirty", "poo", "poop", "poopy", "bm", "both", "mixed"}


@dataclass(slots=True)
class SourceEntry:
    """An entry in the source's own values: times may be naive, and volumes may lack a unit."""

    type: str
    start: datetime
    data: EntryData = field(default_factory=dict)
    text: str = ""
    # A feed's end is not stored: it gives the feed's minutes once the time zone is known.
    end: datetime | None = None
    volumes: tuple[Volume, ...] = ()
    # The duration that the file states, which tells the two passes of a repeated hour apart.
    stated_minutes: float | None = None


@dataclass(frozen=True)
class Source:
    name: SourceName
    required_columns: tuple[str, ...]
    date_columns: tuple[str, ...]
    parse_row: Callable[[Row], list[SourceEntry]]
    get_author_name: Callable[[Row], str] = lambda _row: ""
    get_child_name: Callable[[Row], str] = lambda _row: ""
    get_child_id: Callable[[Row], str] = lambda _row: ""
    # A source without row identifiers is deduplicated on its entries' values.
    get_row_id: Callable[[Row], UUID | str] = lambda _row: ""


def join_lines(*lines: str) -> str:
    return "\n".join(line for line in lines if line)


def join_values(*values: str) -> str:
    return ", ".join(value for value in values if value)


def label_value(label: str, value: str) -> str:
    return f"{label}: {value}" if label and value else value


def describe_activity(title: str, *values: str) -> str:
    """Describe a kind of entry that the diary lacks, as in "Growth: 7.4kg, 66cm"."""
    return label_value(title, join_values(*values)) or title


def get_elapsed_minutes(start: datetime, end: datetime | None) -> int:
    if end is None:
        return 0
    return max(
        0, round((end.replace(tzinfo=None) - start.replace(tzinfo=None)).total_seconds() / 60)
    )


def describe_minutes(minutes: float) -> str:
    return f"{round(minutes)} min" if round(minutes) else ""


def get_milk_type(description: str) -> str | None:
    """Return the milk type that `description` names for certain."""
    words = description.casefold()
    if "mixed" in words or ("breast" in words and "formula" in words):
        return "mixed"
    if "breast" in words:
        return "breastMilk"
    return "formula" if "formula" in words else None


def build_feed(start: datetime, kind: str, minutes: float, text: str) -> SourceEntry:
    return SourceEntry("feed", start, {"kind": kind, **build_minutes_data(minutes)}, text)


def build_minutes_data(minutes: float) -> EntryData:
    return {"minutes": max(1, round(minutes))} if minutes else {}


def build_bottle(
    start: datetime, volumes: tuple[Volume, ...], contents: str, minutes: float, text: str
) -> SourceEntry:
    entry = build_feed(start, "bottle", minutes, text)
    entry.volumes = volumes
    if milk_type := get_milk_type(contents):
        entry.data["milkType"] = milk_type
    if contents.casefold() not in ("formula", "breast milk", "mixed", "breast milk formula"):
        entry.text = join_lines(contents, text)
    return entry


def build_breastfeed(
    start: datetime, left_minutes: float, right_minutes: float, total_minutes: float, text: str
) -> SourceEntry:
    """Build a breastfeed. A `total_minutes` of 0 means the sum of the two sides."""
    if left_minutes and right_minutes:
        sides = f"Left {round(left_minutes)} min, right {round(right_minutes)} min"
        total = total_minutes or left_minutes + right_minutes
        return build_feed(start, "breastBoth", total, join_lines(sides, text))
    kind = "breastLeft" if left_minutes else "breastRight" if right_minutes else "breast"
    return build_feed(start, kind, total_minutes or left_minutes or right_minutes, text)


def build_diaper(start: datetime, description: str, text: str) -> SourceEntry:
    """Build a diaper from a tracker's words for its contents, such as "Poo:large" or "BM+Wet"."""
    # Whole words only: a description can be a sentence with the child's name, such as Poonam.
    words = set(re.findall(r"[a-z]+", description.casefold()))
    is_wet, is_dirty = bool(words & WET_WORDS), bool(words & DIRTY_WORDS)
    if not (is_wet or is_dirty or "dry" in words):
        # Neither flag means a dry diaper, which this row does not say.
        return build_note(start, describe_activity("Diaper", description), text)
    return SourceEntry("diaper", start, {"wet": is_wet, "dirty": is_dirty}, text)


def build_medicine(start: datetime, name: str, dose: str, text: str) -> SourceEntry:
    if not name:
        return build_note(start, describe_activity("Medicine", dose), text)
    return SourceEntry("med", start, {"name": name, "dose": dose}, text)


def build_note(start: datetime, *lines: str) -> SourceEntry:
    text = join_lines(*lines)
    if not text.strip():
        raise RowSkippedError(SkipReason.EMPTY)
    return SourceEntry("note", start, text=text)
