from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from bassinote import limits
from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.sync import CURSOR_PATTERN, RecordPage, Records
from bassinote.services import pull, recent

DEFAULT_PAGE_SIZE = 500

router = APIRouter(tags=["sync"])


@router.get("/children/{child_id}/entries")
async def pull_records(
    child_id: UUID,
    caller: CallerDependency,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN)] = "",
    limit: Annotated[int, Query(ge=1, le=limits.PAGE_MAX_SIZE)] = DEFAULT_PAGE_SIZE,
) -> RecordPage:
    """Returns what changed after `since`, deletions included.

    Without `since`, or with a cursor of another `syncEpoch`, it starts from the beginning.
    """
    return await caller.read(pull.pull_records, child_id, since, limit)


@router.get("/children/{child_id}/recent")
async def get_recent_records(child_id: UUID, caller: CallerDependency) -> Records:
    """Returns the last 48 hours, the open sleep, unacknowledged notes, and the latest record of
    each entry type and each medicine.
    """
    return await caller.read(recent.get_recent_records, child_id)
