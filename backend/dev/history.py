"""Generates a believable diary from a daily routine."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field, replace
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import insert

from bassinote.clock import normalize_instant
from bassinote.context import Context
from bassinote.database import build_upsert
from bassinote.models import EntryType, child_authors, entries
from bassinote.services import access, events, revisions, sleeps
from bassinote.services.access import Permission

# Hours after local midnight. The last sleep ends the next morning.
SLEEP_HOURS = ((9.6, 10.7), (13.2, 14.7), (19.2, 30.2))
BOTTLE_HOURS = (6.8, 8.9, 12.5, 15.5, 18.6)
SOLIDS_HOURS = (11.5, 17.2)
DIAPER_HOURS = (6.65, 8.3, 11.1, 12.75, 15.15, 16.6, 18.3)
MOOD_HOURS = (11.9, 16.0)
VITAMIN_HOUR = 9.1
NOTE_HOUR = 16.3
AFTERNOON_HOUR = 13

NOTES = (
    "Loved the water table today.",
    "Tried mashed pear and wanted more.",
    "A little drooly, maybe a tooth on the way.",
    "Clapped along at song time.",
    "Twenty minutes in the garden, watching the birds.",
    "Turned the pages of the duck book without help.",
)


@dataclass(frozen=True)
class GeneratedEntry:
    type: EntryType
    occurred_at: datetime
    author_id: UUID
    data: dict[str, Any] = field(default_factory=dict)
    ended_at: datetime | None = None


def generate_day(
    random: Random, day: date, time_zone: ZoneInfo, author_ids: Sequence[UUID]
) -> Iterator[GeneratedEntry]:
    """The first author logs the morning and the last one the afternoon."""
    midnight = datetime.combine(day, time(), time_zone)

    def vary_time(hour: float, spread_minutes: int) -> datetime:
        minutes = round(hour * 60) + random.randint(-spread_minutes, spread_minutes)
        return normalize_instant(midnight + timedelta(minutes=minutes))

    def build_entry(entry_type: EntryType, hour: float, **data: Any) -> GeneratedEntry:
        author_id = author_ids[0 if hour < AFTERNOON_HOUR else -1]
        spread_minutes = 18 if entry_type == EntryType.SLEEP else 8
        return GeneratedEntry(entry_type, vary_time(hour, spread_minutes), author_id, data)

    for start_hour, end_hour in SLEEP_HOURS:
        yield replace(build_entry(EntryType.SLEEP, start_hour), ended_at=vary_time(end_hour, 16))
    for hour in BOTTLE_HOURS:
        amount_ml = random.randrange(110, 180, 10)
        yield build_entry(
            EntryType.FEED, hour, kind="bottle", amountMl=amount_ml, milkType="formula"
        )
    for hour in random.sample(SOLIDS_HOURS, random.randint(1, len(SOLIDS_HOURS))):
        yield build_entry(EntryType.FEED, hour, kind="solids")
    for hour in random.sample(DIAPER_HOURS, random.randint(5, len(DIAPER_HOURS))):
        yield build_entry(EntryType.DIAPER, hour, wet=True, dirty=random.random() < 0.3)
    for hour in MOOD_HOURS:
        yield build_entry(EntryType.MOOD, hour, level=random.choice((2, 3, 4, 4, 4, 5)))
    yield build_entry(EntryType.MED, VITAMIN_HOUR, name="Vitamin D", dose="1 drop")
    if random.random() < 0.4:
        yield build_entry(EntryType.NOTE, NOTE_HOUR, text=random.choice(NOTES))


def generate_history(
    seed: str, day_count: int, until: datetime, time_zone: ZoneInfo, author_ids: Sequence[UUID]
) -> list[GeneratedEntry]:
    """Cover `day_count` calendar days, the last of which is that of `until`."""
    random = Random(seed)
    last_day = until.astimezone(time_zone).date()
    return [
        replace(entry, ended_at=entry.ended_at and min(entry.ended_at, until))
        for days_before in reversed(range(day_count))
        for entry in generate_day(random, last_day - timedelta(days_before), time_zone, author_ids)
        if entry.occurred_at < until
    ]


def insert_entries(context: Context, child_id: UUID, generated: list[GeneratedEntry]) -> None:
    if not generated:
        return
    ordered_entries = sorted(generated, key=lambda entry: entry.occurred_at)
    new_revisions = revisions.allocate_revisions(context, child_id, len(generated))
    rows = [
        {
            **vars(entry),
            **dict.fromkeys(("logged_at", "created_at", "updated_at"), entry.occurred_at),
            "client_id": uuid4(),
            "child_id": child_id,
            "ended_by": entry.author_id if entry.ended_at else None,
            "revision": revision,
        }
        for entry, revision in zip(ordered_entries, new_revisions, strict=True)
    ]
    context.connection.execute(insert(entries), rows)
    author_ids = {entry.author_id for entry in generated}
    context.connection.execute(
        build_upsert(context.connection, child_authors).on_conflict_do_nothing(),
        [{"child_id": child_id, "user_id": author_id} for author_id in author_ids],
    )
    sleeps.mark_superseded_sleep(context, child_id)
    events.emit_child_changed(context, child_id)


def add_history(context: Context, child_id: UUID, day_count: int, time_zone: ZoneInfo) -> int:
    """Add entries by the child's caregivers up to now, and return their number."""
    revisions.lock_child(context, child_id)
    caregiver_ids = [
        user_id
        for user_id, role in access.get_roles_by_user_id(context, child_id).items()
        if access.has_permission(role, Permission.LOG)
    ]
    generated = generate_history("history", day_count, context.now, time_zone, caregiver_ids)
    insert_entries(context, child_id, generated)
    return len(generated)
