"""GET /circles: a fixed number of queries, none of which reads diary history."""

from sqlalchemy import bindparam, or_, select, union

from bassinote.context import UserContext
from bassinote.models import Role, child_authors, children, circles, memberships, rooms, users
from bassinote.schemas.circles import Author, Circle, CircleState, Room
from bassinote.services import access
from bassinote.services.access import child_grants
from bassinote.services.children import build_child
from bassinote.services.shifts import list_active_shifts
from bassinote.services.sync_epoch import get_sync_epoch
from bassinote.services.users import get_current_user

USER_ID = bindparam("user_id", type_=users.c.id.type)
CHILD_IDS = bindparam("child_ids", type_=children.c.id.type, expanding=True)
MEMBER_CIRCLE_IDS = select(memberships.c.circle_id).where(memberships.c.user_id == USER_ID)

SELECT_CIRCLES = (
    select(circles)
    .where(circles.c.id.in_(MEMBER_CIRCLE_IDS))
    .order_by(circles.c.created_at, circles.c.id)
)
SELECT_CHILDREN = (
    select(children)
    .where(children.c.id.in_(CHILD_IDS))
    .order_by(children.c.created_at, children.c.name, children.c.id)
)
# A room can be named after a family, so members limited to some children see only their rooms.
SELECT_ROOMS = (
    select(rooms)
    .where(
        or_(
            rooms.c.circle_id.in_(MEMBER_CIRCLE_IDS.where(memberships.c.has_all_children)),
            rooms.c.id.in_(select(children.c.room_id).where(children.c.id.in_(CHILD_IDS))),
        )
    )
    .order_by(rooms.c.sort_order, rooms.c.id)
)
# Current caregivers are listed before they write, so that their first live entry has a name.
KNOWN_USER_IDS = union(
    select(child_authors.c.user_id).where(child_authors.c.child_id.in_(CHILD_IDS)),
    select(child_grants.c.user_id).where(
        child_grants.c.child_id.in_(CHILD_IDS), child_grants.c.role != Role.PARENT
    ),
    select(USER_ID),
)
SELECT_AUTHORS = (
    select(users.c.id, users.c.display_name)
    .where(users.c.id.in_(KNOWN_USER_IDS))
    .order_by(users.c.id)
)


def get_circle_state(context: UserContext) -> CircleState:
    circle_roles = access.get_roles_by_circle_id(context, context.user_id)
    child_roles = access.get_roles_by_child_id(context, context.user_id)
    parameters = {"user_id": context.user_id, "child_ids": list(child_roles)}
    execute = context.connection.execute
    return CircleState(
        sync_epoch=get_sync_epoch(context),
        user=get_current_user(context),
        circles=[
            Circle(id=row.id, name=row.name, role=circle_roles[row.id])
            for row in execute(SELECT_CIRCLES, parameters)
        ],
        rooms=[Room.model_validate(row) for row in execute(SELECT_ROOMS, parameters)],
        children=[
            build_child(row, child_roles[row.id]) for row in execute(SELECT_CHILDREN, parameters)
        ],
        shifts=list_active_shifts(context, list(child_roles)),
        authors=[Author.model_validate(row) for row in execute(SELECT_AUTHORS, parameters)],
    )
