"""Command-line parameters that several content commands take."""

from pathlib import Path
from typing import Annotated

import typer

DEFAULT_EMOJI_DIRECTORY = Path("node_modules/@iconify-json/fluent-emoji-flat")
DEFAULT_FONT_FILE = Path("node_modules/@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf")


def _check_emoji_directory(directory: Path) -> Path:
    if not (directory / "icons.json").is_file():
        raise typer.BadParameter(f"{directory} has no icons.json; run `npm ci`, or pass the package's path")
    return directory


ContentDirectory = Annotated[
    Path, typer.Argument(exists=True, file_okay=False, help="The content directory.")
]
EmojiDirectory = Annotated[
    Path, typer.Option(callback=_check_emoji_directory, help="The @iconify-json/fluent-emoji-flat package.")
]
FontFile = Annotated[Path, typer.Option(exists=True, dir_okay=False, help="The Inter font file for covers.")]
