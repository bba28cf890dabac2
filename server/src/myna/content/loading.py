"""Copies valid content into MySQL and media storage."""

from functools import partial

from sqlalchemy import delete
from sqlalchemy.orm import Session

from myna.content.context import ContentContext
from myna.content.load_context import LoadContext
from myna.content.tables import TableChanges, update_statistics
from myna.content.textbook_loading import load_textbooks
from myna.content.validation import Content
from myna.database import run_after_commit
from myna.library.glossary import Definition
from myna.library.models import GlossaryRecord, PronunciationRecord
from myna.media.images import has_font
from myna.media.models import Render
from myna.media.storage import MediaStorage
from myna.stories.content.loading import load_stories


def load_content(
    session: Session, storage: MediaStorage, source: ContentContext, content: Content
) -> list[TableChanges]:
    """Write `content` in the caller's transaction.

    Stored files are named by their content and only added, so a rollback leaves the previous library intact.
    """
    if not has_font(storage):
        # The media directory is new or was emptied, so the files of earlier renders are gone.
        session.execute(delete(Render))
    for name, path in source.media_files.items():
        if not storage.has_file(name):
            storage.copy_file(path, name)
    context = LoadContext(
        session, storage, source.emoji, source.progress, source.pronunciations, source.used_pronunciations
    )
    _load_words(context, content)
    load_textbooks(context, content.library)
    load_stories(context, content.story_content)
    run_after_commit(session, partial(update_statistics, context.changes))
    return context.changes


def _load_words(context: LoadContext, content: Content) -> None:
    for headword, entry in content.glossary.items():
        image_url = context.store_emoji(entry.image) if entry.image else None
        context.glossary[headword] = Definition(meaning=entry.meaning, image_url=image_url)
    context.sync_table(
        GlossaryRecord,
        [{"id": headword, **definition.model_dump()} for headword, definition in context.glossary.items()],
    )
    context.sync_table(
        PronunciationRecord,
        [{"id": word, "phones": phones} for word, phones in context.pronunciations.items()],
    )
