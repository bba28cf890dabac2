"""Reads and checks the glossary and the pronunciations."""

from dataclasses import dataclass

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.content.schemas import WordMapping
from myna.library.glossary import normalize_headword
from myna.library.pronunciations import PronunciationTracker
from myna.speech.phones import InvalidPhonesError, parse_phones
from myna.speech.problems import describe_unknown_word, find_text_error
from myna.speech.transcription import find_unknown_words


@dataclass(frozen=True)
class GlossaryEntry:
    meaning: str
    image: str | None


def read_glossary(context: ContentContext) -> dict[str, GlossaryEntry]:
    """Return the entries of glossary/*.yaml, each written `headword: meaning | image`."""
    glossary = {}
    for file in context.read_files("glossary/*.yaml", WordMapping):
        for headword, value in file.data.root.items():
            location = Location(file.path, headword)
            _check_headword(context, "headword", headword, location)
            meaning, _, image = (part.strip() for part in value.partition("|"))
            if not meaning:
                context.add_error(location, "Missing meaning")
            if image:
                context.check_image(image, location)
            glossary[headword] = GlossaryEntry(meaning, image or None)
    return glossary


def read_pronunciations(context: ContentContext) -> dict[str, str]:
    """Return the valid entries of pronunciations/*.yaml, each written `word: ARPAbet phones`."""
    pronunciations = {}
    for file in context.read_files("pronunciations/*.yaml", WordMapping):
        for word, phones in file.data.root.items():
            location = Location(file.path, word)
            _check_headword(context, "pronunciation key", word, location)
            try:
                parse_phones(phones)
            except InvalidPhonesError as error:
                context.add_error(location, f"Invalid pronunciation: {error}")
            else:
                pronunciations[word] = phones
    return pronunciations


def check_spoken_texts(context: ContentContext) -> None:
    """Report registered texts that cannot be spoken. An unknown word is reported once per file."""
    reported_words = set()
    for spoken_text in context.progress.track(context.texts, description="Checking pronunciations"):
        text, location = spoken_text.text, spoken_text.location
        if message := find_text_error(text):
            context.add_error(location, message)
        tracker = PronunciationTracker(context.pronunciations)
        unknown_words = find_unknown_words(text, tracker)
        context.used_pronunciations[text] = tracker.used_entries
        for word in unknown_words:
            if (location.file, word) not in reported_words:
                reported_words.add((location.file, word))
                context.add_error(location, describe_unknown_word(word))


def _check_headword(context: ContentContext, kind: str, headword: str, location: Location) -> None:
    context.check_unique_id(kind, headword, location)
    if headword != normalize_headword(headword):
        context.add_error(location, f"Write the {kind} as {normalize_headword(headword)!r}")
