"""A caller who may use a route passes someone else's id beside their own."""

from collections.abc import Callable
from uuid import uuid4

import httpx2
import pytest

from bassinote.database import Database
from tests.access.world import Ids, World
from tests.support.api import Actor, Json
from tests.support.databases import dump_tables
from tests.support.sharing import get_membership_path

# Takes the stranger, the stranger's own child, and the foreign ids.
MixedRequest = Callable[[Actor, Json, Ids], httpx2.Response]

MIXED_REQUESTS: dict[str, MixedRequest] = {
    "new child in a foreign room": lambda actor, child, ids: actor.post(
        "/children",
        {
            "circleId": child["circleId"],
            "name": "Ada",
            "birthDate": "2025-08-01",
            "roomId": ids.room_id,
        },
    ),
    "child moved to a foreign room": lambda actor, child, ids: actor.patch(
        f"/children/{child['id']}", {"roomId": ids.room_id}
    ),
    "room order with a foreign room": lambda actor, child, ids: actor.put(
        f"/circles/{child['circleId']}/room-order", {"roomIds": [ids.room_id]}
    ),
    "invite with a foreign child": lambda actor, child, ids: actor.post(
        "/invites",
        {"circleId": child["circleId"], "role": "helper", "childIds": [child["id"], ids.child_id]},
    ),
    "membership with a foreign child": lambda actor, child, ids: actor.patch(
        get_membership_path(actor, child["circleId"]),
        {"role": "helper", "childIds": [ids.child_id]},
    ),
    "removal of a foreign member": lambda actor, child, ids: actor.delete(
        f"/circles/{child['circleId']}/members/{ids.user_id}"
    ),
    "shift with a foreign child": lambda actor, child, ids: actor.post(
        "/shifts",
        {
            "clientId": str(uuid4()),
            "childIds": [child["id"], ids.child_id],
            "startedAt": actor.clock.format_time(),
        },
    ),
    "circle handed to a foreign member": lambda actor, child, ids: actor.delete(
        "/me", {"circles": [{"circleId": child["circleId"], "newOwnerId": ids.user_id}]}
    ),
}


@pytest.mark.parametrize("case_name", MIXED_REQUESTS)
def test_foreign_id_is_refused_like_a_nonexistent_one(
    world: World, database: Database, case_name: str
) -> None:
    stranger = world.actors["stranger"]
    [own_child] = stranger.get_state()["children"]
    state_before = dump_tables(database)

    response, reference = (
        MIXED_REQUESTS[case_name](stranger, own_child, ids)
        for ids in (world.ids, world.ids.randomize())
    )

    assert response.is_client_error
    assert (response.status_code, response.text) == (reference.status_code, reference.text)
    assert dump_tables(database) == state_before


def test_account_deletion_ignores_a_choice_for_a_circle_of_others(world: World) -> None:
    body = {"circles": [{"circleId": world.ids.circle_id, "newOwnerId": None}]}

    assert world.actors["other_helper"].delete("/me", body).status_code == 204

    assert len(world.actors["parent"].get_state()["children"]) == 1
