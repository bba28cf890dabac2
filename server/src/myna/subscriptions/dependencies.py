from typing import Annotated

from fastapi import Depends

from myna.accounts.dependencies import CurrentAccount
from myna.database import DatabaseSession
from myna.errors import MynaError
from myna.subscriptions.schemas import Subscription
from myna.subscriptions.service import get_subscription


class SubscriptionRequiredError(MynaError):
    status_code = 403
    code = "subscription_required"
    message = "The subscription status must be trial, active or grace."


def get_current_subscription(session: DatabaseSession, account: CurrentAccount) -> Subscription:
    return get_subscription(session, account.id)


CurrentSubscription = Annotated[Subscription, Depends(get_current_subscription)]


async def check_access(subscription: CurrentSubscription) -> bool:
    return subscription.status.grants_access


async def require_subscription(subscription: CurrentSubscription) -> Subscription:
    if not subscription.status.grants_access:
        raise SubscriptionRequiredError
    return subscription


HasAccess = Annotated[bool, Depends(check_access)]
ActiveSubscription = Annotated[Subscription, Depends(require_subscription)]
