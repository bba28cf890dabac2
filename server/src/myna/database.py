"""The engine, the declarative base and the unit of work: one transaction per request, task or command."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, ClassVar
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Dialect, Engine, MetaData, TypeDecorator, Uuid, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Session

from myna.errors import ServiceUnavailableError
from myna.settings import get_settings

POOL_SIZE = 15
# Connections for work that opens its own session while requests occupy the pool.
POOL_OVERFLOW = 10
# Without a timeout, a server that vanishes blocks a process indefinitely.
TASK_TIMEOUT_SECONDS = 60
# The app abandons a request after 15 s. While MySQL is unresponsive, a request lasts at most two timeouts
# (the ping of a pooled connection, then a new connection), or its time in the queue and one timeout.
REQUEST_TIMEOUT_SECONDS = 5
MAX_QUEUE_SECONDS = 7
AFTER_COMMIT_KEY = "after_commit_callbacks"


def get_current_time() -> datetime:
    return datetime.now(UTC)


class UtcDateTime(TypeDecorator[datetime]):
    """A timezone-aware datetime stored as UTC, because MySQL's DATETIME drops offsets without converting."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"UtcDateTime requires a timezone-aware value, got {value!r}")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: UtcDateTime, UUID: Uuid(native_uuid=False)}


def create_database_engine(timeout_seconds: float | None) -> Engine:
    """`timeout_seconds` limits each wait for the pool, each connection attempt and each statement."""
    connect_args: dict[str, object] = {"charset": "utf8mb4"}
    variables = "time_zone = '+00:00'"
    if timeout_seconds is not None:
        connect_args |= dict.fromkeys(("connect_timeout", "read_timeout", "write_timeout"), timeout_seconds)
        # MySQL keeps the locks of a waiting transaction after its client has timed out, so it gives up first.
        variables += f", innodb_lock_wait_timeout = {max(1, int(timeout_seconds) - 1)}"
    return create_engine(
        get_settings().database_url,
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=timeout_seconds,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={**connect_args, "init_command": f"SET {variables}"},
    )


@cache
def get_engine() -> Engine:
    """Return the engine of tasks and commands."""
    return create_database_engine(TASK_TIMEOUT_SECONDS)


@cache
def get_request_engine() -> Engine:
    return create_database_engine(REQUEST_TIMEOUT_SECONDS)


@contextmanager
def open_session(engine: Engine | None = None) -> Iterator[Session]:
    """Yield a session that commits on success, then runs its `run_after_commit` callbacks."""
    with Session(engine or get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()
        for callback in session.info.pop(AFTER_COMMIT_KEY, []):
            callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once `open_session` has committed `session`; an exception discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


async def get_arrival_time() -> float:
    return time.monotonic()


def get_session(arrival_time: Annotated[float, Depends(get_arrival_time)]) -> Iterator[Session]:
    """`arrival_time` is resolved before the request queues for `max_concurrency`."""
    if time.monotonic() - arrival_time > MAX_QUEUE_SECONDS:
        raise ServiceUnavailableError(f"No database connection was free within {MAX_QUEUE_SECONDS} s.")
    with open_session(get_request_engine()) as session:
        yield session


# `scope` commits before the response is sent. `max_concurrency` keeps requests that wait for a
# connection from occupying the threads that the connections' holders need in order to finish.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)]
