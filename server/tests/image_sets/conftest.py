import pytest
from fastapi.testclient import TestClient

from tests.image_sets.uploads import Upload, create_photo, upload_photos
from tests.task_queue import TaskQueue


@pytest.fixture
def pending_upload(subscribed_client: TestClient) -> Upload:
    return upload_photos(subscribed_client, create_photo("apple"))


@pytest.fixture
def ready_upload(pending_upload: Upload, task_queue: TaskQueue) -> Upload:
    """A set with the one word card "apple", and its audio."""
    task_queue.run_tasks()
    return pending_upload
