"""Converts a source's values to the diary's: UTC instants, millilitres and limited lengths."""

from dataclasses import dataclass
from datetime import datetime, timedelta, tzinfo

from bassinote import limits
from bassinote.clock import normalize_instant
from bassinote.importers.errors import RowSkippedError, SkipReason
from bassinote.importers.quantities import VolumeUnit, sum_millilitres
from bassinote.importers.source import (
    EntryData,
    SourceEntry,
    build_minutes_data,
    describe_minutes,
    join_lines,
)

MEDICINE_MAX_LENGTHS = {"name": limits.MEDICATION_NAME_MAX_LENGTH, "dose": limits.DOSE_MAX_LENGTH}


@dataclass(frozen=True, slots=True)
class DiaryValues:
    type: str
    occurred_at: datetime
    ended_at: datetime | None
    data: EntryData


def convert_entry(
    entry: SourceEntry, time_zone: tzinfo, unit: VolumeUnit, now: datetime
) -> list[DiaryValues]:
    """Convert `entry`. Text beyond the length limit continues in notes that follow it."""
    occurred_at, ended_at = _resolve_interval(entry, time_zone)
    if (ended_at or occurred_at) > now:
        raise RowSkippedError(SkipReason.FUTURE_TIME, _format_time(entry.end or entry.start))

    data = entry.data
    if entry.type == "feed" and ended_at:
        data = data | build_minutes_data((ended_at - occurred_at) / timedelta(minutes=1))
        ended_at = None
    data, overflow_text = _fit_to_limits(data)
    if amount_ml := _get_amount_ml(entry, unit):
        data["amountMl"] = amount_ml

    text = join_lines(overflow_text, entry.text)
    chunks = [
        chunk
        for offset in range(0, len(text), limits.NOTE_MAX_LENGTH)
        if (chunk := text[offset : offset + limits.NOTE_MAX_LENGTH]).strip()
    ]
    if chunks:
        data["text"] = chunks[0]
    continuations = [
        DiaryValues("note", occurred_at + timedelta(milliseconds=index), None, {"text": chunk})
        for index, chunk in enumerate(chunks[1:], start=1)
    ]
    return [DiaryValues(entry.type, occurred_at, ended_at, data), *continuations]


def _resolve_interval(entry: SourceEntry, time_zone: tzinfo) -> tuple[datetime, datetime | None]:
    starts = _list_instants(entry.start, time_zone)
    if entry.end is None:
        return starts[0], None
    ends = _list_instants(entry.end, time_zone)
    intervals = [(start, end) for start in starts for end in ends if start <= end]
    if not intervals:
        raise RowSkippedError(SkipReason.END_BEFORE_START, _format_time(entry.end))
    if not entry.stated_minutes:
        return intervals[0]
    stated_seconds = entry.stated_minutes * 60
    return min(
        intervals, key=lambda pair: abs((pair[1] - pair[0]).total_seconds() - stated_seconds)
    )


def _list_instants(timestamp: datetime, time_zone: tzinfo) -> list[datetime]:
    """List the instants that `timestamp` can mean: two in the hour that a clock change repeats."""
    if timestamp.tzinfo is not None:
        return [normalize_instant(timestamp)]
    first = normalize_instant(timestamp.replace(tzinfo=time_zone))
    second = normalize_instant(timestamp.replace(tzinfo=time_zone, fold=1))
    return [first, second] if second > first else [first]


def _get_amount_ml(entry: SourceEntry, default_unit: VolumeUnit) -> float:
    total = sum_millilitres(entry.volumes, default_unit)
    if total > limits.AMOUNT_MAX_ML:
        amounts = (f"{amount:g} {unit or default_unit}" for amount, unit in entry.volumes)
        raise RowSkippedError(SkipReason.AMOUNT_TOO_LARGE, " + ".join(amounts))
    return total


def _fit_to_limits(source_data: EntryData) -> tuple[EntryData, str]:
    """Return data within the entry limits, and the values that did not fit as text."""
    data = dict(source_data)
    overflow_lines = []
    minutes = float(data.get("minutes", 0))
    if minutes > limits.FEED_MAX_MINUTES:
        overflow_lines.append(describe_minutes(minutes))
        del data["minutes"]
    for field, max_length in MEDICINE_MAX_LENGTHS.items():
        value = str(data.get(field, ""))
        if len(value) > max_length:
            overflow_lines.append(value)
            data[field] = value[: max_length - 1] + "…"
    return data, join_lines(*overflow_lines)


def _format_time(timestamp: datetime) -> str:
    return timestamp.isoformat(sep=" ", timespec="minutes")
