"""Configuration that every process shares, read from `MYNA_*` environment variables."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 8
PLACEHOLDER_FRAGMENTS = ("changeme", "change-me", "change_me", "changethis", "placeholder", "your-secret")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MYNA_", hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_prefix: str = "myna"
    secret_key: SecretStr
    media_directory: Path
    log_level: Literal["info", "warning", "error"] = "info"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = "Myna <no-reply@localhost>"

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        is_placeholder = len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS or any(
            fragment in value.lower() for fragment in PLACEHOLDER_FRAGMENTS
        )
        if len(value) < MIN_SECRET_KEY_LENGTH or is_placeholder:
            raise ValueError(
                f"MYNA_SECRET_KEY must be a random string of at least {MIN_SECRET_KEY_LENGTH} characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


@cache
def get_settings() -> Settings:
    return Settings()
