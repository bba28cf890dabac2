"""Create the progress tables."""

from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0004"
down_revision = "0003"

UUID_TYPE = sa.Uuid(native_uuid=False)


def create_child_key() -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("child_profiles.id", ondelete="CASCADE")
    return sa.Column("child_id", UUID_TYPE, foreign_key, primary_key=True)


def create_content_key(name: str) -> sa.Column[str]:
    return sa.Column(name, sa.String(200, collation="utf8mb4_bin"), primary_key=True)


def create_integer_column(name: str) -> sa.Column[int]:
    return sa.Column(name, sa.Integer(), nullable=False)


def create_time_column(name: str, *, nullable: bool = False, index: bool = False) -> sa.Column[datetime]:
    return sa.Column(name, mysql.DATETIME(fsp=6), nullable=nullable, index=index)


def create_record_table(name: str, *columns: sa.Column[Any]) -> None:
    revision_index = sa.Index(f"ix_{name}_child_id_revision", "child_id", "revision")
    op.create_table(name, create_child_key(), *columns, create_integer_column("revision"), revision_index)


def upgrade() -> None:
    op.create_table(
        "progress_revisions",
        create_child_key(),
        create_integer_column("revision"),
        create_integer_column("record_count"),
    )
    op.create_table(
        "applied_operations",
        create_child_key(),
        sa.Column("id", UUID_TYPE, primary_key=True),
        create_time_column("applied_at", index=True),
    )
    create_record_table(
        "card_checks",
        create_content_key("lesson_id"),
        create_content_key("card_id"),
        sa.Column("stage", sa.String(20), primary_key=True),
        create_time_column("checked_at"),
    )
    create_record_table(
        "lesson_progress",
        create_content_key("lesson_id"),
        sa.Column("stage", sa.String(20), nullable=False),
        create_time_column("updated_at"),
    )
    create_record_table(
        "review_items",
        create_content_key("lesson_id"),
        create_content_key("card_id"),
        create_integer_column("interval_days"),
        create_time_column("due_at"),
        create_integer_column("lapses"),
        create_integer_column("pass_count"),
        create_time_column("reviewed_at", nullable=True),
    )
    create_record_table(
        "story_progress",
        create_content_key("story_id"),
        create_integer_column("step"),
        create_integer_column("last_position_ms"),
        create_time_column("updated_at"),
    )
    create_record_table(
        "practice_sessions",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        create_integer_column("duration_ms"),
        create_integer_column("mark_count"),
    )


def downgrade() -> None:
    op.drop_table("practice_sessions")
    op.drop_table("story_progress")
    op.drop_table("review_items")
    op.drop_table("lesson_progress")
    op.drop_table("card_checks")
    op.drop_table("applied_operations")
    op.drop_table("progress_revisions")
