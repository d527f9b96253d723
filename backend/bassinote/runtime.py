"""Runs service functions: one thread hop and one transaction each, then their events."""

import asyncio
import logging
from collections.abc import Callable, Coroutine
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy import Connection

from bassinote.clock import Clock
from bassinote.context import Context, Event, PushSender
from bassinote.database import READER_COUNT, Database
from bassinote.mail import MailSender
from bassinote.realtime.hub import SocketHub
from bassinote.settings import Settings

logger = logging.getLogger(__name__)

P = ParamSpec("P")
T = TypeVar("T")

SHUTDOWN_TIMEOUT_SECONDS = 5


class Runtime:
    """The process's long-lived collaborators."""

    def __init__(
        self, settings: Settings, mail_sender: MailSender, push_sender: PushSender, clock: Clock
    ) -> None:
        self.settings = settings
        self.mail_sender = mail_sender
        self.push_sender = push_sender
        self.clock = clock
        self.database = Database(settings.database_url)
        self.sockets = SocketHub(settings.redis_url)
        # Separate pools keep reads from queueing behind writes that wait for the disk.
        self._read_executor = ThreadPoolExecutor(READER_COUNT, "database-read")
        self._write_executor = ThreadPoolExecutor(self.database.writer_count, "database-write")
        self._background_tasks: set[asyncio.Task[None]] = set()

    async def read(
        self, service: Callable[Concatenate[Context, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        return await self._run_transaction(
            self._read_executor,
            self.database.begin_read,
            lambda context: service(context, *args, **kwargs),
        )

    async def write(
        self, service: Callable[Concatenate[Context, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        """Commit if `service` returns, roll back and emit nothing if it raises."""
        return await self._run_transaction(
            self._write_executor,
            self.database.begin_write,
            lambda context: service(context, *args, **kwargs),
        )

    def start_background_task(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._background_tasks.add(task)
        task.add_done_callback(self._finish_background_task)

    async def close(self) -> None:
        if self._background_tasks:
            await asyncio.wait(self._background_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        await self.sockets.close()
        self._read_executor.shutdown()
        self._write_executor.shutdown()
        self.database.close()

    async def _run_transaction(
        self,
        executor: ThreadPoolExecutor,
        begin_transaction: Callable[[], AbstractContextManager[Connection]],
        service: Callable[[Context], T],
    ) -> T:
        events: list[Event] = []

        def run_service() -> T:
            with begin_transaction() as connection:
                context = Context(connection, self.clock(), self.settings, self.push_sender, events)
                return service(context)

        result = await asyncio.get_running_loop().run_in_executor(executor, run_service)
        if events:
            self.start_background_task(self.sockets.emit_events(events))
        return result

    def _finish_background_task(self, task: asyncio.Task[None]) -> None:
        self._background_tasks.discard(task)
        if not task.cancelled() and task.exception():
            logger.error("Background task failed", exc_info=task.exception())
