import random
from functools import reduce

import pytest
from pydantic import TypeAdapter

from myna.database import get_current_time
from myna.progress.merge import merge_records
from myna.progress.schemas import ProgressRecord
from tests.progress.devices import (
    FUTURE,
    MONDAY,
    TUESDAY,
    WEDNESDAY,
    Device,
    Json,
    build_card_check,
    build_lesson_progress,
    build_operations,
    build_practice_session,
    build_review_item,
    build_story_progress,
    get_record_key,
)

RECORD_ADAPTER: TypeAdapter[ProgressRecord] = TypeAdapter(ProgressRecord)

MERGE_CASES = {
    "earliest check": (build_card_check(), build_card_check(checkedAt=TUESDAY), build_card_check()),
    "highest stage and latest opening": (
        build_lesson_progress(stage="mastered"),
        build_lesson_progress(stage="review", updatedAt=TUESDAY),
        build_lesson_progress(stage="mastered", updatedAt=TUESDAY),
    ),
    "latest schedule and highest counts": (
        build_review_item(intervalDays=4, passCount=2, reviewedAt=MONDAY),
        build_review_item(lapses=1, dueAt=WEDNESDAY, reviewedAt=TUESDAY),
        build_review_item(lapses=1, passCount=2, dueAt=WEDNESDAY, reviewedAt=TUESDAY),
    ),
    "reviewed item over created item": (
        build_review_item(intervalDays=2, dueAt=WEDNESDAY, reviewedAt=MONDAY),
        build_review_item(),
        build_review_item(intervalDays=2, dueAt=WEDNESDAY, reviewedAt=MONDAY),
    ),
    "first created item": (build_review_item(), build_review_item(dueAt=WEDNESDAY), build_review_item()),
    "highest step and latest position": (
        build_story_progress(step=4, lastPositionMs=9000),
        build_story_progress(step=2, lastPositionMs=500, updatedAt=TUESDAY),
        build_story_progress(step=4, lastPositionMs=500, updatedAt=TUESDAY),
    ),
    "longest version of a session": (
        build_practice_session(durationMs=1000, markCount=1),
        build_practice_session(),
        build_practice_session(),
    ),
}


def generate_record(generator: random.Random) -> Json:
    card_id = f"card-{generator.randrange(4)}"
    time = generator.choice([MONDAY, TUESDAY, WEDNESDAY])
    number = generator.randint(1, 6)
    return generator.choice(
        [
            build_card_check(cardId=card_id, checkedAt=time),
            build_lesson_progress(stage=generator.choice(["preview", "review", "mastered"]), updatedAt=time),
            build_review_item(cardId=card_id, intervalDays=number, lapses=number, reviewedAt=time),
            build_review_item(cardId=card_id, dueAt=time),
            build_story_progress(step=number, lastPositionMs=generator.randrange(9), updatedAt=time),
            build_practice_session(durationMs=number),
        ]
    )


def merge_all_records(records: list[Json]) -> dict[tuple[object, ...], Json]:
    versions: dict[tuple[object, ...], list[ProgressRecord]] = {}
    for record in records:
        versions.setdefault(get_record_key(record), []).append(RECORD_ADAPTER.validate_python(record))
    return {
        key: reduce(merge_records, key_versions).model_dump(mode="json", by_alias=True)
        for key, key_versions in versions.items()
    }


@pytest.mark.parametrize("is_reversed", [False, True])
@pytest.mark.parametrize("case_name", MERGE_CASES)
def test_merge_keeps(phone: Device, tablet: Device, case_name: str, is_reversed: bool) -> None:
    first, second, expected = MERGE_CASES[case_name]
    phone.sync_records(second if is_reversed else first)

    assert tablet.sync_records(first if is_reversed else second) == [expected]


def test_checks_from_two_devices_form_a_union(phone: Device, tablet: Device) -> None:
    phone.sync_records(build_card_check(cardId="w1"), build_card_check(cardId="w2"))

    records = tablet.sync_records(build_card_check(cardId="w2"), build_card_check(cardId="w3"))

    assert sorted(record["cardId"] for record in records) == ["w1", "w2", "w3"]


def test_change_from_a_future_clock_loses_to_a_later_change(phone: Device, tablet: Device) -> None:
    phone.sync_records(build_story_progress(lastPositionMs=9000, updatedAt=FUTURE))

    [record] = tablet.sync_records(build_story_progress(updatedAt=get_current_time().isoformat()))

    assert record["lastPositionMs"] == 0


def test_replay_from_a_future_clock_does_not_undo_a_later_change(phone: Device, tablet: Device) -> None:
    operations = build_operations(build_story_progress(lastPositionMs=9000, updatedAt=FUTURE))
    phone.post_operations(operations)
    tablet.sync_records(build_story_progress(updatedAt=get_current_time().isoformat()))

    [record] = phone.sync_operations(operations)["records"]

    assert record["lastPositionMs"] == 0


@pytest.mark.parametrize("seed", range(5))
def test_duplicated_interrupted_and_interleaved_batches_converge(
    phone: Device, tablet: Device, seed: int
) -> None:
    generator = random.Random(seed)
    records = [generate_record(generator) for _ in range(48)]
    batches = [build_operations(*records[index : index + 4]) for index in range(0, len(records), 4)]
    deliveries = batches + generator.choices(batches, k=6)
    generator.shuffle(deliveries)

    for batch in deliveries:
        device = generator.choice([phone, tablet])
        generator.choice([device.sync_operations, device.post_operations])(batch)
    phone.sync_records()
    tablet.sync_records()

    assert phone.records == tablet.records == merge_all_records(records)
