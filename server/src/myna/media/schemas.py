from typing import Annotated, Self

from pydantic import Field, model_validator

from myna.media.types import MediaStatus
from myna.schemas import ApiModel


class WordTiming(ApiModel):
    """A silent token has `startMs` equal to `endMs`."""

    word: str
    start_ms: int
    end_ms: int


class Clip(ApiModel):
    url: str
    duration_ms: int
    peaks: list[int] = Field(description="Waveform levels from 0 to 100, evenly spaced over the clip.")
    timings: list[WordTiming] = Field(description="One timing per token, across all of the clip's sentences.")


class VoiceClips(ApiModel):
    male: Clip
    female: Clip


class LetterClips(ApiModel):
    media_status: MediaStatus
    letters: dict[str, VoiceClips] = Field(description="The names of a to z; empty unless ready.")


class RenderRequest(ApiModel):
    """Exactly one id is required."""

    lesson_id: Annotated[str, Field(max_length=64)] | None = None
    story_id: Annotated[str, Field(max_length=64)] | None = None
    textbook_id: Annotated[str, Field(max_length=64)] | None = None

    @model_validator(mode="after")
    def check_one_id(self) -> Self:
        if [self.lesson_id, self.story_id, self.textbook_id].count(None) != 2:
            raise ValueError("Exactly one of lessonId, storyId and textbookId is required")
        return self


class RenderResponse(ApiModel):
    media_status: MediaStatus
