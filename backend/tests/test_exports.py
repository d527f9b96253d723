import csv
import io
import re
from typing import Any

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bassinote.export_format import escape_cell, unescape_cell
from tests.support.api import Actor, Api, Daycare, get_error, read_json
from tests.support.imports import import_file, list_live_entries, upload_file

AWKWARD_TEXTS = ["=1+1", "'quoted'", 'a;"b",\r\n- c\n@d', "+49 30", "שלום 😊", "1,5", "TRUE"]
FORMULA_TEXT = st.text(alphabet="=+-@'\";,\t\r\n a")


def export_diary(actor: Actor, child_id: str, **parameters: str) -> bytes:
    response = actor.get(f"/children/{child_id}/export", params=parameters)
    assert response.status_code == 200, response.text
    return response.content


def read_rows(content: bytes) -> list[dict[str, str]]:
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def list_entry_values(actor: Actor, child_id: str) -> list[list[Any]]:
    return [
        [entry[field] for field in ("type", "occurredAt", "endedAt", "data")]
        for entry in list_live_entries(actor, child_id)
    ]


def test_export_imported_into_a_new_child_gives_the_same_entries(
    daycare: Daycare, api: Api
) -> None:
    diary: list[tuple[str, dict[str, Any]]] = [
        ("feed", {"kind": "bottle", "amountMl": 73.93375, "milkType": "other", "minutes": 7}),
        ("feed", {"kind": "bottle", "amountMl": 100 / 3, "minutes": 2.5}),
        ("feed", {"kind": "breastBoth", "text": "Both"}),
        ("diaper", {"wet": False, "dirty": False}),
        ("mood", {"level": 2}),
        ("med", {"name": "=Iron", "dose": "-1"}),
        ("med", {"name": "Saline", "dose": ""}),
        *(("note", {"text": text}) for text in AWKWARD_TEXTS),
    ]
    daycare.helper.create_sleep(
        daycare.child_id,
        occurredAt=api.clock.format_time(hours=-2),
        endedAt=api.clock.format_time(hours=-1),
    )
    for entry_type, data in diary:
        api.clock.advance(seconds=1.234)
        daycare.helper.create_entry(daycare.child_id, type=entry_type, data=data)
    content = export_diary(daycare.parent, daycare.child_id, timeZone="Asia/Kathmandu")

    import_file(daycare.owner, daycare.other_child_id, content, timeZone="America/Lima")

    assert list_entry_values(daycare.owner, daycare.other_child_id) == list_entry_values(
        daycare.owner, daycare.child_id
    )


def test_export_imported_into_its_own_child_adds_nothing(daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id)
    daycare.helper.hand_off({daycare.child_id: "Bottle in fridge"})
    daycare.parent.create_home_note(daycare.child_id)
    content = export_diary(daycare.owner, daycare.child_id)

    summary = read_json(upload_file(daycare.owner, daycare.child_id, content))

    assert (summary["entryCount"], summary["duplicateCount"]) == (0, 3)


def test_export_holds_handoffs_and_home_notes_with_their_authors(
    daycare: Daycare, api: Api
) -> None:
    daycare.helper.hand_off({daycare.child_id: "Bottle in fridge"})
    api.clock.advance(minutes=1)
    daycare.parent.create_home_note(
        daycare.child_id,
        text="Teething",
        medication={"name": "Ibuprofen", "dose": "2 ml"},
        givenAt=api.clock.format_time(hours=-1),
    )

    rows = read_rows(export_diary(daycare.parent, daycare.child_id, timeZone="Europe/Berlin"))

    columns = ("Type", "Text", "Medicine", "Given at", "Logged by")
    assert [[row[column] for column in columns] for row in rows] == [
        ["handoff", "Bottle in fridge", "", "", "Dana"],
        ["home note", "Teething", "Ibuprofen", "2026-03-10T12:01:00.000+01:00", "Priya"],
    ]


def test_dose_given_at_home_is_imported_as_a_medicine_entry(daycare: Daycare, api: Api) -> None:
    medication = {"name": "Ibuprofen", "dose": "2 ml"}
    given_at = api.clock.format_time(hours=-1)
    daycare.parent.create_home_note(
        daycare.child_id, text="Teething", medication=medication, givenAt=given_at
    )

    import_file(
        daycare.owner, daycare.other_child_id, export_diary(daycare.owner, daycare.child_id)
    )

    assert list_entry_values(daycare.owner, daycare.other_child_id) == [
        ["med", given_at, None, {**medication, "text": "Teething"}]
    ]


def test_export_leaves_out_deleted_records(daycare: Daycare) -> None:
    entry = daycare.helper.create_entry(daycare.child_id)
    home_note = daycare.parent.create_home_note(daycare.child_id)
    daycare.helper.delete(f"/entries/{entry['id']}")
    daycare.parent.delete(f"/home-notes/{home_note['id']}")

    assert read_rows(export_diary(daycare.owner, daycare.child_id)) == []


def test_export_holds_nothing_of_another_family(daycare: Daycare) -> None:
    daycare.helper.hand_off({daycare.child_id: "Own note", daycare.other_child_id: "Private"})
    daycare.helper.create_entry(daycare.other_child_id, type="note", data={"text": "Private"})
    daycare.other_parent.create_home_note(daycare.other_child_id, text="Private")

    rows = read_rows(export_diary(daycare.parent, daycare.child_id))

    assert [(row["Text"], row["Logged by"]) for row in rows] == [("Own note", "Dana")]


@pytest.mark.parametrize(
    ("role", "expected_code"), [("helper", "role_forbidden"), ("other_parent", "no_access")]
)
def test_export_is_refused(daycare: Daycare, role: str, expected_code: str) -> None:
    response = getattr(daycare, role).get(f"/children/{daycare.child_id}/export")

    assert get_error(response) == (403, expected_code)


def test_every_user_text_in_the_export_is_escaped(daycare: Daycare) -> None:
    read_json(daycare.helper.patch("/me", {"displayName": "@Dana"}))
    data = {"name": "=A1", "dose": "+2", "text": "-3"}
    daycare.helper.create_entry(daycare.child_id, type="med", data=data)

    (row,) = read_rows(export_diary(daycare.owner, daycare.child_id))

    cells = [row[column] for column in ("Medicine", "Dose", "Text", "Logged by")]
    assert cells == ["'=A1", "'+2", "'-3", "'@Dana"]


@settings(derandomize=True, max_examples=500)
@given(FORMULA_TEXT)
def test_escaped_cell_starts_no_formula_under_any_delimiter(text: str) -> None:
    cells = re.split(r"[;\t\r\n]", escape_cell(text))

    assert not any(cell.lstrip(' "').startswith(("=", "+", "-", "@")) for cell in cells)


@settings(derandomize=True, max_examples=500)
@given(FORMULA_TEXT)
def test_unescaping_restores_any_text(text: str) -> None:
    assert unescape_cell(escape_cell(text)) == text
