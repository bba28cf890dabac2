from functools import cache
from typing import Annotated

from pydantic import StringConstraints
from pydantic_settings import BaseSettings, SettingsConfigDict
from webauthn.helpers import bytes_to_base64url

from myna.passkeys.errors import PasskeysUnavailableError

CertificateFingerprint = Annotated[str, StringConstraints(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class PasskeySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MYNA_PASSKEY_")

    rp_id: str | None = None
    origins: list[str] = []
    redirect_uris: list[str] = ["myna://passkey"]
    ios_app_ids: list[str] = []
    android_package: str | None = None
    android_fingerprints: list[CertificateFingerprint] = []

    def require_rp_id(self) -> str:
        if self.rp_id is None:
            raise PasskeysUnavailableError
        return self.rp_id

    def list_expected_origins(self) -> list[str]:
        """iOS and the passkey page report the HTTPS origin; Android reports its signing certificate."""
        android_origins = [
            f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
            for fingerprint in self.android_fingerprints
        ]
        return [f"https://{self.require_rp_id()}", *android_origins, *self.origins]


@cache
def get_passkey_settings() -> PasskeySettings:
    return PasskeySettings()
