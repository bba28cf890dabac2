"""Writes books, stories, their image sources and their search terms."""

from collections import Counter
from itertools import groupby

from sqlalchemy import delete, insert, select

from myna.content.load_context import LoadContext
from myna.content.tables import Row
from myna.library.glossary import find_definitions
from myna.library.sentences import list_words
from myna.speech.synthesis import RENDERER_VERSION
from myna.stories.content.artwork import Artwork
from myna.stories.content.reading import ParsedStory, StoryContent
from myna.stories.images import ImageWriter, get_image_url
from myna.stories.inputs import VIDEO_RENDERER_VERSION, SceneInputs, SentenceInputs, StoryInputs
from myna.stories.jobs import create_story_jobs
from myna.stories.models import StoryBookRecord, StoryRecord, StorySearchTerm
from myna.stories.search import create_index_terms
from myna.stories.silent_clips import build_silent_clips
from myna.stories.types import StoryLevel


def load_stories(context: LoadContext, content: StoryContent) -> None:
    images = ImageWriter(context.storage)
    context.sync_table(StoryBookRecord, _create_book_rows(content, images))

    sort_keys = [
        f"{book_id} {position:05}"
        for book_id, stories in groupby(content.stories, key=lambda story: story.book_id)
        for position, _ in enumerate(stories)
    ]
    keyed_stories = list(zip(sort_keys, content.stories, strict=True))
    _update_search_terms(
        context, {(key, story.entry.title, story.entry.translation) for key, story in keyed_stories}
    )
    context.sync_table(
        StoryRecord,
        [
            _create_story_row(story, sort_key, _create_inputs(context, content.artwork, images, story))
            for sort_key, story in context.progress.track(keyed_stories, description="Loading stories")
        ],
    )


def _create_book_rows(content: StoryContent, images: ImageWriter) -> list[Row]:
    rows: list[Row] = []
    for collection in content.collections:
        for book in (book for book in content.books if book.collection == collection.id):
            level_counts = Counter(story.level for story in book.stories)
            sprites = [content.artwork.sprites[name] for name in book.cover.sprites]
            rows.append(
                {
                    "id": book.id,
                    "title": book.title,
                    "translation": book.translation,
                    "collection": collection.id,
                    "collection_title": collection.title,
                    "collection_translation": collection.translation,
                    "sort_order": len(rows),
                    "cover_url": get_image_url(images.store_cover(book.cover.color, sprites)),
                    "short_story_count": level_counts[StoryLevel.SHORT],
                    "medium_story_count": level_counts[StoryLevel.MEDIUM],
                    "long_story_count": level_counts[StoryLevel.LONG],
                }
            )
    return rows


def _create_story_row(story: ParsedStory, sort_key: str, inputs: StoryInputs) -> Row:
    jobs = create_story_jobs(story.entry.id, inputs)
    return {
        "id": story.entry.id,
        "book_id": story.book_id,
        "sort_key": sort_key,
        "title": story.entry.title,
        "translation": story.entry.translation,
        "level": story.entry.level.value,
        "source": story.entry.source,
        "word_count": story.word_count,
        "image_url": get_image_url(inputs.scenes[0].image_id),
        "thumbnail_url": get_image_url(inputs.scenes[0].image_id, "thumbnail"),
        "render_inputs": inputs.model_dump_json(),
        "silent_clips": build_silent_clips(inputs).model_dump_json(by_alias=True),
        "female_narration_key": jobs.female_narration.key,
        "male_narration_key": jobs.male_narration.key,
        "clips_key": jobs.clips.key,
        "video_key": jobs.video.key if jobs.video else None,
        "editor_video_url": inputs.editor_video_url,
    }


def _create_inputs(
    context: LoadContext, artwork: Artwork, images: ImageWriter, story: ParsedStory
) -> StoryInputs:
    texts = [sentence.text for scene in story.scenes for sentence in scene.sentences]
    scenes = [
        SceneInputs(
            image_id=images.store_scene(
                artwork.backgrounds[scene.background], [artwork.sprites[name] for name in scene.sprites]
            ),
            sentences=[
                SentenceInputs(text=sentence.text, translation=sentence.translation)
                for sentence in scene.sentences
            ],
        )
        for scene in story.scenes
    ]
    video_name = story.media.video_name
    return StoryInputs(
        scenes=scenes,
        definitions=find_definitions(list_words(texts), context.glossary),
        pronunciations=context.select_pronunciations(texts),
        recordings=story.media.recordings,
        editor_video_url=context.storage.get_url(video_name) if video_name else None,
        speech_version=RENDERER_VERSION,
        video_version=VIDEO_RENDERER_VERSION,
    )


def _update_search_terms(context: LoadContext, entries: set[tuple[str, str, str]]) -> None:
    """Index the `(sort_key, title, translation)` entries that differ from the stored stories'."""
    connection = context.session.connection()
    query = select(StoryRecord.sort_key, StoryRecord.title, StoryRecord.translation)
    stored_entries = set(connection.execute(query.where(StoryRecord.retired_at.is_(None))).all())
    if stale_keys := [sort_key for sort_key, _, _ in stored_entries - entries]:
        connection.execute(delete(StorySearchTerm).where(StorySearchTerm.sort_key.in_(stale_keys)))
    new_terms = sorted(
        (term, sort_key)
        for sort_key, title, translation in entries - stored_entries
        for term in create_index_terms(title, translation)
    )
    if new_terms:
        connection.execute(
            insert(StorySearchTerm), [{"term": term, "sort_key": key} for term, key in new_terms]
        )
