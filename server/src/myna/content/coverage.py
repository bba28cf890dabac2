"""Measures how much of the running text the glossary defines."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

from myna.content.context import ContentContext
from myna.library.glossary import find_headword, find_lemma
from myna.speech.text import split_tokens

_SENTENCE_ENDINGS = (".", "!", "?", ":", '"', "”")


@dataclass(frozen=True)
class Coverage:
    """`word_count` is the running words, names and numbers aside; `missing_words` are lemmas."""

    word_count: int
    missing_words: Counter[str]
    names: set[str]

    @property
    def percentage(self) -> float:
        return 100 * (1 - self.missing_words.total() / self.word_count) if self.word_count else 100.0


def select_texts(context: ContentContext, paths: Sequence[Path]) -> list[str]:
    """Return the spoken texts of the files at `paths`, or all texts if `paths` is empty."""
    files = {text.location.file for text in context.texts}
    if paths:
        files = {file for file in files if any(path.samefile(context.directory / file) for path in paths)}
    return [text.text for text in context.texts if text.location.file in files]


def measure_coverage(texts: Iterable[str], glossary: Mapping[str, object]) -> Coverage:
    """A name is an undefined word that is capitalized inside a sentence and never in lower case."""
    word_counts: Counter[str] = Counter()
    lower_case_words: set[str] = set()
    capitalized_words: set[str] = set()
    for text in texts:
        starts_sentence = True
        for token in split_tokens(text):
            if token.word and token.word[0].isalpha():
                word = token.word.lower()
                word_counts[word] += 1
                if token.word[0].islower():
                    lower_case_words.add(word.removesuffix("'s"))
                elif not starts_sentence and token.text[0].isalpha():
                    capitalized_words.add(word.removesuffix("'s"))
            starts_sentence = token.text.endswith(_SENTENCE_ENDINGS)

    possible_names = capitalized_words - lower_case_words
    undefined_words = {word for word in word_counts if find_headword(word, glossary) is None}
    names = {word for word in undefined_words if word.removesuffix("'s") in possible_names}
    missing_words: Counter[str] = Counter()
    for word in sorted(undefined_words - names):
        missing_words[find_lemma(word)] += word_counts[word]
    return Coverage(word_counts.total() - sum(word_counts[name] for name in names), missing_words, names)
