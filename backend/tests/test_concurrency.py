from functools import partial

from tests.support.api import Daycare
from tests.support.load import pull_entries, write_continuously
from tests.support.server import wait_until
from tests.support.sharing import send_concurrently


def test_64_writers_all_succeed_with_consecutive_revisions(daycare: Daycare) -> None:
    with write_continuously([daycare.helper, daycare.owner] * 32, daycare.child_id) as entry_ids:
        wait_until(lambda: len(entry_ids) >= 256, "256 acknowledged writes")

    entries, _cursor = pull_entries(daycare.parent, daycare.child_id)

    assert {entry["id"] for entry in entries} == set(entry_ids)
    assert [entry["revision"] for entry in entries] == list(range(1, len(entry_ids) + 1))


def test_concurrent_repeats_create_one_entry(daycare: Daycare) -> None:
    body = daycare.helper.build_entry(daycare.child_id)

    responses = send_concurrently([partial(daycare.helper.post, "/entries", body)] * 16)

    assert sorted(response.status_code for response in responses) == [200] * 15 + [201]


def test_concurrent_starts_leave_the_latest_sleep_open(daycare: Daycare) -> None:
    start_times = [daycare.helper.clock.format_time(minutes=-index) for index in range(16)]

    send_concurrently(
        [
            partial(daycare.helper.create_sleep, daycare.child_id, occurredAt=start_time)
            for start_time in start_times
        ]
    )

    sleeps = daycare.parent.pull(daycare.child_id)["entries"]
    assert [sleep["occurredAt"] for sleep in sleeps if not sleep["isEndUnknown"]] == start_times[:1]


def test_one_of_concurrent_allergy_edits_applies(daycare: Daycare) -> None:
    path = f"/children/{daycare.child_id}"
    bodies = [{"baseVersion": 1, "allergies": [f"Allergy {index}"]} for index in range(8)]

    responses = send_concurrently([partial(daycare.parent.patch, path, body) for body in bodies])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
