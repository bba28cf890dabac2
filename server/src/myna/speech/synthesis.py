"""The model voice: sentences in, audio with one timing per token out."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import islice

import numpy as np

from myna.media.audio import SAMPLES_PER_MS, Samples, create_silence, normalize_loudness
from myna.speech.flite import FliteWord, VoiceSettings, synthesize_words
from myna.speech.intonation import find_rising_tokens, raise_pitch
from myna.speech.lexicon import Pronunciations
from myna.speech.phones import ensure_stress
from myna.speech.timings import (
    LEAD_MARGIN_MS,
    TRAIL_MARGIN_MS,
    Span,
    Speech,
    create_speech,
    create_word_timings,
    join_speeches,
)
from myna.speech.transcription import SpokenWord, Transcription, transcribe_sentences

RENDERER_VERSION = 5
"""Part of every render key. Increment it when a change alters the audio or timings of the same text."""

# A faster or higher female voice has the same word error rate, so the pace that suits children is used.
VOICE_SETTINGS: dict[str, VoiceSettings] = {
    "female": VoiceSettings("slt", duration_stretch=1.15, pitch_mean_hz=172, pitch_deviation_hz=27),
    "male": VoiceSettings("rms", duration_stretch=1.15, pitch_mean_hz=98, pitch_deviation_hz=24),
}

# Flite gives "a" as little as 30 ms, which is too short to hear or to highlight.
_ARTICLE_STRETCH = 1.8
_PAUSE_MARKS = frozenset(",;:.!?—–-_。、")
_UNPAUSED_ABBREVIATIONS = frozenset({"mr", "mrs", "ms", "dr", "st", "mt", "prof", "no", "p"})


def synthesize_speech(sentences: Sequence[str], voice: str, pronunciations: Pronunciations) -> Speech:
    """Speak `sentences` in order. `voice` is "male" or "female"."""
    transcriptions = transcribe_sentences(sentences, pronunciations)
    return join_speeches(
        [synthesize_sentence(sentence, VOICE_SETTINGS[voice]) for sentence in transcriptions]
    )


def synthesize_sentence(sentence: Sequence[Transcription], settings: VoiceSettings) -> Speech:
    texts = [transcription.token.text for transcription in sentence]
    words = _create_flite_words(sentence)
    if not words:
        silence = create_silence(LEAD_MARGIN_MS + TRAIL_MARGIN_MS)
        return create_speech(silence, [create_word_timings(texts, [None] * len(texts), LEAD_MARGIN_MS)])

    samples, word_spans = synthesize_words(words, settings)
    remaining_spans = iter(word_spans)
    span_groups = [list(islice(remaining_spans, len(transcription.words))) for transcription in sentence]
    rising_indexes = find_rising_tokens([transcription.token for transcription in sentence])
    if rising_spans := [Span(*span_groups[index][-1]) for index in rising_indexes if span_groups[index]]:
        samples = raise_pitch(samples, rising_spans)

    token_spans = [Span(group[0][0], group[-1][1]) if group else None for group in span_groups]
    start_ms, end_ms = word_spans[0][0] - LEAD_MARGIN_MS, word_spans[-1][1] + TRAIL_MARGIN_MS
    timings = [timing.shift(-start_ms) for timing in create_word_timings(texts, token_spans, 0)]
    return create_speech(normalize_loudness(_cut_with_padding(samples, start_ms, end_ms)), [timings])


def _create_flite_words(sentence: Sequence[Transcription]) -> list[FliteWord]:
    words: list[FliteWord] = []
    for transcription in sentence:
        words += [_create_flite_word(word) for word in transcription.words]
        if words and _has_pause_after(transcription):
            words[-1] = replace(words[-1], punctuation=",")
    if len(words) == 1:
        # A word spoken alone takes its stressed form: "to" is "too", not "tuh".
        words[0] = replace(words[0], phones=ensure_stress(words[0].phones))
    if words:
        words[-1] = replace(words[-1], punctuation=".")
    return words


def _create_flite_word(word: SpokenWord) -> FliteWord:
    stretch = _ARTICLE_STRETCH if word.phones == ("ax0",) else 1
    return FliteWord(word.spelling, word.phones, duration_stretch=stretch)


def _has_pause_after(transcription: Transcription) -> bool:
    token = transcription.token
    if token.punctuation == "." and (token.word or "").lower() in _UNPAUSED_ABBREVIATIONS:
        return False
    return not _PAUSE_MARKS.isdisjoint(token.punctuation)


def _cut_with_padding(samples: Samples, start_ms: int, end_ms: int) -> Samples:
    start, end = start_ms * SAMPLES_PER_MS, end_ms * SAMPLES_PER_MS
    return np.pad(samples[max(start, 0) : end], (max(-start, 0), max(end - len(samples), 0)))
