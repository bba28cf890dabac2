import pytest
from alembic import command

from myna.migrations.commands import get_alembic_config

pytestmark = pytest.mark.usefixtures("database")


def test_migrations_match_the_models() -> None:
    command.check(get_alembic_config())
