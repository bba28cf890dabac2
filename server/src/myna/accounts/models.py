from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from myna.database import Base, get_current_time


class Account(Base):
    """A parent's account. Every row that belongs to it is removed by `ON DELETE CASCADE`."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The default collation would equate addresses that differ only in accents.
    email: Mapped[str] = mapped_column(String(254, collation="utf8mb4_bin"), unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class AccountSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "account_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCode(Base):
    """The latest sign-in code sent to an address. Both values are keyed hashes."""

    __tablename__ = "email_codes"

    email_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    expires_at: Mapped[datetime]
