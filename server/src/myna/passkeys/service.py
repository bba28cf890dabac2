import secrets
from collections.abc import Sequence

import webauthn
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from webauthn.helpers import (
    base64url_to_bytes,
    bytes_to_base64url,
    options_to_json_dict,
    parse_authentication_credential_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from myna.accounts.models import Account
from myna.accounts.service import lock_account
from myna.accounts.sessions import SignedInAccount
from myna.database import get_current_time
from myna.passkeys.challenges import CHALLENGE_LIFETIME, consume_challenge, save_challenge
from myna.passkeys.errors import (
    MAX_PASSKEY_COUNT,
    InvalidChallengeError,
    InvalidPasskeyError,
    PasskeyLimitError,
)
from myna.passkeys.models import Passkey
from myna.passkeys.schemas import (
    AuthenticationChallenge,
    ChallengeAnswer,
    CreationOptions,
    PasskeyRegistration,
    RegistrationChallenge,
    RequestOptions,
)
from myna.passkeys.settings import get_passkey_settings

RELYING_PARTY_NAME = "Myna 八哥跟读"
CHALLENGE_BYTES = 32
MAX_CREDENTIAL_ID_BYTES = 1023
TIMEOUT_MS = int(CHALLENGE_LIFETIME.total_seconds() * 1000)
# The parsers of py-webauthn let the built-in errors through for some malformed input.
VERIFICATION_ERRORS = (WebAuthnException, ValueError, LookupError, TypeError)


def list_passkeys(session: Session, account: SignedInAccount) -> Sequence[Passkey]:
    query = select(Passkey).where(Passkey.account_id == account.id).order_by(Passkey.created_at)
    return session.scalars(query).all()


def require_passkey_capacity(session: Session, account: SignedInAccount) -> None:
    if len(list_passkeys(session, account)) >= MAX_PASSKEY_COUNT:
        raise PasskeyLimitError


def create_registration_challenge(session: Session, account: SignedInAccount) -> RegistrationChallenge:
    require_passkey_capacity(session, account)
    options = webauthn.generate_registration_options(
        rp_id=get_passkey_settings().require_rp_id(),
        rp_name=RELYING_PARTY_NAME,
        user_id=account.id.bytes,
        user_name=account.email,
        challenge=secrets.token_bytes(CHALLENGE_BYTES),
        timeout=TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(passkey.credential_id)
            for passkey in list_passkeys(session, account)
        ],
    )
    challenge = RegistrationChallenge(options=CreationOptions.model_validate(options_to_json_dict(options)))
    save_challenge(challenge)
    return challenge


def register_passkey(
    session: Session, account: SignedInAccount, registration: PasskeyRegistration
) -> Passkey:
    challenge = consume_challenge(registration.challenge)
    if challenge.kind != "registration" or challenge.options.user.id != bytes_to_base64url(account.id.bytes):
        raise InvalidChallengeError
    settings = get_passkey_settings()
    try:
        verified = webauthn.verify_registration_response(
            credential=registration.credential.model_dump(by_alias=True, exclude_none=True),
            expected_challenge=base64url_to_bytes(registration.challenge),
            expected_rp_id=settings.require_rp_id(),
            expected_origin=settings.list_expected_origins(),
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise InvalidPasskeyError from error
    if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidPasskeyError

    lock_account(session, account.id)
    require_passkey_capacity(session, account)
    passkey = Passkey(
        account_id=account.id,
        credential_id=verified.credential_id,
        public_key=verified.credential_public_key,
        sign_count=verified.sign_count,
        name=registration.name,
    )
    session.add(passkey)
    try:
        session.flush()
    except IntegrityError as error:
        raise InvalidPasskeyError("The credential is already registered.") from error
    return passkey


def create_authentication_challenge() -> AuthenticationChallenge:
    options = webauthn.generate_authentication_options(
        rp_id=get_passkey_settings().require_rp_id(),
        challenge=secrets.token_bytes(CHALLENGE_BYTES),
        timeout=TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    challenge = AuthenticationChallenge(options=RequestOptions.model_validate(options_to_json_dict(options)))
    save_challenge(challenge)
    return challenge


def authenticate_passkey(session: Session, answer: ChallengeAnswer) -> Account:
    if consume_challenge(answer.challenge).kind != "authentication":
        raise InvalidChallengeError
    settings = get_passkey_settings()
    try:
        credential = parse_authentication_credential_json(
            answer.credential.model_dump(by_alias=True, exclude_none=True)
        )
        query = select(Passkey).where(Passkey.credential_id == credential.raw_id).with_for_update()
        passkey = session.scalar(query)
        if passkey is None:
            raise InvalidPasskeyError
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=base64url_to_bytes(answer.challenge),
            expected_rp_id=settings.require_rp_id(),
            expected_origin=settings.list_expected_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS as error:
        raise InvalidPasskeyError from error
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_current_time()
    return session.get_one(Account, passkey.account_id)
