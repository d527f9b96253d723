"""The parent of one child asks for another child of the same circle in every way there is."""

from tests.support.api import Api, Daycare, get_error
from tests.support.notifications import FEED, opt_in, run_notification_job
from tests.support.sharing import create_room


def create_records_for_both_children(daycare: Daycare) -> None:
    room = create_room(daycare.owner, daycare.circle_id, "Theo's corner")
    daycare.owner.patch(f"/children/{daycare.other_child_id}", {"roomId": room["id"]})
    daycare.other_parent.create_home_note(daycare.other_child_id, text="Theo slept badly")
    for child_id in (daycare.other_child_id, daycare.child_id):
        daycare.helper.create_entry(child_id, **FEED)
    daycare.helper.hand_off({daycare.child_id: "Mila ate", daycare.other_child_id: "Theo ate"})
    daycare.owner.start_shift([daycare.child_id, daycare.other_child_id])


def find_other_family(daycare: Daycare, text: str) -> list[str]:
    other_parent = daycare.other_parent
    values = (daycare.other_child_id, "Theo", other_parent.id, other_parent.email, "Tomas")
    return [value for value in values if value in text]


def test_lists_and_exports_hold_nothing_of_the_other_family(api: Api, daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed", "handoff")
    create_records_for_both_children(daycare)
    run_notification_job(api.server)
    child_paths = [
        f"/children/{daycare.child_id}/{name}" for name in ("entries", "recent", "export")
    ]
    paths = ["/circles", f"/circles/{daycare.circle_id}/members", "/me/notifications", *child_paths]

    text = "".join(daycare.parent.get(path).raise_for_status().text for path in paths)

    assert "Mila ate" in text
    assert find_other_family(daycare, text) == []


def test_socket_carries_nothing_of_the_other_family(api: Api, daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed", "handoff")
    socket = api.connect_socket(daycare.parent)

    create_records_for_both_children(daycare)
    run_notification_job(api.server)

    text = str(api.drain_events(socket))
    assert "Mila ate" in text
    assert find_other_family(daycare, text) == []


def test_other_child_is_refused_by_id(daycare: Daycare) -> None:
    paths = [
        f"/children/{daycare.other_child_id}/{name}" for name in ("entries", "recent", "export")
    ]

    assert [get_error(daycare.parent.get(path)) for path in paths] == [(403, "no_access")] * 3
