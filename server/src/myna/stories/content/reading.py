"""Reads and checks the collections, books, stories and artwork of a content directory."""

from dataclasses import dataclass, field

from myna.content.context import ContentContext, ContentFile
from myna.content.problems import Location
from myna.stories.content.artwork import Artwork, check_scene_artwork, check_sprite_names, read_artwork
from myna.stories.content.duplicates import TaleIndex, TextIndex
from myna.stories.content.levels import find_level_errors, split_scene_words
from myna.stories.content.media import EditorMedia, read_editor_media
from myna.stories.content.schemas import BookEntry, CollectionEntry, CollectionList, StoryEntry
from myna.stories.content.script import ScriptScene, has_chinese, parse_script
from myna.stories.content.titles import check_tale, check_title_lists

_COLLECTIONS_FILE = "collections.yaml"


@dataclass(frozen=True)
class ParsedStory:
    entry: StoryEntry
    book_id: str
    scenes: list[ScriptScene]
    word_count: int
    media: EditorMedia


@dataclass(frozen=True)
class StoryContent:
    collections: list[CollectionEntry] = field(default_factory=list)
    books: list[BookEntry] = field(default_factory=list)
    stories: list[ParsedStory] = field(default_factory=list)
    artwork: Artwork = field(default_factory=lambda: Artwork({}, {}))


def read_stories(context: ContentContext) -> StoryContent:
    """Return the story library. A directory with no book needs no collections or artwork."""
    tale_index = TaleIndex()
    check_title_lists(context, tale_index)
    book_files = context.read_files("stories/*.yaml", BookEntry)
    if not book_files:
        return StoryContent()

    content = StoryContent(_read_collections(context), artwork=read_artwork(context))
    reader = _StoryReader(context, content.artwork, tale_index)
    for book_file in context.progress.track(book_files, description="Checking stories"):
        _check_book(context, content, book_file)
        content.books.append(book_file.data)
        content.stories.extend(reader.read_story(book_file, entry) for entry in book_file.data.stories)
    return content


def _read_collections(context: ContentContext) -> list[CollectionEntry]:
    collection_list = context.read_file(_COLLECTIONS_FILE, CollectionList)
    collections = collection_list.root if collection_list else []
    for collection in collections:
        context.check_unique_id("collection id", collection.id, Location(_COLLECTIONS_FILE, collection.id))
    return collections


def _check_book(context: ContentContext, content: StoryContent, book_file: ContentFile[BookEntry]) -> None:
    book, location = book_file.data, Location(book_file.path)
    context.check_unique_id("book id", book.id, location)
    check_sprite_names(context, content.artwork, book.cover.sprites, Location(book_file.path, "cover"))
    _check_title_translation(context, book.translation, location)
    if all(collection.id != book.collection for collection in content.collections):
        context.add_error(location, f"Unknown collection {book.collection!r}; see {_COLLECTIONS_FILE}")


def _check_title_translation(context: ContentContext, translation: str, location: Location) -> None:
    if not has_chinese(translation):
        context.add_error(location, f"The title's translation {translation!r} is not Chinese")


class _StoryReader:
    """Checks each story by itself and against all the stories read before it."""

    def __init__(self, context: ContentContext, artwork: Artwork, tale_index: TaleIndex) -> None:
        self._context = context
        self._artwork = artwork
        self._tale_index = tale_index
        self._text_index = TextIndex()

    def read_story(self, book_file: ContentFile[BookEntry], entry: StoryEntry) -> ParsedStory:
        context, location = self._context, Location(book_file.path, entry.id)
        context.check_unique_id("story id", entry.id, location)
        _check_title_translation(context, entry.translation, location)
        check_tale(
            context, self._tale_index, entry.id, [entry.title, entry.translation], entry.source, location
        )

        scenes, messages = parse_script(entry.scenes)
        texts = [sentence.text for scene in scenes for sentence in scene.sentences]
        media = EditorMedia() if messages else read_editor_media(context, entry, texts, location)
        for scene in scenes:
            check_scene_artwork(context, self._artwork, scene, location)
        for text in texts:
            context.add_text(text, location)

        words_by_scene = [split_scene_words(scene) for scene in scenes]
        words = [word for scene_words in words_by_scene for sentence in scene_words for word in sentence]
        messages += find_level_errors(entry.level, scenes, words_by_scene)
        if duplicate_message := self._text_index.add_text(words, location):
            messages.append(duplicate_message)
        for message in messages:
            context.add_error(location, message)
        return ParsedStory(entry, book_file.data.id, scenes, len(words), media)
