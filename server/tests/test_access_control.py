"""Walks every operation in OpenAPI, so that a new route is protected unless it is listed here."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from myna.children.models import ChildProfile
from myna.main import create_app

PUBLIC_OPERATION_IDS = {
    "request_code",
    "verify_code",
    "create_authentication_challenge",
    "verify_passkey",
    "get_passkey_challenge",
    "authorize_passkey",
    "exchange_passkey_code",
    "check_liveness",
    "check_readiness",
}
GATED_OPERATION_IDS = {
    "request_render",
    "get_letter_clips",
    "create_image_set",
    "get_image_set",
    "retry_image_set",
    "replace_image_set_cards",
}
# The other arguments of each operation that takes a child's id in its query or body.
CHILD_OPERATION_ARGUMENTS: dict[str, dict[str, Any]] = {
    "get_daily_pick": {"params": {"date": datetime.now(UTC).date().isoformat()}},
    "sync_progress": {"json": {"cursor": 0, "operations": []}},
    "update_child": {"json": {}},
}

OPENAPI = create_app().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict[str, Any]

    @property
    def id(self) -> str:
        return str(self.definition["operationId"])

    def takes_child_id(self) -> bool:
        names = [parameter["name"] for parameter in self.definition.get("parameters", [])]
        for content in self.definition.get("requestBody", {}).get("content", {}).values():
            schema_name = content["schema"].get("$ref", "").rpartition("/")[2]
            names += OPENAPI["components"]["schemas"].get(schema_name, {}).get("properties", {})
        return "childId" in names

    def send(self, client: TestClient, resource_id: str | None = None, **arguments: Any) -> Response:
        path = re.sub(r"\{\w+\}", resource_id or str(uuid4()), self.path)
        return client.request(self.method, path, **arguments)


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]


def list_operations_with_status(client: TestClient, status_code: int) -> set[str]:
    """Send each operation, except those that would end the client's session."""
    return {
        operation.id
        for operation in OPERATIONS
        if operation.id not in {"sign_out", "delete_account"} or "Authorization" not in client.headers
        if operation.send(client).status_code == status_code
    }


def test_only_public_operations_accept_a_request_without_a_token(client: TestClient) -> None:
    all_ids = {operation.id for operation in OPERATIONS}

    assert all_ids - list_operations_with_status(client, 401) == PUBLIC_OPERATION_IDS


def test_exactly_the_gated_operations_need_a_subscription(signed_in_client: TestClient) -> None:
    assert list_operations_with_status(signed_in_client, 403) == GATED_OPERATION_IDS


def test_subscriber_is_never_forbidden(subscribed_client: TestClient) -> None:
    assert list_operations_with_status(subscribed_client, 403) == set()


def test_gated_operations_publish_their_error() -> None:
    published_ids = {operation.id for operation in OPERATIONS if "403" in operation.definition["responses"]}

    assert published_ids == GATED_OPERATION_IDS


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.takes_child_id()],
    ids=lambda item: item.id,
)
def test_another_accounts_child_is_not_found(
    other_client: TestClient, child: ChildProfile, operation: Operation
) -> None:
    arguments = {
        location: {**values, "childId": str(child.id)}
        for location, values in CHILD_OPERATION_ARGUMENTS.get(operation.id, {}).items()
    }

    response = operation.send(other_client, str(child.id), **arguments)

    assert (response.status_code, response.json()["code"]) == (404, "child_not_found")
