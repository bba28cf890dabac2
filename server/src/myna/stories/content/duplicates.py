"""Detects a tale that appears twice, by its title, its source or its text."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence

from myna.content.problems import Location
from myna.stories.content.sources import normalize_reference, split_references

NEAR_DUPLICATE_RATIO = 0.35

_TITLE_WORD = re.compile(r"\w+")
_TITLE_STOP_WORDS = frozenset({"a", "an", "the", "and"})
# Bounds the work per trigram, so that the check is linear in the number of stories. A copy or a
# template still matches the first stories that used its trigrams.
_MAX_POSTING_COUNT = 8


class TaleIndex:
    """The titles and sources seen so far. Entries with the same id are the same tale."""

    def __init__(self) -> None:
        self._owners: dict[tuple[str, str], tuple[str, Location]] = {}

    def add_tale(self, tale_id: str, titles: Sequence[str], source: str, location: Location) -> Iterator[str]:
        """Yield one message per title or source reference that another tale already has."""
        keys = [("Title", _normalize_title(title), title) for title in titles]
        keys += [("Source", normalize_reference(text), text) for text in split_references(source)]
        for kind, key, text in keys:
            owner_id, owner_location = self._owners.setdefault((kind, key), (tale_id, location))
            if owner_id != tale_id:
                yield f"{kind} {text!r} duplicates {owner_location}"


class TextIndex:
    """An inverted index from word trigrams to the stories that contain them."""

    def __init__(self) -> None:
        self._postings: defaultdict[int, list[int]] = defaultdict(list)
        self._locations: list[Location] = []
        self._trigram_counts: list[int] = []

    def add_text(self, words: Sequence[str], location: Location) -> str | None:
        """Return a message if `words` shares NEAR_DUPLICATE_RATIO of its trigrams with an earlier text."""
        trigrams = set(map(hash, zip(words, words[1:], words[2:], strict=False)))
        shared_counts: Counter[int] = Counter()
        for trigram in trigrams:
            postings = self._postings[trigram]
            if postings:
                shared_counts.update(postings)
            if len(postings) < _MAX_POSTING_COUNT:
                postings.append(len(self._locations))
        self._locations.append(location)
        self._trigram_counts.append(len(trigrams))

        for index, shared_count in shared_counts.most_common(1):
            ratio = shared_count / min(len(trigrams), self._trigram_counts[index])
            if ratio >= NEAR_DUPLICATE_RATIO:
                return f"Near-duplicate of {self._locations[index]} ({ratio:.0%} of word trigrams shared)"
        return None


def _normalize_title(title: str) -> str:
    """Ignore articles and word order: 'The Hare and the Tortoise' equals 'Tortoise and Hare'."""
    return " ".join(sorted(set(_TITLE_WORD.findall(title.casefold())) - _TITLE_STOP_WORDS))
