from fastapi import APIRouter, Depends

from myna.accounts import service
from myna.accounts.dependencies import CurrentAccount, limit_sign_in_rate
from myna.accounts.email_codes import consume_email_code, send_email_code
from myna.accounts.errors import (
    InvalidCodeError,
    MailUnavailableError,
    TooManyAttemptsError,
    UnauthorizedError,
)
from myna.accounts.schemas import AccountResponse, CodeRequest, CodeVerification, SignInResponse
from myna.accounts.settings import get_account_settings
from myna.database import DatabaseSession
from myna.errors import describe_errors
from myna.rate_limits import ClientAddress, RateLimitedError, enforce_rate_limit, reset_rate_limit

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204, responses=describe_errors(RateLimitedError, MailUnavailableError))
def request_code(body: CodeRequest, client_address: ClientAddress) -> None:
    """Mail a sign-in code. The response does not depend on whether the address has an account."""
    settings = get_account_settings()
    enforce_rate_limit("code-client", client_address, settings.code_limit_per_client)
    enforce_rate_limit("code-address", body.email, settings.code_limit_per_address)
    try:
        send_email_code(body.email)
    except MailUnavailableError:
        # A parent who retries during a mail outage must not be locked out once it ends.
        reset_rate_limit("code-address", body.email, settings.code_limit_per_address)
        raise


@router.post(
    "/auth/verify",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(InvalidCodeError, TooManyAttemptsError, RateLimitedError),
)
def verify_code(body: CodeVerification, session: DatabaseSession) -> SignInResponse:
    """Exchange a code for a session token, creating the account on first use."""
    consume_email_code(session, body.email, body.code)
    return service.sign_in(session, service.find_or_create_account(session, body.email))


@router.post("/auth/sign-out", status_code=204, responses=describe_errors(UnauthorizedError))
def sign_out(session: DatabaseSession, account: CurrentAccount) -> None:
    service.revoke_session(session, account.session_id)


@router.get("/account", responses=describe_errors(UnauthorizedError))
def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse.model_validate(account)


@router.delete("/account", status_code=204, responses=describe_errors(UnauthorizedError))
def delete_account(session: DatabaseSession, account: CurrentAccount) -> None:
    """Delete the account with its sessions, passkeys, children, progress and purchases."""
    service.delete_account(session, account)
