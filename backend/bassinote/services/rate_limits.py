"""Fixed-window rate limits, counted in the database so that they hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update

from bassinote.context import Context
from bassinote.database import build_upsert
from bassinote.errors import RateLimitedError
from bassinote.models import rate_limit_counters
from bassinote.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta


def compute_digest(settings: Settings, purpose: str, subject: str) -> str:
    """Return a keyed digest that identifies `subject` without storing it."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{subject}".encode(), "sha256").hexdigest()


def consume_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    """Count one hit by `subject`, or raise RateLimitedError.

    A rollback undoes the hit, so count an attempt that may fail in a transaction of its own.
    """
    counters = rate_limit_counters.c
    window_end = context.now + limit.window
    is_expired = counters.expires_at <= context.now
    statement = build_upsert(context.connection, rate_limit_counters).values(
        key_digest=compute_digest(context.settings, limit.name, subject),
        hit_count=1,
        expires_at=window_end,
    )
    counter = context.connection.execute(
        statement.on_conflict_do_update(
            index_elements=[counters.key_digest],
            set_={
                "hit_count": case((is_expired, 1), else_=counters.hit_count + 1),
                "expires_at": case(
                    (is_expired, statement.excluded.expires_at), else_=counters.expires_at
                ),
            },
        ).returning(counters.hit_count, counters.expires_at)
    ).one()
    if counter.hit_count > limit.max_hit_count:
        raise RateLimitedError(math.ceil((counter.expires_at - context.now).total_seconds()))


def refund_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    """Take back one hit, for an attempt that failed through no fault of the subject."""
    counters = rate_limit_counters.c
    context.connection.execute(
        update(rate_limit_counters)
        .where(counters.key_digest == compute_digest(context.settings, limit.name, subject))
        .values(hit_count=counters.hit_count - 1)
    )


def reset_rate_limit(context: Context, limit: RateLimit, subject: str) -> None:
    key_digest = compute_digest(context.settings, limit.name, subject)
    context.connection.execute(
        delete(rate_limit_counters).where(rate_limit_counters.c.key_digest == key_digest)
    )
