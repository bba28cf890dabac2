from myna.accounts.dependencies import CurrentAccount
from myna.database import DatabaseSession
from myna.errors import MynaError
from myna.subscriptions.service import has_access


class SubscriptionRequiredError(MynaError):
    status_code = 403
    code = "subscription_required"
    message = "The subscription status must be trial, active or grace."


def require_subscription(session: DatabaseSession, account: CurrentAccount) -> None:
    if not has_access(session, account.id):
        raise SubscriptionRequiredError
