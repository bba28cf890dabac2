from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from httpx2 import Response
from limits import parse
from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.accounts.models import Account, EmailCode
from myna.accounts.settings import get_account_settings
from myna.database import get_current_time
from myna.redis_client import build_redis_key, get_redis
from myna.settings import get_settings
from tests.accounts.mailbox import Mailbox

EMAIL = "parent@example.com"

pytestmark = pytest.mark.usefixtures("mailbox")


def request_code(client: TestClient, email: str = EMAIL) -> Response:
    return client.post("/auth/code", json={"email": email})


def verify_code(client: TestClient, code: str, email: str = EMAIL) -> Response:
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client: TestClient, mailbox: Mailbox) -> str:
    request_code(client)
    return mailbox.get_latest_code()


def test_code_signs_in(client: TestClient, code: str) -> None:
    token = verify_code(client, code).json()["token"]

    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_mail_is_bilingual(mailbox: Mailbox, code: str) -> None:
    body = mailbox.messages[0].get_content()

    assert mailbox.messages[0]["To"] == EMAIL
    assert f"验证码是 {code}" in body
    assert f"sign-in code is {code}" in body


def test_code_and_address_are_stored_only_as_hashes(session: Session, code: str) -> None:
    row = session.scalars(select(EmailCode)).one()

    assert code != row.code_hash
    assert EMAIL not in " ".join([row.email_hash, *map(str, get_redis().scan_iter(build_redis_key("*")))])


def test_code_is_single_use(client: TestClient, code: str) -> None:
    with ThreadPoolExecutor(3) as executor:
        responses = list(executor.map(lambda _: verify_code(client, code), range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(
    client: TestClient, code: str, elapsed_minutes: int, expected_status: int
) -> None:
    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert verify_code(client, code).status_code == expected_status


def test_code_is_valid_only_for_its_address(client: TestClient, code: str) -> None:
    assert verify_code(client, code, "other@example.com").json()["code"] == "invalid_code"


def test_four_wrong_codes_leave_the_code_valid(client: TestClient, code: str) -> None:
    for _ in range(4):
        assert verify_code(client, get_wrong_code(code)).json()["code"] == "invalid_code"

    assert verify_code(client, code).status_code == 200


def test_five_wrong_codes_lock_the_address_despite_a_resend(
    client: TestClient, mailbox: Mailbox, code: str
) -> None:
    for _ in range(5):
        verify_code(client, get_wrong_code(code))
    request_code(client)

    response = verify_code(client, mailbox.get_latest_code())

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_lock_ends_after_fifteen_minutes(client: TestClient, mailbox: Mailbox, code: str) -> None:
    for _ in range(5):
        verify_code(client, get_wrong_code(code))

    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        request_code(client)
        assert verify_code(client, mailbox.get_latest_code()).status_code == 200


def test_address_is_normalized(client: TestClient, session: Session, mailbox: Mailbox, code: str) -> None:
    account_id = verify_code(client, code).json()["account"]["id"]
    request_code(client, " Parent@Example.COM ")

    response = verify_code(client, mailbox.get_latest_code(), "PARENT＠example.com")

    assert response.json()["account"]["id"] == account_id


def test_code_may_contain_spaces_and_full_width_digits(client: TestClient, code: str) -> None:
    full_width_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert verify_code(client, f"{code[:3]} {full_width_code[3:]}").status_code == 200


def test_known_and_unknown_addresses_get_the_same_response(client: TestClient, account: Account) -> None:
    known, unknown = request_code(client, account.email), request_code(client, "new@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")


@pytest.mark.parametrize("email", ["", "parent", "a@example.com\r\nBcc: b@example.com", "家长@example.com"])
def test_invalid_address_is_rejected(client: TestClient, mailbox: Mailbox, email: str) -> None:
    assert request_code(client, email).json()["code"] == "invalid_request"
    assert mailbox.messages == []


def test_requests_are_limited_per_address(client: TestClient) -> None:
    assert [request_code(client).status_code for _ in range(6)] == [204] * 5 + [429]


def test_requests_are_limited_per_client(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_account_settings(), "code_limit_per_client", "2 per hour")

    statuses = [request_code(client, f"parent{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_verifications_are_limited_per_client(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_account_settings(), "sign_in_limit_per_client", "2 per hour")

    statuses = [verify_code(client, "000000", f"parent{index}@example.com").status_code for index in range(3)]

    assert statuses == [400, 400, 429]


def test_smtp_failure_is_reported(client: TestClient, mailbox: Mailbox) -> None:
    mailbox.is_accepting = False

    response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_smtp_failures_do_not_use_up_the_limit_of_the_address(client: TestClient, mailbox: Mailbox) -> None:
    mailbox.is_accepting = False
    for _ in range(parse(get_account_settings().code_limit_per_address).amount):
        request_code(client)
    mailbox.is_accepting = True

    assert request_code(client).status_code == 204


def test_code_is_not_sent_when_starttls_is_required_but_unsupported(
    client: TestClient, mailbox: Mailbox, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_settings(), "smtp_security", "starttls")

    assert request_code(client).status_code == 503
    assert mailbox.messages == []
