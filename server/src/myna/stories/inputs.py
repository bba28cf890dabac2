"""The inputs and results of a story's renders. The load stores the inputs; workers read nothing else."""

from pydantic import BaseModel

from myna.library.glossary import Definition
from myna.library.schemas import Word
from myna.media.recordings import Recording
from myna.media.types import Voice
from myna.stories.schemas import StoryScene

VIDEO_RENDERER_VERSION = 1
"""Increment it when a change to `myna.stories.video` alters the video of the same story."""


class SentenceInputs(BaseModel, frozen=True):
    text: str
    """May contain pronunciation overrides."""
    translation: str


class SceneInputs(BaseModel, frozen=True):
    image_id: str
    """Identifies the scene's artwork in `myna.stories.images`."""
    sentences: list[SentenceInputs]


class NarrationInputs(BaseModel, frozen=True):
    voice: Voice
    sentences: list[str]
    scene_sentence_counts: list[int]
    pronunciations: dict[str, str]
    recording: Recording | None
    speech_version: int


class VideoInputs(BaseModel, frozen=True):
    narrations: list[NarrationInputs]
    image_ids: list[str]
    video_version: int


class StoryInputs(BaseModel, frozen=True):
    scenes: list[SceneInputs]
    definitions: dict[str, Definition]
    pronunciations: dict[str, str]
    recordings: dict[Voice, Recording]
    """An editor's video is the recording of both voices."""
    editor_video_url: str | None
    speech_version: int
    video_version: int

    def list_texts(self) -> list[str]:
        return [sentence.text for scene in self.scenes for sentence in scene.sentences]

    def select_narration_inputs(self, voice: Voice) -> NarrationInputs:
        return NarrationInputs(
            voice=voice,
            sentences=self.list_texts(),
            scene_sentence_counts=[len(scene.sentences) for scene in self.scenes],
            pronunciations=self.pronunciations,
            recording=self.recordings.get(voice),
            speech_version=self.speech_version,
        )

    def select_video_inputs(self) -> VideoInputs:
        return VideoInputs(
            narrations=[self.select_narration_inputs("female"), self.select_narration_inputs("male")],
            image_ids=[scene.image_id for scene in self.scenes],
            video_version=self.video_version,
        )


class ClipsResult(BaseModel):
    scenes: list[StoryScene]
    words: list[Word]


class VideoResult(BaseModel):
    urls: dict[Voice, str]
