"""Audio encoding, decoding and level measurement. Samples are mono float32 in [-1, 1] at SAMPLE_RATE."""

import wave
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
# At 32 kb/s, the word error rate of the female voice is 2.5 points higher than without encoding.
AAC_BIT_RATE = 48_000
DEFAULT_PEAK_COUNT = 50

_TARGET_SPEECH_RMS = 0.1
_MAX_AMPLITUDE = 0.97
_LEVEL_FRAME_SAMPLES = 20 * SAMPLES_PER_MS
_SPEECH_GATE_RATIO = 0.1


class AudioDecodeError(ValueError):
    """The file is missing, damaged, or holds no audio."""


def encode_audio(samples: Samples, path: Path) -> None:
    """Write `samples` to `path` as AAC-LC in an MP4 container that can play while it downloads."""
    # PyAV is imported on use, so that the API process and the CLI start without it.
    import av

    with av.open(str(path), "w", format="mp4", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        stream.cctx.bit_rate = AAC_BIT_RATE
        frame = av.AudioFrame.from_ndarray(
            np.ascontiguousarray(samples, dtype=np.float32).reshape(1, -1), format="fltp", layout="mono"
        )
        frame.sample_rate = SAMPLE_RATE
        frame.pts = 0
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def write_wav(samples: Samples, path: Path) -> None:
    with wave.open(str(path), "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(2)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(convert_to_pcm(samples))


def convert_to_pcm(samples: Samples) -> bytes:
    """Return `samples` as 16-bit PCM."""
    return (np.clip(samples, -1, 1) * 32767).astype(np.int16).tobytes()


def decode_audio(path: Path) -> Samples:
    """Decode the first audio stream of the audio or video file at `path`."""
    import av

    resampler = av.AudioResampler(format="fltp", layout="mono", rate=SAMPLE_RATE)
    try:
        with av.open(str(path)) as container:
            if not container.streams.audio:
                raise AudioDecodeError(f"{path.name} has no audio stream")
            frames = [part for frame in container.decode(audio=0) for part in resampler.resample(frame)]
    except av.FFmpegError as error:
        raise AudioDecodeError(f"{path.name} cannot be decoded: {error.strerror}") from error
    frames += resampler.resample(None)
    if not frames:
        raise AudioDecodeError(f"{path.name} has no audio samples")
    return np.concatenate([frame.to_ndarray()[0] for frame in frames]).astype(np.float32)


def compute_peaks(samples: Samples, peak_count: int = DEFAULT_PEAK_COUNT) -> list[int]:
    """Return the maximum amplitude of `peak_count` equal slices, scaled so that the highest is 100."""
    peaks = [float(part.max(initial=0)) for part in np.array_split(np.abs(samples), peak_count)]
    highest = max(peaks) or 1
    return [round(100 * peak / highest) for peak in peaks]


def get_duration_ms(samples: Samples) -> int:
    return len(samples) // SAMPLES_PER_MS


def create_silence(duration_ms: int) -> Samples:
    return np.zeros(duration_ms * SAMPLES_PER_MS, dtype=np.float32)


def measure_speech_rms(samples: Samples) -> float:
    """Return the RMS of the frames within 20 dB of the loud ones, so that pauses do not count."""
    frame_count = len(samples) // _LEVEL_FRAME_SAMPLES
    if frame_count == 0:
        return 0.0
    frames = samples[: frame_count * _LEVEL_FRAME_SAMPLES].reshape(frame_count, -1)
    levels = np.sqrt(np.mean(np.square(frames), axis=1))
    speech_levels = levels[levels >= np.percentile(levels, 95) * _SPEECH_GATE_RATIO]
    return float(np.sqrt(np.mean(np.square(speech_levels))))


def normalize_loudness(samples: Samples) -> Samples:
    """Scale speech to -20 dBFS RMS, or as close to it as is possible without clipping."""
    speech_rms = measure_speech_rms(samples)
    if speech_rms == 0:
        return samples
    gain = min(_TARGET_SPEECH_RMS / speech_rms, _MAX_AMPLITUDE / float(np.abs(samples).max()))
    return (samples * gain).astype(np.float32)
