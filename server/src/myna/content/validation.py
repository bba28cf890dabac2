"""Reads a whole content directory. Needs no database."""

from dataclasses import dataclass

from myna.content.context import ContentContext
from myna.content.schemas import PublisherEntry, TextbookEntry
from myna.content.textbooks import read_publishers, read_textbooks
from myna.content.words import GlossaryEntry, read_glossary
from myna.stories.content.reading import StoryContent, read_stories


@dataclass(frozen=True)
class Content:
    publishers: list[PublisherEntry]
    textbooks: list[TextbookEntry]
    glossary: dict[str, GlossaryEntry]
    story_content: StoryContent

    def count_entries(self) -> dict[str, int]:
        lessons = [lesson for textbook in self.textbooks for lesson in textbook.lessons]
        return {
            "publisherCount": len(self.publishers),
            "textbookCount": len(self.textbooks),
            "lessonCount": len(lessons),
            "cardCount": sum(len(lesson.cards) for lesson in lessons),
            "storyCount": len(self.story_content.stories),
        }


def read_content(context: ContentContext) -> Content:
    """Return the content in `context.directory`. It is complete only if `context.errors` is then empty."""
    glossary = read_glossary(context)
    publishers = read_publishers(context)
    textbooks = read_textbooks(context, publishers, glossary)
    story_content = read_stories(context)
    return Content(publishers, textbooks, glossary, story_content)
