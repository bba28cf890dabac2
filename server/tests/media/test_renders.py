from datetime import timedelta
from typing import Any

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.library.schemas import CardSet
from myna.media.models import Render
from myna.media.renderers import RENDERERS
from myna.media.tasks import MAX_ATTEMPT_COUNT, run_render
from myna.worker import BULK_QUEUE, INTERACTIVE_QUEUE, requeue_pending_work
from tests.sample_content import SampleContent
from tests.task_queue import TaskQueue


@pytest.fixture(autouse=True)
def load_library(sample_content: SampleContent, database: None) -> None:
    sample_content.load()


def request_lesson(client: TestClient) -> str:
    return str(client.post("/media/renders", json={"lessonId": "hello"}).json()["mediaStatus"])


def get_card_set(client: TestClient) -> CardSet:
    return CardSet.model_validate_json(client.get("/cards?lessonId=hello").content)


def replace_renderer(monkeypatch: pytest.MonkeyPatch, error: BaseException) -> None:
    def raise_error(*_: object) -> str:
        raise error

    monkeypatch.setitem(RENDERERS, "lesson", raise_error)


def test_lesson_is_pending_until_it_is_rendered(subscribed_client: TestClient) -> None:
    assert request_lesson(subscribed_client) == "pending"

    card_set = get_card_set(subscribed_client)

    assert {card_set.media_status, *(card.media_status for card in card_set.cards)} == {"pending"}
    assert card_set.cards[0].audio is None


def test_interactive_worker_renders_every_clip(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    request_lesson(subscribed_client)

    task_queue.run_tasks(INTERACTIVE_QUEUE)

    card_set = get_card_set(subscribed_client)
    assert card_set.media_status == "ready"
    assert all(card.audio and all(item.audio for item in card.sentences) for card in card_set.cards)
    assert all(word.audio for word in card_set.words)


def test_rendered_audio_is_withheld_without_a_subscription(
    subscribed_client: TestClient, other_client: TestClient, task_queue: TaskQueue
) -> None:
    request_lesson(subscribed_client)
    task_queue.run_tasks()

    assert ".m4a" not in other_client.get("/cards?lessonId=hello").text


def test_finished_render_is_announced(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    with subscribed_client, subscribed_client.websocket_connect("/events") as socket:
        socket.send_json({"token": subscribed_client.headers["Authorization"].removeprefix("Bearer ")})
        socket.send_json({"subscribe": "lesson:hello"})
        socket.receive_json()
        request_lesson(subscribed_client)

        task_queue.run_tasks()

        assert socket.receive_json() == {"topic": "lesson:hello"}


def test_repeated_request_enqueues_one_task(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    request_lesson(subscribed_client)
    request_lesson(subscribed_client)

    assert len(task_queue.discard_tasks()) == 1


def test_ready_lesson_is_not_enqueued(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    request_lesson(subscribed_client)
    task_queue.run_tasks()

    assert request_lesson(subscribed_client) == "ready"
    assert task_queue.discard_tasks() == []


def test_edited_lesson_needs_a_new_render(
    subscribed_client: TestClient, task_queue: TaskQueue, sample_content: SampleContent
) -> None:
    request_lesson(subscribed_client)
    task_queue.run_tasks()
    sample_content.cards[1]["text"] = "Hi!"

    sample_content.load()

    assert get_card_set(subscribed_client).media_status == "pending"


def test_textbook_is_rendered_on_the_bulk_queue(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    subscribed_client.post("/media/renders", json={"textbookId": "oak-3a"})

    task_queue.run_tasks(BULK_QUEUE)

    assert get_card_set(subscribed_client).media_status == "ready"


def test_requested_lesson_does_not_wait_for_its_textbook(
    subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    subscribed_client.post("/media/renders", json={"textbookId": "oak-3a"})
    request_lesson(subscribed_client)

    task_queue.run_tasks(INTERACTIVE_QUEUE)

    assert get_card_set(subscribed_client).media_status == "ready"


def test_renderer_error_marks_the_lesson_failed(
    subscribed_client: TestClient, task_queue: TaskQueue, monkeypatch: pytest.MonkeyPatch
) -> None:
    replace_renderer(monkeypatch, OSError("No space left on device"))
    request_lesson(subscribed_client)

    task_queue.run_tasks()

    assert get_card_set(subscribed_client).media_status == "failed"


def test_failed_lesson_can_be_requested_again(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    with pytest.MonkeyPatch.context() as monkeypatch:
        replace_renderer(monkeypatch, OSError("No space left on device"))
        request_lesson(subscribed_client)
        task_queue.run_tasks()

    request_lesson(subscribed_client)
    task_queue.run_tasks()

    assert get_card_set(subscribed_client).media_status == "ready"


def test_lost_task_is_requeued(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    request_lesson(subscribed_client)
    task_queue.discard_tasks()

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        requeue_pending_work()
    task_queue.run_tasks()

    assert get_card_set(subscribed_client).media_status == "ready"


def test_running_render_is_not_requeued(
    subscribed_client: TestClient, task_queue: TaskQueue, session: Session
) -> None:
    request_lesson(subscribed_client)
    task_queue.discard_tasks()
    session.execute(select(Render).with_for_update())

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        requeue_pending_work()

    assert task_queue.discard_tasks() == []


def test_render_that_keeps_ending_its_process_fails(
    subscribed_client: TestClient, session: Session, monkeypatch: pytest.MonkeyPatch
) -> None:
    replace_renderer(monkeypatch, SystemExit())
    request_lesson(subscribed_client)
    key = session.scalars(select(Render.key)).one()
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(SystemExit):
            run_render(key)

    run_render(key)

    assert get_card_set(subscribed_client).media_status == "failed"


def test_render_requires_a_subscription(signed_in_client: TestClient) -> None:
    assert signed_in_client.post("/media/renders", json={"lessonId": "hello"}).status_code == 403


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({}, 422),
        ({"lessonId": "hello", "textbookId": "oak-3a"}, 422),
        ({"lessonId": "none"}, 404),
        ({"textbookId": "none"}, 404),
        ({"storyId": "none"}, 404),
    ],
)
def test_invalid_request_is_rejected(
    subscribed_client: TestClient, body: dict[str, Any], expected_status: int
) -> None:
    assert subscribed_client.post("/media/renders", json=body).status_code == expected_status
