from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StrictInt

from bassinote import limits
from bassinote.models import Role
from bassinote.schemas.base import Instant, NoNul, ReplyModel, RequestModel, require_iso_text

ChildName = Annotated[str, Field(min_length=1, max_length=limits.CHILD_NAME_MAX_LENGTH), NoNul]
BirthDate = Annotated[date, BeforeValidator(require_iso_text)]
Allergy = Annotated[str, Field(min_length=1, max_length=limits.ALLERGY_MAX_LENGTH), NoNul]
Instructions = Annotated[str, Field(max_length=limits.INSTRUCTIONS_MAX_LENGTH), NoNul]
SafetyNotes = Annotated[str, Field(max_length=limits.SAFETY_NOTES_MAX_LENGTH), NoNul]
MedicationName = Annotated[
    str, Field(min_length=1, max_length=limits.MEDICATION_NAME_MAX_LENGTH), NoNul
]
Dose = Annotated[str, Field(max_length=limits.DOSE_MAX_LENGTH), NoNul]


class Medication(RequestModel):
    name: MedicationName
    default_dose: Dose = ""


class Contact(RequestModel):
    name: Annotated[str, Field(min_length=1, max_length=limits.CONTACT_NAME_MAX_LENGTH), NoNul]
    relation: Annotated[str, Field(max_length=limits.CONTACT_RELATION_MAX_LENGTH), NoNul] = ""
    phone: Annotated[str, Field(min_length=1, max_length=limits.PHONE_MAX_LENGTH), NoNul]


Allergies = Annotated[list[Allergy], Field(max_length=limits.ALLERGIES_MAX_COUNT)]
Medications = Annotated[list[Medication], Field(max_length=limits.MEDICATIONS_MAX_COUNT)]
Contacts = Annotated[list[Contact], Field(max_length=limits.CONTACTS_MAX_COUNT)]


class ChildCreate(RequestModel):
    circle_id: UUID
    name: ChildName
    birth_date: BirthDate
    room_id: UUID | None = None
    allergies: Allergies = Field(default_factory=list)
    instructions: Instructions = ""
    safety_notes: SafetyNotes = ""
    medications: Medications = Field(default_factory=list)
    contacts: Contacts = Field(default_factory=list)


class ChildUpdate(RequestModel):
    """Omitted and null fields stay unchanged, except that a null `roomId` means no room."""

    base_version: StrictInt | None = Field(
        default=None, ge=1, description="The version that was edited. Required for safety fields."
    )
    name: ChildName | None = None
    birth_date: BirthDate | None = None
    room_id: UUID | None = None
    allergies: Allergies | None = None
    instructions: Instructions | None = None
    safety_notes: SafetyNotes | None = None
    medications: Medications | None = None
    contacts: Contacts | None = None


class Child(ReplyModel):
    id: UUID
    circle_id: UUID
    room_id: UUID | None
    name: str
    birth_date: date
    allergies: list[str]
    instructions: str
    safety_notes: str
    medications: list[Medication]
    contacts: list[Contact]
    archived_at: Instant | None
    version: int
    safety_updated_by: UUID | None
    safety_updated_at: Instant | None
    role: Role
    revision: int
