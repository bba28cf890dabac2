import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.accounts.errors import InvalidCodeError, TooManyAttemptsError
from myna.accounts.mail import send_code_mail
from myna.accounts.models import EmailCode
from myna.database import get_current_time, get_request_engine, open_session
from myna.hashing import compute_keyed_hash
from myna.rate_limits import enforce_rate_limit, reset_rate_limit

CODE_LIFETIME_MINUTES = 10
ATTEMPT_SCOPE = "code-attempts"
ATTEMPT_LIMIT = "5 per 15 minutes"


def hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("email-code", f"{email} {code}")


def send_email_code(email: str) -> None:
    """Replace the code of `email` and mail it. No database connection is held during the SMTP exchange."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    with open_session(get_request_engine()) as session:
        statement = insert(EmailCode).values(email_hash=hash_email(email), **values)
        session.execute(statement.on_duplicate_key_update(values))
    send_code_mail(email, code, CODE_LIFETIME_MINUTES)


def consume_email_code(session: Session, email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`, or raise `InvalidCodeError`.

    Attempts are counted in Redis before the comparison, so neither a rollback, a new code nor
    concurrent requests grant extra guesses.
    """
    enforce_rate_limit(ATTEMPT_SCOPE, email, ATTEMPT_LIMIT, TooManyAttemptsError)
    email_code = session.get(EmailCode, hash_email(email), with_for_update=True)
    if (
        email_code is None
        or email_code.expires_at <= get_current_time()
        or not hmac.compare_digest(email_code.code_hash, hash_code(email, code))
    ):
        raise InvalidCodeError
    session.delete(email_code)
    reset_rate_limit(ATTEMPT_SCOPE, email, ATTEMPT_LIMIT)
