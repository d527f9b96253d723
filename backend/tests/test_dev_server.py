import httpx2
import pytest
from fastapi import FastAPI

from dev.mail import RecordingMailSender
from dev.routes import create_dev_router
from tests.support.api import Actor, Daycare, read_json
from tests.support.clock import FakeClock


@pytest.fixture
def app(app: FastAPI, mail_sender: RecordingMailSender) -> FastAPI:
    app.include_router(create_dev_router(mail_sender))
    return app


def create_demo_account(client: httpx2.Client, clock: FakeClock, role: str) -> Actor:
    account = read_json(client.post("/dev/demo", json={"timeZone": "Europe/Berlin"}), 201)[role]
    return Actor(account["user"]["id"], account["user"]["email"], account["token"], client, clock)


def test_demo_parent_sees_two_children(client: httpx2.Client, clock: FakeClock) -> None:
    state = create_demo_account(client, clock, "parent").get_state()

    assert [child["name"] for child in state["children"]] == ["Mila Okafor", "Ada Singh"]


def test_demo_child_is_asleep_with_a_pinned_note(client: httpx2.Client, clock: FakeClock) -> None:
    owner = create_demo_account(client, clock, "owner")
    child_id = owner.get_state()["children"][0]["id"]

    recent = read_json(owner.get(f"/children/{child_id}/recent"))

    sleeps = [entry for entry in recent["entries"] if entry["type"] == "sleep"]
    open_starts = [sleep["occurredAt"] for sleep in sleeps if sleep["endedAt"] is None]
    assert open_starts == [clock.format_time(minutes=-42)]
    pinned_notes = [item["note"] for item in recent["handoffs"] if not item["acknowledgedBy"]]
    assert pinned_notes == ["Bottle in fridge"]


def test_history_covers_the_requested_days_up_to_now(daycare: Daycare, clock: FakeClock) -> None:
    read_json(daycare.owner.post("/dev/history", {"childId": daycare.child_id, "days": 3}), 201)

    times = [entry["occurredAt"] for entry in daycare.owner.pull(daycare.child_id)["entries"]]

    assert {time[:10] for time in times} == {"2026-03-08", "2026-03-09", "2026-03-10"}
    assert max(times) <= clock.format_time()


def test_dev_routes_refuse_other_hosts(client: httpx2.Client) -> None:
    response = client.post(
        "/dev/sessions",
        json={"email": "rosa@example.com"},
        headers={"X-Forwarded-For": "192.0.2.1"},
    )

    assert response.status_code == 404
