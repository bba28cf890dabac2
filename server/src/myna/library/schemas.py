from pydantic import Field

from myna.library.types import CardKind, StartGrade, Term
from myna.media.schemas import VoiceClips
from myna.media.types import MediaStatus
from myna.schemas import ApiModel


class Publisher(ApiModel):
    id: str
    name: str
    translation: str
    sort_order: int
    textbook_count: int


class Textbook(ApiModel):
    id: str
    publisher_id: str
    title: str
    grade: int
    term: Term
    start_grade: StartGrade
    isbn: str
    cover_url: str
    lesson_count: int
    next_textbook_id: str | None = Field(description="The next volume of the same series.")


class Lesson(ApiModel):
    id: str
    textbook_id: str
    unit_no: int
    unit_label: str
    unit_title: str
    unit_translation: str | None
    title: str
    translation: str
    order: int = Field(description="The position in the textbook, from 1.")
    image_url: str
    card_count: int
    content_version: str = Field(description="Changes whenever the lesson's cards or their media change.")


class Token(ApiModel):
    text: str = Field(description="The displayed text, with its punctuation.")
    word_id: str | None = Field(description="Null for a token that is not spoken.")


class Word(ApiModel):
    id: str
    text: str
    meaning: str | None
    image_url: str | None
    audio: VoiceClips | None


class Speaker(ApiModel):
    name: str
    image_url: str | None


class Sentence(ApiModel):
    text: str
    translation: str | None
    speaker: Speaker | None
    tokens: list[Token]
    audio: VoiceClips | None


class Passage(ApiModel):
    """All the cards with one `passageId`, in order."""

    id: str
    text: str
    translation: str | None
    sentences: list[Sentence]
    audio: VoiceClips | None


class Card(ApiModel):
    id: str
    lesson_id: str | None
    image_set_id: str | None
    kind: CardKind
    text: str
    translation: str | None
    explanation: str | None
    image_url: str | None
    speaker: Speaker | None
    passage_id: str | None
    is_key_sentence: bool
    sentences: list[Sentence]
    audio: VoiceClips | None
    media_status: MediaStatus


class CardSet(ApiModel):
    """Every `audio` field is null unless `mediaStatus` is ready."""

    cards: list[Card]
    passages: list[Passage]
    words: list[Word]
    media_status: MediaStatus
    content_version: str
