from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.progress.merge import clamp_change_time, merge_records
from myna.progress.models import AppliedOperation, ProgressRevision
from myna.progress.schemas import ProgressRecord, SyncOperation, SyncRequest, SyncResponse
from myna.progress.tables import RECORD_TABLES, RecordKey, RecordsByRevision, RecordTable

PAGE_SIZE = 1000


def sync_progress(session: Session, request: SyncRequest) -> SyncResponse:
    """Apply the request's operations and return one page of changes, in a bounded number of statements."""
    child_id = request.child_id
    now = get_current_time()
    counter = lock_revision(session, child_id)
    # A cursor beyond the last revision follows a database restore, so the device reads everything again.
    cursor = request.cursor if request.cursor <= counter.revision else 0

    records = claim_operations(session, child_id, request.operations, now)
    with session.no_autoflush:
        for table in RECORD_TABLES:
            table_records = [record for record in records if record.type == table.record_type]
            if table_records:
                write_records(session, counter, table, table_records, now)

    changes = list_changes(session, child_id, cursor) if cursor < counter.revision else {}
    revisions = sorted(changes)[:PAGE_SIZE]
    return SyncResponse(
        records=[changes[revision] for revision in revisions],
        cursor=max(revisions, default=cursor),
        has_more=len(changes) > PAGE_SIZE,
        rejected_operation_ids=[operation.id for operation in request.operations if operation.record is None],
    )


def lock_revision(session: Session, child_id: UUID) -> ProgressRevision:
    """Return the child's revision counter. The upsert holds its row lock until the transaction ends."""
    statement = insert(ProgressRevision).values(child_id=child_id, revision=0)
    session.execute(statement.on_duplicate_key_update(revision=ProgressRevision.revision))
    return session.get_one(ProgressRevision, child_id)


def claim_operations(
    session: Session, child_id: UUID, operations: Sequence[SyncOperation], now: datetime
) -> list[ProgressRecord]:
    """Store the ids of the valid operations that were not applied before, and return their records."""
    records = {operation.id: operation.record for operation in operations if operation.record}
    if records:
        query = select(AppliedOperation.id).where(
            AppliedOperation.child_id == child_id, AppliedOperation.id.in_(records)
        )
        for operation_id in session.scalars(query):
            del records[operation_id]
    if records:
        rows = [{"child_id": child_id, "id": operation_id, "applied_at": now} for operation_id in records]
        session.execute(insert(AppliedOperation).values(rows))
    return list(records.values())


def merge_by_key(table: RecordTable, records: Iterable[ProgressRecord]) -> dict[RecordKey, ProgressRecord]:
    merged: dict[RecordKey, ProgressRecord] = {}
    for record in records:
        key = table.get_key(record)
        merged[key] = merge_records(merged[key], record) if key in merged else record
    return merged


def write_records(
    session: Session,
    counter: ProgressRevision,
    table: RecordTable,
    records: list[ProgressRecord],
    now: datetime,
) -> None:
    """Merge `records` into `table`. A record that loses also gets a revision, so its sender is corrected."""
    # Merging before clamping keeps the order of one device's changes.
    received = merge_by_key(table, records)
    clamped = [clamp_change_time(record, now) for record in received.values()]
    stored = table.find_records(session, counter.child_id, received.keys())
    merged = merge_by_key(table, [*stored.values(), *clamped])
    table.upsert_records(session, counter.child_id, dict(enumerate(merged.values(), counter.revision + 1)))
    counter.revision += len(merged)


def list_changes(session: Session, child_id: UUID, cursor: int) -> RecordsByRevision:
    changes: RecordsByRevision = {}
    for table in RECORD_TABLES:
        changes |= table.list_changes(session, child_id, cursor, PAGE_SIZE + 1)
    return changes
