"""Fixtures on real MySQL and Redis. Each pytest process has its own database and Redis key prefix."""

import os
import secrets
import shutil
import tempfile
from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.children.models import ChildProfile
from myna.database import get_engine
from myna.main import create_app
from myna.migrations.commands import create_database, upgrade_database
from myna.models import metadata
from myna.redis_client import build_redis_key, get_redis
from myna.settings import get_settings
from tests.accounts.mailbox import Mailbox, serve_mailbox
from tests.addresses import get_database_url, get_redis_url
from tests.factories import create_account, create_child, create_purchase, create_signed_in_client
from tests.sample_content import SampleContent
from tests.task_queue import TaskQueue


def pytest_configure(config: pytest.Config) -> None:
    name = f"myna_test_{uuid4().hex[:12]}"
    media_directory = tempfile.mkdtemp(prefix=name)
    config.add_cleanup(lambda: shutil.rmtree(media_directory, ignore_errors=True))
    os.environ.update(
        MYNA_DATABASE_URL=get_database_url(name).render_as_string(hide_password=False),
        MYNA_REDIS_URL=get_redis_url(),
        MYNA_REDIS_PREFIX=name,
        MYNA_SECRET_KEY=secrets.token_hex(32),
        MYNA_MEDIA_DIRECTORY=media_directory,
    )


@pytest.fixture(scope="session")
def migrated_database() -> Iterator[None]:
    create_database()
    try:
        upgrade_database()
        yield
    finally:
        with get_engine().begin() as connection:
            connection.execute(text(f"DROP DATABASE `{get_engine().url.database}`"))


@pytest.fixture
def database(migrated_database: None) -> Iterator[None]:
    """Empty tables and no Redis keys. Tests commit for real, so both are cleared afterwards."""
    yield
    with get_engine().begin() as connection:
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
        for table in metadata.tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET FOREIGN_KEY_CHECKS = 1"))
    for key in get_redis().scan_iter(build_redis_key("*"), count=1000):
        get_redis().delete(key)


@pytest.fixture
def session(database: None) -> Iterator[Session]:
    """A session apart from the API's. Requests see its changes after `commit`."""
    with Session(get_engine()) as session:
        yield session


@pytest.fixture(scope="session")
def app() -> FastAPI:
    return create_app()


@pytest.fixture
def client(app: FastAPI, database: None) -> TestClient:
    """A client without a token. A WebSocket test enters it with `with`, which runs the lifespan."""
    return TestClient(app)


@pytest.fixture
def account(session: Session) -> Account:
    return create_account(session)


@pytest.fixture
def child(session: Session, account: Account) -> ChildProfile:
    return create_child(session, account)


@pytest.fixture
def signed_in_client(app: FastAPI, session: Session, account: Account) -> TestClient:
    """A client of `account`, which has no subscription unless the test also uses `subscribed_client`."""
    return create_signed_in_client(app, session, account)


@pytest.fixture
def subscribed_client(app: FastAPI, session: Session, account: Account) -> TestClient:
    """A client of `account`, with an active subscription."""
    create_purchase(session, account)
    return create_signed_in_client(app, session, account)


@pytest.fixture
def other_client(app: FastAPI, session: Session) -> TestClient:
    """A client of a second account, which has no subscription."""
    return create_signed_in_client(app, session, create_account(session))


@pytest.fixture
def task_queue(database: None) -> TaskQueue:
    return TaskQueue()


@pytest.fixture
def sample_content(tmp_path: Path) -> SampleContent:
    return SampleContent(tmp_path / "content")


@pytest.fixture
def mailbox(monkeypatch: pytest.MonkeyPatch) -> Iterator[Mailbox]:
    with serve_mailbox() as mailbox:
        monkeypatch.setattr(get_settings(), "smtp_host", "127.0.0.1")
        monkeypatch.setattr(get_settings(), "smtp_port", mailbox.port)
        monkeypatch.setattr(get_settings(), "smtp_security", "none")
        yield mailbox
