"""Socket.IO delivery.

A socket joins one room, named for its session. Each event lists the sessions that the database
permitted when it was committed, so no room membership can go stale and leak an event.
"""

import asyncio
import logging
from collections.abc import Iterable
from uuid import UUID

import socketio

from bassinote.context import Event

SESSION_ENDED_EVENT = "session:ended"
REDIS_CONNECT_TIMEOUT_SECONDS = 2
# Clients send nothing but the handshake.
INCOMING_MESSAGE_MAX_BYTES = 4096


class SocketHub:
    def __init__(self, redis_url: str | None) -> None:
        redis_options = {"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS}
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=(
                socketio.AsyncRedisManager(redis_url, "bassinote", redis_options=redis_options)
                if redis_url
                else None
            ),
            # Long polling would need sticky sessions.
            transports=["websocket"],
            # Sockets authenticate with a token and not a cookie, so any origin is safe.
            cors_allowed_origins="*",
            max_http_buffer_size=INCOMING_MESSAGE_MAX_BYTES,
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )
        self._session_id_by_socket_id: dict[str, UUID] = {}

    async def add_socket(self, socket_id: str, session_id: UUID) -> None:
        await self.server.enter_room(socket_id, str(session_id))
        self._session_id_by_socket_id[socket_id] = session_id

    def remove_socket(self, socket_id: str, _reason: str) -> None:
        self._session_id_by_socket_id.pop(socket_id, None)

    def get_connected_session_ids(self) -> set[UUID]:
        """Return the sessions that have a socket on this process."""
        return set(self._session_id_by_socket_id.values())

    async def emit_events(self, events: Iterable[Event]) -> None:
        # An emit delivers locally and then waits for Redis, which must not delay the next event.
        await asyncio.gather(*map(self._emit_event, events))

    async def disconnect_sessions(self, session_ids: set[UUID]) -> None:
        for socket_id, session_id in list(self._session_id_by_socket_id.items()):
            if session_id in session_ids:
                await self.server.disconnect(socket_id, ignore_queue=True)

    async def close(self) -> None:
        await self.server.shutdown()

    async def _emit_event(self, event: Event) -> None:
        # python-socketio treats an empty recipient list as a broadcast to every socket.
        if not event.session_ids:
            return
        rooms = [str(session_id) for session_id in event.session_ids]
        await self.server.emit(event.name, event.payload, to=rooms)
        if event.name == SESSION_ENDED_EVENT:
            await self.disconnect_sessions(set(event.session_ids))
