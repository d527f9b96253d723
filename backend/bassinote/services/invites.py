"""Invites. Each one is a single-use code that becomes one membership."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, insert, select, update

from bassinote import limits
from bassinote.context import Context, UserContext
from bassinote.database import build_upsert
from bassinote.errors import (
    AlreadyMemberError,
    InviteInvalidError,
    LimitReachedError,
    NoAccessError,
)
from bassinote.models import InviteState, Role, invite_children, invites, memberships
from bassinote.schemas.invites import Invite, InviteCreate
from bassinote.schemas.members import Membership
from bassinote.services import access, events
from bassinote.services.access_changes import track_access_changes
from bassinote.services.circles import insert_membership
from bassinote.services.invite_codes import generate_invite_code, normalize_invite_code
from bassinote.services.members import get_membership, list_memberships
from bassinote.services.rate_limits import RateLimit, consume_rate_limit
from bassinote.services.scopes import get_scopes, validate_scope

INVITE_LIFETIME = timedelta(days=limits.INVITE_VALID_DAYS)

# A valid code resets none of these, because anyone can issue valid codes for a circle of their own.
ATTEMPTS_PER_USER = (
    RateLimit("invite_attempts_per_user", 10, timedelta(minutes=10)),
    RateLimit("daily_invite_attempts_per_user", 50, timedelta(days=1)),
)
ATTEMPTS_PER_CLIENT = RateLimit("invite_attempts_per_client", 300, timedelta(hours=1))


def find_open_invites(context: Context, condition: ColumnElement[bool]) -> list[Invite]:
    """Return the redeemable invites that meet `condition`, newest first."""
    conditions = (
        condition,
        invites.c.state == InviteState.OPEN,
        invites.c.expires_at > context.now,
    )
    scopes = get_scopes(context, invites, invite_children, *conditions)
    rows = context.connection.execute(
        select(invites).where(*conditions).order_by(invites.c.created_at.desc(), invites.c.id)
    )
    return [
        Invite.model_validate({**row._asdict(), "child_ids": scopes[row.id]})
        for row in rows
        # An invite without children must not be read as one for all children.
        if row.has_all_children or scopes[row.id]
    ]


def list_open_invites(context: UserContext, circle_id: UUID) -> list[Invite]:
    access.require_circle_owner(context, circle_id)
    return find_open_invites(context, invites.c.circle_id == circle_id)


def emit_invites_changed(context: Context, circle_id: UUID) -> None:
    owner_ids = context.connection.scalars(access.select_owner_ids(circle_id))
    events.emit_circles_changed(context, owner_ids)


def insert_invite(context: UserContext, request: InviteCreate) -> UUID:
    """Insert the invite, drawing another code whenever one is already taken."""
    invite_id: UUID | None = None
    while invite_id is None:
        invite_id = context.connection.scalar(
            build_upsert(context.connection, invites)
            .values(
                code=generate_invite_code(),
                circle_id=request.circle_id,
                role=request.role,
                has_all_children=not request.child_ids,
                created_by=context.user_id,
                created_at=context.now,
                expires_at=context.now + INVITE_LIFETIME,
            )
            .on_conflict_do_nothing(index_elements=[invites.c.code])
            .returning(invites.c.id)
        )
    if request.child_ids:
        context.connection.execute(
            insert(invite_children),
            [{"invite_id": invite_id, "child_id": child_id} for child_id in set(request.child_ids)],
        )
    return invite_id


def create_invite(context: UserContext, request: InviteCreate) -> Invite:
    access.lock_circle(context, request.circle_id)
    if len(list_open_invites(context, request.circle_id)) >= limits.OPEN_INVITES_MAX_COUNT:
        raise LimitReachedError(
            f"A circle can have at most {limits.OPEN_INVITES_MAX_COUNT} open invites."
        )
    validate_scope(context, request.circle_id, Role(request.role), request.child_ids)
    invite_id = insert_invite(context, request)
    emit_invites_changed(context, request.circle_id)
    return find_open_invites(context, invites.c.id == invite_id)[0]


def cancel_invite(context: UserContext, invite_id: UUID) -> None:
    """Idempotent. Raises InviteInvalidError if it was redeemed, since that access remains."""
    circle_id = access.get_circle_id(context, invites, invite_id)
    access.lock_circle(context, circle_id)
    # Invites are invisible to non-owners, so they answer as nonexistent.
    if access.get_circle_role(context, circle_id) is not Role.OWNER:
        raise NoAccessError
    result = context.connection.execute(
        update(invites)
        .where(invites.c.id == invite_id, invites.c.state != InviteState.USED)
        .values(state=InviteState.REVOKED)
    )
    if result.rowcount == 0:
        raise InviteInvalidError
    emit_invites_changed(context, circle_id)


def count_redemption_attempt(context: UserContext, client_address: str) -> None:
    for limit in ATTEMPTS_PER_USER:
        consume_rate_limit(context, limit, str(context.user_id))
    consume_rate_limit(context, ATTEMPTS_PER_CLIENT, client_address)


def get_open_invite(context: Context, code: str) -> Invite:
    matches = find_open_invites(context, invites.c.code == normalize_invite_code(code))
    if not matches:
        raise InviteInvalidError
    return matches[0]


def covers_invite(membership: Membership, invite: Invite) -> bool:
    if membership.role is Role.OWNER:
        return True
    if membership.role is not Role(invite.role):
        return False
    if not membership.child_ids:
        return True
    return bool(invite.child_ids) and set(invite.child_ids) <= set(membership.child_ids)


def redeem_invite(context: UserContext, code: str) -> Membership:
    circle_id = get_open_invite(context, code).circle_id
    with track_access_changes(context, circle_id):
        # Read again under the circle's lock, which every change to an invite holds.
        invite = get_open_invite(context, code)
        own_memberships = list_memberships(
            context, memberships.c.circle_id == circle_id, memberships.c.user_id == context.user_id
        )
        # Leaves the code usable when, for example, an owner opens the link that they are sharing.
        if any(covers_invite(membership, invite) for membership in own_memberships):
            raise AlreadyMemberError
        context.connection.execute(
            update(invites)
            .where(invites.c.id == invite.id)
            .values(state=InviteState.USED, used_by=context.user_id)
        )
        membership_id = insert_membership(
            context, circle_id, context.user_id, Role(invite.role), invite.child_ids
        )
    return get_membership(context, membership_id)
