"""Reads the sprite and background indexes with their SVG sources."""

from collections.abc import Sequence
from dataclasses import dataclass
from xml.etree import ElementTree

from myna.content.context import ContentContext
from myna.content.problems import Location
from myna.stories.content.schemas import BackgroundIndex, SpriteIndex
from myna.stories.content.script import ScriptScene
from myna.stories.scenes.artwork import MAX_SPRITE_COUNT, Background, Sprite

_SPRITE_INDEX = "sprites/index.yaml"
_BACKGROUND_INDEX = "backgrounds/index.yaml"


@dataclass(frozen=True)
class Artwork:
    backgrounds: dict[str, Background]
    sprites: dict[str, Sprite]


def read_artwork(context: ContentContext) -> Artwork:
    return Artwork(_read_backgrounds(context), _read_sprites(context))


def check_scene_artwork(
    context: ContentContext, artwork: Artwork, scene: ScriptScene, location: Location
) -> None:
    context.check_name("background", scene.background, artwork.backgrounds, location)
    check_sprite_names(context, artwork, scene.sprites, location)
    if len(scene.sprites) > MAX_SPRITE_COUNT:
        context.add_error(
            location, f"Scene {' '.join(scene.sprites)!r} has more than {MAX_SPRITE_COUNT} sprites"
        )


def check_sprite_names(
    context: ContentContext, artwork: Artwork, names: Sequence[str], location: Location
) -> None:
    for name in names:
        context.check_name("sprite", name, artwork.sprites, location)


def _read_backgrounds(context: ContentContext) -> dict[str, Background]:
    index = context.read_file(_BACKGROUND_INDEX, BackgroundIndex)
    backgrounds = {}
    for name, entry in index.root.items() if index else ():
        svg = _read_svg(context, f"backgrounds/{name}.svg", Location(_BACKGROUND_INDEX, name))
        backgrounds[name] = Background(name=name, svg=svg, **entry.model_dump())
    return backgrounds


def _read_sprites(context: ContentContext) -> dict[str, Sprite]:
    index = context.read_file(_SPRITE_INDEX, SpriteIndex)
    sprites = {}
    for name, entry in index.root.items() if index else ():
        location = Location(_SPRITE_INDEX, name)
        if entry.emoji is None:
            svg = _read_svg(context, f"sprites/{name}.svg", location)
        else:
            context.check_image(entry.emoji, location)
            svg = context.emoji.build_svg(entry.emoji) if entry.emoji in context.emoji else ""
        sprites[name] = Sprite(name=name, svg=svg, **entry.model_dump())
    return sprites


def _read_svg(context: ContentContext, path: str, location: Location) -> str:
    """Return the source at `path`, or an empty string after reporting why it is unusable."""
    try:
        svg = (context.directory / path).read_text(encoding="utf-8")
        ElementTree.fromstring(svg)
    except OSError as error:
        context.add_error(location, f"Cannot read {path}: {error.strerror}")
    except (UnicodeDecodeError, ElementTree.ParseError) as error:
        context.add_error(location, f"{path} is not valid SVG: {error}")
    else:
        return svg
    return ""
