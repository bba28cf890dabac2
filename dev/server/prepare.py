"""Checks what the server needs, then creates and migrates the database: `python -m dev.server.prepare`."""

from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from myna.migrations.commands import create_database, upgrade_database
from myna.redis_client import get_redis
from myna.settings import get_settings
from myna.speech.flite import FliteNotFoundError, require_flite


def prepare_stack() -> None:
    settings = get_settings()
    try:
        require_flite()
        get_redis().ping()
        create_database()
    except FliteNotFoundError as error:
        raise SystemExit(str(error)) from error
    except RedisError as error:
        url = make_url(settings.redis_url)
        raise SystemExit(f"Cannot reach Redis at {url}. Start it, or set MYNA_REDIS_URL.") from error
    except OperationalError as error:
        url = make_url(settings.database_url)
        raise SystemExit(
            f"Cannot use MySQL at {url}: {error.orig}. Start it, or set MYNA_DATABASE_URL."
        ) from error
    upgrade_database()


if __name__ == "__main__":
    prepare_stack()
