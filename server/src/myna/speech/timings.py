"""Audio with word timings, whether synthesized or recorded."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from myna.media.audio import SAMPLES_PER_MS, Samples, create_silence, get_duration_ms

# A cut keeps this much around a sentence, so that quiet consonants at its ends stay whole.
LEAD_MARGIN_MS = 150
TRAIL_MARGIN_MS = 200
SENTENCE_GAP_MS = 600


@dataclass(frozen=True, slots=True)
class WordTiming:
    word: str
    """The token as displayed."""
    start_ms: int
    end_ms: int
    """Equals `start_ms` for a silent token."""

    def shift(self, offset_ms: int) -> "WordTiming":
        return WordTiming(self.word, self.start_ms + offset_ms, self.end_ms + offset_ms)


@dataclass(frozen=True, slots=True)
class Span:
    start_ms: int
    end_ms: int


@dataclass(frozen=True, slots=True)
class Speech:
    samples: Samples
    sentence_timings: list[list[WordTiming]]
    sentence_spans: list[Span]
    """Each sentence with its margins. Spans do not overlap."""

    @property
    def timings(self) -> list[WordTiming]:
        """One timing per token, across all sentences."""
        return [timing for timings in self.sentence_timings for timing in timings]

    @property
    def duration_ms(self) -> int:
        return get_duration_ms(self.samples)

    def cut_sentence(self, index: int) -> "Speech":
        """Return sentence `index` as a clip of its own, with timings relative to that clip."""
        span = self.sentence_spans[index]
        samples = self.samples[span.start_ms * SAMPLES_PER_MS : span.end_ms * SAMPLES_PER_MS]
        timings = [timing.shift(-span.start_ms) for timing in self.sentence_timings[index]]
        return Speech(samples, [timings], [Span(0, span.end_ms - span.start_ms)])


def create_speech(samples: Samples, timings_per_sentence: Sequence[Sequence[WordTiming]]) -> Speech:
    """Combine `samples` with ascending timings. A margin ends halfway to the neighbouring sentence."""
    extents: list[Span] = []
    for timings in timings_per_sentence:
        previous_end_ms = extents[-1].end_ms if extents else 0
        extent = (timings[0].start_ms, timings[-1].end_ms) if timings else (previous_end_ms, previous_end_ms)
        extents.append(Span(*extent))
    midpoints = [(left.end_ms + right.start_ms) // 2 for left, right in pairwise(extents)]
    limits = [0, *midpoints, get_duration_ms(samples)]
    spans = [
        Span(
            max(extent.start_ms - LEAD_MARGIN_MS, limits[index]),
            min(extent.end_ms + TRAIL_MARGIN_MS, limits[index + 1]),
        )
        for index, extent in enumerate(extents)
    ]
    return Speech(samples, [list(timings) for timings in timings_per_sentence], spans)


def join_speeches(speeches: Sequence[Speech]) -> Speech:
    """Concatenate `speeches`, with silence that brings their margins up to SENTENCE_GAP_MS."""
    gap = create_silence(SENTENCE_GAP_MS - LEAD_MARGIN_MS - TRAIL_MARGIN_MS)
    parts: list[Samples] = []
    sentence_timings = []
    offset_ms = 0
    for speech in speeches:
        sentence_timings += [
            [timing.shift(offset_ms) for timing in timings] for timings in speech.sentence_timings
        ]
        parts += [speech.samples[: speech.duration_ms * SAMPLES_PER_MS], gap]
        offset_ms += speech.duration_ms + get_duration_ms(gap)
    return create_speech(np.concatenate(parts[:-1] or [gap]), sentence_timings)


def create_word_timings(
    words: Sequence[str], spans: Sequence[Span | None], start_ms: int
) -> list[WordTiming]:
    """Pair `words` with `spans`. A word with no span is silent; `start_ms` applies if all are."""
    timings = []
    position_ms = next((span.start_ms for span in spans if span), start_ms)
    for word, span in zip(words, spans, strict=True):
        timings.append(
            WordTiming(word, span.start_ms, span.end_ms)
            if span
            else WordTiming(word, position_ms, position_ms)
        )
        position_ms = timings[-1].end_ms
    return timings
