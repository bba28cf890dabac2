import pytest
from fastapi.testclient import TestClient

from myna.passkeys.settings import get_passkey_settings
from tests.passkeys.authenticator import RP_ID, SoftwareAuthenticator


@pytest.fixture(autouse=True)
def configure_relying_party(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_passkey_settings(), "rp_id", RP_ID)


@pytest.fixture
def authenticator(signed_in_client: TestClient) -> SoftwareAuthenticator:
    """An authenticator whose passkey is registered to `account`."""
    authenticator = SoftwareAuthenticator()
    challenge = signed_in_client.post("/passkeys/challenges").json()["options"]["challenge"]
    body = {**authenticator.answer_registration(challenge), "name": "iPhone"}
    assert signed_in_client.post("/passkeys", json=body).status_code == 201
    return authenticator


@pytest.fixture
def challenge(client: TestClient) -> str:
    value: str = client.post("/auth/passkey/challenges").json()["options"]["challenge"]
    return value
