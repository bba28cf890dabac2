from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from myna.accounts.schemas import EmailAddress
from myna.schemas import ApiModel


class FeedbackCategory(StrEnum):
    PROBLEM = "problem"
    CONTENT = "content"
    IDEA = "idea"


class FeedbackSubmission(ApiModel):
    id: UUID = Field(description="Chosen by the app, so that a repeated request stores the message once.")
    category: FeedbackCategory
    message: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
    reply_email: EmailAddress | None = None
    app_version: Annotated[str, StringConstraints(max_length=60)]
