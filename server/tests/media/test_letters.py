import string

from fastapi.testclient import TestClient

from tests.task_queue import TaskQueue


def test_first_request_renders_the_letter_names(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    assert subscribed_client.get("/media/letters").json() == {"mediaStatus": "pending", "letters": {}}

    task_queue.run_tasks()

    body = subscribed_client.get("/media/letters").json()
    assert body["mediaStatus"] == "ready"
    assert "".join(body["letters"]) == string.ascii_lowercase


def test_letter_names_require_a_subscription(signed_in_client: TestClient) -> None:
    assert signed_in_client.get("/media/letters").status_code == 403
