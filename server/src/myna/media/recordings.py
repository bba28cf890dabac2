"""An editor's recording, as it is kept in render inputs once it is aligned and in media storage."""

from pydantic import BaseModel

from myna.media.audio import decode_audio, normalize_loudness
from myna.media.storage import MediaStorage
from myna.speech.timings import Speech, WordTiming, create_speech


class Recording(BaseModel, frozen=True):
    name: str
    """The name of the audio or video file in media storage."""
    timings: list[list[WordTiming]]
    """For each sentence, one timing per token."""


def load_recorded_speech(storage: MediaStorage, recording: Recording) -> Speech:
    samples = normalize_loudness(decode_audio(storage.get_path(recording.name)))
    return create_speech(samples, recording.timings)
