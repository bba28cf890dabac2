"""The contact sheets that `myna content preview` writes."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from myna.stories.content.artwork import Artwork
from myna.stories.content.reading import ParsedStory, StoryContent
from myna.stories.content.schemas import BookEntry
from myna.stories.scenes.artwork import MAX_SPRITE_COUNT, Background, Sprite
from myna.stories.scenes.contact_sheet import Tile, render_contact_sheet
from myna.stories.scenes.cover import render_cover
from myna.stories.scenes.raster import rasterize_svg
from myna.stories.scenes.render import render_scene

_SCENE_WIDTH = 384
_COVER_WIDTH = 162
_SPRITE_SIZE = 120
_SPRITE_BACKDROP = "#CFE9C8"
_RANDOM_SCENE_COUNT = 40


class PreviewError(Exception):
    """The target is unknown, or has nothing that can be drawn."""


@dataclass(frozen=True)
class _Grid:
    column_count: int
    row_count: int


_SCENE_GRID = _Grid(column_count=4, row_count=5)
_SPRITE_GRID = _Grid(column_count=12, row_count=8)


def write_preview(content: StoryContent, target: str, output_directory: Path, seed: int) -> list[Path]:
    """Write the pages of `target` as TARGET-N.png, and return their paths."""
    tiles = list(_render_tiles(content, target, seed))
    if not tiles:
        raise PreviewError(f"target {target!r} has no pictures")
    grid = _SPRITE_GRID if target == "sprites" else _SCENE_GRID
    page_size = grid.column_count * grid.row_count
    output_directory.mkdir(parents=True, exist_ok=True)
    paths = []
    for page_number, start in enumerate(range(0, len(tiles), page_size), 1):
        path = output_directory / f"{target}-{page_number}.png"
        render_contact_sheet(tiles[start : start + page_size], grid.column_count).save(path)
        paths.append(path)
    return paths


def _render_tiles(content: StoryContent, target: str, seed: int) -> Iterator[Tile]:
    artwork = content.artwork
    if target == "sprites":
        yield from map(_render_sprite_tile, artwork.sprites.values())
    elif target == "backgrounds":
        yield from (_render_scene_tile(artwork, name, []) for name in artwork.backgrounds)
    elif target == "covers":
        yield from (_render_cover_tile(artwork, book) for book in content.books)
    elif target == "random":
        yield from _render_random_tiles(artwork, random.Random(seed))
    else:
        stories = [story for story in content.stories if target in (story.entry.id, story.book_id)]
        if not stories:
            raise PreviewError(f"no story or book has the id {target!r}; run `validate` if it should exist")
        for story in stories:
            yield from _render_story_tiles(artwork, story)


def _render_story_tiles(artwork: Artwork, story: ParsedStory) -> Iterator[Tile]:
    for scene_number, scene in enumerate(story.scenes, 1):
        tile = _render_scene_tile(artwork, scene.background, scene.sprites)
        text = " ".join(sentence.text for sentence in scene.sentences)
        yield Tile(tile.image, f"{story.entry.id} {scene_number} {tile.caption}\n{text}")


def _render_random_tiles(artwork: Artwork, generator: random.Random) -> Iterator[Tile]:
    for _ in range(_RANDOM_SCENE_COUNT if artwork.backgrounds and artwork.sprites else 0):
        sprite_names = generator.choices(list(artwork.sprites), k=generator.randint(1, MAX_SPRITE_COUNT))
        yield _render_scene_tile(artwork, generator.choice(list(artwork.backgrounds)), sprite_names)


def _render_scene_tile(artwork: Artwork, background_name: str, sprite_names: Sequence[str]) -> Tile:
    line = " ".join(["@", background_name, *sprite_names])
    if background_name not in artwork.backgrounds:
        raise PreviewError(f"unknown background {background_name!r} in {line!r}")
    if len(sprite_names) > MAX_SPRITE_COUNT:
        raise PreviewError(f"{line!r} has more than {MAX_SPRITE_COUNT} sprites")
    background, sprites = artwork.backgrounds[background_name], _get_sprites(artwork, sprite_names)
    _require_source(background)
    return Tile(render_scene(background, sprites, _SCENE_WIDTH), line)


def _render_cover_tile(artwork: Artwork, book: BookEntry) -> Tile:
    sprites = _get_sprites(artwork, book.cover.sprites)
    return Tile(render_cover(book.cover.color, sprites, _COVER_WIDTH), book.id)


def _render_sprite_tile(sprite: Sprite) -> Tile:
    _require_source(sprite)
    image = rasterize_svg(sprite.svg, _SPRITE_SIZE, _SPRITE_SIZE)
    backdrop = Image.new("RGB", (_SPRITE_SIZE, _SPRITE_SIZE), _SPRITE_BACKDROP)
    backdrop.paste(image, ((_SPRITE_SIZE - image.width) // 2, _SPRITE_SIZE - image.height), image)
    return Tile(backdrop, sprite.name)


def _get_sprites(artwork: Artwork, names: Sequence[str]) -> list[Sprite]:
    if unknown_names := [name for name in names if name not in artwork.sprites]:
        raise PreviewError(f"unknown sprites: {', '.join(unknown_names)}")
    for name in names:
        _require_source(artwork.sprites[name])
    return [artwork.sprites[name] for name in names]


def _require_source(item: Sprite | Background) -> None:
    if not item.svg:
        raise PreviewError(f"{item.name!r} has no usable SVG source; run `validate` for the cause")
