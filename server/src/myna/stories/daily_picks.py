"""One story per child and local date. Picks are stored, so a content load cannot change today's.

A child goes through the stories in the order of their content hashes, which is pseudorandom and indexed.
"""

from datetime import date, timedelta

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.children.models import ChildProfile
from myna.stories.catalog import SUMMARIES, StoryNotFoundError
from myna.stories.models import DailyPickRecord, StoryRecord
from myna.stories.schemas import DailyPick, StorySummary
from myna.stories.types import StoryLevel

NO_REPEAT_PERIOD = timedelta(days=60)

_is_own_pick = DailyPickRecord.child_id == bindparam("child_id")
_own_picks = select(DailyPickRecord.story_id).where(_is_own_pick)
_suitable_stories = SUMMARIES.where(StoryRecord.level.in_(bindparam("levels")))
_latest_pick_hash = (
    select(StoryRecord.content_hash)
    .select_from(DailyPickRecord)
    .join(StoryRecord)
    .where(_is_own_pick, DailyPickRecord.local_date < bindparam("local_date"))
    .order_by(DailyPickRecord.local_date.desc())
    .limit(1)
    .scalar_subquery()
)
_last_pick_date = (
    select(func.max(DailyPickRecord.local_date))
    .where(_is_own_pick, DailyPickRecord.story_id == StoryRecord.id)
    .scalar_subquery()
)

_STORED_STORY = _suitable_stories.where(
    StoryRecord.id
    == _own_picks.where(DailyPickRecord.local_date == bindparam("local_date")).scalar_subquery()
)
_NEXT_STORY = (
    _suitable_stories.with_hint(StoryRecord, "FORCE INDEX (ix_stories_content_hash)")
    .where(
        StoryRecord.content_hash > func.coalesce(_latest_pick_hash, bindparam("initial_hash")),
        StoryRecord.id.not_in(_own_picks),
    )
    .order_by(StoryRecord.content_hash)
    .limit(1)
)
# NULL sorts first, so a story that was never picked precedes the least recent pick.
_LEAST_RECENT_STORY = _suitable_stories.order_by(_last_pick_date, StoryRecord.content_hash).limit(1)

_insert_pick = insert(DailyPickRecord)
_UPSERT_PICK = _insert_pick.on_duplicate_key_update(story_id=_insert_pick.inserted.story_id)
_DELETE_OLD_PICKS = delete(DailyPickRecord).where(
    _is_own_pick, DailyPickRecord.local_date < bindparam("oldest_date")
)


def get_daily_pick(session: Session, child: ChildProfile, local_date: date) -> DailyPick:
    """The caller holds the row lock of `child`, so two devices that ask at once agree on one pick.

    A stored pick is replaced if it has been retired, or if a change of grade has made it too hard.
    """
    connection = session.connection()
    pick = {"child_id": child.id, "local_date": local_date}
    parameters = {**pick, "levels": _get_levels(child.grade), "initial_hash": child.id.hex}
    story = connection.execute(_STORED_STORY, parameters).first()
    if story is None:
        # The second query sorts the library, but runs only at the end of a pass through it.
        story = (
            connection.execute(_NEXT_STORY, parameters).first()
            or connection.execute(_LEAST_RECENT_STORY, parameters).first()
        )
        if story is None:
            raise StoryNotFoundError(f"The library has no story for grade {child.grade}.")
        connection.execute(_UPSERT_PICK, {**pick, "story_id": story.id})
        # The deletion comes last, because even an old latest pick is the position in the order.
        connection.execute(_DELETE_OLD_PICKS, {**pick, "oldest_date": local_date - NO_REPEAT_PERIOD})
    return DailyPick(date=local_date, story=StorySummary.model_validate(story._asdict()))


def _get_levels(grade: int) -> list[StoryLevel]:
    if grade <= 3:
        return [StoryLevel.SHORT]
    if grade <= 5:
        return [StoryLevel.SHORT, StoryLevel.MEDIUM]
    return list(StoryLevel)
