from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.subscriptions.schemas import SubscriptionStatus
from tests.factories import create_purchase


@pytest.mark.parametrize(
    ("status", "remaining_days", "is_forbidden"),
    [
        ("trial", 1, False),
        ("active", 1, False),
        ("grace", 1, False),
        ("expired", 1, True),
        ("active", -1, True),
    ],
)
def test_gate_follows_the_status_and_the_expiry(
    signed_in_client: TestClient,
    session: Session,
    account: Account,
    status: str,
    remaining_days: int,
    is_forbidden: bool,
) -> None:
    create_purchase(session, account, SubscriptionStatus(status), timedelta(days=remaining_days))

    response = signed_in_client.post("/media/renders", json={"lessonId": "unknown"})

    assert (response.status_code == 403) is is_forbidden
