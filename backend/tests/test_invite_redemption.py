from dataclasses import replace
from functools import partial
from typing import Any

import pytest

from bassinote.services import invites
from tests.support.api import Actor, Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock
from tests.support.sharing import (
    create_invite,
    get_roles_by_child_id,
    list_members,
    redeem_code,
    send_concurrently,
)

INVALID_REPLY = {"code": "invite_invalid", "message": "This invite is no longer valid"}
MAX_ATTEMPT_COUNT = invites.ATTEMPTS_PER_USER[0].max_hit_count


@pytest.fixture
def guest(api: Api) -> Actor:
    return api.sign_in("Sam")


@pytest.fixture
def invite(daycare: Daycare) -> Any:
    return create_invite(daycare.owner, daycare.circle_id, "parent", [daycare.child_id])


def guess_codes(actor: Actor, attempt_count: int) -> None:
    for _ in range(attempt_count):
        assert read_json(redeem_code(actor, "00000000"), 400) == INVALID_REPLY


def test_parent_invite_grants_only_its_child(daycare: Daycare, guest: Actor, invite: Any) -> None:
    membership = read_json(redeem_code(guest, invite["code"]), 201)

    assert (membership["role"], membership["childIds"]) == ("parent", [daycare.child_id])
    assert get_roles_by_child_id(guest) == {daycare.child_id: "parent"}


def test_invite_for_all_children_covers_later_ones(daycare: Daycare, guest: Actor) -> None:
    redeem_code(guest, create_invite(daycare.owner, daycare.circle_id, "helper", [])["code"])

    child = daycare.owner.create_child(daycare.circle_id, "Noah")

    assert get_roles_by_child_id(guest)[child["id"]] == "helper"


def test_strongest_role_applies_per_child(daycare: Daycare, guest: Actor) -> None:
    scopes = {"parent": [daycare.child_id, daycare.other_child_id], "helper": [daycare.child_id]}

    for role, child_ids in scopes.items():
        redeem_code(guest, create_invite(daycare.owner, daycare.circle_id, role, child_ids)["code"])

    expected_roles = {daycare.child_id: "helper", daycare.other_child_id: "parent"}
    assert get_roles_by_child_id(guest) == expected_roles


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", " \n"])
def test_case_and_separators_are_ignored(guest: Actor, invite: Any, separator: str) -> None:
    code = invite["code"].lower()

    assert redeem_code(guest, f" {code[:4]}{separator}{code[4:]} ").status_code == 201


@pytest.mark.parametrize("code", ["", "A", "00000000", "%", "AAAA\x00AAAA", "🍼" * 8])
def test_unknown_code_is_invalid(guest: Actor, code: str) -> None:
    assert read_json(redeem_code(guest, code), 400) == INVALID_REPLY


def test_code_works_until_its_seventh_day(guest: Actor, invite: Any, clock: FakeClock) -> None:
    clock.advance(days=7, seconds=-1)

    assert redeem_code(guest, invite["code"]).status_code == 201


def test_expired_code_is_invalid(guest: Actor, invite: Any, clock: FakeClock) -> None:
    clock.advance(days=7)

    assert read_json(redeem_code(guest, invite["code"]), 400) == INVALID_REPLY


def test_used_code_is_invalid(api: Api, guest: Actor, invite: Any) -> None:
    redeem_code(api.sign_in("Jonas"), invite["code"])

    assert read_json(redeem_code(guest, invite["code"]), 400) == INVALID_REPLY


def test_cancelled_code_is_invalid(daycare: Daycare, guest: Actor, invite: Any) -> None:
    daycare.owner.delete(f"/invites/{invite['id']}")

    assert read_json(redeem_code(guest, invite["code"]), 400) == INVALID_REPLY


@pytest.mark.parametrize("member_name", ["owner", "parent"])
def test_member_with_the_same_access_does_not_spend_the_code(
    daycare: Daycare, guest: Actor, invite: Any, member_name: str
) -> None:
    response = redeem_code(getattr(daycare, member_name), invite["code"])

    assert get_error(response) == (409, "already_member")
    assert redeem_code(guest, invite["code"]).status_code == 201


def test_helper_of_one_child_can_redeem_for_all(api: Api, daycare: Daycare, guest: Actor) -> None:
    api.add_member(daycare.circle_id, guest, "helper", [daycare.child_id])

    redeem_code(guest, create_invite(daycare.owner, daycare.circle_id, "helper", [])["code"])

    assert daycare.other_child_id in get_roles_by_child_id(guest)


def test_concurrent_redemptions_admit_one_person(api: Api, daycare: Daycare, invite: Any) -> None:
    guests = [api.sign_in(f"Guest{index}") for index in range(16)]
    member_count = len(list_members(daycare.owner, daycare.circle_id))

    responses = send_concurrently([partial(redeem_code, guest, invite["code"]) for guest in guests])

    assert sorted(response.status_code for response in responses) == [201] + [400] * 15
    assert len(list_members(daycare.owner, daycare.circle_id)) == member_count + 1


def test_guesses_block_even_a_valid_code(guest: Actor, invite: Any) -> None:
    guess_codes(guest, MAX_ATTEMPT_COUNT)

    response = redeem_code(guest, invite["code"])

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_guess_limit_ends_with_its_window(guest: Actor, invite: Any, clock: FakeClock) -> None:
    guess_codes(guest, MAX_ATTEMPT_COUNT)

    clock.advance(minutes=10)

    assert redeem_code(guest, invite["code"]).status_code == 201


def test_valid_code_does_not_reset_the_guess_count(guest: Actor, invite: Any) -> None:
    guess_codes(guest, MAX_ATTEMPT_COUNT - 1)
    read_json(redeem_code(guest, invite["code"]), 201)

    assert get_error(redeem_code(guest, "00000000")) == (429, "rate_limited")


def test_concurrent_guesses_share_the_limit(guest: Actor) -> None:
    responses = send_concurrently([partial(redeem_code, guest, "00000000")] * 16)

    assert [response.status_code for response in responses].count(400) == MAX_ATTEMPT_COUNT


def test_new_account_does_not_reset_the_client_limit(
    api: Api, guest: Actor, monkeypatch: pytest.MonkeyPatch
) -> None:
    client_limit = replace(invites.ATTEMPTS_PER_CLIENT, max_hit_count=2)
    monkeypatch.setattr(invites, "ATTEMPTS_PER_CLIENT", client_limit)
    guess_codes(guest, 2)

    assert get_error(redeem_code(api.sign_in("Jonas"), "00000000")) == (429, "rate_limited")
