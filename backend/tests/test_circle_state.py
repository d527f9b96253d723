from typing import Any
from uuid import UUID

from sqlalchemy import event, insert

from bassinote import limits
from bassinote.database import Database
from bassinote.models import rooms
from tests.support.api import Actor, Api, Daycare, get_error


def get_names(records: list[dict[str, Any]], key: str = "name") -> set[str]:
    return {record[key] for record in records}


def create_room(database: Database, circle_id: str, name: str) -> str:
    values = {"circle_id": UUID(circle_id), "name": name, "sort_order": 0}
    with database.begin_write() as connection:
        return str(connection.scalar(insert(rooms).returning(rooms.c.id), values))


def count_state_queries(database: Database, actor: Actor) -> int:
    statements = []

    def record_statement(*arguments: object) -> None:
        statements.append(arguments)

    event.listen(database.read_engine, "before_cursor_execute", record_statement)
    actor.get_state()
    event.remove(database.read_engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_new_user_has_an_empty_state(api: Api) -> None:
    state = api.sign_in("Rosa").get_state()

    assert state["circles"] == state["children"] == state["rooms"] == state["shifts"] == []


def test_creator_owns_the_circle(api: Api) -> None:
    owner = api.sign_in("Rosa")

    circle = owner.create_circle(" Little Oaks ")

    expected_circle = {"id": circle["id"], "name": "Little Oaks", "role": "owner"}
    assert owner.get_state()["circles"] == [expected_circle]


def test_owned_circle_count_is_limited(api: Api) -> None:
    owner = api.sign_in("Rosa")
    for _ in range(limits.OWNED_CIRCLES_MAX_COUNT):
        owner.create_circle()

    assert get_error(owner.post("/circles", {"name": "Extra"})) == (409, "limit_reached")


def test_parent_sees_only_their_child(daycare: Daycare) -> None:
    assert get_names(daycare.parent.get_state()["children"]) == {"Mila"}


def test_membership_for_all_children_covers_later_ones(daycare: Daycare) -> None:
    daycare.owner.create_child(daycare.circle_id, "Ada")

    assert get_names(daycare.helper.get_state()["children"]) == {"Mila", "Theo", "Ada"}


def test_strongest_role_applies_per_child(api: Api, daycare: Daycare) -> None:
    actor = api.sign_in("Sam")
    api.add_member(daycare.circle_id, actor, "parent", [daycare.child_id, daycare.other_child_id])
    api.add_member(daycare.circle_id, actor, "helper", [daycare.other_child_id])

    roles = {child["name"]: child["role"] for child in actor.get_state()["children"]}

    assert roles == {"Mila": "parent", "Theo": "helper"}


def test_parent_does_not_learn_another_familys_parent(daycare: Daycare) -> None:
    update = {"baseVersion": 1, "allergies": ["Egg"]}
    daycare.other_parent.patch(f"/children/{daycare.other_child_id}", update)

    authors = daycare.parent.get_state()["authors"]

    assert get_names(authors, "displayName") == {"Rosa", "Dana", "Priya"}


def test_parent_sees_only_their_childs_room(daycare: Daycare, database: Database) -> None:
    room_id = create_room(database, daycare.circle_id, "Acorns")
    create_room(database, daycare.circle_id, "The Novaks")
    daycare.owner.patch(f"/children/{daycare.child_id}", {"roomId": room_id})

    assert get_names(daycare.parent.get_state()["rooms"]) == {"Acorns"}
    assert get_names(daycare.helper.get_state()["rooms"]) == {"Acorns", "The Novaks"}


def test_query_count_does_not_depend_on_child_count(daycare: Daycare, database: Database) -> None:
    initial_count = count_state_queries(database, daycare.owner)
    for index in range(10):
        daycare.owner.create_child(daycare.circle_id, f"Child {index}")

    assert count_state_queries(database, daycare.owner) == initial_count


def test_profile_edit_reaches_only_the_childs_viewers(api: Api, daycare: Daycare) -> None:
    parent_socket = api.connect_socket(daycare.parent)
    other_parent_socket = api.connect_socket(daycare.other_parent)

    daycare.owner.patch(f"/children/{daycare.child_id}", {"name": "Milena"})

    assert api.drain_events(parent_socket) == [("circles:changed", {})]
    assert api.drain_events(other_parent_socket) == []
