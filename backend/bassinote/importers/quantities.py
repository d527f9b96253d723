"""Numbers and volumes as trackers and spreadsheets spell them."""

import re
from decimal import Decimal
from typing import Literal, NamedTuple

from bassinote.importers.errors import RowSkippedError, SkipReason
from bassinote.importers.text import normalize_keyword, normalize_spacing

VolumeUnit = Literal["ml", "oz"]

ML_PER_UNIT: dict[VolumeUnit, Decimal] = {"ml": Decimal(1), "oz": Decimal("29.5735")}
UNITS_BY_SPELLING: dict[str, VolumeUnit] = {"ml": "ml", "oz": "oz", "floz": "oz"}
SECONDS_BY_UNIT = {
    **dict.fromkeys(("s", "sec", "secs", "second", "seconds"), 1),
    **dict.fromkeys(("m", "min", "mins", "minute", "minutes"), 60),
    **dict.fromkeys(("h", "hr", "hrs", "hour", "hours"), 3600),
}

NUMBER = r"(?:\d{1,9}(?:[.,]\d*)?|[.,]\d+)"
DECIMAL = re.compile(rf"\+?{NUMBER}(?:[eE](?:-\d\d?|\+?0?[0-4]))?")
GROUPED_INTEGER = re.compile(r"\d{1,3}(?:[.,'\s]\d{3}){1,2}")
THOUSANDS_OR_DECIMAL = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
NUMBER_WITH_UNIT = re.compile(rf"(?P<number>{DECIMAL.pattern})\s*(?P<unit>[a-zA-Z][a-zA-Z. ]*)?")
DURATION_WITH_UNIT = re.compile(r"(?P<number>.+?) ?(?P<unit>[a-z]+)\.?")
# As millilitres this is either about 1 or over 1,000, and the entry limits allow both.
AMBIGUOUS_AMOUNT = re.compile(r"1[.,]\d{3}")


class Volume(NamedTuple):
    """An amount as the file gives it. `unit` is None when the file does not say."""

    amount: float
    unit: VolumeUnit | None


def parse_decimal(value: str) -> float:
    """Parse a non-negative number with a decimal point or a decimal comma."""
    number = normalize_spacing(value)
    if not DECIMAL.fullmatch(number):
        raise RowSkippedError(SkipReason.INVALID_NUMBER, value)
    return float(number.replace(",", "."))


def parse_minutes(value: str, default_unit: Literal["s", "min"]) -> float:
    """Parse a duration such as "1,200" or "20 min" into minutes. Empty is 0."""
    if not value:
        return 0
    spelling = normalize_keyword(value)
    match = DURATION_WITH_UNIT.fullmatch(spelling)
    number, unit = match.groups() if match else (spelling, default_unit)
    if GROUPED_INTEGER.fullmatch(number):
        number = re.sub(r"\D", "", number)
    if unit not in SECONDS_BY_UNIT or not DECIMAL.fullmatch(number):
        raise RowSkippedError(SkipReason.INVALID_NUMBER, value)
    return parse_decimal(number) * (SECONDS_BY_UNIT[unit] / 60)


def parse_volumes(value: str, unit: str = "") -> tuple[Volume, ...]:
    """Parse "150ml", or "150" with a separate `unit`. An empty value gives no volume."""
    if not value:
        return ()
    match = NUMBER_WITH_UNIT.fullmatch(normalize_spacing(value))
    if match is None:
        raise RowSkippedError(SkipReason.INVALID_NUMBER, value)
    number = match["number"]
    volume = Volume(parse_decimal(number), _parse_unit(match["unit"] or unit))
    if volume.unit != "oz" and AMBIGUOUS_AMOUNT.fullmatch(number):
        raise RowSkippedError(SkipReason.AMBIGUOUS_NUMBER, value)
    return (volume,)


def sum_millilitres(volumes: tuple[Volume, ...], default_unit: VolumeUnit) -> float:
    # Decimal arithmetic keeps 40 ml + 2 oz from being stored as 99.14699999999999.
    return float(
        sum(Decimal(repr(amount)) * ML_PER_UNIT[unit or default_unit] for amount, unit in volumes)
    )


def normalize_number(value: str) -> str:
    """Give "1.0", "1,0" and "1" one spelling for use in text. "1,000" and words are unchanged."""
    if not DECIMAL.fullmatch(value) or THOUSANDS_OR_DECIMAL.fullmatch(value):
        return value
    return f"{parse_decimal(value):.12g}"


def _parse_unit(value: str) -> VolumeUnit | None:
    spelling = re.sub(r"[\s.]", "", value.lower())
    if not spelling:
        return None
    if spelling not in UNITS_BY_SPELLING:
        raise RowSkippedError(SkipReason.UNKNOWN_VALUE, value)
    return UNITS_BY_SPELLING[spelling]
