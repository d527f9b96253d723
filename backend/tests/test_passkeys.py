from typing import Any

import httpx2
import pytest
from webauthn.helpers import bytes_to_base64url

from bassinote import limits
from bassinote.database import Database
from bassinote.jobs import delete_expired_rows
from bassinote.settings import Settings
from tests.support.api import Actor, Api, Json, get_error, read_json
from tests.support.authenticator import PASSKEY_SETTINGS, USER_PRESENT, Authenticator
from tests.support.clock import FakeClock
from tests.support.databases import dump_tables
from tests.support.server import LiveServer

REFUSED = (400, "passkey_invalid")
MALFORMED_VALUES = [None, 7, "", "A", "é", "AAAA", bytes_to_base64url(b"[" * 5000)]


@pytest.fixture
def settings(settings: Settings) -> Settings:
    return settings.model_copy(update=PASSKEY_SETTINGS)


@pytest.fixture
def user(api: Api) -> Actor:
    return api.sign_in("Rosa")


@pytest.fixture
def authenticator(user: Actor) -> Authenticator:
    registered_authenticator = Authenticator()
    registered_authenticator.register(user)
    return registered_authenticator


def build_sign_in(client: httpx2.Client, authenticator: Authenticator) -> Json:
    options = read_json(client.post("/auth/passkey/options"))
    return {"credential": authenticator.get_credential(options)}


def post_sign_in(client: httpx2.Client, body: Json) -> httpx2.Response:
    return client.post("/auth/passkey/verify", json=body)


def sign_in(client: httpx2.Client, authenticator: Authenticator) -> httpx2.Response:
    return post_sign_in(client, build_sign_in(client, authenticator))


def test_registered_passkey_signs_in(
    client: httpx2.Client, user: Actor, authenticator: Authenticator
) -> None:
    token = read_json(sign_in(client, authenticator))["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert read_json(response)["id"] == user.id


def test_android_origin_follows_from_the_certificate_fingerprint(
    client: httpx2.Client, authenticator: Authenticator
) -> None:
    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"

    assert sign_in(client, authenticator).status_code == 200


def test_list_shows_the_device_and_the_last_use(
    client: httpx2.Client, user: Actor, authenticator: Authenticator, clock: FakeClock
) -> None:
    clock.advance(minutes=30)
    sign_in(client, authenticator)

    (passkey,) = read_json(user.get("/me/passkeys"))
    assert (passkey["deviceName"], passkey["lastUsedAt"]) == ("Pixel 9", clock.format_time())


def test_replayed_sign_in_is_refused(client: httpx2.Client, authenticator: Authenticator) -> None:
    body = build_sign_in(client, authenticator)
    read_json(post_sign_in(client, body))

    assert get_error(post_sign_in(client, body)) == REFUSED


def test_replayed_registration_is_refused(user: Actor) -> None:
    body = Authenticator().build_registration(user)
    passkey = read_json(user.post("/me/passkeys", body), 201)
    user.delete(f"/me/passkeys/{passkey['id']}")

    assert get_error(user.post("/me/passkeys", body)) == REFUSED


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("flags", USER_PRESENT),
        ("private_key", Authenticator().private_key),
        ("credential_id", b"unknown"),
        ("user_handle", bytes_to_base64url(bytes(16))),
    ],
)
def test_sign_in_with_one_wrong_property_is_refused(
    client: httpx2.Client, authenticator: Authenticator, attribute: str, value: object
) -> None:
    setattr(authenticator, attribute, value)

    assert get_error(sign_in(client, authenticator)) == REFUSED


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example.com"),
        ("flags", USER_PRESENT),
        ("credential_id", bytes(1024)),
    ],
    ids=["origin", "flags", "credential_id"],
)
def test_registration_with_one_wrong_property_is_refused(
    user: Actor, attribute: str, value: object
) -> None:
    authenticator = Authenticator()
    setattr(authenticator, attribute, value)

    assert get_error(user.post("/me/passkeys", authenticator.build_registration(user))) == REFUSED


def test_signature_count_that_does_not_grow_is_refused(
    client: httpx2.Client, authenticator: Authenticator
) -> None:
    authenticator.sign_count = 5
    read_json(sign_in(client, authenticator))

    assert get_error(sign_in(client, authenticator)) == REFUSED


def test_challenge_expires_after_five_minutes(
    client: httpx2.Client, authenticator: Authenticator, clock: FakeClock
) -> None:
    body = build_sign_in(client, authenticator)
    clock.advance(minutes=5)

    assert get_error(post_sign_in(client, body)) == REFUSED


def test_expired_challenge_is_purged(
    client: httpx2.Client, server: LiveServer, database: Database, clock: FakeClock
) -> None:
    read_json(client.post("/auth/passkey/options"))
    clock.advance(minutes=5)

    server.write(delete_expired_rows)

    assert dump_tables(database)["passkey_challenges"] == []


def test_challenge_of_another_user_is_refused(api: Api, user: Actor) -> None:
    body = Authenticator().build_registration(user)

    assert get_error(api.sign_in("Dana").post("/me/passkeys", body)) == REFUSED


def test_credential_of_another_user_cannot_be_registered(
    api: Api, authenticator: Authenticator
) -> None:
    other_user = api.sign_in("Dana")

    response = other_user.post("/me/passkeys", authenticator.build_registration(other_user))

    assert get_error(response) == REFUSED


def test_options_exclude_registered_credentials(user: Actor, authenticator: Authenticator) -> None:
    (excluded,) = read_json(user.post("/me/passkeys/options"))["excludeCredentials"]

    assert excluded["id"] == bytes_to_base64url(authenticator.credential_id)


def test_removed_passkey_no_longer_signs_in(
    client: httpx2.Client, user: Actor, authenticator: Authenticator
) -> None:
    (passkey,) = read_json(user.get("/me/passkeys"))

    assert user.delete(f"/me/passkeys/{passkey['id']}").status_code == 204
    assert get_error(sign_in(client, authenticator)) == REFUSED


def test_passkey_of_another_user_cannot_be_removed(api: Api, user: Actor) -> None:
    passkey = Authenticator().register(user)

    response = api.sign_in("Dana").delete(f"/me/passkeys/{passkey['id']}")

    assert get_error(response) == (403, "no_access")
    assert read_json(user.get("/me/passkeys")) == [passkey]


def test_passkey_past_the_limit_is_refused_before_the_prompt(user: Actor) -> None:
    for _ in range(limits.PASSKEYS_MAX_COUNT):
        Authenticator().register(user)

    assert get_error(user.post("/me/passkeys/options")) == (409, "limit_reached")


def corrupt_response(body: Json, name: str, value: Any) -> Json:
    credential = body["credential"]
    return {"credential": {**credential, "response": {**credential["response"], name: value}}}


@pytest.mark.parametrize("name", ["clientDataJSON", "authenticatorData", "signature", "userHandle"])
def test_malformed_sign_in_is_refused(
    client: httpx2.Client, authenticator: Authenticator, name: str
) -> None:
    body = build_sign_in(client, authenticator)

    for value in MALFORMED_VALUES:
        assert get_error(post_sign_in(client, corrupt_response(body, name, value))) == REFUSED


@pytest.mark.parametrize("name", ["clientDataJSON", "attestationObject"])
def test_malformed_registration_is_refused(user: Actor, name: str) -> None:
    body = Authenticator().build_registration(user)

    for value in MALFORMED_VALUES:
        assert get_error(user.post("/me/passkeys", corrupt_response(body, name, value))) == REFUSED
