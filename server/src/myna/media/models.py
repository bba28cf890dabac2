from datetime import datetime

from sqlalchemy import Index, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base
from myna.media.types import RenderStatus


class Render(Base):
    """Requested or finished work. A worker holds the row's lock while it renders."""

    __tablename__ = "renders"
    __table_args__ = (Index(None, "status", "enqueued_at"),)

    key: Mapped[str] = mapped_column(String(64), primary_key=True)
    kind: Mapped[str] = mapped_column(String(32))
    topic: Mapped[str | None] = mapped_column(String(120))
    queue: Mapped[str] = mapped_column(String(16))
    status: Mapped[RenderStatus] = mapped_column(String(16))
    attempt_count: Mapped[int]
    enqueued_at: Mapped[datetime]
    inputs: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    result: Mapped[str | None] = mapped_column(MEDIUMTEXT, deferred=True)
