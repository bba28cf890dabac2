"""Search terms. An English word matches by prefix, and Chinese text by its pairs of characters."""

import re
import unicodedata
from itertools import pairwise

MAX_TERM_LENGTH = 12
MAX_QUERY_TERM_COUNT = 6

_ENGLISH_WORD = re.compile(r"[a-z0-9]+")
_CHINESE_RUN = re.compile(r"[\u3400-\u9fff]+")
_IGNORED_CHARACTER = re.compile(r"['’\u0300-\u036f]")
_STOP_WORDS = frozenset({"a", "an", "and", "of", "the"})


def create_index_terms(title: str, translation: str) -> set[str]:
    text = _normalize_text(f"{title} {translation}")
    terms = {
        word[:length]
        for word in _ENGLISH_WORD.findall(text)
        for length in range(1, min(len(word), MAX_TERM_LENGTH) + 1)
    }
    for run in _CHINESE_RUN.findall(text):
        terms.update(run, map("".join, pairwise(run)))
    return terms


def create_query_terms(query: str) -> list[str]:
    """Return the terms that a story must all have, the longest and so probably the rarest first."""
    text = _normalize_text(query)
    terms = {word[:MAX_TERM_LENGTH] for word in _ENGLISH_WORD.findall(text)}
    for run in _CHINESE_RUN.findall(text):
        terms.update(map("".join, pairwise(run)) if len(run) > 1 else run)
    return sorted(terms - _STOP_WORDS or terms, key=lambda term: (-len(term), term))[:MAX_QUERY_TERM_COUNT]


def _normalize_text(text: str) -> str:
    """Fold case, full-width forms, accents and apostrophes."""
    return _IGNORED_CHARACTER.sub("", unicodedata.normalize("NFKD", text).casefold())
