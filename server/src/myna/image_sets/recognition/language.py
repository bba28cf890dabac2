"""Tells English from Chinese, pinyin and marks that were misread from illustrations."""

import re
from functools import lru_cache

import simplemma

from myna.speech.dictionary import is_in_dictionary
from myna.speech.numbers import expand_number
from myna.speech.pinyin import is_pinyin_syllable

HAN_CHARACTER = re.compile(r"[\u3400-\u9fff]")
_WORD = re.compile(r"[^\W\d_]+(?:'[a-z]+)?")
_TONE_MARK = re.compile("[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]", re.IGNORECASE)
_MIN_EVIDENCE_LENGTH = 3
# The share of a page's words that are in the dictionary. French and German stay below it.
_MIN_PAGE_ENGLISH_SHARE = 0.7
_MIN_FOREIGN_WORD_COUNT = 2


def list_words(text: str) -> list[str]:
    return _WORD.findall(HAN_CHARACTER.sub(" ", text))


@lru_cache(maxsize=50_000)
def is_known_word(word: str) -> bool:
    stem = word.lower().removesuffix("n't").partition("'")[0]
    return stem.isascii() and bool(stem) and (is_in_dictionary(stem) or simplemma.is_known(stem, lang="en"))


def is_spelled_number(text: str) -> bool:
    """Return whether `text` is one number in digits and in words: "24 twenty-four"."""
    numbers = re.findall(r"[0-9]+", text)
    return len(numbers) == 1 and expand_number(numbers[0]) == list_words(text.lower())


def is_english_page(text: str) -> bool:
    english_count, foreign_count = _count_evidence(text)
    if english_count == foreign_count == 0:
        words = [word.lower() for word in list_words(text) if is_known_word(word)]
        short_words = {word for word in words if len(word) > 1 and not is_pinyin_syllable(word)}
        return len(short_words) > 1 or any(len(word) >= _MIN_EVIDENCE_LENGTH for word in words)
    # One unknown word is as likely to be misread as foreign.
    return english_count >= max(1, _MIN_PAGE_ENGLISH_SHARE * (english_count + foreign_count - 1))


def is_foreign_text(text: str) -> bool:
    """Return whether one line is pinyin or another language. A single misread word does not make it so."""
    english_count, foreign_count = _count_evidence(text)
    if english_count == 0 and _TONE_MARK.search(text):
        return not any(is_known_word(_TONE_MARK.sub("e", word)) for word in list_words(text) if len(word) > 3)
    return foreign_count >= _MIN_FOREIGN_WORD_COUNT and foreign_count > 2 * english_count


def _count_evidence(text: str) -> tuple[int, int]:
    """Count the English and the foreign words. Names, and words such as "can" and "men", are neither."""
    english_count = foreign_count = 0
    for word in list_words(text):
        if not is_known_word(word):
            foreign_count += word.islower() or bool(_TONE_MARK.search(word))
        elif "'" not in word and not simplemma.is_known(word.lower(), lang="en"):
            # CMUdict alone is weak evidence, because it lists foreign words and syllables as surnames.
            foreign_count += word.islower() and is_pinyin_syllable(word)
        elif len(word) >= _MIN_EVIDENCE_LENGTH and not is_pinyin_syllable(word.lower()):
            english_count += 1
    return english_count, foreign_count
