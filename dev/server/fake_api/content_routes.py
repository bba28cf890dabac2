"""Every id, other than an ISBN, finds the same fixture."""

from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.server.fake_api import fixtures
from myna.database import get_current_time
from myna.errors import NotFoundError
from myna.image_sets.schemas import CreatedImageSet, ImageSet, ImageSetCard, ImageSetPage
from myna.library.schemas import CardSet, Lesson, Publisher, Textbook
from myna.media.routes import get_media_file
from myna.media.schemas import RenderResponse
from myna.stories.schemas import DailyPick, Story, StoryBookPage, StoryPage

IMAGE_PATH = Path(__file__).parents[3] / "app/assets/icon.png"
IMAGE_SET_ID = UUID(int=2)

router = APIRouter()
router.add_api_route("/media/files/{name:path}", get_media_file, include_in_schema=False)


@router.get(fixtures.IMAGE_URL, include_in_schema=False)
def get_image() -> FileResponse:
    return FileResponse(IMAGE_PATH)


@router.get("/publishers")
def list_publishers() -> list[Publisher]:
    return [fixtures.PUBLISHER]


@router.get("/textbooks")
def list_textbooks() -> list[Textbook]:
    return [fixtures.TEXTBOOK]


@router.get("/textbooks/by-isbn/{ean13}")
def list_textbooks_by_isbn(ean13: str) -> list[Textbook]:
    if ean13 != fixtures.TEXTBOOK.isbn:
        raise NotFoundError
    return [fixtures.TEXTBOOK]


@router.get("/textbooks/{textbookId}")
def get_textbook() -> Textbook:
    return fixtures.TEXTBOOK


# Routes that synthesize are coroutines, which keeps Flite on one thread.
@router.get("/lessons")
async def list_lessons() -> list[Lesson]:
    return [fixtures.create_lesson()]


@router.get("/lessons/{lessonId}")
async def get_lesson() -> Lesson:
    return fixtures.create_lesson()


@router.get("/cards")
async def get_card_set() -> CardSet:
    return fixtures.get_lesson_cards()


@router.post("/media/renders", status_code=202)
def request_render() -> RenderResponse:
    return RenderResponse(media_status="ready")


@router.get("/books")
def list_books() -> StoryBookPage:
    return StoryBookPage(items=[fixtures.BOOK], next_cursor=None)


@router.get("/stories")
def list_stories() -> StoryPage:
    return StoryPage(items=[fixtures.STORY_SUMMARY], next_cursor=None)


@router.get("/stories/{storyId}")
async def get_story() -> Story:
    return fixtures.get_story()


@router.get("/daily-pick")
def get_daily_pick() -> DailyPick:
    return DailyPick(date=get_current_time().date(), story=fixtures.STORY_SUMMARY)


@router.post("/image-sets", status_code=202)
def create_image_set() -> CreatedImageSet:
    return CreatedImageSet(id=IMAGE_SET_ID, secret="fake")


@router.get("/image-sets/{imageSetId}")
async def get_image_set() -> ImageSet:
    return ImageSet(
        id=IMAGE_SET_ID,
        status="ready",
        error=None,
        photo_count=1,
        created_at=get_current_time(),
        title="My apple",
        pages=[ImageSetPage(status="ready", photo_url=fixtures.IMAGE_URL)],
        cards=[
            ImageSetCard.model_validate(dict(card) | {"page_index": 0, "is_uncertain": False, "glosses": []})
            for card in fixtures.CARDS
        ],
        library_match=None,
        media_status="ready",
        card_set=fixtures.render_cards(fixtures.CARDS, str(IMAGE_SET_ID), "image_set_id"),
    )
