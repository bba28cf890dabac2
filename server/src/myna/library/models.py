from datetime import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base


class ContentRecord(Base):
    """A row that `myna content load` owns. It is retired, never deleted, when its source is removed."""

    __abstract__ = True

    id: Mapped[str] = mapped_column(String(100), primary_key=True)
    content_hash: Mapped[str] = mapped_column(String(64))
    retired_at: Mapped[datetime | None]


class PublisherRecord(ContentRecord):
    __tablename__ = "publishers"

    name: Mapped[str] = mapped_column(String(120))
    translation: Mapped[str] = mapped_column(String(120))
    sort_order: Mapped[int]
    textbook_count: Mapped[int]


class TextbookRecord(ContentRecord):
    __tablename__ = "textbooks"

    publisher_id: Mapped[str] = mapped_column(ForeignKey("publishers.id"), index=True)
    title: Mapped[str] = mapped_column(String(120))
    grade: Mapped[int]
    term: Mapped[str] = mapped_column(String(4))
    start_grade: Mapped[str] = mapped_column(String(2))
    isbn: Mapped[str] = mapped_column(String(13), index=True)
    cover_url: Mapped[str] = mapped_column(String(120))
    lesson_count: Mapped[int]
    next_textbook_id: Mapped[str | None] = mapped_column(String(100))


class LessonRecord(ContentRecord):
    __tablename__ = "lessons"

    textbook_id: Mapped[str] = mapped_column(ForeignKey("textbooks.id"), index=True)
    unit_no: Mapped[int]
    unit_label: Mapped[str] = mapped_column(String(120))
    unit_title: Mapped[str] = mapped_column(String(120))
    unit_translation: Mapped[str | None] = mapped_column(String(120))
    title: Mapped[str] = mapped_column(String(120))
    translation: Mapped[str] = mapped_column(String(120))
    order: Mapped[int]
    image_url: Mapped[str] = mapped_column(String(120))
    card_count: Mapped[int]
    content_version: Mapped[str] = mapped_column(String(64))
    """Also the key of the lesson's render."""
    card_set_source: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    """CardSetSource JSON: the inputs of the lesson's render."""
    locked_card_set: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    """CardSet JSON without audio."""


class CardRecord(ContentRecord):
    """A card's identity and displayed text. The API serves cards from their lesson's CardSet."""

    __tablename__ = "cards"

    lesson_id: Mapped[str] = mapped_column(ForeignKey("lessons.id"), index=True)
    text: Mapped[str] = mapped_column(Text)


class GlossaryRecord(ContentRecord):
    __tablename__ = "glossary_entries"

    id: Mapped[str] = mapped_column(String(120, collation="utf8mb4_bin"), primary_key=True)
    """The headword."""
    meaning: Mapped[str] = mapped_column(String(120))
    image_url: Mapped[str | None] = mapped_column(String(120))


class PronunciationRecord(ContentRecord):
    __tablename__ = "pronunciations"

    id: Mapped[str] = mapped_column(String(120, collation="utf8mb4_bin"), primary_key=True)
    """The word."""
    phones: Mapped[str] = mapped_column(String(120))


class ContentLoad(Base):
    """One row, with the fingerprint of the last load's inputs. Its lock serializes concurrent loads."""

    __tablename__ = "content_loads"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    fingerprint: Mapped[str] = mapped_column(String(64))
