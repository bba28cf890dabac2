from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from myna.database import get_current_time, open_session
from myna.subscriptions import service
from myna.subscriptions.models import Purchase, Receipt
from myna.subscriptions.schemas import ReceiptStatus, RejectionReason
from myna.subscriptions.verifier import InvalidReceiptError, VerifierNotInstalledError, get_receipt_verifier
from myna.worker import (
    celery_app,
    enqueue_after_commit,
    register_periodic_task,
    register_requeue_handler,
)

BATCH_SIZE = 500
# How long a receipt may be pending before its task is presumed lost.
REQUEUE_DELAY = timedelta(seconds=30)
CHECK_RETRY_DELAY = timedelta(minutes=15)
RECEIPT_RETENTION = timedelta(days=30)

logger = structlog.get_logger()


@celery_app.task
def verify_receipt(receipt_id: str) -> None:
    with open_session() as session:
        receipt = session.get(Receipt, UUID(receipt_id), with_for_update={"skip_locked": True})
        if receipt is None or receipt.status != ReceiptStatus.PENDING:
            return
        try:
            store_subscription = get_receipt_verifier().verify_receipt(receipt.payload)
        except InvalidReceiptError:
            receipt.rejection_reason = RejectionReason.INVALID
        else:
            receipt.rejection_reason = service.record_purchase(session, receipt, store_subscription)
        receipt.status = ReceiptStatus.REJECTED if receipt.rejection_reason else ReceiptStatus.VERIFIED


@celery_app.task
def check_purchase(transaction_id: str) -> None:
    """Read a renewal, a failed charge or a refund from the store."""
    with open_session() as session:
        purchase = session.get(Purchase, transaction_id, with_for_update=True)
        if purchase is None:
            return
        try:
            service.update_purchase(purchase, get_receipt_verifier().verify_receipt(purchase.receipt_payload))
        except VerifierNotInstalledError:
            logger.error("purchase_not_checked", reason="no receipt verifier is installed")
        except InvalidReceiptError:
            service.revoke_purchase(purchase)


@register_requeue_handler
def requeue_pending_receipts(session: Session) -> None:
    query = select(Receipt.id).where(
        Receipt.status == ReceiptStatus.PENDING, Receipt.created_at <= get_current_time() - REQUEUE_DELAY
    )
    for receipt_id in session.scalars(query.order_by(Receipt.created_at).limit(BATCH_SIZE)):
        enqueue_after_commit(session, verify_receipt, str(receipt_id))


@register_requeue_handler
def enqueue_due_purchase_checks(session: Session) -> None:
    now = get_current_time()
    query = select(Purchase).where(Purchase.next_check_at <= now).order_by(Purchase.next_check_at)
    for purchase in session.scalars(query.limit(BATCH_SIZE).with_for_update(skip_locked=True)):
        # A successful check overwrites this time; a lost or failed one is repeated then.
        purchase.next_check_at = now + CHECK_RETRY_DELAY
        enqueue_after_commit(session, check_purchase, purchase.transaction_id)


@register_periodic_task(timedelta(hours=1))
def delete_old_receipts() -> None:
    with open_session() as session:
        session.execute(delete(Receipt).where(Receipt.created_at <= get_current_time() - RECEIPT_RETENTION))
