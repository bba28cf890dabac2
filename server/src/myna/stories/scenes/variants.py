"""Conditional parts of an SVG: closed eyes under `zzz`, or no background sun beside the `sun` sprite."""

from collections.abc import Iterable


def apply_variants(svg: str, sprite_names: Iterable[str]) -> str:
    """Display the elements of class `show-NAME` and hide those of class `hide-NAME`, for each name."""
    rules = "".join(
        f".show-{name}{{display:inline}}.hide-{name}{{display:none}}"
        for name in sorted(set(sprite_names))
        if f"show-{name}" in svg or f"hide-{name}" in svg
    )
    if not rules:
        return svg
    body, closing_tag, rest = svg.rpartition("</svg>")
    return f"{body}<style>{rules}</style>{closing_tag}{rest}"
