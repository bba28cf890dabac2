"""Finds the editors' pronunciations that a text depends on, so that only those enter its render key."""

from collections.abc import Iterable, Iterator, Mapping

from myna.speech.transcription import transcribe_sentences


class PronunciationTracker(Mapping[str, str]):
    """A view of the pronunciations that records the entries that are read."""

    def __init__(self, entries: Mapping[str, str]) -> None:
        self._entries = entries
        self.used_entries: dict[str, str] = {}

    def __getitem__(self, word: str) -> str:
        self.used_entries[word] = self._entries[word]
        return self.used_entries[word]

    def __iter__(self) -> Iterator[str]:
        return iter(self._entries)

    def __len__(self) -> int:
        return len(self._entries)


def select_pronunciations(texts: Iterable[str], pronunciations: Mapping[str, str]) -> dict[str, str]:
    """Return the entries that transcribing `texts` reads, including stems and parts of compounds."""
    tracker = PronunciationTracker(pronunciations)
    transcribe_sentences(list(texts), tracker)
    return dict(sorted(tracker.used_entries.items()))
