"""Separates a printed line into its speaker, English and Chinese, and drops the rest."""

import re
import unicodedata
from dataclasses import dataclass

from myna.image_sets.card_kinds import MAX_PHRASE_WORD_COUNT
from myna.image_sets.recognition.language import (
    HAN_CHARACTER,
    is_foreign_text,
    is_known_word,
    is_spelled_number,
    list_words,
)
from myna.image_sets.recognition.lines import Line

_QUOTES = str.maketrans("“”„‘’`´{}", "\"\"\"''''()")
_CHINESE_PUNCTUATION = str.maketrans(",;:?!()", "，；：？！（）")
# The model reads the meanings of "one", "ten" and "eleven" as symbols.
_NUMERALS = str.maketrans("+—", "十一")
_MISREAD_NUMERAL = re.compile(r"(?<=[ /])[+—]{1,2}$|(?<=[a-z/] )[+—](?=[\u3400-\u9fff])")
_CIRCLED_NUMBER = re.compile("[①-⑳❶-❿]")
_MONTH = "(?:January|February|March|April|May|June|July|August|September|October|November|December)"
_LIST_MARKER = re.compile(
    r"(?:[•·●○■□◆◇★☆△▲*✓√>—–-]+|\(\s*(?:\w|\d\d)?\s*\)|\d{1,2}\s?[.)、](?!\d)|(?:[A-Ha-h]|[IVX]+)[.)](?= )"
    rf"|\d{{1,2}}(?= [A-Z\"])(?! {_MONTH})|\d{{1,2}}$)\s*"
)
_NAME = r"(?:(?:Mrs?|Ms|Dr)\.? ?)?[A-Z][a-z]*(?: (?:& |and )?[A-Z][a-z]*){0,2}(?: ?\d)?"
NAME = re.compile(_NAME)
_SPEAKER = re.compile(rf"({_NAME}|[A-Z]+) ?:(?!\d|\s*[a-z])\s*")
# These are printed like a speaker, in an e-mail or a note.
_FIELD_LABELS = frozenset({"To", "From", "Subject", "Date", "Tip", "Note", "Example"})
_ANSWER_BOX = re.compile(r"\(\s*[A-FT√×]?\s*\)$")
_PAGE_REFERENCE = re.compile(r"\(?(?<![A-Za-z])[Pp]{1,2}\. ?\d+\)?|(?<![A-Za-z])p ?\d+$|\(\d+\)$")
_IPA_SYMBOLS = "ˈˌːəæɑɒɔʊʌɪɜɛθðʃʒŋ∫"
_TRANSCRIPTION = re.compile(
    rf"/[^/ ][^/\u3400-\u9fff]*/(?![A-Za-z]{{2}})|\[[^\]]+\]"
    rf"|[/\[][^/\u3400-\u9fff]*[{_IPA_SYMBOLS}][^/\u3400-\u9fff]*/?"
)
_PART_OF_SPEECH = re.compile(r"(?<![\w.'])(?:n|v|vt|vi|adj|adv|prep|pron|conj|num|int|interj)\.(?:\s*&)?\s*")
_ENGLISH_AFTER_CHINESE = re.compile(r"[A-Z][A-Za-z']*(?:,? [A-Za-z']+){2,}[^\u3400-\u9fff]*[.!?]\"?$")
# The start of a translation that precedes its first Chinese character: an open bracket ("(go 的过去式)"),
# an ellipsis ("……点钟"), a letter ("T恤衫"), or a name after the end of the English ("Amy在哪里").
_TRANSLATION_START = re.compile(
    r"(?:[(《【][^)]*|(?<!\S)(?:—+|\.{6}|[A-Z])|(?<=[.!?] )(?<!Mr\. )(?<!Ms\. )(?<!Mrs\. )[A-Z][a-z]+)$"
)
# A headword's other form: "mum (AmE mom)", "can't = cannot".
_HEADWORD_NOTE = re.compile(r"(?<=[A-Za-z]) ?(?:\([^()]*\)|=.*) *$")
_WORD_WITH_ZEROS = re.compile(r"\b[a-z]+00[a-z]*\b")
_SMALL_CAPITALS = re.compile(r"\b[A-Z]+[a-z]+[A-Z]+[a-z]?\b")
_CLEANING_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"\.{2,}", "..."),
        (r"\s+(?=[,.;:!?])(?!\.\.\.)", ""),
        (r"(?<=[A-Za-z][,;!?])(?=[A-Za-z])|(?<=[a-z]{2}[.:])(?=[A-Z])", " "),
        (r'(?<=[,.!?]")(?=[A-Za-z"])', " "),
        (r'^" |(?<= )" (?=[A-Z])', '"'),
        (r'(?<=[,.!?]) "$', '"'),
        (r"(?<=[A-Za-z])(?: '|' )(?=(?:s|t|m|d|ll|re|ve)\b)", "'"),
        (r"(?<=[.!?]) ?—+(?=[A-Z])", " "),
        (r"_+", "___"),
        # The start of a blank's rule is read as a full stop.
        (r"(?<=[a-z]{3})\. (?=___ [a-z])", " "),
        (r"^([a-z]+(?: [a-z]+)?) \d+ ?$", r"\1"),
        (r"\s+", " "),
    )
]


@dataclass(frozen=True)
class Entry:
    line: Line
    english: str
    chinese: str
    speaker: str | None
    has_marker: bool
    """The line starts with a list number, a bullet or a speaker."""
    has_transcription: bool


def parse_entry(line: Line) -> Entry:
    text = _normalize_text(line.text)
    has_marker = False
    while marker := _LIST_MARKER.match(text):
        text, has_marker = text[marker.end() :], True
    if speaker := _SPEAKER.match(text):
        text, has_marker = text[speaker.end() :], True
    text = _ANSWER_BOX.sub("", _PAGE_REFERENCE.sub("", text))
    english, chinese = _split_languages(text)
    transcription = _TRANSCRIPTION.search(english)
    if transcription:
        english = english[: transcription.start()]
    if chinese or transcription:
        english = _HEADWORD_NOTE.sub("", _PART_OF_SPEECH.sub("", english))
    return Entry(
        line=line,
        english=_clean_english(english),
        chinese=_clean_chinese(chinese),
        speaker=speaker[1] if speaker and speaker[1] not in _FIELD_LABELS else None,
        has_marker=has_marker,
        has_transcription=transcription is not None,
    )


def _normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", _CIRCLED_NUMBER.sub("•", text)).translate(_QUOTES).strip()


def _split_languages(text: str) -> tuple[str, str]:
    """Return the English and the Chinese of `text`. A Latin name inside the Chinese stays there."""
    if len(text.split()) <= MAX_PHRASE_WORD_COUNT:
        text = _MISREAD_NUMERAL.sub(lambda match: match[0].translate(_NUMERALS), text)
    first_han = HAN_CHARACTER.search(text)
    if first_han is None:
        return text, ""
    english = _TRANSLATION_START.sub("", text[: first_han.start()])
    if not list_words(english) and (sentence := _ENGLISH_AFTER_CHINESE.search(text)):
        return sentence[0], ""
    # "Amy是我的朋友。" is all Chinese; "Amy 埃米" is an entry.
    if NAME.fullmatch(english.rstrip()) and text.endswith(("。", "?", "!")):
        return "", text
    return english, text[len(english) :]


def _clean_english(text: str) -> str:
    text = re.sub(r"[0-9]", "", text) if is_spelled_number(text) else text.replace("。", ".")
    for pattern, replacement in _CLEANING_RULES:
        text = pattern.sub(replacement, text)
    text = _WORD_WITH_ZEROS.sub(lambda match: match[0].replace("00", "oo"), text)
    text = _SMALL_CAPITALS.sub(lambda match: match[0].title() if is_known_word(match[0]) else match[0], text)
    return text.strip(" *|=(") if list_words(text) and not is_foreign_text(text) else ""


def _clean_chinese(text: str) -> str:
    text = re.sub(r"(?:^|(?<=[。!?]))—+|\s+\d+$", "", text.strip())
    # NFKC has turned each "…" into three full stops.
    text = re.sub(r"\.{2,}", "……", text)
    return re.sub(r"\s+(?![A-Za-z])|(?<![A-Za-z])\s+", "", text).translate(_CHINESE_PUNCTUATION)
