"""The render jobs of a story."""

import hashlib
from dataclasses import dataclass

from pydantic import BaseModel
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from myna.media.renders import RenderJob, request_renders
from myna.media.types import RenderStatus
from myna.stories.catalog import StoryNotFoundError
from myna.stories.inputs import StoryInputs
from myna.stories.models import StoryRecord
from myna.worker import BULK_QUEUE, INTERACTIVE_QUEUE

NARRATION_RENDER_KIND = "story-narration"
CLIPS_RENDER_KIND = "story-clips"
VIDEO_RENDER_KIND = "story-video"


@dataclass(frozen=True)
class StoryJobs:
    female_narration: RenderJob
    male_narration: RenderJob
    clips: RenderJob
    video: RenderJob | None
    """None if an editor supplied the video."""

    @property
    def audio_jobs(self) -> list[RenderJob]:
        """In queue order: playback waits only for a narration."""
        return [self.female_narration, self.male_narration, self.clips]

    @property
    def video_jobs(self) -> list[RenderJob]:
        return [self.video] if self.video else []


def create_story_jobs(story_id: str, inputs: StoryInputs) -> StoryJobs:
    def create_job(kind: str, job_inputs: BaseModel) -> RenderJob:
        serialized_inputs = job_inputs.model_dump_json()
        key = hashlib.sha256(f"{kind}:{story_id}:{serialized_inputs}".encode()).hexdigest()
        return RenderJob(kind=kind, key=key, topic=f"story:{story_id}", inputs=serialized_inputs)

    return StoryJobs(
        create_job(NARRATION_RENDER_KIND, inputs.select_narration_inputs("female")),
        create_job(NARRATION_RENDER_KIND, inputs.select_narration_inputs("male")),
        create_job(CLIPS_RENDER_KIND, inputs),
        None if inputs.editor_video_url else create_job(VIDEO_RENDER_KIND, inputs.select_video_inputs()),
    )


def request_story_render(session: Session, story_id: str) -> RenderStatus:
    """Enqueue the story's missing or failed media, and return "ready" if all of it already is."""
    matching_jobs = _list_story_jobs(session, StoryRecord.id == story_id)
    if not matching_jobs:
        raise StoryNotFoundError
    [jobs] = matching_jobs
    audio_status = request_renders(session, jobs.audio_jobs, INTERACTIVE_QUEUE)
    video_status = request_renders(session, jobs.video_jobs, BULK_QUEUE)
    return "ready" if audio_status == video_status == "ready" else "pending"


def list_story_render_jobs(session: Session) -> list[RenderJob]:
    """Return the jobs of every story: all audio, then all video."""
    all_jobs = _list_story_jobs(session)
    audio_jobs = [job for jobs in all_jobs for job in jobs.audio_jobs]
    return audio_jobs + [job for jobs in all_jobs for job in jobs.video_jobs]


def _list_story_jobs(session: Session, *conditions: ColumnElement[bool]) -> list[StoryJobs]:
    rows = session.execute(
        select(StoryRecord.id, StoryRecord.render_inputs)
        .where(StoryRecord.retired_at.is_(None), *conditions)
        .order_by(StoryRecord.sort_key)
    )
    return [
        create_story_jobs(story_id, StoryInputs.model_validate_json(render_inputs))
        for story_id, render_inputs in rows
    ]
