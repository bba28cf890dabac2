import io
from pathlib import Path

import av
import numpy as np
import pytest
from fastapi.testclient import TestClient

from myna.media.audio import SAMPLES_PER_MS, Samples, decode_audio, encode_audio
from myna.speech.synthesis import synthesize_speech
from myna.speech.timings import Speech
from myna.stories.content import levels
from myna.stories.schemas import Story
from myna.stories.types import StoryLevel
from myna.worker import BULK_QUEUE, INTERACTIVE_QUEUE
from tests.stories.library import StoryLibrary, create_story
from tests.stories.videos import write_video
from tests.task_queue import TaskQueue

SENTENCES = ["Look at the hen.", "Six cats.", "Big dogs bark."]
SCRIPT = "@ meadow hen\n{} | 看母鸡。\n@ meadow fox hen\n{} | 六只猫。\n@ night\n{} | 大狗叫。".format(
    *SENTENCES
)


@pytest.fixture(autouse=True)
def allow_very_short_stories(monkeypatch: pytest.MonkeyPatch, database: None) -> None:
    """A nine-word story renders in a fraction of the time of the shortest real one."""
    monkeypatch.setitem(levels.LEVEL_LIMITS, StoryLevel.SHORT, levels.LevelLimits(1, 100, 8))


def load_story(library: StoryLibrary, **overrides: object) -> None:
    library.write_book(create_story("cats") | {"scenes": SCRIPT} | overrides)
    library.load()


def get_story(client: TestClient) -> Story:
    return Story.model_validate(client.get("/stories/cats").json())


def render_story(client: TestClient, task_queue: TaskQueue, *queue_names: str) -> Story:
    assert client.post("/media/renders", json={"storyId": "cats"}).status_code == 202
    task_queue.run_tasks(*queue_names)
    return get_story(client)


def download_audio(client: TestClient, url: str, directory: Path) -> Samples:
    path = directory / "download.m4a"
    path.write_bytes(client.get(url).content)
    return decode_audio(path)


def list_timings(speech: Speech) -> list[list[int]]:
    return [[timing.start_ms, timing.end_ms] for timing in speech.timings]


def test_rendered_story_has_exactly_the_published_fields(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)

    story = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    assert subscribed_client.get("/stories/cats").json() == story.model_dump(mode="json", by_alias=True)


def test_unrendered_story_has_its_text_and_scene_images(
    library: StoryLibrary, subscribed_client: TestClient
) -> None:
    load_story(library)

    story = get_story(subscribed_client)

    assert (story.media_status, story.narrations.female) == ("pending", None)
    assert [token.text for token in story.scenes[1].sentences[0].tokens] == ["Six", "cats."]
    assert subscribed_client.get(story.scenes[1].image_url).status_code == 200


def test_rendered_story_is_locked_without_a_subscription(
    library: StoryLibrary, subscribed_client: TestClient, other_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)
    render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    assert get_story(other_client).media_status == "locked"
    assert "/media/files/" not in other_client.get("/stories/cats").text
    assert other_client.post("/media/renders", json={"storyId": "cats"}).status_code == 403


def test_render_of_unknown_story_is_not_found(subscribed_client: TestClient) -> None:
    assert subscribed_client.post("/media/renders", json={"storyId": "cats"}).status_code == 404


def test_id_in_another_case_requests_the_same_renders(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)
    subscribed_client.post("/media/renders", json={"storyId": "cats"})
    task_queue.discard_tasks()

    subscribed_client.post("/media/renders", json={"storyId": "CATS"})

    assert task_queue.discard_tasks() == []


def test_audio_does_not_wait_for_the_bulk_queue(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)

    story = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    assert (story.media_status, story.clip_status, story.video_status) == ("ready", "ready", "pending")
    for narration in (story.narrations.female, story.narrations.male):
        assert narration is not None
        assert [timing.word for timing in narration.timings] == " ".join(SENTENCES).split()
        assert len(narration.sentence_spans) == 3


def test_narration_pauses_for_a_scene_change(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)

    narration = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE).narrations.female

    assert narration is not None
    assert narration.sentence_spans[1].start_ms - narration.sentence_spans[0].end_ms == 1200


def test_words_have_clips_and_meanings(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)

    story = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    [word] = [word for word in story.words if word.id == story.scenes[1].sentences[0].tokens[1].word_id]
    assert (word.text, word.meaning, word.audio is not None) == ("cats", "猫", True)


def test_each_voice_has_a_video_as_long_as_its_narration(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)

    story = render_story(subscribed_client, task_queue, BULK_QUEUE, INTERACTIVE_QUEUE)

    for narration in (story.narrations.female, story.narrations.male):
        assert narration is not None
        with av.open(io.BytesIO(subscribed_client.get(narration.video_url or "").content), "r") as container:
            assert (container.duration or 0) / 1000 == pytest.approx(narration.duration_ms, abs=100)


def test_new_artwork_keeps_the_narration(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    load_story(library)
    previous_story = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    load_story(library, scenes=SCRIPT.replace("@ night", "@ night fox"))

    story = get_story(subscribed_client)
    assert story.narrations == previous_story.narrations
    assert story.content_version != previous_story.content_version


@pytest.mark.parametrize("is_recorded", [False, True])
def test_sentence_clip_is_whole_and_has_nothing_of_the_next_sentence(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue, is_recorded: bool
) -> None:
    speech = synthesize_speech(SENTENCES, "male", {})
    encode_audio(speech.samples, library.directory / "cats.m4a")
    recordings = {"male": {"file": "cats.m4a", "timings": list_timings(speech)}}
    load_story(library, recordings=recordings if is_recorded else {})

    clips = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE).scenes[1].sentences[0].audio

    assert clips is not None
    samples = download_audio(subscribed_client, clips.male.url, library.directory)
    six, cats = clips.male.timings
    edge_count = 80 * SAMPLES_PER_MS
    assert six.start_ms >= 100
    assert 100 <= clips.male.duration_ms - cats.end_ms <= 250
    assert np.abs(np.concatenate([samples[:edge_count], samples[-edge_count:]])).max() < 0.02


def test_editor_audio_replaces_only_its_own_voice(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    speech = synthesize_speech(SENTENCES, "male", {})
    lead_in = np.zeros(2000 * SAMPLES_PER_MS, np.float32)
    encode_audio(np.concatenate([lead_in, speech.samples]), library.directory / "cats.m4a")
    load_story(library, recordings={"female": {"file": "cats.m4a"}})

    story = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    assert story.narrations.female is not None
    assert story.narrations.male is not None
    assert story.narrations.female.timings[0].start_ms == pytest.approx(2150, abs=150)
    assert story.narrations.male.timings[0].start_ms < 500
    assert story.has_voice_choice


def test_editor_video_is_served_unchanged_and_hides_the_voice_choice(
    library: StoryLibrary, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    speech = synthesize_speech(SENTENCES, "male", {})
    video_path = write_video(speech.samples, library.directory)
    load_story(library, video={"file": video_path.name, "timings": list_timings(speech)})

    story = render_story(subscribed_client, task_queue, INTERACTIVE_QUEUE)

    assert (story.has_voice_choice, story.video_status) == (False, "ready")
    assert story.narrations.female is not None
    assert subscribed_client.get(story.narrations.female.video_url or "").content == video_path.read_bytes()
    assert story.narrations.female.timings[4].start_ms == speech.timings[4].start_ms


def test_editor_video_that_phones_cannot_play_is_reported(library: StoryLibrary) -> None:
    library.write_file("cats.mp4", "not a video")
    library.write_book(create_story("cats", scenes=SCRIPT, video={"file": "cats.mp4"}))

    assert library.list_errors() == [
        "stories/animals.yaml: cats: cats.mp4 must be an .mp4 file with H.264 video and AAC audio"
    ]
