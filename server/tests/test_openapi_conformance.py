"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI document."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pytest
import schemathesis
from fastapi import FastAPI
from fastapi.testclient import TestClient
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import APIOperation, Case, GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.python.asgi import ASGIClient, get_client
from schemathesis.specs.openapi.checks import response_schema_conformance

from myna.accounts.settings import get_account_settings
from myna.children.models import ChildProfile
from myna.passkeys.settings import get_passkey_settings
from tests.accounts.mailbox import Mailbox
from tests.image_sets.uploads import create_photo, upload_photos
from tests.passkeys.authenticator import RP_ID
from tests.sample_content import ISBN, SampleContent
from tests.stories.library import StoryLibrary, create_story
from tests.task_queue import TaskQueue

EXAMPLE_COUNT = 20
OPENAPI = json.loads((Path(__file__).parents[1] / "openapi.json").read_bytes())
# Requests keep their token, since `test_access_control` covers those without one.
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_dict(OPENAPI, config=CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CONTENT_TAGS = {"library", "media", "stories"}


@pytest.fixture(params=OPERATIONS, ids=lambda operation: operation.definition.raw["operationId"])
def operation(request: pytest.FixtureRequest) -> Any:
    return request.param


@pytest.fixture
def known_values(
    operation: APIOperation,
    subscribed_client: TestClient,
    child: ChildProfile,
    sample_content: SampleContent,
    task_queue: TaskQueue,
) -> dict[str, str]:
    """Create what `operation` reads, and return the parameter values that name it."""
    values = {"childId": str(child.id)}
    if CONTENT_TAGS & set(operation.tags):
        StoryLibrary(sample_content.directory).write_book(create_story("fox"))
        sample_content.load()
        values |= {"publisherId": "oak", "textbookId": "oak-3a", "lessonId": "hello", "ean13": ISBN}
        values |= {"bookId": "animals", "storyId": "fox"}
    if "{imageSetId}" in operation.path:
        upload = upload_photos(subscribed_client, create_photo("apple"))
        task_queue.run_tasks()
        values |= {"imageSetId": upload.id, "X-Image-Set-Secret": upload.secret}
    return values


@pytest.fixture
def api_client(app: FastAPI, mailbox: Mailbox, monkeypatch: pytest.MonkeyPatch) -> Iterator[ASGIClient]:
    monkeypatch.setattr(get_passkey_settings(), "rp_id", RP_ID)
    monkeypatch.setattr(get_account_settings(), "feedback_limit_per_account", "1000 per hour")
    with get_client(app) as client:
        yield client


def substitute_values(case: Case, values: dict[str, str]) -> None:
    """A generated id names nothing, so without this most requests would end at 404."""
    for container in (case.path_parameters, case.query, case.headers, case.body):
        for name in values:
            if hasattr(container, "keys") and name in container:
                container[name] = values[name]


def test_operation_has_no_server_error_or_schema_mismatch(
    operation: APIOperation,
    known_values: dict[str, str],
    app: FastAPI,
    api_client: ASGIClient,
    subscribed_client: TestClient,
) -> None:
    @settings(
        derandomize=True,
        database=None,
        deadline=None,
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(map(operation.as_strategy, GenerationMode)), st.booleans())
    def send_request(case: Case, keeps_generated_ids: bool) -> None:
        if not keeps_generated_ids:
            substitute_values(case, known_values)
        headers = {"Authorization": subscribed_client.headers["Authorization"]}
        response = case.call(app=app, session=api_client, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    send_request()
