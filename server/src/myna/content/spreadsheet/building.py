"""Builds the library's textbook entry from a draft and from the result of the previous import."""

import re
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import BaseModel, ValidationError

from myna.content.schemas import CardEntry, LessonEntry, PublisherList, TextbookEntry, UnitEntry
from myna.content.spreadsheet.errors import SpreadsheetError
from myna.content.spreadsheet.matching import create_id, match_cards, match_lessons
from myna.content.spreadsheet.parsing import CardDraft, LessonDraft, TextbookDraft, UnitDraft
from myna.content.yaml_files import read_yaml_file

ModelT = TypeVar("ModelT", bound=BaseModel)

_DEFAULT_IMAGE = "open-book"
_DEFAULT_SPEAKER_IMAGE = "slightly-smiling-face"
_MAX_PASSAGE_ID_LENGTH = 24


def build_textbook(draft: TextbookDraft, content_directory: Path) -> tuple[TextbookEntry, Path]:
    """Return the entry and its file, keeping that file's ids and the fields that a sheet cannot hold."""
    publisher_id = _find_publisher_id(draft.publisher, content_directory)
    textbook_id = draft.id or f"{publisher_id}-{draft.isbn}"
    if not re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", textbook_id):
        raise SpreadsheetError(f"Textbook ID {textbook_id!r}: expected letters, digits and hyphens")
    file = f"textbooks/{textbook_id}.yaml"
    previous = (
        _read_file(content_directory, file, TextbookEntry) if (content_directory / file).exists() else None
    )

    lesson_drafts = [lesson for unit in draft.units for lesson in unit.lessons]
    previous_lessons = previous.lessons if previous else []
    used_ids = {lesson.id for lesson in previous_lessons}
    lessons = (
        _build_lesson(lesson, match.id if match else _create_lesson_id(textbook_id, lesson, used_ids), match)
        for lesson, match in zip(lesson_drafts, match_lessons(lesson_drafts, previous_lessons), strict=True)
    )
    speaker_images = previous.speakers if previous else {}
    speakers = (card.speaker for lesson in lesson_drafts for card in lesson.cards if card.speaker)
    fields = {
        "id": textbook_id,
        "publisher": publisher_id,
        "series": previous.series if previous else None,
        "title": draft.title,
        "grade": draft.grade,
        "term": draft.term,
        "startGrade": draft.start_grade,
        "isbn": draft.isbn,
        "cover": previous.cover if previous else {},
        "speakers": {name: speaker_images.get(name, _DEFAULT_SPEAKER_IMAGE) for name in speakers},
        "units": [_build_unit(unit, [next(lessons) for _ in unit.lessons], previous) for unit in draft.units],
    }
    return _validate_fields(TextbookEntry, fields, "Textbook"), content_directory / file


def format_textbook(textbook: TextbookEntry) -> str:
    """Return the YAML of `textbook`, with one line per card."""
    document = textbook.model_dump(mode="json", by_alias=True, exclude_defaults=True)
    # The default cover is written out, so that an editor sees what to change.
    document["cover"] = textbook.cover.model_dump(mode="json", exclude_none=True)
    return yaml.safe_dump(
        document, allow_unicode=True, sort_keys=False, default_flow_style=None, width=10_000
    )


def _build_unit(draft: UnitDraft, lessons: list[LessonEntry], previous: TextbookEntry | None) -> UnitEntry:
    title = draft.title or lessons[0].title
    previous_translations = {unit.title: unit.translation for unit in previous.units} if previous else {}
    fields = {
        "label": draft.label,
        "title": title,
        "translation": draft.translation or previous_translations.get(title),
        "lessons": lessons,
    }
    return _validate_fields(UnitEntry, fields, f"Unit {draft.label!r}")


def _create_lesson_id(textbook_id: str, draft: LessonDraft, used_ids: set[str]) -> str:
    return create_id(f"{textbook_id}-", f"{draft.title}\n{draft.cards[0].text}", used_ids)


def _build_lesson(draft: LessonDraft, lesson_id: str, previous: LessonEntry | None) -> LessonEntry:
    previous_cards = previous.cards if previous else []
    used_ids = {card.id for card in previous_cards}
    cards = [
        _build_card(card, match.id if match else create_id(card.kind[0], card.text, used_ids), match)
        for card, match in zip(draft.cards, match_cards(draft.cards, previous_cards), strict=True)
    ]
    default_image = previous.image if previous else next((card.image for card in cards if card.image), None)
    fields = {
        "id": lesson_id,
        "title": draft.title,
        "translation": draft.translation or (previous.translation if previous else draft.title),
        "image": draft.image or default_image or _DEFAULT_IMAGE,
        "cards": cards,
    }
    return _validate_fields(LessonEntry, fields, f"Lesson {draft.title!r}")


def _build_card(draft: CardDraft, card_id: str, previous: CardEntry | None) -> CardEntry:
    fields = {
        "id": card_id,
        "kind": draft.kind,
        "text": draft.text,
        "translation": draft.translation or None,
        "explanation": draft.explanation or None,
        "image": draft.image or None,
        "speaker": draft.speaker or None,
        "passage": _create_passage_id(draft.passage) if draft.passage else None,
        "key": draft.is_key_sentence,
        "recordings": previous.recordings if previous else {},
    }
    return _validate_fields(CardEntry, fields, f"Row {draft.row_number}")


def _create_passage_id(name: str) -> str:
    slug = "-".join(re.findall(r"[a-z0-9]+", name.lower()))
    is_usable = name.isascii() and 0 < len(slug) <= _MAX_PASSAGE_ID_LENGTH
    return slug if is_usable else create_id("passage-", name, set())


def _find_publisher_id(name: str, content_directory: Path) -> str:
    publishers = _read_file(content_directory, "publishers.yaml", PublisherList).root
    for publisher in publishers:
        if name.casefold() in (publisher.id, publisher.name.casefold(), publisher.translation.casefold()):
            return publisher.id
    raise SpreadsheetError(
        f"Publisher {name!r} is not in {content_directory / 'publishers.yaml'}; add it there, "
        f"or use one of {', '.join(publisher.id for publisher in publishers)}"
    )


def _read_file(content_directory: Path, file: str, model: type[ModelT]) -> ModelT:
    document, problems = read_yaml_file(content_directory, file, model)
    if document is None:
        raise SpreadsheetError("\n".join(map(str, problems)))
    return document


def _validate_fields(model: type[ModelT], fields: object, location: str) -> ModelT:
    try:
        return model.model_validate(fields)
    except ValidationError as error:
        details = (f"{location}, {'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        raise SpreadsheetError("\n".join(details)) from error
