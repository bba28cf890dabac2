"""Builds the CardSet of a lesson or an image set. Uses no database."""

import hashlib
import re
from collections import defaultdict
from collections.abc import Mapping, Sequence

from pydantic import BaseModel, Field

from myna.library.glossary import Definition, find_definitions, find_headword, normalize_headword
from myna.library.pronunciations import select_pronunciations
from myna.library.schemas import Card, CardSet, Passage, Speaker
from myna.library.sentences import SentenceBuilder, list_words
from myna.library.types import CardKind
from myna.media.clips import SHARED_CLIP_DIRECTORY, ClipRenderer, Utterance, create_utterances
from myna.media.recordings import Recording
from myna.media.schemas import VoiceClips
from myna.media.storage import MediaStorage
from myna.media.types import MediaStatus, Voice
from myna.speech.synthesis import RENDERER_VERSION
from myna.speech.text import split_sentences, strip_overrides

_CHINESE_SENTENCE = re.compile(r"[^。！？]+[。！？]*[”’」）]*")


class CardSource(BaseModel, frozen=True):
    id: str
    kind: CardKind
    text: str
    """May contain pronunciation overrides."""
    lesson_id: str | None = None
    image_set_id: str | None = None
    translation: str | None = None
    explanation: str | None = None
    image_url: str | None = None
    speaker: Speaker | None = None
    passage_id: str | None = None
    is_key_sentence: bool = False
    recordings: dict[Voice, Recording] = Field(default_factory=dict)


class CardSetSource(BaseModel, frozen=True):
    """Every input of a CardSet, and nothing else, so its hash is the CardSet's version."""

    cards: list[CardSource]
    definitions: dict[str, Definition]
    pronunciations: dict[str, str]
    renderer_version: int

    def compute_version(self) -> str:
        return hashlib.sha256(self.model_dump_json().encode()).hexdigest()[:32]


def create_card_set_source(
    cards: Sequence[CardSource], glossary: Mapping[str, Definition], pronunciations: Mapping[str, str]
) -> CardSetSource:
    """Select the glossary entries and pronunciations that `cards` use."""
    words = list_words(card.text for card in cards)
    completed_cards = [_complete_word_card(card, glossary) if card.kind == "word" else card for card in cards]
    # A word card gives the sense that this lesson teaches, so it takes precedence over the glossary.
    card_definitions = {
        normalize_headword(strip_overrides(card.text)): Definition(
            meaning=card.translation, image_url=card.image_url
        )
        for card in completed_cards
        if card.kind == "word" and card.translation
    }
    return CardSetSource(
        cards=completed_cards,
        definitions=find_definitions(words, glossary) | find_definitions(words, card_definitions),
        pronunciations=select_pronunciations((card.text for card in cards), pronunciations),
        renderer_version=RENDERER_VERSION,
    )


def build_card_set(source: CardSetSource, media_status: MediaStatus) -> CardSet:
    """Return the text of `source` without audio."""
    return _assemble_card_set(source, None, media_status)


def render_card_set(
    source: CardSetSource, storage: MediaStorage, clip_directory: str = SHARED_CLIP_DIRECTORY
) -> CardSet:
    """Return `source` with audio, rendering the clips that `clip_directory` lacks. For workers only."""
    return _assemble_card_set(source, ClipRenderer(storage, source.pronunciations, clip_directory), "ready")


def _complete_word_card(card: CardSource, glossary: Mapping[str, Definition]) -> CardSource:
    headword = find_headword(strip_overrides(card.text), glossary)
    if headword is None:
        return card
    definition = glossary[headword]
    return card.model_copy(
        update={
            "translation": card.translation or definition.meaning,
            "image_url": card.image_url or definition.image_url,
        }
    )


def _assemble_card_set(
    source: CardSetSource, clip_renderer: ClipRenderer | None, media_status: MediaStatus
) -> CardSet:
    builder = SentenceBuilder(source.definitions, source.pronunciations, clip_renderer)
    cards = []
    passage_cards: dict[str, list[Card]] = defaultdict(list)
    passage_utterances: dict[str, list[Utterance]] = defaultdict(list)
    for card_source in source.cards:
        sentences = split_sentences(card_source.text)
        utterances = create_utterances(sentences, source.pronunciations, card_source.recordings)
        card = _build_card(card_source, utterances, builder, media_status)
        cards.append(card)
        if card.passage_id:
            passage_cards[card.passage_id].append(card)
            passage_utterances[card.passage_id] += utterances
    return CardSet(
        cards=cards,
        passages=[
            _build_passage(passage_id, passage_cards[passage_id], builder.render_audio(utterances))
            for passage_id, utterances in passage_utterances.items()
        ],
        words=builder.build_words(),
        media_status=media_status,
        content_version=source.compute_version(),
    )


def _build_card(
    source: CardSource, utterances: list[Utterance], builder: SentenceBuilder, media_status: MediaStatus
) -> Card:
    translations = _split_translation(source.translation, len(utterances))
    return Card(
        id=source.id,
        lesson_id=source.lesson_id,
        image_set_id=source.image_set_id,
        kind=source.kind,
        text=strip_overrides(source.text),
        translation=source.translation,
        explanation=source.explanation,
        image_url=source.image_url,
        speaker=source.speaker,
        passage_id=source.passage_id,
        is_key_sentence=source.is_key_sentence,
        sentences=[
            builder.build_sentence(utterance, translation, source.speaker)
            for utterance, translation in zip(utterances, translations, strict=True)
        ],
        audio=builder.render_audio(utterances),
        media_status=media_status,
    )


def _build_passage(passage_id: str, cards: list[Card], audio: VoiceClips | None) -> Passage:
    translations = [card.translation for card in cards if card.translation]
    return Passage(
        id=passage_id,
        text=" ".join(card.text for card in cards),
        translation="".join(translations) if len(translations) == len(cards) else None,
        sentences=[sentence for card in cards for sentence in card.sentences],
        audio=audio,
    )


def _split_translation(translation: str | None, sentence_count: int) -> Sequence[str | None]:
    """Give each sentence its own translation if the two languages have equally many sentences."""
    if sentence_count == 1:
        return [translation]
    parts = [part.strip() for part in _CHINESE_SENTENCE.findall(translation or "")]
    return parts if len(parts) == sentence_count else [None] * sentence_count
