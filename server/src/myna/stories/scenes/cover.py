"""The 3:4 book cover. Its top 40% is plain, because the app draws the title there in dark ink."""

from collections.abc import Sequence
from enum import StrEnum

from PIL import Image

from myna.stories.scenes.artwork import Anchor, Facing, Sprite, SpriteKind
from myna.stories.scenes.drawing import draw_placement
from myna.stories.scenes.layout import Placement, Support, get_aspect_ratio
from myna.stories.scenes.raster import Box, rasterize_svg, wrap_svg

MAX_COVER_SPRITE_COUNT = 2

_CANVAS = Box(0, 0, 360, 480)
_ART_AREA = Box(40, 205, 304, 235)
_GAP = 8
_MIN_HEIGHT_RATIO = 0.45
_MAX_HEIGHT_RATIO = 1.35
# The share of the free height that lies below an air sprite: a sun is higher than a dragon.
_AIR_ELEVATIONS = {SpriteKind.CHARACTER: 0.4, SpriteKind.PROP: 0.85}


class CoverColor(StrEnum):
    YELLOW = "yellow"
    PURPLE = "purple"
    GREEN = "green"
    CORAL = "coral"
    BLUE = "blue"


# Paper and hill.
_PALETTES = {
    CoverColor.YELLOW: ("#FFCB6B", "#F5A93B"),
    CoverColor.PURPLE: ("#BBA9FF", "#9781F5"),
    CoverColor.GREEN: ("#8EE0C0", "#57C79E"),
    CoverColor.CORAL: ("#FFAC9C", "#F78672"),
    CoverColor.BLUE: ("#A5D6FF", "#6FB4F2"),
}


def render_cover(color: CoverColor, sprites: Sequence[Sprite], width: int = 480) -> Image.Image:
    """Return an RGB cover that is `width` pixels wide and shows one or two sprites."""
    if not 1 <= len(sprites) <= MAX_COVER_SPRITE_COUNT:
        raise ValueError(f"sprites has {len(sprites)} items; expected 1 to {MAX_COVER_SPRITE_COUNT}")
    paper, hill = _PALETTES[color]
    markup = (
        f'<rect width="360" height="480" fill="{paper}"/>'
        '<circle cx="192" cy="352" r="148" fill="#fff" opacity=".3"/>'
        '<path d="M52 214q2 12 14 14q-12 2-14 14q-2-12-14-14q12-2 14-14ZM326 214q2 8 10 10q-8 2-10 10'
        'q-2-8-10-10q8-2 10-10Z" fill="#fff" opacity=".8"/>'
        f'<path d="M0 408Q190 350 360 404V480H0Z" fill="{hill}"/>'
        '<rect width="22" height="480" fill="#2A2018" opacity=".13"/>'
        + "".join(draw_placement(placement) for placement in _place_sprites(sprites))
    )
    return rasterize_svg(wrap_svg(markup, _CANVAS), width, round(width * 4 / 3)).convert("RGB")


def _place_sprites(sprites: Sequence[Sprite]) -> list[Placement]:
    # The first sprite is the subject, so the second is never much taller.
    heights = [
        min(max(sprite.height / sprites[0].height, _MIN_HEIGHT_RATIO), _MAX_HEIGHT_RATIO)
        for sprite in sprites
    ]
    widths = [height * get_aspect_ratio(sprite) for height, sprite in zip(heights, sprites, strict=True)]
    total_gap = _GAP * (len(sprites) - 1)
    scale = min(_ART_AREA.height / max(heights), (_ART_AREA.width - total_gap) / sum(widths))
    left = _ART_AREA.center_x - (sum(widths) * scale + total_gap) / 2
    placements = []
    for sprite, width, height, facing in zip(
        sprites, widths, heights, (Facing.RIGHT, Facing.LEFT), strict=False
    ):
        is_in_air = sprite.anchor is Anchor.AIR
        elevation = _AIR_ELEVATIONS[sprite.kind] * (_ART_AREA.height - height * scale) if is_in_air else 0
        box = Box(left, _ART_AREA.bottom - elevation - height * scale, width * scale, height * scale)
        is_mirrored = sprite.facing not in (Facing.FRONT, facing)
        placements.append(Placement(sprite, box, is_mirrored, Support.NONE if is_in_air else Support.SHADOW))
        left = box.right + _GAP
    return placements
