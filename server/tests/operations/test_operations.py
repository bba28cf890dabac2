import json
from unittest.mock import Mock

import pytest
import structlog
from fastapi.testclient import TestClient
from redis import ConnectionError as RedisConnectionError

from myna.operations.logs import configure_logging
from myna.redis_client import get_redis
from myna.worker import celery_app


@pytest.fixture(autouse=True)
def json_logging(database):
    configure_logging()
    yield
    structlog.reset_defaults()


def read_log_events(capsys):
    return [json.loads(line) for line in capsys.readouterr().err.splitlines()]


def test_liveness_needs_no_token(client):
    assert client.get("/health/live").status_code == 204


def test_readiness_succeeds_while_dependencies_answer(client):
    assert client.get("/health/ready").status_code == 204


def test_readiness_fails_while_redis_is_unreachable(client, monkeypatch):
    monkeypatch.setattr(get_redis(), "ping", Mock(side_effect=RedisConnectionError))

    assert client.get("/health/ready").status_code == 503


def test_request_log_has_the_response_request_id(client, capsys):
    response = client.get("/health/live")

    assert read_log_events(capsys)[-1]["request_id"] == response.headers["X-Request-ID"]


def test_unexpected_error_response_has_the_logged_request_id(app, monkeypatch, capsys):
    monkeypatch.setattr(get_redis(), "ping", Mock(side_effect=RuntimeError))

    response = TestClient(app, raise_server_exceptions=False).get("/health/ready")

    assert response.status_code == 500
    assert read_log_events(capsys)[-1]["request_id"] == response.headers["X-Request-ID"]


def test_request_log_omits_the_path_and_the_query(signed_in_client, capsys):
    signed_in_client.get("/lessons/private-path?text=private-query")

    log_text = capsys.readouterr().err
    assert "get_lesson" in log_text
    assert "private" not in log_text


def test_exception_log_omits_the_exception_message(capsys):
    try:
        raise ValueError("parent@example.com")
    except ValueError:
        structlog.get_logger().exception("task_failed")

    [event] = read_log_events(capsys)
    assert event["error_type"] == "ValueError"
    assert "parent@example.com" not in json.dumps(event)


def test_task_failure_log_omits_the_exception_message(capsys):
    @celery_app.task
    def raise_private_error():
        raise ValueError("parent@example.com")

    # The handler keeps the standard error stream that was current when it was created.
    configure_logging()
    raise_private_error.apply()

    [event] = read_log_events(capsys)
    assert event["error_type"] == "ValueError"
    assert "parent@example.com" not in json.dumps(event)
