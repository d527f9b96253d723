from typing import Any
from uuid import uuid4

import httpx2
import pytest

from tests.support.api import Actor, Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock


@pytest.fixture
def shift(daycare: Daycare, clock: FakeClock) -> Any:
    """The helper's shift for both children, started four hours ago."""
    started_shift = daycare.helper.start_shift([daycare.child_id, daycare.other_child_id])
    clock.advance(hours=4)
    return started_shift


def end_shift(actor: Actor, shift: Any) -> httpx2.Response:
    return actor.post(f"/shifts/{shift['id']}/end", {"endedAt": actor.clock.format_time()})


def test_parent_sees_the_shift_for_their_child_only(daycare: Daycare, shift: Any) -> None:
    assert daycare.parent.get_state()["shifts"] == [{**shift, "childIds": [daycare.child_id]}]


def test_several_caregivers_are_on_shift_at_once(daycare: Daycare, shift: Any) -> None:
    owner_shift = daycare.owner.start_shift([daycare.child_id])

    assert daycare.owner.get_state()["shifts"] == [shift, owner_shift]


def test_repeated_start_returns_the_existing_shift(daycare: Daycare, shift: Any) -> None:
    body = {name: shift[name] for name in ("clientId", "childIds", "startedAt")}

    assert read_json(daycare.helper.post("/shifts", body), 200) == shift


def test_another_users_client_id_conflicts(daycare: Daycare, shift: Any) -> None:
    body = {name: shift[name] for name in ("clientId", "childIds", "startedAt")}

    assert get_error(daycare.owner.post("/shifts", body)) == (409, "client_id_conflict")


def test_new_shift_takes_its_children_from_the_previous(daycare: Daycare, shift: Any) -> None:
    new_shift = daycare.helper.start_shift([daycare.child_id])

    expected_shifts = [{**shift, "childIds": [daycare.other_child_id]}, new_shift]
    assert daycare.owner.get_state()["shifts"] == expected_shifts


def test_one_foreign_child_refuses_the_whole_shift(daycare: Daycare, clock: FakeClock) -> None:
    child_ids = [daycare.child_id, str(uuid4())]
    body = {"clientId": str(uuid4()), "childIds": child_ids, "startedAt": clock.format_time()}

    assert get_error(daycare.helper.post("/shifts", body)) == (403, "no_access")
    assert daycare.owner.get_state()["shifts"] == []


def test_owner_ends_a_forgotten_shift(daycare: Daycare, shift: Any, clock: FakeClock) -> None:
    ended_shift = read_json(end_shift(daycare.owner, shift))

    assert (ended_shift["state"], ended_shift["endedAt"]) == ("ended", clock.format_time())
    assert daycare.helper.get_state()["shifts"] == []


def test_helper_cannot_end_another_users_shift(daycare: Daycare) -> None:
    owner_shift = daycare.owner.start_shift([daycare.child_id])

    assert get_error(end_shift(daycare.helper, owner_shift)) == (403, "role_forbidden")


def test_owner_ends_a_shift_only_for_their_own_circle(api: Api, daycare: Daycare) -> None:
    other_owner = api.sign_in("Sam")
    circle_id = other_owner.create_circle()["id"]
    child_id = other_owner.create_child(circle_id)["id"]
    api.add_member(circle_id, daycare.helper, "helper")
    shift = daycare.helper.start_shift([daycare.child_id, child_id])

    assert read_json(end_shift(other_owner, shift))["childIds"] == [child_id]
    assert daycare.helper.get_state()["shifts"] == [{**shift, "childIds": [daycare.child_id]}]


def test_handoff_ends_the_shift(daycare: Daycare, shift: Any) -> None:
    daycare.helper.post("/handoffs", daycare.helper.build_handoff(shift["clientId"], {}))

    assert daycare.owner.get_state()["shifts"] == []


def test_each_parent_reads_only_their_childs_handoff(daycare: Daycare) -> None:
    daycare.helper.hand_off({daycare.child_id: "Bottle in fridge", daycare.other_child_id: " "})

    (handoff,) = daycare.parent.pull(daycare.child_id)["handoffs"]
    (other_handoff,) = daycare.other_parent.pull(daycare.other_child_id)["handoffs"]

    assert (handoff["note"], other_handoff["note"]) == ("Bottle in fridge", None)
    assert daycare.other_child_id not in str(handoff)


@pytest.mark.parametrize(
    ("sleep_end_minutes", "is_asleep"), [(None, True), (-10, True), (-40, False)]
)
def test_queued_handoff_summarizes_the_moment_it_was_made(
    daycare: Daycare, shift: Any, clock: FakeClock, sleep_end_minutes: int | None, is_asleep: bool
) -> None:
    sleep = daycare.owner.create_sleep(
        daycare.child_id,
        occurredAt=clock.format_time(hours=-1),
        endedAt=sleep_end_minutes and clock.format_time(minutes=sleep_end_minutes),
    )
    ended_at = clock.format_time(minutes=-30)

    daycare.helper.post(
        "/handoffs", daycare.helper.build_handoff(shift["id"], {}) | {"endedAt": ended_at}
    )

    assert daycare.parent.pull(daycare.child_id)["handoffs"][0]["summary"] == {
        "startedAt": shift["startedAt"],
        "endedAt": ended_at,
        "openSleepStartedAt": sleep["occurredAt"] if is_asleep else None,
    }


def test_repeated_handoff_returns_the_existing_ones(daycare: Daycare, shift: Any) -> None:
    body = daycare.helper.build_handoff(shift["id"], {daycare.child_id: "Note"})
    handoffs = read_json(daycare.helper.post("/handoffs", body), 201)

    assert read_json(daycare.helper.post("/handoffs", body), 200) == handoffs


def test_queued_note_survives_the_owner_ending_the_shift(daycare: Daycare, shift: Any) -> None:
    body = daycare.helper.build_handoff(shift["id"], {daycare.child_id: "Bottle in fridge"})
    end_shift(daycare.owner, shift)

    daycare.helper.post("/handoffs", body)

    assert daycare.owner.pull(daycare.child_id)["handoffs"][0]["note"] == "Bottle in fridge"


def test_queued_note_survives_the_erasure_of_another_child(daycare: Daycare, shift: Any) -> None:
    notes = {daycare.child_id: "Bottle in fridge", daycare.other_child_id: "Slept well"}
    body = daycare.helper.build_handoff(shift["id"], notes)
    assert daycare.owner.delete(f"/children/{daycare.other_child_id}").status_code == 204

    handoffs = read_json(daycare.helper.post("/handoffs", body), 201)

    assert [handoff["note"] for handoff in handoffs] == ["Bottle in fridge"]


@pytest.mark.parametrize(("note", "expected_count"), [("", 0), ("Slept well", 1)])
def test_child_that_left_the_shift_earlier_gets_a_handoff_only_for_a_note(
    daycare: Daycare, shift: Any, note: str, expected_count: int
) -> None:
    daycare.helper.start_shift([daycare.child_id])
    body = daycare.helper.build_handoff(shift["id"], {daycare.child_id: note})

    read_json(daycare.helper.post("/handoffs", body), 201)

    assert len(daycare.owner.pull(daycare.child_id)["handoffs"]) == expected_count


def test_note_for_a_child_outside_the_shift_is_refused(daycare: Daycare) -> None:
    shift = daycare.helper.start_shift([daycare.child_id])
    body = daycare.helper.build_handoff(shift["id"], {daycare.other_child_id: "Note"})

    assert read_json(daycare.helper.post("/handoffs", body), 422)["field"] == "notesByChildId"


def test_only_the_shifts_user_hands_off(daycare: Daycare, shift: Any) -> None:
    response = daycare.owner.post("/handoffs", daycare.owner.build_handoff(shift["id"], {}))

    assert get_error(response) == (403, "role_forbidden")


def test_first_acknowledgement_stands(api: Api, daycare: Daycare) -> None:
    other_helper = api.sign_in("Sam")
    api.add_member(daycare.circle_id, other_helper, "helper")
    (handoff,) = daycare.helper.hand_off({daycare.child_id: "Note"})
    other_helper.post(f"/handoffs/{handoff['id']}/acknowledge")

    acknowledged = read_json(daycare.owner.post(f"/handoffs/{handoff['id']}/acknowledge"))

    assert acknowledged["acknowledgedBy"] == other_helper.id


def test_sender_and_parent_cannot_acknowledge(daycare: Daycare) -> None:
    (handoff,) = daycare.helper.hand_off({daycare.child_id: "Note"})

    for actor in (daycare.helper, daycare.parent):
        response = actor.post(f"/handoffs/{handoff['id']}/acknowledge")
        assert get_error(response) == (403, "role_forbidden")


def test_ambiguous_client_id_acknowledges_nothing(daycare: Daycare) -> None:
    handoffs = daycare.helper.hand_off({daycare.child_id: "One", daycare.other_child_id: "Two"})

    response = daycare.owner.post(f"/handoffs/{handoffs[0]['clientId']}/acknowledge")

    assert get_error(response) == (422, "invalid_input")
