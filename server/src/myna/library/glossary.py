"""Looks up the Chinese meaning and image of an English word or phrase."""

import re
from collections.abc import Iterable, Mapping
from functools import lru_cache

import simplemma
from pydantic import BaseModel

# For words that simplemma leaves whole because they are nouns or adjectives too ("drawing", "fixed"),
# or reduces to a rare verb ("thieves" to "thieve").
_SUFFIX_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(.*[aeiou]([bdgmnpt]))\2(?:ing|ed)", r"\1"),
        (r"(.*[^aeiou][aeiou][^aeiouwxy])(?:ing|ed)", r"\1e"),
        (r"(.*[aeiou].*[^e])(?:ing|ed)", r"\1"),
        (r"(.*[aeiou].*[^e])(?:ing|ed)", r"\1e"),
        (r"(.{3,}el)l(?:ing|ed)", r"\1"),
        (r"(.{2,}[ael])ves", r"\1f"),
        (r"(.{2,}[^s])s", r"\1"),
        (r"(.{2,}(?:[sxz]|[cs]h))es", r"\1"),
    )
]


class Definition(BaseModel, frozen=True):
    meaning: str
    image_url: str | None = None


def normalize_headword(text: str) -> str:
    return " ".join(text.replace("’", "'").lower().split())


def find_lemma(word: str) -> str:
    """Return the dictionary form of the normalized `word`."""
    possessor = _remove_possessive(word)
    # The lemma of a contraction drops its second word: "don't" would become "do".
    if not possessor or "'" in possessor:
        return word
    return simplemma.lemmatize(possessor, lang="en").lower()


def find_headword(text: str, headwords: Mapping[str, object]) -> str | None:
    return next((candidate for candidate in _list_headword_candidates(text) if candidate in headwords), None)


def find_definitions(texts: Iterable[str], glossary: Mapping[str, Definition]) -> dict[str, Definition]:
    """Return the definition of each of `texts` that has one, keyed by the normalized text."""
    headwords = {normalize_headword(text): find_headword(text, glossary) for text in texts}
    return {text: glossary[headword] for text, headword in sorted(headwords.items()) if headword}


@lru_cache(maxsize=50_000)
def _list_headword_candidates(text: str) -> tuple[str, ...]:
    """Return the headwords that can define `text`, best first."""
    word = normalize_headword(text)
    stems = [match.expand(stem) for pattern, stem in _SUFFIX_RULES if (match := pattern.fullmatch(word))]
    return (word, _remove_possessive(word), find_lemma(word), *stems)


def _remove_possessive(word: str) -> str:
    return word.removesuffix("'s").removesuffix("'")
