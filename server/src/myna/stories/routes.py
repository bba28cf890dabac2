from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response

from myna.accounts.dependencies import CurrentAccount, require_account
from myna.accounts.errors import UnauthorizedError
from myna.children.service import ChildNotFoundError, lock_child
from myna.database import DatabaseSession
from myna.errors import describe_errors
from myna.etags import ETagRoute
from myna.stories import catalog, daily_picks, service
from myna.stories.catalog import StoryNotFoundError
from myna.stories.schemas import DailyPick, Story, StoryBookPage, StoryPage
from myna.stories.types import StoryLevel
from myna.subscriptions.service import has_access

MAX_PAGE_SIZE = 100
MIN_DATE = date(2000, 1, 1)

router = APIRouter(tags=["stories"], route_class=ETagRoute, responses=describe_errors(UnauthorizedError))


@router.get("/books", dependencies=[Depends(require_account)])
def list_books(
    session: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, description="The `nextCursor` of the previous page.")] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 30,
) -> StoryBookPage:
    """List books in shelf order: the books of one collection are adjacent."""
    return catalog.list_books(session, cursor, limit)


@router.get("/stories", dependencies=[Depends(require_account)])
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


@router.get("/stories/{storyId}", response_model=Story, responses=describe_errors(StoryNotFoundError))
def get_story(
    story_id: Annotated[str, Path(alias="storyId")], session: DatabaseSession, account: CurrentAccount
) -> Response:
    """Get a story. If one of its statuses is pending or failed, call `POST /media/renders`."""
    story_json = service.get_story_json(session, story_id, has_access(session, account.id))
    return Response(story_json, media_type="application/json")


@router.get("/daily-pick", responses=describe_errors(ChildNotFoundError, StoryNotFoundError))
def get_daily_pick(
    child_id: Annotated[UUID, Query(alias="childId")],
    local_date: Annotated[date, Query(alias="date", ge=MIN_DATE, description="The child's local date.")],
    session: DatabaseSession,
    account: CurrentAccount,
) -> DailyPick:
    return daily_picks.get_daily_pick(session, lock_child(session, account, child_id), local_date)
