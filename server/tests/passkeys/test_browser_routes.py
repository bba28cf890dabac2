from typing import Any
from urllib.parse import parse_qs, urlsplit

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.passkeys.authenticator import SoftwareAuthenticator

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


@pytest.fixture
def authorization(authenticator: SoftwareAuthenticator, challenge: str) -> dict[str, Any]:
    return authenticator.answer_authentication(challenge) | {
        "codeChallenge": CODE_CHALLENGE,
        "redirectUri": "myna://passkey",
        "state": "a&code=b",
    }


@pytest.fixture
def redirect_query(client: TestClient, authorization: dict[str, Any]) -> dict[str, list[str]]:
    url: str = client.post("/auth/passkey/authorize", json=authorization).json()["url"]
    return parse_qs(urlsplit(url).query)


def exchange_code(client: TestClient, query: dict[str, list[str]], verifier: str = CODE_VERIFIER) -> Response:
    return client.post("/auth/passkey/exchange", json={"code": query["code"][0], "codeVerifier": verifier})


def test_exchanged_credential_signs_in(
    client: TestClient, challenge: str, redirect_query: dict[str, list[str]]
) -> None:
    credential = exchange_code(client, redirect_query).json()

    response = client.post("/auth/passkey/verify", json={"challenge": challenge, "credential": credential})

    assert response.status_code == 200


def test_state_is_returned_as_one_parameter(redirect_query: dict[str, list[str]]) -> None:
    assert redirect_query["state"] == ["a&code=b"]


def test_code_is_single_use(client: TestClient, redirect_query: dict[str, list[str]]) -> None:
    exchange_code(client, redirect_query)

    assert exchange_code(client, redirect_query).json()["code"] == "invalid_authorization_code"


def test_code_requires_its_verifier(client: TestClient, redirect_query: dict[str, list[str]]) -> None:
    assert exchange_code(client, redirect_query, "x" * 43).json()["code"] == "invalid_authorization_code"


def test_unlisted_redirect_uri_is_rejected(client: TestClient, authorization: dict[str, Any]) -> None:
    body = authorization | {"redirectUri": "https://other.example.com"}

    assert client.post("/auth/passkey/authorize", json=body).status_code == 422


def test_page_does_not_render_its_query(client: TestClient) -> None:
    page = client.get("/auth/passkey/page", params={"state": "<script>"})

    assert page.text == client.get("/auth/passkey/page").text
    assert "script-src 'self'" in page.headers["Content-Security-Policy"]
