"""Calls every route of openapi.json as each kind of caller, always from the same state."""

import json
from collections.abc import Awaitable
from pathlib import Path

import httpx2
import pytest

from bassinote.context import Event
from bassinote.database import Database
from bassinote.services.sessions import decode_token
from tests.access.route_requests import build_request
from tests.access.tables import NONE, OK, OUTCOMES_BY_ROUTE, PUBLIC, SOCKET_CASES
from tests.access.world import CALLER_NAMES, VIEWER_NAMES, World, revoke_member
from tests.support.databases import dump_tables, preserve_rows
from tests.support.server import LiveServer

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@pytest.fixture
def emitted_events(server: LiveServer, monkeypatch: pytest.MonkeyPatch) -> list[Event]:
    """The runtime hands a transaction's events to the hub before it replies."""
    recorded_events: list[Event] = []
    emit_events = server.runtime.sockets.emit_events

    def record_events(events: list[Event]) -> Awaitable[None]:
        recorded_events.extend(events)
        return emit_events(events)

    monkeypatch.setattr(server.runtime.sockets, "emit_events", record_events)
    return recorded_events


def describe_outcome(response: httpx2.Response) -> str:
    return OK if response.is_success else f"{response.status_code} {response.json()['code']}"


def dump_state(database: Database) -> dict[str, list[str]]:
    """A refused attempt does count against its rate limit."""
    return dump_tables(database) | {"rate_limit_counters": []}


def assert_events_are_private(world: World, events: list[Event]) -> None:
    outsider_session_ids = {
        decode_token(world.api.server.runtime.settings, actor.token).session_id
        for name, actor in world.actors.items()
        if name not in VIEWER_NAMES
    }
    for event in events:
        assert event.name in SOCKET_CASES, f"SOCKET_CASES lacks {event.name}"
        if outsider_session_ids.intersection(event.session_ids):
            assert world.find_private_values(json.dumps(event.payload)) == [], event.name


def call_route(world: World, route: str, caller_name: str, events: list[Event]) -> str:
    """Return the call's outcome, after checking what holds for every route."""
    client, database = world.api.client, world.api.server.runtime.database
    request = build_request(world, route, caller_name, world.ids)
    state_before = dump_state(database)
    events.clear()

    response = client.send(request)

    outcome = describe_outcome(response)
    assert_events_are_private(world, events)
    if caller_name not in VIEWER_NAMES:
        assert world.find_private_values(response.text) == [], f"leaked to {caller_name}"
    if outcome != OK:
        assert dump_state(database) == state_before, f"changed by refused {caller_name}"
        assert events == [], f"emitted for refused {caller_name}"
    if outcome == NONE:
        reference = client.send(build_request(world, route, caller_name, world.ids.randomize()))
        assert (response.status_code, response.text) == (reference.status_code, reference.text), (
            f"{caller_name} can tell a foreign id from a nonexistent one"
        )
    return outcome


def test_table_lists_every_route_and_whether_it_is_public() -> None:
    paths = json.loads(OPENAPI_PATH.read_text())["paths"]

    is_public_by_route = {
        f"{method.upper()} {path}": "security" not in operation
        for path, operations in paths.items()
        for method, operation in operations.items()
    }

    assert is_public_by_route == {
        route: outcomes == PUBLIC for route, outcomes in OUTCOMES_BY_ROUTE.items()
    }


@pytest.mark.parametrize("route", OUTCOMES_BY_ROUTE)
def test_route_admits_only_its_callers(
    world: World, database: Database, emitted_events: list[Event], route: str
) -> None:
    revoke_member(world)

    outcomes = {}
    for caller_name in CALLER_NAMES:
        with preserve_rows(database):
            outcomes[caller_name] = call_route(world, route, caller_name, emitted_events)

    assert outcomes == dict(zip(CALLER_NAMES, OUTCOMES_BY_ROUTE[route], strict=True))
