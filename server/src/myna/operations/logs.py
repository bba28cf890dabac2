"""One JSON object per log line, on standard error."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from myna.settings import get_settings


def describe_exception(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the type and the stack. An exception's message can quote user data."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info and sys.exception()
    if error:
        frames = traceback.extract_tb(error.__traceback__)
        event["error_type"] = type(error).__name__
        event["stack"] = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames]
    return event


def redact_task_failure(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace the text of Celery's record of a failed task, which quotes the exception's message."""
    record = event["_record"]
    task_details = getattr(record, "data", {}) if record.name == "celery.app.trace" else {}
    if "exc" in task_details:
        event.update(event="task_failed", task=task_details["name"])
    return event


def configure_logging() -> None:
    """Send structlog's and the standard library's records through one JSON formatter."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        logger_factory=lambda *args: structlog.WriteLogger(sys.stderr),
        wrapper_class=structlog.make_filtering_bound_logger(get_settings().log_level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*processors, redact_task_failure],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    # Uvicorn's access and WebSocket lines hold client addresses and signed URLs.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)
    logging.getLogger("uvicorn").handlers = [handler]
