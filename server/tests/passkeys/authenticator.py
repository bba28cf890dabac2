import hashlib
import json
import secrets
from typing import Any

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

RP_ID = "myna.example.com"
USER_PRESENT = 0x01
USER_VERIFIED = 0x04
ATTESTED_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """Produces real ES256 WebAuthn responses for one credential."""

    def __init__(self) -> None:
        self.origin = f"https://{RP_ID}"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def answer_registration(self, challenge: str) -> dict[str, Any]:
        point = self.private_key.public_key().public_numbers()
        cose_key = encode_cbor({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
        credential_data = bytes(16) + len(self.credential_id).to_bytes(2) + self.credential_id + cose_key
        authenticator_data = self._build_authenticator_data(ATTESTED_CREDENTIAL_DATA) + credential_data
        return self._build_answer(
            challenge,
            clientDataJSON=self._build_client_data("webauthn.create", challenge),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": authenticator_data}),
        )

    def answer_authentication(self, challenge: str) -> dict[str, Any]:
        client_data = self._build_client_data("webauthn.get", challenge)
        authenticator_data = self._build_authenticator_data(0)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._build_answer(
            challenge,
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _build_client_data(self, ceremony: str, challenge: str) -> bytes:
        return json.dumps({"type": ceremony, "challenge": challenge, "origin": self.origin}).encode()

    def _build_authenticator_data(self, extra_flags: int) -> bytes:
        return hashlib.sha256(RP_ID.encode()).digest() + bytes([self.flags | extra_flags]) + bytes(4)

    def _build_answer(self, challenge: str, **response: bytes) -> dict[str, Any]:
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "challenge": challenge,
            "credential": {
                "id": credential_id,
                "rawId": credential_id,
                "type": "public-key",
                "response": {name: bytes_to_base64url(value) for name, value in response.items()},
            },
        }
