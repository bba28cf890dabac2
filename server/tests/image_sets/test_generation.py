from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from fastapi.testclient import TestClient
from PIL import Image

from myna.database import get_current_time
from myna.image_sets import pages
from myna.image_sets.limits import GENERATION_TIMEOUT
from myna.worker import requeue_pending_work
from tests.image_sets.pages import compose_lines, encode_image
from tests.image_sets.uploads import BLANK_PHOTO, Upload, create_photo, upload_photos
from tests.sample_content import SampleContent
from tests.task_queue import TaskQueue

LESSON_SENTENCES = ["Is this your new red pencil?", "No, my pencil is long and blue."]


def test_blank_photo_among_three_good_ones_is_named(
    subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    photos = [create_photo("cat"), BLANK_PHOTO, create_photo("dog"), create_photo("fish")]
    upload = upload_photos(subscribed_client, *photos)

    task_queue.run_tasks()

    body = upload.get_body()
    assert [(card["text"], card["pageIndex"]) for card in body["cards"]] == [
        ("cat", 0),
        ("dog", 2),
        ("fish", 3),
    ]
    assert [page["status"] for page in body["pages"]] == ["ready", "blank", "ready", "ready"]


def test_pinyin_only_answers_422(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    upload = upload_photos(subscribed_client, create_photo("mā ma ài wǒ"))

    task_queue.run_tasks()

    response = upload.send("GET")
    assert response.status_code == 422
    assert response.json() == {"code": "no_english_text", "message": "No English text found"}


def test_ready_set_has_audio_in_both_voices_under_its_id(ready_upload: Upload) -> None:
    card_set = ready_upload.get_body()["cardSet"]

    for clips in (card_set["cards"][0]["audio"], card_set["words"][0]["audio"]):
        for clip in (clips["male"], clips["female"]):
            assert ready_upload.id in clip["url"]
            assert ready_upload.client.get(clip["url"]).status_code == 200


def test_preview_photo_is_turned_upright(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    page = compose_lines("pencil box")
    upload = upload_photos(subscribed_client, encode_image(page.rotate(90, expand=True)))

    task_queue.run_tasks()

    response = subscribed_client.get(upload.get_body()["pages"][0]["photoUrl"])
    assert Image.open(BytesIO(response.content)).size == page.size


def test_subscriber_is_told_of_the_page_and_then_the_audio(
    pending_upload: Upload, task_queue: TaskQueue
) -> None:
    client, topic = pending_upload.client, f"image-set:{pending_upload.id}"
    with client, client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": client.headers["Authorization"].removeprefix("Bearer ")})
        websocket.send_json({"subscribe": topic})
        websocket.receive_json()

        task_queue.run_tasks()

        assert websocket.receive_json() == {"topic": topic}


def test_lost_task_is_requeued(pending_upload: Upload, task_queue: TaskQueue) -> None:
    task_queue.discard_tasks()

    with time_machine.travel(get_current_time() + timedelta(seconds=30), tick=False):
        requeue_pending_work()
        task_queue.run_tasks()

    assert pending_upload.get_body()["status"] == "ready"


def test_set_fails_after_90_seconds_without_a_worker(pending_upload: Upload) -> None:
    with time_machine.travel(get_current_time() + GENERATION_TIMEOUT):
        body = pending_upload.get_body()

    assert (body["status"], body["error"]) == ("failed", "timeout")


def test_retry_finishes_a_timed_out_set_without_another_upload(
    pending_upload: Upload, task_queue: TaskQueue
) -> None:
    task_queue.discard_tasks()
    with time_machine.travel(get_current_time() + GENERATION_TIMEOUT):
        requeue_pending_work()

    assert pending_upload.send("POST", "/retry").json()["status"] == "processing"
    task_queue.run_tasks()

    assert pending_upload.get_body()["status"] == "ready"


def test_recognition_error_fails_the_set(
    pending_upload: Upload, task_queue: TaskQueue, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(pages, "read_lines", lambda photo: 1 / 0)

    task_queue.run_tasks()

    body = pending_upload.get_body()
    assert (body["status"], body["error"]) == ("failed", "recognition_failed")


@pytest.mark.parametrize(
    ("lines", "lesson_id"),
    [(LESSON_SENTENCES, "hello"), (["Hi! Two apples."], None)],
    ids=["lesson", "greeting"],
)
def test_page_of_a_library_lesson_is_matched(
    subscribed_client: TestClient,
    task_queue: TaskQueue,
    sample_content: SampleContent,
    lines: list[str],
    lesson_id: str | None,
) -> None:
    sample_content.cards += [
        {"id": f"t{index}", "kind": "sentence", "text": text, "translation": "句子。"}
        for index, text in enumerate(LESSON_SENTENCES)
    ]
    sample_content.load()
    upload = upload_photos(subscribed_client, create_photo(*lines))

    task_queue.run_tasks()

    assert (upload.get_body()["libraryMatch"] or {}).get("lessonId") == lesson_id
