from collections.abc import Callable
from typing import Any

import numpy as np
import pytest
from fastapi.testclient import TestClient

from myna.media.audio import create_silence, encode_audio
from myna.speech import alignment
from myna.speech.synthesis import synthesize_speech
from myna.speech.timings import Speech
from tests.sample_content import Entry, SampleContent
from tests.task_queue import TaskQueue

FILE = "recordings/s1.m4a"
LEAD_SILENCE_MS = 1000
TIMINGS = [[1000, 1300], [1800, 1900], [1900, 2500]]

RenderLesson = Callable[[], dict[str, Any]]


def write_recording(content: SampleContent, *sentences: str) -> Speech:
    speech = synthesize_speech(sentences, "male", {})
    encode_audio(
        np.concatenate([create_silence(LEAD_SILENCE_MS), speech.samples]), content.write_file(FILE, b"")
    )
    return speech


def list_durations(timings: list[dict[str, int]]) -> list[int]:
    return [timing["endMs"] - timing["startMs"] for timing in timings]


@pytest.fixture
def render_lesson(
    sample_content: SampleContent, subscribed_client: TestClient, task_queue: TaskQueue
) -> RenderLesson:
    def load_and_render() -> dict[str, Any]:
        sample_content.load()
        subscribed_client.post("/media/renders", json={"lessonId": "hello"})
        task_queue.run_tasks()
        card_set: dict[str, Any] = subscribed_client.get("/cards?lessonId=hello").json()
        return card_set

    return load_and_render


def test_recording_replaces_only_its_own_voice(
    sample_content: SampleContent, render_lesson: RenderLesson
) -> None:
    synthesized_audio = render_lesson()["cards"][1]["audio"]
    write_recording(sample_content, "Hi!", "Two apples.")
    sample_content.cards[1]["recordings"] = {"female": {"file": FILE, "timings": TIMINGS}}

    audio = render_lesson()["cards"][1]["audio"]

    assert audio["male"] == synthesized_audio["male"]
    assert list_durations(audio["female"]["timings"]) == [300, 100, 600]


def test_each_sentence_is_cut_from_the_recording(
    sample_content: SampleContent, render_lesson: RenderLesson
) -> None:
    write_recording(sample_content, "Hi!", "Two apples.")
    sample_content.cards[1]["recordings"] = {"female": {"file": FILE, "timings": TIMINGS}}

    clip = render_lesson()["cards"][1]["sentences"][1]["audio"]["female"]

    assert list_durations(clip["timings"]) == [100, 600]
    assert clip["timings"][0]["startMs"] < 300


def test_sentence_that_the_recording_lacks_is_synthesized(
    sample_content: SampleContent, render_lesson: RenderLesson
) -> None:
    write_recording(sample_content, "Hi!")
    timings = [[1000, 1300], [1300, 1300], [1300, 1300]]
    sample_content.cards[1]["recordings"] = {"female": {"file": FILE, "timings": timings}}

    clip = render_lesson()["cards"][1]["sentences"][1]["audio"]["female"]

    assert min(list_durations(clip["timings"])) > 0


def test_recording_of_a_word_card_is_also_the_word_clip(
    sample_content: SampleContent, render_lesson: RenderLesson
) -> None:
    write_recording(sample_content, "apple")
    sample_content.cards[0]["recordings"] = {"female": {"file": FILE, "timings": [[1100, 1500]]}}

    card_set = render_lesson()

    assert card_set["words"][0]["audio"] == card_set["cards"][0]["audio"]


def test_recording_without_timings_is_aligned(
    sample_content: SampleContent, render_lesson: RenderLesson
) -> None:
    speech = write_recording(sample_content, "Hi!", "Two apples.")
    sample_content.cards[1]["recordings"] = {"female": {"file": FILE}}

    timings = render_lesson()["cards"][1]["audio"]["female"]["timings"]

    expected_durations = [timing.end_ms - timing.start_ms for timing in speech.timings]
    assert list_durations(timings) == pytest.approx(expected_durations, abs=200)


@pytest.mark.usefixtures("database")
def test_later_load_reuses_the_alignment(
    sample_content: SampleContent, monkeypatch: pytest.MonkeyPatch
) -> None:
    write_recording(sample_content, "Hi!", "Two apples.")
    sample_content.cards[1]["recordings"] = {"female": {"file": FILE}}
    sample_content.load()
    monkeypatch.setattr(alignment, "align_recording", None)
    sample_content.lesson["title"] = "Changed"

    assert sample_content.load() == "lessons: 1 updated (hello)\n"


def test_sentence_that_the_recording_lacks_is_a_warning(sample_content: SampleContent) -> None:
    write_recording(sample_content, "I have two big apples.", "My sister likes swimming in the river.")
    sample_content.cards[1]["text"] = "I have two big apples. Elephants jump behind the kitchen."
    sample_content.cards[1]["recordings"] = {"male": {"file": FILE}}

    [warning] = sample_content.validate()["warnings"]

    assert warning["entry"] == "hello.s1"
    assert "'Elephants jump behind the kitchen.'" in warning["message"]


@pytest.mark.parametrize(
    ("recording", "expected_message"),
    [
        ({"file": "recordings/missing.mp3"}, "is not a file in the content directory"),
        ({"file": f"../content/{FILE}"}, "is not a file in the content directory"),
        ({"file": "publishers.yaml"}, "cannot be decoded"),
        ({"file": FILE, "timings": TIMINGS[:2]}, "timings has 2 entries, but the text has 3 tokens"),
        ({"file": FILE, "timings": [[0, 500], [400, 600], [600, 700]]}, "timings[1] overlaps"),
        ({"file": FILE, "timings": [[0, 1], [1, 2], [2, 90000]]}, "timings end at 90000 ms"),
    ],
)
def test_unusable_recording_is_an_error(
    sample_content: SampleContent, recording: Entry, expected_message: str
) -> None:
    write_recording(sample_content, "Hi!")
    sample_content.cards[1]["recordings"] = {"female": recording}

    [error] = sample_content.validate()["errors"]

    assert error["entry"] == "hello.s1"
    assert expected_message in error["message"]
