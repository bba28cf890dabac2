"""The Celery application: `celery -A myna.worker worker --queues interactive` (or `bulk`), and `beat`."""

import time
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from typing import Any, ParamSpec

import structlog
from celery import Celery, Task
from celery.signals import setup_logging
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from myna.database import open_session, run_after_commit
from myna.operations.logs import configure_logging
from myna.redis_client import build_redis_key
from myna.settings import get_settings

# Work that a user is waiting for. Separate workers serve the queues, so it never waits behind bulk work.
INTERACTIVE_QUEUE = "interactive"
BULK_QUEUE = "bulk"
# Short enough that an image set whose worker died finishes within its 90 s timeout.
REQUEUE_INTERVAL = timedelta(seconds=30)
BROKER_RETRY_DELAY_SECONDS = 5

Parameters = ParamSpec("Parameters")
RequeueHandler = Callable[[Session], None]

logger = structlog.get_logger()
beat_schedule: dict[str, dict[str, Any]] = {}
requeue_handlers: list[RequeueHandler] = []


def build_configuration() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_connection_retry_on_startup": True,
        "broker_transport_options": {
            "global_keyprefix": build_redis_key("celery:"),
            "socket_timeout": 5,
            "socket_connect_timeout": 1,
        },
        "task_publish_retry": False,
        "task_default_queue": INTERACTIVE_QUEUE,
        "task_routes": {"myna.media.tasks.run_bulk_render": {"queue": BULK_QUEUE}},
        "task_acks_late": True,
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        "beat_schedule": beat_schedule,
    }


celery_app = Celery(
    "myna",
    include=[
        "myna.accounts.tasks",
        "myna.image_sets.tasks",
        "myna.media.tasks",
        "myna.progress.tasks",
        "myna.subscriptions.tasks",
    ],
)
# A callable defers reading the settings, so that importing a task module needs no environment.
celery_app.add_defaults(build_configuration)


@setup_logging.connect
def configure_worker_logging(**signal_arguments: object) -> None:
    configure_logging()


class TaskSender:
    """A circuit breaker. While Redis is unresponsive, each attempt blocks a request for seconds."""

    def __init__(self) -> None:
        self._next_attempt_time = 0.0

    def send_task(
        self, task: "Task[Parameters, Any]", *args: Parameters.args, **kwargs: Parameters.kwargs
    ) -> None:
        if time.monotonic() < self._next_attempt_time:
            logger.warning("task_not_enqueued", task=task.name)
            return
        try:
            task.delay(*args, **kwargs)
        except OperationalError as error:
            self._next_attempt_time = time.monotonic() + BROKER_RETRY_DELAY_SECONDS
            logger.warning("task_not_enqueued", task=task.name, error=str(error))


task_sender = TaskSender()


def enqueue_after_commit(
    session: Session, task: "Task[Parameters, Any]", *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Send `task` to its queue after `session` commits.

    A broker failure is only logged: the committed row records the pending work, and the domain's
    requeue handler sends the task again.
    """
    run_after_commit(session, partial(task_sender.send_task, task, *args, **kwargs))


def register_periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Return a decorator that makes Celery beat run a short function every `interval`."""

    def register(function: Callable[[], None]) -> Callable[[], None]:
        name = f"{function.__module__}.{function.__name__}"
        celery_app.task(name=name)(function)
        beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        return function

    return register


def register_requeue_handler(handler: RequeueHandler) -> RequeueHandler:
    """Register a function that enqueues a domain's stale pending rows; it runs every `REQUEUE_INTERVAL`."""
    requeue_handlers.append(handler)
    return handler


@register_periodic_task(REQUEUE_INTERVAL)
def requeue_pending_work() -> None:
    """Recover work that a worker crash or a Redis outage left pending."""
    for handler in requeue_handlers:
        try:
            with open_session() as session:
                handler(session)
        except Exception:
            logger.exception("requeue_handler_failed", handler=handler.__name__)
