"""Assembles a story from its text and whichever of its renders have finished."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.library.schemas import Sentence, Token
from myna.media.models import Render
from myna.media.renders import RenderJob
from myna.media.types import MediaStatus, RenderStatus, Voice
from myna.speech.text import split_tokens, strip_overrides
from myna.stories.catalog import StoryNotFoundError, select_summaries
from myna.stories.images import get_image_url
from myna.stories.inputs import ClipsResult, SceneInputs, StoryInputs, VideoResult
from myna.stories.jobs import StoryJobs, create_story_jobs
from myna.stories.models import StoryRecord
from myna.stories.schemas import Narration, Narrations, Story, StoryScene


class _Renders:
    """The state of a story's render jobs, as an account with or without a subscription may see it."""

    def __init__(self, session: Session, jobs: StoryJobs, has_access: bool) -> None:
        self._has_access = has_access
        self._statuses: dict[str, RenderStatus] = {}
        self._results: dict[str, str | None] = {}
        if has_access:
            keys = [job.key for job in jobs.audio_jobs + jobs.video_jobs]
            query = select(Render.key, Render.status, Render.result).where(Render.key.in_(keys))
            for key, status, result in session.execute(query):
                self._statuses[key], self._results[key] = status, result

    def get_result(self, job: RenderJob | None) -> str | None:
        return self._results.get(job.key) if job else None

    def get_status(self, jobs: Sequence[RenderJob]) -> MediaStatus:
        if not self._has_access:
            return "locked"
        statuses = {self._statuses.get(job.key, "pending") for job in jobs}
        if "failed" in statuses:
            return "failed"
        return "pending" if "pending" in statuses else "ready"


def get_story_json(session: Session, story_id: str, has_access: bool) -> str:
    """Return a Story. Its clips are most of its size, so their stored JSON is included without parsing."""
    columns = (
        StoryRecord.source,
        StoryRecord.render_inputs,
        StoryRecord.content_hash.label("content_version"),
    )
    row = session.execute(select_summaries().add_columns(*columns).where(StoryRecord.id == story_id)).first()
    if row is None:
        raise StoryNotFoundError
    inputs = StoryInputs.model_validate_json(row.render_inputs)
    jobs = create_story_jobs(row.id, inputs)
    renders = _Renders(session, jobs, has_access)

    clips_json = renders.get_result(jobs.clips) or _build_silent_clips(inputs).model_dump_json(by_alias=True)
    video_urls = _get_video_urls(inputs, renders.get_result(jobs.video))
    story = Story(
        **row._asdict(),
        scenes=[],
        words=[],
        narrations=Narrations(
            male=_parse_narration(renders.get_result(jobs.male_narration), video_urls.get("male")),
            female=_parse_narration(renders.get_result(jobs.female_narration), video_urls.get("female")),
        ),
        has_voice_choice=inputs.editor_video_url is None,
        media_status=renders.get_status([jobs.female_narration, jobs.male_narration]),
        clip_status=renders.get_status([jobs.clips]),
        video_status=renders.get_status(jobs.video_jobs),
    )
    story_json = story.model_dump_json(by_alias=True, exclude=set(ClipsResult.model_fields))
    return _merge_json_objects(story_json, clips_json)


def _merge_json_objects(left: str, right: str) -> str:
    """Both objects must be non-empty and have no key in common."""
    return f"{left.removesuffix('}')},{right.removeprefix('{')}"


def _get_video_urls(inputs: StoryInputs, video_result: str | None) -> dict[Voice, str]:
    if inputs.editor_video_url:
        return {"male": inputs.editor_video_url, "female": inputs.editor_video_url}
    return VideoResult.model_validate_json(video_result).urls if video_result else {}


def _parse_narration(result: str | None, video_url: str | None) -> Narration | None:
    if result is None:
        return None
    return Narration.model_validate_json(result).model_copy(update={"video_url": video_url})


def _build_silent_clips(inputs: StoryInputs) -> ClipsResult:
    return ClipsResult(scenes=[_build_silent_scene(scene) for scene in inputs.scenes], words=[])


def _build_silent_scene(scene: SceneInputs) -> StoryScene:
    sentences = [
        Sentence(
            text=strip_overrides(sentence.text),
            translation=sentence.translation,
            speaker=None,
            tokens=[Token(text=token.text, word_id=None) for token in split_tokens(sentence.text)],
            audio=None,
        )
        for sentence in scene.sentences
    ]
    return StoryScene(image_url=get_image_url(scene.image_id), sentences=sentences, audio=None)
