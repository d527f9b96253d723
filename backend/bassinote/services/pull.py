"""Returns a child's records that changed after a cursor, in revision order."""

from uuid import UUID

from sqlalchemy import Table, bindparam, select

from bassinote.context import UserContext
from bassinote.models import children, entries, handoffs, home_notes
from bassinote.schemas.sync import RecordPage
from bassinote.services.access import Permission, require_child_permission
from bassinote.services.sync_epoch import get_sync_epoch

RECORD_TABLES: tuple[Table, ...] = (entries, handoffs, home_notes)

SELECT_CHILD_REVISION = select(children.c.revision).where(children.c.id == bindparam("child_id"))
SELECT_CHANGES_BY_TABLE_NAME = {
    table.name: select(table)
    .where(table.c.child_id == bindparam("child_id"), table.c.revision > bindparam("since"))
    .order_by(table.c.revision)
    .limit(bindparam("limit"))
    for table in RECORD_TABLES
}


def parse_cursor(cursor: str, epoch: str) -> int:
    """Return the cursor's revision, or 0 for an empty cursor or one of another epoch."""
    cursor_epoch, _, revision = cursor.partition(".")
    return int(revision) if cursor_epoch == epoch else 0


def pull_records(context: UserContext, child_id: UUID, cursor: str, limit: int) -> RecordPage:
    require_child_permission(context, child_id, Permission.READ)
    epoch = get_sync_epoch(context)
    parameters = {"child_id": child_id, "since": parse_cursor(cursor, epoch), "limit": limit + 1}
    rows_by_table_name = {
        name: context.connection.execute(statement, parameters).all()
        for name, statement in SELECT_CHANGES_BY_TABLE_NAME.items()
    }

    revisions = sorted(row.revision for rows in rows_by_table_name.values() for row in rows)
    has_more = len(revisions) > limit
    if has_more:
        reached_revision = revisions[limit - 1]
    else:
        reached_revision = context.connection.scalar(SELECT_CHILD_REVISION, parameters)

    records = {
        name: [row._asdict() for row in rows if row.revision <= reached_revision]
        for name, rows in rows_by_table_name.items()
    }
    return RecordPage.model_validate(
        {
            **records,
            "cursor": f"{epoch}.{reached_revision}",
            "has_more": has_more,
            "revision": reached_revision,
            "sync_epoch": epoch,
        }
    )
