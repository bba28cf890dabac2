"""Batch reads and writes of the record tables. Each method issues one SQL statement."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, Table, select, tuple_
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.database import Base
from myna.progress import models, schemas
from myna.progress.schemas import ProgressRecord

RecordKey = tuple[object, ...]
RecordsByRevision = dict[int, ProgressRecord]


@dataclass(frozen=True)
class RecordTable:
    record_type: str
    schema: type[ProgressRecord]
    model: type[models.RecordRow]
    key_fields: tuple[str, ...]

    @property
    def table(self) -> Table:
        return Base.metadata.tables[self.model.__tablename__]

    def get_key(self, record: ProgressRecord) -> RecordKey:
        return tuple(getattr(record, field_name) for field_name in self.key_fields)

    def find_records(
        self, session: Session, child_id: UUID, keys: Collection[RecordKey]
    ) -> RecordsByRevision:
        key_columns = tuple_(*(self.table.c[field_name] for field_name in self.key_fields))
        return self.read_records(session, child_id, select(self.table).where(key_columns.in_(list(keys))))

    def list_changes(self, session: Session, child_id: UUID, cursor: int, limit: int) -> RecordsByRevision:
        revision = self.table.c.revision
        query = select(self.table).where(revision > cursor).order_by(revision).limit(limit)
        return self.read_records(session, child_id, query)

    def read_records(
        self, session: Session, child_id: UUID, query: Select[*tuple[object, ...]]
    ) -> RecordsByRevision:
        rows = session.execute(query.where(self.table.c.child_id == child_id)).mappings()
        return {
            row["revision"]: self.schema.model_validate({**row, "type": self.record_type}) for row in rows
        }

    def upsert_records(self, session: Session, child_id: UUID, records: Mapping[int, ProgressRecord]) -> None:
        rows = [
            {"child_id": child_id, "revision": revision, **record.model_dump(exclude={"type"})}
            for revision, record in records.items()
        ]
        statement = insert(self.table).values(rows)
        updates = {
            column.name: statement.inserted[column.name] for column in self.table.c if not column.primary_key
        }
        session.execute(statement.on_duplicate_key_update(updates))


RECORD_TABLES = (
    RecordTable("cardCheck", schemas.CardCheck, models.CardCheck, ("lesson_id", "card_id", "stage")),
    RecordTable("reviewItem", schemas.ReviewItem, models.ReviewItem, ("lesson_id", "card_id")),
    RecordTable("lessonProgress", schemas.LessonProgress, models.LessonProgress, ("lesson_id",)),
    RecordTable("storyProgress", schemas.StoryProgress, models.StoryProgress, ("story_id",)),
    RecordTable("practiceSession", schemas.PracticeSession, models.PracticeSession, ("id",)),
)
