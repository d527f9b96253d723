import re
from typing import Any

import pytest

from bassinote import limits
from bassinote.services import invites
from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock
from tests.support.sharing import create_invite, list_invites, redeem_code


def test_code_has_no_look_alike_characters(daycare: Daycare) -> None:
    codes = [
        create_invite(daycare.owner, daycare.circle_id, "helper", [])["code"] for _ in range(20)
    ]

    assert [code for code in codes if not re.fullmatch("[^0OQ1IL2Z5SUVBG]{8}", code)] == []


def test_taken_code_is_drawn_again(daycare: Daycare, monkeypatch: pytest.MonkeyPatch) -> None:
    codes = iter(["AAAAAAAA", "AAAAAAAA", "CCCCCCCC"])
    monkeypatch.setattr(invites, "generate_invite_code", lambda: next(codes))
    create_invite(daycare.owner, daycare.circle_id, "helper", [])

    assert create_invite(daycare.owner, daycare.circle_id, "helper", [])["code"] == "CCCCCCCC"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"role": "helper"}, "childIds"),
        ({"role": "helper", "childIds": None}, "childIds"),
        ({"role": "parent", "childIds": []}, "childIds"),
        ({"role": "owner", "childIds": []}, "role"),
    ],
)
def test_invalid_scope_is_refused(
    daycare: Daycare, fields: dict[str, Any], expected_field: str
) -> None:
    response = daycare.owner.post("/invites", {"circleId": daycare.circle_id, **fields})

    assert read_json(response, 422)["field"] == expected_field


def test_child_of_another_circle_is_refused(api: Api, daycare: Daycare) -> None:
    stranger = api.sign_in("Sam")
    body = {
        "circleId": stranger.create_circle()["id"],
        "role": "parent",
        "childIds": [daycare.child_id],
    }

    assert get_error(stranger.post("/invites", body)) == (403, "no_access")


def test_repeated_child_counts_once(daycare: Daycare) -> None:
    invite = create_invite(daycare.owner, daycare.circle_id, "parent", [daycare.child_id] * 2)

    assert invite["childIds"] == [daycare.child_id]


def test_open_invite_count_is_limited(daycare: Daycare, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(limits, "OPEN_INVITES_MAX_COUNT", 1)
    create_invite(daycare.owner, daycare.circle_id, "helper", [])

    body = {"circleId": daycare.circle_id, "role": "helper", "childIds": []}

    assert get_error(daycare.owner.post("/invites", body)) == (409, "limit_reached")


def test_list_holds_only_open_invites_newest_first(
    api: Api, daycare: Daycare, clock: FakeClock
) -> None:
    def create_invite_and_advance(days: int) -> Any:
        invite = create_invite(daycare.owner, daycare.circle_id, "parent", [daycare.child_id])
        clock.advance(days=days)
        return invite

    _expired, older, used, cancelled, newer = map(create_invite_and_advance, [7, 1, 1, 1, 1])
    redeem_code(api.sign_in("Sam"), used["code"])
    daycare.owner.delete(f"/invites/{cancelled['id']}")

    assert list_invites(daycare.owner, daycare.circle_id) == [newer, older]


def test_cancelling_is_idempotent(daycare: Daycare) -> None:
    path = f"/invites/{create_invite(daycare.owner, daycare.circle_id, 'helper', [])['id']}"

    assert [daycare.owner.delete(path).status_code for _ in range(2)] == [204, 204]


def test_cancelling_a_redeemed_invite_is_refused(api: Api, daycare: Daycare) -> None:
    invite = create_invite(daycare.owner, daycare.circle_id, "helper", [])
    redeem_code(api.sign_in("Sam"), invite["code"])

    assert get_error(daycare.owner.delete(f"/invites/{invite['id']}")) == (400, "invite_invalid")


def test_only_owners_hear_of_a_new_invite(api: Api, daycare: Daycare) -> None:
    owner_socket, helper_socket = map(api.connect_socket, [daycare.owner, daycare.helper])

    create_invite(daycare.owner, daycare.circle_id, "helper", [])

    assert api.drain_events(owner_socket) == [("circles:changed", {})]
    assert api.drain_events(helper_socket) == []
