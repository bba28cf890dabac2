"""Artwork made of plain rectangles, whose pixels are easy to assert on."""

from myna.stories.scenes.artwork import Anchor, Background, Facing, Sprite, SpriteKind, Terrain

RED = (255, 0, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)


def build_svg(body: str, width: int, height: int) -> str:
    return f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {width} {height}">{body}</svg>'


def build_sprite(
    name: str = "block",
    *,
    height: float = 1,
    width: int = 50,
    facing: Facing = Facing.FRONT,
    anchor: Anchor = Anchor.GROUND,
    kind: SpriteKind = SpriteKind.CHARACTER,
    body: str | None = None,
) -> Sprite:
    """Return a sprite on a canvas of `width` by 100, which is red unless `body` is given."""
    svg = build_svg(body or f'<rect width="{width}" height="100" fill="red"/>', width, 100)
    return Sprite(name=name, svg=svg, height=height, facing=facing, anchor=anchor, kind=kind)


def build_background(terrain: Terrain = Terrain.LAND, body: str = "") -> Background:
    svg = build_svg(f'<rect width="960" height="540" fill="white"/>{body}', 960, 540)
    return Background(name="blank", svg=svg, terrain=terrain)
