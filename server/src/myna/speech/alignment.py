"""Finds the word timings of a human recording, and the sentences that it does not contain."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from myna.media.audio import (
    SAMPLES_PER_MS,
    AudioDecodeError,
    Samples,
    decode_audio,
    get_duration_ms,
    normalize_loudness,
)
from myna.speech.lexicon import Pronunciations
from myna.speech.recognizer import RecognizedSentence, Recognizer
from myna.speech.timings import Span, Speech, WordTiming, create_speech, create_word_timings
from myna.speech.transcription import Transcription, transcribe_sentences

# The search grows with audio length times text length, so a recording is aligned one window at a time.
_WINDOW_MS = 45_000
_MIN_WINDOW_MS = 100
_WINDOW_TOKEN_COUNT = 200
# A sentence that ends this close to a window's end may be cut off, and is left to the next window.
_WINDOW_GUARD_MS = 3_000
_MIN_MATCH_SCORE = -6.7


class AlignmentError(ValueError):
    """The recording cannot be decoded, or contains none of the text."""


@dataclass(frozen=True, slots=True)
class Alignment:
    speech: Speech
    mismatched_sentence_indexes: list[int]
    """Sentences that are missing from the recording (their tokens are silent) or sound unlike their text."""


def align_recording(path: Path, sentences: Sequence[str], pronunciations: Pronunciations) -> Alignment:
    """Align `sentences` with the audio of the audio or video file at `path`."""
    try:
        samples = decode_audio(path)
    except AudioDecodeError as error:
        raise AlignmentError(str(error)) from error
    return align_samples(samples, sentences, pronunciations)


def align_samples(samples: Samples, sentences: Sequence[str], pronunciations: Pronunciations) -> Alignment:
    if not samples.any():
        raise AlignmentError("the recording is silent, so it contains none of the text")
    samples = normalize_loudness(samples)
    transcriptions = transcribe_sentences(sentences, pronunciations)
    spoken_indexes = [
        index for index, sentence in enumerate(transcriptions) if any(token.words for token in sentence)
    ]
    found = _recognize_in_windows(samples, [transcriptions[index] for index in spoken_indexes])
    recognized = {spoken_indexes[sentence.index]: sentence for sentence in found}
    if not recognized:
        raise AlignmentError("the recording contains none of the text")

    sentence_timings: list[list[WordTiming]] = []
    position_ms = 0
    for index, sentence in enumerate(transcriptions):
        spans: list[Span | None] = recognized[index].spans if index in recognized else [None] * len(sentence)
        timings = create_word_timings([token.token.text for token in sentence], spans, position_ms)
        sentence_timings.append(timings)
        position_ms = timings[-1].end_ms if timings else position_ms
    scores = {index: sentence.score for index, sentence in recognized.items()}
    mismatched_indexes = [
        index for index in spoken_indexes if scores.get(index, -math.inf) < _MIN_MATCH_SCORE
    ]
    return Alignment(create_speech(samples, sentence_timings), mismatched_indexes)


def _recognize_in_windows(samples: Samples, sentences: list[list[Transcription]]) -> list[RecognizedSentence]:
    recognizer = Recognizer(sentences)
    duration_ms = get_duration_ms(samples)
    recognized: list[RecognizedSentence] = []
    start_ms = next_index = 0
    while next_index < len(sentences) and start_ms + _MIN_WINDOW_MS < duration_ms:
        end_ms = min(start_ms + _WINDOW_MS, duration_ms)
        window = samples[start_ms * SAMPLES_PER_MS : end_ms * SAMPLES_PER_MS]
        indexes = _select_window_sentences(sentences, next_index)
        found = recognizer.recognize(window, indexes, offset_ms=start_ms)
        if end_ms < duration_ms:
            found = [sentence for sentence in found if sentence.end_ms < end_ms - _WINDOW_GUARD_MS]
        recognized += found
        if found:
            # Resuming here also recovers the text after unscripted speech that ended this window's match.
            start_ms, next_index = found[-1].end_ms, found[-1].index + 1
        elif end_ms == duration_ms:
            break
        else:
            start_ms += _WINDOW_MS // 2
    return recognized


def _select_window_sentences(sentences: list[list[Transcription]], first_index: int) -> range:
    token_count = 0
    for index in range(first_index, len(sentences)):
        token_count += len(sentences[index])
        if token_count >= _WINDOW_TOKEN_COUNT:
            return range(first_index, index + 1)
    return range(first_index, len(sentences))
