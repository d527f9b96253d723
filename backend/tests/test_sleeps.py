from itertools import permutations
from typing import Any
from uuid import UUID

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from bassinote.database import Database
from bassinote.models import entries
from tests.support.api import Actor, Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock


@pytest.fixture
def sleep(daycare: Daycare, clock: FakeClock) -> Any:
    """An open sleep that the owner started an hour ago."""
    entry = daycare.owner.create_sleep(daycare.child_id)
    clock.advance(hours=1)
    return entry


def end_sleep(actor: Actor, sleep: Any, **offset: float) -> Any:
    body = {"endedAt": actor.clock.format_time(**offset)}
    return read_json(actor.post(f"/entries/{sleep['clientId']}/end", body))


def get_states(daycare: Daycare, child_id: str | None = None) -> list[str]:
    """Return the state of each undeleted sleep, in order of start."""
    sleeps = daycare.owner.pull(child_id or daycare.child_id)["entries"]
    return [
        "ended" if sleep["endedAt"] else "unknown" if sleep["isEndUnknown"] else "open"
        for sleep in sorted(sleeps, key=lambda sleep: sleep["occurredAt"])
        if not sleep["deletedAt"]
    ]


def test_another_caregiver_ends_the_sleep(daycare: Daycare, sleep: Any, clock: FakeClock) -> None:
    ended = end_sleep(daycare.helper, sleep)

    assert (ended["endedAt"], ended["endedBy"]) == (clock.format_time(), daycare.helper.id)
    assert (ended["authorId"], ended["updatedAt"]) == (daycare.owner.id, sleep["updatedAt"])


def test_repeated_end_changes_nothing(daycare: Daycare, sleep: Any) -> None:
    assert end_sleep(daycare.helper, sleep) == end_sleep(daycare.helper, sleep)


@pytest.mark.parametrize("offsets", [(-20, -10), (-10, -20)])
def test_earlier_of_two_ends_stands(
    daycare: Daycare, sleep: Any, clock: FakeClock, offsets: tuple[int, int]
) -> None:
    end_sleep(daycare.helper, sleep, minutes=offsets[0])

    ended = end_sleep(daycare.owner, sleep, minutes=offsets[1])

    assert ended["endedAt"] == clock.format_time(minutes=-20)


def test_edited_end_overrides_a_late_end_tap(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    daycare.owner.edit_entry(sleep, endedAt=clock.format_time(minutes=-5))

    ended = end_sleep(daycare.helper, sleep, minutes=-30)

    assert ended["endedAt"] == clock.format_time(minutes=-5)


@pytest.mark.parametrize(("hours", "expected_hours"), [(-5, -1), (5, 0)])
def test_end_from_a_wrong_clock_is_clamped(
    daycare: Daycare, sleep: Any, clock: FakeClock, hours: int, expected_hours: int
) -> None:
    ended = end_sleep(daycare.helper, sleep, hours=hours)

    assert ended["endedAt"] == clock.format_time(hours=expected_hours)


def test_caregiver_whose_end_lost_may_still_change_it(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    end_sleep(daycare.helper, sleep)
    end_sleep(daycare.owner, sleep, minutes=-10)

    edited = read_json(daycare.helper.edit_entry(sleep, endedAt=clock.format_time(minutes=-3)))

    assert edited["endedAt"] == clock.format_time(minutes=-3)


def test_caregiver_who_ended_a_sleep_changes_only_its_end(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    end_sleep(daycare.helper, sleep)

    response = daycare.helper.edit_entry(
        sleep,
        endedAt=clock.format_time(minutes=-3),
        occurredAt=clock.format_time(hours=-2),
        data={"text": "Changed"},
    )

    edited = read_json(response)
    assert (edited["occurredAt"], edited["data"]) == (sleep["occurredAt"], {})


def test_uninvolved_helper_cannot_change_the_end(
    api: Api, daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    other_helper = api.sign_in("Sam")
    api.add_member(daycare.circle_id, other_helper, "helper")
    end_sleep(daycare.helper, sleep)

    response = other_helper.edit_entry(sleep, endedAt=clock.format_time(minutes=-3))

    assert get_error(response) == (403, "role_forbidden")


def test_late_change_to_the_end_of_a_deleted_sleep_is_ignored(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    end_sleep(daycare.owner, sleep)
    daycare.owner.delete(f"/entries/{sleep['id']}")
    end_sleep(daycare.helper, sleep)

    response = daycare.helper.edit_entry(sleep, endedAt=clock.format_time(minutes=-3))

    assert read_json(response)["deletedAt"] is not None


def test_editing_the_start_does_not_reopen(daycare: Daycare, sleep: Any, clock: FakeClock) -> None:
    end_sleep(daycare.helper, sleep)

    read_json(daycare.owner.edit_entry(sleep, occurredAt=clock.format_time(hours=-2), endedAt=None))

    assert get_states(daycare) == ["ended"]


@pytest.mark.parametrize("minutes", [-61, 5], ids=["before_start", "future"])
def test_edited_end_must_be_between_start_and_now(
    daycare: Daycare, sleep: Any, clock: FakeClock, minutes: int
) -> None:
    response = daycare.owner.edit_entry(sleep, endedAt=clock.format_time(minutes=minutes))

    assert get_error(response) == (422, "time_out_of_range")


def test_start_cannot_move_past_the_end(daycare: Daycare, clock: FakeClock) -> None:
    sleep = daycare.owner.create_sleep(
        daycare.child_id,
        occurredAt=clock.format_time(hours=-3),
        endedAt=clock.format_time(hours=-2),
    )

    response = daycare.owner.edit_entry(sleep, occurredAt=clock.format_time(hours=-1))

    assert get_error(response) == (422, "time_out_of_range")


def test_forgotten_sleep_accepts_an_end_days_later(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    clock.advance(days=3)

    assert end_sleep(daycare.helper, sleep, days=-1)["endedAt"] == clock.format_time(days=-1)


@pytest.mark.parametrize(
    "arrival_order", list(permutations([(-90, None), (-60, -40), (-35, None)]))
)
def test_arrival_order_does_not_decide_the_open_sleep(
    daycare: Daycare, clock: FakeClock, arrival_order: list[tuple[int, int | None]]
) -> None:
    for start_offset, end_offset in arrival_order:
        daycare.helper.create_sleep(
            daycare.child_id,
            occurredAt=clock.format_time(minutes=start_offset),
            endedAt=end_offset and clock.format_time(minutes=end_offset),
        )

    assert get_states(daycare) == ["unknown", "ended", "open"]


def test_simultaneous_starts_leave_one_open(daycare: Daycare) -> None:
    daycare.helper.create_sleep(daycare.child_id)
    daycare.owner.create_sleep(daycare.child_id)

    assert get_states(daycare) == ["open", "unknown"]


def test_start_at_the_previous_end_is_open(daycare: Daycare, sleep: Any) -> None:
    end_sleep(daycare.helper, sleep)

    daycare.helper.create_sleep(daycare.child_id)

    assert get_states(daycare) == ["ended", "open"]


def test_end_targets_its_own_sleep(daycare: Daycare, sleep: Any) -> None:
    daycare.helper.create_sleep(daycare.child_id)

    end_sleep(daycare.helper, sleep, minutes=-30)

    assert get_states(daycare) == ["ended", "open"]


def test_end_after_the_open_start_makes_that_end_unknown(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    daycare.helper.create_sleep(daycare.child_id, occurredAt=clock.format_time(minutes=-55))

    end_sleep(daycare.owner, sleep)

    assert get_states(daycare) == ["ended", "unknown"]


def test_start_moved_into_an_earlier_sleep_replies_as_unknown(
    daycare: Daycare, sleep: Any, clock: FakeClock
) -> None:
    end_sleep(daycare.owner, sleep, minutes=-10)
    next_sleep = daycare.owner.create_sleep(daycare.child_id)

    response = daycare.owner.edit_entry(next_sleep, occurredAt=clock.format_time(minutes=-20))

    assert read_json(response)["isEndUnknown"] is True


@pytest.mark.usefixtures("sleep")
def test_undoing_a_second_start_reopens_the_first(daycare: Daycare) -> None:
    second_sleep = daycare.helper.create_sleep(daycare.child_id)

    daycare.helper.delete(f"/entries/{second_sleep['id']}")

    assert get_states(daycare) == ["open"]


@pytest.mark.usefixtures("sleep")
def test_twins_sleep_independently(daycare: Daycare) -> None:
    end_sleep(daycare.helper, daycare.helper.create_sleep(daycare.other_child_id))

    assert get_states(daycare) == ["open"]
    assert get_states(daycare, daycare.other_child_id) == ["ended"]


def test_database_refuses_a_second_open_sleep(
    daycare: Daycare, sleep: Any, database: Database
) -> None:
    daycare.helper.create_sleep(daycare.child_id)
    reopen = update(entries).where(entries.c.id == UUID(sleep["id"])).values(is_end_unknown=False)

    with pytest.raises(IntegrityError), database.begin_write() as connection:
        connection.execute(reopen)
