from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.children.models import ChildProfile
from myna.progress import service
from myna.progress.models import CardCheck
from myna.progress.schemas import MAX_OPERATION_COUNT
from tests.factories import create_child
from tests.progress.devices import (
    Device,
    Json,
    build_card_check,
    build_lesson_progress,
    build_operations,
    build_practice_session,
    build_review_item,
    build_story_progress,
)
from tests.statements import count_statements


def build_record_of_each_type(index: int = 0) -> list[Json]:
    return [
        build_card_check(cardId=f"card-{index}"),
        build_review_item(cardId=f"card-{index}"),
        build_lesson_progress(lessonId=f"lesson-{index}"),
        build_story_progress(storyId=f"story-{index}"),
        build_practice_session(id=str(uuid4())),
    ]


def count_sync_statements(device: Device, operation_count: int) -> int:
    records = [record for index in range(operation_count // 5) for record in build_record_of_each_type(index)]
    return count_statements(lambda: device.sync_records(*records))


def test_new_device_receives_every_record(phone: Device, tablet: Device) -> None:
    records = build_record_of_each_type()
    phone.sync_records(*records)

    assert tablet.sync_records() == records


def test_only_changes_since_the_cursor_are_returned(phone: Device, tablet: Device) -> None:
    phone.sync_records(build_card_check())
    tablet.sync_records()
    phone.sync_records(build_story_progress())

    assert tablet.sync_records() == [build_story_progress()]


def test_changes_are_paged(phone: Device, tablet: Device, monkeypatch: pytest.MonkeyPatch) -> None:
    phone.sync_records(*build_record_of_each_type())
    monkeypatch.setattr(service, "PAGE_SIZE", 2)

    has_more_by_page = [tablet.sync_operations([])["hasMore"] for _ in range(3)]

    assert has_more_by_page == [True, True, False]
    assert tablet.records == phone.records


def test_cursor_from_before_a_database_restore_returns_every_record(phone: Device) -> None:
    phone.sync_records(build_card_check())
    phone.cursor = 999

    assert phone.sync_records() == [build_card_check()]


def test_repeated_operation_writes_nothing(phone: Device) -> None:
    operations = build_operations(build_practice_session())
    phone.sync_operations(operations)

    response = phone.sync_operations(operations)

    assert (response["records"], response["rejectedOperationIds"]) == ([], [])


@pytest.mark.parametrize(
    "invalid_record",
    [
        build_story_progress(step=7),
        build_card_check(cardId="c" * 201),
        build_card_check(cardId="苹果"),
        build_card_check(checkedAt="2026-01-05T00:00:00"),
        build_review_item(dueAt="9999-12-31T23:59:59-12:00"),
        build_practice_session(durationMs=2**31),
        {"type": "unknown"},
    ],
)
def test_invalid_record_rejects_only_its_operation(phone: Device, invalid_record: Json) -> None:
    operations = build_operations(invalid_record, build_lesson_progress())

    response = phone.sync_operations(operations)

    assert response["rejectedOperationIds"] == [operations[0]["id"]]
    assert response["records"] == [build_lesson_progress()]


def test_oversized_batch_is_rejected(signed_in_client: TestClient, child: ChildProfile) -> None:
    operations = build_operations(*[build_card_check()] * (MAX_OPERATION_COUNT + 1))
    body = {"childId": str(child.id), "cursor": 0, "operations": operations}

    assert signed_in_client.post("/progress/sync", json=body).status_code == 422


def test_child_of_another_account_is_not_found(other_client: TestClient, child: ChildProfile) -> None:
    body = {"childId": str(child.id), "cursor": 0, "operations": []}

    assert other_client.post("/progress/sync", json=body).status_code == 404


def test_siblings_have_separate_records(phone: Device, session: Session, account: Account) -> None:
    phone.sync_records(build_story_progress(step=5), build_card_check())
    sibling_device = Device(phone.client, create_child(session, account).id)

    assert sibling_device.sync_records(build_story_progress()) == [build_story_progress()]


def test_deleting_a_child_deletes_the_records(phone: Device, session: Session) -> None:
    phone.sync_records(*build_record_of_each_type())

    phone.client.delete(f"/children/{phone.child_id}").raise_for_status()

    assert session.scalar(select(func.count()).select_from(CardCheck)) == 0


def test_concurrent_syncs_lose_no_record(phone: Device, tablet: Device) -> None:
    batches = [build_operations(build_card_check(cardId=f"card-{index}")) for index in range(12)]

    with ThreadPoolExecutor(max_workers=6) as executor:
        list(executor.map(phone.post_operations, batches))

    assert len(tablet.sync_records()) == len(batches)


def test_statement_count_is_the_same_for_5_and_200_operations(phone: Device) -> None:
    phone.sync_records()

    assert count_sync_statements(phone, 5) == count_sync_statements(phone, 200) <= 16


def test_device_that_is_behind_receives_its_own_and_other_changes(phone: Device, tablet: Device) -> None:
    phone.sync_records(build_card_check())

    assert tablet.sync_records(build_story_progress()) == [build_card_check(), build_story_progress()]


def test_new_record_past_the_limit_rejects_only_its_operation(
    phone: Device, tablet: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 2)
    phone.sync_records(build_story_progress())
    operations = build_operations(build_card_check(cardId="last"), build_card_check(cardId="excess"))

    assert phone.sync_operations(operations)["rejectedOperationIds"] == [operations[1]["id"]]
    assert tablet.sync_records() == [build_story_progress(), build_card_check(cardId="last")]


def test_stored_record_is_still_updated_at_the_limit(phone: Device, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 1)
    phone.sync_records(build_story_progress())

    records = phone.sync_records(build_story_progress(storyId="excess"), build_story_progress(step=2))

    assert records == [build_story_progress(step=2)]


def test_updates_do_not_count_toward_the_limit(phone: Device, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(service, "MAX_RECORD_COUNT", 2)
    for step in (1, 2, 3):
        phone.sync_records(build_story_progress(step=step))

    assert phone.sync_records(build_card_check()) == [build_card_check()]
