"""Records render work in the database and sends it to the workers."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass

from sqlalchemy import insert, or_, select
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.media.models import Render
from myna.media.tasks import enqueue_render
from myna.media.types import RenderStatus
from myna.worker import INTERACTIVE_QUEUE


@dataclass(frozen=True)
class RenderJob:
    kind: str
    """Selects the renderer in `myna.media.renderers`."""
    key: str
    """A hash of everything that affects the result, at most 64 characters, and unique across kinds."""
    topic: str | None
    """The event to publish when the render ends."""
    inputs: str
    """The renderer's argument, usually JSON."""


def request_renders(session: Session, jobs: Sequence[RenderJob], queue: str) -> RenderStatus:
    """Enqueue the jobs that are new or failed, and return "ready" if all of `jobs` already are.

    A job that waits in the bulk queue is also sent to the interactive one when `queue` asks for that.
    """
    statuses = get_render_statuses(session, [job.key for job in jobs])
    new_jobs = [job for job in jobs if job.key not in statuses]
    insert_renders(session, new_jobs, queue)
    for job in new_jobs:
        enqueue_render(session, job.key, queue)
    if unfinished_keys := [key for key, status in statuses.items() if status != "ready"]:
        for key in restart_renders(session, unfinished_keys, queue):
            enqueue_render(session, key, queue)
    return "pending" if new_jobs or unfinished_keys else "ready"


def get_render_statuses(session: Session, keys: Iterable[str]) -> dict[str, RenderStatus]:
    rows = session.execute(select(Render.key, Render.status).where(Render.key.in_(keys)))
    return dict(rows.all())


def insert_renders(session: Session, jobs: Sequence[RenderJob], queue: str) -> None:
    if not jobs:
        return
    state = {"queue": queue, "status": "pending", "attempt_count": 0, "enqueued_at": get_current_time()}
    # Sorted keys and IGNORE let concurrent requests for the same jobs both succeed.
    rows = [asdict(job) | state for job in sorted(jobs, key=lambda job: job.key)]
    session.connection().execute(insert(Render).prefix_with("IGNORE"), rows)


def restart_renders(session: Session, keys: Sequence[str], queue: str) -> list[str]:
    """Mark as pending in `queue` the renders that failed or need promotion to it, and return their keys."""
    conditions = [Render.status == "failed"]
    if queue == INTERACTIVE_QUEUE:
        conditions.append((Render.status == "pending") & (Render.queue != queue))
    query = select(Render).where(Render.key.in_(keys), or_(*conditions)).with_for_update(skip_locked=True)
    renders = session.scalars(query).all()
    now = get_current_time()
    for render in renders:
        render.status, render.queue, render.attempt_count, render.enqueued_at = "pending", queue, 0, now
    return [render.key for render in renders]
