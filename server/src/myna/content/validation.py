"""Reads a whole content directory. Needs no database."""

from dataclasses import dataclass

from myna.content.context import ContentContext
from myna.content.textbooks import TextbookLibrary, read_textbooks
from myna.content.words import GlossaryEntry, read_glossary, read_pronunciations
from myna.stories.content.reading import StoryContent, read_stories


@dataclass(frozen=True)
class Content:
    glossary: dict[str, GlossaryEntry]
    library: TextbookLibrary
    story_content: StoryContent

    def count_entries(self) -> dict[str, int]:
        lessons = [lesson for textbook in self.library.textbooks for lesson in textbook.lessons]
        return {
            "publisherCount": len(self.library.publishers),
            "textbookCount": len(self.library.textbooks),
            "lessonCount": len(lessons),
            "cardCount": sum(len(lesson.cards) for lesson in lessons),
            "storyCount": len(self.story_content.stories),
        }


def read_content(context: ContentContext) -> Content:
    """Return the content in `context.directory`. It is complete only if `context.errors` is then empty."""
    context.pronunciations = read_pronunciations(context)
    glossary = read_glossary(context)
    return Content(glossary, read_textbooks(context, glossary), read_stories(context))
