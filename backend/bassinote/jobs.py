"""Scheduled jobs. Every process runs all of them, so each must be safe to run concurrently."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from bassinote.context import Context
from bassinote.models import (
    invites,
    notifications,
    passkey_challenges,
    rate_limit_counters,
    sessions,
    sign_in_codes,
)
from bassinote.realtime.connections import disconnect_ended_sessions
from bassinote.runtime import Runtime
from bassinote.services.notification_batches import send_due_batches

EXPIRING_TABLES = (
    sign_in_codes,
    passkey_challenges,
    rate_limit_counters,
    sessions,
    invites,
    notifications,
)


def delete_expired_rows(context: Context) -> None:
    for table in EXPIRING_TABLES:
        context.connection.execute(delete(table).where(table.c.expires_at <= context.now))


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(runtime.write, "interval", [delete_expired_rows], minutes=10)
    scheduler.add_job(disconnect_ended_sessions, "interval", [runtime], seconds=15)
    scheduler.add_job(send_due_batches, "interval", [runtime], seconds=1)
    return scheduler
