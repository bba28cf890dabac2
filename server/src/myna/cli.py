"""The `myna` command. Commands import their heavy dependencies when they run."""

import json

import typer

from myna.content.cli import app as content_app
from myna.feedback.cli import app as feedback_app
from myna.image_sets.cli import app as cards_app
from myna.speech.cli import app as speech_app

app = typer.Typer(help="Operate the Myna server.", no_args_is_help=True, pretty_exceptions_enable=False)
database_app = typer.Typer(help="Manage the database at MYNA_DATABASE_URL.", no_args_is_help=True)

app.add_typer(database_app, name="database")
app.add_typer(content_app, name="content")
app.add_typer(speech_app, name="speech")
app.add_typer(cards_app, name="cards")
app.add_typer(feedback_app, name="feedback")


@database_app.command("create")
def run_database_create() -> None:
    """Create the database if it does not exist."""
    from myna.migrations.commands import create_database

    create_database()


@database_app.command("upgrade")
def run_database_upgrade() -> None:
    """Apply all pending migrations."""
    from myna.migrations.commands import upgrade_database

    upgrade_database()


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    from myna.main import create_app

    typer.echo(json.dumps(create_app().openapi(), indent=2, ensure_ascii=False))
