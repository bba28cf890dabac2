from datetime import UTC, date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from myna.schemas import ApiModel

MAX_OPERATION_COUNT = 500
MAX_CONTENT_ID_LENGTH = 200
MAX_INTEGER = 2**31 - 1
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

LessonStage = Literal["notStarted", "preview", "review", "consolidate", "mastered"]
CheckStage = Literal["preview", "consolidate"]
ContentId = Annotated[str, Field(pattern=r"^[A-Za-z0-9._-]+$", max_length=MAX_CONTENT_ID_LENGTH)]
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Timestamp = Annotated[AwareDatetime, Field(ge=EPOCH, lt=datetime(9000, 1, 1, tzinfo=UTC))]


class CardCheck(ApiModel):
    type: Literal["cardCheck"]
    lesson_id: ContentId
    card_id: ContentId
    stage: CheckStage
    checked_at: Timestamp


class LessonProgress(ApiModel):
    type: Literal["lessonProgress"]
    lesson_id: ContentId
    stage: LessonStage
    updated_at: Timestamp = Field(description="When the child last opened the lesson.")


class ReviewItem(ApiModel):
    type: Literal["reviewItem"]
    lesson_id: ContentId
    card_id: ContentId
    interval_days: int = Field(ge=1, le=30)
    due_at: Timestamp
    lapses: Count
    pass_count: Count
    reviewed_at: Timestamp | None = Field(description="Null until the first review.")


class StoryProgress(ApiModel):
    type: Literal["storyProgress"]
    story_id: ContentId
    step: int = Field(ge=1, le=6)
    last_position_ms: Count
    updated_at: Timestamp


class PracticeSession(ApiModel):
    type: Literal["practiceSession"]
    id: UUID
    local_date: date = Field(ge=EPOCH.date())
    duration_ms: Count
    mark_count: Count


ProgressRecord = CardCheck | LessonProgress | ReviewItem | StoryProgress | PracticeSession
TaggedRecord = Annotated[ProgressRecord, Field(discriminator="type")]


def discard_invalid_record(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Return None for an invalid record, so that it rejects its operation and not the whole request."""
    try:
        return validate(value)
    except ValidationError:
        return None


class SyncOperation(ApiModel):
    id: UUID
    record: Annotated[TaggedRecord | None, WrapValidator(discard_invalid_record)]


class SyncRequest(ApiModel):
    child_id: UUID
    cursor: Count = Field(description="The cursor of the previous response, or 0 for all records.")
    operations: list[SyncOperation] = Field(max_length=MAX_OPERATION_COUNT)


class SyncResponse(ApiModel):
    records: list[TaggedRecord] = Field(description="The merged records written since the request's cursor.")
    cursor: int
    has_more: bool = Field(description="Whether a request with the new cursor returns more records.")
    rejected_operation_ids: list[UUID] = Field(
        description="Operations with an invalid record, or with a new one past the child's record limit."
    )
