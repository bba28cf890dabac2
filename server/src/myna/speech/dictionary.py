"""CMUdict lookup. pocketsphinx's copy has no stress marks, so the stress comes from Flite."""

import importlib.util
import re
from functools import cache, lru_cache
from pathlib import Path

from myna.speech.flite import predict_phones
from myna.speech.phones import VOWELS, Phones, ensure_stress, is_vowel, parse_phones, remove_stress

# Flite stresses the wrong syllable of these. Their inflections follow the entries.
_STRESS_CORRECTIONS = {
    "aesop": "iy1 s aa0 p",
    "africa": "ae1 f r ih0 k ax0",
    "certificate": "s er0 t ih1 f ih0 k ax0 t",
    "collect": "k ax0 l eh1 k t",
    "enchant": "eh0 n ch ae1 n t",
    "fulfil": "f uh0 l f ih1 l",
    "impress": "ih0 m p r eh1 s",
    "insult": "ih0 n s ah1 l t",
    "invite": "ih0 n v ay1 t",
    "july": "jh uh0 l ay1",
    "kilometre": "k ih0 l aa1 m ax0 t er0",
    "kilometres": "k ih0 l aa1 m ax0 t er0 z",
    "koala": "k ow0 aa1 l ax0",
    "luckiest": "l ah1 k iy0 ax0 s t",
    "superhero": "s uw1 p er0 hh iy1 r ow0",
}
_INFLECTION = re.compile(r"([a-z]{4,}?)(?:s|ed|ing|ly|ful|ness)")


def is_in_dictionary(word: str) -> bool:
    return word in _load_dictionary()


def list_variants(word: str) -> list[Phones]:
    """Return CMUdict's pronunciations of the lower-case `word`, without stress."""
    return [tuple(variant.split()) for variant in _load_dictionary().get(word, ())]


@lru_cache(maxsize=50_000)
def look_up_word(word: str) -> Phones | None:
    """Return the CMUdict variant of the lower-case `word` that Flite agrees with, or else the first."""
    if word in _STRESS_CORRECTIONS:
        return parse_phones(_STRESS_CORRECTIONS[word])
    variants = list_variants(word)
    if not variants:
        return None
    if word.endswith(("day", "days")):
        # CMUdict also has "Mondee", but school books teach every weekday with the vowel of "day".
        variants = [variant for variant in variants if "ey" in variant[-2:]] or variants
    predicted = predict_phones(word.replace("'", ""))
    if "'" in word:
        # Flite's prediction is for another word here: "were" for "we're".
        return _transfer_stress(predicted, variants[0])
    unstressed = remove_stress(predicted)
    variant = unstressed if unstressed in variants else variants[0]
    if stem_phones := _find_stem_phones(word, variant):
        return stem_phones + _mark_unstressed(variant[len(stem_phones) :])
    if variant == unstressed:
        # "a", "the" and "to" stay unstressed.
        return predicted if len(word) <= 3 else ensure_stress(predicted)
    return _transfer_stress(predicted, variant)


def _find_stem_phones(word: str, variant: Phones) -> Phones | None:
    """Return the phones of the stem that `variant` starts with. Flite often misstresses inflections."""
    match = _INFLECTION.fullmatch(word)
    for stem in (match[1], f"{match[1]}e") if match else ():
        phones = look_up_word(stem)
        if phones and len(phones) < len(variant) and remove_stress(phones) == variant[: len(phones)]:
            return phones
    return None


def _mark_unstressed(phones: Phones) -> Phones:
    return tuple(("ax0" if phone == "ah" else f"{phone}0") if phone in VOWELS else phone for phone in phones)


def _transfer_stress(source: Phones, target: Phones) -> Phones:
    source_vowels = [phone for phone in source if is_vowel(phone)]
    target_indexes = [index for index, phone in enumerate(target) if phone in VOWELS]
    phones = list(_mark_unstressed(target))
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
