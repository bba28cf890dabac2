"""Renders media ahead of time in local processes, so no worker queue is involved."""

import multiprocessing
from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor

from rich.progress import Progress
from sqlalchemy.orm import Session

from myna.database import open_session
from myna.library.service import list_lesson_render_jobs
from myna.media.letters import create_letters_render_job
from myna.media.renders import RenderJob, get_render_statuses, insert_renders, restart_renders
from myna.media.tasks import run_render
from myna.media.types import RenderStatus
from myna.stories.jobs import list_story_render_jobs
from myna.worker import BULK_QUEUE


def list_render_jobs(session: Session) -> list[RenderJob]:
    return [create_letters_render_job(), *list_lesson_render_jobs(session), *list_story_render_jobs(session)]


def render_jobs(jobs: Sequence[RenderJob], process_count: int, progress: Progress) -> Counter[RenderStatus]:
    """Render the unfinished `jobs` and count the outcomes. "pending" ones are being rendered by a worker."""
    with open_session() as session:
        statuses = get_render_statuses(session, [job.key for job in jobs])
    unfinished_jobs = [job for job in jobs if statuses.get(job.key) != "ready"]
    # Flite keeps global state, so parallel renders need processes. Spawned ones share no connections.
    pool = ProcessPoolExecutor(process_count, mp_context=multiprocessing.get_context("spawn"))
    try:
        outcomes = pool.map(_render_job, unfinished_jobs)
        return Counter(progress.track(outcomes, total=len(unfinished_jobs), description="Rendering"))
    finally:
        pool.shutdown(cancel_futures=True)


def _render_job(job: RenderJob) -> RenderStatus:
    with open_session() as session:
        if get_render_statuses(session, [job.key]):
            restart_renders(session, [job.key], BULK_QUEUE)
        else:
            insert_renders(session, [job], BULK_QUEUE)
    run_render(job.key)
    with open_session() as session:
        return get_render_statuses(session, [job.key])[job.key]
