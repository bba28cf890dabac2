import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from myna.accounts.settings import get_account_settings
from myna.main import MAX_BODY_BYTES


@pytest.mark.parametrize(
    "body", ["{", '{"nickname": "a", "grade": NaN}', r'{"nickname": "\ud800", "grade": 3}', "[]"]
)
def test_malformed_body_gets_the_standard_error(signed_in_client: TestClient, body: str) -> None:
    response = signed_in_client.post("/children", content=body, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_unknown_path_gets_the_standard_error(client: TestClient) -> None:
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("has_content_length", [True, False])
def test_oversized_body_gets_the_standard_error(client: TestClient, has_content_length: bool) -> None:
    body = bytes(MAX_BODY_BYTES + 1)

    response = client.post("/auth/code", content=body if has_content_length else iter([body]))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_large_response_is_compressed(client: TestClient) -> None:
    assert client.get("/openapi.json").headers["Content-Encoding"] == "gzip"


def test_invalid_domain_setting_stops_the_start_up(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setenv("MYNA_CODE_LIMIT_PER_CLIENT", "sixty")
    get_account_settings.cache_clear()

    with pytest.raises(ValidationError), client:
        pass
