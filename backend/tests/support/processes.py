"""Runs the production entry point, and Redis, as separate processes."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from pathlib import Path

import httpx2

from bassinote.settings import Settings
from tests.support.api import Actor
from tests.support.server import create_http_client, find_free_port, wait_until
from tests.support.sockets import SocketClient

BACKEND_DIRECTORY = Path(__file__).parents[2]


def build_environment(**variables: str) -> dict[str, str]:
    """Return this process's environment with `variables` as the only server settings."""
    setting_names = {name.upper() for name in Settings.model_fields} | {"FORWARDED_ALLOW_IPS"}
    inherited = {name: value for name, value in os.environ.items() if name not in setting_names}
    return inherited | variables


def run_module(*arguments: str, **variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=BACKEND_DIRECTORY,
        env=build_environment(**variables),
        capture_output=True,
        text=True,
    )


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_listening_process(
    command: list[str], port: int, log_path: Path, **variables: str
) -> Iterator[subprocess.Popen[bytes]]:
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command,
            cwd=BACKEND_DIRECTORY,
            env=build_environment(**variables),
            stdout=log_file,
            stderr=log_file,
        )
    try:
        wait_until(lambda: is_port_open(port) or process.poll() is not None, f"port {port}")
        assert process.poll() is None, log_path.read_text()
        yield process
    finally:
        process.kill()
        process.wait()


@dataclass
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    client: httpx2.Client
    log_path: Path

    def route(self, actor: Actor) -> Actor:
        """Return the same session, with its requests sent to this process."""
        return replace(actor, client=self.client)

    @contextmanager
    def connect_socket(self, actor: Actor, query: str = "") -> Iterator[SocketClient]:
        socket_client = SocketClient()
        try:
            socket_client.connect(f"{self.client.base_url}{query}", auth={"token": actor.token})
            yield socket_client
        finally:
            socket_client.close()


@contextmanager
def run_server_process(
    settings: Settings, directory: Path, **variables: str
) -> Iterator[ServerProcess]:
    """Start `uvicorn bassinote.main:app` on the database and key of `settings`."""
    port = find_free_port()
    log_path = directory / f"server-{port}.log"
    command = [sys.executable, "-m", "uvicorn", "bassinote.main:app", f"--port={port}"]
    default_variables = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "UVICORN_TIMEOUT_KEEP_ALIVE": "120",
    }
    with (
        run_listening_process(command, port, log_path, **default_variables | variables) as process,
        create_http_client(f"http://127.0.0.1:{port}") as client,
    ):
        yield ServerProcess(process, port, client, log_path)


@contextmanager
def run_redis_process(port: int, directory: Path) -> Iterator[subprocess.Popen[bytes]]:
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_listening_process(command, port, directory / "redis.log") as process:
        yield process
