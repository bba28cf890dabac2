"""Joins the fragments that the detector makes of one printed line. Lengths are multiples of line height."""

import re
from collections import Counter

from myna.image_sets.recognition.entries import NAME, parse_entry
from myna.image_sets.recognition.language import list_words
from myna.image_sets.recognition.lines import Line, join_lines, measure_drop, measure_overlap

MAX_ROW_DROP = 0.5
MAX_HEIGHT_RATIO = 1.7
MAX_WORD_GAP = 0.7
MAX_JUSTIFIED_GAP = 2.5
MAX_LABEL_GAP = 5
MIN_BLANK_GAP = 1.5
MAX_BLANK_GAP = 8
MAX_TRANSLATION_GAP = 20
MAX_NEIGHBOUR_DROP = 2
MAX_CAPTION_DROP = 1.3
MAX_HEADWORD_LENGTH = 4

# The two sides of the blank in "( ) 1. There ___ a book on the desk."
_BEFORE_BLANK = re.compile(r"(?:\(\s*\w?\s*\)\s*)?\d{1,2}\s?[.)、]\s*(?:[A-Z—].*)?")
_AFTER_BLANK = re.compile(r"[(,A-Za-z].*[.!?].*")


def join_rows(fragments: list[Line]) -> list[Line]:
    rows: list[Line] = []
    text_counts = Counter(fragment.text for fragment in fragments)
    for fragment in sorted(fragments, key=lambda line: line.left):
        neighbours = [row for row in rows if _is_on_same_row(row, fragment)]
        row = max(neighbours, key=lambda line: line.right, default=None)
        if row is None:
            rows.append(fragment)
        elif text_counts[row.text] > 1 and _is_label_without_colon(row, fragment):
            rows[rows.index(row)] = join_lines(row, fragment, ": ")
        elif _is_blank_between(row, fragment):
            rows[rows.index(row)] = join_lines(row, fragment, " ___ ")
        elif _is_continuation(row, fragment, fragments):
            rows[rows.index(row)] = join_lines(row, fragment)
        else:
            rows.append(fragment)
    return rows


def restore_headwords(rows: list[Line], rejected_fragments: list[Line]) -> list[Line]:
    """Join each translation that has no English to the low-confidence fragment beside it.

    Otherwise the word would be lost, and its translation would continue the entry above.
    """
    return [_restore_headword(row, rejected_fragments, rows) for row in rows]


def _restore_headword(row: Line, rejected_fragments: list[Line], rows: list[Line]) -> Line:
    entry = parse_entry(row)
    if entry.english or not entry.chinese:
        return row
    headwords = [
        fragment
        for fragment in rejected_fragments
        if fragment.left < row.left
        and _is_on_same_row(fragment, row)
        and _is_continuation(fragment, row, rows)
    ]
    return join_lines(max(headwords, key=lambda line: line.right), row) if headwords else row


def _is_on_same_row(left: Line, right: Line) -> bool:
    small, large = sorted((left.height, right.height))
    is_level = abs(measure_drop(left, right)) < MAX_ROW_DROP * small
    return is_level and large < MAX_HEIGHT_RATIO * small and measure_overlap(left, right) < large


def _measure_gap(left: Line, right: Line) -> float:
    return -measure_overlap(left, right) / max(left.height, right.height)


def _is_label_without_colon(left: Line, right: Line) -> bool:
    is_speech = right.text[0].isupper() and any(mark in right.text for mark in ".!?,")
    is_near = MAX_WORD_GAP < _measure_gap(left, right) < MAX_LABEL_GAP
    return bool(NAME.fullmatch(left.text)) and is_speech and is_near


def _is_blank_between(left: Line, right: Line) -> bool:
    """The detector ignores the rule that marks a blank in an exercise, which leaves a gap."""
    if not (_BEFORE_BLANK.fullmatch(left.text) and _AFTER_BLANK.fullmatch(right.text)):
        return False
    before, after = parse_entry(left), parse_entry(right)
    if before.chinese or after.chinese or after.has_marker or not after.english:
        return False
    is_new_sentence = right.text[0].isupper() and (left.text[-1] in ".!?" or " " not in before.english)
    return not is_new_sentence and MIN_BLANK_GAP < _measure_gap(left, right) < MAX_BLANK_GAP


def _is_continuation(left: Line, right: Line, fragments: list[Line]) -> bool:
    gap = _measure_gap(left, right)
    left_entry, right_entry = parse_entry(left), parse_entry(right)
    if not left_entry.english:
        return left_entry.has_marker and not left_entry.chinese and gap < MAX_LABEL_GAP
    if not right_entry.english and (not right_entry.has_marker or right.text.startswith("—")):
        # A transcription, a translation or a page reference.
        is_taken = left_entry.chinese or any(_is_caption_of(right, line) for line in fragments)
        return gap < (MAX_WORD_GAP if is_taken else MAX_TRANSLATION_GAP)
    if left_entry.chinese or right_entry.has_marker:
        return False
    is_prose = any(
        len(list_words(line.text)) > MAX_HEADWORD_LENGTH for line in _list_spanning(left, right, fragments)
    )
    return gap < MAX_WORD_GAP or (gap < MAX_JUSTIFIED_GAP and is_prose)


def _is_caption_of(translation: Line, line: Line) -> bool:
    drop = (
        measure_drop(line, translation) / translation.height if measure_overlap(line, translation) > 0 else 0
    )
    is_aligned = translation.left < (line.left + line.right) / 2
    return is_aligned and MAX_ROW_DROP < drop < MAX_CAPTION_DROP and bool(parse_entry(line).english)


def _list_spanning(left: Line, right: Line, fragments: list[Line]) -> list[Line]:
    """Return the adjacent lines that cover the gap between `left` and `right`, which a gutter has none of."""
    return [
        line
        for line in fragments
        if line.left < left.right
        and line.right > right.left
        and abs(measure_drop(line, right)) < MAX_NEIGHBOUR_DROP * right.height
    ]
