"""Sessions and the bearer tokens that name them. A token carries no roles."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, insert, select, update

from bassinote import limits
from bassinote.context import Context, UserContext
from bassinote.errors import UnauthenticatedError
from bassinote.models import sessions, users
from bassinote.realtime.hub import SESSION_ENDED_EVENT
from bassinote.schemas.users import SignInResult
from bassinote.services.events import SELECT_ACTIVE_SESSIONS, emit_to_sessions
from bassinote.services.sync_epoch import get_sync_epoch
from bassinote.services.users import get_user
from bassinote.settings import Settings

TOKEN_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096
SESSION_IDLE_TIMEOUT = timedelta(days=limits.SESSION_IDLE_MAX_DAYS)

SELECT_SESSION_LAST_USE = select(sessions.c.last_used_at).where(
    sessions.c.id == bindparam("session_id"),
    sessions.c.user_id == bindparam("user_id"),
    sessions.c.expires_at > bindparam("now"),
)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    return verify_token(settings.secret_key, token)


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret_key: SecretStr, token: str) -> TokenClaims:
    """A token has no expiry of its own, so the result never changes. `require_session` ends it."""
    key = load_signing_key(secret_key)
    try:
        payload = jwt.decode(
            token, key, algorithms=[TOKEN_ALGORITHM], options={"require": ["sub", "sid"]}
        )
        return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthenticatedError from error


def create_session(context: Context, user_id: UUID, device_name: str | None) -> SignInResult:
    session_id = uuid4()
    context.connection.execute(
        insert(sessions).values(
            id=session_id,
            user_id=user_id,
            device_name=device_name or None,
            created_at=context.now,
            last_used_at=context.now,
            expires_at=context.now + SESSION_IDLE_TIMEOUT,
        )
    )
    token = jwt.encode(
        {"sub": str(user_id), "sid": str(session_id)},
        load_signing_key(context.settings.secret_key),
        algorithm=TOKEN_ALGORITHM,
    )
    return SignInResult(token=token, user=get_user(context, user_id))


def build_session_ended_error(context: Context, user_id: UUID) -> UnauthenticatedError:
    """The details tell the phone what to erase: after a restore, it must keep its diary."""
    deleted_at = context.connection.scalar(select(users.c.deleted_at).where(users.c.id == user_id))
    return UnauthenticatedError(
        {"syncEpoch": get_sync_epoch(context), "isAccountDeleted": deleted_at is not None}
    )


def require_session(context: Context, claims: TokenClaims) -> datetime:
    """Return when the session was last used, or raise UnauthenticatedError if it has ended."""
    parameters = {"session_id": claims.session_id, "user_id": claims.user_id, "now": context.now}
    last_used_at: datetime | None = context.connection.scalar(SELECT_SESSION_LAST_USE, parameters)
    if last_used_at is None:
        raise build_session_ended_error(context, claims.user_id)
    return last_used_at


def extend_session(context: Context, session_id: UUID) -> None:
    context.connection.execute(
        update(sessions)
        .where(sessions.c.id == session_id)
        .values(last_used_at=context.now, expires_at=context.now + SESSION_IDLE_TIMEOUT)
    )


def filter_active_session_ids(context: Context, session_ids: Collection[UUID]) -> set[UUID]:
    statement = SELECT_ACTIVE_SESSIONS.where(sessions.c.id.in_(session_ids))
    return set(context.connection.scalars(statement, {"now": context.now}))


def end_sessions(context: Context, session_ids: Collection[UUID]) -> None:
    """Invalidate the sessions' tokens and disconnect their sockets."""
    context.connection.execute(delete(sessions).where(sessions.c.id.in_(session_ids)))
    emit_to_sessions(context, session_ids, SESSION_ENDED_EVENT, {})


def sign_out(context: UserContext) -> None:
    end_sessions(context, [context.session_id])
