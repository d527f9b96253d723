"""Runs the application under uvicorn in a thread of the test process."""

import asyncio
import socket
import threading
import time
from collections.abc import Callable, Coroutine, Iterator
from contextlib import AsyncExitStack, contextmanager
from typing import Concatenate, ParamSpec, TypeVar

import httpx2
import uvicorn
from fastapi import FastAPI
from starlette.types import Receive, Scope, Send

from bassinote.context import Context
from bassinote.runtime import Runtime

P = ParamSpec("P")
T = TypeVar("T")

WAIT_TIMEOUT_SECONDS = 60
# Longer than the client's, so that the server never closes a connection that is being reused.
KEEP_ALIVE_SECONDS = 120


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


class Listener:
    """One uvicorn server that hosts one application after another, since it stops slowly."""

    def __init__(self, loop: asyncio.AbstractEventLoop) -> None:
        self.url = ""
        self._loop = loop
        self._app = FastAPI()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._app(scope, receive, send)

    @contextmanager
    def serve(self, app: FastAPI) -> Iterator[LiveServer]:
        self._app = app
        server = LiveServer(app, self.url, self._loop)
        lifespan = AsyncExitStack()
        server.run(lifespan.enter_async_context(app.router.lifespan_context(app)))
        try:
            yield server
        finally:
            server.run(lifespan.aclose())


@contextmanager
def start_listener() -> Iterator[Listener]:
    runner = asyncio.Runner(loop_factory=asyncio.new_event_loop)
    listener = Listener(runner.get_loop())
    server = uvicorn.Server(
        uvicorn.Config(
            listener, port=0, lifespan="off", log_config=None, timeout_keep_alive=KEEP_ALIVE_SECONDS
        )
    )

    def serve() -> None:
        with runner:
            runner.run(server.serve())

    thread = threading.Thread(target=serve, daemon=True)
    thread.start()
    try:
        wait_until(lambda: server.started, "the server to start")
        listener.url = f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
        yield listener
    finally:
        server.should_exit = True
        thread.join(WAIT_TIMEOUT_SECONDS)


@contextmanager
def run_server(app: FastAPI) -> Iterator[LiveServer]:
    with start_listener() as listener, listener.serve(app) as server:
        yield server


def create_http_client(url: str) -> httpx2.Client:
    # The URL is plain HTTP, and loading the certificate store would take longer than most tests.
    return httpx2.Client(base_url=url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False, verify=False)
