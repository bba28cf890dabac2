from typing import Literal

from alembic import context

from myna.database import UtcDateTime, create_database_engine
from myna.models import metadata


def render_item(item_type: str, item: object, autogenerate_context: object) -> str | Literal[False]:
    """Write `UtcDateTime` as its column type, so that migrations do not import application code."""
    return "mysql.DATETIME(fsp=6)" if isinstance(item, UtcDateTime) else False


# A migration of a large table can outlast any timeout.
engine = create_database_engine(timeout_seconds=None)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
