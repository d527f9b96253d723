from typing import Any
from uuid import uuid4

import pytest

from bassinote import limits
from bassinote.database import Database
from bassinote.services.sync_epoch import replace_sync_epoch
from tests.support.api import Daycare, get_error, read_json
from tests.support.clock import FakeClock


def get_ids(page: Any) -> set[str]:
    return {record["id"] for name in ("entries", "handoffs", "homeNotes") for record in page[name]}


def get_recent_ids(daycare: Daycare) -> set[str]:
    return get_ids(read_json(daycare.helper.get(f"/children/{daycare.child_id}/recent")))


def test_pages_cover_every_record_type_once(daycare: Daycare) -> None:
    expected_ids = []
    for _ in range(2):
        expected_ids.append(daycare.helper.create_entry(daycare.child_id)["id"])
        expected_ids.append(daycare.parent.create_home_note(daycare.child_id)["id"])
        expected_ids.append(daycare.helper.hand_off({daycare.child_id: "Note"})[0]["id"])

    first_page = daycare.parent.pull(daycare.child_id, limit=4)
    last_page = daycare.parent.pull(daycare.child_id, limit=2, since=first_page["cursor"])

    assert (get_ids(first_page), first_page["hasMore"]) == (set(expected_ids[:4]), True)
    assert (get_ids(last_page), last_page["hasMore"]) == (set(expected_ids[4:]), False)


def test_pull_with_nothing_new_keeps_the_cursor(daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id)
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]

    page = daycare.parent.pull(daycare.child_id, since=cursor)

    assert (get_ids(page), page["cursor"]) == (set(), cursor)


def test_edit_made_offline_long_ago_is_after_the_cursor(daycare: Daycare, clock: FakeClock) -> None:
    entry = daycare.helper.create_entry(daycare.child_id)
    clock.advance(days=1)
    daycare.owner.create_entry(daycare.child_id)
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]

    data = {"wet": True, "dirty": True}
    daycare.helper.edit_entry(entry, updatedAt=clock.format_time(hours=-23), data=data)

    assert get_ids(daycare.parent.pull(daycare.child_id, since=cursor)) == {entry["id"]}


def test_complete_pull_reaches_the_childs_revision(daycare: Daycare) -> None:
    daycare.helper.create_sleep(daycare.child_id)
    daycare.helper.create_entry(daycare.child_id)

    (child,) = daycare.parent.get_state()["children"]

    assert daycare.parent.pull(daycare.child_id)["revision"] == child["revision"] == 2


def test_cursor_of_another_epoch_starts_over(daycare: Daycare, database: Database) -> None:
    entry = daycare.helper.create_entry(daycare.child_id)
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]
    with database.begin_write() as connection:
        replace_sync_epoch(connection)

    assert get_ids(daycare.parent.pull(daycare.child_id, since=cursor)) == {entry["id"]}


@pytest.mark.parametrize(
    "parameters",
    [
        {"since": "2026-03-10T12:00:00Z"},
        {"since": f"ab.{'9' * 30}"},
        {"limit": 0},
        {"limit": limits.PAGE_MAX_SIZE + 1},
    ],
)
def test_invalid_query_is_refused(daycare: Daycare, parameters: dict[str, object]) -> None:
    response = daycare.parent.get(f"/children/{daycare.child_id}/entries", params=parameters)

    assert read_json(response, 422)["field"] in parameters


@pytest.mark.parametrize("resource", ["entries", "recent"])
def test_foreign_and_nonexistent_children_look_alike(daycare: Daycare, resource: str) -> None:
    foreign = daycare.parent.get(f"/children/{daycare.other_child_id}/{resource}")
    nonexistent = daycare.parent.get(f"/children/{uuid4()}/{resource}")

    assert get_error(foreign) == (403, "no_access")
    assert foreign.content == nonexistent.content


def test_recent_covers_48_hours(daycare: Daycare, clock: FakeClock) -> None:
    daycare.helper.create_entry(daycare.child_id)
    clock.advance(hours=2)
    expected_ids = {daycare.helper.create_entry(daycare.child_id)["id"] for _ in range(2)}
    clock.advance(hours=47)

    assert get_recent_ids(daycare) == expected_ids


def test_recent_has_the_latest_undeleted_entry_of_a_type(
    daycare: Daycare, clock: FakeClock
) -> None:
    entries = [
        daycare.helper.create_entry(daycare.child_id, occurredAt=clock.format_time(hours=hours))
        for hours in (-3, -2, -1)
    ]
    daycare.helper.delete(f"/entries/{entries[2]['id']}")
    clock.advance(days=10)

    assert get_recent_ids(daycare) == {entries[1]["id"]}


def test_recent_has_the_last_dose_of_each_medicine(daycare: Daycare, clock: FakeClock) -> None:
    dose_ids = []
    for name in ("Paracetamol", "Paracetamol", "Vitamin D"):
        dose = daycare.helper.create_entry(daycare.child_id, type="med", data={"name": name})
        dose_ids.append(dose["id"])
        clock.advance(days=5)

    assert get_recent_ids(daycare) == set(dose_ids[1:])


def test_recent_has_the_open_and_the_last_ended_sleep(daycare: Daycare, clock: FakeClock) -> None:
    ended_sleep = daycare.helper.create_sleep(
        daycare.child_id,
        occurredAt=clock.format_time(hours=-3),
        endedAt=clock.format_time(hours=-2),
    )
    open_sleep = daycare.helper.create_sleep(daycare.child_id)
    clock.advance(days=10)

    assert get_recent_ids(daycare) == {ended_sleep["id"], open_sleep["id"]}


def test_recent_has_old_notes_until_acknowledged(daycare: Daycare, clock: FakeClock) -> None:
    (handoff,) = daycare.owner.hand_off({daycare.child_id: "Bottle in fridge"})
    home_note = daycare.parent.create_home_note(daycare.child_id)
    clock.advance(days=10)
    assert get_recent_ids(daycare) == {handoff["id"], home_note["id"]}

    daycare.helper.post(f"/handoffs/{handoff['id']}/acknowledge")
    daycare.helper.post(f"/home-notes/{home_note['id']}/acknowledge")

    assert get_recent_ids(daycare) == set()


def test_recent_has_an_acknowledged_dose_from_home(daycare: Daycare, clock: FakeClock) -> None:
    note = daycare.parent.create_home_note(daycare.child_id, medication={"name": "Ibuprofen"})
    daycare.helper.post(f"/home-notes/{note['id']}/acknowledge")
    clock.advance(days=10)

    assert get_recent_ids(daycare) == {note["id"]}
