from datetime import timedelta
from functools import partial

import structlog
from celery.signals import worker_init
from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from myna.database import get_current_time, open_session, run_after_commit
from myna.events import publish_event
from myna.media.models import Render
from myna.media.storage import get_storage
from myna.worker import (
    BULK_QUEUE,
    INTERACTIVE_QUEUE,
    celery_app,
    enqueue_after_commit,
    register_requeue_handler,
)

MAX_ATTEMPT_COUNT = 3
REQUEUE_BATCH_SIZE = 500
# How long a render may wait in each queue before its task is presumed lost.
REQUEUE_DELAYS = {INTERACTIVE_QUEUE: timedelta(seconds=30), BULK_QUEUE: timedelta(minutes=5)}

logger = structlog.get_logger()


@worker_init.connect
def preload_renderers(**signal_arguments: object) -> None:
    """Load the libraries, the dictionary and the voices before the pool forks, so no first render waits."""
    from myna.media.renderers import warm_up_renderers

    warm_up_renderers()


@celery_app.task
def run_interactive_render(key: str) -> None:
    run_render(key)


@celery_app.task
def run_bulk_render(key: str) -> None:
    """`task_routes` in `myna.worker` sends this task to the bulk queue."""
    run_render(key)


def enqueue_render(session: Session, key: str, queue: str) -> None:
    enqueue_after_commit(session, run_bulk_render if queue == BULK_QUEUE else run_interactive_render, key)


def run_render(key: str) -> None:
    """Render `key`, unless it is finished or another process is rendering it."""
    # The attempt is committed first, so inputs that kill the process are not retried forever.
    with open_session() as session:
        if (render := _lock_pending_render(session, key)) is None:
            return
        render.attempt_count += 1

    with open_session() as session:
        if (render := _lock_pending_render(session, key)) is None:
            return
        render.result = _run_renderer(render)
        render.status = "failed" if render.result is None else "ready"
        if render.topic:
            run_after_commit(session, partial(publish_event, render.topic))


@register_requeue_handler
def requeue_pending_renders(session: Session) -> None:
    now = get_current_time()
    conditions = [
        and_(Render.queue == queue, Render.enqueued_at <= now - delay)
        for queue, delay in REQUEUE_DELAYS.items()
    ]
    query = select(Render).where(Render.status == "pending", or_(*conditions)).order_by(Render.enqueued_at)
    for render in session.scalars(query.limit(REQUEUE_BATCH_SIZE).with_for_update(skip_locked=True)):
        render.enqueued_at = now
        enqueue_render(session, render.key, render.queue)


def _lock_pending_render(session: Session, key: str) -> Render | None:
    render = session.get(Render, key, with_for_update={"skip_locked": True})
    return render if render and render.status == "pending" else None


def _run_renderer(render: Render) -> str | None:
    """Return the renderer's result, or None if it fails."""
    # The renderers import speech and video libraries, which the API process does not need.
    from myna.media.renderers import RENDERERS

    if render.attempt_count > MAX_ATTEMPT_COUNT:
        logger.error("render_abandoned", kind=render.kind, key=render.key)
        return None
    inputs = render.inputs
    try:
        return RENDERERS[render.kind](inputs, get_storage())
    except Exception:
        logger.exception("render_failed", kind=render.kind, key=render.key)
        return None
