"""Position, scale and facing of a scene's sprites, in the 960 by 540 units of a background."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from itertools import pairwise

from myna.stories.scenes.artwork import MAX_SPRITE_COUNT, Anchor, Facing, Sprite, SpriteKind, Terrain
from myna.stories.scenes.raster import Box, measure_svg

SCENE_WIDTH = 960
SCENE_HEIGHT = 540
GROUND_Y = 470
BANK_Y = 392
WATERLINE_Y = 478
MIN_SPRITE_SIZE = 72

_ADULT_HEIGHT = 290
_CLOSE_UP_HEIGHT = 215
_MAX_ZOOM = 1.7
_MAX_SPRITE_WIDTH = 440
_AIR_CENTER_Y = {SpriteKind.CHARACTER: 205, SpriteKind.PROP: 130}
_UNDERWATER_CENTER_Y = 290
_MARGIN = 28
_MIN_GAP = 18
_MAX_GAP = 130
_OVERHEAD_SIZE = 72
_OVERHEAD_GAP = 8
_SUBMERGED_FRACTIONS = {SpriteKind.CHARACTER: 0.24, SpriteKind.PROP: 0.08}
_MAX_BOAT_PASSENGER_HEIGHT = 1.2
_SHRINK_STEP = 0.97


class Support(StrEnum):
    """What the renderer draws with a sprite so that it belongs on the background."""

    NONE = "none"
    SHADOW = "shadow"
    RIPPLES = "ripples"
    POOL = "pool"
    TUB = "tub"
    BOAT = "boat"
    ISLET = "islet"
    CLOUD = "cloud"


_SUPPORTS = {
    Terrain.LAND: {Anchor.GROUND: Support.SHADOW, Anchor.SURFACE: Support.SHADOW, Anchor.WATER: Support.POOL},
    Terrain.INDOOR: {
        Anchor.GROUND: Support.SHADOW,
        Anchor.SURFACE: Support.SHADOW,
        Anchor.WATER: Support.TUB,
    },
    Terrain.SHORE: {
        Anchor.GROUND: Support.SHADOW,
        Anchor.SURFACE: Support.RIPPLES,
        Anchor.WATER: Support.RIPPLES,
    },
    Terrain.SEA: {
        Anchor.GROUND: Support.BOAT,
        Anchor.SURFACE: Support.RIPPLES,
        Anchor.WATER: Support.RIPPLES,
    },
    Terrain.UNDERWATER: {Anchor.GROUND: Support.SHADOW},
    Terrain.SKY: {Anchor.GROUND: Support.CLOUD, Anchor.SURFACE: Support.CLOUD, Anchor.WATER: Support.CLOUD},
}
_GROUND_LINES = {
    Terrain.LAND: GROUND_Y,
    Terrain.INDOOR: GROUND_Y,
    Terrain.SHORE: BANK_Y,
    Terrain.SEA: GROUND_Y - 20,
    Terrain.UNDERWATER: GROUND_Y,
    Terrain.SKY: GROUND_Y - 30,
}
_WATERLINES = {Support.RIPPLES: WATERLINE_Y, Support.POOL: GROUND_Y - 10, Support.TUB: GROUND_Y - 55}
_SUPPORT_WIDTH_RATIOS = {
    Support.RIPPLES: 1.2,
    Support.POOL: 1.4,
    Support.TUB: 1.2,
    Support.BOAT: 1.7,
    Support.ISLET: 1.35,
    Support.CLOUD: 1.4,
}


@dataclass(frozen=True)
class Placement:
    sprite: Sprite
    box: Box
    is_mirrored: bool
    support: Support
    symbol_name: str | None = None
    """The overhead symbol attached to this sprite, which selects its expression."""

    @property
    def footprint_width(self) -> float:
        return self.box.width * _SUPPORT_WIDTH_RATIOS.get(self.support, 1)

    @property
    def contact_y(self) -> float:
        """The y at which the sprite meets the ground or the water."""
        return self.box.bottom - self.box.height * _get_submerged_fraction(self.sprite, self.support)


def compute_layout(terrain: Terrain, sprites: Sequence[Sprite]) -> list[Placement]:
    """Return one placement per sprite, in the order of `sprites`, which is left to right."""
    if len(sprites) > MAX_SPRITE_COUNT:
        raise ValueError(f"sprites has {len(sprites)} items; the maximum is {MAX_SPRITE_COUNT}")
    # A symbol attaches to the preceding sprite; one with no such sprite has its own column.
    is_attached = [
        index > 0 and sprite.anchor is Anchor.OVERHEAD and sprites[index - 1].anchor is not Anchor.OVERHEAD
        for index, sprite in enumerate(sprites)
    ]
    row = [sprite for sprite, attached in zip(sprites, is_attached, strict=True) if not attached]
    has_symbol = [following for attached, following in pairwise([*is_attached, False]) if not attached]
    row_placements = iter(_place_row(terrain, row, has_symbol))
    placements: list[Placement] = []
    for sprite, attached in zip(sprites, is_attached, strict=True):
        if attached:
            placements[-1] = replace(placements[-1], symbol_name=sprite.name)
            placements.append(_place_overhead(sprite, placements[-1]))
        else:
            placements.append(next(row_placements))
    return placements


def get_aspect_ratio(sprite: Sprite) -> float:
    bounds = measure_svg(sprite.svg).bounds
    return bounds.width / bounds.height


def _place_row(terrain: Terrain, sprites: Sequence[Sprite], has_symbol: Sequence[bool]) -> list[Placement]:
    if not sprites:
        return []
    supports = [_choose_support(terrain, sprite) for sprite in sprites]
    footprint_ratios = [
        get_aspect_ratio(sprite) * _SUPPORT_WIDTH_RATIOS.get(support, 1)
        for sprite, support in zip(sprites, supports, strict=True)
    ]
    top_margins = [_MARGIN + (_OVERHEAD_SIZE if is_present else 0) for is_present in has_symbol]
    heights = _compute_heights(sprites, footprint_ratios, _GROUND_LINES[terrain] - max(top_margins))
    column_widths = _compute_column_widths(heights, footprint_ratios)
    free_width = SCENE_WIDTH - 2 * _MARGIN - sum(column_widths)
    gap = min(_MAX_GAP, max(_MIN_GAP, free_width / (len(sprites) + 1)))
    left = (SCENE_WIDTH - sum(column_widths) - gap * (len(sprites) - 1)) / 2

    placements = []
    for index, sprite in enumerate(sprites):
        height = heights[index]
        width = height * get_aspect_ratio(sprite)
        top = max(top_margins[index], _compute_top(terrain, sprite, supports[index], height))
        box = Box(left + (column_widths[index] - width) / 2, top, width, height)
        is_mirrored = sprite.facing not in (Facing.FRONT, _choose_facing(sprites, index))
        placements.append(Placement(sprite, box, is_mirrored, supports[index]))
        left += column_widths[index] + gap
    return placements


def _compute_heights(
    sprites: Sequence[Sprite], footprint_ratios: Sequence[float], max_height: float
) -> list[float]:
    """Apply one scale to all sprites: zoom in on small ones, and out until the row fits."""
    tallest = max(sprite.height for sprite in sprites)
    scale = min(
        max(_ADULT_HEIGHT, _CLOSE_UP_HEIGHT / tallest), _ADULT_HEIGHT * _MAX_ZOOM, max_height / tallest
    )
    scale = min(
        scale, *(_MAX_SPRITE_WIDTH / (sprite.height * get_aspect_ratio(sprite)) for sprite in sprites)
    )
    available_width = SCENE_WIDTH - 2 * _MARGIN - _MIN_GAP * (len(sprites) - 1)
    # This terminates because four sprites of MIN_SPRITE_SIZE fit with the widest support.
    while True:
        heights = [
            max(sprite.height * scale, MIN_SPRITE_SIZE / max(1, get_aspect_ratio(sprite)))
            for sprite in sprites
        ]
        if sum(_compute_column_widths(heights, footprint_ratios)) <= available_width:
            return heights
        scale *= _SHRINK_STEP


def _choose_support(terrain: Terrain, sprite: Sprite) -> Support:
    support = _SUPPORTS[terrain].get(sprite.anchor, Support.NONE)
    fits_in_boat = (
        sprite.kind is SpriteKind.CHARACTER
        and sprite.height <= _MAX_BOAT_PASSENGER_HEIGHT
        and get_aspect_ratio(sprite) < 1
    )
    return Support.ISLET if support is Support.BOAT and not fits_in_boat else support


def _choose_facing(sprites: Sequence[Sprite], index: int) -> Facing:
    """Face the side with more characters, and the first character on a tie. Alone, face the props."""
    left, right = sprites[:index], sprites[index + 1 :]
    left_count, right_count = _count_characters(left), _count_characters(right)
    if left_count or right_count:
        return Facing.RIGHT if right_count > left_count else Facing.LEFT
    return Facing.RIGHT if len(right) >= len(left) else Facing.LEFT


def _count_characters(sprites: Sequence[Sprite]) -> int:
    return sum(sprite.kind is SpriteKind.CHARACTER for sprite in sprites)


def _compute_column_widths(heights: Sequence[float], footprint_ratios: Sequence[float]) -> list[float]:
    """A column holds a sprite, its support, and a symbol above it."""
    return [
        max(height * ratio, _OVERHEAD_SIZE) for height, ratio in zip(heights, footprint_ratios, strict=True)
    ]


def _get_submerged_fraction(sprite: Sprite, support: Support) -> float:
    return _SUBMERGED_FRACTIONS[sprite.kind] if support in _WATERLINES else 0


def _compute_top(terrain: Terrain, sprite: Sprite, support: Support, height: float) -> float:
    if support is Support.NONE:
        center_y = _UNDERWATER_CENTER_Y if terrain is Terrain.UNDERWATER else _AIR_CENTER_Y[sprite.kind]
        return center_y - height / 2
    contact_y = _WATERLINES.get(support, _GROUND_LINES[terrain])
    return min(contact_y - height * (1 - _get_submerged_fraction(sprite, support)), SCENE_HEIGHT - height)


def _place_overhead(symbol: Sprite, owner: Placement) -> Placement:
    aspect_ratio = get_aspect_ratio(symbol)
    height = _OVERHEAD_SIZE / max(1, aspect_ratio)
    width = height * aspect_ratio
    # The head of a wide sprite is near its leading edge; that of an upright one is central.
    direction = {Facing.LEFT: -1, Facing.FRONT: 0, Facing.RIGHT: 1}[owner.sprite.facing]
    head_offset = (
        max(0, owner.box.width - max(width, owner.box.height * 0.6))
        * 0.45
        * (-direction if owner.is_mirrored else direction)
    )
    left = owner.box.center_x + head_offset - width / 2
    box = Box(left, owner.box.top - _OVERHEAD_GAP - height, width, height)
    return Placement(symbol, box, is_mirrored=False, support=Support.NONE)
