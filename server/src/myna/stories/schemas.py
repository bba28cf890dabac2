import datetime

from pydantic import Field

from myna.library.schemas import Sentence, Word
from myna.media.schemas import VoiceClips, WordTiming
from myna.media.types import MediaStatus
from myna.schemas import ApiModel
from myna.stories.types import StoryLevel


class LevelCounts(ApiModel):
    short: int
    medium: int
    long: int


class StoryBook(ApiModel):
    id: str
    title: str
    translation: str
    collection: str
    collection_title: str
    collection_translation: str
    cover_url: str = Field(description="A 3:4 image whose top 40% is free for the title, in dark ink.")
    story_count: int
    level_counts: LevelCounts


class StoryBookPage(ApiModel):
    items: list[StoryBook]
    next_cursor: int | None


class StorySummary(ApiModel):
    id: str
    book_id: str
    book_title: str
    book_translation: str
    title: str
    translation: str
    level: StoryLevel
    word_count: int
    image_url: str
    thumbnail_url: str


class StoryPage(ApiModel):
    items: list[StorySummary]
    next_cursor: str | None


class DailyPick(ApiModel):
    date: datetime.date
    story: StorySummary


class SentenceSpan(ApiModel):
    start_ms: int
    end_ms: int


class Narration(ApiModel):
    """The whole story in one voice. The audio and the video share one timeline."""

    audio_url: str
    video_url: str | None
    duration_ms: int
    timings: list[WordTiming] = Field(description="One timing per token, across all sentences.")
    sentence_spans: list[SentenceSpan] = Field(description="One span per sentence.")


class Narrations(ApiModel):
    """Each voice is rendered separately, so one can be present while `mediaStatus` is pending."""

    male: Narration | None
    female: Narration | None


class StoryScene(ApiModel):
    image_url: str
    sentences: list[Sentence]
    audio: VoiceClips | None


class StoryDetails(StorySummary):
    source: str
    has_voice_choice: bool = Field(description="False if an editor's video supplies the only voice.")
    media_status: MediaStatus = Field(description="The status of the narration audio in both voices.")
    clip_status: MediaStatus = Field(
        description="The status of `words`, the tokens' `wordId`, and the scenes' and sentences' `audio`."
    )
    video_status: MediaStatus
    content_version: str


class Story(StoryDetails):
    narrations: Narrations
    scenes: list[StoryScene]
    words: list[Word]
