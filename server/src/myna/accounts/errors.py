from myna.errors import MynaError
from myna.rate_limits import RateLimitedError


class UnauthorizedError(MynaError):
    status_code = 401
    code = "unauthorized"
    message = "The session token is missing, invalid, expired or revoked."

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class InvalidCodeError(MynaError):
    status_code = 400
    code = "invalid_code"
    message = "The sign-in code is wrong, expired or already used."


class TooManyAttemptsError(RateLimitedError):
    code = "too_many_attempts"
    message = "Too many wrong codes for this address; see the Retry-After header."


class MailUnavailableError(MynaError):
    status_code = 503
    code = "mail_unavailable"
    message = "The SMTP server did not accept the message."
