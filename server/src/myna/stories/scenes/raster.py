"""SVG rasterisation and measurement."""

from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO

import resvg_py
from PIL import Image

_MEASUREMENT_SIZE = 256


@dataclass(frozen=True)
class Box:
    left: float
    top: float
    width: float
    height: float

    @property
    def right(self) -> float:
        return self.left + self.width

    @property
    def bottom(self) -> float:
        return self.top + self.height

    @property
    def center_x(self) -> float:
        return self.left + self.width / 2


@dataclass(frozen=True)
class SvgMetrics:
    """The size of an SVG's canvas and the bounds of its painted pixels, in the same unit."""

    canvas_width: int
    canvas_height: int
    bounds: Box


def rasterize_svg(svg: str, width: int, height: int) -> Image.Image:
    """Return an RGBA image that fits `width` by `height`. Raise ValueError for malformed SVG."""
    png = resvg_py.svg_to_bytes(svg_string=svg, width=width, height=height, skip_system_fonts=True)
    return Image.open(BytesIO(png)).convert("RGBA")


@lru_cache(maxsize=1024)
def measure_svg(svg: str) -> SvgMetrics:
    """Measure the painted bounds, so that padding in a source never makes a sprite float."""
    image = rasterize_svg(svg, _MEASUREMENT_SIZE, _MEASUREMENT_SIZE)
    bounds = image.getchannel("A").getbbox()
    if bounds is None:
        raise ValueError("svg paints no pixels")
    left, top, right, bottom = bounds
    return SvgMetrics(image.width, image.height, Box(left, top, right - left, bottom - top))


def wrap_svg(body: str, view_box: Box) -> str:
    return (
        '<svg xmlns="http://www.w3.org/2000/svg" '
        f'viewBox="{view_box.left} {view_box.top} {view_box.width} {view_box.height}">{body}</svg>'
    )
