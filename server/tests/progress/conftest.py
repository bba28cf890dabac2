import pytest
from fastapi.testclient import TestClient

from myna.children.models import ChildProfile
from tests.progress.devices import Device


@pytest.fixture
def phone(signed_in_client: TestClient, child: ChildProfile) -> Device:
    return Device(signed_in_client, child.id)


@pytest.fixture
def tablet(signed_in_client: TestClient, child: ChildProfile) -> Device:
    return Device(signed_in_client, child.id)
