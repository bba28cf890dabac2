"""Turns tokens into phones. Flite receives only these phones and interprets no text itself."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from myna.speech.context import TITLES, TokenContext, is_past_marker
from myna.speech.dictionary import is_in_dictionary
from myna.speech.flite import predict_phones
from myna.speech.heteronyms import choose_heteronym
from myna.speech.letters import get_spelled_letters
from myna.speech.lexicon import LETTER_NAMES, Pronunciations, add_s_suffix, find_listed_phones, find_phones
from myna.speech.numbers import MONTHS, expand_number, expand_roman_numeral, expand_unit
from myna.speech.phones import InvalidPhonesError, Phones, ensure_stress, parse_phones
from myna.speech.pinyin import convert_pinyin, is_ambiguous_name, is_pinyin
from myna.speech.text import Token, split_sentences, split_tokens
from myna.speech.word_lists import parse_words

LETTER_CLIP_TEXTS = {letter: letter.upper() for letter in LETTER_NAMES}
"""The text to synthesize for each letter name."""

_EXPANSIONS = {
    "&": "and",
    "+": "plus",
    "=": "equals",
    "×": "times",
    "÷": "divided by",
    "@": "at",
    "#": "number",
    "e.g.": "for example",
    "i.e.": "that is",
    "etc": "et cetera",
    "vs": "versus",
    "mt": "mount",
    "prof": "professor",
    "rd": "road",
    "sb": "somebody",
    "sth": "something",
    "kg": "kilograms",
    "km": "kilometers",
    "cm": "centimeters",
}
_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
# "Sun.", "Jan." and "Mar." are words or names too, so they are expanded only before a number.
_DATE_ABBREVIATIONS = {name[:length]: name for name in MONTHS + _WEEKDAYS for length in (3, 4, 5)}
_UNAMBIGUOUS_DATES = parse_words("mon tue tues thu thur thurs fri feb apr aug sep sept oct nov dec")
_DATES_BEFORE_FULL_STOP = parse_words("wed sat")
_DOMAIN_DOT = re.compile(r"\.(?=(?:com|cn|net|org|edu)\b)|(?<=\bwww)\.")
_PART = re.compile(
    r"[¥$£€]?\d+(?:[:.,]\d+)*(?:st|nd|rd|th|%)?|(?:[A-Za-z]\.){2,}|[A-Za-z]+(?:'[A-Za-z]+)*|[&+=@#]"
)
_LIGATURES = str.maketrans({"ß": "ss", "æ": "ae", "Æ": "Ae", "œ": "oe", "ø": "o", "Ø": "O"})
_NARRATION_WINDOW = 2


@dataclass(frozen=True, slots=True)
class SpokenWord:
    spelling: str
    phones: Phones
    is_guessed: bool = False
    """Whether no entry or rule covers the word, so that Flite's letter-to-sound rules were used."""


@dataclass(frozen=True, slots=True)
class Transcription:
    token: Token
    words: tuple[SpokenWord, ...]
    """Several for a token such as "7:30", and none for a silent token."""

    @property
    def phones(self) -> Phones:
        return tuple(phone for word in self.words for phone in word.phones)


def transcribe_sentences(
    sentences: Sequence[str], pronunciations: Pronunciations
) -> list[list[Transcription]]:
    """Return one transcription per token of each sentence. Neighbouring sentences supply the tense."""
    token_lists = [split_tokens(sentence) for sentence in sentences]
    transcriptions = []
    for sentence_index, tokens in enumerate(token_lists):
        is_past = "read" in sentences[sentence_index] and _is_past_narration(token_lists, sentence_index)
        contexts = (TokenContext(tokens, index, is_past) for index in range(len(tokens)))
        transcriptions.append([_transcribe_token(context, pronunciations) for context in contexts])
    return transcriptions


def pin_pronunciations(sentences: Sequence[str], pronunciations: Pronunciations) -> list[str]:
    """Return `sentences` with an override on each token that would sound different in its sentence alone.

    After "They sat down.", "They read it." becomes "They read{r eh1 d} it." and can be rendered by itself.
    """
    pinned_sentences = []
    for sentence, in_passage in zip(sentences, transcribe_sentences(sentences, pronunciations), strict=True):
        (alone,) = transcribe_sentences([sentence], pronunciations)
        sources = (_format_source(token, other) for token, other in zip(in_passage, alone, strict=True))
        pinned_sentences.append(sentence if in_passage == alone else " ".join(sources))
    return pinned_sentences


def get_word_clip_text(transcription: Transcription, pronunciations: Pronunciations) -> str:
    """Return the canonical text that speaks this token alone as it sounds in its sentence."""
    word = transcription.token.word
    if word is None:
        return ""
    for candidate in (word.lower(), word):
        context = TokenContext([Token(candidate, candidate)], 0)
        if _transcribe_token(context, pronunciations).phones == transcription.phones:
            return candidate
    return f"{word.lower()}{{{' '.join(transcription.phones)}}}"


def find_unknown_words(text: str, pronunciations: Pronunciations) -> list[str]:
    """Return the distinct words of `text` that need an editor's entry, and its invalid overrides."""
    sentences = transcribe_sentences(split_sentences(text), pronunciations)
    words = (word for sentence in sentences for transcription in sentence for word in transcription.words)
    return list(dict.fromkeys(word.spelling for word in words if word.is_guessed))


def _format_source(in_passage: Transcription, alone: Transcription) -> str:
    token = in_passage.token
    override = token.override if in_passage == alone else " ".join(in_passage.phones)
    return token.text if override is None else f"{token.text}{{{override}}}"


def _is_past_narration(token_lists: list[list[Token]], index: int) -> bool:
    neighbours = token_lists[max(0, index - _NARRATION_WINDOW) : index] or token_lists[index + 1 : index + 2]
    return any(is_past_marker(token.word.lower()) for tokens in neighbours for token in tokens if token.word)


def _transcribe_token(context: TokenContext, pronunciations: Pronunciations) -> Transcription:
    token = context.token
    if token.word is None:
        is_minus = token.text in ("-", "−", "–") and "=" in context.words and _is_between_numbers(context)
        return Transcription(token, (_look_up_word("minus", pronunciations),) if is_minus else ())
    word = _remove_accents(token.word)
    if token.override is None:
        return Transcription(token, tuple(_transcribe_word(word, context, pronunciations)))
    if phones := _resolve_override(token.override, pronunciations):
        return Transcription(token, (SpokenWord(word.lower(), phones),))
    spelling = f"{token.word}{{{token.override}}}"
    words = _transcribe_word(word, context, pronunciations)
    return Transcription(token, tuple(SpokenWord(spelling, word.phones, is_guessed=True) for word in words))


def _resolve_override(override: str, pronunciations: Pronunciations) -> Phones | None:
    """Resolve `r eh1 d` as phones, and `red` as the word to speak instead."""
    parts = override.lower().split()
    if len(parts) > 1 or not override.isalpha():
        try:
            return parse_phones(override)
        except InvalidPhonesError:
            pass
    phone_lists = [LETTER_NAMES.get(part) or find_listed_phones(part, pronunciations) for part in parts]
    return sum(filter(None, phone_lists), ()) if all(phone_lists) else None


def _transcribe_word(word: str, context: TokenContext, pronunciations: Pronunciations) -> list[SpokenWord]:
    lower = word.lower()
    if lower in pronunciations:
        return [SpokenWord(lower, parse_phones(pronunciations[lower]))]
    if expansion := _expand_word(word, context):
        return [_look_up_word(part, pronunciations) for part in expansion]
    if phones := choose_heteronym(lower, context):
        return [SpokenWord(lower, phones)]
    if letters := get_spelled_letters(word, context):
        # Flite would treat the spelling "a" as an unaccented article.
        return [SpokenWord("ay" if letter == "a" else letter, LETTER_NAMES[letter]) for letter in letters]
    parts = _PART.findall(_DOMAIN_DOT.sub(" dot ", word))
    if parts != [word]:
        if "-" in word and (phones := find_listed_phones(lower, pronunciations)):
            return [SpokenWord(lower, phones)]
        return [spoken for part in parts for spoken in _transcribe_word(part, context, pronunciations)]
    if not word[0].isalpha():
        # A number in no known format, such as "1.2.3".
        return [spoken for part in re.findall(r"\d+", word) for spoken in _transcribe_word(part, context, {})]
    if stem := _get_s_stem(word, pronunciations):
        *words, last = _transcribe_word(stem, context, pronunciations)
        return [*words, SpokenWord(last.spelling, add_s_suffix(last.phones), last.is_guessed)]
    if _is_pinyin_name(word, context, pronunciations) and (phones := convert_pinyin(lower)):
        return [SpokenWord(lower, phones)]
    return [_look_up_word(lower, pronunciations)]


def _expand_word(word: str, context: TokenContext) -> list[str] | None:
    lower = word.lower()
    if any(map(str.isdigit, word)):
        is_after_abbreviation = context.get_word(-1).lower() in _DATE_ABBREVIATIONS.keys() - MONTHS
        previous = context.get_word(-1).lower() if is_after_abbreviation else context.previous_word
        words = expand_number(word, previous, context.next_word)
        is_negative = context.token.text.startswith(("-", "−")) and word == context.token.word
        return ["minus", *words] if words and is_negative else words
    symbol = f"°{word}" if context.token.text.startswith(("°", "℃", "℉")) else word
    if context.get_word(-1)[-1:].isdigit() and (unit := expand_unit(symbol, context.previous_word)):
        return unit
    if numeral := expand_roman_numeral(word, context.get_word(-1)):
        return numeral
    if word == "x" and _is_between_numbers(context):
        return ["times"]
    if lower in _DATE_ABBREVIATIONS and word.istitle():
        has_full_stop = context.token.punctuation.startswith(".")
        is_date = has_full_stop and (lower in _DATES_BEFORE_FULL_STOP or context.get_word(1)[:1].isdigit())
        if is_date or lower in _UNAMBIGUOUS_DATES:
            return [_DATE_ABBREVIATIONS[lower]]
    return _EXPANSIONS[lower].split() if lower in _EXPANSIONS else None


def _is_between_numbers(context: TokenContext) -> bool:
    return context.get_word(-1).isdecimal() and context.get_word(1).isdecimal()


def _get_s_stem(word: str, pronunciations: Pronunciations) -> str | None:
    """Return the stem of a name's possessive or of an initialism's plural: "Li's", "CDs"."""
    if re.fullmatch(r"[A-Z]{2,}s", word):
        return word[:-1]
    stem = word.removesuffix("'s")
    if stem == word:
        return None
    has_own_rule = stem.lower() in pronunciations or is_pinyin(stem, is_listed=True) or len(stem) == 1
    return stem if has_own_rule or not find_listed_phones(word.lower(), pronunciations) else None


def _is_pinyin_name(word: str, context: TokenContext, pronunciations: Pronunciations) -> bool:
    def is_pinyin_word(candidate: str) -> bool:
        is_listed = find_listed_phones(candidate.lower(), pronunciations) is not None
        return is_pinyin(candidate, is_listed=is_listed)

    if word.islower() and is_in_dictionary(word):
        return False
    if not is_ambiguous_name(word):
        return is_pinyin_word(word)
    previous = context.get_word(-1)
    # "Mr Sun" and "Mrs Long" are as likely to be English.
    if previous.istitle() and previous.lower() in TITLES and word not in ("Sun", "Long"):
        return True
    neighbours = [previous if context.previous_word else "", context.get_word(1) if context.next_word else ""]
    return any(name.istitle() and is_pinyin_word(_remove_accents(name)) for name in neighbours)


def _look_up_word(word: str, pronunciations: Pronunciations) -> SpokenWord:
    if phones := find_phones(word, pronunciations):
        return SpokenWord(word, phones)
    letters = word.replace("'", "")
    guess = predict_phones(letters) or sum((LETTER_NAMES[letter] for letter in letters), ())
    return SpokenWord(word, ensure_stress(guess), is_guessed=True)


def _remove_accents(word: str) -> str:
    if word.isascii():
        return word
    word = word.translate(_LIGATURES)
    return "".join(char for char in unicodedata.normalize("NFD", word) if not unicodedata.combining(char))
