from datetime import timedelta

import jwt
import time_machine
from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.accounts.models import Account, AccountSession
from myna.accounts.tasks import delete_expired_credentials
from myna.database import get_current_time
from tests.factories import create_signed_in_client


def get_account_after(client: TestClient, elapsed_days: int) -> Response:
    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        return client.get("/account")


def test_sign_out_revokes_only_that_session(
    app: FastAPI, session: Session, account: Account, signed_in_client: TestClient
) -> None:
    second_device = create_signed_in_client(app, session, account)

    signed_in_client.post("/auth/sign-out")

    assert signed_in_client.get("/account").status_code == 401
    assert second_device.get("/account").status_code == 200


def test_unused_session_expires_after_180_days(signed_in_client: TestClient) -> None:
    assert get_account_after(signed_in_client, 180).status_code == 401


def test_use_renews_the_session(signed_in_client: TestClient) -> None:
    get_account_after(signed_in_client, 179)

    assert get_account_after(signed_in_client, 358).status_code == 200


def test_token_signed_with_another_key_is_rejected(client: TestClient, signed_in_client: TestClient) -> None:
    token = signed_in_client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    other_token = jwt.encode(claims, jwt.Key.load("0123456789abcdef" * 2, "HS256"), "HS256")

    assert client.get("/account", headers={"Authorization": f"Bearer {other_token}"}).status_code == 401


def test_periodic_task_deletes_expired_sessions(session: Session, signed_in_client: TestClient) -> None:
    with time_machine.travel(get_current_time() + timedelta(days=181)):
        delete_expired_credentials()

    assert session.scalars(select(AccountSession)).all() == []
