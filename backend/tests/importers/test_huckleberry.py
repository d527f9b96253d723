from typing import Any

import pytest

from tests.importers.parsing import HUCKLEBERRY, parse_entry, parse_lines, parse_utc

START = "2026-02-14 09:00"


@pytest.mark.parametrize(
    ("row", "expected_type", "expected_data"),
    [
        (
            f"Feed,{START},,,Formula,Bottle,90ml,Sleepy",
            "feed",
            {"kind": "bottle", "milkType": "formula", "amountMl": 90, "text": "Sleepy"},
        ),
        (
            f"Feed,{START},,,Mixed,Bottle,2oz,",
            "feed",
            {"kind": "bottle", "milkType": "mixed", "amountMl": 59.147},
        ),
        (f"Feed,{START},,,Goat Milk,Bottle,,", "feed", {"kind": "bottle", "text": "Goat Milk"}),
        (
            f"Feed,{START},2026-02-14 09:12,00:11,00:05R,Breast,00:07L,",
            "feed",
            {"kind": "breastBoth", "minutes": 12, "text": "Left 7 min, right 5 min"},
        ),
        (f"Feed,{START},,,00:05R,Breast,,", "feed", {"kind": "breastRight", "minutes": 5}),
        (f'Solids,{START},,,"Pear, oats",,,', "feed", {"kind": "solids", "text": "Pear, oats"}),
        (f"Diaper,{START},,,,,Pee,", "diaper", {"wet": True, "dirty": False}),
        (f"Diaper,{START},,,,,Dry,", "diaper", {"wet": False, "dirty": False}),
        (
            f"Diaper,{START},,green,,,Poo:large,",
            "diaper",
            {"wet": False, "dirty": True, "text": "Poo:large, green"},
        ),
        (f"Diaper,{START},,,,,Both,", "diaper", {"wet": True, "dirty": True}),
        (f"Diaper,{START},,,,,,", "note", {"text": "Diaper"}),
        (f"Meds,{START},,,,Vitamin D,,", "med", {"name": "Vitamin D", "dose": ""}),
        (f"Meds,{START},,,2ml,,,", "note", {"text": "Medicine: 2ml"}),
        (f"Growth,{START},,,6kg,61cm,,Clinic", "note", {"text": "Growth: 6kg, 61cm\nClinic"}),
        (f"Bath,{START},2026-02-14 09:10,00:09,,,,", "note", {"text": "Bath: 10 min"}),
    ],
)
def test_row_becomes_entry(row: str, expected_type: str, expected_data: dict[str, Any]) -> None:
    entry = parse_entry(HUCKLEBERRY, row)

    assert (entry.type, entry.data) == (expected_type, expected_data)


def test_sleep_ends_at_end_column_when_duration_is_a_minute_short() -> None:
    entry = parse_entry(HUCKLEBERRY, f"Sleep,{START},2026-02-14 10:30,01:29,,,,")

    assert entry.ended_at == parse_utc("2026-02-14 10:30")


def test_logged_by_column_gives_author_name() -> None:
    parsed_file = parse_lines(f"{HUCKLEBERRY},Logged By", f"Diaper,{START},,,,,Pee,,Noor")

    assert parsed_file.entries[0].author_name == "Noor"
