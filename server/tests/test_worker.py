from unittest.mock import Mock
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from myna import worker
from myna.database import open_session
from myna.subscriptions.tasks import verify_receipt
from tests.task_queue import TaskQueue


def test_task_is_sent_only_after_the_commit(task_queue: TaskQueue) -> None:
    with open_session() as session:
        worker.enqueue_after_commit(session, verify_receipt, str(uuid4()))
        assert task_queue.discard_tasks() == []

    assert task_queue.discard_tasks() == [verify_receipt.name]


def test_failed_transaction_sends_no_task(task_queue: TaskQueue) -> None:
    def enqueue_and_fail() -> None:
        with open_session() as session:
            worker.enqueue_after_commit(session, verify_receipt, str(uuid4()))
            raise RuntimeError

    with pytest.raises(RuntimeError):
        enqueue_and_fail()

    assert task_queue.discard_tasks() == []


@pytest.fixture
def failing_delay(monkeypatch: pytest.MonkeyPatch) -> Mock:
    delay = Mock(side_effect=OperationalError)
    monkeypatch.setattr(verify_receipt, "delay", delay)
    monkeypatch.setattr(worker, "task_sender", worker.TaskSender())
    return delay


@pytest.mark.usefixtures("database")
def test_unavailable_broker_is_tried_once_for_several_tasks(failing_delay: Mock) -> None:
    with open_session() as session:
        for _ in range(3):
            worker.enqueue_after_commit(session, verify_receipt, str(uuid4()))

    assert failing_delay.call_count == 1


@pytest.mark.usefixtures("failing_delay")
def test_broker_outage_does_not_fail_the_request(signed_in_client: TestClient) -> None:
    assert signed_in_client.post("/subscription/receipts", json={"receipt": "a"}).status_code == 202


@pytest.mark.usefixtures("database")
def test_failing_requeue_handler_does_not_stop_the_others(monkeypatch: pytest.MonkeyPatch) -> None:
    sessions: list[Session] = []

    def raise_error(session: Session) -> None:
        raise RuntimeError

    monkeypatch.setattr(worker, "requeue_handlers", [raise_error, sessions.append])

    worker.requeue_pending_work()

    assert len(sessions) == 1
