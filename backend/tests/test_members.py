from functools import partial
from typing import Any

import pytest

from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.sharing import (
    get_membership_path,
    get_roles_by_child_id,
    list_members,
    send_concurrently,
)


def test_owner_sees_one_item_a_person_strongest_role_first(api: Api, daycare: Daycare) -> None:
    api.add_member(daycare.circle_id, daycare.other_parent, "helper", [daycare.child_id])

    members = list_members(daycare.owner, daycare.circle_id)

    assert [(item["email"], [m["role"] for m in item["memberships"]]) for item in members] == [
        ("rosa@example.com", ["owner"]),
        ("dana@example.com", ["helper"]),
        ("tomas@example.com", ["helper", "parent"]),
        ("priya@example.com", ["parent"]),
    ]


def test_non_owner_sees_only_themselves(daycare: Daycare) -> None:
    for actor in (daycare.helper, daycare.parent):
        assert [item["userId"] for item in list_members(actor, daycare.circle_id)] == [actor.id]


def test_changing_children_replaces_them(daycare: Daycare) -> None:
    path = get_membership_path(daycare.parent, daycare.circle_id)

    membership = read_json(daycare.owner.patch(path, {"childIds": [daycare.other_child_id]}))

    assert membership["childIds"] == [daycare.other_child_id]
    assert get_roles_by_child_id(daycare.parent) == {daycare.other_child_id: "parent"}


@pytest.mark.parametrize("body", [{"role": "helper"}, {"role": "helper", "childIds": None}])
def test_changing_the_role_does_not_widen_the_children(
    daycare: Daycare, body: dict[str, Any]
) -> None:
    daycare.owner.patch(get_membership_path(daycare.parent, daycare.circle_id), body)

    assert get_roles_by_child_id(daycare.parent) == {daycare.child_id: "helper"}


def test_helper_gets_all_children_by_explicit_choice(daycare: Daycare) -> None:
    path = get_membership_path(daycare.parent, daycare.circle_id)

    daycare.owner.patch(path, {"role": "helper", "childIds": []})

    assert get_roles_by_child_id(daycare.parent) == get_roles_by_child_id(daycare.helper)


@pytest.mark.parametrize(
    ("member_name", "body"),
    [
        ("parent", {"childIds": []}),
        ("helper", {"role": "parent"}),
        ("owner", {"role": "helper"}),
        ("owner", {"role": "parent"}),
    ],
)
def test_all_children_is_never_implied(
    daycare: Daycare, member_name: str, body: dict[str, Any]
) -> None:
    path = get_membership_path(getattr(daycare, member_name), daycare.circle_id)

    assert read_json(daycare.owner.patch(path, body), 422)["field"] == "childIds"


def test_owner_cannot_be_limited_to_some_children(daycare: Daycare) -> None:
    path = get_membership_path(daycare.parent, daycare.circle_id)

    response = daycare.owner.patch(path, {"role": "owner", "childIds": [daycare.child_id]})

    assert read_json(response, 422)["field"] == "childIds"


def test_child_of_another_circle_is_refused(api: Api, daycare: Daycare) -> None:
    stranger = api.sign_in("Sam")
    child = stranger.create_child(stranger.create_circle()["id"])
    path = get_membership_path(daycare.parent, daycare.circle_id)

    assert get_error(daycare.owner.patch(path, {"childIds": [child["id"]]})) == (403, "no_access")


def test_co_owner_manages_every_child(daycare: Daycare) -> None:
    daycare.owner.patch(get_membership_path(daycare.parent, daycare.circle_id), {"role": "owner"})

    assert get_roles_by_child_id(daycare.parent) == get_roles_by_child_id(daycare.owner)


def test_member_cannot_promote_themselves(daycare: Daycare) -> None:
    path = get_membership_path(daycare.helper, daycare.circle_id)

    assert get_error(daycare.helper.patch(path, {"role": "owner"})) == (403, "role_forbidden")


def test_deleting_one_membership_keeps_the_other(api: Api, daycare: Daycare) -> None:
    membership_id = api.add_member(daycare.circle_id, daycare.parent, "helper")

    daycare.owner.delete(f"/memberships/{membership_id}")

    assert get_roles_by_child_id(daycare.parent) == {daycare.child_id: "parent"}


def test_removing_a_member_ends_all_their_memberships(api: Api, daycare: Daycare) -> None:
    api.add_member(daycare.circle_id, daycare.parent, "helper")

    daycare.owner.delete(f"/circles/{daycare.circle_id}/members/{daycare.parent.id}")

    assert daycare.parent.get_state()["circles"] == []


def test_leaving_keeps_other_circles(daycare: Daycare) -> None:
    own_circle = daycare.helper.create_circle("Home")

    daycare.helper.post(f"/circles/{daycare.circle_id}/leave")

    assert daycare.helper.get_state()["circles"] == [own_circle]


def test_last_owner_cannot_give_up_the_circle(daycare: Daycare) -> None:
    owner = daycare.owner
    path = get_membership_path(owner, daycare.circle_id)

    responses = [
        owner.post(f"/circles/{daycare.circle_id}/leave"),
        owner.delete(f"/circles/{daycare.circle_id}/members/{owner.id}"),
        owner.delete(path),
        owner.patch(path, {"role": "helper", "childIds": []}),
    ]

    assert [get_error(response) for response in responses] == [(409, "last_owner")] * 4
    assert owner.get_state()["circles"][0]["role"] == "owner"


def test_owners_leaving_concurrently_leave_one(api: Api, daycare: Daycare) -> None:
    co_owners = [api.sign_in(f"Owner{index}") for index in range(7)]
    for co_owner in co_owners:
        api.add_member(daycare.circle_id, co_owner, "owner")
    path = f"/circles/{daycare.circle_id}/leave"

    responses = send_concurrently(
        [partial(actor.post, path) for actor in [daycare.owner, *co_owners]]
    )

    assert sorted(response.status_code for response in responses) == [204] * 7 + [409]


def test_owners_removing_each_other_leave_one(api: Api, daycare: Daycare) -> None:
    co_owner = api.sign_in("Sam")
    api.add_member(daycare.circle_id, co_owner, "owner")
    path = f"/circles/{daycare.circle_id}/members"

    responses = send_concurrently(
        [
            partial(daycare.owner.delete, f"{path}/{co_owner.id}"),
            partial(co_owner.delete, f"{path}/{daycare.owner.id}"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 403]
