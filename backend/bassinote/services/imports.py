"""Adds a parsed file to a child's diary, and takes it out again."""

from dataclasses import dataclass
from datetime import datetime
from urllib.parse import unquote
from uuid import UUID, uuid4

from sqlalchemy import (
    FromClause,
    and_,
    delete,
    func,
    insert,
    literal,
    select,
    true,
    union_all,
    update,
)

from bassinote.context import Context, UserContext
from bassinote.database import build_upsert
from bassinote.errors import NoAccessError
from bassinote.importers.parser import ParsedFile, ParseOptions, parse_file
from bassinote.models import EntryType, entries, handoffs, home_notes, imports
from bassinote.schemas.imports import Import, ImportSummary, SkippedRow
from bassinote.services.access import Permission, require_child_permission
from bassinote.services.events import emit_child_changed
from bassinote.services.import_rows import encode_entries, select_encoded_rows
from bassinote.services.revisions import allocate_revisions, begin_child_write

FILE_NAME_MAX_LENGTH = 120


@dataclass(frozen=True)
class PreparedImport:
    file_name: str
    time_zone_name: str | None
    parsed_file: ParsedFile
    new_entry_count: int
    encoded_entries: str
    skipped_rows: list[SkippedRow]


def list_known_keys(context: UserContext, child_id: UUID) -> set[UUID]:
    """Return the keys of the rows that the child's diary already has."""
    require_child_permission(context, child_id, Permission.MANAGE)
    is_childs_entry = entries.c.child_id == child_id
    keys = union_all(
        # An imported entry that someone deleted keeps its key, so it does not come back.
        select(entries.c.import_key).where(is_childs_entry, entries.c.import_key.is_not(None)),
        # In Bassinote's own export, a record that was not imported has its id as its key.
        select(entries.c.id).where(
            is_childs_entry, entries.c.import_key.is_(None), entries.c.deleted_at.is_(None)
        ),
        select(handoffs.c.id).where(handoffs.c.child_id == child_id),
        select(home_notes.c.id).where(home_notes.c.child_id == child_id),
    )
    return set(context.connection.scalars(keys))


def prepare_import(
    content: bytes, file_name: str, options: ParseOptions, known_keys: set[UUID], now: datetime
) -> PreparedImport:
    """Do all the per-row work. It needs no transaction, and must not run inside one."""
    parsed_file = parse_file(content, options, now)
    new_entries = [entry for entry in parsed_file.entries if entry.key not in known_keys]
    # React Native percent-encodes the name of an uploaded file.
    printable_name = "".join(filter(str.isprintable, unquote(file_name)))
    return PreparedImport(
        file_name=printable_name[:FILE_NAME_MAX_LENGTH],
        time_zone_name=str(options.time_zone) if parsed_file.uses_time_zone else None,
        parsed_file=parsed_file,
        new_entry_count=len(new_entries),
        encoded_entries=encode_entries(new_entries),
        skipped_rows=[SkippedRow.model_validate(row) for row in parsed_file.skipped_rows],
    )


def preview_import(context: UserContext, child_id: UUID, prepared: PreparedImport) -> ImportSummary:
    require_child_permission(context, child_id, Permission.MANAGE)
    new_rows = select_encoded_rows(context.connection, prepared.encoded_entries)
    return summarize_rows(context, prepared, new_rows)


def create_import(context: UserContext, child_id: UUID, prepared: PreparedImport) -> ImportSummary:
    begin_child_write(context, child_id, Permission.MANAGE)
    import_id = uuid4()
    context.connection.execute(
        insert(imports).values(
            id=import_id,
            child_id=child_id,
            created_by=context.user_id,
            source=prepared.parsed_file.source,
            file_name=prepared.file_name,
            time_zone=prepared.time_zone_name,
            entry_count=0,
            created_at=context.now,
        )
    )
    insert_entries(context, child_id, import_id, prepared)

    inserted_rows = select(entries).where(entries.c.import_id == import_id).subquery()
    summary = summarize_rows(context, prepared, inserted_rows)
    if summary.entry_count == 0:
        context.connection.execute(delete(imports).where(imports.c.id == import_id))
        return summary

    context.connection.execute(
        update(imports)
        .where(imports.c.id == import_id)
        .values(
            entry_count=summary.entry_count,
            first_occurred_at=summary.first_occurred_at,
            last_occurred_at=summary.last_occurred_at,
        )
    )
    emit_child_changed(context, child_id)
    return summary.model_copy(update={"id": import_id})


def list_imports(context: UserContext, child_id: UUID) -> list[Import]:
    require_child_permission(context, child_id, Permission.MANAGE)
    rows = context.connection.execute(
        select(imports).where(imports.c.child_id == child_id).order_by(imports.c.created_at.desc())
    )
    return [Import.model_validate(row) for row in rows]


def undo_import(context: UserContext, import_id: UUID) -> None:
    """Delete the import's entries and release their keys for a later import of the file."""
    child_id = context.connection.scalar(
        select(imports.c.child_id).where(imports.c.id == import_id)
    )
    if child_id is None:
        raise NoAccessError
    begin_child_write(context, child_id, Permission.MANAGE)

    is_imported_entry = entries.c.import_id == import_id
    first_revision, last_revision = context.connection.execute(
        select(func.min(entries.c.revision), func.max(entries.c.revision)).where(is_imported_entry)
    ).one()
    if first_revision is None:
        # A concurrent request undid the import while this one waited for the child's lock.
        raise NoAccessError
    # One offset moves every revision past the child's last, without numbering the rows.
    revisions = allocate_revisions(context, child_id, last_revision - first_revision + 1)
    context.connection.execute(
        update(entries)
        .where(is_imported_entry)
        .values(
            revision=entries.c.revision + (revisions.start - first_revision),
            deleted_at=context.now,
            data={},
            import_id=None,
            import_key=None,
            imported_author_name=None,
        )
    )
    context.connection.execute(delete(imports).where(imports.c.id == import_id))
    emit_child_changed(context, child_id)


def insert_entries(
    context: UserContext, child_id: UUID, import_id: UUID, prepared: PreparedImport
) -> None:
    new_rows = select_encoded_rows(context.connection, prepared.encoded_entries)
    first_revision = allocate_revisions(context, child_id, prepared.new_entry_count).start
    # An edit may move an entry within 24 hours before logged_at, so that is the entry's own time.
    logged_at = func.coalesce(new_rows.c.ended_at, new_rows.c.occurred_at)
    values = {
        **dict(new_rows.c.items()),
        "client_id": new_rows.c.id,
        "child_id": literal(child_id, entries.c.child_id.type),
        "author_id": literal(context.user_id, entries.c.author_id.type),
        "import_id": literal(import_id, entries.c.import_id.type),
        "created_at": literal(context.now, entries.c.created_at.type),
        "logged_at": logged_at,
        "updated_at": logged_at,
        "is_end_unknown": and_(new_rows.c.type == EntryType.SLEEP, new_rows.c.ended_at.is_(None)),
        "revision": new_rows.c.revision + first_revision,
    }
    context.connection.execute(
        build_upsert(context.connection, entries)
        # SQLite's grammar requires a WHERE clause between SELECT and ON CONFLICT.
        .from_select(list(values), select(*values.values()).where(true()))
        # Another import may have added a row since `list_known_keys`.
        .on_conflict_do_nothing(
            index_elements=[entries.c.child_id, entries.c.import_key],
            index_where=entries.c.import_key.is_not(None),
        )
    )


def summarize_rows(context: Context, prepared: PreparedImport, rows: FromClause) -> ImportSummary:
    groups = context.connection.execute(
        select(
            rows.c.type,
            func.count().label("entry_count"),
            func.min(rows.c.occurred_at).label("first_occurred_at"),
            func.max(rows.c.occurred_at).label("last_occurred_at"),
        ).group_by(rows.c.type)
    ).all()
    parsed_file = prepared.parsed_file
    entry_count = sum(group.entry_count for group in groups)
    return ImportSummary(
        id=None,
        source=parsed_file.source,
        row_count=parsed_file.row_count,
        entry_count=entry_count,
        counts_by_type={group.type: group.entry_count for group in groups},
        duplicate_count=len(parsed_file.entries) - entry_count,
        other_child_row_count=parsed_file.other_child_row_count,
        first_occurred_at=min((group.first_occurred_at for group in groups), default=None),
        last_occurred_at=max((group.last_occurred_at for group in groups), default=None),
        uses_time_zone=parsed_file.uses_time_zone,
        skipped_rows=prepared.skipped_rows,
    )
