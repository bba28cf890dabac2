"""Scene images: separate layers for the video, or one composed image."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from PIL import Image

from myna.stories.scenes.artwork import Background, Sprite
from myna.stories.scenes.drawing import draw_placement
from myna.stories.scenes.layout import SCENE_HEIGHT, SCENE_WIDTH, Placement, compute_layout
from myna.stories.scenes.raster import Box, rasterize_svg, wrap_svg
from myna.stories.scenes.variants import apply_variants

# Part of media cache keys: increment it when the same inputs give different pixels.
SCENE_RENDERER_VERSION = 3

# Scene units around a placement that contain any support.
_LAYER_PADDING = 80


@dataclass(frozen=True)
class SpriteLayer:
    """An RGBA image of a sprite with its shadow or support, and its pixel offset in the scene."""

    image: Image.Image
    left: int
    top: int
    placement: Placement


@dataclass(frozen=True)
class SceneLayers:
    """An RGB background, and one layer per sprite in the order of the scene line."""

    background: Image.Image
    sprites: list[SpriteLayer]


def render_layers(background: Background, sprites: Sequence[Sprite], width: int = SCENE_WIDTH) -> SceneLayers:
    """Rasterise a 16:9 scene that is `width` pixels wide."""
    placements = compute_layout(background.terrain, sprites)
    background_svg = apply_variants(background.svg, (sprite.name for sprite in sprites))
    return SceneLayers(
        _render_background(background_svg, width).copy(),
        [_render_sprite_layer(placement, width / SCENE_WIDTH) for placement in placements],
    )


def render_scene(background: Background, sprites: Sequence[Sprite], width: int = SCENE_WIDTH) -> Image.Image:
    """Return the composed 16:9 RGB image."""
    layers = render_layers(background, sprites, width)
    for layer in layers.sprites:
        layers.background.paste(layer.image, (layer.left, layer.top), layer.image)
    return layers.background


@lru_cache(maxsize=16)
def _render_background(svg: str, width: int) -> Image.Image:
    size = (width, round(width * SCENE_HEIGHT / SCENE_WIDTH))
    return rasterize_svg(svg, *size).convert("RGB").resize(size)


def _render_sprite_layer(placement: Placement, scale: float) -> SpriteLayer:
    half_width = placement.footprint_width / 2 + _LAYER_PADDING
    left = max(0, round((placement.box.center_x - half_width) * scale))
    top = max(0, round((placement.box.top - _LAYER_PADDING) * scale))
    width = round(min(SCENE_WIDTH, placement.box.center_x + half_width) * scale) - left
    height = round(min(SCENE_HEIGHT, placement.box.bottom + _LAYER_PADDING) * scale) - top
    markup = f'<g transform="scale({scale})">{draw_placement(placement)}</g>'
    image = rasterize_svg(wrap_svg(markup, Box(left, top, width, height)), width, height)
    bounds = image.getchannel("A").getbbox() or (0, 0, width, height)
    return SpriteLayer(image.crop(bounds), left + bounds[0], top + bounds[1], placement)
