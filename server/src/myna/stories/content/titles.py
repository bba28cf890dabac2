"""Checks story-titles/*.txt, where writers reserve a tale with a line `id | title | source`."""

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.stories.content.duplicates import TaleIndex
from myna.stories.content.sources import find_reference_error, split_references

_FIELD_COUNT = 3


def check_title_lists(context: ContentContext, tale_index: TaleIndex) -> None:
    for absolute_path in sorted(context.directory.glob("story-titles/*.txt")):
        path = absolute_path.relative_to(context.directory).as_posix()
        lines = absolute_path.read_text(encoding="utf-8-sig", errors="replace").splitlines()
        for line_number, line in enumerate(lines, 1):
            if not line.strip() or line.startswith("#"):
                continue
            fields = [field.strip() for field in line.split("|")]
            if len(fields) != _FIELD_COUNT or not all(fields):
                context.add_error(Location(path, f"line {line_number}"), "Expected 'id | title | source'")
                continue
            tale_id, title, source = fields
            location = Location(path, tale_id)
            context.check_unique_id("listed story id", tale_id, location)
            check_tale(context, tale_index, tale_id, [title], source, location)


def check_tale(
    context: ContentContext,
    tale_index: TaleIndex,
    tale_id: str,
    titles: list[str],
    source: str,
    location: Location,
) -> None:
    """Report a malformed source, and a title or source that another tale already has."""
    for message in filter(None, map(find_reference_error, split_references(source))):
        context.add_error(location, message)
    for message in tale_index.add_tale(tale_id, titles, source, location):
        context.add_error(location, message)
