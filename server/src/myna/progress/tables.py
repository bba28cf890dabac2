"""Batch reads and writes of the record tables. Each method issues one SQL statement."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import CursorResult, bindparam, select, tuple_
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.database import Base
from myna.progress import models, schemas
from myna.progress.schemas import ProgressRecord

RecordKey = tuple[object, ...]
RecordsByKey = dict[RecordKey, ProgressRecord]
RecordsByRevision = dict[int, ProgressRecord]


class RecordTable:
    def __init__(self, record_type: str, schema: type[ProgressRecord], model: type[models.RecordRow]) -> None:
        self.record_type = record_type
        self._schema = schema
        table = Base.metadata.tables[model.__tablename__]
        key_columns = [column for column in table.primary_key if column.name != "child_id"]
        self._key_fields = [column.name for column in key_columns]

        own_rows = select(table).where(table.c.child_id == bindparam("child_id"))
        self._select_by_keys = own_rows.where(tuple_(*key_columns).in_(bindparam("keys")))
        self._select_changes = (
            own_rows.where(table.c.revision > bindparam("cursor"))
            .order_by(table.c.revision)
            .limit(bindparam("limit"))
        )
        statement = insert(table)
        self._upsert = statement.on_duplicate_key_update(
            {column.name: statement.inserted[column.name] for column in table.c if not column.primary_key}
        )

    def get_key(self, record: ProgressRecord) -> RecordKey:
        return tuple(getattr(record, field_name) for field_name in self._key_fields)

    def find_records(self, session: Session, child_id: UUID, keys: Collection[RecordKey]) -> RecordsByKey:
        rows = session.connection().execute(self._select_by_keys, {"child_id": child_id, "keys": list(keys)})
        return {self.get_key(record): record for record in self._parse_rows(rows).values()}

    def list_changes(self, session: Session, child_id: UUID, cursor: int, limit: int) -> RecordsByRevision:
        parameters = {"child_id": child_id, "cursor": cursor, "limit": limit}
        return self._parse_rows(session.connection().execute(self._select_changes, parameters))

    def upsert_records(self, session: Session, child_id: UUID, records: Mapping[int, ProgressRecord]) -> None:
        rows = [
            {"child_id": child_id, "revision": revision, **record.model_dump(exclude={"type"})}
            for revision, record in records.items()
        ]
        session.connection().execute(self._upsert, rows)

    def _parse_rows(self, rows: CursorResult[*tuple[object, ...]]) -> RecordsByRevision:
        return {
            row.revision: self._schema.model_validate(row._asdict() | {"type": self.record_type})
            for row in rows.all()
        }


RECORD_TABLES = (
    RecordTable("cardCheck", schemas.CardCheck, models.CardCheck),
    RecordTable("reviewItem", schemas.ReviewItem, models.ReviewItem),
    RecordTable("lessonProgress", schemas.LessonProgress, models.LessonProgress),
    RecordTable("storyProgress", schemas.StoryProgress, models.StoryProgress),
    RecordTable("practiceSession", schemas.PracticeSession, models.PracticeSession),
)
