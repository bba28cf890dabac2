from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from typer.testing import CliRunner

from myna.cli import app


def send_feedback(client: TestClient, **fields: str) -> Response:
    defaults = {"id": str(uuid4()), "category": "idea", "message": "多一些故事 🦊", "appVersion": "0.1.0"}
    return client.post("/feedback", json=defaults | fields)


def run_list_command() -> str:
    return CliRunner().invoke(app, ["feedback", "list"], catch_exceptions=False).stdout


def test_list_command_prints_submitted_feedback(signed_in_client: TestClient) -> None:
    send_feedback(signed_in_client, replyEmail="reply@example.com")

    assert "idea  '0.1.0'  reply@example.com\n    多一些故事 🦊" in run_list_command()


def test_repeated_request_is_stored_once(signed_in_client: TestClient) -> None:
    feedback_id = str(uuid4())

    statuses = [send_feedback(signed_in_client, id=feedback_id).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert run_list_command().count("多一些故事") == 1


def test_list_command_escapes_terminal_sequences(signed_in_client: TestClient) -> None:
    send_feedback(signed_in_client, message="\x1b[2Jhello")

    assert r"\x1b[2Jhello" in run_list_command()


@pytest.mark.parametrize("fields", [{"message": " "}, {"message": "a" * 2001}, {"replyEmail": "invalid"}])
def test_invalid_feedback_is_rejected(signed_in_client: TestClient, fields: dict[str, str]) -> None:
    assert send_feedback(signed_in_client, **fields).status_code == 422


def test_feedback_is_rate_limited(signed_in_client: TestClient) -> None:
    assert [send_feedback(signed_in_client).status_code for _ in range(11)] == [204] * 10 + [429]
