"""Removes a test stack's database and Redis keys: `python -m dev.server.discard`."""

from sqlalchemy import text

from myna.database import get_engine
from myna.redis_client import build_redis_key, get_redis

TEST_DATABASE_PREFIX = "myna_e2e_"


def discard_test_stack() -> None:
    database_name = get_engine().url.database or ""
    if not database_name.startswith(TEST_DATABASE_PREFIX):
        raise SystemExit(f"Database {database_name!r} does not start with {TEST_DATABASE_PREFIX!r}.")
    with get_engine().begin() as connection:
        connection.execute(text(f"DROP DATABASE `{database_name}`"))
    for key in get_redis().scan_iter(build_redis_key("*")):
        get_redis().delete(key)


if __name__ == "__main__":
    discard_test_stack()
