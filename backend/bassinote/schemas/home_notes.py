from uuid import UUID

from pydantic import Field

from bassinote.schemas.base import Instant, ReplyModel, RequestInstant, RequestModel
from bassinote.schemas.children import Dose, MedicationName
from bassinote.schemas.entries import NoteText


class HomeDose(RequestModel):
    name: MedicationName
    dose: Dose = ""


class HomeNoteCreate(RequestModel):
    client_id: UUID
    child_id: UUID
    text: NoteText = Field(default="", description="Required unless there is a medication.")
    medication: HomeDose | None = None
    given_at: RequestInstant | None = Field(
        default=None, description="When the medication was given. Defaults to loggedAt."
    )
    logged_at: RequestInstant | None = None


class HomeNote(ReplyModel):
    id: UUID
    client_id: UUID
    child_id: UUID
    author_id: UUID
    text: str
    medication: HomeDose | None
    given_at: Instant | None
    logged_at: Instant
    acknowledged_by: UUID | None
    acknowledged_at: Instant | None
    created_at: Instant
    deleted_at: Instant | None
    revision: int
