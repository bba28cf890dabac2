"""Joins wrapped lines into paragraphs: a heading, a vocabulary entry, a speaker's turn or a run of prose."""

import re
from dataclasses import dataclass, field
from functools import reduce
from itertools import pairwise
from statistics import median

from myna.image_sets.card_kinds import classify_text
from myna.image_sets.recognition.entries import Entry
from myna.image_sets.recognition.instructions import ACTIVITY_HEADING, UNIT_HEADING, is_chinese_instruction
from myna.image_sets.recognition.language import is_known_word, list_words
from myna.image_sets.recognition.layout import Block
from myna.image_sets.recognition.lines import measure_drop
from myna.speech.word_lists import parse_words

SENTENCE_END = re.compile(r"[.!?…][\"')]*$")
_TITLE_ABBREVIATION = re.compile(r"\b(?:Mrs?|Ms|Dr)\.$")
# A line that ends with one of these is always continued.
_FUNCTION_WORDS = parse_words(
    "a an the and or but of to in on at for with from my your his our their is are am was were i i'm"
)
MAX_HEADWORD_LENGTH = 3
MIN_PROSE_LINE_COUNT = 3
MIN_HEADING_HEIGHT_RATIO = 1.3
MIN_PARAGRAPH_PITCH_RATIO = 1.4
# In multiples of the line height.
MIN_INDENT = 0.5


@dataclass
class Paragraph:
    entries: list[Entry]
    translations: list[str] = field(default_factory=list)
    is_above_sentence: bool = False
    """A punctuated sentence follows directly in the same block."""

    @property
    def text(self) -> str:
        return reduce(_join_wrapped, (entry.english for entry in self.entries))

    @property
    def height(self) -> float:
        return median(entry.line.height for entry in self.entries)


def build_paragraphs(blocks: list[Block]) -> list[Paragraph]:
    paragraphs: list[Paragraph] = []
    for block in blocks:
        block_paragraphs = _split_block(block)
        if paragraphs and block_paragraphs and _continues_across_blocks(paragraphs[-1], block_paragraphs[0]):
            continuation = block_paragraphs.pop(0)
            paragraphs[-1].entries += continuation.entries
            paragraphs[-1].translations += continuation.translations
        paragraphs += block_paragraphs
    return paragraphs


def _split_block(block: Block) -> list[Paragraph]:
    paragraphs: list[Paragraph] = []
    for index, entry in enumerate(block.entries):
        if entry.english:
            if paragraphs and _continues(paragraphs[-1], block, index):
                paragraphs[-1].entries.append(entry)
            else:
                paragraphs.append(Paragraph([entry]))
        # Chinese beside the English is its translation, whatever it says.
        if entry.chinese and paragraphs and (entry.english or not is_chinese_instruction(entry.chinese)):
            paragraphs[-1].translations.append(entry.chinese)
    for paragraph, following in pairwise(paragraphs):
        paragraph.is_above_sentence = bool(re.search(r"[.!?]", following.text))
    return paragraphs


def _continues(paragraph: Paragraph, block: Block, index: int) -> bool:
    """Return whether the entry at `index` of `block` is a wrapped line of `paragraph`."""
    previous, entry = paragraph.entries[-1], block.entries[index]
    if entry.has_marker or entry.has_transcription or previous.has_transcription or paragraph.translations:
        return False
    if entry.chinese and _is_headword(entry.english):
        return False
    if ACTIVITY_HEADING.fullmatch(paragraph.text) or UNIT_HEADING.match(entry.english):
        return False
    if previous.english.endswith(("-", ",")) or _TITLE_ABBREVIATION.search(previous.english):
        return True
    if previous.english.isupper() and not entry.english.isupper() and len(previous.english.split()) > 2:
        return False
    if SENTENCE_END.search(previous.english):
        return entry.english[0].islower() or _is_same_paragraph(paragraph, entry, block)
    has_sentence_end = any(
        re.search(r"[.!?]", item.english) for item in paragraph.entries + block.entries[index:]
    )
    if _is_headword(paragraph.text) and (paragraph.text[0].islower() or not has_sentence_end):
        return False
    if entry.english[0].islower():
        return has_sentence_end or not paragraph.text[0].islower()
    if not has_sentence_end or UNIT_HEADING.match(paragraph.text) or _is_verse(block):
        return False
    if paragraph.height > MIN_HEADING_HEIGHT_RATIO * entry.line.height:
        return False
    return previous.english.split()[-1].lower() in _FUNCTION_WORDS or _is_full(previous, entry, block)


def _is_same_paragraph(paragraph: Paragraph, entry: Entry, block: Block) -> bool:
    previous = paragraph.entries[-1]
    if paragraph.entries[0].speaker:
        return True
    is_indented = entry.line.left - previous.line.left > MIN_INDENT * entry.line.height
    is_wrapped_prose = any(item.english[:1].islower() for item in block.entries)
    min_pitch = min(measure_drop(upper.line, lower.line) for upper, lower in pairwise(block.entries))
    is_spaced = measure_drop(previous.line, entry.line) > MIN_PARAGRAPH_PITCH_RATIO * min_pitch
    return is_wrapped_prose and not is_indented and not is_spaced and _is_full(previous, entry, block)


def _is_full(previous: Entry, entry: Entry, block: Block) -> bool:
    """Return whether the first word of `entry` would have overflowed the line `previous`."""
    first_word_width = entry.line.width * (len(entry.line.text.split()[0]) + 1) / len(entry.line.text)
    block_width = max(item.line.width for item in block.entries)
    return previous.line.width + first_word_width + previous.line.height > block_width


def _is_verse(block: Block) -> bool:
    lines = [entry.english for entry in block.entries if entry.english]
    unpunctuated_count = sum(line[-1].isalpha() for line in lines)
    return unpunctuated_count >= 3 and all(line[0].isupper() for line in lines)


def _is_headword(text: str) -> bool:
    return len(text.split()) <= MAX_HEADWORD_LENGTH and classify_text(text) == "word"


def _continues_across_blocks(paragraph: Paragraph, following: Paragraph) -> bool:
    """A sentence continues in the next column, or below an illustration or widely spaced line."""
    text = paragraph.text
    if paragraph.translations or following.entries[0].has_marker or SENTENCE_END.search(text):
        return False
    if text.endswith(("-", ",")):
        return True
    is_open = not text.islower() and not _is_headword(text) and not UNIT_HEADING.match(text)
    is_prose = len(paragraph.entries) >= MIN_PROSE_LINE_COUNT and bool(re.search(r"[.!?]", text))
    is_rest = is_prose or following.text[0].islower() or text.split()[-1] in _FUNCTION_WORDS
    return is_open and is_rest and not (_is_headword(following.text) and following.text.islower())


def _join_wrapped(text: str, following: str) -> str:
    if not re.search(r"[A-Za-z]-$", text):
        return f"{text} {following}"
    is_split_word = following[0].islower() and is_known_word(list_words(text)[-1] + list_words(following)[0])
    return (text[:-1] if is_split_word else text) + following
