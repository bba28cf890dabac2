import json

from fastapi.testclient import TestClient

from tests.task_queue import TaskQueue

FAKE_RECEIPT = json.dumps(
    {
        "store": "fake",
        "transactionId": "1",
        "productId": "myna.yearly",
        "status": "active",
        "expiresAt": "2999-01-01T00:00:00Z",
    }
)


def test_production_worker_rejects_a_fake_receipt(
    signed_in_client: TestClient, task_queue: TaskQueue
) -> None:
    receipt_id = signed_in_client.post("/subscription/receipts", json={"receipt": FAKE_RECEIPT}).json()["id"]

    task_queue.run_tasks()

    assert signed_in_client.get(f"/subscription/receipts/{receipt_id}").json()["rejectionReason"] == "invalid"
    assert signed_in_client.get("/subscription").json()["status"] == "none"
