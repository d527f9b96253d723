"""At most one notification for each recipient and child in ten minutes."""

import asyncio

import pytest

from bassinote.application import create_app
from bassinote.services.notification_batches import send_due_batches
from bassinote.settings import Settings
from dev.mail import RecordingMailSender
from dev.push import RecordingPushSender
from tests.support.api import Api, Daycare
from tests.support.notifications import FEED, MEDICINE, opt_in, run_notification_job
from tests.support.server import run_server

ONE_FEED = "A feed was logged."


@pytest.fixture(autouse=True)
def opt_parent_in(daycare: Daycare) -> None:
    opt_in(daycare.parent, "feed", "med", "sleep")


@pytest.fixture
def open_window(api: Api, daycare: Daycare, push_sender: RecordingPushSender) -> None:
    daycare.helper.create_entry(daycare.child_id, **FEED)
    run_notification_job(api.server)
    push_sender.messages.clear()


def list_bodies(push_sender: RecordingPushSender) -> list[str]:
    return [message.body for _user_id, message in push_sender.messages]


def run_job_after(api: Api, **duration: float) -> None:
    api.clock.advance(**duration)
    run_notification_job(api.server)


def test_thirty_events_in_ten_minutes_give_one_at_once_and_one_batch(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    for _ in range(30):
        daycare.helper.create_entry(daycare.child_id, **FEED)
        run_notification_job(api.server)
        assert list_bodies(push_sender) == [ONE_FEED]
        api.clock.advance(seconds=20)

    run_notification_job(api.server)
    run_job_after(api, minutes=10)

    assert list_bodies(push_sender) == [ONE_FEED, "New in the diary: 29 feeds."]


def test_burst_gives_its_first_event_at_once_and_the_rest_as_a_batch(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    for entry in (FEED, MEDICINE, FEED, {"type": "sleep", "data": {}}, FEED):
        daycare.helper.create_entry(daycare.child_id, **entry)

    run_notification_job(api.server)
    run_job_after(api, minutes=10)

    assert list_bodies(push_sender) == [
        ONE_FEED,
        "New in the diary: 2 feeds, 1 sleep and 1 dose of medicine.",
    ]


@pytest.mark.usefixtures("open_window")
def test_batch_starts_a_window_of_its_own(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    daycare.helper.create_entry(daycare.child_id, **FEED)
    run_job_after(api, minutes=10)

    daycare.helper.create_entry(daycare.child_id, **MEDICINE)
    run_job_after(api, minutes=9, seconds=59)

    assert list_bodies(push_sender) == [ONE_FEED]


@pytest.mark.usefixtures("open_window")
def test_event_after_a_quiet_window_goes_at_once(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    run_job_after(api, minutes=11)

    daycare.helper.create_entry(daycare.child_id, **FEED)
    run_notification_job(api.server)

    assert list_bodies(push_sender) == [ONE_FEED]


def test_each_child_has_its_own_window(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    api.add_member(daycare.circle_id, daycare.parent, "parent", [daycare.other_child_id])

    for child_id in (daycare.child_id, daycare.other_child_id):
        daycare.helper.create_entry(child_id, **FEED)
        run_notification_job(api.server)

    assert [message.title for _user_id, message in push_sender.messages] == ["Mila", "Theo"]


def test_undone_entry_is_not_sent_and_delays_nothing(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    entry = daycare.helper.create_entry(daycare.child_id, **MEDICINE)
    daycare.helper.delete(f"/entries/{entry['id']}")
    run_notification_job(api.server)

    daycare.helper.create_entry(daycare.child_id, **FEED)
    run_notification_job(api.server)

    assert list_bodies(push_sender) == [ONE_FEED]


@pytest.mark.usefixtures("open_window")
def test_topic_switched_off_meanwhile_is_left_out(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    for entry in (MEDICINE, FEED):
        daycare.helper.create_entry(daycare.child_id, **entry)

    daycare.parent.patch("/me", {"notifyPrefs": {"med": False}})
    run_job_after(api, minutes=10)

    assert list_bodies(push_sender) == [ONE_FEED]


@pytest.mark.usefixtures("open_window")
def test_revocation_drops_the_batch_even_if_access_returns(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    daycare.helper.create_entry(daycare.child_id, **FEED)

    daycare.owner.delete(f"/circles/{daycare.circle_id}/members/{daycare.parent.id}")
    api.add_member(daycare.circle_id, daycare.parent, "parent", [daycare.child_id])
    run_job_after(api, minutes=10)

    assert push_sender.messages == []


@pytest.mark.usefixtures("open_window")
def test_newly_started_server_sends_the_batch_on_time(
    api: Api, daycare: Daycare, settings: Settings
) -> None:
    for _ in range(2):
        daycare.helper.create_entry(daycare.child_id, **FEED)
    sender = RecordingPushSender()
    app = create_app(
        settings, mail_sender=RecordingMailSender(), push_sender=sender, clock=api.clock
    )

    with run_server(app) as restarted_server:
        run_notification_job(restarted_server)
        assert sender.messages == []
        api.clock.advance(minutes=10)
        run_notification_job(restarted_server)

    assert list_bodies(sender) == ["New in the diary: 2 feeds."]


@pytest.mark.usefixtures("open_window")
def test_concurrent_jobs_send_a_batch_once(
    api: Api, daycare: Daycare, push_sender: RecordingPushSender
) -> None:
    for _ in range(2):
        daycare.helper.create_entry(daycare.child_id, **FEED)
    api.clock.advance(minutes=10)

    async def run_jobs() -> None:
        await asyncio.gather(*(send_due_batches(api.server.runtime) for _ in range(8)))

    api.server.run(run_jobs())

    assert list_bodies(push_sender) == ["New in the diary: 2 feeds."]
