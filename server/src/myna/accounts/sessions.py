"""Session tokens: a signed JWT names a database row, which holds the expiry and allows revocation."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import update
from sqlalchemy.orm import Session

from myna.accounts.errors import UnauthorizedError
from myna.accounts.models import Account, AccountSession
from myna.database import get_current_time
from myna.hashing import compute_keyed_hash

SESSION_LIFETIME = timedelta(days=180)
# Renewing at most this often keeps ordinary requests free of writes.
RENEWAL_INTERVAL = timedelta(days=1)
ALGORITHM = "HS256"


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(compute_keyed_hash("signing-key", "session-token"), ALGORITHM)


def create_session_token(session: Session, account: Account) -> str:
    account_session = AccountSession(account_id=account.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(account_session)
    session.flush()
    return jwt.encode({"sub": str(account.id), "jti": str(account_session.id)}, get_signing_key(), ALGORITHM)


def authenticate_token(session: Session, token: str) -> AccountSession:
    """Return the session that `token` names and extend its lifetime, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(token, get_signing_key(), [ALGORITHM], options={"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    now = get_current_time()
    account_session = session.get(AccountSession, UUID(claims["jti"]))
    if account_session is None or account_session.expires_at <= now:
        raise UnauthorizedError
    if account_session.expires_at <= now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.execute(
            update(AccountSession)
            .where(AccountSession.id == account_session.id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
    return account_session
