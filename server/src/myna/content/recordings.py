"""Checks editors' recordings and gives each token a timing."""

import hashlib
import json
from collections.abc import Mapping, Sequence
from pathlib import Path

from pydantic import BaseModel

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.content.schemas import RecordingEntry
from myna.library.pronunciations import select_pronunciations
from myna.media.audio import AudioDecodeError, decode_audio, get_duration_ms
from myna.media.recordings import Recording
from myna.media.types import Voice
from myna.speech.synthesis import RENDERER_VERSION
from myna.speech.text import split_tokens, strip_overrides
from myna.speech.timings import WordTiming


class _TimingError(ValueError):
    pass


class _Alignment(BaseModel):
    timings: list[list[WordTiming]]
    mismatched_sentence_indexes: list[int]


def read_recordings(
    context: ContentContext,
    entries: Mapping[Voice, RecordingEntry],
    sentences: Sequence[str],
    location: Location,
) -> dict[Voice, Recording]:
    """Return the usable recordings of `sentences` by voice, and report the others."""
    recordings = {
        voice: read_recording(context, entry, sentences, location) for voice, entry in entries.items()
    }
    return {voice: recording for voice, recording in recordings.items() if recording}


def read_recording(
    context: ContentContext, entry: RecordingEntry, sentences: Sequence[str], location: Location
) -> Recording | None:
    """Return the audio or video file of `entry` with its timings, or None after reporting the error."""
    name = context.add_media_file(entry.file, "sources/recordings", location)
    if name is None:
        return None
    path = context.media_files[name]
    try:
        if entry.timings is not None:
            return Recording(name=name, timings=_assign_timings(entry.timings, sentences, path))
        alignment = _align_sentences(context, name, sentences)
    except (AudioDecodeError, _TimingError) as error:
        context.add_error(location, f"{entry.file}: {error}")
        return None
    for index in alignment.mismatched_sentence_indexes:
        context.add_warning(
            location, f"{entry.file} does not seem to say {strip_overrides(sentences[index])!r}"
        )
    return Recording(name=name, timings=alignment.timings)


def _assign_timings(
    spans: Sequence[tuple[int, int]], sentences: Sequence[str], path: Path
) -> list[list[WordTiming]]:
    sentence_tokens = [split_tokens(sentence) for sentence in sentences]
    token_count = sum(map(len, sentence_tokens))
    if len(spans) != token_count:
        raise _TimingError(f"timings has {len(spans)} entries, but the text has {token_count} tokens")
    previous_end_ms = 0
    for index, (start_ms, end_ms) in enumerate(spans):
        if not previous_end_ms <= start_ms <= end_ms:
            raise _TimingError(f"timings[{index}] overlaps the previous entry or ends before it starts")
        previous_end_ms = end_ms
    duration_ms = get_duration_ms(decode_audio(path))
    if previous_end_ms > duration_ms:
        raise _TimingError(f"timings end at {previous_end_ms} ms, but the audio lasts {duration_ms} ms")
    remaining_spans = iter(spans)
    return [
        [WordTiming(token.text, *next(remaining_spans)) for token in tokens] for tokens in sentence_tokens
    ]


def _align_sentences(context: ContentContext, name: str, sentences: Sequence[str]) -> _Alignment:
    """Align with pocketsphinx. A load keeps the result, so the next one aligns only what changed."""
    # Imported on use, so that content without recordings is read without the recognizer.
    from myna.speech.alignment import AlignmentError, align_recording

    inputs = [RENDERER_VERSION, name, sentences, select_pronunciations(sentences, context.pronunciations)]
    cache_name = f"alignments/{hashlib.sha256(json.dumps(inputs).encode()).hexdigest()}.json"
    cache = context.alignment_cache
    if cache and cache.has_file(cache_name):
        return _Alignment.model_validate_json(cache.read_file(cache_name))
    try:
        result = align_recording(context.media_files[name], sentences, context.pronunciations)
    except AlignmentError as error:
        raise _TimingError(str(error)) from error
    alignment = _Alignment(
        timings=result.speech.sentence_timings, mismatched_sentence_indexes=result.mismatched_sentence_indexes
    )
    if cache:
        cache.write_file(cache_name, alignment.model_dump_json().encode())
    return alignment
