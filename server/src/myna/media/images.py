"""Images whose SVG source is stored at load and rasterized on first request, without a worker."""

from pathlib import Path

import resvg_py

from myna.media.storage import MediaStorage

_FONT_NAME = "sources/font.ttf"


def store_font(storage: MediaStorage, font_file: Path) -> None:
    storage.write_file(_FONT_NAME, font_file.read_bytes())


def has_font(storage: MediaStorage) -> bool:
    return storage.has_file(_FONT_NAME)


def store_image(storage: MediaStorage, svg: str) -> str:
    """Store `svg`, whose width and height are the size in pixels, and return the URL of its PNG."""
    image_id = storage.derive_name(svg)
    if not storage.has_file(_get_source_name(image_id)):
        storage.write_file(_get_source_name(image_id), svg.encode())
    return f"/media/images/{image_id}.png"


def render_image(storage: MediaStorage, image_id: str) -> Path | None:
    """Return the path of the PNG, rasterizing it if this is its first use. None if `image_id` is unknown."""
    name = f"images/{image_id}.png"
    if not storage.has_file(name):
        if not storage.has_file(_get_source_name(image_id)):
            return None
        png = resvg_py.svg_to_bytes(
            svg_string=storage.read_file(_get_source_name(image_id)).decode(),
            font_files=[str(storage.get_path(_FONT_NAME))],
            skip_system_fonts=True,
        )
        storage.write_file(name, bytes(png))
    return storage.get_path(name)


def _get_source_name(image_id: str) -> str:
    return f"sources/images/{image_id}.svg"
