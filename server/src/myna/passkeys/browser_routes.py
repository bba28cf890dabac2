"""The passkey page, for devices where the native API is unavailable. It is static: no input is rendered."""

from pathlib import Path

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from myna.accounts.dependencies import limit_sign_in_rate
from myna.errors import describe_errors
from myna.passkeys.authorization_codes import create_redirect_url, exchange_code
from myna.passkeys.challenges import read_challenge
from myna.passkeys.errors import InvalidAuthorizationCodeError, InvalidChallengeError
from myna.passkeys.schemas import (
    BrowserAuthorization,
    BrowserRedirect,
    Challenge,
    CodeExchange,
    OneTimeKey,
    PasskeyCredential,
)
from myna.rate_limits import RateLimitedError

PAGE_DIRECTORY = Path(__file__).parent / "page"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; connect-src 'self'; style-src 'unsafe-inline'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(
    prefix="/auth/passkey",
    tags=["passkeys"],
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(RateLimitedError),
)


@router.get("/page", include_in_schema=False)
def get_passkey_page() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "index.html", headers=PAGE_HEADERS)


@router.get("/page.js", include_in_schema=False)
def get_passkey_script() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "page.js", headers=PAGE_HEADERS)


@router.get("/challenges/{challenge}", responses=describe_errors(InvalidChallengeError))
def get_passkey_challenge(challenge: OneTimeKey) -> Challenge:
    return read_challenge(challenge)


@router.post("/authorize", responses=describe_errors(InvalidChallengeError))
def authorize_passkey(body: BrowserAuthorization) -> BrowserRedirect:
    """Store the page's credential, and return the URL that passes its one-time code to the app."""
    return BrowserRedirect(url=create_redirect_url(body))


@router.post("/exchange", responses=describe_errors(InvalidAuthorizationCodeError))
def exchange_passkey_code(body: CodeExchange) -> PasskeyCredential:
    return exchange_code(body)
