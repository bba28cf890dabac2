"""One story per child and local date. Picks are stored, so a content load cannot change today's."""

from datetime import date, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.children.models import ChildProfile
from myna.stories.catalog import StoryNotFoundError, select_summaries
from myna.stories.models import DailyPickRecord, StoryRecord
from myna.stories.schemas import DailyPick, StorySummary
from myna.stories.types import StoryLevel

NO_REPEAT_PERIOD = timedelta(days=60)


def get_daily_pick(session: Session, child: ChildProfile, local_date: date) -> DailyPick:
    """The caller holds the row lock of `child`, so two devices that ask at once agree on one pick."""
    levels = _get_levels(child.grade)
    story = _find_stored_pick(session, child, local_date, levels)
    return DailyPick(date=local_date, story=story or _create_pick(session, child, local_date, levels))


def _get_levels(grade: int) -> list[StoryLevel]:
    if grade <= 3:
        return [StoryLevel.SHORT]
    if grade <= 5:
        return [StoryLevel.SHORT, StoryLevel.MEDIUM]
    return list(StoryLevel)


def _find_stored_pick(
    session: Session, child: ChildProfile, local_date: date, levels: list[StoryLevel]
) -> StorySummary | None:
    """Return the stored pick, unless it has been retired or a change of grade has made it too hard."""
    story_id = select(DailyPickRecord.story_id).filter_by(child_id=child.id, local_date=local_date)
    query = select_summaries().where(
        StoryRecord.id == story_id.scalar_subquery(), StoryRecord.level.in_(levels)
    )
    row = session.execute(query).first()
    return StorySummary.model_validate(row._asdict()) if row else None


def _create_pick(
    session: Session, child: ChildProfile, local_date: date, levels: list[StoryLevel]
) -> StorySummary:
    is_own_pick = DailyPickRecord.child_id == child.id
    session.execute(
        delete(DailyPickRecord).where(is_own_pick, DailyPickRecord.local_date < local_date - NO_REPEAT_PERIOD)
    )
    last_picks = (
        select(DailyPickRecord.story_id, func.max(DailyPickRecord.local_date).label("local_date"))
        .where(is_own_pick)
        .group_by(DailyPickRecord.story_id)
        .subquery()
    )
    # NULL sorts first, so a story that was never picked precedes the least recent pick.
    story_id = session.scalar(
        select(StoryRecord.id)
        .outerjoin(last_picks, last_picks.c.story_id == StoryRecord.id)
        .where(StoryRecord.retired_at.is_(None), StoryRecord.level.in_(levels))
        .order_by(last_picks.c.local_date, func.rand())
        .limit(1)
    )
    if story_id is None:
        raise StoryNotFoundError(f"The library has no story for grade {child.grade}.")
    statement = insert(DailyPickRecord).values(child_id=child.id, local_date=local_date, story_id=story_id)
    session.execute(statement.on_duplicate_key_update(story_id=story_id))
    row = session.execute(select_summaries().where(StoryRecord.id == story_id)).one()
    return StorySummary.model_validate(row._asdict())
