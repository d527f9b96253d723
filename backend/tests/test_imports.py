from concurrent.futures import ThreadPoolExecutor

import pytest

from bassinote.database import Database
from bassinote.limits import IMPORT_MAX_BYTES
from bassinote.services import imports
from dev.push import RecordingPushSender
from tests.importers.parsing import HUCKLEBERRY
from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.databases import dump_tables
from tests.support.imports import build_file, import_file, list_live_entries, upload_file

BOTTLE = "Feed,2026-02-14 09:00,,,Formula,Bottle,90ml,"
SLEEP = "Sleep,2026-02-14 20:00,2026-02-15 06:00,10:00,,,,"
DIAPER = "Diaper,2026-02-16 07:00,,,,,Pee,"
HISTORY = build_file(BOTTLE, SLEEP)


def test_dry_run_gives_counts_range_and_skipped_rows(daycare: Daycare) -> None:
    content = build_file(BOTTLE, "Sleep,later,,,,,,", SLEEP)

    response = upload_file(daycare.owner, daycare.child_id, content, dryRun="true")

    assert read_json(response) == {
        "id": None,
        "source": "huckleberry",
        "rowCount": 3,
        "entryCount": 2,
        "countsByType": {"feed": 1, "sleep": 1},
        "duplicateCount": 0,
        "otherChildRowCount": 0,
        "firstOccurredAt": "2026-02-14T09:00:00.000Z",
        "lastOccurredAt": "2026-02-14T20:00:00.000Z",
        "usesTimeZone": True,
        "skippedRows": [{"line": 3, "reason": "invalid_time", "value": "later"}],
    }


def test_dry_run_changes_nothing(daycare: Daycare, database: Database) -> None:
    tables_before = dump_tables(database)

    read_json(upload_file(daycare.owner, daycare.child_id, HISTORY, dryRun="true"))

    assert dump_tables(database) == tables_before


def test_imported_entry_has_its_values_and_original_author(daycare: Daycare) -> None:
    content = f"{HUCKLEBERRY},Logged By\n{BOTTLE}Très bien 😊,Noor".encode()

    summary = import_file(daycare.owner, daycare.child_id, content, timeZone="Europe/Berlin")

    (entry,) = list_live_entries(daycare.parent, daycare.child_id)
    assert entry["occurredAt"] == "2026-02-14T08:00:00.000Z"
    assert entry["data"] == {
        "kind": "bottle",
        "milkType": "formula",
        "amountMl": 90,
        "text": "Très bien 😊",
    }
    assert (entry["importId"], entry["importedAuthorName"]) == (summary["id"], "Noor")


def test_same_file_again_adds_nothing_even_in_another_time_zone(daycare: Daycare) -> None:
    import_file(daycare.owner, daycare.child_id, HISTORY)

    summary = read_json(
        upload_file(daycare.owner, daycare.child_id, HISTORY, timeZone="Asia/Tokyo")
    )

    assert (summary["id"], summary["entryCount"], summary["duplicateCount"]) == (None, 0, 2)
    assert len(read_json(daycare.owner.get(f"/children/{daycare.child_id}/imports"))) == 1


def test_longer_export_adds_only_its_new_rows(daycare: Daycare) -> None:
    import_file(daycare.owner, daycare.child_id, HISTORY)

    summary = import_file(daycare.owner, daycare.child_id, build_file(DIAPER, BOTTLE, SLEEP))

    assert summary["countsByType"] == {"diaper": 1}


def test_identical_rows_in_one_file_are_both_kept(daycare: Daycare) -> None:
    summary = import_file(daycare.owner, daycare.child_id, build_file(DIAPER, DIAPER))

    assert summary["entryCount"] == 2


def test_same_file_into_a_twin_adds_everything(daycare: Daycare) -> None:
    import_file(daycare.owner, daycare.child_id, HISTORY)

    assert import_file(daycare.owner, daycare.other_child_id, HISTORY)["entryCount"] == 2


def test_concurrent_imports_of_one_file_add_it_once(daycare: Daycare) -> None:
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda _: upload_file(daycare.owner, daycare.child_id, HISTORY), range(4)
        )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert len(list_live_entries(daycare.owner, daycare.child_id)) == 2


def test_row_imported_while_the_file_is_parsed_is_not_added_again(
    daycare: Daycare, monkeypatch: pytest.MonkeyPatch
) -> None:
    import_file(daycare.owner, daycare.child_id, build_file(BOTTLE))
    monkeypatch.setattr(imports, "list_known_keys", lambda *_args: set())

    summary = import_file(daycare.owner, daycare.child_id, HISTORY)

    assert (summary["entryCount"], summary["duplicateCount"]) == (1, 1)


def test_deleted_entry_does_not_come_back_with_a_longer_export(daycare: Daycare) -> None:
    import_file(daycare.owner, daycare.child_id, HISTORY)
    bottle, _ = list_live_entries(daycare.owner, daycare.child_id)
    daycare.owner.delete(f"/entries/{bottle['id']}")

    summary = import_file(daycare.owner, daycare.child_id, build_file(BOTTLE, SLEEP, DIAPER))

    assert summary["countsByType"] == {"diaper": 1}


def test_imported_sleep_without_an_end_is_never_open(daycare: Daycare) -> None:
    import_file(daycare.owner, daycare.child_id, build_file("Sleep,2026-03-10 11:00,,,,,,"))

    (sleep,) = list_live_entries(daycare.owner, daycare.child_id)
    assert (sleep["endedAt"], sleep["isEndUnknown"]) == (None, True)


def test_later_imported_sleep_leaves_the_open_sleep_open(daycare: Daycare, api: Api) -> None:
    daycare.helper.create_sleep(daycare.child_id, occurredAt=api.clock.format_time(hours=-3))
    content = build_file("Sleep,2026-03-10 10:00,2026-03-10 11:00,,,,,")

    import_file(daycare.owner, daycare.child_id, content)

    open_sleep, _ = list_live_entries(daycare.owner, daycare.child_id)
    assert (open_sleep["endedAt"], open_sleep["isEndUnknown"]) == (None, False)


def test_pull_after_an_import_returns_its_entries_and_later_ones(daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id)
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]

    import_file(daycare.owner, daycare.child_id, HISTORY)
    daycare.helper.create_entry(daycare.child_id)

    page = daycare.parent.pull(daycare.child_id, since=cursor)
    assert [entry["revision"] for entry in page["entries"]] == [2, 3, 4]


def test_pull_after_a_longer_export_returns_its_new_rows_and_later_ones(daycare: Daycare) -> None:
    import_file(daycare.owner, daycare.child_id, HISTORY)
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]

    import_file(daycare.owner, daycare.child_id, build_file(BOTTLE, SLEEP, DIAPER))
    daycare.helper.create_entry(daycare.child_id, type="mood", data={"level": 3})

    page = daycare.parent.pull(daycare.child_id, since=cursor)
    assert [entry["type"] for entry in page["entries"]] == ["diaper", "mood"]


def test_import_sends_one_event_to_the_childs_viewers_only(daycare: Daycare, api: Api) -> None:
    daycare.owner.create_entry(daycare.child_id)
    parent_socket = api.connect_socket(daycare.parent)
    other_parent_socket = api.connect_socket(daycare.other_parent)

    import_file(daycare.owner, daycare.child_id, HISTORY)

    assert api.drain_events(parent_socket) == [("child:changed", {"childId": daycare.child_id})]
    assert api.drain_events(other_parent_socket) == []


def test_import_sends_no_notification(daycare: Daycare, push_sender: RecordingPushSender) -> None:
    preferences = {"feed": True, "sleep": True, "med": True, "handoff": True}
    read_json(daycare.parent.patch("/me", {"notifyPrefs": preferences}))

    import_file(daycare.owner, daycare.child_id, HISTORY)

    assert push_sender.messages == []


def test_failure_after_the_insert_leaves_nothing(
    daycare: Daycare, database: Database, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_error(*_args: object) -> None:
        raise RuntimeError("Simulated failure.")

    monkeypatch.setattr(imports, "emit_child_changed", raise_error)
    tables_before = dump_tables(database)

    response = upload_file(daycare.owner, daycare.child_id, HISTORY)

    assert response.status_code == 500
    assert dump_tables(database) == tables_before


def test_list_describes_each_import(daycare: Daycare) -> None:
    summary = import_file(
        daycare.owner, daycare.child_id, HISTORY, file_name="Z%C3%B6e 1.csv", timeZone="etc/utc"
    )

    assert read_json(daycare.owner.get(f"/children/{daycare.child_id}/imports")) == [
        {
            "id": summary["id"],
            "childId": daycare.child_id,
            "source": "huckleberry",
            "fileName": "Zöe 1.csv",
            "timeZone": "Etc/UTC",
            "entryCount": 2,
            "firstOccurredAt": "2026-02-14T09:00:00.000Z",
            "lastOccurredAt": "2026-02-14T20:00:00.000Z",
            "createdAt": "2026-03-10T12:00:00.000Z",
        }
    ]


def test_undo_reaches_devices_as_deletions_of_the_imported_entries(daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id)
    summary = import_file(daycare.owner, daycare.child_id, HISTORY)
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]

    assert daycare.owner.delete(f"/imports/{summary['id']}").status_code == 204

    changes = daycare.parent.pull(daycare.child_id, since=cursor)["entries"]
    assert [(bool(entry["deletedAt"]), entry["data"]) for entry in changes] == [(True, {})] * 2
    assert len(list_live_entries(daycare.parent, daycare.child_id)) == 1


def test_undo_reaches_devices_after_an_imported_entry_changed(daycare: Daycare) -> None:
    summary = import_file(daycare.owner, daycare.child_id, HISTORY)
    bottle, sleep = list_live_entries(daycare.owner, daycare.child_id)
    daycare.helper.create_entry(daycare.child_id)
    daycare.owner.delete(f"/entries/{bottle['id']}").raise_for_status()
    cursor = daycare.parent.pull(daycare.child_id)["cursor"]

    daycare.owner.delete(f"/imports/{summary['id']}")
    later_entry = daycare.helper.create_entry(daycare.child_id)

    changes = daycare.parent.pull(daycare.child_id, since=cursor)["entries"]
    assert [entry["id"] for entry in changes] == [sleep["id"], bottle["id"], later_entry["id"]]


def test_undone_file_imports_again_in_another_time_zone(daycare: Daycare) -> None:
    summary = import_file(daycare.owner, daycare.child_id, build_file(BOTTLE))
    daycare.owner.delete(f"/imports/{summary['id']}")

    import_file(daycare.owner, daycare.child_id, build_file(BOTTLE), timeZone="Asia/Tokyo")

    (entry,) = list_live_entries(daycare.owner, daycare.child_id)
    assert entry["occurredAt"] == "2026-02-14T00:00:00.000Z"


def test_only_an_owner_imports_lists_and_undoes(daycare: Daycare) -> None:
    import_id = import_file(daycare.owner, daycare.child_id, HISTORY)["id"]

    errors = {
        (actor.email, get_error(response))
        for actor in (daycare.helper, daycare.other_parent)
        for response in (
            upload_file(actor, daycare.child_id, HISTORY),
            actor.get(f"/children/{daycare.child_id}/imports"),
            actor.delete(f"/imports/{import_id}"),
        )
    }

    assert errors == {
        (daycare.helper.email, (403, "role_forbidden")),
        (daycare.other_parent.email, (403, "no_access")),
    }


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "Europe", "../zoneinfo", ""])
def test_unknown_time_zone_is_refused(daycare: Daycare, time_zone: str) -> None:
    error = read_json(
        upload_file(daycare.owner, daycare.child_id, HISTORY, timeZone=time_zone), 422
    )

    assert (error["code"], error["field"]) == ("invalid_input", "timeZone")


def test_open_question_is_returned_in_the_error_details(daycare: Daycare) -> None:
    content = build_file(BOTTLE.replace("90ml", "90"))

    error = read_json(upload_file(daycare.owner, daycare.child_id, content), 422)

    assert (error["code"], error["details"]["needsUnit"]) == ("import_needs_answers", True)


def test_file_over_the_size_limit_is_refused(daycare: Daycare) -> None:
    response = upload_file(daycare.owner, daycare.child_id, b"x" * (IMPORT_MAX_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
