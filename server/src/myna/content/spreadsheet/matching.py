"""Finds the lessons and cards of an earlier import in an edited sheet, so that they keep their ids."""

import hashlib
import re
from collections.abc import Callable, Sequence
from difflib import SequenceMatcher
from typing import TypeVar

from myna.content.schemas import CardEntry, LessonEntry
from myna.content.spreadsheet.parsing import CardDraft, LessonDraft

DraftT = TypeVar("DraftT")
EntryT = TypeVar("EntryT")

_MIN_TEXT_SIMILARITY = 0.75
_MIN_TRANSLATION_SIMILARITY = 0.5
_MIN_SHARED_CARD_RATIO = 0.4
_HASH_LENGTH = 6


def match_lessons(drafts: Sequence[LessonDraft], entries: Sequence[LessonEntry]) -> list[LessonEntry | None]:
    """Return the entry that each draft continues: the one with most of its cards, or with its title."""
    return _match_best_pairs(drafts, entries, _score_lesson)


def match_cards(drafts: Sequence[CardDraft], entries: Sequence[CardEntry]) -> list[CardEntry | None]:
    """Return the entry that each draft continues: the one with its text, or a corrected form of it."""
    return _match_best_pairs(drafts, entries, _score_card)


def create_id(prefix: str, source: str, used_ids: set[str]) -> str:
    """Derive an id from `source` and add it to `used_ids`.

    A counter would hand a deleted card's id, and with it children's progress, to the next new card.
    """
    digest = _normalize_text(source)
    while True:
        digest = hashlib.sha256(digest.encode()).hexdigest()
        candidate = prefix + digest[:_HASH_LENGTH]
        if candidate not in used_ids:
            used_ids.add(candidate)
            return candidate


def _match_best_pairs(
    drafts: Sequence[DraftT], entries: Sequence[EntryT], score_pair: Callable[[DraftT, EntryT], float]
) -> list[EntryT | None]:
    """Pair greedily by descending score, then in order. A score of 0 never matches."""
    pairs = sorted(
        (-score_pair(draft, entry), draft_index, entry_index)
        for draft_index, draft in enumerate(drafts)
        for entry_index, entry in enumerate(entries)
    )
    matches: dict[int, int] = {}
    for negative_score, draft_index, entry_index in pairs:
        if negative_score < 0 and draft_index not in matches and entry_index not in matches.values():
            matches[draft_index] = entry_index
    return [entries[matches[index]] if index in matches else None for index in range(len(drafts))]


def _score_lesson(draft: LessonDraft, entry: LessonEntry) -> float:
    draft_texts = {_normalize_text(card.text) for card in draft.cards}
    entry_texts = {_normalize_text(card.text) for card in entry.cards}
    shared_ratio = len(draft_texts & entry_texts) / max(len(draft_texts), len(entry_texts))
    has_same_title = _normalize_text(draft.title) == _normalize_text(entry.title)
    if has_same_title:
        # Shared cards outweigh the title, because titles such as "Lesson 2" shift on an insertion.
        return shared_ratio + _MIN_SHARED_CARD_RATIO / 2
    return shared_ratio if shared_ratio >= _MIN_SHARED_CARD_RATIO else 0


def _score_card(draft: CardDraft, entry: CardEntry) -> float:
    text_similarity = _measure_similarity(draft.text, entry.text)
    translation_similarity = _measure_similarity(draft.translation, entry.translation or "")
    # A correction keeps the meaning: "mouse" is not a corrected "house".
    is_corrected = (
        text_similarity >= _MIN_TEXT_SIMILARITY and translation_similarity >= _MIN_TRANSLATION_SIMILARITY
    )
    is_reworded = bool(draft.translation) and translation_similarity == 1 and draft.kind == entry.kind
    if not (text_similarity == 1 or is_corrected or is_reworded):
        return 0
    same_field_count = (draft.kind == entry.kind) + (draft.speaker == (entry.speaker or ""))
    return 10 * (text_similarity == 1) + text_similarity + translation_similarity + same_field_count


def _measure_similarity(first: str, second: str) -> float:
    return SequenceMatcher(None, _normalize_text(first), _normalize_text(second), autojunk=False).ratio()


def _normalize_text(text: str) -> str:
    return re.sub(r"\W", "", text.casefold())
