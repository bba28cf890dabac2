from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from myna.accounts.errors import UnauthorizedError
from myna.accounts.models import Account, AccountSession
from myna.accounts.sessions import authenticate_token
from myna.accounts.settings import get_account_settings
from myna.database import DatabaseSession
from myna.rate_limits import ClientAddress, enforce_rate_limit

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def require_account_session(session: DatabaseSession, credentials: BearerCredentials) -> AccountSession:
    if credentials is None:
        raise UnauthorizedError
    return authenticate_token(session, credentials.credentials)


CurrentAccountSession = Annotated[AccountSession, Depends(require_account_session)]


async def require_account(account_session: CurrentAccountSession) -> Account:
    return account_session.account


CurrentAccount = Annotated[Account, Depends(require_account)]


def limit_sign_in_rate(client_address: ClientAddress) -> None:
    enforce_rate_limit("sign-in-client", client_address, get_account_settings().sign_in_limit_per_client)
