"""Schemathesis over every operation, signed in: no 5xx and no reply outside the description."""

import os
from typing import Any

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from bassinote.openapi import build_openapi_document
from tests.support.api import Api, Daycare
from tests.support.sharing import create_invite, create_room, get_membership_path

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "15"))
CHECKS: list[Any] = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(build_openapi_document())
schema.config.phases.coverage.enabled = "SCHEMATHESIS_EXAMPLES" in os.environ


@pytest.fixture
def known_values(daycare: Daycare) -> dict[str, Any]:
    """Real ids by parameter name. With random ones, no request would pass the access check."""
    owner, child_id = daycare.owner, daycare.child_id
    shift_id = owner.start_shift([child_id])["id"]
    return {
        "child_id": child_id,
        "childId": child_id,
        "childIds": [child_id],
        "circle_id": daycare.circle_id,
        "circleId": daycare.circle_id,
        "entry_id": owner.create_sleep(child_id)["id"],
        "handoff_id": daycare.helper.hand_off({child_id: "Note"})[0]["id"],
        "invite_id": create_invite(owner, daycare.circle_id, "helper", [])["id"],
        "membership_id": get_membership_path(daycare.helper, daycare.circle_id).split("/")[-1],
        "note_id": daycare.parent.create_home_note(child_id)["id"],
        "room_id": create_room(owner, daycare.circle_id)["id"],
        "shift_id": shift_id,
        "shiftId": shift_id,
        "user_id": daycare.helper.id,
    }


@schema.parametrize()
@hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_operation_conforms(
    case: schemathesis.Case[Any], api: Api, known_values: dict[str, Any]
) -> None:
    for values in (case.path_parameters, case.body):
        if isinstance(values, dict):
            values.update({name: known_values[name] for name in known_values.keys() & values})
    # A new session for each example, since some operations end the one that calls them.
    headers = {"Authorization": f"Bearer {api.sign_in('Rosa').token}"}

    case.call_and_validate(base_url=api.server.url, headers=headers, checks=CHECKS)
