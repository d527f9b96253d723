"""Every test talks to a real server over HTTP, with real commits on a migrated database."""

from collections.abc import Iterator
from contextlib import closing

import httpx2
import pytest
from fastapi import FastAPI
from pydantic import SecretStr

from bassinote.application import create_app
from bassinote.database import Database
from bassinote.migrate import upgrade_database
from bassinote.settings import Settings
from dev.mail import RecordingMailSender
from dev.push import RecordingPushSender
from tests.support import databases
from tests.support.api import Api, Daycare, create_daycare
from tests.support.clock import FakeClock
from tests.support.server import Listener, LiveServer, create_http_client, start_listener
from tests.support.smtp import Inbox, run_smtp_listener


def pytest_collection_modifyitems(config: pytest.Config, items: list[pytest.Item]) -> None:
    if databases.POSTGRES_URL and databases.REDIS_URL:
        return
    deselected_items = [item for item in items if item.get_closest_marker("multiprocess")]
    config.hook.pytest_deselected(items=deselected_items)
    items[:] = [item for item in items if item not in deselected_items]


@pytest.fixture(scope="session")
def migrated_database_url(tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    with databases.create_empty_database(tmp_path_factory.mktemp("database")) as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def shared_database(migrated_database_url: str) -> Iterator[Database]:
    """Shared engines compile each SQL statement once for all tests."""
    with closing(Database(migrated_database_url)) as database:
        yield database


@pytest.fixture(scope="session")
def listener() -> Iterator[Listener]:
    with start_listener() as started_listener:
        yield started_listener


@pytest.fixture
def database_url(migrated_database_url: str, shared_database: Database) -> str:
    databases.delete_all_rows(shared_database)
    return migrated_database_url


@pytest.fixture
def settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("test-secret-key-with-32-characters"),
        smtp_host="127.0.0.1",
        redis_url=None,
    )


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock()


@pytest.fixture
def mail_sender() -> RecordingMailSender:
    return RecordingMailSender()


@pytest.fixture
def inbox() -> Iterator[Inbox]:
    with run_smtp_listener() as smtp_inbox:
        yield smtp_inbox


@pytest.fixture
def push_sender() -> RecordingPushSender:
    return RecordingPushSender()


@pytest.fixture
def app(
    settings: Settings,
    mail_sender: RecordingMailSender,
    push_sender: RecordingPushSender,
    clock: FakeClock,
) -> FastAPI:
    return create_app(settings, mail_sender=mail_sender, push_sender=push_sender, clock=clock)


@pytest.fixture
def server(app: FastAPI, listener: Listener, shared_database: Database) -> Iterator[LiveServer]:
    app.state.runtime.database = shared_database
    with listener.serve(app) as live_server:
        # Tests run the jobs themselves, so that none changes a table in the middle of a test.
        app.state.scheduler.pause()
        yield live_server


@pytest.fixture
def database(server: LiveServer) -> Database:
    return server.runtime.database


@pytest.fixture
def client(server: LiveServer) -> Iterator[httpx2.Client]:
    """A signed-out HTTP client."""
    with create_http_client(server.url) as http_client:
        yield http_client


@pytest.fixture
def api(server: LiveServer, client: httpx2.Client, clock: FakeClock) -> Iterator[Api]:
    test_api = Api(server, client, clock)
    yield test_api
    test_api.close()


@pytest.fixture
def daycare(api: Api) -> Daycare:
    return create_daycare(api)
