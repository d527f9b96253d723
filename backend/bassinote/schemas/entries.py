from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat, StrictInt
from typing_extensions import TypedDict

from bassinote import limits
from bassinote.models import EntryType
from bassinote.schemas.base import Instant, NoNul, ReplyModel, RequestInstant, RequestModel
from bassinote.schemas.children import Dose, MedicationName

FeedKind = Literal["breastLeft", "breastRight", "breastBoth", "breast", "bottle", "solids"]
MilkType = Literal["formula", "breastMilk", "mixed", "other"]
NoteText = Annotated[str, Field(max_length=limits.NOTE_MAX_LENGTH), NoNul]


class EntryDataInput(RequestModel):
    """The fields of all entry types. Each type accepts only its own, and `text`."""

    kind: FeedKind | None = Field(default=None, description="Feed, required.")
    amount_ml: StrictFloat | None = Field(
        default=None, gt=0, le=limits.AMOUNT_MAX_ML, description="Feed."
    )
    minutes: StrictFloat | None = Field(
        default=None, gt=0, le=limits.FEED_MAX_MINUTES, description="Feed."
    )
    milk_type: MilkType | None = Field(default=None, description="Feed.")
    wet: StrictBool | None = Field(default=None, description="Diaper, required.")
    dirty: StrictBool | None = Field(default=None, description="Diaper, required.")
    level: StrictInt | None = Field(default=None, ge=1, le=5, description="Mood, required.")
    name: MedicationName | None = Field(default=None, description="Med, required.")
    dose: Dose | None = Field(default=None, description="Med.")
    text: NoteText | None = Field(default=None, description="Any type. Required for a note.")


class EntryData(TypedDict, total=False):
    """Holds the fields of the entry's type. Empty for a deleted entry."""

    kind: FeedKind
    amountMl: float
    minutes: float
    milkType: MilkType
    wet: bool
    dirty: bool
    level: int
    name: str
    dose: str
    text: str


class EntryCreate(RequestModel):
    client_id: UUID
    child_id: UUID
    type: EntryType
    occurred_at: RequestInstant
    ended_at: RequestInstant | None = Field(default=None, description="Only for a sleep.")
    logged_at: RequestInstant | None = Field(
        default=None, description="When the user saved the entry. Defaults to the server's time."
    )
    data: EntryDataInput = Field(default_factory=EntryDataInput)


class EntryUpdate(RequestModel):
    """Omitted and null fields stay unchanged. `data` is replaced whole."""

    updated_at: RequestInstant = Field(description="When the user saved the edit.")
    occurred_at: RequestInstant | None = None
    ended_at: RequestInstant | None = None
    data: EntryDataInput | None = None


class SleepEnd(RequestModel):
    ended_at: RequestInstant


class Entry(ReplyModel):
    id: UUID
    client_id: UUID
    child_id: UUID
    author_id: UUID
    type: EntryType
    occurred_at: Instant
    ended_at: Instant | None
    ended_by: UUID | None
    is_end_unknown: bool
    data: EntryData
    logged_at: Instant
    created_at: Instant
    updated_at: Instant
    deleted_at: Instant | None
    revision: int
    import_id: UUID | None
    imported_author_name: str | None
