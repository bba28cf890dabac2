"""The fake's content. Audio is synthesized into the media directory on first use."""

from functools import cache
from uuid import UUID

from myna.accounts.schemas import AccountResponse
from myna.library.card_sets import CardSource, create_card_set_source, render_card_set
from myna.library.schemas import CardSet, Lesson, Publisher, Textbook
from myna.media.schemas import Clip
from myna.media.storage import get_storage
from myna.stories.schemas import (
    LevelCounts,
    Narration,
    Narrations,
    SentenceSpan,
    Story,
    StoryBook,
    StoryScene,
    StorySummary,
)

IMAGE_URL = "/fixtures/image.png"

ACCOUNT = AccountResponse(id=UUID(int=1), email="parent@example.com")

PUBLISHER = Publisher(
    id="sample", name="Sample Books", translation="示例童书", sort_order=1, textbook_count=1
)

TEXTBOOK = Textbook(
    id="sample-3a",
    publisher_id=PUBLISHER.id,
    title="Sample English 3A",
    grade=3,
    term="up",
    start_grade="g3",
    isbn="9799000003012",
    cover_url=IMAGE_URL,
    lesson_count=1,
    next_textbook_id=None,
)

CARDS = [
    CardSource(id="w1", kind="word", text="apple", translation="苹果"),
    CardSource(id="s1", kind="sentence", text="I have an apple.", translation="我有一个苹果。"),
]

BOOK = StoryBook(
    id="sample-fables",
    title="Sample Fables",
    translation="示例寓言",
    collection="fables",
    collection_title="Fables",
    collection_translation="寓言故事",
    cover_url=IMAGE_URL,
    story_count=1,
    level_counts=LevelCounts(short=1, medium=0, long=0),
)

STORY_TEXT = CardSource(
    id="story", kind="sentence", text="The fox cannot reach the grapes.", translation="狐狸够不着葡萄。"
)

STORY_SUMMARY = StorySummary(
    id="sample-fox",
    book_id=BOOK.id,
    book_title=BOOK.title,
    book_translation=BOOK.translation,
    title="The Fox and the Grapes",
    translation="狐狸和葡萄",
    level="short",
    word_count=len(STORY_TEXT.text.split()),
    image_url=IMAGE_URL,
    thumbnail_url=IMAGE_URL,
)


def render_cards(cards: list[CardSource], owner_id: str, owner_field: str = "lesson_id") -> CardSet:
    owned_cards = [
        card.model_copy(update={"id": f"{owner_id}.{card.id}", owner_field: owner_id}) for card in cards
    ]
    return render_card_set(create_card_set_source(owned_cards, {}, {}), get_storage())


@cache
def get_lesson_cards() -> CardSet:
    return render_cards(CARDS, "sample-3a-1a")


def create_lesson() -> Lesson:
    return Lesson(
        id="sample-3a-1a",
        textbook_id=TEXTBOOK.id,
        unit_no=1,
        unit_label="Unit 1",
        unit_title="Fruit",
        unit_translation="水果",
        title="My apple",
        translation="我的苹果",
        order=1,
        image_url=IMAGE_URL,
        card_count=len(CARDS),
        content_version=get_lesson_cards().content_version,
    )


def create_narration(clip: Clip) -> Narration:
    return Narration(
        audio_url=clip.url,
        video_url=None,
        duration_ms=clip.duration_ms,
        timings=clip.timings,
        sentence_spans=[SentenceSpan(start_ms=0, end_ms=clip.duration_ms)],
    )


@cache
def get_story() -> Story:
    """Return a story of one sentence, whose video has failed to render."""
    card_set = render_cards([STORY_TEXT], STORY_SUMMARY.id)
    [card] = card_set.cards
    assert card.audio is not None
    return Story(
        **dict(STORY_SUMMARY),
        source="Perry 15",
        scenes=[StoryScene(image_url=IMAGE_URL, sentences=card.sentences, audio=card.audio)],
        words=card_set.words,
        narrations=Narrations(
            male=create_narration(card.audio.male), female=create_narration(card.audio.female)
        ),
        has_voice_choice=True,
        media_status="ready",
        clip_status="ready",
        video_status="failed",
        content_version=card_set.content_version,
    )
