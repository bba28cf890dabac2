from pathlib import Path

import pytest

from myna.media.audio import create_silence, encode_audio
from myna.speech import alignment
from myna.speech.alignment import AlignmentError, align_recording, align_samples
from myna.speech.synthesis import synthesize_speech
from myna.speech.timings import WordTiming

STORY = ["A fox is hungry.", "He sees 12 grapes.", "They are too high.", "He walks away."]


def assert_starts_are_close(actual: list[WordTiming], expected: list[WordTiming]) -> None:
    assert [timing.start_ms for timing in actual] == pytest.approx(
        [timing.start_ms for timing in expected], abs=120
    )


def test_recording_gets_a_timing_per_token(tmp_path: Path) -> None:
    recording = synthesize_speech(STORY, "male", {})
    encode_audio(recording.samples, tmp_path / "story.m4a")

    result = align_recording(tmp_path / "story.m4a", STORY, {})

    assert_starts_are_close(result.speech.timings, recording.timings)
    assert result.mismatched_sentence_indexes == []


def test_unscripted_introduction_is_skipped() -> None:
    recording = synthesize_speech(["Welcome to story time, everyone.", *STORY[:2]], "male", {})

    result = align_samples(recording.samples, STORY[:2], {})

    assert_starts_are_close(result.speech.timings, recording.timings[5:])


def test_missing_sentence_is_reported() -> None:
    recording = synthesize_speech([STORY[0], STORY[2]], "male", {})

    assert align_samples(recording.samples, STORY[:3], {}).mismatched_sentence_indexes == [1]


def test_different_sentence_is_reported() -> None:
    recording = synthesize_speech([STORY[0], "My uncle drove home.", STORY[2]], "male", {})

    assert align_samples(recording.samples, STORY[:3], {}).mismatched_sentence_indexes == [1]


def test_recording_longer_than_a_window(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(alignment, "_WINDOW_MS", 6_000)
    recording = synthesize_speech(STORY, "male", {})

    assert_starts_are_close(align_samples(recording.samples, STORY, {}).speech.timings, recording.timings)


def test_silence_is_rejected() -> None:
    with pytest.raises(AlignmentError, match="none of the text"):
        align_samples(create_silence(2_000), STORY, {})


def test_file_that_is_not_audio_is_rejected(tmp_path: Path) -> None:
    (tmp_path / "story.mp3").write_text("not audio")

    with pytest.raises(AlignmentError, match=r"story\.mp3 cannot be decoded"):
        align_recording(tmp_path / "story.mp3", STORY, {})
