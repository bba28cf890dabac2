"""Turns publishers and textbooks into table rows."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from myna.content.covers import build_cover_svg
from myna.content.load_context import LoadContext
from myna.content.schemas import CardEntry, LessonEntry, TextbookEntry
from myna.content.tables import Row
from myna.content.textbooks import TextbookLibrary
from myna.library.card_sets import CardSource, build_card_set, create_card_set_source
from myna.library.models import CardRecord, LessonRecord, PublisherRecord, TextbookRecord
from myna.library.schemas import Speaker
from myna.media.images import store_image
from myna.speech.text import strip_overrides


def load_textbooks(context: LoadContext, library: TextbookLibrary) -> None:
    next_ids = _find_next_textbook_ids(library.textbooks)
    textbook_rows: list[Row] = []
    lesson_rows: list[Row] = []
    for textbook in context.progress.track(library.textbooks, description="Loading textbooks"):
        textbook_rows.append(_build_textbook_row(context, library, textbook, next_ids[textbook.id]))
        lesson_rows += _build_lesson_rows(context, library, textbook)
    card_rows = [
        {"id": f"{lesson.id}.{card.id}", "lesson_id": lesson.id, "text": strip_overrides(card.text)}
        for textbook in library.textbooks
        for lesson in textbook.lessons
        for card in lesson.cards
    ]
    context.sync_table(PublisherRecord, _build_publisher_rows(library))
    context.sync_table(TextbookRecord, textbook_rows)
    context.sync_table(LessonRecord, lesson_rows)
    context.sync_table(CardRecord, card_rows)


def _build_publisher_rows(library: TextbookLibrary) -> list[Row]:
    textbook_counts = Counter(textbook.publisher for textbook in library.textbooks)
    return [
        publisher.model_dump() | {"sort_order": sort_order, "textbook_count": textbook_counts[publisher.id]}
        for sort_order, publisher in enumerate(library.publishers, start=1)
    ]


def _find_next_textbook_ids(textbooks: Sequence[TextbookEntry]) -> dict[str, str | None]:
    def get_position(textbook: TextbookEntry) -> tuple[int, bool]:
        return textbook.grade, textbook.term == "down"

    series_volumes = defaultdict(list)
    for textbook in sorted(textbooks, key=get_position):
        series_volumes[textbook.publisher, textbook.series, textbook.start_grade].append(textbook)
    return {
        textbook.id: next(
            (other.id for other in volumes if get_position(other) > get_position(textbook)), None
        )
        for volumes in series_volumes.values()
        for textbook in volumes
    }


def _build_textbook_row(
    context: LoadContext, library: TextbookLibrary, textbook: TextbookEntry, next_id: str | None
) -> Row:
    if cover_name := library.cover_names.get(textbook.id):
        cover_url = context.storage.get_url(cover_name)
    else:
        cover_url = store_image(context.storage, build_cover_svg(textbook, context.emoji))
    return {
        "id": textbook.id,
        "publisher_id": textbook.publisher,
        "title": textbook.title,
        "grade": textbook.grade,
        "term": textbook.term,
        "start_grade": textbook.start_grade,
        "isbn": textbook.isbn,
        "cover_url": cover_url,
        "lesson_count": len(textbook.lessons),
        "next_textbook_id": next_id,
    }


def _build_lesson_rows(context: LoadContext, library: TextbookLibrary, textbook: TextbookEntry) -> list[Row]:
    rows: list[Row] = []
    for unit_no, unit in enumerate(textbook.units, start=1):
        for lesson in unit.lessons:
            cards = [_build_card_source(context, library, textbook, lesson, card) for card in lesson.cards]
            source = create_card_set_source(cards, context.glossary, context.pronunciations)
            card_set = build_card_set(source, "locked")
            rows.append(
                {
                    "id": lesson.id,
                    "textbook_id": textbook.id,
                    "unit_no": unit_no,
                    "unit_label": unit.label,
                    "unit_title": unit.title,
                    "unit_translation": unit.translation,
                    "title": lesson.title,
                    "translation": lesson.translation,
                    "order": len(rows) + 1,
                    "image_url": context.store_emoji(lesson.image),
                    "card_count": len(cards),
                    "content_version": card_set.content_version,
                    "card_set_source": source.model_dump_json(),
                    "locked_card_set": card_set.model_dump_json(by_alias=True),
                }
            )
    return rows


def _build_card_source(
    context: LoadContext,
    library: TextbookLibrary,
    textbook: TextbookEntry,
    lesson: LessonEntry,
    card: CardEntry,
) -> CardSource:
    card_id = f"{lesson.id}.{card.id}"
    speaker = None
    if card.speaker:
        speaker = Speaker(name=card.speaker, image_url=context.store_emoji(textbook.speakers[card.speaker]))
    return CardSource(
        id=card_id,
        kind=card.kind,
        text=card.text,
        lesson_id=lesson.id,
        translation=card.translation,
        explanation=card.explanation,
        image_url=context.store_emoji(card.image) if card.image else None,
        speaker=speaker,
        passage_id=f"{lesson.id}.{card.passage}" if card.passage else None,
        is_key_sentence=card.key,
        recordings=library.card_recordings.get(card_id, {}),
    )
