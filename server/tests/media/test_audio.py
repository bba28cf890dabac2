from pathlib import Path

import numpy as np
import pytest

from myna.media.audio import (
    SAMPLE_RATE,
    Samples,
    compute_peaks,
    create_silence,
    decode_audio,
    encode_audio,
    measure_speech_rms,
    normalize_loudness,
)
from myna.speech.synthesis import synthesize_speech


def create_tone(amplitude: float) -> Samples:
    return (amplitude * np.sin(2 * np.pi * 440 * np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE)).astype(
        np.float32
    )


def test_encoding_does_not_shift_the_audio(tmp_path: Path) -> None:
    encode_audio(np.concatenate([create_silence(500), create_tone(0.5)]), tmp_path / "tone.m4a")

    onset = np.argmax(np.abs(decode_audio(tmp_path / "tone.m4a")) > 0.2)

    assert onset == pytest.approx(SAMPLE_RATE // 2, abs=32)


def test_encoding_noise_is_30_db_below_the_speech(tmp_path: Path) -> None:
    samples = synthesize_speech(["She sees six fish at the zoo."], "female", {}).samples
    encode_audio(samples, tmp_path / "speech.m4a")

    noise = decode_audio(tmp_path / "speech.m4a")[: len(samples)] - samples

    assert 20 * np.log10(np.linalg.norm(samples) / np.linalg.norm(noise)) > 30


def test_encoded_file_has_its_index_before_its_data(tmp_path: Path) -> None:
    encode_audio(create_tone(0.5), tmp_path / "tone.m4a")

    data = (tmp_path / "tone.m4a").read_bytes()
    assert data.index(b"moov") < data.index(b"mdat")


def test_peaks_are_relative_to_the_highest() -> None:
    samples = np.concatenate([create_tone(0.1), create_silence(500), create_tone(0.4)])

    assert compute_peaks(samples, 3) == [25, 0, 100]


def test_peaks_of_silence_are_zero() -> None:
    assert compute_peaks(create_silence(100), 2) == [0, 0]


def test_pauses_do_not_change_the_loudness() -> None:
    normalized = normalize_loudness(np.concatenate([create_tone(0.02), create_silence(2_000)]))

    assert measure_speech_rms(normalized[: SAMPLE_RATE // 2]) == pytest.approx(0.1, rel=0.01)


def test_normalization_does_not_clip() -> None:
    samples = create_tone(0.01)
    samples[0] = 0.5

    assert np.abs(normalize_loudness(samples)).max() <= 1
