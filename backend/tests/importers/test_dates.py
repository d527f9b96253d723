from datetime import timedelta

import pytest

from bassinote.importers.errors import AnswersNeededError, MixedDateOrderError
from tests.importers.parsing import (
    BABY_BUDDY_FEEDING,
    HUCKLEBERRY,
    list_values,
    parse_entry,
    parse_lines,
    parse_utc,
)


def build_row(start: str, end: str = "", duration: str = "") -> str:
    return f'Sleep,"{start}",{end},{duration},,,,'


@pytest.mark.parametrize(
    "spelling",
    [
        "2026-02-14 21:00",
        "2026/2/14 21:00:00",
        "2026-02-14T22:00:00+01:00",
        "2026-02-14T21:00:00.000Z",
        "2/14/26 9:00 PM",
        "2/14/2026, 9:00\u202fp.m.",
        "14/02/2026 21:00",
        "14.02.2026 21:00",
        "14-Feb-26 21:00",
        "February 14, 2026 at 9:00 pm",
        "46067,875",
    ],
)
def test_date_spelling_is_read(spelling: str) -> None:
    entry = parse_entry(HUCKLEBERRY, build_row(spelling))

    assert entry.occurred_at == parse_utc("2026-02-14 21:00")


@pytest.mark.parametrize(("spelling", "expected_hour"), [("12:05 AM", 0), ("12:05 PM", 12)])
def test_twelve_oclock_is_read(spelling: str, expected_hour: int) -> None:
    entry = parse_entry(HUCKLEBERRY, build_row(f"2/14/26 {spelling}"))

    assert entry.occurred_at.hour == expected_hour


def test_one_date_decides_the_order_of_the_whole_file() -> None:
    parsed_file = parse_lines(HUCKLEBERRY, build_row("1/2/26 9:00"), build_row("14/2/26 9:00"))

    assert list_values(parsed_file)[0].occurred_at == parse_utc("2026-02-01 09:00")


def test_undecidable_order_is_asked_for() -> None:
    with pytest.raises(AnswersNeededError) as error:
        parse_lines(HUCKLEBERRY, build_row("1/2/26 9:00"))

    assert error.value.details == {"childNames": [], "needsUnit": False, "ambiguousDate": "1/2/26"}


def test_answered_order_is_applied() -> None:
    entry = parse_entry(HUCKLEBERRY, build_row("1/2/26 9:00"), date_order="monthFirst")

    assert entry.occurred_at == parse_utc("2026-01-02 09:00")


def test_file_with_both_orders_is_refused() -> None:
    with pytest.raises(MixedDateOrderError) as error:
        parse_lines(HUCKLEBERRY, build_row("14/2/26 9:00"), build_row("2/15/26 9:00"))

    assert error.value.details == {"dayFirst": "14/2/26", "monthFirst": "2/15/26"}


@pytest.mark.parametrize(
    ("start", "end", "stated_duration", "expected_minutes"),
    [
        pytest.param("2025-03-08 22:00", "2025-03-09 07:00", "", 480, id="clock moves forward"),
        pytest.param("2025-11-01 22:00", "2025-11-02 07:00", "", 600, id="clock moves back"),
        pytest.param("2025-11-02 01:40", "2025-11-02 01:10", "", 30, id="inside repeated hour"),
        pytest.param("2025-11-02 00:00", "2025-11-02 01:30", "01:29", 90, id="first pass"),
        pytest.param("2025-11-02 00:00", "2025-11-02 01:30", "02:29", 150, id="second pass"),
    ],
)
def test_sleep_across_a_clock_change_keeps_its_elapsed_time(
    start: str, end: str, stated_duration: str, expected_minutes: int
) -> None:
    row = build_row(start, end, stated_duration)

    entry = parse_entry(HUCKLEBERRY, row, time_zone="America/Chicago")

    assert entry.ended_at == entry.occurred_at + timedelta(minutes=expected_minutes)


def test_dotted_date_is_day_first_when_the_file_proves_no_order() -> None:
    entry = parse_entry(HUCKLEBERRY, build_row("01.02.2026 09:00"))

    assert entry.occurred_at == parse_utc("2026-02-01 09:00")


@pytest.mark.parametrize("proof", ["2/14/26 9:00 PM", "02.14.2026 21:00"])
def test_dotted_date_follows_a_month_first_file(proof: str) -> None:
    parsed_file = parse_lines(HUCKLEBERRY, build_row("02.01.2026 09:00"), build_row(proof))

    assert list_values(parsed_file)[0].occurred_at == parse_utc("2026-02-01 09:00")


@pytest.mark.parametrize(
    "times", ["2026-03-08 01:50,2026-03-08 03:05", "2025-11-02 01:50,2025-11-02 01:05"]
)
@pytest.mark.parametrize(
    ("header", "row_template"),
    [(HUCKLEBERRY, "Feed,{},,,Breast,,"), (BABY_BUDDY_FEEDING, "1,1,Iris,,{},formula,bottle,,,")],
)
def test_feed_across_a_clock_change_keeps_its_elapsed_minutes(
    header: str, row_template: str, times: str
) -> None:
    entry = parse_entry(header, row_template.format(times), time_zone="America/New_York")

    assert (entry.data["minutes"], entry.ended_at) == (15, None)


@pytest.mark.parametrize("spelling", ["2026-02-14", "46067", "2/14/26 0:00"])
def test_measurement_date_spelling_is_read(spelling: str) -> None:
    entry = parse_entry("child_id,weight,date", f"1,6.2,{spelling}")

    assert entry.occurred_at == parse_utc("2026-02-14 12:00")
