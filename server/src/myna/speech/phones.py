"""Lower-case ARPAbet phones. A vowel ends in 1 if stressed and 0 if not; `ax0` is the schwa."""

from collections.abc import Iterable

from myna.speech.word_lists import parse_words

Phones = tuple[str, ...]

VOWELS = parse_words("aa ae ah ao aw ax ay eh er ey ih iy ow oy uh uw")
CONSONANTS = parse_words("b ch d dh f g hh jh k l m n ng p r s sh t th v w y z zh")


class InvalidPhonesError(ValueError):
    """A pronunciation is empty or holds a symbol that is not an ARPAbet phone."""


def parse_phones(text: str) -> Phones:
    """Parse ARPAbet in either case. With no stress digit in `text`, the first full vowel is stressed."""
    symbols = text.lower().split()
    if not symbols:
        raise InvalidPhonesError("the pronunciation is empty; expected ARPAbet phones such as 'r eh1 d'")
    phones = tuple(_parse_phone(symbol) for symbol in symbols)
    has_stress_digit = any(symbol[-1].isdigit() for symbol in symbols)
    if has_stress_digit:
        return phones
    full_vowel_indexes = [
        index for index, symbol in enumerate(symbols) if symbol in VOWELS and symbol != "ax"
    ]
    return stress_vowel(phones, full_vowel_indexes[0]) if full_vowel_indexes else phones


def is_vowel(phone: str) -> bool:
    return phone[-1].isdigit()


def remove_stress(phones: Iterable[str]) -> Phones:
    """Return `phones` in the notation of pocketsphinx's CMUdict: no digits, and `ah` for the schwa."""
    return tuple("ah" if phone.startswith("ax") else phone.rstrip("01") for phone in phones)


def stress_vowel(phones: Phones, index: int) -> Phones:
    (vowel,) = remove_stress([phones[index]])
    return (*phones[:index], f"{vowel}1", *phones[index + 1 :])


def ensure_stress(phones: Phones) -> Phones:
    """Stress the first full vowel, or else the first schwa, unless a vowel is already stressed."""
    vowel_indexes = [index for index, phone in enumerate(phones) if is_vowel(phone)]
    if not vowel_indexes or any(phone.endswith("1") for phone in phones):
        return phones
    return stress_vowel(phones, min(vowel_indexes, key=lambda index: phones[index] == "ax0"))


def _parse_phone(symbol: str) -> str:
    if symbol in CONSONANTS:
        return symbol
    vowel, digit = symbol[:2], symbol[2:]
    if vowel not in VOWELS or digit not in ("", "0", "1", "2"):
        raise InvalidPhonesError(f"{symbol!r} is not an ARPAbet phone")
    # Flite has one level of stress.
    if digit in ("1", "2"):
        return "ah1" if vowel == "ax" else f"{vowel}1"
    return "ax0" if vowel == "ah" else f"{vowel}0"
