"""Creates the demo daycare, through the product's own services wherever they allow it."""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import insert, select

from bassinote.context import Context, UserContext
from bassinote.models import EntryType, Role, rooms, users
from bassinote.schemas.base import ReplyModel
from bassinote.schemas.children import Child, ChildCreate
from bassinote.schemas.circles import CircleCreate
from bassinote.schemas.handoffs import Handoff, HandoffCreate
from bassinote.schemas.home_notes import HomeDose, HomeNoteCreate
from bassinote.schemas.shifts import ShiftCreate
from bassinote.schemas.users import SignInResult
from bassinote.services import children, circles, handoffs, home_notes, shifts
from bassinote.services.sessions import decode_token
from dev.accounts import add_member, sign_in_without_code
from dev.demo_children import DEMO_CHILDREN, ROOM_NAMES, DemoChild
from dev.history import GeneratedEntry, generate_history, insert_entries

DEMO_NAMES = ("Rosa", "Dana", "Priya")
HISTORY_DAY_COUNT = 31
# The generated routine stops here, and each child's `recent_entries` take over.
RECENT_PERIOD = timedelta(minutes=300)
VITAMIN_INTERVAL = timedelta(hours=20)
SHIFT_AGE = timedelta(minutes=347)
HANDOFF_AGE = timedelta(minutes=107)
EARLIER_HANDOFF_NOTES = ("Spare clothes are running low.", "", "Took a while to settle.")


class Demo(ReplyModel):
    owner: SignInResult
    helper: SignInResult
    parent: SignInResult
    circle_id: UUID
    children: list[Child]


@dataclass(frozen=True)
class DemoUsers:
    owner: UserContext
    helper: UserContext
    parent: UserContext


def backdate_context(context: UserContext, age: timedelta) -> UserContext:
    return replace(context, now=context.now - age)


def create_room(context: Context, circle_id: UUID, name: str) -> UUID:
    room_id = uuid4()
    context.connection.execute(
        insert(rooms).values(
            id=room_id, circle_id=circle_id, name=name, sort_order=ROOM_NAMES.index(name)
        )
    )
    return room_id


def create_children(owner: UserContext, circle_id: UUID) -> list[Child]:
    room_ids = {name: create_room(owner, circle_id, name) for name in ROOM_NAMES}
    return [
        children.create_child(
            backdate_context(owner, timedelta(days=HISTORY_DAY_COUNT, minutes=-index)),
            ChildCreate(
                circle_id=circle_id,
                name=child.name,
                birth_date=owner.now.date() - timedelta(days=child.age_days),
                room_id=room_ids[child.room_name] if child.room_name else None,
                **child.profile,
            ),
        )
        for index, child in enumerate(DEMO_CHILDREN)
    ]


def generate_entries(
    demo_users: DemoUsers, child: DemoChild, time_zone: ZoneInfo
) -> list[GeneratedEntry]:
    now = demo_users.owner.now
    author_ids = {"helper": demo_users.helper.user_id, "owner": demo_users.owner.user_id}
    routine = generate_history(
        child.name, HISTORY_DAY_COUNT, now - RECENT_PERIOD, time_zone, list(author_ids.values())
    )
    generated = [
        entry
        for entry in routine
        if entry.type != EntryType.MED or entry.occurred_at < now - VITAMIN_INTERVAL
    ]
    for entry in child.recent_entries:
        occurred_at = now - timedelta(minutes=entry.minutes_ago)
        ended_at = now - timedelta(minutes=entry.ended_minutes_ago or 0)
        generated.append(
            GeneratedEntry(
                entry.type,
                occurred_at,
                author_ids[entry.author],
                entry.data,
                ended_at if entry.ended_minutes_ago else None,
            )
        )
    return generated


def start_shift(context: UserContext, child_ids: list[UUID]) -> UUID:
    request = ShiftCreate(
        client_id=uuid4(), child_ids=child_ids, started_at=context.now - SHIFT_AGE
    )
    return shifts.start_shift(context, request)[0].id


def hand_off(context: UserContext, child_ids: list[UUID], note: str) -> list[Handoff]:
    """Work a shift for `child_ids` and leave `note` for the first of them."""
    request = HandoffCreate(
        client_id=uuid4(),
        shift_id=start_shift(context, child_ids),
        ended_at=context.now - HANDOFF_AGE,
        notes_by_child_id={child_ids[0]: note},
    )
    return handoffs.create_handoffs(context, request)[0]


def create_care_records(demo_users: DemoUsers, child_ids: list[UUID]) -> None:
    for days_ago, note in reversed(list(enumerate(EARLIER_HANDOFF_NOTES, start=1))):
        age = timedelta(days=days_ago)
        for handoff in hand_off(backdate_context(demo_users.helper, age), child_ids, note):
            handoffs.acknowledge_handoff(backdate_context(demo_users.owner, age), handoff.id)
    hand_off(demo_users.helper, child_ids, "Bottle in fridge")

    parent = backdate_context(demo_users.parent, timedelta(days=1, hours=6))
    request = HomeNoteCreate(
        client_id=uuid4(),
        child_id=child_ids[0],
        text="Teething and up twice in the night.",
        medication=HomeDose(name="Paracetamol", dose="2.5 ml"),
        given_at=parent.now - timedelta(hours=1),
    )
    home_note, _ = home_notes.create_home_note(parent, request)
    home_notes.acknowledge_home_note(
        backdate_context(demo_users.helper, timedelta(days=1)), home_note.id
    )


def build_email(name: str, email_suffix: str = "") -> str:
    return f"{name.lower()}{email_suffix}@example.com"


def create_demo(context: Context, time_zone: ZoneInfo, email_suffix: str = "") -> Demo:
    owner, helper, parent = accounts = [
        sign_in_without_code(context, build_email(name, email_suffix), name) for name in DEMO_NAMES
    ]
    demo_users = DemoUsers(
        *(
            UserContext(**vars(context), **vars(decode_token(context.settings, account.token)))
            for account in accounts
        )
    )
    circle = circles.create_circle(demo_users.owner, CircleCreate(name="Little Oaks"))
    created_children = create_children(demo_users.owner, circle.id)
    child_by_id = dict(zip((child.id for child in created_children), DEMO_CHILDREN, strict=True))

    parent_child_ids = [key for key, child in child_by_id.items() if child.is_demo_parents_child]
    add_member(context, circle.id, helper.user.id, Role.HELPER, [])
    add_member(context, circle.id, parent.user.id, Role.PARENT, parent_child_ids)

    logged_child_ids = [key for key, child in child_by_id.items() if child.recent_entries]
    for child_id in logged_child_ids:
        generated = generate_entries(demo_users, child_by_id[child_id], time_zone)
        insert_entries(context, child_id, generated)
    create_care_records(demo_users, logged_child_ids)
    start_shift(demo_users.owner, list(child_by_id))
    return Demo(
        owner=owner, helper=helper, parent=parent, circle_id=circle.id, children=created_children
    )


def create_demo_if_absent(context: Context, time_zone: ZoneInfo) -> None:
    emails = [build_email(name) for name in DEMO_NAMES]
    if context.connection.scalar(select(users.c.id).where(users.c.email.in_(emails))) is None:
        create_demo(context, time_zone)
