from pathlib import Path
from typing import Annotated

import typer

from myna.content.spreadsheet.errors import SpreadsheetError


def import_textbook(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An XLSX or CSV file.")],
    directory: Annotated[
        Path, typer.Option(exists=True, file_okay=False, help="The content directory.")
    ] = Path("content"),
    sheet: Annotated[str | None, typer.Option(help="The XLSX sheet, if several hold cards.")] = None,
    encoding: Annotated[str, typer.Option(help="The encoding of a CSV file.")] = "utf-8-sig",
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Print the YAML and write nothing.")] = False,
) -> None:
    """Convert a spreadsheet with one card a row into a textbook file."""
    from myna.content.spreadsheet.building import build_textbook, format_textbook
    from myna.content.spreadsheet.parsing import parse_textbook
    from myna.content.spreadsheet.reading import read_table

    try:
        table = read_table(file, encoding, sheet)
        for header in table.ignored_headers:
            typer.echo(f"Ignored the unknown column {header!r}", err=True)
        textbook, output_path = build_textbook(parse_textbook(table.rows), directory)
    except SpreadsheetError as error:
        typer.echo(f"Cannot import {file.name}:\n{error}", err=True)
        raise typer.Exit(1) from error
    if dry_run:
        typer.echo(format_textbook(textbook), nl=False)
        return
    output_path.parent.mkdir(exist_ok=True)
    output_path.write_text(format_textbook(textbook), encoding="utf-8")
    card_count = sum(len(lesson.cards) for lesson in textbook.lessons)
    typer.echo(f"Wrote {output_path}: {len(textbook.lessons)} lessons, {card_count} cards.")
    typer.echo(f"Check it with `myna content validate {directory}`.")
