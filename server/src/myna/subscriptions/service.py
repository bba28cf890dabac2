from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from myna.accounts.service import lock_account
from myna.database import get_current_time
from myna.subscriptions.models import Purchase, Receipt
from myna.subscriptions.schemas import RejectionReason, Subscription, SubscriptionStatus
from myna.subscriptions.verifier import StoreSubscription

# Stores charge during the last day before expiry, and retry a failed charge for up to 60 days.
RENEWAL_WINDOW = timedelta(days=1)
BILLING_RETRY_PERIOD = timedelta(days=60)
FREQUENT_CHECK_INTERVAL = timedelta(hours=1)
REGULAR_CHECK_INTERVAL = timedelta(days=1)

_PURCHASES = select(Purchase).where(Purchase.account_id == bindparam("account_id"))
_PURCHASE_STATES = _PURCHASES.with_only_columns(Purchase.status, Purchase.expires_at)


def get_effective_status(status: str, expires_at: datetime) -> SubscriptionStatus:
    return SubscriptionStatus.EXPIRED if expires_at <= get_current_time() else SubscriptionStatus(status)


def has_access(session: Session, account_id: UUID) -> bool:
    rows = session.connection().execute(_PURCHASE_STATES, {"account_id": account_id}).all()
    return any(get_effective_status(status, expires_at).grants_access for status, expires_at in rows)


def get_subscription(session: Session, account_id: UUID) -> Subscription:
    """Describe the account's purchase that grants access longest, or else the one that expired last."""
    purchases = session.scalars(_PURCHASES, {"account_id": account_id}).all()
    if not purchases:
        return Subscription(
            status=SubscriptionStatus.NONE, product_id=None, expires_at=None, is_trial_eligible=True
        )
    statuses = {
        purchase: get_effective_status(purchase.status, purchase.expires_at) for purchase in purchases
    }
    current = max(purchases, key=lambda purchase: (statuses[purchase].grants_access, purchase.expires_at))
    return Subscription(
        status=statuses[current],
        product_id=current.product_id,
        expires_at=current.expires_at,
        is_trial_eligible=not any(purchase.has_included_trial for purchase in purchases),
    )


def record_purchase(
    session: Session, receipt: Receipt, store_subscription: StoreSubscription
) -> RejectionReason | None:
    """Bind `store_subscription` to the account of `receipt`, or return the reason not to."""
    lock_account(session, receipt.account_id)
    purchase = session.get(Purchase, store_subscription.transaction_id)
    if purchase is None:
        is_trial = store_subscription.status is SubscriptionStatus.TRIAL
        if is_trial and not get_subscription(session, receipt.account_id).is_trial_eligible:
            return RejectionReason.TRIAL_ALREADY_USED
        purchase = Purchase(transaction_id=store_subscription.transaction_id, account_id=receipt.account_id)
        session.add(purchase)
    elif purchase.account_id != receipt.account_id:
        return RejectionReason.USED_BY_ANOTHER_ACCOUNT
    purchase.receipt_payload = receipt.payload
    update_purchase(purchase, store_subscription)
    return None


def update_purchase(purchase: Purchase, store_subscription: StoreSubscription) -> None:
    purchase.product_id = store_subscription.product_id
    purchase.status = store_subscription.status
    purchase.expires_at = store_subscription.expires_at
    purchase.next_check_at = compute_next_check_time(store_subscription.expires_at, get_current_time())
    if store_subscription.status is SubscriptionStatus.TRIAL:
        purchase.has_included_trial = True


def revoke_purchase(purchase: Purchase) -> None:
    purchase.status = SubscriptionStatus.EXPIRED
    purchase.expires_at = min(purchase.expires_at, get_current_time())
    purchase.next_check_at = None


def compute_next_check_time(expires_at: datetime, now: datetime) -> datetime | None:
    """Check hourly within a day of `expires_at` and at that instant, otherwise daily to notice refunds."""
    if now < expires_at - RENEWAL_WINDOW:
        return min(now + REGULAR_CHECK_INTERVAL, expires_at - RENEWAL_WINDOW)
    if now < expires_at:
        return min(now + FREQUENT_CHECK_INTERVAL, expires_at)
    if now < expires_at + RENEWAL_WINDOW:
        return now + FREQUENT_CHECK_INTERVAL
    if now < expires_at + BILLING_RETRY_PERIOD:
        return now + REGULAR_CHECK_INTERVAL
    return None
