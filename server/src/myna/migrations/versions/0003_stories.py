"""Create the stories tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"

ID_TYPE = sa.String(100)
SORT_KEY_TYPE = sa.String(70, collation="utf8mb4_bin")


def create_titled_table(name: str, *columns: sa.Column[Any] | sa.Index) -> None:
    op.create_table(
        name,
        sa.Column("id", ID_TYPE, primary_key=True),
        sa.Column("content_hash", sa.String(64), nullable=False),
        sa.Column("retired_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("title", sa.String(120), nullable=False),
        sa.Column("translation", sa.String(120), nullable=False),
        *columns,
    )


def upgrade() -> None:
    create_titled_table(
        "story_books",
        sa.Column("collection", sa.String(64), nullable=False),
        sa.Column("collection_title", sa.String(120), nullable=False),
        sa.Column("collection_translation", sa.String(120), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False, index=True),
        sa.Column("cover_url", sa.String(120), nullable=False),
        sa.Column("short_story_count", sa.Integer(), nullable=False),
        sa.Column("medium_story_count", sa.Integer(), nullable=False),
        sa.Column("long_story_count", sa.Integer(), nullable=False),
    )
    create_titled_table(
        "stories",
        sa.Column("book_id", ID_TYPE, sa.ForeignKey("story_books.id"), nullable=False),
        sa.Column("sort_key", SORT_KEY_TYPE, nullable=False, index=True),
        sa.Column("level", sa.String(8), nullable=False),
        sa.Column("source", sa.String(200), nullable=False),
        sa.Column("word_count", sa.Integer(), nullable=False),
        sa.Column("image_url", sa.String(120), nullable=False),
        sa.Column("thumbnail_url", sa.String(120), nullable=False),
        sa.Column("render_inputs", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("silent_clips", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("female_narration_key", sa.String(64), nullable=False),
        sa.Column("male_narration_key", sa.String(64), nullable=False),
        sa.Column("clips_key", sa.String(64), nullable=False),
        sa.Column("video_key", sa.String(64), nullable=True),
        sa.Column("editor_video_url", sa.String(120), nullable=True),
        sa.Index("ix_stories_content_hash", "content_hash"),
        sa.Index("ix_stories_book_id_sort_key", "book_id", "sort_key"),
        sa.Index("ix_stories_level_sort_key", "level", "sort_key"),
    )
    op.create_table(
        "story_search_terms",
        sa.Column("term", sa.String(12, collation="utf8mb4_bin"), primary_key=True),
        sa.Column("sort_key", SORT_KEY_TYPE, primary_key=True),
    )
    op.create_table(
        "daily_picks",
        sa.Column(
            "child_id",
            sa.Uuid(native_uuid=False),
            sa.ForeignKey("child_profiles.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("local_date", sa.Date(), primary_key=True),
        sa.Column("story_id", ID_TYPE, sa.ForeignKey("stories.id"), nullable=False, index=True),
    )


def downgrade() -> None:
    for name in ("daily_picks", "story_search_terms", "stories", "story_books"):
        op.drop_table(name)
