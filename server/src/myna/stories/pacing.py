"""Gives synthesized narration the pauses of a picture book that is read aloud."""

from collections.abc import Sequence
from itertools import accumulate

import numpy as np

from myna.media.audio import Samples, create_silence, get_duration_ms
from myna.speech.timings import Speech, create_speech

# Silence after a sentence's own margins. The longer pause is the time that a scene takes to change.
_SENTENCE_PAUSE_MS = 550
_SCENE_PAUSE_MS = 1200


def add_pauses(speech: Speech, scene_sentence_counts: Sequence[int]) -> Speech:
    scene_end_counts = set(accumulate(scene_sentence_counts))
    parts: list[Samples] = []
    sentence_timings = []
    offset_ms = 0
    for index in range(len(speech.sentence_spans)):
        sentence = speech.cut_sentence(index)
        pause = create_silence(_SCENE_PAUSE_MS if index + 1 in scene_end_counts else _SENTENCE_PAUSE_MS)
        parts += [sentence.samples, pause]
        sentence_timings.append([timing.shift(offset_ms) for timing in sentence.timings])
        offset_ms += sentence.duration_ms + get_duration_ms(pause)
    return create_speech(np.concatenate(parts), sentence_timings)
