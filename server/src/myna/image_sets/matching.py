"""Finds the library lesson that a photographed page belongs to."""

import re
from collections import defaultdict

from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.image_sets.schemas import LibraryMatch
from myna.library.models import CardRecord, LessonRecord, TextbookRecord

# The share of a page's words that one lesson's cards must account for.
MIN_MATCHED_SHARE = 0.6
# Fewer words than this, such as a greeting, occur in every textbook.
MIN_MATCHED_WORD_COUNT = 12


def find_matching_lesson_id(session: Session, page_texts: list[str]) -> str | None:
    pages = [_normalize_text(text) for text in page_texts]
    matched_texts: dict[tuple[str, str], set[str]] = defaultdict(set)
    query = select(CardRecord.lesson_id, CardRecord.text).where(CardRecord.retired_at.is_(None))
    for lesson_id, text in session.execute(query):
        card_text = _normalize_text(text)
        for page in pages:
            if card_text in page:
                matched_texts[lesson_id, page].add(card_text)
    candidates = []
    for (lesson_id, page), texts in matched_texts.items():
        word_count = sum(len(text.split()) for text in texts)
        if word_count >= max(MIN_MATCHED_WORD_COUNT, MIN_MATCHED_SHARE * len(page.split())):
            candidates.append((word_count, lesson_id))
    return max(candidates)[1] if candidates else None


def get_library_match(session: Session, lesson_id: str) -> LibraryMatch | None:
    query = (
        select(LessonRecord.title, TextbookRecord.title)
        .join(TextbookRecord)
        .where(LessonRecord.id == lesson_id, LessonRecord.retired_at.is_(None))
    )
    row = session.execute(query).first()
    return LibraryMatch(lesson_id=lesson_id, lesson_title=row[0], textbook_title=row[1]) if row else None


def _normalize_text(text: str) -> str:
    """The surrounding spaces make a substring test match whole words only."""
    return f" {' '.join(re.findall(r'[a-z0-9]+', text.lower()))} "
