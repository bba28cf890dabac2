"""Create the account, child, subscription and feedback tables."""

from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None

UUID_TYPE = sa.Uuid(native_uuid=False)


def create_time_column(name: str, *, nullable: bool = False, index: bool = False) -> sa.Column[datetime]:
    return sa.Column(name, mysql.DATETIME(fsp=6), nullable=nullable, index=index)


def create_account_column() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("accounts.id", ondelete="CASCADE")
    return sa.Column("account_id", UUID_TYPE, foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("email", sa.String(254, collation="utf8mb4_bin"), nullable=False, unique=True),
        create_time_column("created_at"),
    )
    op.create_table(
        "account_sessions",
        sa.Column("id", UUID_TYPE, primary_key=True),
        create_account_column(),
        create_time_column("expires_at", index=True),
    )
    op.create_table(
        "email_codes",
        sa.Column("email_hash", sa.String(64), primary_key=True),
        sa.Column("code_hash", sa.String(64), nullable=False),
        create_time_column("expires_at"),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", UUID_TYPE, primary_key=True),
        create_account_column(),
        sa.Column("credential_id", sa.VARBINARY(1023), nullable=False, unique=True),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(60), nullable=False),
        create_time_column("created_at"),
        create_time_column("last_used_at", nullable=True),
    )
    op.create_table(
        "child_profiles",
        sa.Column("id", UUID_TYPE, primary_key=True),
        create_account_column(),
        sa.Column("nickname", sa.String(12), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=False),
        sa.Column("avatar", sa.String(20), nullable=False),
        sa.Column("textbook_id", sa.String(100), nullable=True),
        create_time_column("created_at"),
    )
    op.create_table(
        "receipts",
        sa.Column("id", UUID_TYPE, primary_key=True),
        create_account_column(),
        sa.Column("payload", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("status", sa.String(20), nullable=False, index=True),
        sa.Column("rejection_reason", sa.String(30), nullable=True),
        create_time_column("created_at"),
    )
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.String(255, collation="utf8mb4_bin"), primary_key=True),
        create_account_column(),
        sa.Column("receipt_payload", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("product_id", sa.String(100), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("has_included_trial", sa.Boolean(), nullable=False),
        create_time_column("expires_at"),
        create_time_column("next_check_at", nullable=True, index=True),
    )
    op.create_table(
        "feedback",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("category", sa.String(20), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("reply_email", sa.String(254), nullable=True),
        sa.Column("app_version", sa.String(60), nullable=False),
        create_time_column("created_at", index=True),
    )


def downgrade() -> None:
    for table_name in (
        "feedback",
        "purchases",
        "receipts",
        "child_profiles",
        "passkeys",
        "email_codes",
        "account_sessions",
        "accounts",
    ):
        op.drop_table(table_name)
