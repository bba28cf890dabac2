"""Catalogue reads. Each is one statement, because the load precomputes counts and card sets."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from myna.errors import NotFoundError
from myna.library.models import LessonRecord, PublisherRecord, TextbookRecord
from myna.library.schemas import Lesson, Publisher, Textbook
from myna.media.models import Render
from myna.media.renders import RenderJob, request_renders
from myna.media.types import RenderStatus
from myna.worker import BULK_QUEUE, INTERACTIVE_QUEUE

LESSON_RENDER_KIND = "lesson"

_PUBLISHERS = (
    select(*(getattr(PublisherRecord, name) for name in Publisher.model_fields))
    .where(PublisherRecord.retired_at.is_(None))
    .order_by(PublisherRecord.sort_order)
)
# Descending order puts the term "up" before "down".
_TEXTBOOKS = (
    select(*(getattr(TextbookRecord, name) for name in Textbook.model_fields))
    .where(TextbookRecord.retired_at.is_(None))
    .order_by(TextbookRecord.grade, TextbookRecord.term.desc(), TextbookRecord.id)
)
_LESSONS = (
    select(*(getattr(LessonRecord, name) for name in Lesson.model_fields))
    .where(LessonRecord.retired_at.is_(None))
    .order_by(LessonRecord.order)
)


def list_publishers(session: Session) -> list[Publisher]:
    return [Publisher.model_validate(row._asdict()) for row in session.execute(_PUBLISHERS)]


def list_textbooks(session: Session, publisher_id: str | None, grade: int | None) -> list[Textbook]:
    conditions = []
    if publisher_id is not None:
        conditions.append(TextbookRecord.publisher_id == publisher_id)
    if grade is not None:
        conditions.append(TextbookRecord.grade == grade)
    return _select_textbooks(session, *conditions)


def find_textbooks_by_isbn(session: Session, isbn: str) -> list[Textbook]:
    return _select_textbooks(session, TextbookRecord.isbn == isbn)


def get_textbook(session: Session, textbook_id: str) -> Textbook:
    if textbooks := _select_textbooks(session, TextbookRecord.id == textbook_id):
        return textbooks[0]
    raise NotFoundError(f"No textbook has the id {textbook_id!r}.")


def list_lessons(session: Session, textbook_id: str) -> list[Lesson]:
    # Every textbook has a lesson, so an empty result means an unknown or retired textbook.
    if lessons := _select_lessons(session, LessonRecord.textbook_id == textbook_id):
        return lessons
    raise NotFoundError(f"No textbook has the id {textbook_id!r}.")


def get_lesson(session: Session, lesson_id: str) -> Lesson:
    if lessons := _select_lessons(session, LessonRecord.id == lesson_id):
        return lessons[0]
    raise NotFoundError(f"No lesson has the id {lesson_id!r}.")


def get_card_set_json(session: Session, lesson_id: str, has_access: bool) -> str:
    """Return the lesson's CardSet as stored JSON, which avoids parsing and serializing its clips again."""
    row = session.execute(
        select(LessonRecord.locked_card_set, Render.status, Render.result)
        .outerjoin(Render, Render.key == LessonRecord.content_version)
        .where(LessonRecord.id == lesson_id, LessonRecord.retired_at.is_(None))
    ).first()
    if row is None:
        raise NotFoundError(f"No lesson has the id {lesson_id!r}.")
    locked_card_set, render_status, rendered_card_set = row
    if not has_access:
        return locked_card_set
    if rendered_card_set is not None:
        return rendered_card_set
    # Card text cannot match: a quotation mark inside a JSON string is escaped.
    return locked_card_set.replace('"mediaStatus":"locked"', f'"mediaStatus":"{render_status or "pending"}"')


def request_lesson_render(session: Session, lesson_id: str) -> RenderStatus:
    if jobs := list_lesson_render_jobs(session, LessonRecord.id == lesson_id):
        return request_renders(session, jobs, INTERACTIVE_QUEUE)
    raise NotFoundError(f"No lesson has the id {lesson_id!r}.")


def request_textbook_render(session: Session, textbook_id: str) -> RenderStatus:
    if jobs := list_lesson_render_jobs(session, LessonRecord.textbook_id == textbook_id):
        return request_renders(session, jobs, BULK_QUEUE)
    raise NotFoundError(f"No textbook has the id {textbook_id!r}.")


def list_lesson_render_jobs(session: Session, *conditions: ColumnElement[bool]) -> list[RenderJob]:
    rows = session.execute(
        select(LessonRecord.id, LessonRecord.content_version, LessonRecord.card_set_source)
        .where(LessonRecord.retired_at.is_(None), *conditions)
        .order_by(LessonRecord.textbook_id, LessonRecord.order)
    )
    return [
        RenderJob(kind=LESSON_RENDER_KIND, key=version, topic=f"lesson:{lesson_id}", inputs=source)
        for lesson_id, version, source in rows
    ]


def _select_textbooks(session: Session, *conditions: ColumnElement[bool]) -> list[Textbook]:
    return [Textbook.model_validate(row._asdict()) for row in session.execute(_TEXTBOOKS.where(*conditions))]


def _select_lessons(session: Session, condition: ColumnElement[bool]) -> list[Lesson]:
    return [Lesson.model_validate(row._asdict()) for row in session.execute(_LESSONS.where(condition))]
