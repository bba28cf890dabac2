"""Draws the cover of a textbook that has no cover file."""

import re
import textwrap
from dataclasses import dataclass
from xml.sax.saxutils import escape

from myna.content.emoji import EmojiSet
from myna.content.schemas import CoverColor, TextbookEntry

_WIDTH = 480
_HEIGHT = 640
_TITLE_LEFT = 62
_TITLE_LINE_LENGTH = 10
_TITLE_LINE_COUNT = 2
_VOLUME_SUFFIX = re.compile(r"\s*\b[1-6][AB]$")
# The center and radius of each circle that holds a lesson's image.
_BUBBLES = ((104, 318, 46), (408, 272, 42))


@dataclass(frozen=True)
class _Palette:
    sky: str
    far_hill: str
    near_hill: str
    ink: str


_PALETTES: dict[CoverColor, _Palette] = {
    "blue": _Palette("#A9DBFF", "#7FC4FA", "#58ABF0", "#123A6B"),
    "green": _Palette("#C4EFCB", "#94DBA4", "#63C57F", "#124A2A"),
    "yellow": _Palette("#FFE699", "#FFD15C", "#FFB224", "#4D3600"),
    "purple": _Palette("#D9D3FF", "#B9B0FB", "#988DF0", "#2F2885"),
    "coral": _Palette("#FFD3C7", "#FFB09C", "#FF8E73", "#73200F"),
}


def build_cover_svg(textbook: TextbookEntry, emoji: EmojiSet) -> str:
    palette = _PALETTES[textbook.cover.color]
    layers = [
        _draw_landscape(palette),
        _draw_bubbles(textbook, emoji),
        f'<ellipse cx="256" cy="580" rx="112" ry="16" fill="{palette.ink}" opacity=".16"/>',
        _draw_emoji(emoji, textbook.cover.image, center_x=256, center_y=448, size=272),
        _draw_title(textbook.title, palette),
        _draw_volume(textbook, palette),
        f'<rect width="28" height="{_HEIGHT}" fill="{palette.ink}" opacity=".16"/>',
        f'<rect x="28" width="4" height="{_HEIGHT}" fill="#fff" opacity=".45"/>',
    ]
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{_WIDTH}" height="{_HEIGHT}" '
        f'font-family="Inter" font-weight="800">{"".join(layers)}</svg>'
    )


def _draw_landscape(palette: _Palette) -> str:
    return (
        f'<rect width="{_WIDTH}" height="{_HEIGHT}" fill="{palette.sky}"/>'
        '<circle cx="256" cy="450" r="232" fill="#fff" opacity=".22"/>'
        '<circle cx="256" cy="450" r="172" fill="#fff" opacity=".42"/>'
        f'<path d="M0 500Q110 440 250 495T480 470V640H0Z" fill="{palette.far_hill}"/>'
        f'<path d="M0 580Q240 490 480 570V640H0Z" fill="{palette.near_hill}"/>'
    )


def _draw_emoji(emoji: EmojiSet, name: str, center_x: int, center_y: int, size: int) -> str:
    left, top = center_x - size // 2, center_y - size // 2
    return f'<g transform="translate({left} {top})">{emoji.build_svg(name, size)}</g>'


def _draw_bubbles(textbook: TextbookEntry, emoji: EmojiSet) -> str:
    """Show the images of the last units, since every first unit has a similar greeting."""
    unit_images = dict.fromkeys(unit.lessons[0].image for unit in reversed(textbook.units))
    images = [image for image in unit_images if image != textbook.cover.image]
    return "".join(
        f'<circle cx="{x}" cy="{y}" r="{radius}" fill="#fff"/>'
        + _draw_emoji(emoji, image, x, y, radius * 4 // 3)
        for image, (x, y, radius) in zip(images, _BUBBLES, strict=False)
    )


def _draw_title(title: str, palette: _Palette) -> str:
    lines = textwrap.wrap(_VOLUME_SUFFIX.sub("", title), _TITLE_LINE_LENGTH)
    # The font has no Chinese glyphs, and the app shows the full title beside the cover.
    if not title.isascii() or not 0 < len(lines) <= _TITLE_LINE_COUNT:
        lines = ["English"]
    font_size = min(68, 490 // max(map(len, lines)))
    return "".join(
        f'<text x="{_TITLE_LEFT}" y="{104 + index * (font_size + 2)}" font-size="{font_size}" '
        f'letter-spacing="-2" fill="{palette.ink}">{escape(line)}</text>'
        for index, line in enumerate(lines)
    )


def _draw_volume(textbook: TextbookEntry, palette: _Palette) -> str:
    label = f"{textbook.grade}{'A' if textbook.term == 'up' else 'B'}"
    return (
        f'<path d="M350 0H452V138L401 112L350 138Z" fill="{palette.ink}"/>'
        f'<text x="401" y="82" font-size="54" letter-spacing="-2" text-anchor="middle" fill="#fff">'
        f"{label}</text>"
    )
