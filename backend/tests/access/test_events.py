"""Causes every socket event while each kind of caller has a socket open."""

import pytest

from tests.access.route_requests import build_request
from tests.access.tables import SOCKET_CASES
from tests.access.world import VIEWER_NAMES, World, revoke_member
from tests.support.notifications import opt_in, run_notification_job
from tests.support.sockets import SocketClient


def connect_callers(world: World) -> dict[str, SocketClient]:
    """The revoked member connects and opts in while they still have access."""
    for actor in world.actors.values():
        opt_in(actor, "handoff")
    sockets = {name: world.api.connect_socket(actor) for name, actor in world.actors.items()}
    revoke_member(world)
    for socket in sockets.values():
        world.api.drain_events(socket)
    return sockets


@pytest.mark.parametrize("event_name", SOCKET_CASES)
def test_event_reaches_only_its_recipients(world: World, event_name: str) -> None:
    route, caller_name, recipient_names = SOCKET_CASES[event_name]
    sockets = connect_callers(world)
    signed_out_socket = SocketClient()
    signed_out_socket.connect(world.api.server.url)

    world.api.client.send(build_request(world, route, caller_name, world.ids)).raise_for_status()
    run_notification_job(world.api.server)

    for name in recipient_names:
        sockets.pop(name).wait_for_event(event_name)
    for name, socket in sockets.items():
        events = world.api.drain_events(socket)
        assert event_name not in dict(events), name
        assert name in VIEWER_NAMES or world.find_private_values(str(events)) == [], name
    signed_out_socket.close()
    assert (signed_out_socket.refusal, signed_out_socket.events) == ("unauthenticated", [])
