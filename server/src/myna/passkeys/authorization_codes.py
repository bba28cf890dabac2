"""Carries a credential from the passkey page to the app, as a one-time code bound by PKCE (RFC 7636).

The app then registers or signs in with that credential exactly as with one from the native API.
"""

import hashlib
import hmac
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from webauthn.helpers import bytes_to_base64url

from myna.errors import InvalidRequestError
from myna.passkeys.challenges import read_challenge
from myna.passkeys.errors import InvalidAuthorizationCodeError
from myna.passkeys.schemas import BrowserAuthorization, CodeExchange, PasskeyCredential
from myna.passkeys.settings import get_passkey_settings
from myna.redis_client import build_redis_key, get_redis

CODE_LIFETIME = timedelta(minutes=2)
CODE_BYTES = 32


def build_code_key(code: str) -> str:
    return build_redis_key("passkey-codes", code)


def create_redirect_url(authorization: BrowserAuthorization) -> str:
    if authorization.redirect_uri not in get_passkey_settings().redirect_uris:
        raise InvalidRequestError("redirectUri is not listed in MYNA_PASSKEY_REDIRECT_URIS.")
    read_challenge(authorization.challenge)
    code = secrets.token_urlsafe(CODE_BYTES)
    get_redis().set(build_code_key(code), authorization.model_dump_json(), ex=CODE_LIFETIME)
    return f"{authorization.redirect_uri}?{urlencode({'code': code, 'state': authorization.state})}"


def exchange_code(exchange: CodeExchange) -> PasskeyCredential:
    stored_json = get_redis().getdel(build_code_key(exchange.code))
    if stored_json is None:
        raise InvalidAuthorizationCodeError
    authorization = BrowserAuthorization.model_validate_json(stored_json)
    code_challenge = bytes_to_base64url(hashlib.sha256(exchange.code_verifier.encode()).digest())
    if not hmac.compare_digest(code_challenge, authorization.code_challenge):
        raise InvalidAuthorizationCodeError
    return authorization.credential
