"""Turns a page's recognized lines into word, sentence and paragraph cards."""

import re
from dataclasses import dataclass
from statistics import median

from myna.image_sets.card_kinds import classify_text
from myna.image_sets.recognition.entries import Entry, parse_entry
from myna.image_sets.recognition.instructions import ACTIVITY_HEADING, UNIT_HEADING, is_chinese_instruction
from myna.image_sets.recognition.language import is_english_page, is_known_word, is_spelled_number, list_words
from myna.image_sets.recognition.layout import group_blocks, order_blocks
from myna.image_sets.recognition.lines import PageLines
from myna.image_sets.recognition.paragraphs import (
    MIN_HEADING_HEIGHT_RATIO,
    MIN_PROSE_LINE_COUNT,
    SENTENCE_END,
    Paragraph,
    build_paragraphs,
)
from myna.image_sets.recognition.rows import join_rows, restore_headwords
from myna.image_sets.types import ImageCardKind
from myna.speech.text import split_sentences

MIN_LINE_CONFIDENCE = 0.7
MIN_UNKNOWN_WORD_CONFIDENCE = 0.9
# A card is marked for checking below this confidence, or below the next if it has an unknown word.
MIN_TRUSTED_CONFIDENCE = 0.9
MIN_TRUSTED_LETTER_CONFIDENCE = 0.95
MIN_PARAGRAPH_SENTENCE_COUNT = 3
# A child reads about this many words in one 60 s recording.
MAX_PARAGRAPH_WORD_COUNT = 60
MAX_HEADING_WORD_COUNT = 8
MIN_TITLE_HEIGHT_RATIO = 1.1

_CHINESE_SENTENCE = re.compile(r"[^。！？]+[。！？]*[\"）]*")
_LETTER_PAIR = re.compile(r"([A-Z]) ?(?i:\1)")
# A blank, or the final mark of words that are to be put in order: "is, this, my, bag (.)".
_EXERCISE_MARK = re.compile(r"___|\([.?!]\)")


@dataclass(frozen=True)
class RecognizedCard:
    kind: ImageCardKind
    text: str
    translation: str | None
    speaker: str | None
    is_uncertain: bool


@dataclass(frozen=True)
class RecognizedPage:
    title: str | None
    cards: list[RecognizedCard]


def build_cards(page: PageLines) -> RecognizedPage:
    rows = join_rows([line for line in page.lines if line.confidence >= MIN_LINE_CONFIDENCE])
    lines = restore_headwords(rows, [line for line in page.lines if line.confidence < MIN_LINE_CONFIDENCE])
    entries = [entry for entry in map(parse_entry, lines) if _has_content(entry)]
    entries = _remove_spelled_page_number(entries)
    if not is_english_page(" ".join(entry.english for entry in entries)):
        return RecognizedPage(None, [])
    paragraphs = build_paragraphs(order_blocks(group_blocks(entries), page))
    body_height = median(entry.line.height for entry in entries if entry.english)
    headings = [item for item in paragraphs if _is_heading(item, body_height, is_first=item is paragraphs[0])]
    cards = [
        card for paragraph in paragraphs if paragraph not in headings for card in _split_cards(paragraph)
    ]
    return RecognizedPage(_choose_title(headings), cards)


def _has_content(entry: Entry) -> bool:
    """Reject page numbers, and the stray letters that are read from illustrations."""
    if entry.chinese or SENTENCE_END.search(entry.english) or entry.has_transcription:
        return bool(entry.english or entry.chinese)
    words = [word for word in list_words(entry.english) if len(word) > 1]
    if any(map(is_known_word, words)) and len(entry.english) > 2:
        return True
    return bool(words) and entry.line.min_confidence >= MIN_UNKNOWN_WORD_CONFIDENCE


def _remove_spelled_page_number(entries: list[Entry]) -> list[Entry]:
    """Some books print "24 twenty-four" at the foot of a page. A page that teaches numbers has several."""
    numbers = [entry for entry in entries if is_spelled_number(entry.line.text)]
    if len(numbers) == 1 < len(entries) and numbers[0] is max(entries, key=lambda entry: entry.line.y):
        return [entry for entry in entries if entry is not numbers[0]]
    return entries


def _is_heading(paragraph: Paragraph, body_height: float, *, is_first: bool) -> bool:
    text = paragraph.text
    word_count = len(text.split())
    if word_count > MAX_HEADING_WORD_COUNT or paragraph.entries[0].speaker or _LETTER_PAIR.fullmatch(text):
        return False
    if UNIT_HEADING.match(text) or ACTIVITY_HEADING.fullmatch(text):
        return True
    if text.isupper() and word_count > 2:
        return not text.endswith(("!", "?"))
    if SENTENCE_END.search(text) or text[0].islower() or paragraph.entries[0].has_transcription:
        return False
    if is_chinese_instruction(paragraph.entries[0].chinese) and word_count > 1:
        return True
    min_ratio = MIN_TITLE_HEIGHT_RATIO if is_first and word_count > 1 else MIN_HEADING_HEIGHT_RATIO
    is_large = paragraph.height > min_ratio * body_height
    return is_large or (
        paragraph.is_above_sentence and not (paragraph.entries[0].has_marker or paragraph.translations)
    )


def _choose_title(headings: list[Paragraph]) -> str | None:
    titles = [heading.text for heading in headings if not ACTIVITY_HEADING.fullmatch(heading.text)]
    if not titles:
        return None
    return titles[0].capitalize().rstrip(".") if titles[0].isupper() else titles[0]


def _split_cards(paragraph: Paragraph) -> list[RecognizedCard]:
    speaker = paragraph.entries[0].speaker
    translation = re.sub(r"^（([^（）]*)）$", r"\1", "".join(paragraph.translations))
    texts = split_sentences(paragraph.text)
    is_prose = len(paragraph.entries) >= MIN_PROSE_LINE_COUNT and not speaker
    translations: list[str] = _CHINESE_SENTENCE.findall(translation)
    if translation and (is_prose or len(translations) != len(texts)):
        texts, translations = [paragraph.text], [translation]
    elif is_prose and len(texts) >= MIN_PARAGRAPH_SENTENCE_COUNT:
        texts = _group_sentences(texts)
    return [
        RecognizedCard(
            kind=classify_text(text),
            text=_balance_quotes(text),
            translation=translations[index] if translations else None,
            speaker=speaker,
            is_uncertain=_is_uncertain(text, paragraph),
        )
        for index, text in enumerate(texts)
    ]


def _group_sentences(sentences: list[str]) -> list[str]:
    groups = sentences[:1]
    for sentence in sentences[1:]:
        if len(f"{groups[-1]} {sentence}".split()) <= MAX_PARAGRAPH_WORD_COUNT:
            groups[-1] += f" {sentence}"
        else:
            groups.append(sentence)
    return groups


def _balance_quotes(text: str) -> str:
    """Complete a quotation that continues on another card."""
    quote_indexes = [match.start() for match in re.finditer('"', text)]
    if len(quote_indexes) % 2 == 0:
        return text
    is_first_opening = quote_indexes[0] == 0 or text[quote_indexes[0] - 1] == " "
    return f'{text}"' if is_first_opening else f'"{text}'


def _is_uncertain(text: str, paragraph: Paragraph) -> bool:
    words = set(list_words(text))
    # A list item that stops short has lost the blank at its end.
    is_list_sentence = paragraph.entries[0].has_marker and classify_text(text) == "sentence"
    if _EXERCISE_MARK.search(text) or (
        (len(words) > 5 or is_list_sentence) and not SENTENCE_END.search(text)
    ):
        return True
    for entry in paragraph.entries:
        shared_words = words.intersection(list_words(entry.english))
        has_unknown_word = any(word.islower() and not is_known_word(word) for word in shared_words)
        if has_unknown_word and entry.line.min_confidence < MIN_TRUSTED_LETTER_CONFIDENCE:
            return True
        if shared_words and entry.line.confidence < MIN_TRUSTED_CONFIDENCE:
            return True
    return False
