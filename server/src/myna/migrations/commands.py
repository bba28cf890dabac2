from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

from myna.settings import get_settings


def get_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "myna:migrations")
    return config


def create_database() -> None:
    """Create the configured database as utf8mb4, which is not every MySQL build's default."""
    url = make_url(get_settings().database_url)
    if not url.database:
        raise ValueError("MYNA_DATABASE_URL must include a database name")
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.begin() as connection:
        connection.exec_driver_sql(
            f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci"
        )


def upgrade_database() -> None:
    command.upgrade(get_alembic_config(), "head")
