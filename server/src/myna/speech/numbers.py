"""Expands numbers, times, prices and measures into English words."""

import re

from myna.speech.word_lists import parse_words

_ONES = [
    "zero",
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
    "eleven",
    "twelve",
    "thirteen",
    "fourteen",
    "fifteen",
    "sixteen",
    "seventeen",
    "eighteen",
    "nineteen",
]
_TENS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
_SCALES = ((10**9, "billion"), (10**6, "million"), (1000, "thousand"), (100, "hundred"))
_IRREGULAR_ORDINALS = {
    "one": "first",
    "two": "second",
    "three": "third",
    "five": "fifth",
    "eight": "eighth",
    "nine": "ninth",
    "twelve": "twelfth",
}
_CURRENCIES = {
    "¥": ("yuan", "yuan"),
    "$": ("dollar", "dollars"),
    "£": ("pound", "pounds"),
    "€": ("euro", "euros"),
}
_UNITS = {
    "%": ("percent", "percent"),
    "¢": ("cent", "cents"),
    "°": ("degree", "degrees"),
    "°C": ("degree celsius", "degrees celsius"),
    "°F": ("degree fahrenheit", "degrees fahrenheit"),
    "cm": ("centimeter", "centimeters"),
    "g": ("gram", "grams"),
    "kg": ("kilogram", "kilograms"),
    "km": ("kilometer", "kilometers"),
    "m": ("meter", "meters"),
    "ml": ("milliliter", "milliliters"),
    "mm": ("millimeter", "millimeters"),
}
MONTHS = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
]
_MONTH_NAMES = frozenset(MONTHS) | {month[:3] for month in MONTHS} | {"sept"}
_DIGIT_BY_DIGIT_CUES = frozenset({"room", "call", "dial", "bus", "flight"})
_COUNTED_WORDS = frozenset({"children", "feet", "men", "people", "sheep", "women", "yuan"}) | _UNITS.keys()
# "I", "V" and "X" alone are a pronoun or letters far more often.
_ROMAN_NUMERALS = {"II": 2, "III": 3, "IV": 4, "VI": 6, "VII": 7, "VIII": 8, "IX": 9, "XI": 11, "XII": 12}
_NUMBERED_WORDS = parse_words("act book chapter class grade lesson level module part section unit volume war")
_MAX_CARDINAL_DIGITS = 12
_AMOUNT = r"\d+(?:,\d{3})*(?:\.\d+)?"


def expand_number(text: str, previous_word: str = "", next_word: str = "") -> list[str] | None:
    """Return the words of the numeric `text`, or None if it has no known format.

    `previous_word` and `next_word` are lower case; they tell dates, years and room numbers from counts.
    """
    if text.isdecimal():
        return _expand_integer(text, previous_word, next_word)
    is_after_at = previous_word == "at" and not _is_counted_word(next_word)
    if (match := re.fullmatch(r"(\d{1,2})\.([0-5]\d)", text)) and (is_after_at or _is_time_suffix(next_word)):
        return _expand_time(int(match[1]), int(match[2]), next_word)
    if re.fullmatch(_AMOUNT, text):
        return _expand_amount(text)
    if match := re.fullmatch(r"(\d{1,2}):(\d\d)", text):
        return _expand_time(int(match[1]), int(match[2]), next_word)
    if match := re.fullmatch(r"(\d{1,9})(?:st|nd|rd|th)", text, re.IGNORECASE):
        return _expand_ordinal(int(match[1]))
    if match := re.fullmatch(rf"([¥$£€])({_AMOUNT})", text):
        return _expand_price(match[1], match[2])
    if (match := re.fullmatch(rf"({_AMOUNT})(\D+)", text)) and (unit := expand_unit(match[2], match[1])):
        return _expand_amount(match[1]) + unit
    if match := re.fullmatch(r"([1-9])/([2-9]|10)", text):
        return _expand_fraction(int(match[1]), int(match[2]))
    if match := re.fullmatch(r"(\d\d)?(\d0)'?s", text):
        *words, last = _expand_year(int(text[:4])) if match[1] else _expand_cardinal(int(match[2]))
        return [*words, re.sub("y$", "ie", last) + "s"]
    if match := re.fullmatch(r"(\d{1,2}(?::\d\d)?)[-–~](\d{1,3}(?::\d\d)?)", text):
        return [*(expand_number(match[1]) or []), "to", *(expand_number(match[2]) or [])]
    if re.fullmatch(r"\d{3,}(?:-\d{3,})+", text):
        return _expand_digits(text.replace("-", ""))
    return None


def expand_roman_numeral(text: str, name: str) -> list[str] | None:
    """Return the words for a numeral after the capitalized `name`: "Part two", "Elizabeth the second"."""
    if text not in _ROMAN_NUMERALS or not name.istitle():
        return None
    number = _ROMAN_NUMERALS[text]
    return _expand_cardinal(number) if name.lower() in _NUMBERED_WORDS else ["the", *_expand_ordinal(number)]


def expand_unit(symbol: str, amount: str) -> list[str] | None:
    """Return the words of the unit `symbol` after `amount`, or None if it is not a unit."""
    names = _UNITS.get(symbol)
    return names[amount != "1"].split() if names else None


def _expand_integer(digits: str, previous_word: str, next_word: str) -> list[str]:
    is_code = len(digits) > 4 and not digits.endswith("00")
    is_label = len(digits) >= 3 and (previous_word in _DIGIT_BY_DIGIT_CUES or next_word == "bus")
    is_phone_number = bool(re.search(r"\b\d{3,4} \d{4}\b", f"{previous_word} {digits} {next_word}"))
    has_leading_zero = len(digits) > 1 and digits[0] == "0"
    if is_code or is_label or is_phone_number or has_leading_zero or len(digits) > _MAX_CARDINAL_DIGITS:
        return _expand_digits(digits)
    number = int(digits)
    if 1 <= number <= 31 and (previous_word in _MONTH_NAMES or next_word in _MONTH_NAMES):
        return _expand_ordinal(number)
    if 1100 <= number <= 2099 and not _is_counted_word(next_word):
        return _expand_year(number)
    return _expand_cardinal(number)


def _is_counted_word(word: str) -> bool:
    return word in _COUNTED_WORDS or (word.endswith("s") and word not in ("is", "was", "as"))


def _is_time_suffix(word: str) -> bool:
    return word.replace(".", "") in ("am", "pm", "o'clock")


def _expand_cardinal(number: int) -> list[str]:
    if number < 20:
        return [_ONES[number]]
    if number < 100:
        tens, ones = divmod(number, 10)
        return [_TENS[tens - 2], *([_ONES[ones]] if ones else [])]
    size, name = next(scale for scale in _SCALES if number >= scale[0])
    count, rest = divmod(number, size)
    words = [*_expand_cardinal(count), name]
    if rest == 0:
        return words
    # School books in China teach the British "one hundred and five".
    return [*words, *(["and"] if rest < 100 else []), *_expand_cardinal(rest)]


def _expand_ordinal(number: int) -> list[str]:
    *words, last = _expand_cardinal(number)
    return [*words, _IRREGULAR_ORDINALS.get(last) or re.sub("y$", "ie", last) + "th"]


def _expand_digits(digits: str) -> list[str]:
    return ["oh" if digit == "0" else _ONES[int(digit)] for digit in digits]


def _expand_amount(text: str) -> list[str]:
    whole, _, decimals = text.replace(",", "").partition(".")
    words = _expand_digits(whole) if len(whole) > _MAX_CARDINAL_DIGITS else _expand_cardinal(int(whole))
    return [*words, "point", *(_ONES[int(digit)] for digit in decimals)] if decimals else words


def _expand_pair(number: int) -> list[str]:
    return _expand_digits(f"{number:02}") if number < 10 else _expand_cardinal(number)


def _expand_year(year: int) -> list[str]:
    century, rest = divmod(year, 100)
    if year % 1000 < 10:
        return _expand_cardinal(year)
    return _expand_cardinal(century) + (_expand_pair(rest) if rest else ["hundred"])


def _expand_time(hour: int, minute: int, next_word: str) -> list[str]:
    if minute:
        return _expand_cardinal(hour) + _expand_pair(minute)
    return _expand_cardinal(hour) + ([] if _is_time_suffix(next_word) else ["o'clock"])


def _expand_price(symbol: str, amount: str) -> list[str]:
    whole, _, decimals = amount.partition(".")
    singular, plural = _CURRENCIES[symbol]
    if symbol == "¥" or len(decimals) > 2:
        significant = amount.rstrip("0").rstrip(".") if decimals else amount
        return [*_expand_amount(significant), plural]
    cents = int(decimals.ljust(2, "0"))
    if whole == "0" and cents:
        return [*_expand_cardinal(cents), "pence" if symbol == "£" else "cents"]
    words = [*_expand_amount(whole), singular if whole == "1" else plural]
    return words + _expand_pair(cents) if cents else words


def _expand_fraction(numerator: int, denominator: int) -> list[str]:
    name = {2: "half", 4: "quarter"}.get(denominator) or _expand_ordinal(denominator)[0]
    return [_ONES[numerator], name if numerator == 1 else name.replace("half", "halve") + "s"]
