"""One phone deletes a child while a request from another phone writes that child's rows."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event
from typing import Any

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.orm import Session

from myna.children.models import ChildProfile
from myna.database import get_engine

LOCKING_FRAGMENTS = ("FOR UPDATE", "INSERT", "UPDATE")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/progress/sync", {"cursor": 0, "operations": []}),
        ("PATCH", "/children/{child_id}", {"grade": 4}),
        ("GET", "/daily-pick?childId={child_id}&date=2027-01-10", {}),
    ],
    ids=["sync", "update", "daily pick"],
)
def test_request_that_waits_for_the_deletion_answers_404(
    signed_in_client: TestClient,
    session: Session,
    child: ChildProfile,
    method: str,
    path: str,
    body: dict[str, Any],
) -> None:
    child_id = str(child.id)
    session.delete(child)
    session.flush()
    is_waiting = Event()

    def detect_locking_statement(statement: str, **_: object) -> None:
        if any(fragment in statement for fragment in LOCKING_FRAGMENTS):
            is_waiting.set()

    event.listen(get_engine(), "before_cursor_execute", detect_locking_statement, named=True)
    with ThreadPoolExecutor() as executor:
        url, json = path.format(child_id=child_id), {**body, "childId": child_id}
        request = executor.submit(signed_in_client.request, method, url, json=json)
        is_waiting.wait(timeout=30)
        session.commit()
    event.remove(get_engine(), "before_cursor_execute", detect_locking_statement)

    assert request.result().json()["code"] == "child_not_found"
