"""Forced alignment with pocketsphinx.

The grammar can skip sentences. A loop of phones absorbs unscripted speech before and after the text, and
noise models absorb it between sentences.
"""

import math
import sys
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TYPE_CHECKING

from myna.media.audio import SAMPLE_RATE, Samples, convert_to_pcm
from myna.speech.dictionary import list_variants
from myna.speech.phones import CONSONANTS, VOWELS, Phones, remove_stress
from myna.speech.timings import Span
from myna.speech.transcription import Transcription

if TYPE_CHECKING:
    from pocketsphinx import Decoder

_FRAME_MS = 10
_ALL_STATES = -1
_NOISE_FILLERS = {"[NOISE]": "+NSN+", "[SPEECH]": "+SPN+"}
_PHONE_FILLERS = {f"[{phone}]": phone.upper() for phone in sorted((VOWELS | CONSONANTS) - {"ax"})}
_PHONE_PROBABILITY = 1e-3
_SILENCE_PROBABILITY = 5e-3
_NOISE_PROBABILITY = 1e-8
_SKIP_PROBABILITY = 1e-10
_MAX_SKIPPED_SENTENCES = 3
# pocketsphinx stores acoustic scores divided by this factor.
_SCORE_SCALE = 1024
_WORD_PREFIX = "word_"

_Transition = tuple[int, int, float] | tuple[int, int, float, str]


@dataclass(frozen=True, slots=True)
class RecognizedSentence:
    index: int
    spans: list[Span | None]
    """One per token; None for a silent token."""
    score: float
    """The mean acoustic log-likelihood per frame, relative to the best phone. 0 is a perfect match."""

    @property
    def end_ms(self) -> int:
        return max(span.end_ms for span in self.spans if span)


class Recognizer:
    """Holds one dictionary entry for each spoken word of `sentences`, named by its position."""

    def __init__(self, sentences: Sequence[Sequence[Transcription]]) -> None:
        self._decoder = _create_decoder()
        self._token_counts = [len(sentence) for sentence in sentences]
        self._entry_names = [self._add_sentence(index, sentence) for index, sentence in enumerate(sentences)]

    def recognize(self, samples: Samples, indexes: range, offset_ms: int) -> list[RecognizedSentence]:
        """Return those of the sentences at `indexes` that are spoken in `samples`, in order."""
        grammar = self._decoder.create_fsg("text", 0, len(indexes), self._create_transitions(indexes))
        grammar.add_silence("<sil>", _ALL_STATES, _SILENCE_PROBABILITY)
        for boundary in range(len(indexes) + 1):
            for noise in _NOISE_FILLERS:
                grammar.add_silence(noise, boundary, _NOISE_PROBABILITY)
        for boundary in (0, len(indexes)):
            for phone in _PHONE_FILLERS:
                grammar.add_silence(phone, boundary, _PHONE_PROBABILITY)
        self._decoder.add_fsg("text", grammar)
        self._decoder.activate_search("text")
        self._decoder.start_utt()
        self._decoder.process_raw(convert_to_pcm(samples), full_utt=True)
        self._decoder.end_utt()

        spans: dict[int, dict[int, Span]] = {}
        scores: dict[int, list[tuple[float, int]]] = {}
        for segment in self._decoder.seg() or ():
            if not segment.word.startswith(_WORD_PREFIX):
                continue
            sentence_index, token_index = map(int, segment.word.split("_")[1:3])
            token_spans = spans.setdefault(sentence_index, {})
            start_ms = offset_ms + segment.start_frame * _FRAME_MS
            if token_index in token_spans:
                start_ms = token_spans[token_index].start_ms
            token_spans[token_index] = Span(start_ms, offset_ms + (segment.end_frame + 1) * _FRAME_MS)
            log_score = math.log(max(segment.ascore, sys.float_info.min))
            scores.setdefault(sentence_index, []).append(
                (log_score, segment.end_frame + 1 - segment.start_frame)
            )
        return [
            RecognizedSentence(
                index,
                [token_spans.get(token_index) for token_index in range(self._token_counts[index])],
                _SCORE_SCALE
                * sum(score for score, _ in scores[index])
                / sum(count for _, count in scores[index]),
            )
            for index, token_spans in spans.items()
        ]

    def _add_sentence(self, sentence_index: int, sentence: Sequence[Transcription]) -> list[str]:
        names = []
        for token_index, transcription in enumerate(sentence):
            for word_index, word in enumerate(transcription.words):
                names.append(f"{_WORD_PREFIX}{sentence_index}_{token_index}_{word_index}")
                self._add_entry(names[-1], [remove_stress(word.phones), *list_variants(word.spelling)])
        return names

    def _add_entry(self, name: str, variants: Iterable[Phones]) -> None:
        for number, phones in enumerate(dict.fromkeys(variants), start=1):
            self._decoder.add_word(
                name if number == 1 else f"{name}({number})", " ".join(phones).upper(), False
            )

    def _create_transitions(self, indexes: range) -> list[_Transition]:
        """State n lies before the window's nth sentence, and state len(indexes) is final."""
        final_state = len(indexes)
        transitions: list[_Transition] = []
        state_count = final_state + 1
        for boundary, index in enumerate(indexes):
            names = self._entry_names[index]
            states = [boundary, *range(state_count, state_count + len(names) - 1), boundary + 1]
            state_count += len(names) - 1
            transitions += [
                (states[offset], states[offset + 1], 1.0, name) for offset, name in enumerate(names)
            ]
            skip_targets = range(boundary + 1, min(boundary + 1 + _MAX_SKIPPED_SENTENCES, final_state))
            transitions += [(boundary, target, _SKIP_PROBABILITY) for target in (*skip_targets, final_state)]
        return transitions


def _create_decoder() -> "Decoder":
    # Imported on use, so that the API process and the CLI start without it.
    from pocketsphinx import Decoder

    with TemporaryDirectory() as directory:
        # Words of the filler dictionary use context-independent models, which keeps the phone loop cheap.
        filler_path = Path(directory) / "fillers.dict"
        fillers = {"<s>": "SIL", "</s>": "SIL", "<sil>": "SIL"} | _NOISE_FILLERS | _PHONE_FILLERS
        filler_path.write_text("".join(f"{word} {phone}\n" for word, phone in fillers.items()), "ascii")
        return Decoder(
            lm=None,
            dict=None,
            fdict=str(filler_path),
            samprate=SAMPLE_RATE,
            # With pruning, unscripted speech pushes the right path out of the beam.
            beam=0,
            wbeam=0,
            pbeam=0,
            maxhmmpf=-1,
            compallsen=True,
            bestpath=False,
            fsgusefiller=False,
            loglevel="FATAL",
        )
