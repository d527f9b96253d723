from dataclasses import replace

import jwt
import pytest
from pydantic import SecretStr

from bassinote import limits
from bassinote.database import Database
from bassinote.errors import UnauthenticatedError
from bassinote.jobs import delete_expired_rows
from bassinote.services.sessions import TOKEN_ALGORITHM, decode_token
from tests.support.api import Api, get_error, read_json
from tests.support.clock import FakeClock
from tests.support.databases import dump_tables
from tests.support.server import wait_until


def test_sign_out_ends_only_its_own_session(api: Api) -> None:
    phone, tablet = api.sign_in("Rosa"), api.sign_in("Rosa")

    phone.post("/auth/sign-out")

    assert get_error(phone.get("/me")) == (401, "unauthenticated")
    assert tablet.get("/me").status_code == 200


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "e30.e30."])
def test_malformed_token_is_refused(api: Api, token: str) -> None:
    actor = replace(api.sign_in("Rosa"), token=token)

    assert get_error(actor.get("/me")) == (401, "unauthenticated")


def test_token_signed_with_another_key_is_refused(api: Api) -> None:
    actor = api.sign_in("Rosa")
    claims = jwt.decode(actor.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, TOKEN_ALGORITHM), algorithm=TOKEN_ALGORITHM)

    assert get_error(replace(actor, token=token).get("/me")) == (401, "unauthenticated")


def test_cached_token_is_refused_after_the_secret_key_changes(api: Api) -> None:
    token = api.sign_in("Rosa").token
    settings = api.server.runtime.settings
    decode_token(settings, token)

    with pytest.raises(UnauthenticatedError):
        decode_token(settings.model_copy(update={"secret_key": SecretStr("x" * 32)}), token)


def test_idle_session_expires(api: Api, clock: FakeClock) -> None:
    actor = api.sign_in("Rosa")
    actor.get("/me").raise_for_status()
    clock.advance(days=limits.SESSION_IDLE_MAX_DAYS)

    assert get_error(actor.get("/me")) == (401, "unauthenticated")


def test_use_extends_the_session(api: Api, clock: FakeClock, database: Database) -> None:
    actor = api.sign_in("Rosa")
    initial_rows = dump_tables(database)["sessions"]
    clock.advance(days=limits.SESSION_IDLE_MAX_DAYS - 1)

    actor.get("/me")
    wait_until(lambda: dump_tables(database)["sessions"] != initial_rows, "the extension")
    clock.advance(days=2)

    assert actor.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_rows(api: Api, clock: FakeClock, database: Database) -> None:
    api.sign_in("Rosa").post("/auth/code", {"email": "dana@example.com"})
    clock.advance(days=2)

    api.server.write(delete_expired_rows)

    tables = dump_tables(database)
    assert tables["sign_in_codes"] == tables["rate_limit_counters"] == []
    assert len(tables["sessions"]) == 1


def test_settings_update_keeps_omitted_fields(api: Api) -> None:
    actor = api.sign_in("Rosa")
    actor.patch("/me", {"unit": "oz", "notifyPrefs": {"feed": True}})

    user = read_json(actor.patch("/me", {"notifyPrefs": {"med": True}}))

    assert (user["displayName"], user["unit"]) == ("Rosa", "oz")
    assert user["notifyPrefs"] == {"feed": True, "sleep": False, "med": True, "handoff": False}
