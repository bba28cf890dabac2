from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from myna.accounts.errors import UnauthorizedError
from myna.accounts.sessions import SignedInAccount, authenticate_token
from myna.accounts.settings import get_account_settings
from myna.database import DatabaseSession
from myna.rate_limits import ClientAddress, enforce_rate_limit

read_credentials = HTTPBearer(auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(read_credentials)]


def require_account(session: DatabaseSession, credentials: BearerCredentials) -> SignedInAccount:
    if credentials is None:
        raise UnauthorizedError
    return authenticate_token(session, credentials.credentials)


CurrentAccount = Annotated[SignedInAccount, Depends(require_account)]


def limit_sign_in_rate(client_address: ClientAddress) -> None:
    enforce_rate_limit("sign-in-client", client_address, get_account_settings().sign_in_limit_per_client)
