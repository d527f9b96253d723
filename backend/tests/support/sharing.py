"""Builders and queries for the tests of rooms, invites and members."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import httpx2

from tests.support.api import Actor, read_json


def create_room(owner: Actor, circle_id: str, name: str = "Nursery") -> Any:
    return read_json(owner.post("/rooms", {"circleId": circle_id, "name": name}), 201)


def create_invite(owner: Actor, circle_id: str, role: str, child_ids: Sequence[str]) -> Any:
    body = {"circleId": circle_id, "role": role, "childIds": child_ids}
    return read_json(owner.post("/invites", body), 201)


def redeem_code(actor: Actor, code: str) -> httpx2.Response:
    return actor.post("/invites/redeem", {"code": code})


def list_invites(owner: Actor, circle_id: str) -> Any:
    return read_json(owner.get(f"/circles/{circle_id}/invites"))


def list_members(actor: Actor, circle_id: str) -> Any:
    return read_json(actor.get(f"/circles/{circle_id}/members"))


def get_membership_path(actor: Actor, circle_id: str) -> str:
    """Return the path of the actor's strongest membership in the circle."""
    member = next(item for item in list_members(actor, circle_id) if item["userId"] == actor.id)
    return f"/memberships/{member['memberships'][0]['id']}"


def get_roles_by_child_id(actor: Actor) -> dict[str, str]:
    return {child["id"]: child["role"] for child in actor.get_state()["children"]}


def send_concurrently(requests: Sequence[Callable[[], httpx2.Response]]) -> list[httpx2.Response]:
    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(lambda send_request: send_request(), requests))
