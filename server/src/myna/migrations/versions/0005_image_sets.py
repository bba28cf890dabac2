"""Create the image set tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0005"
down_revision = "0004"

UUID_TYPE = sa.Uuid(native_uuid=False)


def upgrade() -> None:
    op.create_table(
        "image_sets",
        sa.Column("id", UUID_TYPE, primary_key=True),
        sa.Column("status", sa.String(10), nullable=False, index=True),
        sa.Column("error", sa.String(20)),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False, index=True),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("title", sa.String(120)),
        sa.Column("matched_lesson_id", sa.String(100)),
        sa.Column("cards", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("media_status", sa.String(10), index=True),
        sa.Column("card_set", mysql.MEDIUMTEXT()),
    )
    op.create_table(
        "image_set_pages",
        sa.Column(
            "image_set_id", UUID_TYPE, sa.ForeignKey("image_sets.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("page_index", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("status", sa.String(10), nullable=False),
        sa.Column("title", sa.String(120)),
        sa.Column("cards", mysql.MEDIUMTEXT(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("image_set_pages")
    op.drop_table("image_sets")
