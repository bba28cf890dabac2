"""The boundary between the server and the app stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from myna.subscriptions.schemas import SubscriptionStatus
from myna.worker import celery_app

CONFIGURATION_KEY = "myna_receipt_verifier"


@dataclass(frozen=True)
class StoreSubscription:
    transaction_id: str
    """The store's identifier of the subscription, constant across renewals."""
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime
    """The end of access; for `grace`, the end of the grace period."""


class InvalidReceiptError(Exception):
    """The store does not recognize the receipt, or has revoked the purchase."""


class VerifierNotInstalledError(InvalidReceiptError):
    """The worker cannot ask the store, so it grants nothing and revokes nothing."""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, payload: str) -> StoreSubscription:
        """Return the store's current state, or raise `InvalidReceiptError`.

        Any other exception counts as a temporary failure, and the verification is repeated later.
        """


class RejectingReceiptVerifier:
    """The default, which grants nothing until a worker entry installs a store's verifier."""

    def verify_receipt(self, payload: str) -> StoreSubscription:
        raise VerifierNotInstalledError


def install_receipt_verifier(verifier: ReceiptVerifier) -> None:
    """Store `verifier` in Celery's configuration, which reaches both forked and spawned pool processes."""
    celery_app.conf[CONFIGURATION_KEY] = verifier


def get_receipt_verifier() -> ReceiptVerifier:
    verifier: ReceiptVerifier = celery_app.conf.get(CONFIGURATION_KEY, RejectingReceiptVerifier())
    return verifier
