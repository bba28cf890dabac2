"""Terminal output of the content commands. Progress bars go to stderr, so stdout can be parsed."""

from collections.abc import Sequence

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from myna.content.problems import Problem

_MAX_LISTED_ID_COUNT = 5


def create_progress() -> Progress:
    console = Console(stderr=True)
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    return Progress(*columns, console=console, transient=True, disable=not console.is_terminal)


def print_problems(severity: str, problems: Sequence[Problem]) -> None:
    for problem in problems:
        typer.echo(f"{severity}: {problem}")


def print_changed_ids(table_name: str, action: str, ids: Sequence[str]) -> None:
    if ids:
        id_list = f" ({', '.join(ids)})" if len(ids) <= _MAX_LISTED_ID_COUNT else ""
        typer.echo(f"{table_name}: {len(ids)} {action}{id_list}")
