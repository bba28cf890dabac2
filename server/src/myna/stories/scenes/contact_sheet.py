"""A grid of captioned pictures, for reviewing artwork and stories."""

import math
import textwrap
from collections.abc import Sequence
from dataclasses import dataclass

from PIL import Image, ImageDraw, ImageFont

_PADDING = 8
_FONT_SIZE = 14
_LINE_HEIGHT = 18
_CHARACTER_WIDTH = 7


@dataclass(frozen=True)
class Tile:
    image: Image.Image
    caption: str


def render_contact_sheet(tiles: Sequence[Tile], column_count: int) -> Image.Image:
    """Lay out one or more `tiles` in rows. Captions are wrapped, and support only Latin text."""
    tile_width = max(tile.image.width for tile in tiles)
    tile_height = max(tile.image.height for tile in tiles)
    captions = [_wrap_caption(tile.caption, tile_width // _CHARACTER_WIDTH) for tile in tiles]
    cell_width = tile_width + _PADDING
    cell_height = tile_height + max(map(len, captions)) * _LINE_HEIGHT + _PADDING
    row_count = math.ceil(len(tiles) / column_count)
    size = (min(column_count, len(tiles)) * cell_width + _PADDING, row_count * cell_height + _PADDING)

    sheet = Image.new("RGB", size, "white")
    draw = ImageDraw.Draw(sheet)
    font = ImageFont.load_default(_FONT_SIZE)
    for index, (tile, lines) in enumerate(zip(tiles, captions, strict=True)):
        row, column = divmod(index, column_count)
        left, top = _PADDING + column * cell_width, _PADDING + row * cell_height
        sheet.paste(tile.image, (left, top))
        for line_index, line in enumerate(lines):
            draw.text((left, top + tile_height + line_index * _LINE_HEIGHT), line, "black", font)
    return sheet


def _wrap_caption(caption: str, line_length: int) -> list[str]:
    return [line for paragraph in caption.splitlines() for line in textwrap.wrap(paragraph, line_length)]
