"""Turns a table's rows into a textbook whose lessons and cards have no ids yet."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import TypeVar

from myna.content.spreadsheet import values
from myna.content.spreadsheet.columns import Column
from myna.content.spreadsheet.errors import SpreadsheetError
from myna.content.spreadsheet.reading import Row
from myna.library.types import CardKind, StartGrade, Term

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class CardDraft:
    row_number: int
    kind: CardKind
    text: str
    translation: str
    explanation: str
    image: str
    speaker: str
    passage: str
    is_key_sentence: bool


@dataclass
class LessonDraft:
    title: str
    translation: str = ""
    image: str = ""
    cards: list[CardDraft] = field(default_factory=list)


@dataclass
class UnitDraft:
    label: str
    title: str = ""
    translation: str = ""
    lessons: list[LessonDraft] = field(default_factory=list)


@dataclass(frozen=True)
class TextbookDraft:
    id: str
    publisher: str
    title: str
    grade: int
    term: Term
    start_grade: StartGrade
    isbn: str
    units: list[UnitDraft]


def parse_textbook(rows: Sequence[Row]) -> TextbookDraft:
    units = _parse_units(rows)
    has_id = any(row[Column.TEXTBOOK_ID] for row in rows if _is_card(row))
    return TextbookDraft(
        id=_parse_textbook_value(rows, Column.TEXTBOOK_ID, str.lower) if has_id else "",
        publisher=_parse_textbook_value(rows, Column.PUBLISHER, str),
        title=_parse_textbook_value(rows, Column.TEXTBOOK, str),
        grade=_parse_textbook_value(rows, Column.GRADE, values.parse_grade),
        term=_parse_textbook_value(rows, Column.TERM, values.parse_term),
        start_grade=_parse_textbook_value(rows, Column.START_GRADE, values.parse_start_grade),
        isbn=_parse_textbook_value(rows, Column.ISBN, values.parse_isbn),
        units=units,
    )


def _is_card(row: Row) -> bool:
    return bool(row[Column.ENGLISH] or row[Column.CHINESE])


def _parse_cell(row: Row, column: Column, parse: Callable[[str], ValueT]) -> ValueT:
    try:
        return parse(row[column])
    except ValueError as error:
        raise SpreadsheetError(f"Row {row.number}, {column} {row[column]!r}: {error}") from error


def _parse_textbook_value(rows: Sequence[Row], column: Column, parse: Callable[[str], ValueT]) -> ValueT:
    """Return the one value of `column`, which may be written once or on every row."""
    filled_rows = [row for row in rows if row[column]]
    # A row without a card may be a note or a total.
    filled_rows = [row for row in filled_rows if _is_card(row)] or filled_rows[:1]
    if not filled_rows:
        raise SpreadsheetError(f"The {column} column is empty; fill it in on the first card's row")
    first_row = filled_rows[0]
    value = _parse_cell(first_row, column, parse)
    for row in filled_rows[1:]:
        is_repeated = row[column].casefold() == first_row[column].casefold()
        if not is_repeated and _parse_cell(row, column, parse) != value:
            raise SpreadsheetError(
                f"Row {row.number}, {column} {row[column]!r}: row {first_row.number} has "
                f"{first_row[column]!r}; a sheet holds one textbook"
            )
    return value


def _parse_units(rows: Sequence[Row]) -> list[UnitDraft]:
    """An empty Unit or Lesson cell continues the one above, as a merged cell saved to CSV does."""
    units: list[UnitDraft] = []
    unit: UnitDraft | None = None
    lesson: LessonDraft | None = None
    messages = []
    for row in rows:
        if row[Column.UNIT]:
            previous_unit, unit = unit, _find_or_add_unit(units, row[Column.UNIT])
            lesson = lesson if unit is previous_unit else None
        if unit:
            unit.title = unit.title or row[Column.UNIT_TITLE]
            unit.translation = unit.translation or row[Column.UNIT_TRANSLATION]
            lesson = _find_or_add_lesson(unit, row[Column.LESSON]) if row[Column.LESSON] else lesson
        if lesson:
            lesson.translation = lesson.translation or row[Column.LESSON_TRANSLATION]
            lesson.image = lesson.image or row[Column.LESSON_IMAGE]
        if not _is_card(row):
            continue
        if lesson is None:
            messages.append(f"Row {row.number}: the card has no {Column.LESSON if unit else Column.UNIT}")
            continue
        try:
            lesson.cards.append(_parse_card(row))
        except SpreadsheetError as error:
            messages.append(str(error))
    if messages:
        raise SpreadsheetError("\n".join(messages))
    return _remove_empty_groups(units)


def _find_or_add_unit(units: list[UnitDraft], heading: str) -> UnitDraft:
    # Only the last unit is continued: a book may have several units called "Revision".
    label, title = values.parse_unit_heading(heading)
    if not units or units[-1].label.casefold() != label.casefold():
        units.append(UnitDraft(label, title))
    return units[-1]


def _find_or_add_lesson(unit: UnitDraft, title: str) -> LessonDraft:
    title = f"Lesson {title}" if title.isdecimal() else title
    for lesson in unit.lessons:
        if lesson.title.casefold() == title.casefold():
            return lesson
    unit.lessons.append(LessonDraft(title))
    return unit.lessons[-1]


def _parse_card(row: Row) -> CardDraft:
    text, explanation = row[Column.ENGLISH], row[Column.EXPLANATION]
    if not any(char.isascii() and char.isalnum() for char in text):
        raise SpreadsheetError(f"Row {row.number}, {Column.ENGLISH} {text!r}: expected English text")
    kind = _parse_cell(row, Column.KIND, values.parse_kind) if row[Column.KIND] else None
    return CardDraft(
        row_number=row.number,
        kind=kind or values.infer_kind(text, explanation),
        text=text,
        translation=row[Column.CHINESE],
        explanation=explanation,
        image=row[Column.IMAGE],
        speaker=row[Column.SPEAKER],
        passage=row[Column.PASSAGE],
        is_key_sentence=_parse_cell(row, Column.KEY_SENTENCE, values.parse_flag),
    )


def _remove_empty_groups(units: list[UnitDraft]) -> list[UnitDraft]:
    for unit in units:
        unit.lessons = [lesson for lesson in unit.lessons if lesson.cards]
    if not any(unit.lessons for unit in units):
        raise SpreadsheetError("The sheet has no cards below its header")
    return [unit for unit in units if unit.lessons]
