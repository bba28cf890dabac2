"""Session tokens: a signed JWT names a database row, which holds the expiry and allows revocation."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from myna.accounts.errors import UnauthorizedError
from myna.accounts.models import Account, AccountSession
from myna.database import get_current_time
from myna.hashing import compute_keyed_hash

SESSION_LIFETIME = timedelta(days=180)
# Renewing at most this often keeps ordinary requests free of writes.
RENEWAL_INTERVAL = timedelta(days=1)
ALGORITHM = "HS256"

_SESSION = (
    select(Account.id, Account.email, AccountSession.expires_at)
    .join_from(AccountSession, Account)
    .where(AccountSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class SignedInAccount:
    id: UUID
    email: str
    session_id: UUID


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(compute_keyed_hash("signing-key", "session-token"), ALGORITHM)


def create_session_token(session: Session, account: Account) -> str:
    account_session = AccountSession(account_id=account.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(account_session)
    session.flush()
    return jwt.encode({"sub": str(account.id), "jti": str(account_session.id)}, get_signing_key(), ALGORITHM)


def authenticate_token(session: Session, token: str) -> SignedInAccount:
    """Return the account of `token` and extend the session's lifetime, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(token, get_signing_key(), [ALGORITHM], options={"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    now, session_id = get_current_time(), UUID(claims["jti"])
    row = session.connection().execute(_SESSION, {"session_id": session_id}).first()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError
    if row.expires_at <= now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        renewal = update(AccountSession).filter_by(id=session_id).values(expires_at=now + SESSION_LIFETIME)
        session.execute(renewal)
    return SignedInAccount(row.id, row.email, session_id)
