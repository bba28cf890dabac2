from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any

import pytest
import time_machine
from fastapi.testclient import TestClient

from myna.database import get_current_time
from myna.subscriptions.schemas import SubscriptionStatus
from myna.subscriptions.service import compute_next_check_time
from myna.subscriptions.verifier import (
    CONFIGURATION_KEY,
    InvalidReceiptError,
    RejectingReceiptVerifier,
    StoreSubscription,
)
from myna.worker import celery_app, requeue_pending_work
from tests.task_queue import TaskQueue


@dataclass
class FakeStore:
    """A verifier whose receipts are transaction ids."""

    subscriptions: dict[str, StoreSubscription] = field(default_factory=dict)
    is_reachable: bool = True

    def set_subscription(self, receipt: str, status: str, remaining_days: int = 7) -> None:
        expires_at = get_current_time() + timedelta(days=remaining_days)
        self.subscriptions[receipt] = StoreSubscription(
            receipt, "yearly", SubscriptionStatus(status), expires_at
        )

    def verify_receipt(self, payload: str) -> StoreSubscription:
        if not self.is_reachable:
            raise ConnectionError
        if payload not in self.subscriptions:
            raise InvalidReceiptError
        return self.subscriptions[payload]


@pytest.fixture
def store(monkeypatch: pytest.MonkeyPatch) -> FakeStore:
    store = FakeStore()
    monkeypatch.setitem(celery_app.conf, CONFIGURATION_KEY, store)
    return store


def redeem_receipt(client: TestClient, task_queue: TaskQueue, receipt: str) -> Any:
    receipt_id = client.post("/subscription/receipts", json={"receipt": receipt}).json()["id"]
    task_queue.run_tasks()
    return client.get(f"/subscription/receipts/{receipt_id}").json()


def get_status_after_requeue(client: TestClient, task_queue: TaskQueue, elapsed_time: timedelta) -> Any:
    with time_machine.travel(get_current_time() + elapsed_time):
        requeue_pending_work()
        task_queue.run_tasks()
        return client.get("/subscription").json()["status"]


def test_new_account_has_no_subscription(signed_in_client: TestClient) -> None:
    assert signed_in_client.get("/subscription").json() == {
        "status": "none",
        "productId": None,
        "expiresAt": None,
        "isTrialEligible": True,
    }


@pytest.mark.parametrize("status", ["trial", "active", "grace", "expired"])
def test_verified_receipt_sets_the_status(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore, status: str
) -> None:
    store.set_subscription("a", status)

    assert redeem_receipt(signed_in_client, task_queue, "a")["status"] == "verified"
    assert signed_in_client.get("/subscription").json()["status"] == status


def test_receipt_serves_one_account(
    signed_in_client: TestClient, other_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("a", "active")
    redeem_receipt(signed_in_client, task_queue, "a")

    assert redeem_receipt(other_client, task_queue, "a")["rejectionReason"] == "used_by_another_account"
    assert other_client.get("/subscription").json()["status"] == "none"


def test_restoring_a_trial_is_not_a_second_trial(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("a", "trial")
    redeem_receipt(signed_in_client, task_queue, "a")

    assert redeem_receipt(signed_in_client, task_queue, "a")["status"] == "verified"


def test_account_gets_one_trial(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("a", "trial")
    store.set_subscription("b", "trial")
    redeem_receipt(signed_in_client, task_queue, "a")

    assert redeem_receipt(signed_in_client, task_queue, "b")["rejectionReason"] == "trial_already_used"
    assert signed_in_client.get("/subscription").json()["isTrialEligible"] is False


def test_expired_receipt_does_not_replace_an_active_one(
    subscribed_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("old", "expired", remaining_days=-1)

    redeem_receipt(subscribed_client, task_queue, "old")

    assert subscribed_client.get("/subscription").json()["status"] == "active"


def test_another_accounts_receipt_is_not_found(
    signed_in_client: TestClient, other_client: TestClient
) -> None:
    receipt_id = signed_in_client.post("/subscription/receipts", json={"receipt": "a"}).json()["id"]

    assert other_client.get(f"/subscription/receipts/{receipt_id}").status_code == 404


def test_lost_verification_is_requeued(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("a", "active")
    signed_in_client.post("/subscription/receipts", json={"receipt": "a"})
    task_queue.discard_tasks()

    assert get_status_after_requeue(signed_in_client, task_queue, timedelta(minutes=2)) == "active"


def test_verification_is_repeated_after_a_store_outage(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("a", "active")
    store.is_reachable = False
    with pytest.raises(ConnectionError):
        redeem_receipt(signed_in_client, task_queue, "a")
    store.is_reachable = True

    assert get_status_after_requeue(signed_in_client, task_queue, timedelta(minutes=2)) == "active"


@pytest.mark.parametrize(
    ("store_status", "remaining_days", "expected_status"),
    [("active", 372, "active"), ("grace", 23, "grace"), ("trial", 7, "expired")],
)
def test_purchase_is_checked_again_at_expiry(
    signed_in_client: TestClient,
    task_queue: TaskQueue,
    store: FakeStore,
    store_status: str,
    remaining_days: int,
    expected_status: str,
) -> None:
    store.set_subscription("a", "trial")
    redeem_receipt(signed_in_client, task_queue, "a")
    store.set_subscription("a", store_status, remaining_days)

    assert get_status_after_requeue(signed_in_client, task_queue, timedelta(days=7)) == expected_status


def test_refund_ends_access_within_a_day(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore
) -> None:
    store.set_subscription("a", "active", remaining_days=365)
    redeem_receipt(signed_in_client, task_queue, "a")
    store.subscriptions.clear()

    assert get_status_after_requeue(signed_in_client, task_queue, timedelta(days=1)) == "expired"


def test_worker_without_a_verifier_does_not_revoke_a_purchase(
    signed_in_client: TestClient, task_queue: TaskQueue, store: FakeStore, monkeypatch: pytest.MonkeyPatch
) -> None:
    store.set_subscription("a", "active", remaining_days=365)
    redeem_receipt(signed_in_client, task_queue, "a")
    monkeypatch.setitem(celery_app.conf, CONFIGURATION_KEY, RejectingReceiptVerifier())

    assert get_status_after_requeue(signed_in_client, task_queue, timedelta(days=1)) == "active"


@pytest.mark.parametrize(
    ("remaining_hours", "expected_delay_hours"),
    [(240, 24), (30, 6), (10, 1), (0.5, 0.5), (-1, 1), (-48, 24), (-24 * 61, None)],
)
def test_checks_are_most_frequent_around_expiry(
    remaining_hours: float, expected_delay_hours: float | None
) -> None:
    now = datetime(2027, 1, 10, tzinfo=UTC)
    expected_time = None if expected_delay_hours is None else now + timedelta(hours=expected_delay_hours)

    assert compute_next_check_time(now + timedelta(hours=remaining_hours), now) == expected_time
