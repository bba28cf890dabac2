from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from myna.schemas import ApiModel


class Avatar(StrEnum):
    PANDA = "panda"
    FOX = "fox"
    RABBIT = "rabbit"
    TIGER = "tiger"
    CAT = "cat"
    KOALA = "koala"
    FROG = "frog"
    UNICORN = "unicorn"


Nickname = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=12, pattern=r"^[^\x00-\x1f\x7f]*$")
]
Grade = Annotated[int, Field(ge=1, le=6, strict=True)]
TextbookId = Annotated[str, StringConstraints(min_length=1, max_length=100)]


class ChildCreation(ApiModel):
    nickname: Nickname
    grade: Grade
    avatar: Avatar = Avatar.PANDA


class ChildUpdate(ApiModel):
    """Fields that are omitted or null keep their values."""

    nickname: Nickname | None = None
    grade: Grade | None = None
    avatar: Avatar | None = None
    textbook_id: TextbookId | None = None


class Child(ApiModel):
    id: UUID
    nickname: str
    grade: int
    avatar: Avatar
    textbook_id: str | None
    created_at: datetime
