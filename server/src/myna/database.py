"""The engine, the declarative base and the unit of work: one transaction per request, task or command."""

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

from myna.settings import get_settings

POOL_SIZE = 15
# Connections for work that opens its own session while requests occupy the pool.
POOL_OVERFLOW = 10
# Longer than InnoDB's 50 s lock wait. Without it, a server that vanishes blocks a process indefinitely.
SOCKET_TIMEOUT_SECONDS = 60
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


def create_database_engine(socket_timeout_seconds: float | None) -> Engine:
    return create_engine(
        get_settings().database_url,
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "init_command": "SET time_zone = '+00:00'",
            "read_timeout": socket_timeout_seconds,
            "write_timeout": socket_timeout_seconds,
        },
    )


@cache
def get_engine() -> Engine:
    return create_database_engine(SOCKET_TIMEOUT_SECONDS)


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits on success, then runs its `run_after_commit` callbacks."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        commit_session(session)


def commit_session(session: Session) -> None:
    session.commit()
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once `open_session` has committed `session`; an exception discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def get_session() -> Iterator[Session]:
    with open_session() as session:
        yield session


# `scope` commits before the response is sent. `max_concurrency` keeps requests that wait for a
# connection from occupying the threads that the connections' holders need in order to finish.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)]
