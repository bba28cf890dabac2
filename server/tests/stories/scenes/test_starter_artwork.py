"""Checks of the artwork in content/, and of the command that previews it."""

from pathlib import Path

import pytest
from typer.testing import CliRunner, Result

from myna.content.cli import app
from myna.content.context import ContentContext
from myna.content.emoji import EmojiSet
from myna.content.options import DEFAULT_EMOJI_DIRECTORY
from myna.stories.content.artwork import Artwork, read_artwork
from myna.stories.scenes.raster import measure_svg, rasterize_svg

REPOSITORY_DIRECTORY = Path(__file__).parents[4]
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "content"
EMOJI_DIRECTORY = REPOSITORY_DIRECTORY / DEFAULT_EMOJI_DIRECTORY
BOOK = """
id: fables
title: Fables
translation: 寓言
collection: fables
cover: {color: blue, sprites: [fox]}
stories:
  - id: hungry-fox
    title: The Hungry Fox
    translation: 饿狐狸
    level: short
    source: Perry 15
    scenes: |
      SCENE_LINE
      A fox is hungry. | 一只狐狸饿了。
"""


@pytest.fixture(scope="module")
def artwork() -> Artwork:
    return read_artwork(ContentContext(CONTENT_DIRECTORY, EmojiSet(EMOJI_DIRECTORY)))


def run_preview(directory: Path, target: str, scene_line: str = "@ meadow fox") -> Result:
    """Preview a one-scene book that uses the starter artwork, writing to `directory`/output."""
    for name in ("sprites", "backgrounds"):
        if not (directory / name).exists():
            (directory / name).symlink_to(CONTENT_DIRECTORY / name)
    (directory / "stories").mkdir()
    (directory / "stories/fables.yaml").write_text(BOOK.replace("SCENE_LINE", scene_line), encoding="utf-8")
    options = ["--output", str(directory / "output"), "--emoji-directory", str(EMOJI_DIRECTORY)]
    return CliRunner().invoke(app, ["preview", str(directory), target, *options], env={"COLUMNS": "200"})


def test_every_sprite_paints_pixels(artwork: Artwork) -> None:
    assert artwork.sprites
    for sprite in artwork.sprites.values():
        assert measure_svg(sprite.svg).bounds.height > 16, sprite.name


def test_every_background_is_opaque_and_16_by_9(artwork: Artwork) -> None:
    assert artwork.backgrounds
    for background in artwork.backgrounds.values():
        image = rasterize_svg(background.svg, 160, 160)
        assert (image.size, image.getchannel("A").getextrema()) == ((160, 90), (255, 255)), background.name


def test_every_svg_file_is_indexed(artwork: Artwork) -> None:
    assert {path.stem for path in CONTENT_DIRECTORY.glob("sprites/*.svg")} <= artwork.sprites.keys()
    assert {path.stem for path in CONTENT_DIRECTORY.glob("backgrounds/*.svg")} <= artwork.backgrounds.keys()


@pytest.mark.parametrize("target", ["hungry-fox", "fables", "covers"])
def test_preview_writes_a_contact_sheet(tmp_path: Path, target: str) -> None:
    result = run_preview(tmp_path, target)

    expected_path = tmp_path / "output" / f"{target}-1.png"
    assert result.output.strip() == str(expected_path)
    assert expected_path.is_file()


@pytest.mark.parametrize(
    ("target", "scene_line", "expected"),
    [
        ("missing", "@ meadow fox", "no story or book has the id"),
        ("fables", "@ nowhere fox", "unknown background"),
        ("fables", "@ meadow nobody", "unknown sprites: nobody"),
        ("fables", "@ meadow fox fox fox fox fox", "more than 4 sprites"),
    ],
)
def test_preview_names_what_it_cannot_draw(
    tmp_path: Path, target: str, scene_line: str, expected: str
) -> None:
    result = run_preview(tmp_path, target, scene_line)

    assert result.exit_code == 2
    assert expected in result.output


@pytest.mark.parametrize("target", ["fables", "sprites"])
def test_preview_names_a_sprite_without_a_file(tmp_path: Path, target: str) -> None:
    (tmp_path / "sprites").mkdir()
    (tmp_path / "sprites/index.yaml").write_text("fox: {height: 0.6}")

    assert "'fox' has no usable SVG source" in run_preview(tmp_path, target).output
