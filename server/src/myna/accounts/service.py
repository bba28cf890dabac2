from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from myna.accounts.email_codes import hash_email
from myna.accounts.errors import UnauthorizedError
from myna.accounts.models import Account, AccountSession, EmailCode
from myna.accounts.schemas import AccountResponse, SignInResponse
from myna.accounts.sessions import SignedInAccount, create_session_token
from myna.children.models import ChildProfile


def find_or_create_account(session: Session, email: str) -> Account:
    account = session.scalar(select(Account).where(Account.email == email))
    if account is None:
        account = Account(email=email)
        session.add(account)
        session.flush()
    return account


def sign_in(session: Session, account: Account) -> SignInResponse:
    return SignInResponse(
        token=create_session_token(session, account), account=AccountResponse.model_validate(account)
    )


def lock_account(session: Session, account_id: UUID) -> None:
    """Serialize changes to one account's rows, and its deletion, until the transaction ends."""
    if session.scalar(select(Account.id).where(Account.id == account_id).with_for_update()) is None:
        raise UnauthorizedError


def revoke_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(AccountSession).where(AccountSession.id == session_id))


def delete_account(session: Session, account: SignedInAccount) -> None:
    # One cascade through the progress of every child could exceed the statement timeout.
    for child_id in session.scalars(select(ChildProfile.id).filter_by(account_id=account.id)).all():
        session.execute(delete(ChildProfile).filter_by(id=child_id))
    session.execute(delete(EmailCode).where(EmailCode.email_hash == hash_email(account.email)))
    session.execute(delete(Account).where(Account.id == account.id))
