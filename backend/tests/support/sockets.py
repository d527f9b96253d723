"""A real Socket.IO client that records what it receives."""

from typing import Any

import socketio

from tests.support.server import WAIT_TIMEOUT_SECONDS, wait_until


class OrderedClient(socketio.Client):  # type: ignore[misc]
    """Handles messages in arrival order. The stock client starts a thread for each one."""

    def __init__(self) -> None:
        super().__init__(reconnection=False, handle_sigint=False)
        trigger_event = self.eio._trigger_event
        self.eio._trigger_event = lambda event, *args, **_options: trigger_event(event, *args)


class SocketClient:
    def __init__(self) -> None:
        self.events: list[tuple[str, Any]] = []
        self.refusal: str | None = None
        self._client = OrderedClient()
        self._client.on("*", lambda name, payload: self.events.append((name, payload)))
        self._client.on("connect_error", self._record_refusal)

    @property
    def is_connected(self) -> bool:
        return bool(self._client.namespaces)

    def connect(self, url: str, **options: Any) -> None:
        """Return once the handshake is accepted (`is_connected`) or refused (`refusal`)."""
        self._client.connect(
            url, transports=["websocket"], wait=False, wait_timeout=WAIT_TIMEOUT_SECONDS, **options
        )
        wait_until(lambda: self.is_connected or self.refusal, "the Socket.IO handshake")

    def get_payloads(self, name: str) -> list[Any]:
        return [payload for event_name, payload in self.events if event_name == name]

    def wait_for_event(self, name: str, count: int = 1) -> Any:
        """Return the payload of the `count`-th event called `name`."""
        wait_until(lambda: len(self.get_payloads(name)) >= count, f"{count} {name} event(s)")
        return self.get_payloads(name)[count - 1]

    def wait_for_disconnect(self) -> None:
        wait_until(lambda: not self.is_connected, "the socket to disconnect")

    def close(self) -> None:
        self._client.disconnect()

    def _record_refusal(self, error: dict[str, str]) -> None:
        self.refusal = error["message"]
