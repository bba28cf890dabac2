"""Parses cell values as editors write them. Each function raises ValueError with the expected form."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar

from myna.content.spreadsheet.columns import normalize_label
from myna.image_sets.card_kinds import classify_text
from myna.library.isbn import is_valid_isbn
from myna.library.types import CardKind, StartGrade, Term
from myna.speech.text import split_sentences

ChoiceT = TypeVar("ChoiceT")

_KINDS: dict[CardKind, tuple[str, ...]] = {
    "word": ("word", "words", "phrase", "单词", "词汇", "短语"),
    "sentence": ("sentence", "sentences", "句子", "句型"),
    "paragraph": ("paragraph", "段落", "短文"),
    "grammar": ("grammar", "语法"),
}
_TERMS: dict[Term, tuple[str, ...]] = {
    "up": ("up", "a", "1", "first", "上", "上册", "上学期", "第一学期"),
    "down": ("down", "b", "2", "second", "下", "下册", "下学期", "第二学期"),
}
_FLAGS = {
    True: ("yes", "y", "true", "1", "x", "是", "√", "✓", "✔", "★"),
    False: ("no", "n", "false", "0", "否", "-", ""),
}
_CHINESE_DIGITS = str.maketrans("一二三四五六", "123456")
_UNIT_HEADING = re.compile(
    r"((?:unit|module|revision|review|recycle|project)\s*\d+|starter(?:\s*(?:unit\s*)?\d+)?|第.{1,3}单元)"
    r"[\s:：.、–—-]+(.+)",
    re.IGNORECASE,
)
_MAX_SENTENCE_CARD_SENTENCE_COUNT = 2


def parse_kind(text: str) -> CardKind:
    return _parse_choice(text, _KINDS)


def infer_kind(text: str, explanation: str) -> CardKind:
    if explanation:
        return "grammar"
    if classify_text(text) == "word":
        return "word"
    return "paragraph" if len(split_sentences(text)) > _MAX_SENTENCE_CARD_SENTENCE_COUNT else "sentence"


def parse_term(text: str) -> Term:
    return _parse_choice(text, _TERMS)


def parse_flag(text: str) -> bool:
    return _parse_choice(text, _FLAGS)


def parse_grade(text: str) -> int:
    label = normalize_label(_remove_zero_decimals(text)).translate(_CHINESE_DIGITS)
    match = re.fullmatch(r"(?:grade|g)?0?([1-6])(?:年级)?(?:起点|起)?", label)
    if match is None:
        raise ValueError("expected a grade from 1 to 6")
    return int(match[1])


def parse_start_grade(text: str) -> StartGrade:
    grade = parse_grade(text)
    if grade not in (1, 3):
        raise ValueError("expected 1 or 3")
    return "g1" if grade == 1 else "g3"


def parse_isbn(text: str) -> str:
    if re.search(r"\dE\+?\d", text, re.IGNORECASE):
        raise ValueError("the spreadsheet rounded the ISBN; format the cell as text and type it again")
    isbn = normalize_label(_remove_zero_decimals(text)).removeprefix("isbn")
    if not is_valid_isbn(isbn):
        raise ValueError("expected 13 digits that start with 978 or 979 and have a valid check digit")
    return isbn


def parse_unit_heading(text: str) -> tuple[str, str]:
    """Return the label and the title, which may be empty, of "3", "Starter" or "Module 3: My school"."""
    number = _remove_zero_decimals(text)
    if number.isdecimal():
        return f"Unit {int(number)}", ""
    match = _UNIT_HEADING.fullmatch(text)
    is_label_only = re.fullmatch(r"starter\s*(?:unit\s*)?\d*", text, re.IGNORECASE)
    return (match[1], match[2]) if match and not is_label_only else (text, "")


def _parse_choice(text: str, choices: Mapping[ChoiceT, tuple[str, ...]]) -> ChoiceT:
    label = unicodedata.normalize("NFKC", _remove_zero_decimals(text)).lower().rstrip(".。")
    for choice, labels in choices.items():
        if label in labels:
            return choice
    raise ValueError(f"expected {' or '.join(labels[0] for labels in choices.values())}")


def _remove_zero_decimals(text: str) -> str:
    return re.sub(r"(?<=\d)[.,]0{1,2}$", "", text)
