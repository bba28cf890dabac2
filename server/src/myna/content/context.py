"""The state that all content kinds share while a content directory is read and checked."""

from dataclasses import dataclass
from difflib import get_close_matches
from pathlib import Path
from typing import Generic

from myna.content.emoji import EmojiSet
from myna.content.problems import Location, Problem
from myna.content.yaml_files import ModelT, read_yaml_file


@dataclass(frozen=True)
class ContentFile(Generic[ModelT]):
    path: str
    data: ModelT


@dataclass(frozen=True)
class SpokenText:
    text: str
    location: Location


class ContentContext:
    """Collects problems instead of raising them, so that one run reports them all."""

    def __init__(self, directory: Path, emoji: EmojiSet) -> None:
        self.directory = directory
        self.emoji = emoji
        self.errors: list[Problem] = []
        self.warnings: list[Problem] = []
        self.texts: list[SpokenText] = []
        self._id_locations: dict[tuple[str, str], Location] = {}

    def add_error(self, location: Location, message: str) -> None:
        self.errors.append(Problem(location, message))

    def add_warning(self, location: Location, message: str) -> None:
        self.warnings.append(Problem(location, message))

    def add_text(self, text: str, location: Location) -> None:
        """Register English that is read aloud, for the pronunciation check and the glossary coverage."""
        self.texts.append(SpokenText(text, location))

    def read_file(self, path: str, model: type[ModelT]) -> ModelT | None:
        """Return the required file at `path`, or None after reporting why it is unusable."""
        data, errors = read_yaml_file(self.directory, path, model)
        self.errors += errors
        return data

    def read_files(self, pattern: str, model: type[ModelT]) -> list[ContentFile[ModelT]]:
        """Return the usable files that match the glob `pattern`, in name order, and report the others."""
        files = []
        for absolute_path in sorted(self.directory.glob(pattern)):
            path = absolute_path.relative_to(self.directory).as_posix()
            if (data := self.read_file(path, model)) is not None:
                files.append(ContentFile(path, data))
        return files

    def check_unique_id(self, kind: str, entry_id: str, location: Location) -> None:
        if first_location := self._id_locations.get((kind, entry_id)):
            self.add_error(location, f"Duplicate {kind} {entry_id!r}; also in {first_location}")
        else:
            self._id_locations[kind, entry_id] = location

    def check_image(self, name: str, location: Location) -> None:
        if name not in self.emoji:
            suggestions = get_close_matches(name, self.emoji.list_names())
            hint = f"; similar names: {', '.join(suggestions)}" if suggestions else ""
            self.add_error(location, f"Unknown image {name!r}{hint}")
