"""Failures of MySQL and Redis. `benchmarks.faults` tests the same outages with real processes."""

import socket
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect, status
from fastapi.testclient import TestClient
from sqlalchemy import exc, make_url, text
from structlog.testing import capture_logs

from myna import database
from myna.accounts import dependencies
from myna.database import REQUEST_TIMEOUT_SECONDS, create_database_engine, get_request_engine
from myna.events import routes as event_routes
from myna.settings import get_settings

LOST_CONNECTION = exc.OperationalError("SELECT 1", None, Exception(2013, "Lost connection"))


def fail_authentication(monkeypatch: pytest.MonkeyPatch, error: Exception) -> None:
    def raise_error(*arguments: object) -> None:
        raise error

    monkeypatch.setattr(dependencies, "authenticate_token", raise_error)
    monkeypatch.setattr(event_routes, "authenticate_token", raise_error)


@pytest.mark.parametrize(
    "error",
    [LOST_CONNECTION, exc.InterfaceError("SELECT 1", None, Exception(0, "")), exc.TimeoutError()],
    ids=["lost connection", "closed connection", "exhausted pool"],
)
def test_database_outage_answers_503(
    signed_in_client: TestClient, monkeypatch: pytest.MonkeyPatch, error: Exception
) -> None:
    fail_authentication(monkeypatch, error)

    response = signed_in_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_outage_log_omits_the_database_message(
    signed_in_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    cause = Exception(1292, "Incorrect value: 'parent@example.com'")
    fail_authentication(monkeypatch, exc.OperationalError("SELECT 1", None, cause))

    with capture_logs() as events:
        signed_in_client.get("/account")

    assert events[0]["event"] == "dependency_unavailable"
    assert "parent@example.com" not in str(events)


def test_websocket_asks_for_a_retry_during_a_database_outage(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    fail_authentication(monkeypatch, LOST_CONNECTION)

    with client, client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": uuid4().hex})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()

    assert disconnect.value.code == status.WS_1013_TRY_AGAIN_LATER


def test_database_that_never_answers_times_out(monkeypatch: pytest.MonkeyPatch) -> None:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = make_url(get_settings().database_url).set(host="127.0.0.1", port=listener.getsockname()[1])
        monkeypatch.setattr(get_settings(), "database_url", url.render_as_string())

        with pytest.raises(exc.OperationalError, match="timed out"):
            create_database_engine(timeout_seconds=0.05).connect()


@pytest.mark.usefixtures("migrated_database")
def test_request_stops_waiting_for_a_lock_before_its_connection_times_out() -> None:
    with get_request_engine().connect() as connection:
        assert connection.scalar(text("SELECT @@innodb_lock_wait_timeout")) < REQUEST_TIMEOUT_SECONDS


def test_wait_for_a_pooled_connection_times_out() -> None:
    """Uploads, sign-in codes and WebSockets open their own sessions, outside of the request queue."""
    assert get_request_engine().pool.timeout() == REQUEST_TIMEOUT_SECONDS


def test_request_that_queued_too_long_answers_503(
    signed_in_client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(database, "MAX_QUEUE_SECONDS", 0)

    response = signed_in_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
