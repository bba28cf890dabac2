from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base, get_current_time


class ChildProfile(Base):
    __tablename__ = "child_profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    nickname: Mapped[str] = mapped_column(String(12))
    grade: Mapped[int]
    avatar: Mapped[str] = mapped_column(String(20))
    # Not a foreign key: content loads are independent of accounts.
    textbook_id: Mapped[str | None] = mapped_column(String(100))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
