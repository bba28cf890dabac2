"""Moving-window rate limits in Redis, shared by all API processes."""

import math
import time
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem, parse
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from pydantic import AfterValidator

from myna.errors import MynaError
from myna.hashing import compute_keyed_hash
from myna.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key
from myna.settings import get_settings


class RateLimitedError(MynaError):
    status_code = 429
    code = "rate_limited"
    message = "Too many requests; retry after the number of seconds in the Retry-After header."


def validate_rate_limit(limit: str) -> str:
    parse(limit)
    return limit


# A settings field in the notation of the `limits` package, such as "5 per 15 minutes".
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        key_prefix=build_redis_key("rate-limits"),
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return MovingWindowRateLimiter(storage)


def enforce_rate_limit(
    scope: str, identifier: str, limit: str, error_type: type[RateLimitedError] = RateLimitedError
) -> None:
    """Count one use of `scope` by `identifier`, and raise `error_type` if that exceeds `limit`."""
    item, key = parse(limit), compute_keyed_hash(scope, identifier)
    if not get_rate_limiter().hit(item, scope, key):
        raise error_type(headers=_build_retry_headers(item, scope, key))


def check_rate_limit(scope: str, identifier: str, limit: str) -> None:
    """Raise `RateLimitedError` if one more use of `scope` would exceed `limit`, without counting a use."""
    item, key = parse(limit), compute_keyed_hash(scope, identifier)
    if not get_rate_limiter().test(item, scope, key):
        raise RateLimitedError(headers=_build_retry_headers(item, scope, key))


def reset_rate_limit(scope: str, identifier: str, limit: str) -> None:
    get_rate_limiter().clear(parse(limit), scope, compute_keyed_hash(scope, identifier))


def _build_retry_headers(item: RateLimitItem, scope: str, key: str) -> dict[str, str]:
    reset_time = get_rate_limiter().get_window_stats(item, scope, key).reset_time
    return {"Retry-After": str(max(1, math.ceil(reset_time - time.time())))}


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
