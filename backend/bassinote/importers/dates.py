"""Timestamps as trackers and spreadsheets spell them."""

import re
from collections.abc import Iterable
from datetime import date, datetime, time, timedelta
from typing import Literal

from bassinote.importers.errors import (
    AmbiguousDateError,
    MixedDateOrderError,
    RowSkippedError,
    SkipReason,
)
from bassinote.importers.text import normalize_keyword

DateOrder = Literal["dayFirst", "monthFirst"]

MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
# Years outside this range are typing errors, and the extremes overflow a time zone conversion.
PLAUSIBLE_YEARS = range(1970, 3000)
SPREADSHEET_EPOCH = datetime.combine(date(1899, 12, 30), time.min)

YEAR = r"(?P<year>\d{4}|\d\d)"
YEAR_FIRST_DATE = re.compile(r"(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)")
DAY_THEN_NAME_DATE = re.compile(rf"(?P<day>\d\d?)\.?[- ](?P<month>[a-z]{{3,9}})\.?[- ]{YEAR}")
NAME_THEN_DAY_DATE = re.compile(rf"(?P<month>[a-z]{{3,9}})\.? (?P<day>\d\d?),? {YEAR}")
UNAMBIGUOUS_DATES = (YEAR_FIRST_DATE, DAY_THEN_NAME_DATE, NAME_THEN_DAY_DATE)
ORDER_DEPENDENT_DATE = re.compile(
    rf"(?P<first>\d\d?)(?:[-/]|\. ?)(?P<second>\d\d?)(?:[-/]|\. ?){YEAR}"
)
SPREADSHEET_SERIAL = re.compile(r"[3-9]\d{4}(?:[.,]\d+)?")
TIMESTAMP = re.compile(
    r"(?P<date>.{6,20}?)(?:t|,? |,? at )"
    r"(?P<hour>\d\d?):(?P<minute>\d\d)(?P<seconds>:\d\d(?:[.,]\d+)?)?"
    r" ?(?:(?P<meridiem>[ap])\.? ?m\.?)?"
    r" ?(?P<offset>z|utc|[+-]\d\d(?::?\d\d)?)?"
)


def infer_date_order(values: Iterable[str]) -> DateOrder | None:
    """Return the order that a day above 12 proves, or None when no value has one."""
    examples: dict[DateOrder, str] = {}
    for value in values:
        if match := ORDER_DEPENDENT_DATE.match(value):
            first, second = int(match["first"]), int(match["second"])
            if first > 12 >= second:
                examples.setdefault("dayFirst", match[0])
            elif second > 12 >= first:
                examples.setdefault("monthFirst", match[0])
    if len(examples) > 1:
        raise MixedDateOrderError(details={str(order): text for order, text in examples.items()})
    return next(iter(examples), None)


def parse_date(value: str, date_order: DateOrder | None) -> date:
    spelling = normalize_keyword(value)
    if SPREADSHEET_SERIAL.fullmatch(spelling) or TIMESTAMP.fullmatch(spelling):
        return parse_timestamp(value, date_order).date()
    try:
        return _parse_date(spelling, date_order)
    except ValueError as error:
        raise RowSkippedError(SkipReason.INVALID_TIME, value) from error


def parse_timestamp(value: str, date_order: DateOrder | None) -> datetime:
    """Parse a date with a time. The result is naive unless `value` carries an offset."""
    spelling = normalize_keyword(value)
    if SPREADSHEET_SERIAL.fullmatch(spelling):
        day_count = float(spelling.replace(",", "."))
        return SPREADSHEET_EPOCH + timedelta(seconds=round(day_count * 86_400))
    match = TIMESTAMP.fullmatch(spelling)
    if match is None:
        raise RowSkippedError(SkipReason.INVALID_TIME, value)
    try:
        return datetime.combine(_parse_date(match["date"], date_order), _parse_time(match))
    except ValueError as error:
        raise RowSkippedError(SkipReason.INVALID_TIME, value) from error


def _parse_date(spelling: str, date_order: DateOrder | None) -> date:
    if match := ORDER_DEPENDENT_DATE.fullmatch(spelling):
        first, second = match["first"], match["second"]
        # Locales that use dots write the day first. The file's own order comes before that, since
        # a spreadsheet in such a locale rewrites the month-first "3/7/20" as "03.07.2020".
        if date_order is None and "." in spelling:
            date_order = "dayFirst"
        if date_order is None and int(first) != int(second) and max(int(first), int(second)) <= 12:
            raise AmbiguousDateError(spelling)
        day, month = (first, second) if date_order == "dayFirst" else (second, first)
        return _build_date(match["year"], month, day)
    for pattern in UNAMBIGUOUS_DATES:
        if match := pattern.fullmatch(spelling):
            return _build_date(match["year"], match["month"], match["day"])
    raise ValueError(f"Date {spelling!r} matches no known spelling.")


def _build_date(year: str, month: str, day: str) -> date:
    year_number = int(year) if len(year) == 4 else 2000 + int(year)
    if year_number not in PLAUSIBLE_YEARS:
        raise ValueError(f"Year {year_number} is outside {PLAUSIBLE_YEARS}.")
    month_number = int(month) if month.isdigit() else MONTH_NAMES.index(month[:3]) + 1
    return date(year_number, month_number, int(day))


def _parse_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    offset = "Z" if match["offset"] in ("z", "utc") else match["offset"] or ""
    return time.fromisoformat(f"{hour:02}:{match['minute']}{match['seconds'] or ''}{offset}")
