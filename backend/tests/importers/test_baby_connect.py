from typing import Any

import pytest

from tests.importers.parsing import BABY_CONNECT, parse_entry, parse_lines, parse_utc

START = "2/14/26 9:00 PM"


@pytest.mark.parametrize(
    ("cells", "expected_type", "expected_data"),
    [
        (
            ",Bottle,3,Formula,Iris drank 3 oz of formula",
            "feed",
            {"kind": "bottle", "milkType": "formula", "amountMl": 88.7205},
        ),
        (
            "9,Bottle,60.0,Milk,Iris drank 60 ml of milk (9m)",
            "feed",
            {"kind": "bottle", "minutes": 9, "amountMl": 60, "text": "Milk"},
        ),
        (
            '10,Nursing,,,"Iris nursed (4m right, 6m left)"',
            "feed",
            {"kind": "breastBoth", "minutes": 10, "text": "Left 6 min, right 4 min"},
        ),
        ("62,Nursing,,,Iris nursed (1h02m left)", "feed", {"kind": "breastLeft", "minutes": 62}),
        (",Nursing,,,Iris nursed", "feed", {"kind": "breast"}),
        (",Solid,,,Iris ate pear", "feed", {"kind": "solids", "text": "Iris ate pear"}),
        (
            ",Diaper,,BM+Wet,Iris had a poopy and wet diaper (large)",
            "diaper",
            {"wet": True, "dirty": True, "text": "Large"},
        ),
        (",Diaper,,BM,Iris had a poopy diaper", "diaper", {"wet": False, "dirty": True}),
        (",Diaper,,,Poonam had a dry diaper", "diaper", {"wet": False, "dirty": False}),
        (",Sleep,,,Iris slept in the car (20m)", "sleep", {"text": "In the car"}),
        (",Medicine,,,Iris took 2 ml of Iron", "med", {"name": "Iron", "dose": "2 ml"}),
        (",Weight,14,lbs,Iris's weight: 14 lbs", "note", {"text": "Iris's weight: 14 lbs"}),
        (",Milestone,,,Iris rolled over", "note", {"text": "Milestone: Iris rolled over"}),
    ],
)
def test_row_becomes_entry(cells: str, expected_type: str, expected_data: dict[str, Any]) -> None:
    entry = parse_entry(BABY_CONNECT, f"{START},,{cells},,Noor")

    assert (entry.type, entry.data) == (expected_type, expected_data)


def test_header_with_start_time_and_child_name_is_read() -> None:
    parsed_file = parse_lines(
        "Start Time,End Time,Activity,Duration (min),Quantity,Extra data,Text,Notes,Caregiver,"
        "Child Name",
        "2026-02-14 21:00,2026-02-14 21:00,Diaper,,,Wet,Iris had a wet diaper,,Noor,Iris",
    )

    (entry,) = parsed_file.entries
    assert (entry.values.occurred_at, entry.author_name) == (parse_utc("2026-02-14 21:00"), "Noor")
