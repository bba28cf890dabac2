"""Reads and checks the glossary and the pronunciations."""

from dataclasses import dataclass

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.content.schemas import WordMapping
from myna.library.glossary import normalize_headword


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


def _check_headword(context: ContentContext, kind: str, headword: str, location: Location) -> None:
    context.check_unique_id(kind, headword, location)
    if headword != normalize_headword(headword):
        context.add_error(location, f"Write the {kind} as {normalize_headword(headword)!r}")
