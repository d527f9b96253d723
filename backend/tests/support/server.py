"""Runs the application under uvicorn in a thread of the test process."""

import asyncio
import socket
import threading
import time
from collections.abc import Callable, Coroutine, Iterator
from contextlib import contextmanager
from typing import Concatenate, ParamSpec, TypeVar

import uvicorn
from fastapi import FastAPI

from bassinote.context import Context
from bassinote.runtime import Runtime

P = ParamSpec("P")
T = TypeVar("T")

WAIT_TIMEOUT_SECONDS = 30


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out waiting for {description}.")
        time.sleep(0.005)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


class LiveServer:
    def __init__(self, app: FastAPI, url: str, loop: asyncio.AbstractEventLoop) -> None:
        self.app = app
        self.url = url
        self.runtime: Runtime = app.state.runtime
        self._loop = loop

    def run(self, coroutine: Coroutine[None, None, T]) -> T:
        """Run a coroutine, such as a scheduled job, on the server's event loop."""
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result(WAIT_TIMEOUT_SECONDS)

    def write(
        self, service: Callable[Concatenate[Context, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        """Run a service in a committed transaction and emit its events."""
        return self.run(self.runtime.write(service, *args, **kwargs))


@contextmanager
def run_server(app: FastAPI) -> Iterator[LiveServer]:
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=0, log_config=None))
    runner = asyncio.Runner()
    loop = runner.get_loop()

    def serve() -> None:
        with runner:
            runner.run(server.serve())

    thread = threading.Thread(target=serve, daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started or not thread.is_alive(), "the server to start")
        port = server.servers[0].sockets[0].getsockname()[1]
        yield LiveServer(app, f"http://127.0.0.1:{port}", loop)
    finally:
        server.should_exit = True
        thread.join(WAIT_TIMEOUT_SECONDS)
