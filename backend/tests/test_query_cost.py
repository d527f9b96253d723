"""Frequent requests do no more work as history grows, counted in SQLite's bytecode steps."""

import sqlite3
from collections.abc import Callable, Iterator
from contextlib import closing
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import event

from bassinote.database import Database
from bassinote.migrate import upgrade_database
from dev.history import add_history
from tests.support.api import Actor, Api, Daycare

OPERATIONS: dict[str, Callable[[Actor, str], object]] = {
    "create_entry": lambda actor, child_id: actor.create_entry(child_id),
    "undo_sleep": lambda actor, child_id: actor.delete(
        f"/entries/{actor.create_sleep(child_id)['id']}"
    ),
    "hand_off": lambda actor, child_id: actor.hand_off({child_id: "Note"}),
    "pull_page": lambda actor, child_id: actor.pull(child_id, limit=10),
    "get_state": lambda actor, _child_id: actor.get_state(),
}


class StepCounter:
    def __init__(self) -> None:
        self.step_count = 0

    def attach(self, connection: sqlite3.Connection, *_arguments: object) -> None:
        connection.set_progress_handler(self.count_step, 1)

    def count_step(self) -> None:
        self.step_count += 1

    def measure(self, operation: Callable[[], object]) -> int:
        self.step_count = 0
        operation()
        return self.step_count


@pytest.fixture(scope="module")
def migrated_database_url(tmp_path_factory: pytest.TempPathFactory) -> str:
    url = f"sqlite:///{tmp_path_factory.mktemp('query_cost') / 'diary.sqlite3'}"
    upgrade_database(url)
    return url


@pytest.fixture
def shared_database(migrated_database_url: str) -> Iterator[Database]:
    with closing(Database(migrated_database_url)) as database:
        yield database


@pytest.mark.parametrize("name", OPERATIONS)
def test_cost_does_not_grow_with_history(
    api: Api, daycare: Daycare, database: Database, name: str
) -> None:
    counter = StepCounter()
    for engine in (database.read_engine, database.write_engine):
        event.listen(engine, "checkout", counter.attach)
    step_counts = []
    for day_count in (2, 100):
        api.server.write(add_history, UUID(daycare.child_id), day_count, ZoneInfo("UTC"))
        step_counts.append(
            counter.measure(lambda: OPERATIONS[name](daycare.helper, daycare.child_id))
        )

    assert 0 < step_counts[1] <= step_counts[0] * 1.2
