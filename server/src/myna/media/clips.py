"""Renders model audio. A clip is stored under a name derived from its inputs, so it is rendered once."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from myna.media.audio import compute_peaks, encode_audio
from myna.media.recordings import Recording, load_recorded_speech
from myna.media.schemas import Clip, VoiceClips, WordTiming
from myna.media.storage import PUBLIC_PREFIX, MediaStorage
from myna.media.types import Voice
from myna.speech.synthesis import RENDERER_VERSION, synthesize_speech
from myna.speech.timings import Speech, join_speeches
from myna.speech.transcription import pin_pronunciations, transcribe_sentences

SHARED_CLIP_DIRECTORY = f"{PUBLIC_PREFIX}clips"


@dataclass(frozen=True)
class Utterance:
    """One sentence or word, with its overrides. A voice in `recordings` is not synthesized."""

    text: str
    recordings: Mapping[Voice, Recording] = field(default_factory=dict)
    sentence_index: int = 0
    """The index of this sentence in each of `recordings`."""

    def find_recording(self, voice: Voice) -> Recording | None:
        """Return the recording for `voice`, unless the narrator left this sentence out."""
        recording = self.recordings.get(voice)
        timings = recording.timings[self.sentence_index] if recording else []
        return recording if any(timing.end_ms > timing.start_ms for timing in timings) else None


def create_utterances(
    sentences: Sequence[str], pronunciations: Mapping[str, str], recordings: Mapping[Voice, Recording]
) -> list[Utterance]:
    """Return consecutive `sentences` so that each, spoken alone, sounds as it does in context."""
    pinned_sentences = pin_pronunciations(sentences, pronunciations)
    return [Utterance(text, recordings, index) for index, text in enumerate(pinned_sentences)]


class ClipRenderer:
    """Keeps the speech of each sentence in memory, so use one instance for one lesson or story."""

    def __init__(
        self, storage: MediaStorage, pronunciations: Mapping[str, str], directory: str = SHARED_CLIP_DIRECTORY
    ) -> None:
        self._storage = storage
        self._pronunciations = pronunciations
        self._directory = directory
        self._synthesized_speeches: dict[tuple[str, Voice], Speech] = {}
        self._recorded_speeches: dict[str, Speech] = {}

    def render_clips(self, utterances: Sequence[Utterance]) -> VoiceClips:
        return VoiceClips(
            male=self.render_clip(utterances, "male"), female=self.render_clip(utterances, "female")
        )

    def render_clip(self, utterances: Sequence[Utterance], voice: Voice) -> Clip:
        """Return one clip of `utterances` in order, rendering it unless it is already stored."""
        inputs = [RENDERER_VERSION, voice, *(self._describe_inputs(item, voice) for item in utterances)]
        clip_id = self._storage.derive_name(json.dumps([self._directory, *inputs]))
        name = f"{self._directory}/{clip_id[:2]}/{clip_id}"
        if self._storage.has_file(f"{name}.json"):
            return Clip.model_validate_json(self._storage.read_file(f"{name}.json"))

        speech = join_speeches([self._get_speech(utterance, voice) for utterance in utterances])
        with self._storage.create_file(f"{name}.m4a") as path:
            encode_audio(speech.samples, path)
        clip = Clip(
            url=self._storage.get_url(f"{name}.m4a"),
            duration_ms=speech.duration_ms,
            peaks=compute_peaks(speech.samples),
            timings=[
                WordTiming(word=timing.word, start_ms=timing.start_ms, end_ms=timing.end_ms)
                for timing in speech.timings
            ],
        )
        # The JSON is written last: its presence means that the audio is complete.
        self._storage.write_file(f"{name}.json", clip.model_dump_json().encode())
        return clip

    def _describe_inputs(self, utterance: Utterance, voice: Voice) -> object:
        if recording := utterance.find_recording(voice):
            return [recording.model_dump_json(), utterance.sentence_index]
        [transcriptions] = transcribe_sentences([utterance.text], self._pronunciations)
        return [[item.token.text, item.phones] for item in transcriptions]

    def _get_speech(self, utterance: Utterance, voice: Voice) -> Speech:
        if recording := utterance.find_recording(voice):
            key = recording.model_dump_json()
            if key not in self._recorded_speeches:
                self._recorded_speeches[key] = load_recorded_speech(self._storage, recording)
            return self._recorded_speeches[key].cut_sentence(utterance.sentence_index)
        if (utterance.text, voice) not in self._synthesized_speeches:
            speech = synthesize_speech([utterance.text], voice, self._pronunciations)
            self._synthesized_speeches[utterance.text, voice] = speech
        return self._synthesized_speeches[utterance.text, voice]
