import pytest

from bassinote import limits
from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.sharing import create_room


def list_room_names(daycare: Daycare) -> list[str]:
    return [room["name"] for room in daycare.owner.get_state()["rooms"]]


def create_rooms(daycare: Daycare, *names: str) -> list[str]:
    return [create_room(daycare.owner, daycare.circle_id, name)["id"] for name in names]


def test_new_room_follows_the_others_after_a_deletion(daycare: Daycare) -> None:
    first_id, *_ = create_rooms(daycare, "Nursery", "Playroom", "Garden")
    daycare.owner.delete(f"/rooms/{first_id}")

    create_rooms(daycare, "Attic")

    assert list_room_names(daycare) == ["Playroom", "Garden", "Attic"]


def test_rename_trims_the_name(daycare: Daycare) -> None:
    [room_id] = create_rooms(daycare, "Nursery")

    room = read_json(daycare.owner.patch(f"/rooms/{room_id}", {"name": " Acorns "}))

    assert [room["name"]] == list_room_names(daycare) == ["Acorns"]


@pytest.mark.parametrize("name", ["", "  ", "x" * (limits.ROOM_NAME_MAX_LENGTH + 1), "a\x00"])
def test_invalid_name_is_refused(daycare: Daycare, name: str) -> None:
    response = daycare.owner.post("/rooms", {"circleId": daycare.circle_id, "name": name})

    assert read_json(response, 422)["field"] == "name"


def test_room_count_is_limited(daycare: Daycare, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(limits, "ROOMS_MAX_COUNT", 1)
    create_rooms(daycare, "Nursery")

    response = daycare.owner.post("/rooms", {"circleId": daycare.circle_id, "name": "Attic"})

    assert get_error(response) == (409, "limit_reached")


def test_deleting_a_room_keeps_its_children(daycare: Daycare) -> None:
    [room_id] = create_rooms(daycare, "Nursery")
    read_json(daycare.owner.patch(f"/children/{daycare.child_id}", {"roomId": room_id}))

    daycare.owner.delete(f"/rooms/{room_id}")

    assert [child["roomId"] for child in daycare.parent.get_state()["children"]] == [None]


def test_reorder_puts_unlisted_rooms_last(daycare: Daycare) -> None:
    first_id, _, third_id = create_rooms(daycare, "Nursery", "Playroom", "Garden")

    response = daycare.owner.put(
        f"/circles/{daycare.circle_id}/room-order", {"roomIds": [third_id, first_id]}
    )

    assert [room["sortOrder"] for room in read_json(response)] == [0, 1, 2]
    assert list_room_names(daycare) == ["Garden", "Nursery", "Playroom"]


def test_reorder_refuses_a_room_of_another_circle(daycare: Daycare) -> None:
    other_room = create_room(daycare.owner, daycare.owner.create_circle("Home")["id"])

    response = daycare.owner.put(
        f"/circles/{daycare.circle_id}/room-order", {"roomIds": [other_room["id"]]}
    )

    assert read_json(response, 422)["field"] == "roomIds"


def test_room_change_reaches_members(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.helper)

    create_rooms(daycare, "Nursery")

    assert api.drain_events(socket) == [("circles:changed", {})]
