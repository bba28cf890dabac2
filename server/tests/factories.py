"""Committed rows for tests of any domain."""

from datetime import timedelta
from uuid import uuid4

from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.accounts.sessions import create_session_token
from myna.children.models import ChildProfile
from myna.database import get_current_time
from myna.subscriptions.models import Purchase
from myna.subscriptions.schemas import SubscriptionStatus


def create_account(session: Session) -> Account:
    account = Account(email=f"parent-{uuid4().hex[:8]}@example.com")
    session.add(account)
    session.commit()
    return account


def create_child(session: Session, account: Account, grade: int = 3) -> ChildProfile:
    child = ChildProfile(account_id=account.id, nickname="乐乐", grade=grade, avatar="panda")
    session.add(child)
    session.commit()
    return child


def create_purchase(
    session: Session,
    account: Account,
    status: SubscriptionStatus = SubscriptionStatus.ACTIVE,
    remaining_time: timedelta = timedelta(days=365),
) -> Purchase:
    purchase = Purchase(
        transaction_id=uuid4().hex,
        account_id=account.id,
        receipt_payload="receipt",
        product_id="myna.yearly",
        status=status,
        expires_at=get_current_time() + remaining_time,
    )
    session.add(purchase)
    session.commit()
    return purchase


def create_signed_in_client(app: FastAPI, session: Session, account: Account) -> TestClient:
    token = create_session_token(session, account)
    session.commit()
    return TestClient(app, headers={"Authorization": f"Bearer {token}"})
