"""Assembles a story from its text and whichever of its renders have finished, in one statement."""

from pydantic_core import to_json
from sqlalchemy import Boolean, LargeBinary, and_, bindparam, func
from sqlalchemy.orm import Session, aliased

from myna.media.models import Render
from myna.media.types import MediaStatus, RenderStatus, Voice
from myna.stories.catalog import SUMMARIES, StoryNotFoundError
from myna.stories.inputs import VideoResult
from myna.stories.models import StoryRecord
from myna.stories.schemas import StoryDetails

_female, _male, _clips, _video = (aliased(Render) for _ in range(4))
_has_access = bindparam("has_access", type_=Boolean)

# Without access no render is joined, so the row holds no media. The casts skip decoding the JSON.
_STORY = (
    SUMMARIES.add_columns(
        StoryRecord.source,
        StoryRecord.content_hash.label("content_version"),
        StoryRecord.editor_video_url,
        _female.status.label("female_render_status"),
        _female.result.cast(LargeBinary).label("female_result"),
        _male.status.label("male_render_status"),
        _male.result.cast(LargeBinary).label("male_result"),
        _clips.status.label("clips_render_status"),
        func.coalesce(_clips.result, StoryRecord.silent_clips).cast(LargeBinary).label("clips_result"),
        _video.status.label("video_render_status"),
        _video.result.label("video_result"),
    )
    .outerjoin(_female, and_(_has_access, _female.key == StoryRecord.female_narration_key))
    .outerjoin(_male, and_(_has_access, _male.key == StoryRecord.male_narration_key))
    .outerjoin(_clips, and_(_has_access, _clips.key == StoryRecord.clips_key))
    .outerjoin(_video, and_(_has_access, _video.key == StoryRecord.video_key))
    .where(StoryRecord.id == bindparam("story_id"))
)


def get_story_json(session: Session, story_id: str, has_access: bool) -> bytes:
    """Return a Story. Narrations and clips are most of its size, so their stored JSON is not parsed."""
    row = session.connection().execute(_STORY, {"story_id": story_id, "has_access": has_access}).first()
    if row is None:
        raise StoryNotFoundError
    details = StoryDetails(
        **row._asdict(),
        has_voice_choice=row.editor_video_url is None,
        media_status=_combine_statuses(has_access, row.female_render_status, row.male_render_status),
        clip_status=_combine_statuses(has_access, row.clips_render_status),
        video_status=_combine_statuses(
            has_access, "ready" if row.editor_video_url else row.video_render_status
        ),
    )
    video_urls = _get_video_urls(row.editor_video_url, row.video_result)
    male_json = _build_narration_json(row.male_result, video_urls.get("male"))
    female_json = _build_narration_json(row.female_result, video_urls.get("female"))
    narrations_json = b'{"narrations":{"male":%b,"female":%b}}' % (male_json, female_json)
    return _merge_json_objects(to_json(details, by_alias=True), narrations_json, row.clips_result)


def _combine_statuses(has_access: bool, *statuses: RenderStatus | None) -> MediaStatus:
    """A status is None if its render was never requested."""
    if not has_access:
        return "locked"
    if "failed" in statuses:
        return "failed"
    return "ready" if set(statuses) == {"ready"} else "pending"


def _get_video_urls(editor_video_url: str | None, video_result: str | None) -> dict[Voice, str]:
    if editor_video_url:
        return {"male": editor_video_url, "female": editor_video_url}
    return VideoResult.model_validate_json(video_result).urls if video_result else {}


def _build_narration_json(result: bytes | None, video_url: str | None) -> bytes:
    return _merge_json_objects(result, to_json({"videoUrl": video_url})) if result else b"null"


def _merge_json_objects(*objects: bytes) -> bytes:
    """The objects must be non-empty, without outer whitespace, and have no key in common."""
    return b"{%b}" % b",".join(document[1:-1] for document in objects)
