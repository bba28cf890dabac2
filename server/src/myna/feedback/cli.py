import textwrap
import unicodedata
from typing import Annotated

import typer

app = typer.Typer(help="Read feedback from parents.", no_args_is_help=True)


def escape_control_characters(text: str) -> str:
    """Keep a message from sending escape sequences to the operator's terminal."""
    return "".join(
        repr(character)[1:-1] if unicodedata.category(character) == "Cc" and character != "\n" else character
        for character in text
    )


@app.command("list")
def print_feedback(limit: Annotated[int, typer.Option(min=1, help="The number of messages.")] = 50) -> None:
    """Print the newest messages first."""
    from myna.database import open_session
    from myna.feedback.service import list_feedback

    with open_session() as session:
        messages = list_feedback(session, limit)
    if not messages:
        typer.echo("No feedback.")
    for feedback in messages:
        heading = (
            f"{feedback.created_at:%Y-%m-%d %H:%M} UTC  {feedback.category}  {feedback.app_version!r}  "
            f"{feedback.reply_email or 'no reply address'}"
        )
        typer.echo(f"{heading}\n{textwrap.indent(escape_control_characters(feedback.message), '    ')}\n")
