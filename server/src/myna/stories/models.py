from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base
from myna.library.models import ContentRecord

SORT_KEY_TYPE = String(70, collation="utf8mb4_bin")


class StoryBookRecord(ContentRecord):
    __tablename__ = "story_books"

    title: Mapped[str] = mapped_column(String(120))
    translation: Mapped[str] = mapped_column(String(120))
    collection: Mapped[str] = mapped_column(String(64))
    collection_title: Mapped[str] = mapped_column(String(120))
    collection_translation: Mapped[str] = mapped_column(String(120))
    sort_order: Mapped[int] = mapped_column(index=True)
    cover_url: Mapped[str] = mapped_column(String(120))
    short_story_count: Mapped[int]
    medium_story_count: Mapped[int]
    long_story_count: Mapped[int]


class StoryRecord(ContentRecord):
    __tablename__ = "stories"
    __table_args__ = (
        Index(None, "book_id", "sort_key"),
        Index(None, "level", "sort_key"),
        Index(None, "content_hash"),
    )

    book_id: Mapped[str] = mapped_column(ForeignKey("story_books.id"))
    sort_key: Mapped[str] = mapped_column(SORT_KEY_TYPE, index=True)
    """The book id and the position in that book, so that editing one book reorders no other."""
    title: Mapped[str] = mapped_column(String(120))
    translation: Mapped[str] = mapped_column(String(120))
    level: Mapped[str] = mapped_column(String(8))
    source: Mapped[str] = mapped_column(String(200))
    word_count: Mapped[int]
    image_url: Mapped[str] = mapped_column(String(120))
    thumbnail_url: Mapped[str] = mapped_column(String(120))
    render_inputs: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    """StoryInputs JSON. The load derives the remaining columns from it, so that a read need not parse it."""
    silent_clips: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    """ClipsResult JSON without audio."""
    female_narration_key: Mapped[str] = mapped_column(String(64))
    male_narration_key: Mapped[str] = mapped_column(String(64))
    clips_key: Mapped[str] = mapped_column(String(64))
    video_key: Mapped[str | None] = mapped_column(String(64))
    editor_video_url: Mapped[str | None] = mapped_column(String(120))


class StorySearchTerm(Base):
    """An inverted index. The primary key returns a term's stories in list order, so a page needs no sort."""

    __tablename__ = "story_search_terms"

    term: Mapped[str] = mapped_column(String(12, collation="utf8mb4_bin"), primary_key=True)
    sort_key: Mapped[str] = mapped_column(SORT_KEY_TYPE, primary_key=True)


class DailyPickRecord(Base):
    __tablename__ = "daily_picks"

    child_id: Mapped[UUID] = mapped_column(
        ForeignKey("child_profiles.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    story_id: Mapped[str] = mapped_column(ForeignKey("stories.id"), index=True)
