"""A valid request for each route, so that only the caller decides the outcome."""

from collections.abc import Callable
from dataclasses import asdict, dataclass
from typing import Any
from uuid import uuid4

import httpx2

from dev.mail import extract_code
from tests.access.world import NEW_FILE, Ids, World
from tests.support.api import Actor, Json, read_json
from tests.support.authenticator import Authenticator

NEW_EMAIL = "newcomer@example.com"


@dataclass(frozen=True)
class Call:
    world: World
    ids: Ids
    # The caller, or the owner when the caller is signed out.
    actor: Actor

    @property
    def now(self) -> str:
        return self.actor.clock.format_time()


def build_code_verification(call: Call) -> Json:
    call.world.api.client.post("/auth/code", json={"email": NEW_EMAIL})
    return {"email": NEW_EMAIL, "code": extract_code(call.world.mail_sender.messages[-1])}


def build_passkey_assertion(call: Call) -> Json:
    options = read_json(call.world.api.client.post("/auth/passkey/options"))
    return {"credential": call.world.authenticator.get_credential(options)}


BODY_BUILDERS: dict[str, Callable[[Call], Json]] = {
    "POST /auth/code": lambda _: {"email": NEW_EMAIL},
    "POST /auth/verify": build_code_verification,
    "POST /auth/passkey/verify": build_passkey_assertion,
    "PATCH /me": lambda _: {"unit": "oz"},
    "POST /me/passkeys": lambda call: Authenticator().build_registration(call.actor),
    "POST /me/notifications/acknowledge": lambda _: {"ids": []},
    "POST /circles": lambda _: {"name": "Home"},
    "PATCH /circles/{circle_id}": lambda _: {"name": "Big Oaks"},
    "POST /rooms": lambda call: {"circleId": call.ids.circle_id, "name": "Attic"},
    "PATCH /rooms/{room_id}": lambda _: {"name": "Attic"},
    "PUT /circles/{circle_id}/room-order": lambda call: {"roomIds": [call.ids.room_id]},
    "POST /children": lambda call: {
        "circleId": call.ids.circle_id,
        "name": "Ada",
        "birthDate": "2025-08-01",
    },
    "PATCH /children/{child_id}": lambda _: {"allergies": ["egg"], "baseVersion": 2},
    "POST /entries": lambda call: call.actor.build_entry(call.ids.child_id),
    "PATCH /entries/{entry_id}": lambda call: {"updatedAt": call.now, "data": {"text": "In cot"}},
    "POST /entries/{entry_id}/end": lambda call: {"endedAt": call.now},
    "POST /shifts": lambda call: {
        "clientId": str(uuid4()),
        "childIds": [call.ids.child_id],
        "startedAt": call.now,
    },
    "POST /shifts/{shift_id}/end": lambda call: {"endedAt": call.now},
    "POST /handoffs": lambda call: call.actor.build_handoff(
        call.ids.shift_id, {call.ids.child_id: "Bottle in fridge"}
    ),
    "POST /home-notes": lambda call: {
        "clientId": str(uuid4()),
        "childId": call.ids.child_id,
        "text": "Slept badly",
    },
    "POST /invites": lambda call: {
        "circleId": call.ids.circle_id,
        "role": "parent",
        "childIds": [call.ids.child_id],
    },
    "POST /invites/redeem": lambda call: {"code": call.world.invite_code},
    "PATCH /memberships/{membership_id}": lambda _: {"role": "owner"},
}

MULTIPART_OPTIONS: dict[str, dict[str, Any]] = {
    "POST /children/{child_id}/imports": {
        "data": {"timeZone": "UTC"},
        "files": {"file": ("history.csv", NEW_FILE, "text/csv")},
    },
}


def build_request(world: World, route: str, caller_name: str, ids: Ids) -> httpx2.Request:
    """`route` is a method and a path template, such as "DELETE /rooms/{room_id}"."""
    method, path = route.split()
    actor = world.actors.get(caller_name)
    build_body = BODY_BUILDERS.get(route)
    return world.api.client.build_request(
        method,
        path.format(**asdict(ids)),
        headers={"Authorization": f"Bearer {actor.token}"} if actor else {},
        json=build_body(Call(world, ids, actor or world.actors["owner"])) if build_body else None,
        **MULTIPART_OPTIONS.get(route, {}),
    )
