from typing import Annotated

from fastapi import APIRouter, Depends, Path, Query, Response

from myna.accounts.dependencies import CurrentAccount, require_account
from myna.accounts.errors import UnauthorizedError
from myna.database import DatabaseSession
from myna.errors import MynaError, NotFoundError, describe_errors
from myna.etags import ETagRoute
from myna.library import service
from myna.library.isbn import is_valid_isbn
from myna.library.schemas import CardSet, Lesson, Publisher, Textbook
from myna.subscriptions.service import has_access

router = APIRouter(
    tags=["library"],
    route_class=ETagRoute,
    dependencies=[Depends(require_account)],
    responses=describe_errors(UnauthorizedError),
)


class InvalidIsbnError(MynaError):
    status_code = 422
    code = "invalid_isbn"
    message = "ean13 must have 13 digits, the prefix 978 or 979 and a valid checksum."


@router.get("/publishers")
def list_publishers(session: DatabaseSession) -> list[Publisher]:
    return service.list_publishers(session)


@router.get("/textbooks")
def list_textbooks(
    session: DatabaseSession,
    publisher_id: Annotated[str | None, Query(alias="publisherId")] = None,
    grade: Annotated[int | None, Query(ge=1, le=6)] = None,
) -> list[Textbook]:
    """List textbooks by grade, then term."""
    return service.list_textbooks(session, publisher_id, grade)


@router.get("/textbooks/by-isbn/{ean13}", responses=describe_errors(NotFoundError, InvalidIsbnError))
def list_textbooks_by_isbn(ean13: str, session: DatabaseSession) -> list[Textbook]:
    """List the editions that have this ISBN; 404 if there is none."""
    if not is_valid_isbn(ean13):
        raise InvalidIsbnError
    if textbooks := service.find_textbooks_by_isbn(session, ean13):
        return textbooks
    raise NotFoundError(f"No textbook has the ISBN {ean13}.")


@router.get("/textbooks/{textbookId}", responses=describe_errors(NotFoundError))
def get_textbook(textbook_id: Annotated[str, Path(alias="textbookId")], session: DatabaseSession) -> Textbook:
    return service.get_textbook(session, textbook_id)


@router.get("/lessons", responses=describe_errors(NotFoundError))
def list_lessons(
    textbook_id: Annotated[str, Query(alias="textbookId")], session: DatabaseSession
) -> list[Lesson]:
    return service.list_lessons(session, textbook_id)


@router.get("/lessons/{lessonId}", responses=describe_errors(NotFoundError))
def get_lesson(lesson_id: Annotated[str, Path(alias="lessonId")], session: DatabaseSession) -> Lesson:
    return service.get_lesson(session, lesson_id)


@router.get("/cards", response_model=CardSet, responses=describe_errors(NotFoundError))
def get_card_set(
    lesson_id: Annotated[str, Query(alias="lessonId")], session: DatabaseSession, account: CurrentAccount
) -> Response:
    """Get a lesson's cards. If `mediaStatus` is pending or failed, call `POST /media/renders`."""
    card_set_json = service.get_card_set_json(session, lesson_id, has_access(session, account.id))
    return Response(card_set_json, media_type="application/json")
