"""Two server processes on one PostgreSQL database and one Redis server."""

import signal
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path

import pytest
from sqlalchemy import update

from bassinote.clock import get_system_time
from bassinote.database import Database
from bassinote.models import notification_windows
from bassinote.settings import Settings
from tests.support.api import Actor, Api, Daycare, get_error
from tests.support.databases import REDIS_URL, dump_tables
from tests.support.load import pull_entries, pull_entry_ids, write_continuously
from tests.support.notifications import FEED, list_notification_bodies, opt_in
from tests.support.processes import ServerProcess, run_redis_process, run_server_process
from tests.support.server import find_free_port, wait_until
from tests.support.sharing import get_membership_path, send_concurrently
from tests.support.sockets import SocketClient

pytestmark = pytest.mark.multiprocess

Servers = tuple[ServerProcess, ServerProcess]


@contextmanager
def run_servers(
    settings: Settings, directory: Path, redis_url: str, **variables: str
) -> Iterator[Servers]:
    with (
        run_server_process(settings, directory, REDIS_URL=redis_url, **variables) as first_server,
        run_server_process(settings, directory, REDIS_URL=redis_url, **variables) as second_server,
    ):
        yield first_server, second_server


@pytest.fixture
def servers(settings: Settings, tmp_path: Path) -> Iterator[Servers]:
    with run_servers(settings, tmp_path, str(REDIS_URL)) as started_servers:
        yield started_servers


def wait_for_delivery(sender: Actor, socket: SocketClient) -> None:
    """Return once events cross from the sender's process to the same user's `socket`."""
    socket.events.clear()
    wait_until(lambda: sender.patch("/me", {}) and socket.events, "an event through Redis")


def count_blocked_transactions(database: Database) -> int:
    with database.begin_read() as connection:
        count: int = connection.exec_driver_sql(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        ).scalar_one()
        return count


def test_live_event_crosses_processes(daycare: Daycare, servers: Servers) -> None:
    with servers[1].connect_socket(daycare.parent) as socket:
        wait_for_delivery(servers[0].route(daycare.parent), socket)

        entry = servers[0].route(daycare.helper).create_entry(daycare.child_id)

        assert socket.wait_for_event("entry:created") == entry


def test_revocation_holds_on_the_other_process(daycare: Daycare, servers: Servers) -> None:
    owner = servers[0].route(daycare.owner)
    with servers[1].connect_socket(daycare.parent) as socket:
        wait_for_delivery(servers[0].route(daycare.parent), socket)

        owner.delete(get_membership_path(daycare.parent, daycare.circle_id))
        assert socket.wait_for_event("access:revoked") == {"childIds": [daycare.child_id]}
        owner.create_entry(daycare.child_id)
        wait_for_delivery(servers[0].route(daycare.parent), socket)

        assert socket.get_payloads("entry:created") == []
    response = servers[1].route(daycare.parent).get(f"/children/{daycare.child_id}/entries")
    assert get_error(response) == (403, "no_access")


def test_sign_out_closes_the_socket_on_the_other_process(api: Api, servers: Servers) -> None:
    actor = api.sign_in("Rosa")
    with servers[1].connect_socket(actor) as socket:
        servers[0].route(actor).post("/auth/sign-out")

        socket.wait_for_disconnect()
    assert get_error(servers[1].route(actor).get("/me")) == (401, "unauthenticated")


def test_sign_in_rate_limit_is_shared(api: Api, servers: Servers) -> None:
    actors = [server.route(api.sign_in("Rosa")) for server in servers] * 5
    body = {"email": "dana@example.com"}

    responses = send_concurrently([partial(actor.post, "/auth/code", body) for actor in actors])

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 5


def test_request_rate_limit_is_shared(api: Api, settings: Settings, tmp_path: Path) -> None:
    actor = api.sign_in("Rosa")
    with run_servers(settings, tmp_path, str(REDIS_URL), USER_REQUESTS_PER_MINUTE="4") as servers:
        responses = [server.route(actor).get("/me") for server in servers * 3]

    assert [response.status_code for response in responses] == [200] * 4 + [429] * 2


def test_no_pull_skips_a_concurrent_write(daycare: Daycare, servers: Servers) -> None:
    writers = [server.route(daycare.helper) for server in servers] * 8
    reader = servers[0].route(daycare.parent)
    pulled_ids: list[str] = []
    cursor = ""

    with write_continuously(writers, daycare.child_id) as written_ids:
        while len(pulled_ids) < 300:
            entries, cursor = pull_entries(reader, daycare.child_id, cursor)
            pulled_ids += [entry["id"] for entry in entries]
    pulled_ids += [entry["id"] for entry in pull_entries(reader, daycare.child_id, cursor)[0]]

    assert sorted(pulled_ids) == sorted(written_ids)


def test_scheduled_batch_is_sent_once(
    daycare: Daycare, servers: Servers, database: Database
) -> None:
    opt_in(daycare.parent, "feed")
    servers[0].route(daycare.helper).create_entry(daycare.child_id, **FEED)
    wait_until(lambda: list_notification_bodies(daycare.parent), "the first notification")
    for server in servers * 3:
        server.route(daycare.helper).create_entry(daycare.child_id, **FEED)

    # The lock keeps the first scheduler from committing until the second has also begun the batch.
    with database.begin_write() as lock_holder:
        lock_holder.exec_driver_sql("LOCK TABLE notifications IN EXCLUSIVE MODE")
        with database.begin_write() as connection:
            connection.execute(update(notification_windows).values(ends_at=get_system_time()))
        wait_until(lambda: count_blocked_transactions(database) == 2, "both schedulers")
    wait_until(lambda: not dump_tables(database)["notification_events"], "the batch")
    for server in servers:
        server.process.terminate()
        server.process.wait()

    bodies = list_notification_bodies(daycare.parent)
    assert len(bodies) == 2
    assert any("6 feeds" in body for body in bodies)


@pytest.mark.parametrize("outage", [signal.SIGKILL, signal.SIGSTOP], ids=["down", "hung"])
def test_writes_and_pulls_work_without_redis(
    daycare: Daycare, settings: Settings, tmp_path: Path, outage: signal.Signals
) -> None:
    port = find_free_port()
    with (
        run_redis_process(port, tmp_path) as redis_process,
        run_servers(settings, tmp_path, f"redis://127.0.0.1:{port}") as servers,
        servers[0].connect_socket(daycare.parent) as local_socket,
    ):
        redis_process.send_signal(outage)

        entry = servers[0].route(daycare.helper).create_entry(daycare.child_id)

        assert pull_entry_ids(servers[1].route(daycare.parent), daycare.child_id) == {entry["id"]}
        assert local_socket.wait_for_event("entry:created") == entry


def test_member_revoked_during_an_outage_gets_nothing_afterwards(
    daycare: Daycare, settings: Settings, tmp_path: Path
) -> None:
    port = find_free_port()
    with (
        run_servers(settings, tmp_path, f"redis://127.0.0.1:{port}") as servers,
        servers[1].connect_socket(daycare.parent) as socket,
    ):
        owner, parent = servers[0].route(daycare.owner), servers[0].route(daycare.parent)
        with run_redis_process(port, tmp_path):
            wait_for_delivery(parent, socket)
        owner.delete(get_membership_path(daycare.parent, daycare.circle_id))

        with run_redis_process(port, tmp_path):
            wait_for_delivery(parent, socket)
            owner.create_entry(daycare.child_id)
            wait_for_delivery(parent, socket)

        assert socket.get_payloads("entry:created") == []
