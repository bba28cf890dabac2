from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from myna.accounts.dependencies import CurrentAccount, limit_sign_in_rate
from myna.accounts.errors import UnauthorizedError
from myna.accounts.schemas import SignInResponse
from myna.accounts.service import sign_in
from myna.database import DatabaseSession
from myna.errors import NotFoundError, describe_errors
from myna.passkeys import service
from myna.passkeys.errors import (
    InvalidChallengeError,
    InvalidPasskeyError,
    PasskeyLimitError,
    PasskeysUnavailableError,
)
from myna.passkeys.models import Passkey
from myna.passkeys.schemas import (
    AuthenticationChallenge,
    ChallengeAnswer,
    PasskeyRegistration,
    PasskeyResponse,
    RegistrationChallenge,
)
from myna.passkeys.settings import get_passkey_settings
from myna.rate_limits import RateLimitedError

router = APIRouter(tags=["passkeys"])


@router.get("/passkeys", responses=describe_errors(UnauthorizedError))
def list_passkeys(session: DatabaseSession, account: CurrentAccount) -> list[PasskeyResponse]:
    return [PasskeyResponse.model_validate(passkey) for passkey in service.list_passkeys(session, account)]


@router.post(
    "/passkeys/challenges",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(
        UnauthorizedError, PasskeyLimitError, RateLimitedError, PasskeysUnavailableError
    ),
)
def create_registration_challenge(session: DatabaseSession, account: CurrentAccount) -> RegistrationChallenge:
    return service.create_registration_challenge(session, account)


@router.post(
    "/passkeys",
    status_code=201,
    responses=describe_errors(
        UnauthorizedError, InvalidChallengeError, InvalidPasskeyError, PasskeyLimitError
    ),
)
def register_passkey(
    body: PasskeyRegistration, session: DatabaseSession, account: CurrentAccount
) -> PasskeyResponse:
    return PasskeyResponse.model_validate(service.register_passkey(session, account, body))


@router.delete(
    "/passkeys/{passkeyId}", status_code=204, responses=describe_errors(UnauthorizedError, NotFoundError)
)
def delete_passkey(
    passkey_id: Annotated[UUID, Path(alias="passkeyId")], session: DatabaseSession, account: CurrentAccount
) -> None:
    passkey = session.get(Passkey, passkey_id)
    if passkey is None or passkey.account_id != account.id:
        raise NotFoundError(f"The account has no passkey with id {passkey_id}.")
    session.delete(passkey)


@router.post(
    "/auth/passkey/challenges",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(RateLimitedError, PasskeysUnavailableError),
)
def create_authentication_challenge() -> AuthenticationChallenge:
    return service.create_authentication_challenge()


@router.post(
    "/auth/passkey/verify",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(InvalidChallengeError, InvalidPasskeyError, RateLimitedError),
)
def verify_passkey(body: ChallengeAnswer, session: DatabaseSession) -> SignInResponse:
    return sign_in(session, service.authenticate_passkey(session, body))


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
def get_apple_association() -> dict[str, object]:
    return {"webcredentials": {"apps": get_passkey_settings().ios_app_ids}}


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
def get_android_association() -> list[dict[str, object]]:
    settings = get_passkey_settings()
    if settings.android_package is None:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package,
                "sha256_cert_fingerprints": settings.android_fingerprints,
            },
        }
    ]
