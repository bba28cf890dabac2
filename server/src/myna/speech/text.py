"""Splits text into sentences and display tokens. Pure, and cheap to import."""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache

_OVERRIDE = re.compile(r"\{([^{}]*)\}")
_CHUNK = re.compile(r"(?:\{[^{}]*\}|\S)+")
_LETTER = "A-Za-zÀ-ÖØ-öø-ɏ"
# Punctuation that separates two words although no space follows it: "wait—no", "red,blue".
_UNSPACED_BOUNDARY = re.compile(
    rf"(?<=[{_LETTER}0-9}}!?])((?:—|–|--|…|\.\.\.)+|[,;!?，；！？。])(?=[\"“‘]?[{_LETTER}])"
)
_WORD = re.compile(rf"[$¥£€#]?[{_LETTER}0-9](?:.*[{_LETTER}0-9])?[%°¢]?")
_DOTTED_ABBREVIATION = re.compile(r"(?:[A-Za-z]\.)+[A-Za-z]")
_SPOKEN_SYMBOLS = frozenset("&+=×÷@")
_APOSTROPHES = str.maketrans("’‘ʼ`´‐‑", "'''''--")

_CLOSERS = "\"'”’)]」』"
_OPENERS = "\"'“‘([「『—–-"
_SENTENCE_END = re.compile(rf"[.!?…。！？][{re.escape(_CLOSERS)}]*$")
_TITLES = frozenset({"mr.", "mrs.", "ms.", "dr.", "prof.", "mt.", "st.", "e.g.", "i.e.", "vs."})
# "St." before one of these ends a street name and its sentence.
_SENTENCE_OPENER = re.compile(
    r"(?:I|You|He|She|It|We|They|The|This|That|There|Then|My|Your|Our|Is|Can|Go|Turn|Take|Walk|How|What|Where)\b"
)
_NUMBER_PREFIXES = re.compile(r"(?:no|p|pp|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)\.")
_INITIAL = re.compile(r"[A-Z]\.")
_LIST_MARKER = re.compile(r"\d{1,2}\.")
_WEEKDAY = re.compile(r"(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day")
# The rest of `"Run!" Tom says.`: a subject, a reporting verb, and no quotation of its own.
_REPORTING_CLAUSE = re.compile(
    r"(?:(?:Mrs?|Ms|Dr)\.? )?(?!(?:The|He|She|They|We|It|Then|But|And|So|No|Nobody)\b)(?:[A-Z][\w-]* ){1,3}"
    r"(?:says?|said|cr(?:y|ies|ied)|repl(?:y|ies|ied)|thinks?|thought|sings?|sang|"
    r"(?:ask|shout|call|answer|yell|whisper|laugh|scream|roar|add|sigh|beg)(?:s|ed|ged)?)\b"
    r"[^\"“.!?]*(?:[.!?]|$)"
)


@dataclass(frozen=True, slots=True)
class Token:
    """One displayed unit of a sentence."""

    text: str
    """The displayed text, with its punctuation and without an override."""
    word: str | None
    """`text` without outer punctuation, in its own case, with ASCII apostrophes. None if silent."""
    override: str | None = None
    """The content of the braces in `read{red}`."""
    punctuation: str = ""
    """The characters of `text` that follow `word`; all of `text` for a silent token."""


def strip_overrides(text: str) -> str:
    """Return `text` as displayed: `I read{red} it.` becomes `I read it.`"""
    return _OVERRIDE.sub("", text)


def split_sentences(text: str) -> list[str]:
    """Split `text` into sentences. Overrides are kept, and whitespace is collapsed."""
    chunks = _CHUNK.findall(text)
    plain_chunks = [strip_overrides(chunk) for chunk in chunks]
    sentences = []
    start = 0
    for index in range(len(chunks)):
        if index == len(chunks) - 1 or _is_sentence_end(plain_chunks, index):
            sentences.append(" ".join(chunks[start : index + 1]))
            start = index + 1
    return sentences


def split_tokens(sentence: str) -> list[Token]:
    """Split `sentence` into display tokens. Hyphenated words, times and prices are one token each."""
    chunks = _CHUNK.findall(_UNSPACED_BOUNDARY.sub(r"\1 ", sentence))
    tokens = map(_parse_token, chunks)
    return [token for token in tokens if token.text]


def _is_sentence_end(chunks: list[str], index: int) -> bool:
    if not _SENTENCE_END.search(chunks[index]):
        return False
    current = chunks[index].lstrip(_OPENERS)
    following = chunks[index + 1].lstrip(_OPENERS)
    if not following[:1].isalnum() or following[0].islower():
        return False
    if current == "St." and _SENTENCE_OPENER.match(following):
        return True
    if current.lower() in _TITLES or (index == 0 and _LIST_MARKER.fullmatch(current)):
        return False
    if _NUMBER_PREFIXES.fullmatch(current.lower()) and following[0].isdigit():
        return False
    if current.lower() in ("a.m.", "p.m.") and _WEEKDAY.match(following):
        return False
    if _INITIAL.fullmatch(current):
        previous = chunks[index - 1] if index else ""
        return not (_INITIAL.fullmatch(following) or _INITIAL.fullmatch(previous))
    is_quoted_exclamation = current[-1] in _CLOSERS and current.rstrip(_CLOSERS).endswith(("!", "?"))
    return not (is_quoted_exclamation and _REPORTING_CLAUSE.match(" ".join(chunks[index + 1 : index + 20])))


@lru_cache(maxsize=50_000)
def _parse_token(chunk: str) -> Token:
    override_match = _OVERRIDE.search(chunk)
    override = override_match[1].strip() if override_match else None
    text = strip_overrides(chunk)
    normalized = unicodedata.normalize("NFKC", text.translate(_APOSTROPHES))
    word_match = _WORD.search(normalized)
    if word_match is None:
        if normalized in _SPOKEN_SYMBOLS:
            return Token(text, normalized, override)
        return Token(text, None, None, normalized)
    word, punctuation = word_match[0], normalized[word_match.end() :]
    if punctuation.startswith(".") and _DOTTED_ABBREVIATION.fullmatch(word):
        word, punctuation = f"{word}.", punctuation[1:]
    return Token(text, word, override, punctuation)
