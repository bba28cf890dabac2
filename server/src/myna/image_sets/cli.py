import json
from pathlib import Path
from typing import Annotated

import typer

from myna.errors import MynaError

app = typer.Typer(help="Generate cards from photos.", no_args_is_help=True)


@app.command("extract")
def extract_cards(
    photos: Annotated[list[Path], typer.Argument(metavar="PHOTO...", exists=True, dir_okay=False)],
    is_json: Annotated[bool, typer.Option("--json", help="Print JSON.")] = False,
) -> None:
    """Print the cards that the worker makes of the photos, in reading order. Needs no database."""
    from myna.image_sets.photos import decode_photo
    from myna.image_sets.recognition.cards import build_cards
    from myna.image_sets.recognition.reading import read_lines

    cards = []
    for page_number, path in enumerate(photos, start=1):
        try:
            with path.open("rb") as file:
                photo = decode_photo(file, page_number)
        except MynaError as error:
            typer.echo(f"{path}: {error.message}", err=True)
            raise typer.Exit(1) from error
        cards += build_cards(read_lines(photo)).cards

    if is_json:
        records = [{"kind": card.kind, "text": card.text, "translation": card.translation} for card in cards]
        typer.echo(json.dumps({"cards": records}, ensure_ascii=False, indent=2))
    elif cards:
        for card in cards:
            typer.echo(f"{card.kind:<10}{card.text}  {card.translation or ''}".rstrip())
    else:
        typer.echo("No English text found", err=True)
