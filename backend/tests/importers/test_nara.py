import csv
import io

import pytest

from bassinote.importers.errors import SkipReason
from bassinote.importers.parser import ParsedFile, SkippedRow
from tests.importers.parsing import list_values, parse_lines, parse_utc

COMMON_CELLS = {
    "Profile Name": "Iris",
    "Start Date/time": "2026-02-14 09:00:00",
    "Start Date/time (Epoch)": "1771077600250",
    "Created By Caregiver": "Noor",
    "Time Zone": "America/New_York",
    "_activityKey": "t-1",
}


def parse_activity(activity: str, cells: dict[str, str]) -> ParsedFile:
    row = {"Type": activity, **COMMON_CELLS, **cells}
    output = io.StringIO()
    csv.writer(output).writerows([row.keys(), row.values()])
    return parse_lines(output.getvalue(), time_zone="Asia/Tokyo")


def list_data(activity: str, cells: dict[str, str]) -> list[object]:
    return [values.data for values in list_values(parse_activity(activity, cells))]


def test_epoch_decides_the_instant_whatever_time_zone_is_chosen() -> None:
    parsed_file = parse_activity("Sleep", {})

    assert list_values(parsed_file)[0].occurred_at == parse_utc("2026-02-14 14:00:00.250")
    assert not parsed_file.uses_time_zone


@pytest.mark.parametrize("epoch", ["1.77108E+12", "1771080000000"])
def test_rounded_epoch_is_replaced_by_local_time_and_row_zone(epoch: str) -> None:
    parsed_file = parse_activity("Sleep", {"Start Date/time (Epoch)": epoch})

    assert list_values(parsed_file)[0].occurred_at == parse_utc("2026-02-14 14:00")


def test_bottle_is_the_sum_of_volumes_in_different_units() -> None:
    cells = {
        "[Bottle Feed] Type": "Breast Milk Formula",
        "[Bottle Feed] Breast Milk Volume": "40",
        "[Bottle Feed] Breast Milk Volume Unit": "ML",
        "[Bottle Feed] Formula Volume": "2",
        "[Bottle Feed] Formula Volume Unit": "FLOZ",
        "[Bottle Feed] Volume": "500",
    }

    assert list_data("Bottle Feed", cells) == [
        {"kind": "bottle", "milkType": "mixed", "amountMl": 99.147}
    ]


def test_bottle_without_volumes_has_no_amount() -> None:
    assert list_data("Bottle Feed", {}) == [{"kind": "bottle"}]


def test_combo_feed_gives_a_breastfeed_and_a_bottle() -> None:
    cells = {
        "[Combo Feed] Right Duration (Seconds)": "1,200",
        "[Combo Feed] Volume": "30",
        "[Combo Feed] Volume Unit": "ML",
    }

    assert list_data("Combo Feed", cells) == [
        {"kind": "breastRight", "minutes": 20},
        {"kind": "bottle", "amountMl": 30},
    ]


def test_breastfeed_without_durations_keeps_its_side() -> None:
    assert list_data("Breastfeed", {"[Breastfeed] Begin Side": "LEFT"}) == [{"kind": "breastLeft"}]


def test_each_medication_line_is_a_dose_and_the_temperature_is_kept() -> None:
    cells = {
        "[Medical] Medication": "Ibuprofen, 1.5 (ML)\nSaline",
        "[Medical] Temperature": "38.2",
        "[Medical] Temperature Unit": "C",
    }

    assert list_data("Medical", cells) == [
        {"name": "Ibuprofen", "dose": "1.5 ml", "text": "Temperature 38.2 °C"},
        {"name": "Saline", "dose": ""},
    ]


def test_pumping_becomes_a_note_with_its_values() -> None:
    cells = {
        "[Pump] Duration (Seconds)": "600",
        "[Pump] Left Volume": "35",
        "[Pump] Left Volume Unit": "ML",
        "Note": "First line\nSecond line",
    }

    assert list_data("Pump", cells) == [
        {"text": "Pump: 10 min, left volume 35 ml\nFirst line\nSecond line"}
    ]


def test_profile_row_is_skipped_with_its_reason() -> None:
    assert parse_activity("Profile", {}).skipped_rows == [SkippedRow(2, SkipReason.PROFILE, None)]


def test_activity_key_identifies_a_row_that_was_edited() -> None:
    original = parse_activity("Sleep", {})
    edited = parse_activity("Sleep", {"Note": "In the pram"})

    assert edited.entries[0].key == original.entries[0].key


@pytest.mark.parametrize("duration", ["1200", "1,200", "1200 Seconds", "1200s", "20 min"])
def test_duration_is_read_in_its_own_unit(duration: str) -> None:
    data = list_data("Breastfeed", {"[Breastfeed] Left Duration (Seconds)": duration})

    assert data == [{"kind": "breastLeft", "minutes": 20}]


def test_duration_in_an_unknown_unit_is_skipped() -> None:
    parsed_file = parse_activity("Breastfeed", {"[Breastfeed] Left Duration (Seconds)": "5 kg"})

    assert parsed_file.skipped_rows == [SkippedRow(2, SkipReason.INVALID_NUMBER, "5 kg")]
