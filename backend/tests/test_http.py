"""Behaviour that all routes share: headers, limits and the error format."""

import logging
import sqlite3
from collections.abc import Iterator
from contextlib import suppress
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy.exc import IntegrityError, OperationalError

from bassinote import limits
from bassinote.errors import RateLimitedError
from bassinote.logs import RedactingFormatter
from bassinote.routes.throttle import RequestThrottle
from bassinote.services import sleeps
from tests.support.api import Api, Daycare, get_error, read_json
from tests.support.clock import FakeClock

JSON_HEADERS = {"Content-Type": "application/json"}
PRIVATE_TEXT = "confidential"


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
def test_every_reply_has_the_server_time(
    client: httpx2.Client, clock: FakeClock, path: str
) -> None:
    assert client.get(path).headers["X-Server-Time"] == clock.format_time()


def test_routing_errors_use_the_error_format(client: httpx2.Client) -> None:
    assert get_error(client.get("/unknown")) == (404, "not_found")
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b'{"name": NaN}',
        b'{"name": "\xff"}',
        b'{"name": "A", "\\ud83d": 1}',
        pytest.param(b"[" * 100_000, id="deep_nesting"),
        pytest.param(b'{"name": ' + b"9" * 10_000 + b"}", id="huge_integer"),
    ],
)
def test_malformed_body_is_invalid_input(api: Api, content: bytes) -> None:
    response = api.sign_in("Rosa").post("/circles", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(client: httpx2.Client, is_chunked: bool) -> None:
    body = b" " * (limits.BODY_MAX_BYTES + 1)

    def stream_body() -> Iterator[bytes]:
        yield body

    content = stream_body() if is_chunked else body
    response = client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")
    assert "X-Server-Time" in response.headers


def test_request_rate_is_limited_per_user_and_minute(api: Api, clock: FakeClock) -> None:
    api.server.app.state.throttle = RequestThrottle(api.server.runtime, requests_per_minute=1)
    actor, other_actor = api.sign_in("Rosa"), api.sign_in("Dana")
    actor.get("/me")
    clock.advance(seconds=45)

    response = actor.get("/me")

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "15")
    assert other_actor.get("/me").status_code == 200
    clock.advance(seconds=15)
    assert actor.get("/me").status_code == 200


def test_request_rate_is_shared_to_within_one_batch_per_process(api: Api) -> None:
    limit, batch_size, user_id = 300, 3, uuid4()
    throttles = [RequestThrottle(api.server.runtime, limit) for _ in range(2)]
    admitted_count = 0

    for throttle in throttles * limit:
        with suppress(RateLimitedError):
            api.server.run(throttle.count_request(user_id))
            admitted_count += 1

    assert limit <= admitted_count < limit + batch_size * len(throttles)


def test_default_rate_admits_a_queue_of_500_entries(daycare: Daycare) -> None:
    for _ in range(500):
        daycare.helper.create_entry(daycare.child_id)

    assert daycare.parent.get_state()["children"][0]["revision"] == 500


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (ValueError(PRIVATE_TEXT), (500, "internal_error")),
        (IntegrityError("", {}, sqlite3.IntegrityError(PRIVATE_TEXT)), (500, "internal_error")),
        (OperationalError("", {}, sqlite3.OperationalError(PRIVATE_TEXT)), (503, "unavailable")),
    ],
)
def test_failure_rolls_back_and_reveals_no_values(
    daycare: Daycare,
    monkeypatch: pytest.MonkeyPatch,
    caplog: pytest.LogCaptureFixture,
    error: Exception,
    expected_error: tuple[int, str],
) -> None:
    def raise_error(*_arguments: object) -> None:
        raise error

    monkeypatch.setattr(sleeps, "mark_superseded_sleep", raise_error)
    caplog.set_level(logging.ERROR)
    caplog.handler.setFormatter(RedactingFormatter())
    body = daycare.helper.build_entry(daycare.child_id, type="sleep", data={})

    response = daycare.helper.post("/entries", body | {"endedAt": body["occurredAt"]})

    assert get_error(response) == expected_error
    assert daycare.helper.pull(daycare.child_id)["entries"] == []
    assert type(error).__name__ in caplog.text
    assert PRIVATE_TEXT not in caplog.text + response.text


def test_health_reports_an_answering_database(client: httpx2.Client) -> None:
    assert read_json(client.get("/health")) == {"status": "ok"}
