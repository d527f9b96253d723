"""Backs up and restores the database at DATABASE_URL.

python -m bassinote.backup create FILE    while the server runs
python -m bassinote.backup restore FILE   into a new or empty database
"""

import argparse
import os
import sqlite3
import subprocess
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import URL, delete, inspect
from sqlalchemy.exc import DBAPIError

from bassinote.database import Database, parse_database_url
from bassinote.migrate import upgrade_database
from bassinote.models import passkey_challenges, sessions, sign_in_codes, sync_state
from bassinote.services.sync_epoch import replace_sync_epoch
from bassinote.settings import DatabaseSettings


class BackupError(Exception):
    pass


def copy_sqlite_database(source_path: Path, target_path: Path) -> None:
    """Copy one consistent snapshot. In WAL mode this does not block the source's writer."""
    with closing(sqlite3.connect(f"{source_path.resolve().as_uri()}?mode=rw", uri=True)) as source:
        if source.execute("PRAGMA quick_check").fetchone() != ("ok",):
            raise BackupError(f"{source_path} is corrupt.")
        table_names = {name for (name,) in source.execute("SELECT name FROM sqlite_master")}
        if sync_state.name not in table_names:
            raise BackupError(f"{source_path} is not a Bassinote database.")
        with closing(sqlite3.connect(target_path)) as target:
            source.backup(target)


def run_postgresql_tool(url: URL, *command: str) -> None:
    # The password goes through the environment, because other users can read the arguments.
    public_url = URL.create(
        "postgresql", url.username, None, url.host, url.port, url.database, url.query
    )
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    subprocess.run([*command, f"--dbname={public_url}"], env=environment, check=True)


def create_backup(database_url: str, backup_path: Path) -> None:
    if backup_path.exists():
        raise BackupError(f"{backup_path} already exists.")
    url = parse_database_url(database_url)
    # The file gets its name only when complete, so an interrupted backup is never mistaken for one.
    with TemporaryDirectory(dir=backup_path.parent) as directory:
        partial_path = Path(directory) / backup_path.name
        if url.get_backend_name() == "sqlite":
            copy_sqlite_database(Path(str(url.database)), partial_path)
        else:
            run_postgresql_tool(url, "pg_dump", "--format=custom", f"--file={partial_path}")
        partial_path.chmod(0o600)
        partial_path.rename(backup_path)


def restore_backup(database_url: str, backup_path: Path) -> None:
    """Load and migrate a backup, end all sessions, and invalidate all sync cursors."""
    url = parse_database_url(database_url)
    with closing(Database(database_url)) as database:
        if inspect(database.read_engine).get_table_names():
            raise BackupError("The database at DATABASE_URL is not empty. Restore into a new one.")
        if url.get_backend_name() == "sqlite":
            copy_sqlite_database(backup_path, Path(str(url.database)))
        else:
            options = ["--single-transaction", "--no-owner", "--no-privileges"]
            run_postgresql_tool(url, "pg_restore", *options, str(backup_path))

        upgrade_database(database_url)
        with database.begin_write() as connection:
            replace_sync_epoch(connection)
            for table in (sessions, sign_in_codes, passkey_challenges):
                connection.execute(delete(table))


def main() -> None:
    operations = {"create": create_backup, "restore": restore_backup}
    parser = argparse.ArgumentParser(
        prog="python -m bassinote.backup",
        description=__doc__,
        formatter_class=argparse.RawDescriptionHelpFormatter,
    )
    parser.add_argument("operation", choices=operations)
    parser.add_argument("file", type=Path)
    arguments = parser.parse_args()
    try:
        operations[arguments.operation](DatabaseSettings().database_url, arguments.file)
    except (BackupError, DBAPIError, OSError, sqlite3.Error, subprocess.SubprocessError) as error:
        raise SystemExit(f"{arguments.operation} {arguments.file} failed: {error}") from None


if __name__ == "__main__":
    main()
