"""Completes a set's cards from the glossary, and converts them to the inputs of a lesson's CardSet."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from myna.image_sets.card_kinds import classify_text
from myna.image_sets.schemas import CardInput, Gloss, ImageSetCard
from myna.library.card_sets import CardSource
from myna.library.glossary import Definition, find_headword
from myna.library.schemas import Speaker
from myna.speech.text import split_tokens

MAX_PASSAGE_CARD_COUNT = 12


def complete_card(card: CardInput, glossary: Mapping[str, Definition]) -> ImageSetCard:
    kind = classify_text(card.text)
    definition = _find_definition(card.text, glossary) if kind == "word" else None
    if definition:
        glosses = [Gloss(text=card.text, meaning=definition.meaning)]
    else:
        definitions = [(token, _find_definition(token.word, glossary)) for token in split_tokens(card.text)]
        glosses = [
            Gloss(text=token.text, meaning=item.meaning if item else None) for token, item in definitions
        ]
    image_url = definition.image_url if definition else None
    return ImageSetCard(**card.model_dump(), kind=kind, image_url=image_url, glosses=glosses)


def create_card_sources(image_set_id: UUID, cards: Sequence[ImageSetCard]) -> list[CardSource]:
    """Each run of sentence cards or dialogue lines from one page is a passage, as is any other paragraph."""
    sources = []
    passage_start = 0
    for index, card in enumerate(cards):
        is_same_run = index > 0 and _is_same_passage(cards[index - 1], card)
        if not is_same_run or index - passage_start == MAX_PASSAGE_CARD_COUNT:
            passage_start = index
        sources.append(
            CardSource(
                id=f"{image_set_id}.c{index}",
                image_set_id=str(image_set_id),
                kind=card.kind,
                text=card.text,
                translation=card.translation,
                speaker=Speaker(name=card.speaker, image_url=None) if card.speaker else None,
                passage_id=f"{image_set_id}.p{passage_start}"
                if card.kind != "word" or card.speaker
                else None,
                # Consolidation recites the key sentences, and a photo does not say which they are.
                is_key_sentence=card.kind == "sentence",
            )
        )
    return sources


def _is_same_passage(previous: ImageSetCard, card: ImageSetCard) -> bool:
    is_dialogue = bool(previous.speaker and card.speaker)
    is_sentence_run = previous.kind == card.kind == "sentence"
    return previous.page_index == card.page_index and (is_dialogue or is_sentence_run)


def _find_definition(text: str | None, glossary: Mapping[str, Definition]) -> Definition | None:
    headword = find_headword(text, glossary) if text else None
    return glossary[headword] if headword else None
