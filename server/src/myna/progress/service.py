from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.progress.merge import clamp_change_time, merge_records
from myna.progress.models import AppliedOperation, ProgressRevision
from myna.progress.schemas import ProgressRecord, SyncRequest, SyncResponse
from myna.progress.tables import RECORD_TABLES, RecordsByKey, RecordsByRevision, RecordTable

PAGE_SIZE = 1000
# Six years with every starter textbook, every story and five practice sessions a day make about 20,000.
MAX_RECORD_COUNT = 100_000


def sync_progress(session: Session, request: SyncRequest) -> SyncResponse:
    """Apply the request's operations and return one page of changes, in a bounded number of statements.

    The caller holds the child's row lock, which serializes the child's syncs.
    """
    counter = find_or_create_counter(session, request.child_id)
    previous_revision = counter.revision
    # A cursor beyond the last revision follows a database restore, so the device reads everything again.
    cursor = request.cursor if request.cursor <= previous_revision else 0

    valid_records = {operation.id: operation.record for operation in request.operations if operation.record}
    written_records, accepted_ids = apply_operations(session, counter, valid_records)

    is_current = cursor == previous_revision
    changes = written_records if is_current else list_changes(session, request.child_id, cursor)
    revisions = sorted(changes)[:PAGE_SIZE]
    return SyncResponse(
        records=[changes[revision] for revision in revisions],
        cursor=max(revisions, default=cursor),
        has_more=len(changes) > PAGE_SIZE,
        rejected_operation_ids=[
            operation.id for operation in request.operations if operation.id not in accepted_ids
        ],
    )


def find_or_create_counter(session: Session, child_id: UUID) -> ProgressRevision:
    counter = session.get(ProgressRevision, child_id)
    if counter is None:
        counter = ProgressRevision(child_id=child_id, revision=0, record_count=0)
        session.add(counter)
    return counter


def apply_operations(
    session: Session, counter: ProgressRevision, records: Mapping[UUID, ProgressRecord]
) -> tuple[RecordsByRevision, set[UUID]]:
    """Return the records written, and the operation ids of `records` that were applied now or before."""
    now = get_current_time()
    repeated_ids = find_applied_ids(session, counter.child_id, records.keys())
    written_records: RecordsByRevision = {}
    new_ids: list[UUID] = []
    for table in RECORD_TABLES:
        table_records = {
            operation_id: record
            for operation_id, record in records.items()
            if record.type == table.record_type and operation_id not in repeated_ids
        }
        if table_records:
            written = write_records(session, counter, table, table_records.values(), now)
            written_keys = {table.get_key(record) for record in written.values()}
            new_ids += [
                operation_id
                for operation_id, record in table_records.items()
                if table.get_key(record) in written_keys
            ]
            written_records |= written
    if new_ids:
        rows = [{"child_id": counter.child_id, "id": new_id, "applied_at": now} for new_id in new_ids]
        session.connection().execute(insert(AppliedOperation), rows)
    return written_records, repeated_ids.union(new_ids)


def find_applied_ids(session: Session, child_id: UUID, operation_ids: Collection[UUID]) -> set[UUID]:
    if not operation_ids:
        return set()
    query = select(AppliedOperation.id).where(
        AppliedOperation.child_id == child_id, AppliedOperation.id.in_(operation_ids)
    )
    return set(session.connection().scalars(query))


def merge_by_key(table: RecordTable, records: Iterable[ProgressRecord]) -> RecordsByKey:
    merged: RecordsByKey = {}
    for record in records:
        key = table.get_key(record)
        merged[key] = merge_records(merged[key], record) if key in merged else record
    return merged


def write_records(
    session: Session,
    counter: ProgressRevision,
    table: RecordTable,
    records: Iterable[ProgressRecord],
    now: datetime,
) -> RecordsByRevision:
    """Merge `records` into `table` and return the results, leaving out new ones past `MAX_RECORD_COUNT`.

    A record that loses its merge also gets a revision, so its sender is corrected.
    """
    # Merging before clamping keeps the order of one device's changes.
    received = merge_by_key(table, records)
    stored = table.find_records(session, counter.child_id, received.keys())
    free_count = max(0, MAX_RECORD_COUNT - counter.record_count)
    new_keys = [key for key in received if key not in stored][:free_count]
    clamped = [clamp_change_time(received[key], now) for key in [*stored, *new_keys]]
    merged = merge_by_key(table, [*stored.values(), *clamped])
    written = dict(enumerate(merged.values(), counter.revision + 1))
    if written:
        table.upsert_records(session, counter.child_id, written)
        counter.revision += len(written)
        counter.record_count += len(new_keys)
    return written


def list_changes(session: Session, child_id: UUID, cursor: int) -> RecordsByRevision:
    changes: RecordsByRevision = {}
    for table in RECORD_TABLES:
        changes |= table.list_changes(session, child_id, cursor, PAGE_SIZE + 1)
    return changes
