"""Scene stills and book covers. The load stores what they show, and the first request rasterizes them."""

from typing import Literal

from pydantic import BaseModel

from myna.media.storage import MediaStorage
from myna.stories.scenes.artwork import Background, Sprite
from myna.stories.scenes.cover import CoverColor, render_cover
from myna.stories.scenes.render import SCENE_RENDERER_VERSION, SceneLayers, render_layers, render_scene

ImageSize = Literal["full", "thumbnail"]

_SCENE_WIDTHS: dict[ImageSize, int] = {"full": 1200, "thumbnail": 400}
_COVER_WIDTH = 480
_WEBP_QUALITY = 86


class _ImageSource(BaseModel):
    """A scene has a background, and a cover has a colour. An id names stored artwork by its content."""

    background_id: str | None = None
    cover_color: CoverColor | None = None
    sprite_ids: list[str]
    renderer_version: int = SCENE_RENDERER_VERSION


class ImageWriter:
    """Stores the sources of images. Each sprite and background is stored once, however often it is used."""

    def __init__(self, storage: MediaStorage) -> None:
        self._storage = storage
        self._artwork_ids: dict[Sprite | Background, str] = {}

    def store_scene(self, background: Background, sprites: list[Sprite]) -> str:
        sprite_ids = [self._store_artwork(sprite) for sprite in sprites]
        return self._store(_ImageSource(background_id=self._store_artwork(background), sprite_ids=sprite_ids))

    def store_cover(self, color: CoverColor, sprites: list[Sprite]) -> str:
        sprite_ids = [self._store_artwork(sprite) for sprite in sprites]
        return self._store(_ImageSource(cover_color=color, sprite_ids=sprite_ids))

    def _store_artwork(self, artwork: Sprite | Background) -> str:
        if artwork not in self._artwork_ids:
            self._artwork_ids[artwork] = self._store(artwork, "artwork")
        return self._artwork_ids[artwork]

    def _store(self, source: BaseModel, directory: str = "story-images") -> str:
        document = source.model_dump_json()
        source_id = self._storage.derive_name(document)
        if not self._storage.has_file(name := _get_source_name(directory, source_id)):
            self._storage.write_file(name, document.encode())
        return source_id


def get_image_url(image_id: str, size: ImageSize = "full") -> str:
    return f"/media/story-images/{size}/{image_id}.webp"


def render_story_image(storage: MediaStorage, image_id: str, size: ImageSize) -> str | None:
    """Return the image's name in `storage`, rasterizing it on first use. None if `image_id` is unknown."""
    name = f"story-images/{size}/{image_id}.webp"
    if storage.has_file(name):
        return name
    if not storage.has_file(_get_source_name("story-images", image_id)):
        return None
    source = _read_source(storage, image_id)
    sprites = _read_sprites(storage, source)
    if source.cover_color:
        image = render_cover(source.cover_color, sprites, _COVER_WIDTH)
    else:
        image = render_scene(_read_background(storage, source), sprites, _SCENE_WIDTHS[size])
    with storage.create_file(name) as path:
        image.save(path, "WEBP", quality=_WEBP_QUALITY, method=2)
    return name


def render_scene_layers(storage: MediaStorage, image_id: str) -> SceneLayers:
    source = _read_source(storage, image_id)
    return render_layers(_read_background(storage, source), _read_sprites(storage, source))


def _get_source_name(directory: str, source_id: str | None) -> str:
    return f"sources/{directory}/{source_id}.json"


def _read_source(storage: MediaStorage, image_id: str) -> _ImageSource:
    return _ImageSource.model_validate_json(storage.read_file(_get_source_name("story-images", image_id)))


def _read_background(storage: MediaStorage, source: _ImageSource) -> Background:
    return Background.model_validate_json(
        storage.read_file(_get_source_name("artwork", source.background_id))
    )


def _read_sprites(storage: MediaStorage, source: _ImageSource) -> list[Sprite]:
    return [
        Sprite.model_validate_json(storage.read_file(_get_source_name("artwork", sprite_id)))
        for sprite_id in source.sprite_ids
    ]
