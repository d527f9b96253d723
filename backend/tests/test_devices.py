from tests.support.api import Api, get_error, read_json


def test_list_has_the_users_sessions_with_the_current_one_first(api: Api) -> None:
    phone = api.sign_in("Rosa")
    api.clock.advance(minutes=1)
    api.sign_in("Rosa")
    api.sign_in("Dana")

    listed_sessions = read_json(phone.get("/me/sessions"))

    assert [session["isCurrent"] for session in listed_sessions] == [True, False]


def test_signed_out_device_loses_its_token_and_socket(api: Api) -> None:
    phone, tablet = api.sign_in("Rosa"), api.sign_in("Rosa")
    socket = api.connect_socket(tablet)
    _current, tablet_session = read_json(phone.get("/me/sessions"))

    assert phone.delete(f"/me/sessions/{tablet_session['id']}").status_code == 204

    socket.wait_for_disconnect()
    assert get_error(tablet.get("/me")) == (401, "unauthenticated")
    assert phone.get("/me").status_code == 200


def test_ended_session_is_told_the_current_sync_epoch(api: Api) -> None:
    phone = api.sign_in("Rosa")
    sync_epoch = phone.get_state()["syncEpoch"]
    phone.post("/auth/sign-out")

    details = phone.get("/me").json()["details"]

    assert details == {"syncEpoch": sync_epoch, "isAccountDeleted": False}


def test_device_of_another_user_cannot_be_signed_out(api: Api) -> None:
    user = api.sign_in("Rosa")
    (session,) = read_json(user.get("/me/sessions"))

    response = api.sign_in("Dana").delete(f"/me/sessions/{session['id']}")

    assert get_error(response) == (403, "no_access")
    assert user.get("/me").status_code == 200
