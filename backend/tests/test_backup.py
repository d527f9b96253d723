import stat
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from pathlib import Path

import pytest

from bassinote.application import create_app
from bassinote.backup import BackupError, create_backup, restore_backup
from dev.mail import RecordingMailSender
from dev.push import RecordingPushSender
from tests.support.api import Api, Daycare, get_error
from tests.support.databases import create_empty_database
from tests.support.load import pull_entries, pull_entry_ids, write_continuously
from tests.support.processes import run_module
from tests.support.server import create_http_client, run_server, wait_until


@pytest.fixture
def backup_path(tmp_path: Path) -> Path:
    return tmp_path / "diary.backup"


@contextmanager
def serve_restored_copy(api: Api, backup_path: Path) -> Iterator[Api]:
    with create_empty_database(backup_path.parent) as url:
        restore_backup(url, backup_path)
        app = create_app(
            api.server.runtime.settings.model_copy(update={"database_url": url}),
            mail_sender=RecordingMailSender(),
            push_sender=RecordingPushSender(),
            clock=api.clock,
        )
        with run_server(app) as server, create_http_client(server.url) as client:
            yield Api(server, client, api.clock)


def test_backup_under_load_is_a_consistent_snapshot(
    api: Api, daycare: Daycare, database_url: str, backup_path: Path
) -> None:
    with write_continuously([daycare.helper] * 2, daycare.child_id) as entry_ids:
        wait_until(lambda: len(entry_ids) >= 20, "20 acknowledged writes")
        earlier_ids = set(entry_ids)
        create_backup(database_url, backup_path)

    with serve_restored_copy(api, backup_path) as restored_api:
        parent = restored_api.sign_in("Priya")
        restored_ids = pull_entry_ids(parent, daycare.child_id)

        assert earlier_ids <= restored_ids
        assert parent.get_state()["children"][0]["revision"] == len(restored_ids)


def test_restore_ends_all_sessions(
    api: Api, daycare: Daycare, database_url: str, backup_path: Path
) -> None:
    create_backup(database_url, backup_path)

    with serve_restored_copy(api, backup_path) as restored_api:
        response = replace(daycare.owner, client=restored_api.client).get("/me")

    assert get_error(response) == (401, "unauthenticated")


def test_cursor_from_before_a_restore_skips_nothing(
    api: Api, daycare: Daycare, database_url: str, backup_path: Path
) -> None:
    create_backup(database_url, backup_path)
    daycare.helper.create_entry(daycare.child_id)
    _entries, cursor = pull_entries(daycare.helper, daycare.child_id)

    with serve_restored_copy(api, backup_path) as restored_api:
        helper = restored_api.sign_in("Dana")
        entry = helper.create_entry(daycare.child_id)

        assert pull_entries(helper, daycare.child_id, cursor)[0] == [entry]


def test_restore_does_not_overwrite_a_database(database_url: str, backup_path: Path) -> None:
    create_backup(database_url, backup_path)

    with pytest.raises(BackupError, match="not empty"):
        restore_backup(database_url, backup_path)


def test_backup_does_not_overwrite_a_file(database_url: str, backup_path: Path) -> None:
    backup_path.write_text("An earlier backup")

    with pytest.raises(BackupError, match="already exists"):
        create_backup(database_url, backup_path)


def test_command_writes_a_private_file(database_url: str, backup_path: Path) -> None:
    result = run_module("bassinote.backup", "create", str(backup_path), DATABASE_URL=database_url)

    assert result.returncode == 0, result.stderr
    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600


def test_command_refuses_a_file_that_is_no_backup(backup_path: Path) -> None:
    backup_path.write_text("Not a database. " * 100)

    with create_empty_database(backup_path.parent) as url:
        result = run_module("bassinote.backup", "restore", str(backup_path), DATABASE_URL=url)

    assert result.returncode == 1
    assert f"restore {backup_path} failed" in result.stderr
    assert "Traceback" not in result.stderr
