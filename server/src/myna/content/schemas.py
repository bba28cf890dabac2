"""The formats of the YAML files that describe publishers, textbooks and the glossary."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, NonNegativeInt, RootModel, StringConstraints
from pydantic.alias_generators import to_camel

from myna.library.types import CardKind, StartGrade, Term
from myna.media.types import Voice

_IDENTIFIER_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"

Identifier = Annotated[str, StringConstraints(pattern=_IDENTIFIER_PATTERN, max_length=64)]
CardIdentifier = Annotated[str, StringConstraints(pattern=_IDENTIFIER_PATTERN, max_length=24)]
Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
CoverColor = Literal["blue", "green", "yellow", "purple", "coral"]


class ContentModel(BaseModel):
    """Keys are camelCase. Unknown keys are errors, which catches typos and unquoted commas."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class RecordingEntry(ContentModel):
    """An editor's audio file, relative to the content directory, and a [startMs, endMs] pair per token."""

    file: Text
    timings: list[tuple[NonNegativeInt, NonNegativeInt]] | None = None


class CardEntry(ContentModel):
    id: CardIdentifier
    kind: CardKind
    text: Text
    translation: Text | None = None
    explanation: Text | None = None
    image: str | None = None
    speaker: Title | None = None
    passage: CardIdentifier | None = None
    key: bool = False
    recordings: dict[Voice, RecordingEntry] = Field(default_factory=dict)


class LessonEntry(ContentModel):
    id: Identifier
    title: Title
    translation: Title
    image: str
    cards: Annotated[list[CardEntry], Field(min_length=1)]


class UnitEntry(ContentModel):
    label: Title
    title: Title
    translation: Title | None = None
    lessons: Annotated[list[LessonEntry], Field(min_length=1)]


class CoverEntry(ContentModel):
    """`file`, a JPEG, PNG or WebP of the printed cover, replaces the one drawn from `color` and `image`."""

    color: CoverColor = "blue"
    image: str = "open-book"
    file: Text | None = None


class TextbookEntry(ContentModel):
    id: Identifier
    publisher: Identifier
    series: Identifier | None = None
    title: Title
    grade: Annotated[int, Field(ge=1, le=6)]
    term: Term
    start_grade: StartGrade
    isbn: str
    cover: CoverEntry
    speakers: dict[Title, str] = Field(default_factory=dict)
    units: Annotated[list[UnitEntry], Field(min_length=1)]

    @property
    def lessons(self) -> list[LessonEntry]:
        return [lesson for unit in self.units for lesson in unit.lessons]


class PublisherEntry(ContentModel):
    id: Identifier
    name: Title
    translation: Title


class PublisherList(RootModel[list[PublisherEntry]]):
    pass


class WordMapping(RootModel[dict[Title, Title]]):
    """A glossary or pronunciation file."""
