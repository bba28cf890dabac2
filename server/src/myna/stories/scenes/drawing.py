"""SVG markup for one placed sprite and its support."""

from base64 import b64encode

from myna.stories.scenes.layout import Placement, Support
from myna.stories.scenes.raster import measure_svg
from myna.stories.scenes.variants import apply_variants

# Each support is the markup behind the sprite and the markup in front of it. The origin is the
# contact point, and x runs from -100 to 100 across the footprint.
_RIPPLES = (
    '<path d="M-84 0q14 9 28 0q14 9 28 0q14 9 28 0q14 9 28 0q14 9 28 0q14 9 28 0" fill="none" '
    'stroke="#fff" stroke-opacity=".85" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>'
)
_SUPPORT_MARKUP = {
    Support.NONE: ("", ""),
    Support.SHADOW: ('<ellipse cy="-2" rx="96" ry="13" fill="#2A2018" opacity=".16"/>', ""),
    Support.RIPPLES: ('<ellipse cy="4" rx="98" ry="18" fill="#fff" opacity=".22"/>', _RIPPLES),
    Support.POOL: (
        '<ellipse cy="8" rx="100" ry="32" fill="#D9C9A0"/><ellipse cy="8" rx="94" ry="27" fill="#62BDEB"/>',
        f'<g transform="scale(.9)">{_RIPPLES}</g>',
    ),
    Support.TUB: (
        '<ellipse cy="54" rx="92" ry="9" fill="#2A2018" opacity=".16"/>'
        '<ellipse rx="98" ry="14" fill="#8A5A3B"/><ellipse rx="91" ry="10" fill="#7CCBF2"/>',
        '<path d="M-98 0Q0 22 98 0L84 50Q0 66-84 50Z" fill="#B97F4F"/>'
        '<path d="M-93 16Q0 36 93 16M-87 39Q0 56 87 39" fill="none" stroke="#7A5236" stroke-width="5"/>',
    ),
    Support.BOAT: (
        '<ellipse cy="24" rx="100" ry="14" fill="#fff" opacity=".25"/>'
        '<path d="M-96-36Q0-52 96-36Q0 10-96-36Z" fill="#6E452C"/>',
        '<path d="M-96-36Q0-14 96-36Q88 12 56 24H-56Q-88 12-96-36Z" fill="#B9763F"/>'
        '<path d="M-84-6Q0 10 84-6" fill="none" stroke="#9A5E31" stroke-width="3"/>'
        '<path d="M-95-36Q0-14 95-36" fill="none" stroke="#E0A565" stroke-width="9" stroke-linecap="round"/>'
        f'<g transform="translate(0 22) scale(.9)">{_RIPPLES}</g>',
    ),
    Support.ISLET: (
        '<ellipse cy="14" rx="100" ry="24" fill="#fff" opacity=".35"/>'
        '<path d="M-92 14Q-88-18 0-18T92 14Q80 30 0 30T-92 14Z" fill="#F3DCA4"/>'
        '<ellipse cy="-2" rx="70" ry="9" fill="#2A2018" opacity=".13"/>',
        "",
    ),
    Support.CLOUD: (
        '<path d="M-76 32a22 22 0 0 1-2-44a30 26 0 0 1 46-12a40 30 0 0 1 64 0a30 26 0 0 1 46 12'
        'a22 22 0 0 1-2 44Z" fill="#fff"/><ellipse rx="62" ry="9" fill="#D5E8F8"/>',
        "",
    ),
}
_MAX_SUPPORT_SCALE_Y = 1.2
# A faint dark edge separates a white sprite from snow and a green one from grass.
_EDGE_FILTER = (
    '<filter id="edge" color-interpolation-filters="sRGB">'
    '<feDropShadow dx="0" dy=".6" stdDeviation="1.3" flood-color="#2A2018" flood-opacity=".5"/></filter>'
)


def draw_placement(placement: Placement) -> str:
    """Return the markup of a sprite between the two halves of its support."""
    behind, in_front = _SUPPORT_MARKUP[placement.support]
    scale_x = placement.footprint_width / 200
    scale_y = 1 if placement.support is Support.TUB else min(scale_x, _MAX_SUPPORT_SCALE_Y)
    transform = f"translate({placement.box.center_x} {placement.contact_y}) scale({scale_x} {scale_y})"
    return (
        f'<g transform="{transform}">{behind}</g>{_draw_sprite(placement)}'
        f'<g transform="{transform}">{in_front}</g>'
    )


def _draw_sprite(placement: Placement) -> str:
    box = placement.box
    image = f'{_EDGE_FILTER}<g filter="url(#edge)">{_embed_sprite(placement)}</g>'
    if placement.contact_y >= box.bottom:
        return image
    # The part below the waterline is translucent.
    return (
        '<linearGradient id="depth" gradientUnits="userSpaceOnUse" x2="0" '
        f'y1="{placement.contact_y + 2}" y2="{placement.contact_y + 4}">'
        '<stop stop-color="#fff"/><stop offset="1" stop-color="#fff" stop-opacity=".4"/></linearGradient>'
        f'<mask id="water"><rect x="{box.left}" y="{box.top}" width="{box.width}" height="{box.height}" '
        f'fill="url(#depth)"/></mask><g mask="url(#water)">{image}</g>'
    )


def _embed_sprite(placement: Placement) -> str:
    """Return an image element whose painted bounds fill the placement's box."""
    box, metrics = placement.box, measure_svg(placement.sprite.svg)
    svg = apply_variants(placement.sprite.svg, [placement.symbol_name] if placement.symbol_name else [])
    scale_y = box.height / metrics.bounds.height
    scale_x = -scale_y if placement.is_mirrored else scale_y
    return (
        f'<image transform="translate({box.center_x} {box.top}) scale({scale_x} {scale_y})" '
        f'x="{-metrics.bounds.center_x}" y="{-metrics.bounds.top}" '
        f'width="{metrics.canvas_width}" height="{metrics.canvas_height}" '
        f'href="data:image/svg+xml;base64,{b64encode(svg.encode()).decode()}"/>'
    )
