from typing import Any

import pytest

from tests.support.api import Daycare, get_error, read_json
from tests.support.clock import FakeClock

LEFT = {"kind": "breastLeft"}
RIGHT = {"kind": "breastRight"}
BOTH = {"kind": "breastBoth"}


@pytest.fixture
def feed(daycare: Daycare, clock: FakeClock) -> Any:
    """A feed that the helper logged an hour ago."""
    entry = daycare.helper.create_entry(daycare.child_id, type="feed", data=LEFT)
    clock.advance(hours=1)
    return entry


def test_edit_keeps_identity_time_and_author(daycare: Daycare, feed: Any) -> None:
    edited = read_json(daycare.owner.edit_entry(feed, occurredAt=feed["occurredAt"], data=RIGHT))

    assert {name for name in feed if edited[name] != feed[name]} == {
        "data",
        "updatedAt",
        "revision",
    }
    assert daycare.parent.pull(daycare.child_id)["entries"] == [edited]


@pytest.mark.parametrize("arrival_order", [(0, 1), (1, 0)])
def test_later_edit_wins_in_either_arrival_order(
    daycare: Daycare, feed: Any, clock: FakeClock, arrival_order: tuple[int, int]
) -> None:
    edits = [
        {"updatedAt": clock.format_time(minutes=-20), "data": RIGHT},
        {"updatedAt": clock.format_time(minutes=-10), "data": BOTH},
    ]

    replies = [read_json(daycare.helper.edit_entry(feed, **edits[i])) for i in arrival_order]

    assert replies[-1]["data"] == BOTH


def test_detail_added_offline_is_kept(daycare: Daycare, clock: FakeClock) -> None:
    logged_at = clock.format_time(days=-3)
    feed = daycare.helper.create_entry(
        daycare.child_id, type="feed", data=LEFT, occurredAt=logged_at, loggedAt=logged_at
    )

    response = daycare.helper.edit_entry(
        feed, updatedAt=clock.format_time(days=-3, seconds=5), occurredAt=logged_at, data=BOTH
    )

    assert read_json(response)["data"] == BOTH


def test_fast_clock_does_not_win_later_edits(daycare: Daycare, feed: Any, clock: FakeClock) -> None:
    daycare.helper.edit_entry(feed, updatedAt=clock.format_time(days=400), data=RIGHT)
    clock.advance(minutes=1)

    assert read_json(daycare.owner.edit_entry(feed, data=BOTH))["data"] == BOTH


@pytest.mark.parametrize("edit_offset_minutes", [181, -30], ids=["uncorrected", "corrected"])
def test_edit_queued_behind_a_shifted_create_keeps_the_time(
    daycare: Daycare, clock: FakeClock, edit_offset_minutes: int
) -> None:
    client_time = clock.format_time(hours=3)
    feed = daycare.helper.create_entry(
        daycare.child_id, type="feed", data=LEFT, occurredAt=client_time, loggedAt=client_time
    )

    updated_at = clock.format_time(minutes=edit_offset_minutes)
    edited = read_json(
        daycare.helper.edit_entry(feed, updatedAt=updated_at, occurredAt=client_time, data=BOTH)
    )

    assert (edited["data"], edited["occurredAt"]) == (BOTH, feed["occurredAt"])


def test_old_entry_moves_within_its_own_window(
    daycare: Daycare, feed: Any, clock: FakeClock
) -> None:
    earlier_time = clock.format_time(hours=-25)
    clock.advance(days=5)

    edited = read_json(daycare.helper.edit_entry(feed, occurredAt=earlier_time))

    assert edited["occurredAt"] == earlier_time


@pytest.mark.parametrize("minutes", [-26 * 60, -30], ids=["too_early", "after_logged_at"])
def test_edit_outside_the_window_is_refused(
    daycare: Daycare, feed: Any, clock: FakeClock, minutes: int
) -> None:
    response = daycare.helper.edit_entry(feed, occurredAt=clock.format_time(minutes=minutes))

    assert get_error(response) == (422, "time_out_of_range")


def test_late_edit_does_not_undo_a_deletion(daycare: Daycare, feed: Any, clock: FakeClock) -> None:
    daycare.owner.delete(f"/entries/{feed['id']}")
    clock.advance(minutes=1)

    edited = read_json(daycare.helper.edit_entry(feed, data=RIGHT))

    assert edited["deletedAt"] is not None
    assert edited["data"] == {}


def test_edit_cannot_use_another_types_data(daycare: Daycare, feed: Any) -> None:
    assert get_error(daycare.helper.edit_entry(feed, data={"level": 3})) == (422, "invalid_input")


def test_only_a_sleep_has_an_end(daycare: Daycare, feed: Any, clock: FakeClock) -> None:
    response = daycare.helper.edit_entry(feed, endedAt=clock.format_time())

    assert read_json(response, 422)["field"] == "endedAt"


def test_helper_cannot_edit_another_authors_entry(daycare: Daycare) -> None:
    feed = daycare.owner.create_entry(daycare.child_id, type="feed", data=LEFT)

    assert get_error(daycare.helper.edit_entry(feed, data=RIGHT)) == (403, "role_forbidden")
