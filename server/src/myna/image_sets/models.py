from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column, relationship

from myna.database import Base
from myna.image_sets.types import ImageSetError, ImageSetStatus, PageStatus
from myna.media.types import RenderStatus


class ImageSetRecord(Base):
    """Has no account, child or secret, by design. Lock this row before changing it or its pages."""

    __tablename__ = "image_sets"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[ImageSetStatus] = mapped_column(String(10), index=True)
    error: Mapped[ImageSetError | None] = mapped_column(String(20))
    created_at: Mapped[datetime] = mapped_column(index=True)
    started_at: Mapped[datetime]
    """When recognition, or later the audio render, was last requested."""
    title: Mapped[str | None] = mapped_column(String(120))
    matched_lesson_id: Mapped[str | None] = mapped_column(String(100))
    cards: Mapped[str] = mapped_column(MEDIUMTEXT)
    """JSON: a list of ImageSetCard."""
    media_status: Mapped[RenderStatus | None] = mapped_column(String(10), index=True)
    card_set: Mapped[str | None] = mapped_column(MEDIUMTEXT)
    """CardSet JSON with audio, when `media_status` is ready."""

    pages: Mapped[list["PageRecord"]] = relationship(
        order_by="PageRecord.page_index", cascade="all, delete-orphan", passive_deletes=True
    )


class PageRecord(Base):
    __tablename__ = "image_set_pages"

    image_set_id: Mapped[UUID] = mapped_column(
        ForeignKey("image_sets.id", ondelete="CASCADE"), primary_key=True
    )
    page_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    status: Mapped[PageStatus] = mapped_column(String(10), default="pending")
    title: Mapped[str | None] = mapped_column(String(120))
    cards: Mapped[str] = mapped_column(MEDIUMTEXT, default="[]")
    """JSON: a list of CardInput, as recognized."""
