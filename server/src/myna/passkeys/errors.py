from myna.errors import MynaError

MAX_PASSKEY_COUNT = 10


class PasskeysUnavailableError(MynaError):
    status_code = 503
    code = "passkeys_unavailable"
    message = "MYNA_PASSKEY_RP_ID is not set."


class InvalidChallengeError(MynaError):
    status_code = 400
    code = "invalid_challenge"
    message = "The challenge is unknown, expired or already used."


class InvalidPasskeyError(MynaError):
    status_code = 400
    code = "invalid_passkey"
    message = "The credential is unknown or failed verification."


class InvalidAuthorizationCodeError(MynaError):
    status_code = 400
    code = "invalid_authorization_code"
    message = "The code is unknown, expired or already used, or codeVerifier does not match it."


class PasskeyLimitError(MynaError):
    status_code = 409
    code = "passkey_limit_reached"
    message = f"An account has at most {MAX_PASSKEY_COUNT} passkeys."
