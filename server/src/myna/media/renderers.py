"""The renderer of each render kind: a function of the job's inputs that returns the result to store."""

from collections.abc import Callable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import get_args

from myna.library.card_sets import CardSetSource, render_card_set
from myna.library.service import LESSON_RENDER_KIND
from myna.media.audio import encode_audio
from myna.media.clips import ClipRenderer, Utterance
from myna.media.letters import LETTERS_RENDER_KIND
from myna.media.schemas import LetterClips
from myna.media.storage import MediaStorage
from myna.media.types import Voice
from myna.speech.synthesis import synthesize_speech
from myna.speech.transcription import LETTER_CLIP_TEXTS
from myna.stories.jobs import CLIPS_RENDER_KIND, NARRATION_RENDER_KIND, VIDEO_RENDER_KIND
from myna.stories.renderers import render_narration, render_story_clips, render_story_video


def render_lesson(inputs: str, storage: MediaStorage) -> str:
    return render_card_set(CardSetSource.model_validate_json(inputs), storage).model_dump_json(by_alias=True)


def render_letters(inputs: str, storage: MediaStorage) -> str:
    renderer = ClipRenderer(storage, pronunciations={})
    letters = {letter: renderer.render_clips([Utterance(text)]) for letter, text in LETTER_CLIP_TEXTS.items()}
    return LetterClips(media_status="ready", letters=letters).model_dump_json(by_alias=True)


def warm_up_renderers() -> None:
    for voice in get_args(Voice):
        speech = synthesize_speech(["Is it ready?"], voice, {})
    with TemporaryDirectory() as directory:
        encode_audio(speech.samples, Path(directory) / "speech.m4a")


RENDERERS: dict[str, Callable[[str, MediaStorage], str]] = {
    LESSON_RENDER_KIND: render_lesson,
    LETTERS_RENDER_KIND: render_letters,
    NARRATION_RENDER_KIND: render_narration,
    CLIPS_RENDER_KIND: render_story_clips,
    VIDEO_RENDER_KIND: render_story_video,
}
