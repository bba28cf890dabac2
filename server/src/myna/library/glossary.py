"""Looks up the Chinese meaning and image of an English word or phrase."""

from collections.abc import Iterable, Mapping
from functools import lru_cache

import simplemma
from pydantic import BaseModel


class Definition(BaseModel, frozen=True):
    meaning: str
    image_url: str | None = None


def normalize_headword(text: str) -> str:
    return " ".join(text.replace("’", "'").lower().split())


@lru_cache(maxsize=50_000)
def list_headword_candidates(text: str) -> tuple[str, ...]:
    """Return the headwords that can define `text`, best first: itself, its possessor, then its lemma."""
    word = normalize_headword(text)
    possessor = word.removesuffix("'s").removesuffix("'")
    # The lemma of a contraction drops its second word: "don't" would be defined as "do".
    if not possessor or "'" in possessor:
        return (word,)
    return tuple(dict.fromkeys([word, possessor, simplemma.lemmatize(possessor, lang="en").lower()]))


def find_headword(text: str, headwords: Mapping[str, object]) -> str | None:
    return next((candidate for candidate in list_headword_candidates(text) if candidate in headwords), None)


def find_definitions(texts: Iterable[str], glossary: Mapping[str, Definition]) -> dict[str, Definition]:
    """Return the definition of each of `texts` that has one, keyed by the normalized text."""
    headwords = {normalize_headword(text): find_headword(text, glossary) for text in texts}
    return {text: glossary[headword] for text, headword in sorted(headwords.items()) if headword}
