import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from myna.schemas import ApiModel

MAX_EMAIL_LENGTH = 254


def normalize_typed_text(value: object) -> object:
    """Convert the full-width characters of a Chinese keyboard to ASCII, and remove whitespace."""
    return "".join(unicodedata.normalize("NFKC", value).split()) if isinstance(value, str) else value


def normalize_email(value: object) -> object:
    return unicodedata.normalize("NFKC", value).strip().lower() if isinstance(value, str) else value


def require_ascii(email: str) -> str:
    if not email.isascii():
        raise ValueError("the address must contain only ASCII characters")
    return email


EmailAddress = Annotated[
    EmailStr,
    Field(max_length=MAX_EMAIL_LENGTH),
    BeforeValidator(normalize_email),
    AfterValidator(require_ascii),
]
SignInCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_typed_text)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: SignInCode


class AccountResponse(ApiModel):
    id: UUID
    email: str


class SignInResponse(ApiModel):
    token: str
    account: AccountResponse
