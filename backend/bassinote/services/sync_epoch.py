"""The sync epoch identifies one continuous history of revisions."""

import secrets

from sqlalchemy import Connection, delete, select

from bassinote.context import Context
from bassinote.database import build_upsert
from bassinote.models import sync_state

SELECT_EPOCH = select(sync_state.c.epoch)


def insert_epoch_if_absent(connection: Connection) -> None:
    statement = build_upsert(connection, sync_state).on_conflict_do_nothing()
    connection.execute(statement, {"id": 1, "epoch": secrets.token_hex(8)})


def initialize_sync_epoch(context: Context) -> None:
    insert_epoch_if_absent(context.connection)


def replace_sync_epoch(connection: Connection) -> None:
    connection.execute(delete(sync_state))
    insert_epoch_if_absent(connection)


def get_sync_epoch(context: Context) -> str:
    epoch: str = context.connection.execute(SELECT_EPOCH).scalar_one()
    return epoch
