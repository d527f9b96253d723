from typing import Any

import pytest

from tests.support.api import Daycare, get_error, read_json
from tests.support.clock import FakeClock


@pytest.mark.parametrize(
    ("entry_type", "data"),
    [
        ("feed", {"kind": "bottle", "amountMl": 73.93, "milkType": "formula"}),
        ("feed", {"kind": "breastBoth", "minutes": 20}),
        ("sleep", {"text": "In the stroller"}),
        ("diaper", {"wet": False, "dirty": False}),
        ("mood", {"level": 5}),
        ("med", {"name": "Vitamin D", "dose": ""}),
        ("note", {"text": "First line\nSecond line"}),
    ],
)
def test_parent_pulls_the_logged_data(daycare: Daycare, entry_type: str, data: Any) -> None:
    entry = daycare.helper.create_entry(daycare.child_id, type=entry_type, data=data)

    assert daycare.parent.pull(daycare.child_id)["entries"] == [entry]
    assert (entry["data"], entry["authorId"]) == (data, daycare.helper.id)


@pytest.mark.parametrize(
    ("entry_type", "data", "field"),
    [
        ("feed", {}, "data.kind"),
        ("feed", {"kind": "bottle", "amountMl": -5}, "data.amountMl"),
        ("feed", {"kind": "bottle", "amountMl": 2001}, "data.amountMl"),
        ("feed", {"kind": "bottle", "amountMl": True}, "data.amountMl"),
        ("feed", {"kind": "bottle", "amount": 90}, "data.amount"),
        ("diaper", {"wet": True}, "data.dirty"),
        ("mood", {"level": 6}, "data.level"),
        ("mood", {"level": 3, "wet": True}, "data.wet"),
        ("med", {"name": " "}, "data.name"),
        ("note", {"text": " \n"}, "data.text"),
        ("bath", {}, "type"),
    ],
)
def test_invalid_data_names_the_field_and_saves_nothing(
    daycare: Daycare, entry_type: str, data: Any, field: str
) -> None:
    body = daycare.helper.build_entry(daycare.child_id, type=entry_type, data=data)

    error = read_json(daycare.helper.post("/entries", body), 422)

    assert (error["code"], error["field"]) == ("invalid_input", field)
    assert field in error["message"]
    assert daycare.owner.pull(daycare.child_id)["revision"] == 0


def test_repeated_request_returns_the_existing_entry(daycare: Daycare, clock: FakeClock) -> None:
    body = daycare.helper.build_entry(daycare.child_id)
    entry = read_json(daycare.helper.post("/entries", body), 201)
    clock.advance(days=2)

    assert read_json(daycare.helper.post("/entries", body), 200) == entry
    assert daycare.owner.pull(daycare.child_id)["entries"] == [entry]


def test_repeated_request_does_not_undo_a_deletion(daycare: Daycare) -> None:
    body = daycare.helper.build_entry(daycare.child_id)
    daycare.helper.post("/entries", body)
    daycare.helper.delete(f"/entries/{body['clientId']}")

    assert read_json(daycare.helper.post("/entries", body))["deletedAt"] is not None


def test_another_authors_client_id_conflicts(daycare: Daycare) -> None:
    body = daycare.helper.build_entry(daycare.child_id)
    daycare.helper.post("/entries", body)

    assert get_error(daycare.owner.post("/entries", body)) == (409, "client_id_conflict")


def test_client_id_cannot_shadow_another_entrys_id(daycare: Daycare) -> None:
    entry = daycare.owner.create_entry(daycare.child_id)
    daycare.helper.create_entry(daycare.child_id, clientId=entry["id"])

    daycare.owner.delete(f"/entries/{entry['id']}")

    pulled = daycare.owner.pull(daycare.child_id)["entries"]
    assert [item["id"] for item in pulled if item["deletedAt"]] == [entry["id"]]


def test_offset_is_converted_to_utc(daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id, occurredAt="2026-03-10T06:30:00.123456-05:00")

    (entry,) = daycare.parent.pull(daycare.child_id)["entries"]

    assert entry["occurredAt"] == "2026-03-10T11:30:00.123Z"


@pytest.mark.parametrize(
    "occurred_at", ["2026-03-10T11:30:00", 1773142200, "1773142200", "0001-01-01T00:00:00+14:00"]
)
def test_malformed_instant_is_refused(daycare: Daycare, occurred_at: object) -> None:
    body = daycare.helper.build_entry(daycare.child_id, occurredAt=occurred_at)

    assert read_json(daycare.helper.post("/entries", body), 422)["field"] == "occurredAt"


@pytest.mark.parametrize("hours", [-25, 1])
def test_time_outside_the_window_is_refused(daycare: Daycare, clock: FakeClock, hours: int) -> None:
    body = daycare.helper.build_entry(daycare.child_id, occurredAt=clock.format_time(hours=hours))

    assert get_error(daycare.helper.post("/entries", body)) == (422, "time_out_of_range")


def test_time_seconds_ahead_is_capped_at_now(daycare: Daycare, clock: FakeClock) -> None:
    entry = daycare.helper.create_entry(daycare.child_id, occurredAt=clock.format_time(seconds=5))

    assert entry["occurredAt"] == clock.format_time()


def test_entry_queued_for_days_keeps_its_time(daycare: Daycare, clock: FakeClock) -> None:
    logged_at, occurred_at = clock.format_time(days=-3), clock.format_time(days=-4)

    entry = daycare.helper.create_entry(
        daycare.child_id, occurredAt=occurred_at, loggedAt=logged_at
    )

    assert (entry["occurredAt"], entry["updatedAt"]) == (occurred_at, logged_at)


def test_times_from_a_fast_clock_are_shifted_back(daycare: Daycare, clock: FakeClock) -> None:
    entry = daycare.helper.create_sleep(
        daycare.child_id,
        occurredAt=clock.format_time(hours=3, minutes=-50),
        endedAt=clock.format_time(hours=3, minutes=-10),
        loggedAt=clock.format_time(hours=3),
    )

    assert entry["occurredAt"] == clock.format_time(minutes=-50)
    assert entry["endedAt"] == clock.format_time(minutes=-10)
    assert entry["updatedAt"] == clock.format_time()


def test_parent_cannot_log(daycare: Daycare) -> None:
    response = daycare.parent.post("/entries", daycare.parent.build_entry(daycare.child_id))

    assert get_error(response) == (403, "role_forbidden")


def test_deleted_entry_is_pulled_without_content(daycare: Daycare, clock: FakeClock) -> None:
    entry = daycare.helper.create_entry(daycare.child_id, type="note", data={"text": "Private"})

    assert daycare.owner.delete(f"/entries/{entry['id']}").status_code == 204

    (pulled,) = daycare.parent.pull(daycare.child_id)["entries"]
    assert (pulled["data"], pulled["deletedAt"]) == ({}, clock.format_time())


def test_repeated_deletion_changes_nothing(daycare: Daycare, clock: FakeClock) -> None:
    path = f"/entries/{daycare.helper.create_entry(daycare.child_id)['id']}"
    daycare.helper.delete(path)
    expected_page = daycare.helper.pull(daycare.child_id)
    clock.advance(minutes=1)

    assert daycare.helper.delete(path).status_code == 204
    assert daycare.helper.pull(daycare.child_id) == expected_page


def test_helper_cannot_delete_another_authors_entry(daycare: Daycare) -> None:
    entry = daycare.owner.create_entry(daycare.child_id)

    assert get_error(daycare.helper.delete(f"/entries/{entry['id']}")) == (403, "role_forbidden")
