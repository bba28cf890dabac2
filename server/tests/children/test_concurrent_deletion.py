"""One phone deletes a child or the account while a request from another phone writes its rows."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Event
from typing import Any

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import event
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.children.models import ChildProfile
from myna.database import Base, get_request_engine

LOCKING_FRAGMENTS = ("FOR UPDATE", "INSERT", "UPDATE")


def send_during_deletion(session: Session, row: Base, send_request: Callable[[], Response]) -> Response:
    """Commit the deletion of `row` once the request has passed authentication and needs a lock."""
    session.delete(row)
    session.flush()
    is_waiting = Event()

    def detect_locking_statement(statement: str, **_: object) -> None:
        if any(fragment in statement for fragment in LOCKING_FRAGMENTS):
            is_waiting.set()

    event.listen(get_request_engine(), "before_cursor_execute", detect_locking_statement, named=True)
    with ThreadPoolExecutor() as executor:
        request = executor.submit(send_request)
        is_waiting.wait(timeout=30)
        session.commit()
    event.remove(get_request_engine(), "before_cursor_execute", detect_locking_statement)
    return request.result()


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
    url, json = path.format(child_id=child.id), {**body, "childId": str(child.id)}

    response = send_during_deletion(session, child, lambda: signed_in_client.request(method, url, json=json))

    assert response.json()["code"] == "child_not_found"


@pytest.mark.parametrize(
    ("path", "body"),
    [("/children", {"nickname": "乐乐", "grade": 3}), ("/subscription/receipts", {"receipt": "a"})],
)
def test_request_that_waits_for_the_account_deletion_answers_401(
    signed_in_client: TestClient, session: Session, account: Account, path: str, body: dict[str, Any]
) -> None:
    response = send_during_deletion(session, account, lambda: signed_in_client.post(path, json=body))

    assert response.status_code == 401
