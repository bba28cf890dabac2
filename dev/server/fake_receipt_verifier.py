from typing import Literal

from pydantic import AwareDatetime, Field, ValidationError

from myna.schemas import ApiModel
from myna.subscriptions.schemas import SubscriptionStatus
from myna.subscriptions.verifier import InvalidReceiptError, StoreSubscription


class FakeReceipt(ApiModel):
    """The JSON that the app's fake billing service issues as a receipt."""

    store: Literal["fake"]
    transaction_id: str = Field(min_length=1, max_length=255)
    product_id: str = Field(min_length=1, max_length=100)
    status: Literal["trial", "active", "grace", "expired"]
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    """Reports whatever a well-formed `FakeReceipt` states."""

    def verify_receipt(self, payload: str) -> StoreSubscription:
        try:
            receipt = FakeReceipt.model_validate_json(payload)
        except ValidationError as error:
            raise InvalidReceiptError("The payload is not a FakeReceipt") from error
        return StoreSubscription(
            receipt.transaction_id, receipt.product_id, SubscriptionStatus(receipt.status), receipt.expires_at
        )
