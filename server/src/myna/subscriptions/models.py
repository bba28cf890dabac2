from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base, get_current_time


class Receipt(Base):
    """A receipt that the app submitted, and the result of verifying it."""

    __tablename__ = "receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    payload: Mapped[str] = mapped_column(MEDIUMTEXT)
    status: Mapped[str] = mapped_column(String(20), index=True)
    rejection_reason: Mapped[str | None] = mapped_column(String(30))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Purchase(Base):
    """A verified store subscription. The primary key binds it to one account."""

    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(String(255, collation="utf8mb4_bin"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    receipt_payload: Mapped[str] = mapped_column(MEDIUMTEXT, deferred=True)
    product_id: Mapped[str] = mapped_column(String(100))
    status: Mapped[str] = mapped_column(String(20))
    has_included_trial: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
