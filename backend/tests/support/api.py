"""Signed-in API clients and builders for the data that tests start from."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

import httpx2

from bassinote.models import Role
from bassinote.services.events import emit_to_users
from dev.accounts import add_member, sign_in_without_code
from tests.support.clock import FakeClock
from tests.support.server import LiveServer
from tests.support.sockets import SocketClient

Json = dict[str, Any]

FLUSH_EVENT = "test:flush"


def read_json(response: httpx2.Response, expected_status: int = 200) -> Any:
    assert response.status_code == expected_status, response.text
    return response.json()


def get_error(response: httpx2.Response) -> tuple[int, str | None]:
    """Return the status and the error code, to compare with a pair such as (403, "no_access")."""
    return response.status_code, response.json().get("code") if response.is_error else None


@dataclass
class Actor:
    """One session of a user."""

    id: str
    email: str
    token: str
    client: httpx2.Client
    clock: FakeClock

    def request(self, method: str, path: str, json: Any = None, **options: Any) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, json=json, headers=headers, **options)

    def get(self, path: str, **options: Any) -> httpx2.Response:
        return self.request("GET", path, **options)

    def post(self, path: str, json: Any = None, **options: Any) -> httpx2.Response:
        return self.request("POST", path, json, **options)

    def put(self, path: str, json: Any = None) -> httpx2.Response:
        return self.request("PUT", path, json)

    def patch(self, path: str, json: Any = None) -> httpx2.Response:
        return self.request("PATCH", path, json)

    def delete(self, path: str, json: Any = None) -> httpx2.Response:
        return self.request("DELETE", path, json)

    def get_state(self) -> Any:
        return read_json(self.get("/circles"))

    def pull(self, child_id: str, **parameters: Any) -> Any:
        return read_json(self.get(f"/children/{child_id}/entries", params=parameters))

    def create_circle(self, name: str = "Little Oaks") -> Any:
        return read_json(self.post("/circles", {"name": name}), 201)

    def create_child(self, circle_id: str, name: str = "Mila", **fields: Any) -> Any:
        body = {"circleId": circle_id, "name": name, "birthDate": "2025-08-01", **fields}
        return read_json(self.post("/children", body), 201)

    def build_entry(self, child_id: str, **fields: Any) -> Json:
        """Return the body of a wet diaper logged now, overridden by `fields`."""
        return {
            "clientId": str(uuid4()),
            "childId": child_id,
            "type": "diaper",
            "occurredAt": self.clock.format_time(),
            "data": {"wet": True, "dirty": False},
            **fields,
        }

    def create_entry(self, child_id: str, **fields: Any) -> Any:
        return read_json(self.post("/entries", self.build_entry(child_id, **fields)), 201)

    def edit_entry(self, entry: Json, **fields: Any) -> httpx2.Response:
        body = {"updatedAt": self.clock.format_time(), **fields}
        return self.patch(f"/entries/{entry['clientId']}", body)

    def create_sleep(self, child_id: str, **fields: Any) -> Any:
        return self.create_entry(child_id, type="sleep", data={}, **fields)

    def start_shift(self, child_ids: Sequence[str], **fields: Any) -> Any:
        body = {
            "clientId": str(uuid4()),
            "childIds": child_ids,
            "startedAt": self.clock.format_time(),
            **fields,
        }
        return read_json(self.post("/shifts", body), 201)

    def build_handoff(self, shift_id: str, notes_by_child_id: dict[str, str]) -> Json:
        return {
            "clientId": str(uuid4()),
            "shiftId": shift_id,
            "endedAt": self.clock.format_time(),
            "notesByChildId": notes_by_child_id,
        }

    def hand_off(self, notes_by_child_id: dict[str, str]) -> Any:
        """Start a shift for the children and end it with their notes."""
        shift = self.start_shift(list(notes_by_child_id))
        body = self.build_handoff(shift["id"], notes_by_child_id)
        return read_json(self.post("/handoffs", body), 201)

    def create_home_note(self, child_id: str, **fields: Any) -> Any:
        body = {"clientId": str(uuid4()), "childId": child_id, "text": "Slept badly", **fields}
        return read_json(self.post("/home-notes", body), 201)


class Api:
    def __init__(self, server: LiveServer, client: httpx2.Client, clock: FakeClock) -> None:
        self.server = server
        self.client = client
        self.clock = clock
        self._user_id_by_socket: dict[SocketClient, UUID] = {}

    def sign_in(self, name: str) -> Actor:
        """Start a new session for `<name>@example.com`, creating the user on first use."""
        email = f"{name.lower()}@example.com"
        result = self.server.write(sign_in_without_code, email, name)
        return Actor(str(result.user.id), email, result.token, self.client, self.clock)

    def add_member(
        self, circle_id: str, actor: Actor, role: str, child_ids: Sequence[str] = ()
    ) -> str:
        """Return the new membership's id."""
        child_uuids = [UUID(child_id) for child_id in child_ids]
        return str(
            self.server.write(add_member, UUID(circle_id), UUID(actor.id), Role(role), child_uuids)
        )

    def connect_socket(self, actor: Actor) -> SocketClient:
        socket = SocketClient()
        self._user_id_by_socket[socket] = UUID(actor.id)
        socket.connect(self.server.url, auth={"token": actor.token})
        return socket

    def drain_events(self, socket: SocketClient) -> list[tuple[str, Any]]:
        """Return and clear all events sent to `socket` so far, to assert that one is absent."""
        self.server.write(emit_to_users, [self._user_id_by_socket[socket]], FLUSH_EVENT, {})
        socket.wait_for_event(FLUSH_EVENT)
        events = [event for event in socket.events if event[0] != FLUSH_EVENT]
        socket.events.clear()
        return events

    def close(self) -> None:
        for socket in self._user_id_by_socket:
            socket.close()


@dataclass
class Daycare:
    """One circle with two children of different families."""

    circle_id: str
    child_id: str
    other_child_id: str
    owner: Actor
    helper: Actor
    parent: Actor
    other_parent: Actor


def create_daycare(api: Api) -> Daycare:
    owner, helper, parent, other_parent = map(api.sign_in, ["Rosa", "Dana", "Priya", "Tomas"])
    circle_id = owner.create_circle()["id"]
    child_id = owner.create_child(circle_id, "Mila")["id"]
    other_child_id = owner.create_child(circle_id, "Theo")["id"]
    api.add_member(circle_id, helper, "helper")
    api.add_member(circle_id, parent, "parent", [child_id])
    api.add_member(circle_id, other_parent, "parent", [other_child_id])
    return Daycare(circle_id, child_id, other_child_id, owner, helper, parent, other_parent)
