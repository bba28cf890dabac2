from datetime import datetime
from uuid import UUID

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base, get_current_time


class Feedback(Base):
    """A parent's message. It has no account id, so it is not linked to an identity."""

    __tablename__ = "feedback"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[str] = mapped_column(String(20))
    message: Mapped[str] = mapped_column(Text)
    reply_email: Mapped[str | None] = mapped_column(String(254))
    app_version: Mapped[str] = mapped_column(String(60))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
