"""Makes a table match the content with a few bulk statements."""

import hashlib
import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import select, text, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.database import get_current_time, open_session
from myna.library.models import ContentRecord

Row = Mapping[str, object]


@dataclass(frozen=True)
class TableChanges:
    table_name: str
    added_ids: list[str]
    """Includes retired rows that are back in the content."""
    updated_ids: list[str]
    retired_ids: list[str]


def sync_table(session: Session, model: type[ContentRecord], rows: Sequence[Row]) -> TableChanges:
    """Write the new and changed `rows`, and retire the table's other rows. Values are JSON-serializable."""
    current_rows = session.execute(select(model.id, model.content_hash).where(model.retired_at.is_(None)))
    stored_hashes = dict(current_rows.all())
    hashes = {str(row["id"]): _hash_row(row) for row in rows}
    changed_rows = {
        row_id: {**row, "content_hash": content_hash, "retired_at": None}
        for row, (row_id, content_hash) in zip(rows, hashes.items(), strict=True)
        if stored_hashes.get(row_id) != content_hash
    }
    if values := list(changed_rows.values()):
        statement = insert(model)
        new_values = {name: statement.inserted[name] for name in values[0] if name != "id"}
        session.connection().execute(statement.on_duplicate_key_update(new_values), values)

    if retired_ids := sorted(stored_hashes.keys() - hashes.keys()):
        retirement = update(model).where(model.id.in_(retired_ids)).values(retired_at=get_current_time())
        session.connection().execute(retirement)
    return TableChanges(
        table_name=model.__tablename__,
        added_ids=[row_id for row_id in changed_rows if row_id not in stored_hashes],
        updated_ids=[row_id for row_id in changed_rows if row_id in stored_hashes],
        retired_ids=retired_ids,
    )


def update_statistics(changes: Sequence[TableChanges]) -> None:
    """Refresh the optimizer's statistics after bulk inserts. Call it after the load has committed."""
    if table_names := [table.table_name for table in changes if table.added_ids]:
        with open_session() as session:
            session.execute(text(f"ANALYZE TABLE {', '.join(table_names)}"))


def _hash_row(row: Row) -> str:
    return hashlib.sha256(json.dumps(row, sort_keys=True).encode()).hexdigest()
