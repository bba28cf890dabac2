"""A ctypes binding of Flite: lexicon lookup, and synthesis from phones with exact word boundaries.

Flite exits the process on an unknown phone, so callers pass only phones from `parse_phones` or the lexicons.
"""

import ctypes
import ctypes.util
import sys
import threading
from collections.abc import Sequence
from ctypes import POINTER, c_char_p, c_float, c_int, c_short, c_void_p
from dataclasses import dataclass
from functools import cache

import numpy as np

from myna.media.audio import Samples
from myna.speech.phones import VOWELS, Phones

_LIBRARY_NAMES = ("flite", "flite_usenglish", "flite_cmulex", "flite_cmu_us_slt", "flite_cmu_us_rms")
# Homebrew's directories are not on the dynamic loader's default search path.
_MACOS_DIRECTORIES = ("/opt/homebrew/lib", "/usr/local/lib")
_WORD_INDEX_KEY = b"word_index"
_WORD_INDEX_PATH = b"R:SylStructure.parent.parent.R:Token.parent." + _WORD_INDEX_KEY

# Voice features and the random number generator are global state in Flite.
_lock = threading.Lock()


class FliteNotFoundError(RuntimeError):
    def __init__(self) -> None:
        super().__init__(
            "Flite is not installed: run `sudo apt-get install libflite1` (Linux) "
            "or `brew install flite` (macOS)."
        )


@dataclass(frozen=True, slots=True)
class VoiceSettings:
    name: str
    duration_stretch: float
    pitch_mean_hz: float
    pitch_deviation_hz: float


@dataclass(frozen=True, slots=True)
class FliteWord:
    name: str
    """The spelling, from which Flite tells function words from content words."""
    phones: Phones
    punctuation: str = ""
    duration_stretch: float = 1


class _Wave(ctypes.Structure):
    _fields_ = (
        ("type", c_char_p),
        ("sample_rate", c_int),
        ("num_samples", c_int),
        ("num_channels", c_int),
        ("samples", POINTER(c_short)),
    )


class _Voice(ctypes.Structure):
    _fields_ = (("name", c_char_p), ("features", c_void_p))


_SIGNATURES = {
    "new_utterance": (c_void_p, []),
    "delete_utterance": (None, [c_void_p]),
    "utt_relation_create": (c_void_p, [c_void_p, c_char_p]),
    "utt_relation": (c_void_p, [c_void_p, c_char_p]),
    "utt_wave": (POINTER(_Wave), [c_void_p]),
    "relation_append": (c_void_p, [c_void_p, c_void_p]),
    "relation_head": (c_void_p, [c_void_p]),
    "item_next": (c_void_p, [c_void_p]),
    "item_set_string": (None, [c_void_p, c_char_p, c_char_p]),
    "item_set_float": (None, [c_void_p, c_char_p, c_float]),
    "item_set_int": (None, [c_void_p, c_char_p, c_int]),
    "item_feat_float": (c_float, [c_void_p, c_char_p]),
    "ffeature_int": (c_int, [c_void_p, c_char_p]),
    "feat_set_float": (None, [c_void_p, c_char_p, c_float]),
    "flite_do_synth": (c_void_p, [c_void_p, POINTER(_Voice), c_void_p]),
    "lex_lookup": (c_void_p, [c_void_p, c_char_p, c_char_p, c_void_p]),
    "val_car": (c_void_p, [c_void_p]),
    "val_cdr": (c_void_p, [c_void_p]),
    "val_string": (c_char_p, [c_void_p]),
    "delete_val": (None, [c_void_p]),
}


def require_flite() -> None:
    """Raise FliteNotFoundError unless Flite and both voices can be loaded."""
    _load_libraries()


def predict_phones(word: str) -> Phones:
    """Return Flite's phones for the lower-case ASCII `word`, from its lexicon or letter-to-sound rules."""
    flite = _load_libraries()["flite"]
    phones = []
    with _lock:
        head = node = flite.lex_lookup(_load_lexicon(), word.encode("ascii"), None, None)
        while node:
            phones.append(flite.val_string(flite.val_car(node)).decode())
            node = flite.val_cdr(node)
        flite.delete_val(head)
    return tuple(f"{phone}0" if phone in VOWELS else phone for phone in phones)


def synthesize_words(
    words: Sequence[FliteWord], settings: VoiceSettings
) -> tuple[Samples, list[tuple[int, int]]]:
    """Speak `words` as one utterance. Return its samples and each word's (start_ms, end_ms)."""
    flite = _load_libraries()["flite"]
    with _lock:
        voice = _load_voice(settings.name)
        features = voice.contents.features
        flite.feat_set_float(features, b"duration_stretch", settings.duration_stretch)
        flite.feat_set_float(features, b"int_f0_target_mean", settings.pitch_mean_hz)
        flite.feat_set_float(features, b"int_f0_target_stddev", settings.pitch_deviation_hz)
        utterance = _create_utterance(flite, words)
        try:
            flite.flite_do_synth(utterance, voice, ctypes.cast(flite.utt_synth_tokens, c_void_p))
            wave = flite.utt_wave(utterance).contents
            pcm = np.ctypeslib.as_array(wave.samples, (wave.num_samples,))
            return (pcm / 32768).astype(np.float32), _read_word_spans(flite, utterance)
        finally:
            flite.delete_utterance(utterance)


def _create_utterance(flite: ctypes.CDLL, words: Sequence[FliteWord]) -> int:
    # Flite stores feature keys by pointer, so every key is a constant that outlives the utterance.
    utterance: int = flite.new_utterance()
    relation = flite.utt_relation_create(utterance, b"Token")
    for index, word in enumerate(words):
        item = flite.relation_append(relation, None)
        flite.item_set_string(item, b"name", word.name.encode("ascii", "ignore") or b"word")
        flite.item_set_string(item, b"whitespace", b" ")
        flite.item_set_string(item, b"prepunctuation", b"")
        flite.item_set_string(item, b"punc", word.punctuation.encode("ascii"))
        # Flite skips a token whose phones string equals the previous one's; the padding prevents that.
        # It must lead: Flite reads a trailing space as one more phone.
        flite.item_set_string(item, b"phones", (" " * (index % 2) + " ".join(word.phones)).encode("ascii"))
        flite.item_set_float(item, b"local_duration_stretch", word.duration_stretch)
        # A missing feature reads as 0, which therefore identifies pauses.
        flite.item_set_int(item, _WORD_INDEX_KEY, index + 1)
    return utterance


def _read_word_spans(flite: ctypes.CDLL, utterance: int) -> list[tuple[int, int]]:
    spans: dict[int, tuple[int, int]] = {}
    start_ms = 0
    segment = flite.relation_head(flite.utt_relation(utterance, b"Segment"))
    while segment:
        end_ms = round(flite.item_feat_float(segment, b"end") * 1000)
        if word_number := flite.ffeature_int(segment, _WORD_INDEX_PATH):
            spans[word_number] = (spans[word_number][0] if word_number in spans else start_ms, end_ms)
        start_ms = end_ms
        segment = flite.item_next(segment)
    return list(spans.values())


@cache
def _load_libraries() -> dict[str, ctypes.CDLL]:
    libraries = {name: _load_library(name) for name in _LIBRARY_NAMES}
    for name, (result_type, argument_types) in _SIGNATURES.items():
        function = getattr(libraries["flite"], name)
        function.restype = result_type
        function.argtypes = argument_types
    libraries["flite"].flite_init()
    return libraries


def _load_library(name: str) -> ctypes.CDLL:
    for path in _list_library_paths(name):
        try:
            # Each Flite library resolves symbols from those loaded before it.
            return ctypes.CDLL(path, mode=ctypes.RTLD_GLOBAL)
        except OSError:
            continue
    raise FliteNotFoundError


def _list_library_paths(name: str) -> list[str]:
    if sys.platform != "darwin":
        return [f"lib{name}.so.1", f"lib{name}.so"]
    paths = [ctypes.util.find_library(name), *(f"{path}/lib{name}.dylib" for path in _MACOS_DIRECTORIES)]
    return [path for path in paths if path]


@cache
def _load_lexicon() -> int:
    initialize = _load_libraries()["flite_cmulex"].cmu_lex_init
    initialize.restype = c_void_p
    return int(initialize())


@cache
def _load_voice(name: str) -> "ctypes._Pointer[_Voice]":
    register = getattr(_load_libraries()[f"flite_cmu_us_{name}"], f"register_cmu_us_{name}")
    register.restype = POINTER(_Voice)
    register.argtypes = [c_char_p]
    voice: ctypes._Pointer[_Voice] = register(None)
    return voice
