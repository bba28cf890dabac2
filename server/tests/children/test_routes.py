import pytest
from fastapi.testclient import TestClient

from myna.children.models import ChildProfile
from myna.children.service import MAX_CHILD_COUNT

LELE = {"nickname": "Lele", "grade": 3}


@pytest.mark.parametrize("nickname", ["一二三四五六七八九十一二", "乐乐🐼", "<b>O'Neil"])
def test_nickname_is_stored_whole(signed_in_client: TestClient, nickname: str) -> None:
    signed_in_client.post("/children", json={**LELE, "nickname": nickname})

    assert [child["nickname"] for child in signed_in_client.get("/children").json()] == [nickname]


@pytest.mark.parametrize(
    "fields",
    [
        {"nickname": "  "},
        {"nickname": "a" * 13},
        {"nickname": "a\nb"},
        {"grade": 0},
        {"grade": 7},
        {"avatar": "x"},
    ],
)
def test_invalid_field_is_named_in_the_error(signed_in_client: TestClient, fields: dict[str, object]) -> None:
    response = signed_in_client.post("/children", json=LELE | fields)

    assert response.status_code == 422
    assert next(iter(fields)) in response.json()["message"]


def test_update_changes_only_the_given_fields(signed_in_client: TestClient, child: ChildProfile) -> None:
    signed_in_client.patch(f"/children/{child.id}", json={"textbookId": "myna-3a"})

    [updated] = signed_in_client.get("/children").json()
    assert (updated["nickname"], updated["grade"], updated["textbookId"]) == ("乐乐", 3, "myna-3a")


def test_deleted_child_is_not_listed(signed_in_client: TestClient, child: ChildProfile) -> None:
    signed_in_client.delete(f"/children/{child.id}")

    assert signed_in_client.get("/children").json() == []


@pytest.mark.usefixtures("child")
def test_another_account_lists_no_children(other_client: TestClient) -> None:
    assert other_client.get("/children").json() == []


def test_child_count_is_limited(signed_in_client: TestClient) -> None:
    statuses = [signed_in_client.post("/children", json=LELE).status_code for _ in range(MAX_CHILD_COUNT + 1)]

    assert statuses == [201] * MAX_CHILD_COUNT + [409]
