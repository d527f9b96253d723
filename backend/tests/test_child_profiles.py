from typing import Any
from uuid import uuid4

import httpx2
import pytest

from bassinote import limits
from tests.support.api import Actor, Daycare, get_error, read_json
from tests.support.clock import FakeClock


def edit_child(actor: Actor, daycare: Daycare, **fields: Any) -> httpx2.Response:
    return actor.patch(f"/children/{daycare.child_id}", {"baseVersion": 1, **fields})


def test_created_child_keeps_its_profile(daycare: Daycare) -> None:
    profile: dict[str, Any] = {
        "allergies": ["peanut"],
        "instructions": "Warm the bottle.",
        "safetyNotes": "Auto-injector in the bag.",
        "medications": [{"name": "Vitamin D", "defaultDose": "1 drop"}],
        "contacts": [{"name": "Priya", "relation": "Mother", "phone": "+1 202 555 0142"}],
    }

    child = daycare.owner.create_child(daycare.circle_id, "Test Baby", **profile)

    assert {name: child[name] for name in profile} == profile
    assert child in daycare.owner.get_state()["children"]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "  "},
        {"birthDate": "2026-03-12"},
        {"birthDate": "2026-02-30"},
        {"roomId": str(uuid4())},
        {"allergies": ["Egg"] * (limits.ALLERGIES_MAX_COUNT + 1)},
        {"medications": [{"name": "A"}] * (limits.MEDICATIONS_MAX_COUNT + 1)},
        {"contacts": [{"name": "A", "phone": "1"}] * (limits.CONTACTS_MAX_COUNT + 1)},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_profile_names_the_field(daycare: Daycare, fields: dict[str, Any]) -> None:
    body = {"circleId": daycare.circle_id, "name": "Ada", "birthDate": "2025-08-01", **fields}

    assert read_json(daycare.owner.post("/children", body), 422)["field"] in fields


def test_child_born_today_east_of_utc_is_accepted(daycare: Daycare) -> None:
    child = daycare.owner.create_child(daycare.circle_id, birthDate="2026-03-11")

    assert child["birthDate"] == "2026-03-11"


def test_child_count_is_limited(daycare: Daycare, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(limits, "CHILDREN_MAX_COUNT", 2)
    body = {"circleId": daycare.circle_id, "name": "Ada", "birthDate": "2025-08-01"}

    assert get_error(daycare.owner.post("/children", body)) == (409, "limit_reached")


def test_safety_edit_records_who_and_when(daycare: Daycare, clock: FakeClock) -> None:
    child = read_json(edit_child(daycare.parent, daycare, allergies=["Egg"]))

    assert child["safetyUpdatedBy"] == daycare.parent.id
    assert child["safetyUpdatedAt"] == clock.format_time()


def test_rename_is_not_a_safety_edit(daycare: Daycare) -> None:
    assert read_json(edit_child(daycare.owner, daycare, name="Milena"))["safetyUpdatedBy"] is None


def test_concurrent_edit_does_not_erase_an_allergy(daycare: Daycare) -> None:
    edit_child(daycare.parent, daycare, allergies=["Peanut"])

    response = edit_child(daycare.owner, daycare, allergies=["Egg"], instructions="New")

    error = read_json(response, 409)
    assert (error["code"], error["field"]) == ("profile_conflict", "allergies")
    (child,) = daycare.parent.get_state()["children"]
    assert (child["allergies"], child["instructions"]) == (["Peanut"], "")


def test_concurrent_edits_of_different_fields_both_apply(daycare: Daycare) -> None:
    edit_child(daycare.parent, daycare, allergies=["Peanut"])

    child = read_json(edit_child(daycare.owner, daycare, instructions="Warm the bottle."))

    assert (child["allergies"], child["instructions"]) == (["Peanut"], "Warm the bottle.")


def test_repeated_edit_is_not_a_conflict(daycare: Daycare) -> None:
    medications = [{"name": "Vitamin D"}]
    child = read_json(edit_child(daycare.parent, daycare, medications=medications))

    assert read_json(edit_child(daycare.parent, daycare, medications=medications)) == child


def test_version_from_before_a_restore_conflicts(daycare: Daycare) -> None:
    response = edit_child(daycare.parent, daycare, baseVersion=7, allergies=["Egg"])

    assert get_error(response) == (409, "profile_conflict")


def test_safety_edit_requires_a_base_version(daycare: Daycare) -> None:
    response = edit_child(daycare.parent, daycare, baseVersion=None, allergies=[])

    assert read_json(response, 422)["field"] == "baseVersion"


@pytest.mark.parametrize("fields", [{"name": "X"}, {"birthDate": "2025-01-01"}, {"roomId": None}])
def test_parent_edits_only_safety_fields(daycare: Daycare, fields: dict[str, Any]) -> None:
    response = edit_child(daycare.parent, daycare, allergies=["Egg"], **fields)

    assert get_error(response) == (403, "role_forbidden")
