from functools import cache

from redis import Redis

from myna.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def build_redis_key(*parts: str) -> str:
    return ":".join([get_settings().redis_prefix, *parts])
