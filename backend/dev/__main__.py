"""The development server: `python -m dev --port 8000 --demo`.

It migrates the database, prints sign-in codes instead of mailing them, allows any origin, and adds
the routes of `dev.routes`.
"""

import argparse
import logging
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import uvicorn
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from tzlocal import get_localzone

from bassinote.application import create_app
from bassinote.logs import configure_logging
from bassinote.migrate import upgrade_database
from bassinote.settings import Settings
from dev.demo import create_demo_if_absent
from dev.mail import PrintingMailSender
from dev.push import RecordingPushSender
from dev.routes import create_dev_router

DEFAULT_DATABASE_URL = f"sqlite:///{Path(__file__).parent / 'dev.sqlite3'}"


@asynccontextmanager
async def seed_demo(app: FastAPI) -> AsyncIterator[None]:
    await app.state.runtime.write(create_demo_if_absent, get_localzone())
    yield


def create_dev_app(*, has_demo: bool) -> FastAPI:
    settings = Settings(
        database_url=os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL,
        secret_key=SecretStr("development-only-key-never-used-in-production"),
        smtp_host="unused",
        passkey_domain=os.environ.get("PASSKEY_DOMAIN") or "localhost",
        passkey_web_origins=[preview_url] if (preview_url := os.environ.get("PREVIEW_URL")) else [],
    )
    upgrade_database(settings.database_url)
    mail_sender = PrintingMailSender()
    app = create_app(settings, mail_sender=mail_sender, push_sender=RecordingPushSender())
    app.include_router(create_dev_router(mail_sender))
    if has_demo:
        app.include_router(APIRouter(lifespan=seed_demo))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "Retry-After", "Content-Disposition"],
    )
    return app


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--demo", action="store_true", help="create the demo daycare if absent")
    arguments = parser.parse_args()

    configure_logging(logging.WARNING)
    app = create_dev_app(has_demo=arguments.demo)
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_config=None)


if __name__ == "__main__":
    main()
