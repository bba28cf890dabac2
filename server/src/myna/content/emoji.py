"""The Fluent Emoji Flat images, read from their Iconify npm package."""

import json
from pathlib import Path


class EmojiSet:
    def __init__(self, package_directory: Path) -> None:
        icon_set = json.loads((package_directory / "icons.json").read_bytes())
        self._width: int = icon_set["width"]
        self._height: int = icon_set["height"]
        self._bodies: dict[str, str] = {name: icon["body"] for name, icon in icon_set["icons"].items()}
        for name, alias in icon_set.get("aliases", {}).items():
            body = self._bodies[alias["parent"]]
            if alias.get("hFlip"):
                body = f'<g transform="translate({self._width} 0) scale(-1 1)">{body}</g>'
            self._bodies[name] = body

    def __contains__(self, name: str) -> bool:
        return name in self._bodies

    def list_names(self) -> list[str]:
        return list(self._bodies)

    def build_svg(self, name: str, size: int = 384) -> str:
        """Return a square SVG document, `size` pixels wide, which can also be nested in another."""
        return (
            f'<svg xmlns="http://www.w3.org/2000/svg" width="{size}" height="{size}" '
            f'viewBox="0 0 {self._width} {self._height}">{self._bodies[name]}</svg>'
        )
