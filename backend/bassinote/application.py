"""The application factory. Entry points choose the senders and the clock."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.routing import WebSocketRoute

from bassinote import limits
from bassinote.clock import Clock, get_system_time
from bassinote.context import PushSender
from bassinote.error_handlers import register_error_handlers
from bassinote.jobs import create_scheduler
from bassinote.mail import MailSender
from bassinote.middleware import BodyLimitReplyMiddleware, RequestMiddleware
from bassinote.realtime.connections import SOCKET_PATH, create_socket_app
from bassinote.routes.api import api_router
from bassinote.routes.throttle import RequestThrottle
from bassinote.runtime import Runtime
from bassinote.services.sync_epoch import initialize_sync_epoch
from bassinote.settings import Settings


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    await runtime.write(initialize_sync_epoch)
    app.state.scheduler.start()
    yield
    app.state.scheduler.shutdown()
    await runtime.close()


def create_app(
    settings: Settings,
    *,
    mail_sender: MailSender,
    push_sender: PushSender,
    clock: Clock = get_system_time,
) -> FastAPI:
    app = FastAPI(
        # The API description is the committed openapi.json.
        openapi_url=None,
        lifespan=run_lifespan,
        middleware=[
            Middleware(RequestMiddleware, clock=clock),
            Middleware(BodyLimitReplyMiddleware),
            Middleware(RequestBodyLimitMiddleware, max_body_size=limits.BODY_MAX_BYTES),
        ],
    )
    app.state.runtime = Runtime(settings, mail_sender, push_sender, clock)
    app.state.scheduler = create_scheduler(app.state.runtime)
    app.state.throttle = RequestThrottle(app.state.runtime, settings.user_requests_per_minute)
    register_error_handlers(app)
    app.include_router(api_router)
    app.routes.append(WebSocketRoute(SOCKET_PATH, create_socket_app(app.state.runtime)))
    return app
