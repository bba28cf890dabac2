"""A sync client and builders of records in their JSON form."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from httpx2 import Client

Json = dict[str, Any]

MONDAY = "2026-01-05T00:00:00Z"
TUESDAY = "2026-01-06T00:00:00Z"
WEDNESDAY = "2026-01-07T00:00:00Z"
FUTURE = "2099-01-01T00:00:00Z"
SESSION_ID = "7d444840-9dc0-41d1-b245-5ffdce74fad2"


def build_card_check(**fields: object) -> Json:
    record = {"type": "cardCheck", "lessonId": "lesson", "cardId": "lesson.w1"}
    return {**record, "stage": "preview", "checkedAt": MONDAY, **fields}


def build_lesson_progress(**fields: object) -> Json:
    return {"type": "lessonProgress", "lessonId": "lesson", "stage": "preview", "updatedAt": MONDAY, **fields}


def build_review_item(**fields: object) -> Json:
    record = {"type": "reviewItem", "lessonId": "lesson", "cardId": "lesson.w1", "intervalDays": 1}
    return {**record, "dueAt": TUESDAY, "lapses": 0, "passCount": 0, "reviewedAt": None, **fields}


def build_story_progress(**fields: object) -> Json:
    record = {"type": "storyProgress", "storyId": "fox", "step": 1, "lastPositionMs": 0}
    return {**record, "updatedAt": MONDAY, **fields}


def build_practice_session(**fields: object) -> Json:
    record = {"type": "practiceSession", "id": SESSION_ID, "localDate": "2026-01-05"}
    return {**record, "durationMs": 60_000, "markCount": 3, **fields}


def build_operations(*records: Json) -> list[Json]:
    return [{"id": str(uuid4()), "record": record} for record in records]


def get_record_key(record: Json) -> tuple[object, ...]:
    stage = record["stage"] if record["type"] == "cardCheck" else None
    return *(record.get(name) for name in ("type", "lessonId", "cardId", "storyId", "id")), stage


@dataclass
class Device:
    client: Client
    child_id: UUID
    cursor: int = 0
    records: dict[tuple[object, ...], Json] = field(default_factory=dict)

    def post_operations(self, operations: list[Json]) -> Json:
        """Send a request without storing the response, as when the connection drops."""
        body = {"childId": str(self.child_id), "cursor": self.cursor, "operations": operations}
        response: Json = self.client.post("/progress/sync", json=body).raise_for_status().json()
        return response

    def sync_operations(self, operations: list[Json]) -> Json:
        response = self.post_operations(operations)
        self.cursor = response["cursor"]
        self.records |= {get_record_key(record): record for record in response["records"]}
        return response

    def sync_records(self, *records: Json) -> list[Json]:
        pulled_records: list[Json] = self.sync_operations(build_operations(*records))["records"]
        return pulled_records
