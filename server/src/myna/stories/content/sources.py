"""The references that name a story's traditional source."""

import re

from myna.stories.content.script import has_chinese

_CATALOG_REFERENCE = re.compile(r"(Perry|KHM|ATU|Jataka) ([1-9]\d*)[A-Za-z]?\*?")
_CATALOG_SIZES = {"Perry": 725, "KHM": 210, "ATU": 2499, "Jataka": 547}
_COLLECTION_AND_TITLE = re.compile(r"[^,]+, .+")
_SEPARATORS = re.compile(r"[^\w*]+")


def split_references(source: str) -> list[str]:
    return [reference.strip() for reference in source.split(";")]


def normalize_reference(reference: str) -> str:
    return _SEPARATORS.sub(" ", reference.casefold()).strip()


def find_reference_error(reference: str) -> str | None:
    if match := _CATALOG_REFERENCE.fullmatch(reference):
        catalog, number = match[1], int(match[2])
        if number > _CATALOG_SIZES[catalog]:
            return f"Source {reference!r} does not exist; {catalog} ends at {_CATALOG_SIZES[catalog]}"
        return None
    if has_chinese(reference) or _COLLECTION_AND_TITLE.fullmatch(reference):
        return None
    return (
        f"Source {reference!r} is not 'Perry N', 'KHM N', 'ATU N', 'Jataka N', "
        "a Chinese idiom or title, or 'Collection, Title'"
    )
