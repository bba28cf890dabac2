from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response
from fastapi.responses import FileResponse

from myna.accounts.dependencies import CurrentAccount, require_account
from myna.accounts.errors import UnauthorizedError
from myna.children.service import ChildNotFoundError, lock_child
from myna.database import DatabaseSession
from myna.errors import NotFoundError, describe_errors
from myna.etags import ETagRoute
from myna.media.routes import IMAGE_ID_PATTERN, create_immutable_response
from myna.media.storage import get_storage
from myna.stories import catalog, daily_picks, service
from myna.stories.catalog import StoryNotFoundError
from myna.stories.images import ImageSize, render_story_image
from myna.stories.schemas import DailyPick, Story, StoryBookPage, StoryPage
from myna.stories.types import StoryLevel
from myna.subscriptions.dependencies import HasAccess

MAX_PAGE_SIZE = 100
MIN_DATE = date(2000, 1, 1)

library_router = APIRouter(
    tags=["stories"],
    route_class=ETagRoute,
    dependencies=[Depends(require_account)],
    responses=describe_errors(UnauthorizedError),
)


@library_router.get("/books")
def list_books(
    session: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, description="The `nextCursor` of the previous page.")] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 30,
) -> StoryBookPage:
    """List books in shelf order: the books of one collection are adjacent."""
    return catalog.list_books(session, cursor, limit)


@library_router.get("/stories")
def list_stories(
    session: DatabaseSession,
    book_id: Annotated[str | None, Query(alias="bookId")] = None,
    level: StoryLevel | None = None,
    search: Annotated[str | None, Query(max_length=100, description="English or Chinese title text.")] = None,
    ids: Annotated[list[str] | None, Query(max_length=MAX_PAGE_SIZE)] = None,
    cursor: Annotated[str | None, Query(description="The `nextCursor` of the previous page.")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 30,
) -> StoryPage:
    """List stories by book, then by position in the book."""
    return catalog.list_stories(
        session, book_id=book_id, level=level, search=search, ids=ids, cursor=cursor, limit=limit
    )


@library_router.get("/stories/{storyId}", response_model=Story, responses=describe_errors(StoryNotFoundError))
def get_story(
    story_id: Annotated[str, Path(alias="storyId")], session: DatabaseSession, has_access: HasAccess
) -> Response:
    """Get a story. If one of its statuses is pending or failed, call `POST /media/renders`."""
    return Response(service.get_story_json(session, story_id, has_access), media_type="application/json")


@library_router.get("/daily-pick", responses=describe_errors(ChildNotFoundError, StoryNotFoundError))
def get_daily_pick(
    child_id: Annotated[UUID, Query(alias="childId")],
    local_date: Annotated[date, Query(alias="date", ge=MIN_DATE, description="The child's local date.")],
    session: DatabaseSession,
    account: CurrentAccount,
) -> DailyPick:
    return daily_picks.get_daily_pick(session, lock_child(session, account, child_id), local_date)


router = APIRouter()
router.include_router(library_router)


@router.api_route(
    "/media/story-images/{size}/{imageId}.webp", methods=["GET", "HEAD"], include_in_schema=False
)
def get_story_image(size: ImageSize, image_id: Annotated[str, Path(alias="imageId")]) -> FileResponse:
    storage = get_storage()
    name = render_story_image(storage, image_id, size) if IMAGE_ID_PATTERN.fullmatch(image_id) else None
    if name is None:
        raise NotFoundError
    return create_immutable_response(storage.get_path(name))
