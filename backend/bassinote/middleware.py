"""Pure ASGI middleware. BaseHTTPMiddleware would add a task and a stream to every request."""

import logging
import time
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from bassinote.clock import Clock, format_instant
from bassinote.error_handlers import render_error
from bassinote.errors import BodyTooLargeError, InternalError

logger = logging.getLogger("bassinote.access")


class RequestMiddleware:
    """Adds the common reply headers, writes the access log and renders unhandled exceptions."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Server-Time"] = format_instant(self.clock())
                headers["Cache-Control"] = "no-store"
                headers["X-Content-Type-Options"] = "nosniff"
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("Unhandled exception")
            await render_error(InternalError())(scope, receive, send_with_headers)

        # The route template stands in for the URL, whose path and query are client input.
        route_path = getattr(scope.get("route"), "path", "-")
        elapsed_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0fms", scope["method"], route_path, status_code, elapsed_ms)


class BodyLimitReplyMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                await render_error(BodyTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
