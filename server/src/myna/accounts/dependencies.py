from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from myna.accounts.errors import UnauthorizedError
from myna.accounts.models import Account, AccountSession
from myna.accounts.sessions import authenticate_token
from myna.database import DatabaseSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_account_session(session: DatabaseSession, credentials: BearerCredentials) -> AccountSession:
    if credentials is None:
        raise UnauthorizedError
    return authenticate_token(session, credentials.credentials)


CurrentAccountSession = Annotated[AccountSession, Depends(require_account_session)]


async def require_account(account_session: CurrentAccountSession) -> Account:
    return account_session.account


CurrentAccount = Annotated[Account, Depends(require_account)]
