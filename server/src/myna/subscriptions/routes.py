from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from myna.accounts.dependencies import CurrentAccount
from myna.accounts.errors import UnauthorizedError
from myna.accounts.service import lock_account
from myna.accounts.settings import get_account_settings
from myna.database import DatabaseSession
from myna.errors import NotFoundError, describe_errors
from myna.rate_limits import RateLimitedError, enforce_rate_limit
from myna.subscriptions import service
from myna.subscriptions.models import Receipt
from myna.subscriptions.schemas import ReceiptResponse, ReceiptStatus, ReceiptSubmission, Subscription
from myna.subscriptions.tasks import verify_receipt
from myna.worker import enqueue_after_commit

router = APIRouter(
    prefix="/subscription", tags=["subscriptions"], responses=describe_errors(UnauthorizedError)
)


@router.get("")
def get_subscription(session: DatabaseSession, account: CurrentAccount) -> Subscription:
    return service.get_subscription(session, account.id)


@router.post("/receipts", status_code=202, responses=describe_errors(RateLimitedError))
def submit_receipt(
    body: ReceiptSubmission, session: DatabaseSession, account: CurrentAccount
) -> ReceiptResponse:
    """Queue a store receipt for verification; poll the returned id for the result."""
    enforce_rate_limit("receipts", str(account.id), get_account_settings().receipt_limit_per_account)
    lock_account(session, account.id)
    receipt = Receipt(account_id=account.id, payload=body.receipt, status=ReceiptStatus.PENDING)
    session.add(receipt)
    session.flush()
    enqueue_after_commit(session, verify_receipt, str(receipt.id))
    return ReceiptResponse.model_validate(receipt)


@router.get("/receipts/{receiptId}", responses=describe_errors(NotFoundError))
def get_receipt(
    receipt_id: Annotated[UUID, Path(alias="receiptId")], session: DatabaseSession, account: CurrentAccount
) -> ReceiptResponse:
    receipt = session.get(Receipt, receipt_id)
    if receipt is None or receipt.account_id != account.id:
        raise NotFoundError(f"The account has no receipt with id {receipt_id}.")
    return ReceiptResponse.model_validate(receipt)
