"""CMUdict lookup. pocketsphinx's copy has no stress marks, so the stress comes from Flite."""

import importlib.util
from difflib import SequenceMatcher
from functools import cache, lru_cache
from pathlib import Path

from myna.speech.flite import predict_phones
from myna.speech.phones import VOWELS, Phones, ensure_stress, is_vowel, remove_stress


def is_in_dictionary(word: str) -> bool:
    return word in _load_dictionary()


def list_variants(word: str) -> list[Phones]:
    """Return CMUdict's pronunciations of the lower-case `word`, without stress."""
    return [tuple(variant.split()) for variant in _load_dictionary().get(word, ())]


@lru_cache(maxsize=50_000)
def look_up_word(word: str) -> Phones | None:
    """Return the CMUdict pronunciation of the lower-case `word` that is closest to Flite's."""
    variants = list_variants(word)
    if not variants:
        return None
    predicted = predict_phones(word.replace("'", ""))
    unstressed = remove_stress(predicted)
    if "'" in word:
        # Flite's prediction is for another word here: "were" for "we're".
        return _transfer_stress(predicted, variants[0])
    if unstressed in variants:
        return predicted if len(word) <= 3 else ensure_stress(predicted)
    closest = max(variants, key=lambda variant: SequenceMatcher(None, unstressed, variant).ratio())
    return _transfer_stress(predicted, closest)


def _transfer_stress(source: Phones, target: Phones) -> Phones:
    source_vowels = [phone for phone in source if is_vowel(phone)]
    target_indexes = [index for index, phone in enumerate(target) if phone in VOWELS]
    phones = [("ax0" if phone == "ah" else f"{phone}0") if phone in VOWELS else phone for phone in target]
    for source_vowel, index in zip(source_vowels, target_indexes, strict=False):
        # CMUdict's "ah" is a schwa unless Flite has the same vowel there.
        is_schwa = target[index] == "ah" and source_vowel != "ah1"
        is_doubtful = any(phone.endswith("1") for phone in phones) and source_vowel[:2] != target[index]
        if source_vowel.endswith("1") and not is_schwa and not is_doubtful:
            phones[index] = f"{target[index]}1"
    return ensure_stress(tuple(phones))


@cache
def _load_dictionary() -> dict[str, list[str]]:
    # find_spec locates the data without importing the recognizer.
    spec = importlib.util.find_spec("pocketsphinx")
    if spec is None or spec.origin is None:
        raise ModuleNotFoundError("pocketsphinx, which provides CMUdict, is not installed")
    path = Path(spec.origin).parent / "model" / "en-us" / "cmudict-en-us.dict"
    entries: dict[str, list[str]] = {}
    for line in path.read_text(encoding="utf-8").lower().splitlines():
        headword, _, phones = line.partition(" ")
        entries.setdefault(headword.partition("(")[0], []).append(phones)
    return entries
