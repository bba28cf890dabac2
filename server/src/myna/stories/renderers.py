"""The workers' side of `myna.stories.jobs`: each renderer maps a job's inputs to its result."""

import secrets
from itertools import islice

from myna.library.sentences import SentenceBuilder
from myna.media.audio import encode_audio
from myna.media.clips import ClipRenderer, create_utterances
from myna.media.recordings import load_recorded_speech
from myna.media.schemas import WordTiming
from myna.media.storage import PUBLIC_PREFIX, MediaStorage
from myna.media.types import Voice
from myna.speech.synthesis import synthesize_speech
from myna.stories.images import get_image_url, render_scene_layers
from myna.stories.inputs import ClipsResult, NarrationInputs, StoryInputs, VideoInputs, VideoResult
from myna.stories.pacing import add_pauses
from myna.stories.schemas import Narration, SentenceSpan, StoryScene
from myna.stories.video.encoding import encode_video
from myna.stories.video.timeline import create_timeline


class _StoredNarration(Narration):
    audio_name: str


def render_narration(inputs: str, storage: MediaStorage) -> str:
    """Return a Narration without `videoUrl`, which the API adds from the video's render."""
    narration = _get_or_render_narration(NarrationInputs.model_validate_json(inputs), storage)
    return narration.model_dump_json(by_alias=True, exclude={"audio_name", "video_url"})


def render_story_clips(inputs: str, storage: MediaStorage) -> str:
    """Render a clip of each scene, sentence and distinct word, for Practice and Spell."""
    story = StoryInputs.model_validate_json(inputs)
    builder = SentenceBuilder(
        story.definitions, story.pronunciations, ClipRenderer(storage, story.pronunciations)
    )
    remaining_utterances = iter(create_utterances(story.list_texts(), story.pronunciations, story.recordings))
    scenes = []
    for scene in story.scenes:
        utterances = list(islice(remaining_utterances, len(scene.sentences)))
        sentences = [
            builder.build_sentence(utterance, item.translation)
            for utterance, item in zip(utterances, scene.sentences, strict=True)
        ]
        scenes.append(
            StoryScene(
                image_url=get_image_url(scene.image_id),
                sentences=sentences,
                audio=builder.render_audio(utterances),
            )
        )
    return ClipsResult(scenes=scenes, words=builder.build_words()).model_dump_json(by_alias=True)


def render_story_video(inputs: str, storage: MediaStorage) -> str:
    """Render one video per voice, because each voice has its own timings."""
    video = VideoInputs.model_validate_json(inputs)
    scene_layers = [render_scene_layers(storage, image_id) for image_id in video.image_ids]
    urls: dict[Voice, str] = {}
    for narration_inputs in video.narrations:
        narration = _get_or_render_narration(narration_inputs, storage)
        scenes = create_timeline(
            scene_layers,
            narration_inputs.scene_sentence_counts,
            narration_inputs.sentences,
            narration.sentence_spans,
        )
        name = _create_file_name("mp4")
        with storage.create_file(name) as path:
            encode_video(scenes, storage.get_path(narration.audio_name), narration.duration_ms, path)
        urls[narration_inputs.voice] = storage.get_url(name)
    return VideoResult(urls=urls).model_dump_json()


def _get_or_render_narration(inputs: NarrationInputs, storage: MediaStorage) -> _StoredNarration:
    """The narration job and the video job both need the audio; whichever runs first renders it."""
    record_name = f"narrations/{storage.derive_name(inputs.model_dump_json())}.json"
    if storage.has_file(record_name):
        return _StoredNarration.model_validate_json(storage.read_file(record_name))

    if inputs.recording:
        speech = load_recorded_speech(storage, inputs.recording)
    else:
        speech = synthesize_speech(inputs.sentences, inputs.voice, inputs.pronunciations)
        speech = add_pauses(speech, inputs.scene_sentence_counts)
    audio_name = _create_file_name("m4a")
    with storage.create_file(audio_name) as path:
        encode_audio(speech.samples, path)
    narration = _StoredNarration(
        audio_name=audio_name,
        audio_url=storage.get_url(audio_name),
        video_url=None,
        duration_ms=speech.duration_ms,
        timings=[WordTiming.model_validate(timing) for timing in speech.timings],
        sentence_spans=[SentenceSpan.model_validate(span) for span in speech.sentence_spans],
    )
    storage.write_file(record_name, narration.model_dump_json().encode())
    return narration


def _create_file_name(extension: str) -> str:
    """The name is random because samples differ between runs: a file must not change while it streams."""
    file_id = secrets.token_hex(16)
    return f"{PUBLIC_PREFIX}stories/{file_id[:2]}/{file_id}.{extension}"
