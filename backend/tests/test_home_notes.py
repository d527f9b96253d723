from typing import Any
from uuid import uuid4

import pytest

from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock

DOSE = {"name": "Paracetamol", "dose": "2.5 ml"}


def test_caregiver_pulls_a_dose_given_at_home(daycare: Daycare, clock: FakeClock) -> None:
    given_at = clock.format_time(hours=-2)
    daycare.parent.create_home_note(daycare.child_id, text="", medication=DOSE, givenAt=given_at)

    (note,) = daycare.helper.pull(daycare.child_id)["homeNotes"]

    assert (note["medication"], note["givenAt"]) == (DOSE, given_at)


def test_dose_time_from_a_fast_clock_is_shifted_back(daycare: Daycare, clock: FakeClock) -> None:
    note = daycare.parent.create_home_note(
        daycare.child_id,
        medication=DOSE,
        givenAt=clock.format_time(hours=4),
        loggedAt=clock.format_time(hours=5),
    )

    assert note["givenAt"] == clock.format_time(hours=-1)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"text": "  "}, "text"),
        ({"text": "Note", "givenAt": "2026-03-10T11:00:00Z"}, "givenAt"),
        ({"medication": DOSE, "givenAt": "2026-03-10T13:00:00Z"}, "givenAt"),
        ({"medication": {"dose": "5 ml"}}, "medication.name"),
    ],
)
def test_invalid_note_names_the_field(daycare: Daycare, fields: Any, expected_field: str) -> None:
    body = {"clientId": str(uuid4()), "childId": daycare.child_id, **fields}

    assert read_json(daycare.parent.post("/home-notes", body), 422)["field"] == expected_field


def test_repeated_request_returns_the_existing_note(daycare: Daycare) -> None:
    note = daycare.parent.create_home_note(daycare.child_id)
    body = {name: note[name] for name in ("clientId", "childId", "text")}

    assert read_json(daycare.parent.post("/home-notes", body), 200) == note


def test_caregivers_learn_the_authors_name(daycare: Daycare) -> None:
    daycare.parent.create_home_note(daycare.child_id)

    authors = daycare.helper.get_state()["authors"]

    assert {"id": daycare.parent.id, "displayName": "Priya"} in authors


def test_caregiver_acknowledges_by_name(daycare: Daycare) -> None:
    note = daycare.parent.create_home_note(daycare.child_id)

    acknowledged = read_json(daycare.helper.post(f"/home-notes/{note['id']}/acknowledge"))

    assert acknowledged["acknowledgedBy"] == daycare.helper.id


def test_deleted_note_is_pulled_without_content(daycare: Daycare) -> None:
    note = daycare.parent.create_home_note(daycare.child_id, medication=DOSE)

    daycare.parent.delete(f"/home-notes/{note['clientId']}")

    (pulled,) = daycare.helper.pull(daycare.child_id)["homeNotes"]
    assert (pulled["text"], pulled["medication"], pulled["givenAt"]) == ("", None, None)
    assert pulled["deletedAt"] is not None


def test_other_parent_of_the_child_cannot_delete_the_note(api: Api, daycare: Daycare) -> None:
    second_parent = api.sign_in("Sam")
    api.add_member(daycare.circle_id, second_parent, "parent", [daycare.child_id])
    note = daycare.parent.create_home_note(daycare.child_id)

    assert get_error(second_parent.delete(f"/home-notes/{note['id']}")) == (403, "role_forbidden")
