"""Who is notified of what, and how a notification reaches a device."""

import pytest

from bassinote.context import PushMessage
from bassinote.database import Database
from bassinote.jobs import delete_expired_rows
from dev.push import RecordingPushSender
from tests.support.api import Api, Daycare, Json, read_json
from tests.support.databases import dump_tables
from tests.support.imports import build_file, import_file
from tests.support.notifications import (
    FEED,
    MEDICINE,
    list_notification_bodies,
    opt_in,
    run_notification_job,
)
from tests.support.server import LiveServer

ALL_TOPICS = ("feed", "sleep", "med", "handoff")


def notify_of_feed(api: Api, daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id, **FEED)
    run_notification_job(api.server)


def test_nobody_is_notified_by_default(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    notify_of_feed(api, daycare)

    assert push_sender.messages == []


def test_only_the_childs_other_opted_in_viewers_are_notified(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    for actor in (daycare.parent, daycare.other_parent, daycare.helper, api.sign_in("Stranger")):
        opt_in(actor, "feed")
    opt_in(daycare.owner, "sleep", "med", "handoff")

    notify_of_feed(api, daycare)

    ((user_id, message),) = push_sender.messages
    assert str(user_id) == daycare.parent.id
    assert message == PushMessage("Mila", "A feed was logged.", message.child_id)
    assert str(message.child_id) == daycare.child_id


@pytest.mark.parametrize(
    ("entry", "expected_bodies"),
    [
        ({"type": "sleep", "data": {}}, ["A sleep was logged."]),
        (MEDICINE, ["Medicine was logged."]),
        ({"type": "diaper"}, []),
        ({"type": "note", "data": {"text": "Rolled over"}}, []),
    ],
)
def test_body_names_only_the_kind_of_entry(
    server: LiveServer, daycare: Daycare, entry: Json, expected_bodies: list[str]
) -> None:
    opt_in(daycare.parent, *ALL_TOPICS)

    daycare.helper.create_entry(daycare.child_id, **entry)
    run_notification_job(server)

    assert list_notification_bodies(daycare.parent) == expected_bodies


def test_repeated_end_of_a_sleep_notifies_once(api: Api, daycare: Daycare) -> None:
    sleep = daycare.helper.create_sleep(daycare.child_id)
    opt_in(daycare.parent, "sleep")

    for _ in range(2):
        daycare.helper.post(f"/entries/{sleep['id']}/end", {"endedAt": api.clock.format_time()})
        api.clock.advance(minutes=10)
        run_notification_job(api.server)

    assert list_notification_bodies(daycare.parent) == ["A wake-up was logged."]


def test_repeated_request_notifies_once(api: Api, daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed")
    body = daycare.helper.build_entry(daycare.child_id, **FEED)

    for _ in range(2):
        daycare.helper.post("/entries", body)
        api.clock.advance(minutes=10)
        run_notification_job(api.server)

    assert list_notification_bodies(daycare.parent) == ["A feed was logged."]


def test_import_notifies_nobody(server: LiveServer, daycare: Daycare) -> None:
    opt_in(daycare.parent, *ALL_TOPICS)
    content = build_file("Feed,2026-03-10 11:00,,,Formula,Bottle,90ml,")

    import_file(daycare.owner, daycare.child_id, content)
    run_notification_job(server)

    assert list_notification_bodies(daycare.parent) == []


def test_handoff_of_two_children_tells_a_parent_only_of_theirs(
    server: LiveServer, daycare: Daycare
) -> None:
    opt_in(daycare.parent, "handoff")

    daycare.helper.hand_off({daycare.child_id: "Bottle in fridge", daycare.other_child_id: "Rash"})
    run_notification_job(server)

    (notification,) = read_json(daycare.parent.get("/me/notifications"))
    assert (notification["title"], notification["body"]) == ("Mila", "Care was handed off.")


def test_body_is_in_the_recipients_language(api: Api, daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed")
    daycare.parent.patch("/me", {"language": "de"})

    notify_of_feed(api, daycare)

    assert list_notification_bodies(daycare.parent) == ["Eine Mahlzeit wurde eingetragen."]


def test_scheduler_sends_the_notification_over_the_socket(api: Api, daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed")
    socket = api.connect_socket(daycare.parent)
    api.server.app.state.scheduler.resume()

    daycare.helper.create_entry(daycare.child_id, **FEED)

    assert socket.wait_for_event("notification:created") == {
        "title": "Mila",
        "body": "A feed was logged.",
        "childId": daycare.child_id,
    }


def test_acknowledgement_clears_one_device_only(api: Api, daycare: Daycare) -> None:
    tablet = api.sign_in("Priya")
    for device in (daycare.parent, tablet):
        opt_in(device, "feed")
    notify_of_feed(api, daycare)
    ids = [read_json(item.get("/me/notifications"))[0]["id"] for item in (daycare.parent, tablet)]

    daycare.parent.post("/me/notifications/acknowledge", {"ids": ids})

    assert list_notification_bodies(daycare.parent) == []
    assert list_notification_bodies(tablet) == ["A feed was logged."]


def test_registering_again_keeps_waiting_notifications(api: Api, daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed")
    notify_of_feed(api, daycare)

    daycare.parent.put("/me/device")

    assert list_notification_bodies(daycare.parent) == ["A feed was logged."]


def test_sign_out_removes_the_device_and_its_notifications(
    api: Api, daycare: Daycare, database: Database
) -> None:
    opt_in(daycare.parent, "feed")
    notify_of_feed(api, daycare)

    daycare.parent.post("/auth/sign-out")

    tables = dump_tables(database)
    assert tables["devices"] == tables["notifications"] == []


def test_unfetched_notification_is_purged_after_a_day(
    api: Api, daycare: Daycare, database: Database
) -> None:
    opt_in(daycare.parent, "feed")
    notify_of_feed(api, daycare)
    api.clock.advance(hours=24)

    api.server.write(delete_expired_rows)

    assert dump_tables(database)["notifications"] == []
