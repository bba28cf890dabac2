import pytest
from fastapi.testclient import TestClient

from dev.server.fake_api.app import app as fake_app
from dev.server.fake_api.app import fake_api


def list_success_responses(api):
    return {
        (method, path, status): response.get("content", {}).get("application/json", {}).get("schema")
        for path, operations in api.openapi()["paths"].items()
        for method, operation in operations.items()
        for status, response in operation["responses"].items()
        if status.startswith("2")
    }


@pytest.fixture
def fake_client(database):
    client = TestClient(fake_app)
    yield client
    client.put("/switches", json={})


def test_every_fake_route_has_the_real_response_schema(app):
    fake_responses = list_success_responses(fake_api)
    real_responses = list_success_responses(app)

    assert fake_responses == {key: real_responses.get(key, "missing") for key in fake_responses}


@pytest.mark.parametrize("path", ["/cards", "/stories/any", "/image-sets/any"])
def test_fixtures_have_audio(fake_client, path):
    assert fake_client.get(path).json()["mediaStatus"] == "ready"


@pytest.mark.parametrize("status", [401, 403, 404, 422, 429, 500, 503])
def test_error_switch_sets_the_status(fake_client, status):
    fake_client.put("/switches", json={"errorStatus": status})

    assert fake_client.get("/publishers").status_code == status


def test_path_prefix_limits_the_switches(fake_client):
    fake_client.put("/switches", json={"errorStatus": 500, "pathPrefix": "/books"})

    assert fake_client.get("/publishers").status_code == 200
