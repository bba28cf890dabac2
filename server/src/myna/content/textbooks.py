"""Reads and checks publishers and textbooks."""

from collections.abc import Mapping

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.content.schemas import CardEntry, PublisherEntry, PublisherList, TextbookEntry
from myna.content.words import GlossaryEntry
from myna.library.glossary import find_headword
from myna.library.isbn import is_valid_isbn

_PUBLISHERS_FILE = "publishers.yaml"


def read_publishers(context: ContentContext) -> list[PublisherEntry]:
    publisher_list = context.read_file(_PUBLISHERS_FILE, PublisherList)
    publishers = publisher_list.root if publisher_list else []
    for publisher in publishers:
        context.check_unique_id("publisher id", publisher.id, Location(_PUBLISHERS_FILE, publisher.id))
    return publishers


def read_textbooks(
    context: ContentContext, publishers: list[PublisherEntry], glossary: Mapping[str, GlossaryEntry]
) -> list[TextbookEntry]:
    publisher_ids = {publisher.id for publisher in publishers}
    files = context.read_files("textbooks/*.yaml", TextbookEntry)
    for file in files:
        textbook = file.data
        _check_textbook(context, file.path, textbook, publisher_ids)
        for lesson in textbook.lessons:
            lesson_location = Location(file.path, lesson.id)
            context.check_unique_id("lesson id", lesson.id, lesson_location)
            context.check_image(lesson.image, lesson_location)
            for card in lesson.cards:
                location = Location(file.path, f"{lesson.id}.{card.id}")
                context.check_unique_id("card id", location.entry, location)
                _check_card(context, card, location, textbook, glossary)
    return [file.data for file in files]


def _check_textbook(
    context: ContentContext, path: str, textbook: TextbookEntry, publisher_ids: set[str]
) -> None:
    context.check_unique_id("textbook id", textbook.id, Location(path, "id"))
    if textbook.publisher not in publisher_ids:
        message = f"Publisher {textbook.publisher!r} is not in {_PUBLISHERS_FILE}"
        context.add_error(Location(path, "publisher"), message)
    if not is_valid_isbn(textbook.isbn):
        message = f"ISBN {textbook.isbn!r} must have 13 digits, the prefix 978 or 979 and a valid checksum"
        context.add_error(Location(path, "isbn"), message)
    context.check_image(textbook.cover.image, Location(path, "cover.image"))
    for name, image in textbook.speakers.items():
        context.check_image(image, Location(path, f"speakers.{name}"))


def _check_card(
    context: ContentContext,
    card: CardEntry,
    location: Location,
    textbook: TextbookEntry,
    glossary: Mapping[str, GlossaryEntry],
) -> None:
    context.add_text(card.text, location)
    if card.translation is None and not (card.kind == "word" and find_headword(card.text, glossary)):
        context.add_error(location, "Missing translation")
    if card.kind == "grammar" and card.explanation is None:
        context.add_error(location, "Missing explanation, which a grammar card requires")
    if card.image is not None:
        context.check_image(card.image, location)
    if card.speaker is not None and card.speaker not in textbook.speakers:
        context.add_error(location, f"Speaker {card.speaker!r} is not in the textbook's speakers")
