from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from typing import Any

import pytest
import structlog
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.database import get_current_time
from myna.image_sets import tasks
from myna.image_sets.models import ImageSetRecord, PageRecord
from myna.library.card_sets import render_card_set
from myna.library.schemas import CardSet
from myna.operations.logs import configure_logging
from myna.settings import get_settings
from tests.image_sets.uploads import Upload, create_photo, upload_photos
from tests.task_queue import TaskQueue


def list_files(upload: Upload) -> list[Path]:
    return [path for path in get_settings().media_directory.rglob("*.*") if upload.id in str(path)]


def test_no_row_file_name_or_log_line_holds_the_account_or_the_secret(
    subscribed_client: TestClient,
    account: Account,
    session: Session,
    task_queue: TaskQueue,
    capsys: pytest.CaptureFixture[str],
) -> None:
    configure_logging()
    upload = upload_photos(subscribed_client, create_photo("apple"))
    task_queue.run_tasks()
    upload.get_body()
    structlog.reset_defaults()

    rows = [session.execute(select(model.__table__)).all() for model in (ImageSetRecord, PageRecord)]
    log = capsys.readouterr().err
    stored_text = f"{[tuple(row) for table in rows for row in table]} {list_files(upload)} {log}"
    assert not any(value in stored_text for value in (str(account.id), account.id.hex, upload.secret))
    assert upload.id not in log


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_wrong_secret_is_not_found(pending_upload: Upload, method: str) -> None:
    assert replace(pending_upload, secret="0" * 64).send(method).status_code == 404


def test_photo_url_needs_its_signature(pending_upload: Upload, client: TestClient) -> None:
    photo_url = pending_upload.get_body()["pages"][0]["photoUrl"]

    assert client.get(photo_url).status_code == 200
    assert client.get(f"{photo_url}0").status_code == 404


def test_photo_url_expires(pending_upload: Upload, client: TestClient) -> None:
    photo_url = pending_upload.get_body()["pages"][0]["photoUrl"]

    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        assert client.get(photo_url).status_code == 404


def test_deletion_removes_the_text_and_files_without_a_subscription(
    ready_upload: Upload, other_client: TestClient, session: Session
) -> None:
    assert replace(ready_upload, client=other_client).send("DELETE").status_code == 204

    assert list_files(ready_upload) == []
    assert session.scalars(select(PageRecord)).all() == []


def test_deletion_during_a_render_leaves_no_audio(
    pending_upload: Upload, task_queue: TaskQueue, monkeypatch: pytest.MonkeyPatch
) -> None:
    def delete_then_render(*arguments: Any) -> CardSet:
        pending_upload.send("DELETE")
        return render_card_set(*arguments)

    monkeypatch.setattr(tasks, "render_card_set", delete_then_render)

    task_queue.run_tasks()

    assert list_files(pending_upload) == []


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (30, False)])
def test_set_is_deleted_after_30_days(ready_upload: Upload, age_days: int, is_kept: bool) -> None:
    with time_machine.travel(get_current_time() + timedelta(days=age_days)):
        tasks.delete_expired_image_sets()
        tasks.delete_orphaned_files()

    assert (ready_upload.send("GET").status_code == 200) is is_kept
    assert bool(list_files(ready_upload)) is is_kept


def test_files_without_a_row_are_deleted(pending_upload: Upload, session: Session) -> None:
    session.execute(delete(ImageSetRecord))
    session.commit()

    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        tasks.delete_orphaned_files()

    assert list_files(pending_upload) == []
