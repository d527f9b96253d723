"""The real server under the control of the app's sync tests.

`python -m tests.support.controlled_server DIRECTORY` prints its port, then runs one command for
each line of standard input (`start`, `kill`, `backup`, `restore`) and answers with `done`. The
server is a fork of this process, so a restart after SIGKILL does not pay for the imports again.

Request headers:
    X-Simulated-Time: sets the server's clock, in epoch milliseconds.
    X-Kill-Before-Commit: the server dies between the request's writes and their commit.
"""

import asyncio
import gc
import logging
import multiprocessing
import os
import signal
import socket
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path

import uvicorn
from fastapi import FastAPI
from pydantic import SecretStr
from sqlalchemy import event
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from bassinote.application import create_app
from bassinote.backup import create_backup, restore_backup
from bassinote.clock import get_system_time
from bassinote.logs import configure_logging
from bassinote.migrate import upgrade_database
from bassinote.realtime.hub import SocketHub
from bassinote.settings import Settings
from dev.mail import RecordingMailSender
from dev.push import RecordingPushSender
from dev.routes import create_dev_router

DATABASE_FILE_NAME = "server.sqlite3"
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)
KEEP_ALIVE_TIMEOUT_SECONDS = 3600


class Controls:
    def __init__(self) -> None:
        self.simulated_time: datetime | None = None
        self.should_kill_before_commit = False

    def get_time(self) -> datetime:
        return self.simulated_time or get_system_time()

    def handle_commit(self, _connection: object) -> None:
        if self.should_kill_before_commit:
            os.kill(os.getpid(), signal.SIGKILL)


class ControlMiddleware:
    def __init__(self, app: ASGIApp, controls: Controls) -> None:
        self.app = app
        self.controls = controls

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            headers = Headers(scope=scope)
            self.controls.should_kill_before_commit = "X-Kill-Before-Commit" in headers
            if time_ms := headers.get("X-Simulated-Time"):
                self.controls.simulated_time = UNIX_EPOCH + timedelta(milliseconds=int(time_ms))
        await self.app(scope, receive, send)


async def wait_for_emitted_events(_socket_id: str) -> None:
    """Handle the `flush` event, whose acknowledgement follows all events committed before it."""
    for task in asyncio.all_tasks():
        if getattr(task.get_coro(), "cr_code", None) is SocketHub.emit_events.__code__:
            await task


def create_controlled_app(database_url: str) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        secret_key=SecretStr("k" * 32),
        smtp_host="unused",
        redis_url=None,
    )
    controls = Controls()
    mail_sender = RecordingMailSender()
    app = create_app(
        settings,
        mail_sender=mail_sender,
        push_sender=RecordingPushSender(),
        clock=controls.get_time,
    )
    app.include_router(create_dev_router(mail_sender))
    app.add_middleware(ControlMiddleware, controls=controls)
    # Jobs follow the real clock, and would make a run depend on its speed.
    app.state.scheduler.remove_all_jobs()
    app.state.runtime.sockets.server.on("flush", wait_for_emitted_events)
    event.listen(app.state.runtime.database.write_engine, "commit", controls.handle_commit)
    return app


def main(directory: Path) -> None:
    configure_logging(logging.WARNING)
    # A `flush` can cross the disconnection of an ended session, which Socket.IO warns about.
    logging.getLogger("socketio").setLevel(logging.ERROR)
    database_url = f"sqlite:///{directory / DATABASE_FILE_NAME}"
    backup_path = directory / "backup"
    upgrade_database(database_url)
    config = uvicorn.Config(
        create_controlled_app(database_url),
        log_config=None,
        access_log=False,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
    )
    config.load()
    # Otherwise each fork's garbage collector touches, and so copies, every inherited page.
    gc.freeze()

    # The listening socket outlives each server, so connections wait for the next one to accept.
    listener = socket.create_server(("127.0.0.1", 0))
    print(listener.getsockname()[1], flush=True)

    def kill_server() -> None:
        for process in multiprocessing.active_children():
            process.kill()
            process.join()

    def start_server() -> None:
        server = uvicorn.Server(config)
        multiprocessing.get_context("fork").Process(target=server.run, args=([listener],)).start()

    def back_up_database() -> None:
        backup_path.unlink(missing_ok=True)
        create_backup(database_url, backup_path)

    def restore_database() -> None:
        for path in directory.glob(f"{DATABASE_FILE_NAME}*"):
            path.unlink()
        restore_backup(database_url, backup_path)

    commands = {
        "start": start_server,
        "kill": kill_server,
        "backup": back_up_database,
        "restore": restore_database,
    }
    try:
        for line in sys.stdin:
            commands[line.strip()]()
            print("done", flush=True)
    finally:
        kill_server()


if __name__ == "__main__":
    main(Path(sys.argv[1]))
