import pytest

from bassinote.database import Database
from bassinote.settings import Settings
from tests.support.api import Api, Daycare, Json, get_error, read_json
from tests.support.authenticator import DOMAIN, ORIGIN, Authenticator
from tests.support.databases import dump_tables
from tests.support.notifications import FEED, opt_in, run_notification_job
from tests.support.sharing import create_invite, redeem_code


@pytest.fixture
def settings(settings: Settings) -> Settings:
    return settings.model_copy(update={"passkey_domain": DOMAIN, "passkey_web_origins": [ORIGIN]})


def build_succession(daycare: Daycare, new_owner_id: str | None) -> Json:
    return {"circles": [{"circleId": daycare.circle_id, "newOwnerId": new_owner_id}]}


def test_entries_stay_without_the_authors_name(daycare: Daycare) -> None:
    entry = daycare.helper.create_entry(daycare.child_id)

    assert daycare.helper.delete("/me").status_code == 204

    assert daycare.parent.pull(daycare.child_id)["entries"] == [entry]
    assert {"id": daycare.helper.id, "displayName": None} in daycare.parent.get_state()["authors"]


def test_devices_that_know_a_former_members_name_are_told(api: Api, daycare: Daycare) -> None:
    daycare.helper.create_entry(daycare.child_id)
    daycare.helper.post(f"/circles/{daycare.circle_id}/leave")
    socket = api.connect_socket(daycare.parent)

    daycare.helper.delete("/me")

    assert ("circles:changed", {}) in api.drain_events(socket)


def test_every_token_and_socket_is_dead(api: Api, daycare: Daycare) -> None:
    tablet = api.sign_in("Dana")
    socket = api.connect_socket(tablet)

    daycare.helper.delete("/me")

    socket.wait_for_disconnect()
    for device in (daycare.helper, tablet):
        assert get_error(device.get("/me")) == (401, "unauthenticated")
    assert api.connect_socket(tablet).refusal == "unauthenticated"


def test_other_device_is_told_that_the_account_is_deleted(api: Api, daycare: Daycare) -> None:
    tablet = api.sign_in("Dana")

    daycare.helper.delete("/me")

    assert tablet.get("/me").json()["details"]["isAccountDeleted"] is True


def test_no_table_holds_the_name_address_or_credentials(
    api: Api, daycare: Daycare, database: Database
) -> None:
    user = daycare.helper
    api.add_member(daycare.circle_id, user, "parent", [daycare.child_id])
    api.add_member(daycare.circle_id, user, "owner")
    for actor in (user, daycare.owner):
        opt_in(actor, "feed", "handoff")
    for actor in (user, daycare.owner, daycare.owner):
        actor.create_entry(daycare.child_id, **FEED)
    run_notification_job(api.server)
    user.hand_off({daycare.child_id: ""})
    user.create_home_note(daycare.child_id, text="Love, Dana")
    create_invite(user, daycare.circle_id, "helper", [])
    Authenticator().register(user)
    read_json(user.post("/me/passkeys/options"))
    api.client.post("/auth/code", json={"email": user.email})

    assert user.delete("/me").status_code == 204

    tables = dump_tables(database)
    assert "dana" not in str(tables).lower()
    assert tables["passkeys"] == tables["passkey_challenges"] == tables["sign_in_codes"] == []
    assert {name for name, rows in tables.items() if user.id in str(rows)} == {
        "users",
        "child_authors",
        "entries",
        "shifts",
        "handoffs",
        "home_notes",
        "invites",
    }


def test_dose_given_at_home_stays_without_its_text(api: Api, daycare: Daycare) -> None:
    medication = {"name": "Paracetamol", "dose": "2.5 ml"}
    daycare.parent.create_home_note(
        daycare.child_id, medication=medication, givenAt=api.clock.format_time()
    )
    cursor = daycare.helper.pull(daycare.child_id)["cursor"]

    daycare.parent.delete("/me")

    (note,) = daycare.helper.pull(daycare.child_id, since=cursor)["homeNotes"]
    assert (note["text"], note["medication"], note["deletedAt"]) == ("", medication, None)


def test_home_note_with_only_text_is_deleted(api: Api, daycare: Daycare) -> None:
    daycare.parent.create_home_note(daycare.child_id)
    cursor = daycare.helper.pull(daycare.child_id)["cursor"]

    daycare.parent.delete("/me")

    (note,) = daycare.helper.pull(daycare.child_id, since=cursor)["homeNotes"]
    assert (note["text"], note["deletedAt"]) == ("", api.clock.format_time())


def test_active_shift_ends(daycare: Daycare) -> None:
    daycare.helper.start_shift([daycare.child_id])

    daycare.helper.delete("/me")

    assert daycare.owner.get_state()["shifts"] == []


def test_address_starts_a_new_empty_account(api: Api, daycare: Daycare) -> None:
    daycare.helper.delete("/me")

    new_user = api.sign_in("Dana")

    assert new_user.id != daycare.helper.id
    assert new_user.get_state()["children"] == []


def test_last_owner_is_shown_the_members_who_can_take_over(daycare: Daycare) -> None:
    (circle,) = read_json(daycare.owner.get("/me/sole-owned-circles"))

    candidates = [(member["displayName"], member["role"]) for member in circle["candidates"]]
    assert candidates == [("Dana", "helper"), ("Priya", "parent"), ("Tomas", "parent")]


def test_other_members_have_no_choice_to_make(daycare: Daycare) -> None:
    assert read_json(daycare.parent.get("/me/sole-owned-circles")) == []


def test_missing_choice_for_one_circle_changes_nothing(
    daycare: Daycare, database: Database
) -> None:
    daycare.owner.create_circle("Weekends")
    tables = dump_tables(database)

    response = daycare.owner.delete("/me", build_succession(daycare, None))

    assert get_error(response) == (409, "last_owner")
    assert dump_tables(database) == tables


def test_chosen_member_becomes_the_owner_of_every_child(daycare: Daycare) -> None:
    response = daycare.owner.delete("/me", build_succession(daycare, daycare.parent.id))

    assert response.status_code == 204
    assert [child["role"] for child in daycare.parent.get_state()["children"]] == ["owner"] * 2


@pytest.mark.parametrize(
    ("circle_name", "expected_name"),
    [("Rosa's circle", "Our circle"), ("Rosas Kreis", "Our circle"), ("Rosarium", "Rosarium")],
)
def test_circle_named_after_its_deleted_owner_is_renamed(
    daycare: Daycare, circle_name: str, expected_name: str
) -> None:
    daycare.owner.patch(f"/circles/{daycare.circle_id}", {"name": circle_name})

    daycare.owner.delete("/me", build_succession(daycare, daycare.helper.id))

    assert daycare.helper.get_state()["circles"][0]["name"] == expected_name


def test_open_invites_of_the_deleted_owner_are_void(api: Api, daycare: Daycare) -> None:
    invite = create_invite(daycare.owner, daycare.circle_id, "helper", [])

    daycare.owner.delete("/me", build_succession(daycare, daycare.helper.id))

    assert get_error(redeem_code(api.sign_in("Sam"), invite["code"])) == (400, "invite_invalid")


def test_new_owner_must_be_another_member(api: Api, daycare: Daycare) -> None:
    for user_id in (api.sign_in("Stranger").id, daycare.owner.id):
        response = daycare.owner.delete("/me", build_succession(daycare, user_id))

        assert get_error(response) == (422, "invalid_input")


def test_deleted_circle_is_erased_for_its_members(
    api: Api, daycare: Daycare, database: Database
) -> None:
    daycare.helper.create_entry(daycare.child_id)
    socket = api.connect_socket(daycare.parent)

    daycare.owner.delete("/me", build_succession(daycare, None))

    assert socket.wait_for_event("access:revoked") == {"childIds": [daycare.child_id]}
    tables = dump_tables(database)
    assert tables["circles"] == tables["children"] == tables["entries"] == []


def test_circle_with_another_owner_is_never_deleted(api: Api, daycare: Daycare) -> None:
    api.add_member(daycare.circle_id, daycare.helper, "owner")

    assert daycare.owner.delete("/me", build_succession(daycare, None)).status_code == 204

    assert len(daycare.helper.get_state()["children"]) == 2


def test_non_owner_cannot_delete_or_hand_over_a_circle(api: Api, daycare: Daycare) -> None:
    daycare.helper.delete("/me", build_succession(daycare, None))
    api.sign_in("Stranger").delete("/me", build_succession(daycare, daycare.parent.id))

    assert [child["role"] for child in daycare.parent.get_state()["children"]] == ["parent"]
