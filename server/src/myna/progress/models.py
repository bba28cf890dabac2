from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from myna.database import Base
from myna.progress.schemas import MAX_CONTENT_ID_LENGTH, CheckStage, LessonStage

ChildKey = Annotated[
    UUID, mapped_column(ForeignKey("child_profiles.id", ondelete="CASCADE"), primary_key=True, sort_order=-1)
]
# Not foreign keys: progress outlives a retired card, lesson or story.
ContentKey = Annotated[
    str, mapped_column(String(MAX_CONTENT_ID_LENGTH, collation="utf8mb4_bin"), primary_key=True)
]


class ProgressRevision(Base):
    """The last revision assigned to a record of the child, and the number of the child's records."""

    __tablename__ = "progress_revisions"

    child_id: Mapped[ChildKey]
    revision: Mapped[int]
    record_count: Mapped[int]


class AppliedOperation(Base):
    __tablename__ = "applied_operations"

    child_id: Mapped[ChildKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(index=True)


class RecordRow(Base):
    """Base of the record tables. Each write takes the child's next revision, which is the sync cursor."""

    __abstract__ = True

    child_id: Mapped[ChildKey]
    revision: Mapped[int]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (Index(None, "child_id", "revision"),)


class CardCheck(RecordRow):
    __tablename__ = "card_checks"

    lesson_id: Mapped[ContentKey]
    card_id: Mapped[ContentKey]
    stage: Mapped[CheckStage] = mapped_column(String(20), primary_key=True)
    checked_at: Mapped[datetime]


class LessonProgress(RecordRow):
    __tablename__ = "lesson_progress"

    lesson_id: Mapped[ContentKey]
    stage: Mapped[LessonStage] = mapped_column(String(20))
    updated_at: Mapped[datetime]


class ReviewItem(RecordRow):
    __tablename__ = "review_items"

    lesson_id: Mapped[ContentKey]
    card_id: Mapped[ContentKey]
    interval_days: Mapped[int]
    due_at: Mapped[datetime]
    lapses: Mapped[int]
    pass_count: Mapped[int]
    reviewed_at: Mapped[datetime | None]


class StoryProgress(RecordRow):
    __tablename__ = "story_progress"

    story_id: Mapped[ContentKey]
    step: Mapped[int]
    last_position_ms: Mapped[int]
    updated_at: Mapped[datetime]


class PracticeSession(RecordRow):
    __tablename__ = "practice_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    local_date: Mapped[date]
    duration_ms: Mapped[int]
    mark_count: Mapped[int]
