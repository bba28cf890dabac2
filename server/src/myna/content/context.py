"""The state that all content kinds share while a content directory is read and checked."""

from collections.abc import Collection
from dataclasses import dataclass
from difflib import get_close_matches
from pathlib import Path
from typing import Generic

from rich.progress import Progress

from myna.content.emoji import EmojiSet
from myna.content.problems import Location, Problem
from myna.content.yaml_files import ModelT, read_yaml_file
from myna.media.storage import MediaStorage, hash_file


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

    def __init__(
        self,
        directory: Path,
        emoji: EmojiSet,
        progress: Progress | None = None,
        alignment_cache: MediaStorage | None = None,
    ) -> None:
        self.directory = directory
        self.emoji = emoji
        self.progress = progress or Progress(disable=True)
        self.alignment_cache = alignment_cache
        self.pronunciations: dict[str, str] = {}
        self.used_pronunciations: dict[str, dict[str, str]] = {}
        """The entries that each registered text depends on, found while the text is checked."""
        self.media_files: dict[str, Path] = {}
        """The editors' files that a load copies, by their name in media storage."""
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

    def add_media_file(self, path: str, storage_directory: str, location: Location) -> str | None:
        """Register the file at `path` to be copied by a load, and return its name in media storage."""
        source_path = self.directory / path
        if Path(path).is_absolute() or ".." in Path(path).parts or not source_path.is_file():
            self.add_error(location, f"{path} is not a file in the content directory")
            return None
        name = f"{storage_directory}/{hash_file(source_path)}{source_path.suffix.lower()}"
        self.media_files[name] = source_path
        return name

    def read_file(self, path: str, model: type[ModelT]) -> ModelT | None:
        """Return the required file at `path`, or None after reporting why it is unusable."""
        data, errors = read_yaml_file(self.directory, path, model)
        self.errors += errors
        return data

    def read_files(self, pattern: str, model: type[ModelT]) -> list[ContentFile[ModelT]]:
        """Return the usable files that match the glob `pattern`, in name order, and report the others."""
        # A file that is skipped for its extension would have its content retired by the next load.
        for skipped_path in sorted(self.directory.glob(pattern.replace(".yaml", ".yml"))):
            location = Location(skipped_path.relative_to(self.directory).as_posix())
            self.add_error(location, "Rename the file to end in .yaml")
        files = []
        paths = sorted(self.directory.glob(pattern))
        for absolute_path in self.progress.track(paths, description=f"Reading {pattern}"):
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
            self.check_name("image", name, self.emoji.list_names(), location)

    def check_name(self, kind: str, name: str, known_names: Collection[str], location: Location) -> None:
        if name not in known_names:
            suggestions = get_close_matches(name, known_names)
            hint = f"; similar names: {', '.join(suggestions)}" if suggestions else ""
            self.add_error(location, f"Unknown {kind} {name!r}{hint}")
