"""What losing access does to a member's sockets, notifications, invites and shifts."""

from sqlalchemy import Table, select

from bassinote.database import Database
from bassinote.models import notification_events, notifications
from tests.support.api import Actor, Api, Daycare, get_error, read_json
from tests.support.notifications import FEED, opt_in, run_notification_job
from tests.support.sharing import create_invite, get_membership_path, list_invites, redeem_code


def remove_member(daycare: Daycare, member: Actor) -> None:
    response = daycare.owner.delete(f"/circles/{daycare.circle_id}/members/{member.id}")
    assert response.status_code == 204


def change_membership(daycare: Daycare, member: Actor, role: str, child_ids: list[str]) -> None:
    path = get_membership_path(member, daycare.circle_id)
    read_json(daycare.owner.patch(path, {"role": role, "childIds": child_ids}))


def list_stored_child_ids(database: Database, table: Table) -> list[str]:
    with database.begin_read() as connection:
        return [str(child_id) for child_id in connection.scalars(select(table.c.child_id))]


def test_every_session_is_told_which_children_it_lost(api: Api, daycare: Daycare) -> None:
    sockets = [api.connect_socket(daycare.helper), api.connect_socket(api.sign_in("Dana"))]

    change_membership(daycare, daycare.helper, "helper", [daycare.child_id])

    for socket in sockets:
        assert socket.wait_for_event("access:revoked") == {"childIds": [daycare.other_child_id]}


def test_open_socket_gets_no_later_entries(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)
    remove_member(daycare, daycare.parent)
    api.drain_events(socket)

    daycare.helper.create_entry(daycare.child_id)

    assert api.drain_events(socket) == []


def test_child_covered_by_another_membership_is_not_revoked(api: Api, daycare: Daycare) -> None:
    membership_id = api.add_member(daycare.circle_id, daycare.parent, "helper", [daycare.child_id])
    socket = api.connect_socket(daycare.parent)

    daycare.owner.delete(f"/memberships/{membership_id}")

    assert api.drain_events(socket) == [("circles:changed", {})]


def test_entries_stay_with_their_authors_name(daycare: Daycare) -> None:
    entry = daycare.helper.create_entry(daycare.child_id)

    remove_member(daycare, daycare.helper)

    assert daycare.parent.pull(daycare.child_id)["entries"] == [entry]
    assert {"id": daycare.helper.id, "displayName": "Dana"} in daycare.parent.get_state()["authors"]


def test_notifications_about_lost_children_are_dropped(
    api: Api, daycare: Daycare, database: Database
) -> None:
    opt_in(daycare.helper, "feed")
    for child_id in (daycare.child_id, daycare.other_child_id) * 2:
        daycare.owner.create_entry(child_id, **FEED)
    run_notification_job(api.server)

    change_membership(daycare, daycare.helper, "helper", [daycare.child_id])

    assert list_stored_child_ids(database, notifications) == [daycare.child_id]
    assert list_stored_child_ids(database, notification_events) == [daycare.child_id]


def test_invites_of_a_removed_owner_are_cancelled(api: Api, daycare: Daycare) -> None:
    api.add_member(daycare.circle_id, daycare.helper, "owner")
    kept_invite = create_invite(daycare.owner, daycare.circle_id, "helper", [])
    invite = create_invite(daycare.helper, daycare.circle_id, "helper", [])

    remove_member(daycare, daycare.helper)

    assert get_error(redeem_code(daycare.helper, invite["code"])) == (400, "invite_invalid")
    assert list_invites(daycare.owner, daycare.circle_id) == [kept_invite]


def test_invites_of_a_demoted_owner_are_cancelled(daycare: Daycare) -> None:
    change_membership(daycare, daycare.parent, "owner", [])
    create_invite(daycare.parent, daycare.circle_id, "helper", [])

    change_membership(daycare, daycare.parent, "parent", [daycare.child_id])

    assert list_invites(daycare.owner, daycare.circle_id) == []


def test_removed_member_goes_off_shift(daycare: Daycare) -> None:
    daycare.helper.start_shift([daycare.child_id, daycare.other_child_id])

    remove_member(daycare, daycare.helper)

    assert daycare.owner.get_state()["shifts"] == []


def test_helper_who_becomes_a_parent_goes_off_shift(daycare: Daycare) -> None:
    daycare.helper.start_shift([daycare.child_id])

    change_membership(daycare, daycare.helper, "parent", [daycare.child_id])

    assert daycare.owner.get_state()["shifts"] == []


def test_shift_continues_for_a_child_of_another_circle(daycare: Daycare) -> None:
    own_child = daycare.helper.create_child(daycare.helper.create_circle("Home")["id"], "Noah")
    daycare.helper.start_shift([daycare.child_id, own_child["id"]])

    remove_member(daycare, daycare.helper)

    [shift] = daycare.helper.get_state()["shifts"]
    assert shift["childIds"] == [own_child["id"]]
