"""Reads and checks publishers and textbooks."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path

from PIL import Image

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.content.recordings import read_recordings
from myna.content.schemas import CardEntry, PublisherEntry, PublisherList, TextbookEntry
from myna.content.words import GlossaryEntry
from myna.library.glossary import find_headword
from myna.library.isbn import is_valid_isbn
from myna.media.recordings import Recording
from myna.media.storage import PUBLIC_PREFIX
from myna.media.types import Voice
from myna.speech.text import split_sentences, strip_overrides

_PUBLISHERS_FILE = "publishers.yaml"
_COVER_FORMATS = {".jpg": "JPEG", ".png": "PNG", ".webp": "WEBP"}
_MAX_COVER_BYTES = 1024 * 1024


@dataclass
class TextbookLibrary:
    publishers: list[PublisherEntry]
    textbooks: list[TextbookEntry]
    cover_names: dict[str, str] = field(default_factory=dict)
    """The media storage name of each cover file, by textbook id."""
    card_recordings: dict[str, dict[Voice, Recording]] = field(default_factory=dict)
    """By full card id."""


def read_textbooks(context: ContentContext, glossary: Mapping[str, GlossaryEntry]) -> TextbookLibrary:
    publishers = _read_publishers(context)
    files = context.read_files("textbooks/*.yaml", TextbookEntry)
    library = TextbookLibrary(publishers or [], [file.data for file in files])
    for file in context.progress.track(files, description="Checking textbooks"):
        textbook = file.data
        _check_textbook(context, file.path, textbook, publishers)
        cover_file = textbook.cover.file
        if cover_file and (name := _read_cover(context, cover_file, Location(file.path, "cover.file"))):
            library.cover_names[textbook.id] = name
        for lesson in textbook.lessons:
            lesson_location = Location(file.path, lesson.id)
            context.check_unique_id("lesson id", lesson.id, lesson_location)
            context.check_image(lesson.image, lesson_location)
            for card in lesson.cards:
                card_id = f"{lesson.id}.{card.id}"
                location = Location(file.path, card_id)
                context.check_unique_id("card id", card_id, location)
                _check_card(context, card, location, textbook, glossary)
                if card.recordings:
                    sentences = split_sentences(card.text)
                    recordings = read_recordings(context, card.recordings, sentences, location)
                    library.card_recordings[card_id] = recordings
    return library


def _read_publishers(context: ContentContext) -> list[PublisherEntry] | None:
    publisher_list = context.read_file(_PUBLISHERS_FILE, PublisherList)
    if publisher_list is None:
        return None
    for publisher in publisher_list.root:
        context.check_unique_id("publisher id", publisher.id, Location(_PUBLISHERS_FILE, publisher.id))
    return publisher_list.root


def _check_textbook(
    context: ContentContext, path: str, textbook: TextbookEntry, publishers: list[PublisherEntry] | None
) -> None:
    context.check_unique_id("textbook id", textbook.id, Location(path, "id"))
    if publishers is not None and all(publisher.id != textbook.publisher for publisher in publishers):
        message = f"Publisher {textbook.publisher!r} is not in {_PUBLISHERS_FILE}"
        context.add_error(Location(path, "publisher"), message)
    if not is_valid_isbn(textbook.isbn):
        message = f"ISBN {textbook.isbn!r} must have 13 digits, the prefix 978 or 979 and a valid checksum"
        context.add_error(Location(path, "isbn"), message)
    context.check_image(textbook.cover.image, Location(path, "cover.image"))
    for name, image in textbook.speakers.items():
        context.check_image(image, Location(path, f"speakers.{name}"))


def _read_cover(context: ContentContext, file: str, location: Location) -> str | None:
    name = context.add_media_file(file, f"{PUBLIC_PREFIX}covers", location)
    if name and not _is_valid_cover(context.media_files[name]):
        context.add_error(location, f"{file} must be a .jpg, .png or .webp image of at most 1 MiB")
    return name


def _is_valid_cover(path: Path) -> bool:
    image_format = _COVER_FORMATS.get(path.suffix.lower())
    if image_format is None or path.stat().st_size > _MAX_COVER_BYTES:
        return False
    try:
        with Image.open(path, formats=[image_format]) as image:
            image.load()
    except (OSError, Image.DecompressionBombError):
        return False
    return True


def _check_card(
    context: ContentContext,
    card: CardEntry,
    location: Location,
    textbook: TextbookEntry,
    glossary: Mapping[str, GlossaryEntry],
) -> None:
    context.add_text(card.text, location)
    is_defined_word = card.kind == "word" and find_headword(strip_overrides(card.text), glossary)
    if card.translation is None and not is_defined_word:
        context.add_error(location, "Missing translation")
    if card.kind == "grammar" and card.explanation is None:
        context.add_error(location, "Missing explanation, which a grammar card requires")
    if card.image is not None:
        context.check_image(card.image, location)
    if card.speaker is not None and card.speaker not in textbook.speakers:
        context.add_error(location, f"Speaker {card.speaker!r} is not in the textbook's speakers")
