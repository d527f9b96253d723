"""Archiving and erasing a child, and renaming and deleting a circle."""

from uuid import UUID

from sqlalchemy import delete

from bassinote.database import Database
from bassinote.models import invite_children
from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock
from tests.support.databases import dump_tables
from tests.support.sharing import (
    create_invite,
    create_room,
    get_roles_by_child_id,
    list_invites,
    list_members,
    redeem_code,
)


def fill_diary(daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id, type="note", data={"text": "Private text"})
    daycare.helper.hand_off({daycare.child_id: "Private text"})
    daycare.parent.create_home_note(daycare.child_id, text="Private text")


def test_archiving_again_keeps_the_first_time(daycare: Daycare, clock: FakeClock) -> None:
    path = f"/children/{daycare.child_id}/archive"
    expected_time = clock.format_time()
    daycare.owner.post(path)
    clock.advance(minutes=5)

    assert read_json(daycare.owner.post(path))["archivedAt"] == expected_time


def test_restore_undoes_archiving(daycare: Daycare) -> None:
    daycare.owner.post(f"/children/{daycare.child_id}/archive")

    daycare.owner.post(f"/children/{daycare.child_id}/restore")

    assert daycare.parent.get_state()["children"][0]["archivedAt"] is None


def test_archived_child_accepts_a_queued_entry(daycare: Daycare) -> None:
    read_json(daycare.owner.post(f"/children/{daycare.child_id}/archive"))

    entry = daycare.helper.create_entry(daycare.child_id)

    assert daycare.parent.pull(daycare.child_id)["entries"] == [entry]


def test_erasing_leaves_no_row_about_the_child(daycare: Daycare, database: Database) -> None:
    fill_diary(daycare)
    create_invite(daycare.owner, daycare.circle_id, "parent", [daycare.child_id])

    daycare.owner.delete(f"/children/{daycare.child_id}")

    dump = str(dump_tables(database))
    assert daycare.other_child_id in dump
    assert [text for text in (daycare.child_id, "Mila", "Private text") if text in dump] == []


def test_erasing_a_last_child_ends_the_membership(api: Api, daycare: Daycare) -> None:
    sitter = api.sign_in("Sam")
    api.add_member(daycare.circle_id, sitter, "helper", [daycare.child_id])

    daycare.owner.delete(f"/children/{daycare.child_id}")

    members = list_members(daycare.owner, daycare.circle_id)
    assert [member["displayName"] for member in members] == ["Rosa", "Dana", "Tomas"]
    assert sitter.get_state()["children"] == sitter.get_state()["circles"] == []


def test_erasing_one_of_two_children_keeps_the_membership(api: Api, daycare: Daycare) -> None:
    sitter = api.sign_in("Sam")
    api.add_member(daycare.circle_id, sitter, "helper", [daycare.child_id, daycare.other_child_id])

    daycare.owner.delete(f"/children/{daycare.child_id}")
    daycare.owner.create_child(daycare.circle_id, "Noah")

    assert get_roles_by_child_id(sitter) == {daycare.other_child_id: "helper"}


def test_erasing_a_last_child_voids_the_invite(api: Api, daycare: Daycare) -> None:
    invite = create_invite(daycare.owner, daycare.circle_id, "helper", [daycare.child_id])

    daycare.owner.delete(f"/children/{daycare.child_id}")

    assert list_invites(daycare.owner, daycare.circle_id) == []
    assert get_error(redeem_code(api.sign_in("Sam"), invite["code"])) == (400, "invite_invalid")


def test_erasing_one_of_two_children_narrows_the_invite(api: Api, daycare: Daycare) -> None:
    child_ids = [daycare.child_id, daycare.other_child_id]
    invite = create_invite(daycare.owner, daycare.circle_id, "helper", child_ids)

    daycare.owner.delete(f"/children/{daycare.child_id}")

    membership = read_json(redeem_code(api.sign_in("Sam"), invite["code"]), 201)
    assert membership["childIds"] == [daycare.other_child_id]


def test_open_invite_without_children_never_grants_all(
    api: Api, daycare: Daycare, database: Database
) -> None:
    invite = create_invite(daycare.owner, daycare.circle_id, "helper", [daycare.child_id])
    with database.begin_write() as connection:
        connection.execute(
            delete(invite_children).where(invite_children.c.invite_id == UUID(invite["id"]))
        )

    assert get_error(redeem_code(api.sign_in("Sam"), invite["code"])) == (400, "invite_invalid")


def test_erasing_keeps_the_shift_for_other_children(daycare: Daycare) -> None:
    daycare.helper.start_shift([daycare.child_id, daycare.other_child_id])

    daycare.owner.delete(f"/children/{daycare.child_id}")

    [shift] = daycare.helper.get_state()["shifts"]
    assert shift["childIds"] == [daycare.other_child_id]


def test_renamed_circle_reaches_members(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)

    daycare.owner.patch(f"/circles/{daycare.circle_id}", {"name": "Big Oaks"})

    socket.wait_for_event("circles:changed")
    assert daycare.parent.get_state()["circles"][0]["name"] == "Big Oaks"


def test_deleting_a_circle_leaves_no_row_about_it(daycare: Daycare, database: Database) -> None:
    fill_diary(daycare)
    create_room(daycare.owner, daycare.circle_id)
    create_invite(daycare.owner, daycare.circle_id, "helper", [])
    kept_circle_id = daycare.owner.create_circle("Home")["id"]

    daycare.owner.delete(f"/circles/{daycare.circle_id}")

    dump = str(dump_tables(database))
    erased_texts = (daycare.circle_id, daycare.child_id, "Private text")
    assert kept_circle_id in dump
    assert [text for text in erased_texts if text in dump] == []


def test_deleting_a_circle_revokes_only_each_members_children(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)

    daycare.owner.delete(f"/circles/{daycare.circle_id}")

    assert socket.wait_for_event("access:revoked") == {"childIds": [daycare.child_id]}
