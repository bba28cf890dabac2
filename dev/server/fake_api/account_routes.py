"""One account with an active subscription. Any address and code sign in to it."""

from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Path

from dev.server.fake_api.fixtures import ACCOUNT
from myna.accounts.schemas import AccountResponse, CodeRequest, CodeVerification, SignInResponse
from myna.children.schemas import Child, ChildCreation, ChildUpdate
from myna.database import get_current_time
from myna.progress.schemas import SyncRequest, SyncResponse
from myna.subscriptions.schemas import Subscription, SubscriptionStatus

router = APIRouter()
children: dict[UUID, Child] = {}


@router.post("/auth/code", status_code=204)
def request_code(body: CodeRequest) -> None:
    pass


@router.post("/auth/verify")
def verify_code(body: CodeVerification) -> SignInResponse:
    return SignInResponse(token=uuid4().hex, account=ACCOUNT)


@router.post("/auth/sign-out", status_code=204)
def sign_out() -> None:
    pass


@router.post("/feedback", status_code=204)
def create_feedback() -> None:
    pass


@router.get("/account")
def get_account() -> AccountResponse:
    return ACCOUNT


@router.get("/children")
def list_children() -> list[Child]:
    return list(children.values())


@router.post("/children", status_code=201)
def create_child(body: ChildCreation) -> Child:
    child = Child(**dict(body), id=uuid4(), textbook_id=None, created_at=get_current_time())
    children[child.id] = child
    return child


@router.patch("/children/{childId}")
def update_child(child_id: Annotated[UUID, Path(alias="childId")], body: ChildUpdate) -> Child:
    changes = {name: value for name, value in body if value is not None}
    children[child_id] = children[child_id].model_copy(update=changes)
    return children[child_id]


@router.get("/subscription")
def get_subscription() -> Subscription:
    return Subscription(
        status=SubscriptionStatus.ACTIVE,
        product_id="myna.yearly",
        expires_at=get_current_time() + timedelta(days=30),
        is_trial_eligible=False,
    )


@router.post("/progress/sync")
def sync_progress(body: SyncRequest) -> SyncResponse:
    return SyncResponse(records=[], cursor=body.cursor, has_more=False, rejected_operation_ids=[])
