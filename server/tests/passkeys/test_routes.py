import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from webauthn.helpers import bytes_to_base64url

from myna.accounts.models import Account
from myna.passkeys.challenges import build_challenge_key
from myna.passkeys.settings import get_passkey_settings
from myna.redis_client import get_redis
from tests.passkeys.authenticator import USER_PRESENT, SoftwareAuthenticator

FINGERPRINT = ":".join(["AB"] * 32)


def sign_in(client: TestClient, authenticator: SoftwareAuthenticator, challenge: str) -> Response:
    return client.post("/auth/passkey/verify", json=authenticator.answer_authentication(challenge))


def test_passkey_signs_in(
    client: TestClient, account: Account, authenticator: SoftwareAuthenticator, challenge: str
) -> None:
    token = sign_in(client, authenticator, challenge).json()["token"]

    [passkey] = client.get("/passkeys", headers={"Authorization": f"Bearer {token}"}).json()
    assert passkey["name"] == "iPhone"
    assert passkey["lastUsedAt"] is not None


def test_challenge_is_single_use(
    client: TestClient, authenticator: SoftwareAuthenticator, challenge: str
) -> None:
    sign_in(client, authenticator, challenge)

    assert sign_in(client, authenticator, challenge).json()["code"] == "invalid_challenge"


def test_challenge_expires_within_five_minutes(challenge: str) -> None:
    assert 0 < get_redis().ttl(build_challenge_key(challenge)) <= 300


def test_another_private_key_is_rejected(
    client: TestClient, authenticator: SoftwareAuthenticator, challenge: str
) -> None:
    authenticator.private_key = SoftwareAuthenticator().private_key

    assert sign_in(client, authenticator, challenge).json()["code"] == "invalid_passkey"


def test_another_origin_is_rejected(
    client: TestClient, authenticator: SoftwareAuthenticator, challenge: str
) -> None:
    authenticator.origin = "https://other.example.com"

    assert sign_in(client, authenticator, challenge).json()["code"] == "invalid_passkey"


def test_user_verification_is_required(
    client: TestClient, authenticator: SoftwareAuthenticator, challenge: str
) -> None:
    authenticator.flags = USER_PRESENT

    assert sign_in(client, authenticator, challenge).json()["code"] == "invalid_passkey"


def test_android_origin_is_derived_from_the_fingerprint(
    client: TestClient, authenticator: SoftwareAuthenticator, challenge: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_passkey_settings(), "android_fingerprints", [FINGERPRINT])
    authenticator.origin = f"android:apk-key-hash:{bytes_to_base64url(bytes([0xAB] * 32))}"

    assert sign_in(client, authenticator, challenge).status_code == 200


def test_removed_passkey_cannot_sign_in(
    signed_in_client: TestClient, authenticator: SoftwareAuthenticator, challenge: str
) -> None:
    [passkey] = signed_in_client.get("/passkeys").json()
    signed_in_client.delete(f"/passkeys/{passkey['id']}")

    assert sign_in(signed_in_client, authenticator, challenge).json()["code"] == "invalid_passkey"


@pytest.mark.usefixtures("authenticator")
def test_another_account_cannot_remove_a_passkey(
    signed_in_client: TestClient, other_client: TestClient
) -> None:
    [passkey] = signed_in_client.get("/passkeys").json()

    assert other_client.delete(f"/passkeys/{passkey['id']}").status_code == 404


def test_registration_challenge_is_bound_to_its_account(
    signed_in_client: TestClient, other_client: TestClient
) -> None:
    challenge = signed_in_client.post("/passkeys/challenges").json()["options"]["challenge"]
    body = {**SoftwareAuthenticator().answer_registration(challenge), "name": "Pixel"}

    assert other_client.post("/passkeys", json=body).json()["code"] == "invalid_challenge"


def test_credential_registers_once(other_client: TestClient, authenticator: SoftwareAuthenticator) -> None:
    challenge = other_client.post("/passkeys/challenges").json()["options"]["challenge"]
    body = {**authenticator.answer_registration(challenge), "name": "Pixel"}

    assert other_client.post("/passkeys", json=body).json()["code"] == "invalid_passkey"


@pytest.mark.parametrize("member", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "AAAA", "oA", "e30"])
def test_malformed_credential_is_rejected(signed_in_client: TestClient, member: str, value: str) -> None:
    challenge = signed_in_client.post("/passkeys/challenges").json()["options"]["challenge"]
    body = {**SoftwareAuthenticator().answer_registration(challenge), "name": "Pixel"}
    body["credential"]["response"][member] = value

    assert signed_in_client.post("/passkeys", json=body).json()["code"] == "invalid_passkey"


def test_passkeys_are_unavailable_without_a_relying_party(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_passkey_settings(), "rp_id", None)

    assert client.post("/auth/passkey/challenges").json()["code"] == "passkeys_unavailable"


def test_apple_association_lists_the_app_ids(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_passkey_settings(), "ios_app_ids", ["TEAM.com.example.myna"])

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["TEAM.com.example.myna"]}}


def test_android_association_lists_the_fingerprints(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_passkey_settings(), "android_package", "com.example.myna")
    monkeypatch.setattr(get_passkey_settings(), "android_fingerprints", [FINGERPRINT])

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.myna",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }
