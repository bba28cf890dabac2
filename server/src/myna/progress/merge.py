"""Commutative, associative and idempotent merges. `app/domain/progress/merge.ts` has the same rules."""

from datetime import datetime
from typing import get_args

from myna.progress.schemas import (
    CardCheck,
    LessonProgress,
    LessonStage,
    PracticeSession,
    ProgressRecord,
    ReviewItem,
    StoryProgress,
)

LESSON_STAGES = get_args(LessonStage)
CHANGE_TIME_FIELDS = ("checked_at", "updated_at", "reviewed_at")


def clamp_change_time(record: ProgressRecord, now: datetime) -> ProgressRecord:
    """Limit the record's change time to `now`, so that a clock that runs ahead cannot win later merges."""
    change_times = {name: getattr(record, name, None) for name in CHANGE_TIME_FIELDS}
    return record.model_copy(update={name: now for name, time in change_times.items() if time and time > now})


def rank_review_schedule(item: ReviewItem) -> tuple[float, float, int]:
    """An unreviewed item ranks below any reviewed one, and below an unreviewed one created before it."""
    reviewed_at = item.reviewed_at.timestamp() if item.reviewed_at else -1
    return reviewed_at, -item.due_at.timestamp(), -item.interval_days


def merge_records(left: ProgressRecord, right: ProgressRecord) -> ProgressRecord:
    """Merge two versions of one record."""
    match left, right:
        case CardCheck(), CardCheck():
            return min(left, right, key=lambda check: check.checked_at)
        case LessonProgress(), LessonProgress():
            return merge_lesson_progress(left, right)
        case ReviewItem(), ReviewItem():
            return merge_review_items(left, right)
        case StoryProgress(), StoryProgress():
            return merge_story_progress(left, right)
        case PracticeSession(), PracticeSession():
            return merge_practice_sessions(left, right)
    raise TypeError(f"Cannot merge left.type={left.type} with right.type={right.type}")


def merge_lesson_progress(left: LessonProgress, right: LessonProgress) -> LessonProgress:
    stage = max(left.stage, right.stage, key=LESSON_STAGES.index)
    return left.model_copy(update={"stage": stage, "updated_at": max(left.updated_at, right.updated_at)})


def merge_review_items(left: ReviewItem, right: ReviewItem) -> ReviewItem:
    latest = max(left, right, key=rank_review_schedule)
    counts = {"lapses": max(left.lapses, right.lapses), "pass_count": max(left.pass_count, right.pass_count)}
    return latest.model_copy(update=counts)


def merge_story_progress(left: StoryProgress, right: StoryProgress) -> StoryProgress:
    latest = max(left, right, key=lambda story: (story.updated_at, story.last_position_ms))
    return latest.model_copy(update={"step": max(left.step, right.step)})


def merge_practice_sessions(left: PracticeSession, right: PracticeSession) -> PracticeSession:
    duration_ms = max(left.duration_ms, right.duration_ms)
    mark_count = max(left.mark_count, right.mark_count)
    return left.model_copy(update={"duration_ms": duration_ms, "mark_count": mark_count})
