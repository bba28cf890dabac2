from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from myna.schemas import ApiModel

MAX_RECEIPT_LENGTH = 100_000


class SubscriptionStatus(StrEnum):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"

    @property
    def grants_access(self) -> bool:
        return self in (SubscriptionStatus.TRIAL, SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE)


class ReceiptStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class RejectionReason(StrEnum):
    INVALID = "invalid"
    USED_BY_ANOTHER_ACCOUNT = "used_by_another_account"
    TRIAL_ALREADY_USED = "trial_already_used"


class Subscription(ApiModel):
    status: SubscriptionStatus
    product_id: str | None
    expires_at: datetime | None
    is_trial_eligible: bool


class ReceiptSubmission(ApiModel):
    receipt: Annotated[str, StringConstraints(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class ReceiptResponse(ApiModel):
    id: UUID
    status: ReceiptStatus
    rejection_reason: RejectionReason | None
