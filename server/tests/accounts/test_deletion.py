import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.models import metadata
from tests.factories import create_child
from tests.statements import count_statements

OWNER_COLUMN_NAMES = ("account_id", "child_id")


@pytest.mark.usefixtures("child")
def test_deletion_leaves_no_rows(subscribed_client: TestClient, session: Session) -> None:
    subscribed_client.post("/subscription/receipts", json={"receipt": "receipt"})

    assert subscribed_client.delete("/account").status_code == 204

    for table in metadata.tables.values():
        assert session.scalar(select(func.count()).select_from(table)) == 0, table.name


def test_deletion_keeps_other_accounts(signed_in_client: TestClient, other_client: TestClient) -> None:
    signed_in_client.delete("/account")

    assert signed_in_client.get("/account").status_code == 401
    assert other_client.get("/account").status_code == 200


def test_each_child_is_deleted_by_its_own_statement(
    signed_in_client: TestClient, other_client: TestClient, session: Session, account: Account
) -> None:
    """The statement timeout then applies to the progress of one child, not of all."""
    for _ in range(3):
        create_child(session, account)

    count_without_children = count_statements(lambda: other_client.delete("/account"))

    assert count_statements(lambda: signed_in_client.delete("/account")) == count_without_children + 3


def test_every_owner_column_cascades() -> None:
    columns = [
        column
        for table in metadata.tables.values()
        for column in table.columns
        if column.name in OWNER_COLUMN_NAMES
    ]

    for column in columns:
        assert [key.ondelete for key in column.foreign_keys] == ["CASCADE"], str(column)
