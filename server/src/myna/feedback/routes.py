from fastapi import APIRouter

from myna.accounts.dependencies import CurrentAccount
from myna.accounts.errors import UnauthorizedError
from myna.accounts.settings import get_account_settings
from myna.database import DatabaseSession
from myna.errors import describe_errors
from myna.feedback import service
from myna.feedback.schemas import FeedbackSubmission
from myna.rate_limits import RateLimitedError, enforce_rate_limit

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=204, responses=describe_errors(UnauthorizedError, RateLimitedError))
def create_feedback(body: FeedbackSubmission, session: DatabaseSession, account: CurrentAccount) -> None:
    """Store a message. The account is used for the rate limit and is not stored with it."""
    enforce_rate_limit("feedback", str(account.id), get_account_settings().feedback_limit_per_account)
    service.create_feedback(session, body)
