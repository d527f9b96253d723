"""Every text field stores unusual text intact, or refuses it by name."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx2
import pytest

from bassinote import limits
from tests.support.api import Daycare, Json, read_json

STORABLE_TEXTS = ("👩‍👩‍👧 🍼", "\u200fحليب \u202eשלום\u202c", "<b>'; DROP--%s\\\"", "e\u0301\tǅ")
UNSTORABLE_TEXTS = ("a\x00b", "half \ud83d", "\ude00")


@dataclass(frozen=True)
class TextField:
    route: str
    max_length: int
    build_body: Callable[[Daycare, str], Json]


def define_child_field(max_length: int, build_fields: Callable[[str], Json]) -> TextField:
    def build_body(daycare: Daycare, text: str) -> Json:
        body = {"circleId": daycare.circle_id, "name": "Ada", "birthDate": "2025-08-01"}
        return body | build_fields(text)

    return TextField("POST /children", max_length, build_body)


def define_contact_field(max_length: int, key: str) -> TextField:
    contact = {"name": "Priya", "phone": "1"}
    return define_child_field(max_length, lambda text: {"contacts": [contact | {key: text}]})


def define_medication_field(max_length: int, key: str) -> TextField:
    return define_child_field(max_length, lambda text: {"medications": [{"name": "A", key: text}]})


def define_entry_field(max_length: int, key: str) -> TextField:
    def build_body(daycare: Daycare, text: str) -> Json:
        return daycare.owner.build_entry(
            daycare.child_id, type="med", data={"name": "A", key: text}
        )

    return TextField("POST /entries", max_length, build_body)


def define_home_note_field(max_length: int, build_fields: Callable[[str], Json]) -> TextField:
    def build_body(daycare: Daycare, text: str) -> Json:
        return {"clientId": str(uuid4()), "childId": daycare.child_id, **build_fields(text)}

    return TextField("POST /home-notes", max_length, build_body)


def build_handoff_body(daycare: Daycare, text: str) -> Json:
    shift = daycare.owner.start_shift([daycare.child_id])
    return daycare.owner.build_handoff(shift["id"], {daycare.child_id: text})


TEXT_FIELDS = {
    "user/displayName": TextField(
        "PATCH /me", limits.DISPLAY_NAME_MAX_LENGTH, lambda _, text: {"displayName": text}
    ),
    "circle/name": TextField(
        "POST /circles", limits.CIRCLE_NAME_MAX_LENGTH, lambda _, text: {"name": text}
    ),
    "room/name": TextField(
        "POST /rooms",
        limits.ROOM_NAME_MAX_LENGTH,
        lambda daycare, text: {"circleId": daycare.circle_id, "name": text},
    ),
    "child/name": define_child_field(limits.CHILD_NAME_MAX_LENGTH, lambda text: {"name": text}),
    "child/allergies": define_child_field(
        limits.ALLERGY_MAX_LENGTH, lambda text: {"allergies": [text]}
    ),
    "child/instructions": define_child_field(
        limits.INSTRUCTIONS_MAX_LENGTH, lambda text: {"instructions": text}
    ),
    "child/safetyNotes": define_child_field(
        limits.SAFETY_NOTES_MAX_LENGTH, lambda text: {"safetyNotes": text}
    ),
    "child/medications.0.name": define_medication_field(limits.MEDICATION_NAME_MAX_LENGTH, "name"),
    "child/medications.0.defaultDose": define_medication_field(
        limits.DOSE_MAX_LENGTH, "defaultDose"
    ),
    "child/contacts.0.name": define_contact_field(limits.CONTACT_NAME_MAX_LENGTH, "name"),
    "child/contacts.0.relation": define_contact_field(
        limits.CONTACT_RELATION_MAX_LENGTH, "relation"
    ),
    "child/contacts.0.phone": define_contact_field(limits.PHONE_MAX_LENGTH, "phone"),
    "entry/data.text": define_entry_field(limits.NOTE_MAX_LENGTH, "text"),
    "entry/data.name": define_entry_field(limits.MEDICATION_NAME_MAX_LENGTH, "name"),
    "entry/data.dose": define_entry_field(limits.DOSE_MAX_LENGTH, "dose"),
    "homeNote/text": define_home_note_field(limits.NOTE_MAX_LENGTH, lambda text: {"text": text}),
    "homeNote/medication.name": define_home_note_field(
        limits.MEDICATION_NAME_MAX_LENGTH, lambda text: {"medication": {"name": text}}
    ),
    "homeNote/medication.dose": define_home_note_field(
        limits.DOSE_MAX_LENGTH, lambda text: {"medication": {"name": "A", "dose": text}}
    ),
    "handoff/notesByChildId": TextField(
        "POST /handoffs", limits.NOTE_MAX_LENGTH, build_handoff_body
    ),
}


def send_text(daycare: Daycare, field: TextField, text: str) -> httpx2.Response:
    method, path = field.route.split()
    # json.dumps escapes a lone surrogate, as JSON.stringify does.
    content = json.dumps(field.build_body(daycare, text))
    return daycare.owner.request(
        method, path, content=content, headers={"Content-Type": "application/json"}
    )


def read_everything(daycare: Daycare) -> list[Any]:
    recent = read_json(daycare.owner.get(f"/children/{daycare.child_id}/recent"))
    return [daycare.owner.get_state(), recent]


@pytest.mark.parametrize("name", TEXT_FIELDS)
def test_text_is_stored_intact(daycare: Daycare, name: str) -> None:
    field = TEXT_FIELDS[name]
    for text in (*STORABLE_TEXTS, "🍼" * field.max_length):
        assert send_text(daycare, field, text).is_success

        assert json.dumps(text) in json.dumps(read_everything(daycare))


@pytest.mark.parametrize("name", TEXT_FIELDS)
def test_unstorable_text_is_refused_by_name(daycare: Daycare, name: str) -> None:
    field = TEXT_FIELDS[name]
    for text in (*UNSTORABLE_TEXTS, "a" * (field.max_length + 1)):
        error = read_json(send_text(daycare, field, text), 422)

        assert error["field"].startswith(name.partition("/")[2])
