from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, replace

import httpx2
import pytest

from bassinote import limits
from bassinote.database import Database
from bassinote.services import sign_in
from dev.mail import RecordingMailSender, extract_code
from tests.support.api import Api, get_error, read_json
from tests.support.clock import FakeClock
from tests.support.databases import dump_tables

EMAIL = "rosa@example.com"


@dataclass
class SignInFlow:
    client: httpx2.Client
    mail_sender: RecordingMailSender

    def request_code(self, email: str = EMAIL) -> str:
        assert self.client.post("/auth/code", json={"email": email}).status_code == 204
        return extract_code(self.mail_sender.messages[-1])

    def verify_code(self, code: str, email: str = EMAIL) -> httpx2.Response:
        return self.client.post("/auth/verify", json={"email": email, "code": code})

    def submit_wrong_codes(self, correct_code: str, count: int) -> None:
        wrong_code = "111111" if correct_code == "000000" else "000000"
        for _ in range(count):
            assert get_error(self.verify_code(wrong_code)) == (400, "invalid_code")


@pytest.fixture
def flow(client: httpx2.Client, mail_sender: RecordingMailSender) -> SignInFlow:
    return SignInFlow(client, mail_sender)


def test_first_sign_in_creates_a_user_without_a_name(flow: SignInFlow) -> None:
    result = read_json(flow.verify_code(flow.request_code()))

    user = read_json(flow.client.get("/me", headers={"Authorization": f"Bearer {result['token']}"}))

    assert user == result["user"]
    assert (user["email"], user["displayName"]) == (EMAIL, None)


def test_address_ignores_case_and_spaces(api: Api, flow: SignInFlow) -> None:
    user_id = api.sign_in("Rosa").id
    code = flow.request_code("  Rosa@Example.COM ")

    assert read_json(flow.verify_code(code, "ROSA@example.com"))["user"]["id"] == user_id


def test_code_ignores_spaces(flow: SignInFlow) -> None:
    code = flow.request_code()

    assert flow.verify_code(f" {code[:3]} {code[3:]}").status_code == 200


@pytest.mark.parametrize("email", ["rosa", "rosa@example.com\r\nBcc: sam@example.com", ""])
def test_invalid_address_gets_no_mail(flow: SignInFlow, email: str) -> None:
    assert read_json(flow.client.post("/auth/code", json={"email": email}), 422)["field"] == "email"
    assert flow.mail_sender.messages == []


def test_pending_code_stores_neither_code_nor_address(flow: SignInFlow, database: Database) -> None:
    code = flow.request_code()

    tables = dump_tables(database)

    assert "$argon2id$" in tables["sign_in_codes"][0]
    assert f"'{code}'" not in str(tables)
    assert EMAIL not in str(tables)


def test_code_works_once_under_concurrency(flow: SignInFlow) -> None:
    code = flow.request_code()

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(flow.verify_code, [code] * 4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_is_bound_to_its_address(flow: SignInFlow) -> None:
    assert flow.verify_code(flow.request_code(), "dana@example.com").status_code == 400


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_is_valid_for_ten_minutes(
    flow: SignInFlow, clock: FakeClock, seconds: int, expected_status: int
) -> None:
    code = flow.request_code()
    clock.advance(seconds=seconds)

    assert flow.verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(
    flow: SignInFlow, wrong_count: int, expected_status: int
) -> None:
    code = flow.request_code()
    flow.submit_wrong_codes(code, wrong_count)

    assert flow.verify_code(code).status_code == expected_status


def test_new_code_does_not_reset_the_failure_count(flow: SignInFlow) -> None:
    flow.submit_wrong_codes(flow.request_code(), 3)
    code = flow.request_code()
    flow.submit_wrong_codes(code, 2)

    assert get_error(flow.verify_code(code)) == (429, "rate_limited")


def test_failure_count_expires(flow: SignInFlow, clock: FakeClock) -> None:
    flow.submit_wrong_codes(flow.request_code(), limits.SIGN_IN_CODE_MAX_ATTEMPTS)
    clock.advance(minutes=10)

    assert flow.verify_code(flow.request_code()).status_code == 200


def test_sending_is_limited_per_address(flow: SignInFlow, clock: FakeClock) -> None:
    for _ in range(5):
        flow.request_code()
    clock.advance(minutes=4)

    response = flow.client.post("/auth/code", json={"email": EMAIL})

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "360")
    assert len(flow.mail_sender.messages) == 5


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_sending_is_limited_per_client(
    client: httpx2.Client,
    monkeypatch: pytest.MonkeyPatch,
    first_address: str,
    second_address: str,
    expected_status: int,
) -> None:
    limit = replace(sign_in.CODES_PER_CLIENT, max_hit_count=1)
    monkeypatch.setattr(sign_in, "CODES_PER_CLIENT", limit)
    client.post("/auth/code", json={"email": EMAIL}, headers={"X-Forwarded-For": first_address})

    response = client.post(
        "/auth/code",
        json={"email": "dana@example.com"},
        headers={"X-Forwarded-For": second_address},
    )

    assert response.status_code == expected_status


def test_replies_do_not_reveal_whether_an_account_exists(api: Api, flow: SignInFlow) -> None:
    api.sign_in("Rosa")

    known_reply = flow.verify_code("123456", EMAIL)
    unknown_reply = flow.verify_code("123456", "nobody@example.com")

    assert known_reply.content == unknown_reply.content
