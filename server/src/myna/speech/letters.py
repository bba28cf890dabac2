"""Decides when a token is spoken as letter names."""

import re

from myna.speech.context import TokenContext
from myna.speech.dictionary import is_in_dictionary
from myna.speech.word_lists import parse_words

# Initialisms that are also words or names in CMUdict.
_INITIALISMS = parse_words("AI CD DIY DVD ID IT LA PC PE PRC TV UFO UK UN US USA VIP WC")
_BEFORE_LETTER = parse_words("an the letter capital vitamin")
_LABELS = parse_words("part class grade group team plan row section picture")
_AFTER_LETTER = parse_words("is and or for to in as comes says sounds has")
_DOTTED = re.compile(r"(?:[A-Za-z]\.)+[A-Za-z]\.?")
_MAX_INITIALISM_LENGTH = 5


def get_spelled_letters(word: str, context: TokenContext) -> str | None:
    """Return the lower-case letters to name for `word`, or None if it is spoken as a word."""
    lower = word.lower()
    if _DOTTED.fullmatch(word):
        return lower.replace(".", "")
    if not (word.isascii() and word.isalpha()):
        return None
    if len(word) == 1:
        return None if lower == "a" and _is_article(context) else lower
    if word == word[0].upper() + lower[0] and not (word == "Mm" and context.token.punctuation):
        # "Aa Bb Cc" on an alphabet page names each letter once.
        return lower[0]
    if lower in ("am", "pm"):
        is_time = context.previous_word[:1].isdigit() or context.get_word(0)[:1].isdigit()
        return lower if is_time or lower == "pm" else None
    return lower if word.isupper() and _is_initialism(word, context) else None


def _is_initialism(word: str, context: TokenContext) -> bool:
    if word in ("IT", "US"):
        is_emphasis = context.is_upper_case_sentence or context.get_word(-1) in ("IS", "DO", "HELP", "STOP")
        return not is_emphasis or context.previous_word == "the"
    if word in _INITIALISMS:
        return True
    is_elongated = re.search(r"(.)\1\1", word) is not None
    is_short = len(word) <= (3 if re.search("[AEIOU]", word) else _MAX_INITIALISM_LENGTH)
    return is_short and not is_elongated and not is_in_dictionary(word.lower())


def _is_article(context: TokenContext) -> bool:
    token = context.token
    if token.word not in ("a", "A"):
        # Part of a longer token: "rock-a-bye" and "a/an" against "A-P-P-L-E" and "5A".
        return bool(re.search(r"[A-Za-z]{2}-a-|^[Aa][-/][a-z]{2}", token.word or ""))
    if context.previous_word in _BEFORE_LETTER or (context.previous_word in _LABELS and token.word == "A"):
        return False
    following = context.tokens[context.index + 1 : context.index + 2]
    if token.punctuation.startswith(("..", "_")) or (
        following and following[0].text.startswith(("_", "…", ".."))
    ):
        return True
    next_word = context.next_word
    if not next_word or next_word in _AFTER_LETTER or next_word == "b":
        return False
    is_mid_sentence = bool(context.previous_word) and token.text[0] == "A"
    is_heading = context.get_word(1)[:1].isupper() and len(next_word) > 1
    return not is_mid_sentence or is_heading
