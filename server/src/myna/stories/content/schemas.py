"""The formats of collections.yaml, stories/*.yaml and the sprite and background indexes."""

from typing import Annotated

from pydantic import Field, RootModel, StringConstraints

from myna.content.schemas import ContentModel, Identifier, RecordingEntry, Title
from myna.media.types import Voice
from myna.stories.scenes.artwork import BackgroundEntry, SpriteEntry
from myna.stories.scenes.cover import MAX_COVER_SPRITE_COUNT, CoverColor
from myna.stories.types import StoryLevel

Source = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class CollectionEntry(ContentModel):
    id: Identifier
    title: Title
    translation: Title


class StoryEntry(ContentModel):
    id: Identifier
    title: Title
    translation: Title
    level: StoryLevel
    source: Source
    scenes: str
    recordings: dict[Voice, RecordingEntry] = Field(default_factory=dict)
    video: RecordingEntry | None = None


class BookCoverEntry(ContentModel):
    color: CoverColor
    sprites: Annotated[list[str], Field(min_length=1, max_length=MAX_COVER_SPRITE_COUNT)]


class BookEntry(ContentModel):
    id: Identifier
    title: Title
    translation: Title
    collection: Identifier
    cover: BookCoverEntry
    stories: Annotated[list[StoryEntry], Field(min_length=1)]


class CollectionList(RootModel[list[CollectionEntry]]):
    pass


class SpriteIndex(RootModel[dict[Identifier, SpriteEntry]]):
    pass


class BackgroundIndex(RootModel[dict[Identifier, BackgroundEntry]]):
    pass
