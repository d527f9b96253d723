import asyncio
from collections.abc import Iterable
from contextlib import closing
from typing import Any
from uuid import UUID

import pytest

from bassinote import limits
from bassinote.context import Context, Event
from bassinote.errors import InvalidInputError
from bassinote.realtime.connections import disconnect_ended_sessions
from bassinote.services.events import emit_child_changed, emit_circles_changed
from tests.support.api import Api, Daycare, read_json
from tests.support.clock import FakeClock
from tests.support.sockets import SocketClient


def test_entry_changes_arrive_live(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)

    entry = daycare.helper.create_entry(daycare.child_id)
    edited = read_json(daycare.helper.edit_entry(entry, data={"wet": True, "dirty": True}))
    daycare.helper.delete(f"/entries/{entry['id']}")

    assert socket.wait_for_event("entry:created") == entry
    assert socket.wait_for_event("entry:updated") == edited
    assert socket.wait_for_event("entry:deleted")["id"] == entry["id"]


def test_displaced_sleep_arrives_live(api: Api, daycare: Daycare, clock: FakeClock) -> None:
    sleep = daycare.helper.create_sleep(daycare.child_id, occurredAt=clock.format_time(hours=-1))
    socket = api.connect_socket(daycare.parent)

    daycare.owner.create_sleep(daycare.child_id)

    payload = socket.wait_for_event("entry:updated")
    assert (payload["id"], payload["isEndUnknown"]) == (sleep["id"], True)


def test_two_child_handoff_reaches_each_family_separately(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)

    daycare.helper.hand_off({daycare.child_id: "For Mila", daycare.other_child_id: "For Theo"})

    events = api.drain_events(socket)
    assert [item["note"] for name, item in events if name == "handoff:created"] == ["For Mila"]
    assert daycare.other_child_id not in str(events)


def test_connected_socket_receives_a_newly_shared_child(api: Api, daycare: Daycare) -> None:
    actor = api.sign_in("Sam")
    socket = api.connect_socket(actor)
    api.add_member(daycare.circle_id, actor, "parent", [daycare.child_id])

    entry = daycare.helper.create_entry(daycare.child_id)

    assert socket.wait_for_event("entry:created") == entry


def test_rename_reaches_those_who_see_the_name(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)

    daycare.helper.patch("/me", {"displayName": "Dani"})

    assert api.drain_events(socket) == [("circles:changed", {})]


def test_event_without_recipients_reaches_nobody(api: Api) -> None:
    socket = api.connect_socket(api.sign_in("Sam"))

    api.server.write(emit_circles_changed, [])

    assert api.drain_events(socket) == []


def test_rolled_back_transaction_emits_nothing(api: Api, daycare: Daycare) -> None:
    socket = api.connect_socket(daycare.parent)

    def emit_and_fail(context: Context) -> None:
        emit_child_changed(context, UUID(daycare.child_id))
        raise InvalidInputError

    with pytest.raises(InvalidInputError):
        api.server.write(emit_and_fail)

    assert api.drain_events(socket) == []


def test_reply_does_not_wait_for_its_events(
    api: Api, daycare: Daycare, monkeypatch: pytest.MonkeyPatch
) -> None:
    is_released = asyncio.Event()

    async def block_emit(_events: Iterable[Event]) -> None:
        await is_released.wait()

    async def release_emit() -> None:
        is_released.set()

    monkeypatch.setattr(api.server.runtime.sockets, "emit_events", block_emit)

    response = daycare.helper.post("/entries", daycare.helper.build_entry(daycare.child_id))
    api.server.run(release_emit())

    assert response.status_code == 201


def test_handshake_accepts_a_bearer_header(api: Api) -> None:
    headers = {"Authorization": f"Bearer {api.sign_in('Sam').token}"}

    with closing(SocketClient()) as socket:
        socket.connect(api.server.url, headers=headers)

        assert socket.is_connected


@pytest.mark.parametrize("auth", [None, {"token": "garbage"}, {"token": 7}, {"token": "\ud83d"}])
def test_handshake_without_a_valid_token_is_refused(api: Api, auth: Any) -> None:
    with closing(SocketClient()) as socket:
        socket.connect(api.server.url, auth=auth)

        assert socket.refusal == "unauthenticated"


def test_handshake_of_an_ended_session_is_refused(api: Api) -> None:
    actor = api.sign_in("Sam")
    actor.post("/auth/sign-out")

    assert api.connect_socket(actor).refusal == "unauthenticated"


def test_sign_out_disconnects_only_its_own_socket(api: Api) -> None:
    phone, tablet = api.sign_in("Sam"), api.sign_in("Sam")
    phone_socket, tablet_socket = api.connect_socket(phone), api.connect_socket(tablet)

    phone.post("/auth/sign-out")

    phone_socket.wait_for_disconnect()
    assert api.drain_events(tablet_socket) == []


def test_expired_session_gets_no_events_and_is_disconnected(
    api: Api, daycare: Daycare, clock: FakeClock
) -> None:
    socket = api.connect_socket(daycare.parent)
    clock.advance(days=limits.SESSION_IDLE_MAX_DAYS)
    api.sign_in("Dana").create_entry(daycare.child_id)

    api.server.run(disconnect_ended_sessions(api.server.runtime))

    socket.wait_for_disconnect()
    assert socket.events == []
