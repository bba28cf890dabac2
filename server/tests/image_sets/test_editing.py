from datetime import timedelta
from typing import Any

import pytest
import time_machine

from myna.database import get_current_time
from myna.image_sets import tasks
from myna.library.card_sets import render_card_set
from myna.library.schemas import CardSet
from myna.worker import requeue_pending_work
from tests.image_sets.uploads import Upload, create_card
from tests.sample_content import SampleContent
from tests.task_queue import TaskQueue


def list_spoken_words(upload: Upload) -> list[str]:
    cards = upload.get_body()["cardSet"]["cards"]
    return [timing["word"] for card in cards for timing in card["audio"]["female"]["timings"]]


def test_edited_text_gets_new_audio(ready_upload: Upload, task_queue: TaskQueue) -> None:
    body = ready_upload.put_cards(create_card("pear")).json()
    assert (body["mediaStatus"], body["cardSet"]) == ("pending", None)

    task_queue.run_tasks()

    assert list_spoken_words(ready_upload) == ["pear"]


def test_edit_during_a_render_is_rendered_next(
    ready_upload: Upload, task_queue: TaskQueue, monkeypatch: pytest.MonkeyPatch
) -> None:
    def edit_then_render(*arguments: Any) -> CardSet:
        ready_upload.put_cards(create_card("lemon"))
        return render_card_set(*arguments)

    ready_upload.put_cards(create_card("pear"))
    monkeypatch.setattr(tasks, "render_card_set", edit_then_render)

    task_queue.run_tasks()

    assert list_spoken_words(ready_upload) == ["lemon"]


def test_unchanged_cards_keep_their_audio(ready_upload: Upload) -> None:
    assert ready_upload.put_cards(create_card("apple")).json()["mediaStatus"] == "ready"


def test_kind_follows_the_text(ready_upload: Upload) -> None:
    texts = ["ice cream", "Mr. Li", "Hello!", "I see it. It is red."]

    cards = ready_upload.put_cards(*map(create_card, texts)).json()["cards"]

    assert [card["kind"] for card in cards] == ["word", "word", "sentence", "paragraph"]


def test_sentences_of_a_page_form_one_passage(ready_upload: Upload, task_queue: TaskQueue) -> None:
    ready_upload.put_cards(create_card("apple"), create_card("Hi!"), create_card("Bye!"))

    task_queue.run_tasks()

    assert [passage["text"] for passage in ready_upload.get_body()["cardSet"]["passages"]] == ["Hi! Bye!"]


def test_dialogue_lines_of_any_kind_form_one_passage(ready_upload: Upload, task_queue: TaskQueue) -> None:
    ready_upload.put_cards(
        create_card("Hello!", speaker="Mia"),
        create_card("Hi! I am Tom.", speaker="Tom"),
        create_card("Bye", speaker="Mia"),
    )

    task_queue.run_tasks()

    passages = ready_upload.get_body()["cardSet"]["passages"]
    assert [passage["text"] for passage in passages] == ["Hello! Hi! I am Tom. Bye"]


def test_word_takes_the_glossary_meaning_unless_it_has_a_translation(
    ready_upload: Upload, task_queue: TaskQueue, sample_content: SampleContent
) -> None:
    sample_content.load()
    ready_upload.put_cards(create_card("apples"), create_card("hi", translation="你好"))

    task_queue.run_tasks()

    assert [card["translation"] for card in ready_upload.get_body()["cardSet"]["cards"]] == ["苹果", "你好"]


def test_sentence_has_a_meaning_for_each_glossary_word(
    ready_upload: Upload, sample_content: SampleContent
) -> None:
    sample_content.load()

    [card] = ready_upload.put_cards(create_card("Two apples.")).json()["cards"]

    assert card["glosses"] == [{"text": "Two", "meaning": None}, {"text": "apples.", "meaning": "苹果"}]


def test_unusual_text_is_rendered(ready_upload: Upload, task_queue: TaskQueue) -> None:
    ready_upload.put_cards(create_card("I {like} ___ 苹果 🍎 xqzt. 好。 ..."))

    task_queue.run_tasks()

    assert ready_upload.get_body()["mediaStatus"] == "ready"


@pytest.mark.parametrize(
    "cards",
    [
        [],
        [create_card("苹果")],
        [create_card("a" * 601)],
        [create_card("pear", pageIndex=1)],
        [create_card("a" * 600)] * 51,
    ],
    ids=["no card", "no English", "long text", "unknown page", "long set"],
)
def test_invalid_edit_changes_nothing(ready_upload: Upload, cards: list[dict[str, object]]) -> None:
    assert ready_upload.put_cards(*cards).status_code == 422
    assert list_spoken_words(ready_upload) == ["apple"]


def test_processing_set_cannot_be_edited(pending_upload: Upload) -> None:
    assert pending_upload.put_cards(create_card("pear")).json()["code"] == "image_set_not_ready"


def test_lost_render_is_requeued(ready_upload: Upload, task_queue: TaskQueue) -> None:
    ready_upload.put_cards(create_card("pear"))
    task_queue.discard_tasks()

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        requeue_pending_work()
    task_queue.run_tasks()

    assert list_spoken_words(ready_upload) == ["pear"]


def test_retry_renders_failed_audio(ready_upload: Upload, task_queue: TaskQueue) -> None:
    ready_upload.put_cards(create_card("pear"))
    task_queue.discard_tasks()
    with time_machine.travel(get_current_time() + tasks.RENDER_TIMEOUT):
        requeue_pending_work()
    assert ready_upload.get_body()["mediaStatus"] == "failed"

    ready_upload.send("POST", "/retry")
    task_queue.run_tasks()

    assert list_spoken_words(ready_upload) == ["pear"]
