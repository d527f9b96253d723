from typing import Any

import pytest

from bassinote.importers.errors import AnswersNeededError
from tests.importers.parsing import (
    BABY_BUDDY_CHILD,
    BABY_BUDDY_FEEDING,
    list_values,
    parse_entry,
    parse_lines,
)

TIME = "2026-02-14 09:00:00"
INTERVAL = f"{TIME},2026-02-14 09:20:00"
IRIS_BOTTLE = f"1,1,Iris,Vale,{INTERVAL},formula,bottle,90,,"
OTTO_BOTTLE = f"2,2,Otto,Vale,{INTERVAL},formula,bottle,120,,"


@pytest.mark.parametrize(
    ("columns", "cells", "expected_type", "expected_data"),
    [
        (
            "start,end,type,method,amount",
            f'{INTERVAL},formula,bottle,"4,5"',
            "feed",
            {"kind": "bottle", "milkType": "formula", "minutes": 20, "amountMl": 133.08075},
        ),
        (
            "start,end,type,method,amount",
            f"{INTERVAL},breast milk,both breasts,",
            "feed",
            {"kind": "breastBoth", "minutes": 20},
        ),
        (
            "start,end,type,method,amount",
            f"{INTERVAL},solid food,self fed,40.0",
            "feed",
            {"kind": "solids", "minutes": 20, "text": "Amount: 40"},
        ),
        ("start,end,nap,tags", f"{INTERVAL},1,car", "sleep", {"text": "Tags: car"}),
        ("time,wet,solid", f"{TIME},0,0", "diaper", {"wet": False, "dirty": False}),
        ("time,wet,solid", f"{TIME},FALSE,TRUE", "diaper", {"wet": False, "dirty": True}),
        (
            "name,dosage,dosage_unit,time",
            f"Iron,2.0,ml,{TIME}",
            "med",
            {"name": "Iron", "dose": "2 ml"},
        ),
        ("note,time", f"Très calme 😊,{TIME}", "note", {"text": "Très calme 😊"}),
        ("start,end,amount", f"{INTERVAL},80", "note", {"text": "Pumping: 80, 20 min"}),
        ("start,end,milestone", f"{INTERVAL},", "note", {"text": "Tummy time: 20 min"}),
        ("temperature,time", f'"37,4",{TIME}', "note", {"text": "Temperature: 37.4"}),
        ("weight,date", "6.2,2026-02-14", "note", {"text": "Weight: 6.2"}),
    ],
)
def test_header_decides_the_entry_type(
    columns: str, cells: str, expected_type: str, expected_data: dict[str, Any]
) -> None:
    entry = parse_entry(f"{BABY_BUDDY_CHILD},{columns}", f"1,1,Iris,Vale,{cells}", unit="oz")

    assert (entry.type, entry.data) == (expected_type, expected_data)


def test_file_with_fewer_columns_in_another_order_is_read() -> None:
    assert parse_entry("start,end,child_id", f"{INTERVAL},1").type == "sleep"


def test_all_open_questions_are_asked_at_once() -> None:
    content = f"{BABY_BUDDY_FEEDING}\n{OTTO_BOTTLE}\n{IRIS_BOTTLE}"

    with pytest.raises(AnswersNeededError) as error:
        parse_lines(content.replace("2026-02-14", "1/2/26"))

    assert error.value.details == {
        "childNames": ["Iris Vale", "Otto Vale"],
        "needsUnit": True,
        "ambiguousDate": "1/2/26",
    }


def test_only_the_chosen_childs_rows_are_read() -> None:
    parsed_file = parse_lines(
        BABY_BUDDY_FEEDING, IRIS_BOTTLE, OTTO_BOTTLE, unit="ml", child_name=" otto  VALE"
    )

    assert [values.data["amountMl"] for values in list_values(parsed_file)] == [120]
    assert parsed_file.other_child_row_count == 1


def test_children_with_the_same_name_are_separate_choices() -> None:
    with pytest.raises(AnswersNeededError) as error:
        parse_lines(BABY_BUDDY_FEEDING, IRIS_BOTTLE, OTTO_BOTTLE.replace("Otto", "Iris"))

    assert error.value.details is not None
    assert error.value.details["childNames"] == ["Iris Vale (1)", "Iris Vale (2)"]
