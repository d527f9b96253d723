"""`entry_id` is an entry's id or its clientId."""

from uuid import UUID

from fastapi import APIRouter, Response

from bassinote.routes.dependencies import CallerDependency
from bassinote.routes.idempotency import describe_duplicate, set_create_status
from bassinote.schemas.entries import Entry, EntryCreate, EntryUpdate, SleepEnd
from bassinote.services import entries, sleeps

router = APIRouter(tags=["entries"])


@router.post("/entries", status_code=201, responses=describe_duplicate(Entry))
async def create_entry(body: EntryCreate, caller: CallerDependency, response: Response) -> Entry:
    return set_create_status(response, await caller.write(entries.create_entry, body))


@router.patch("/entries/{entry_id}")
async def update_entry(entry_id: UUID, body: EntryUpdate, caller: CallerDependency) -> Entry:
    """The edit with the later `updatedAt` wins. The reply is the final entry in either case."""
    return await caller.write(entries.update_entry, entry_id, body)


@router.delete("/entries/{entry_id}", status_code=204)
async def delete_entry(entry_id: UUID, caller: CallerDependency) -> None:
    await caller.write(entries.delete_entry, entry_id)


@router.post("/entries/{entry_id}/end")
async def end_sleep(entry_id: UUID, body: SleepEnd, caller: CallerDependency) -> Entry:
    """Of two ends the earlier stands, and an edited end overrides both."""
    return await caller.write(sleeps.end_sleep, entry_id, body.ended_at)
