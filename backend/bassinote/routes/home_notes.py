"""`note_id` is a home note's id or its clientId."""

from uuid import UUID

from fastapi import APIRouter, Response

from bassinote.routes.dependencies import CallerDependency
from bassinote.routes.idempotency import describe_duplicate, set_create_status
from bassinote.schemas.home_notes import HomeNote, HomeNoteCreate
from bassinote.services import home_notes

router = APIRouter(tags=["home notes"])


@router.post("/home-notes", status_code=201, responses=describe_duplicate(HomeNote))
async def create_home_note(
    body: HomeNoteCreate, caller: CallerDependency, response: Response
) -> HomeNote:
    return set_create_status(response, await caller.write(home_notes.create_home_note, body))


@router.delete("/home-notes/{note_id}", status_code=204)
async def delete_home_note(note_id: UUID, caller: CallerDependency) -> None:
    await caller.write(home_notes.delete_home_note, note_id)


@router.post("/home-notes/{note_id}/acknowledge")
async def acknowledge_home_note(note_id: UUID, caller: CallerDependency) -> HomeNote:
    return await caller.write(home_notes.acknowledge_home_note, note_id)
