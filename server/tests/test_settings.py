import pytest
from pydantic import ValidationError

from myna.settings import Settings


@pytest.mark.parametrize("secret_key", ["", "too-short", "x" * 64, "changeme-0123456789abcdefghijklmnopq"])
def test_weak_secret_key_is_refused(monkeypatch: pytest.MonkeyPatch, secret_key: str) -> None:
    monkeypatch.setenv("MYNA_SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="MYNA_SECRET_KEY must be a random string"):
        Settings()


def test_missing_secret_key_is_refused(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("MYNA_SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()
