"""The MySQL and Redis servers that tests and benchmarks use."""

import os

from sqlalchemy import URL, make_url


def get_database_url(database_name: str) -> URL:
    server_url = os.environ.get("MYNA_TEST_DATABASE_URL", "mysql+pymysql://root@127.0.0.1:3306/")
    return make_url(server_url).set(database=database_name)


def get_redis_url() -> str:
    return os.environ.get("MYNA_TEST_REDIS_URL", "redis://127.0.0.1:6379/0")
