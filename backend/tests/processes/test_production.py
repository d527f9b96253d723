import json
import socket
from pathlib import Path

from bassinote.database import Database
from bassinote.services.rate_limits import compute_digest
from bassinote.services.sign_in import CODES_PER_CLIENT
from bassinote.settings import Settings
from tests.support.api import Daycare, read_json
from tests.support.databases import dump_tables
from tests.support.load import pull_entry_ids, write_continuously
from tests.support.processes import is_port_open, run_module, run_server_process
from tests.support.server import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.smtp import Inbox


def test_start_names_the_missing_settings() -> None:
    result = run_module("uvicorn", "bassinote.main:app", "--port=0")

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr
    assert "SMTP_HOST" in result.stderr
    assert "Traceback" not in result.stderr


def test_start_names_the_malformed_addresses() -> None:
    addresses = {"DATABASE_URL": "diary.sqlite3", "REDIS_URL": "127.0.0.1:6379"}

    result = run_module("uvicorn", "bassinote.main:app", "--port=0", **addresses)

    assert [name for name in addresses if name in result.stderr] == list(addresses)
    assert "Traceback" not in result.stderr


def test_kill_under_load_loses_no_acknowledged_write(
    daycare: Daycare, settings: Settings, tmp_path: Path, database: Database
) -> None:
    # With no other connection open, the next one has to recover the killed process's journal.
    database.close()
    with (
        run_server_process(settings, tmp_path) as server,
        write_continuously([server.route(daycare.helper)] * 16, daycare.child_id) as entry_ids,
    ):
        wait_until(lambda: len(entry_ids) >= 100, "100 acknowledged writes")
        server.process.kill()
        server.process.wait()

    assert set(entry_ids) <= pull_entry_ids(daycare.parent, daycare.child_id)


def test_shutdown_finishes_the_request_in_flight(
    daycare: Daycare, settings: Settings, tmp_path: Path
) -> None:
    body = json.dumps(daycare.helper.build_entry(daycare.child_id)).encode()
    head = (
        f"POST /entries HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
        f"Authorization: Bearer {daycare.helper.token}\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with (
        run_server_process(settings, tmp_path) as server,
        server.connect_socket(daycare.parent) as live_socket,
        socket.create_connection(("127.0.0.1", server.port), WAIT_TIMEOUT_SECONDS) as connection,
    ):
        connection.sendall(head.encode())
        assert connection.recv(4096).startswith(b"HTTP/1.1 100")
        server.process.terminate()
        wait_until(lambda: not is_port_open(server.port), "the listener to close")

        connection.sendall(body)

        assert connection.recv(4096).startswith(b"HTTP/1.1 201")
        live_socket.wait_for_disconnect()
        server.process.wait(WAIT_TIMEOUT_SECONDS)
    assert "Application shutdown complete" in server.log_path.read_text()
    assert "ERROR" not in server.log_path.read_text()


def test_logs_hold_no_private_data(
    daycare: Daycare, settings: Settings, tmp_path: Path, inbox: Inbox
) -> None:
    email, text, address = daycare.helper.email, "confidential", "192.0.2.77"
    with run_server_process(settings, tmp_path) as server:
        server.client.headers["X-Forwarded-For"] = address
        helper = server.route(daycare.helper)
        helper.post("/auth/code", {"email": email})
        code = inbox.get_latest_code()
        token = read_json(helper.post("/auth/verify", {"email": email, "code": code}))["token"]
        helper.create_entry(daycare.child_id, type="note", data={"text": text})
        helper.post("/entries", {text: text})
        helper.get(f"/{text}?{text}")
        helper.get(f"/children/{daycare.child_id}/entries?since={text}")
        with server.connect_socket(helper, f"?token={token}"):
            server.process.terminate()
            server.process.wait(WAIT_TIMEOUT_SECONDS)

    log = server.log_path.read_text()
    assert "GET /children/{child_id}/entries 422" in log
    secrets = (email, text, address, f" {code}", token, helper.token)
    assert [secret for secret in secrets if secret in log] == []
    assert [
        line for line in log.splitlines() if "127.0.0.1" in line and "running" not in line
    ] == []


def test_forwarded_address_from_an_untrusted_peer_is_ignored(
    settings: Settings, tmp_path: Path, database: Database
) -> None:
    with run_server_process(settings, tmp_path, FORWARDED_ALLOW_IPS="192.0.2.1") as server:
        server.client.post(
            "/auth/code",
            json={"email": "rosa@example.com"},
            headers={"X-Forwarded-For": "192.0.2.77"},
        )

    counters = str(dump_tables(database)["rate_limit_counters"])
    assert compute_digest(settings, CODES_PER_CLIENT.name, "127.0.0.1") in counters
