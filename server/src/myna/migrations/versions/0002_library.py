"""Create the library and render tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"

ID_TYPE = sa.String(100)
WORD_TYPE = sa.String(120, collation="utf8mb4_bin")


def create_content_table(name: str, *columns: sa.Column[Any], id_type: sa.String = ID_TYPE) -> None:
    op.create_table(
        name,
        sa.Column("id", id_type, primary_key=True),
        sa.Column("content_hash", sa.String(64), nullable=False),
        sa.Column("retired_at", mysql.DATETIME(fsp=6), nullable=True),
        *columns,
    )


def upgrade() -> None:
    create_content_table(
        "publishers",
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("translation", sa.String(120), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("textbook_count", sa.Integer(), nullable=False),
    )
    create_content_table(
        "textbooks",
        sa.Column("publisher_id", ID_TYPE, sa.ForeignKey("publishers.id"), nullable=False, index=True),
        sa.Column("title", sa.String(120), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=False),
        sa.Column("term", sa.String(4), nullable=False),
        sa.Column("start_grade", sa.String(2), nullable=False),
        sa.Column("isbn", sa.String(13), nullable=False, index=True),
        sa.Column("cover_url", sa.String(120), nullable=False),
        sa.Column("lesson_count", sa.Integer(), nullable=False),
        sa.Column("next_textbook_id", ID_TYPE, nullable=True),
    )
    create_content_table(
        "lessons",
        sa.Column("textbook_id", ID_TYPE, sa.ForeignKey("textbooks.id"), nullable=False, index=True),
        sa.Column("unit_no", sa.Integer(), nullable=False),
        sa.Column("unit_label", sa.String(120), nullable=False),
        sa.Column("unit_title", sa.String(120), nullable=False),
        sa.Column("unit_translation", sa.String(120)),
        sa.Column("title", sa.String(120), nullable=False),
        sa.Column("translation", sa.String(120), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("image_url", sa.String(120), nullable=False),
        sa.Column("card_count", sa.Integer(), nullable=False),
        sa.Column("content_version", sa.String(64), nullable=False),
        sa.Column("card_set_source", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("locked_card_set", mysql.MEDIUMTEXT(), nullable=False),
    )
    create_content_table(
        "cards",
        sa.Column("lesson_id", ID_TYPE, sa.ForeignKey("lessons.id"), nullable=False, index=True),
        sa.Column("text", sa.Text(), nullable=False),
    )
    create_content_table(
        "glossary_entries",
        sa.Column("meaning", sa.String(120), nullable=False),
        sa.Column("image_url", sa.String(120), nullable=True),
        id_type=WORD_TYPE,
    )
    create_content_table(
        "pronunciations", sa.Column("phones", sa.String(120), nullable=False), id_type=WORD_TYPE
    )
    op.create_table(
        "content_loads",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("fingerprint", sa.String(64), nullable=False),
    )
    op.create_table(
        "renders",
        sa.Column("key", sa.String(64), primary_key=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("topic", sa.String(120), nullable=True),
        sa.Column("queue", sa.String(16), nullable=False),
        sa.Column("status", sa.String(16), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("inputs", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("result", mysql.MEDIUMTEXT(), nullable=True),
        sa.Index("ix_renders_status_enqueued_at", "status", "enqueued_at"),
    )


def downgrade() -> None:
    for table_name in (
        "renders",
        "content_loads",
        "pronunciations",
        "glossary_entries",
        "cards",
        "lessons",
        "textbooks",
        "publishers",
    ):
        op.drop_table(table_name)
