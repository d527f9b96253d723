"""Turns recorded events into at most one notification for each recipient, child and window.

All state is in the database, so a batch survives a restart. Opening the next window is one
conditional upsert, which only one process can win.
"""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, delete, or_, select

from bassinote.context import Context, PushMessage
from bassinote.database import AnyRow, build_upsert
from bassinote.i18n import format_list, translate, translate_count
from bassinote.models import children, entries, notification_events, notification_windows
from bassinote.runtime import Runtime
from bassinote.schemas.users import Language
from bassinote.services.access import get_child_role
from bassinote.services.notification_events import EventKind
from bassinote.services.users import get_user

WINDOW_DURATION = timedelta(minutes=10)

events = notification_events.c
windows = notification_windows.c

SELECT_DUE_BATCHES = (
    select(events.user_id, events.child_id, windows.ends_at)
    .distinct()
    .outerjoin_from(
        notification_events,
        notification_windows,
        and_(windows.user_id == events.user_id, windows.child_id == events.child_id),
    )
    .where(or_(windows.ends_at.is_(None), windows.ends_at <= bindparam("now")))
)


def describe_events(language: Language, kinds: Sequence[str]) -> str:
    """Return counts only: a lock screen shows no medicine, note or caregiver."""
    if len(kinds) == 1:
        return translate(language, f"notification.single.{kinds[0]}")
    counts = Counter(kinds)
    phrases = [
        translate_count(language, f"notification.count.{kind}", counts[kind])
        for kind in EventKind
        if counts[kind]
    ]
    return translate(language, "notification.batch", events=format_list(language, phrases))


def list_due_batches(context: Context) -> Sequence[AnyRow]:
    return context.connection.execute(SELECT_DUE_BATCHES, {"now": context.now}).all()


def open_window(context: Context, user_id: UUID, child_id: UUID) -> bool:
    """Start a window unless one is running, and return whether this call started it."""
    ends_at = context.now + WINDOW_DURATION
    opened_row = context.connection.execute(
        build_upsert(context.connection, notification_windows)
        .values(user_id=user_id, child_id=child_id, ends_at=ends_at)
        .on_conflict_do_update(
            index_elements=[windows.user_id, windows.child_id],
            set_={"ends_at": ends_at},
            where=windows.ends_at <= context.now,
        )
        .returning(windows.ends_at)
    ).first()
    return opened_row is not None


def take_events(
    context: Context, user_id: UUID, child_id: UUID, previous_window_end: datetime | None
) -> list[AnyRow]:
    """Remove and return the events of one notification: a whole batch, or the first event alone."""
    rows = context.connection.execute(
        select(notification_events, entries.c.deleted_at)
        .outerjoin(entries, entries.c.id == events.entry_id)
        .where(events.user_id == user_id, events.child_id == child_id)
        .order_by(events.id)
    ).all()
    if not rows:
        return []
    is_batch = previous_window_end is not None and rows[0].created_at < previous_window_end
    taken_rows = rows if is_batch else rows[:1]
    context.connection.execute(
        delete(notification_events).where(events.id == bindparam("event_id")),
        [{"event_id": row.id} for row in taken_rows],
    )
    return list(taken_rows)


def send_batch(
    context: Context, user_id: UUID, child_id: UUID, previous_window_end: datetime | None
) -> None:
    """Send what is still true: the entry, the opt-in and the access may have gone meanwhile."""
    child_name = context.connection.scalar(select(children.c.name).where(children.c.id == child_id))
    if child_name is None or not open_window(context, user_id, child_id):
        return
    user = get_user(context, user_id)
    kinds = [
        row.kind
        for row in take_events(context, user_id, child_id, previous_window_end)
        if row.deleted_at is None and getattr(user.notify_prefs, EventKind(row.kind).preference)
    ]
    if kinds and get_child_role(context, user_id, child_id):
        message = PushMessage(child_name, describe_events(user.language, kinds), child_id)
        context.push_sender.send(context, user_id, message)
    else:
        # Nothing was sent, so the next event need not wait.
        context.connection.execute(
            delete(notification_windows).where(
                windows.user_id == user_id, windows.child_id == child_id
            )
        )


async def send_due_batches(runtime: Runtime) -> None:
    """One short transaction for each batch, so that no request waits behind a long run."""
    for batch in await runtime.read(list_due_batches):
        await runtime.write(send_batch, batch.user_id, batch.child_id, batch.ends_at)
