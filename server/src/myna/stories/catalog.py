"""Lists of books and stories. A page is one index range scan, whatever the size of the library."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Select, and_, bindparam, select
from sqlalchemy.orm import Session, aliased

from myna.errors import NotFoundError
from myna.stories.models import StoryBookRecord, StoryRecord, StorySearchTerm
from myna.stories.schemas import StoryBook, StoryBookPage, StoryPage, StorySummary
from myna.stories.search import create_query_terms
from myna.stories.types import StoryLevel

_SUMMARY_COLUMNS = (
    StoryRecord.id,
    StoryRecord.book_id,
    StoryBookRecord.title.label("book_title"),
    StoryBookRecord.translation.label("book_translation"),
    StoryRecord.title,
    StoryRecord.translation,
    StoryRecord.level,
    StoryRecord.word_count,
    StoryRecord.image_url,
    StoryRecord.thumbnail_url,
    StoryRecord.sort_key,
)

_BOOKS = (
    select(
        StoryBookRecord.id,
        StoryBookRecord.title,
        StoryBookRecord.translation,
        StoryBookRecord.collection,
        StoryBookRecord.collection_title,
        StoryBookRecord.collection_translation,
        StoryBookRecord.cover_url,
        StoryBookRecord.sort_order,
        StoryBookRecord.short_story_count,
        StoryBookRecord.medium_story_count,
        StoryBookRecord.long_story_count,
    )
    .where(StoryBookRecord.retired_at.is_(None))
    .order_by(StoryBookRecord.sort_order)
)


class StoryNotFoundError(NotFoundError):
    code = "story_not_found"
    message = "The library has no such story."


def _join_books(query: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    # STRAIGHT_JOIN stops MySQL from starting at the small book table and then sorting every story.
    return (
        query.join(StoryBookRecord, StoryBookRecord.id == StoryRecord.book_id)
        .where(StoryRecord.retired_at.is_(None))
        .prefix_with("STRAIGHT_JOIN")
    )


# The StorySummary fields of every story that is not retired.
SUMMARIES = _join_books(select(*_SUMMARY_COLUMNS).select_from(StoryRecord))


def list_books(session: Session, cursor: int, limit: int) -> StoryBookPage:
    rows = session.execute(_BOOKS.where(StoryBookRecord.sort_order >= cursor).limit(limit + 1)).all()
    return StoryBookPage(
        items=[_build_book(row._asdict()) for row in rows[:limit]],
        next_cursor=rows[limit].sort_order if len(rows) > limit else None,
    )


def list_stories(
    session: Session,
    *,
    book_id: str | None,
    level: StoryLevel | None,
    search: str | None,
    ids: Sequence[str] | None,
    cursor: str | None,
    limit: int,
) -> StoryPage:
    terms = create_query_terms(search or "")
    if terms:
        query, sort_key = _build_search_query(len(terms)), StorySearchTerm.sort_key
    elif search and search.strip():
        return StoryPage(items=[], next_cursor=None)
    else:
        query, sort_key = SUMMARIES, StoryRecord.sort_key

    if book_id is not None:
        query = query.where(StoryRecord.book_id == book_id)
    if level is not None:
        query = query.where(StoryRecord.level == level)
    if ids is not None:
        query = query.where(StoryRecord.id.in_(ids))
    if cursor is not None:
        query = query.where(sort_key > cursor)
    parameters = {f"term_{index}": term for index, term in enumerate(terms)}
    rows = session.connection().execute(query.order_by(sort_key).limit(limit + 1), parameters).all()
    return StoryPage(
        items=[StorySummary.model_validate(row._asdict()) for row in rows[:limit]],
        next_cursor=rows[limit - 1].sort_key if len(rows) > limit else None,
    )


def _build_book(fields: dict[str, Any]) -> StoryBook:
    level_counts = {level: fields[f"{level}_story_count"] for level in StoryLevel}
    return StoryBook(**fields, level_counts=level_counts, story_count=sum(level_counts.values()))


@cache
def _build_search_query(term_count: int) -> Select[*tuple[Any, ...]]:
    """Return a query for the stories that have all of the parameters `term_0`, `term_1` and so on."""
    first = StorySearchTerm
    query = select(*_SUMMARY_COLUMNS).select_from(first).where(first.term == bindparam("term_0"))
    for index in range(1, term_count):
        other = aliased(StorySearchTerm)
        query = query.join(
            other, and_(other.term == bindparam(f"term_{index}"), other.sort_key == first.sort_key)
        )
    return _join_books(query.join(StoryRecord, StoryRecord.sort_key == first.sort_key))
