"""A recognized line of text and its geometry on the upright, deskewed page."""

from dataclasses import dataclass

import numpy as np


@dataclass(frozen=True)
class Line:
    text: str
    points: tuple[tuple[float, float], ...]
    """(x, y) along the line's vertical centre, from its first character to its last."""
    height: float
    confidence: float
    """The mean over its characters."""
    min_confidence: float
    """The minimum over its English letters."""

    @property
    def left(self) -> float:
        return self.points[0][0]

    @property
    def right(self) -> float:
        return self.points[-1][0]

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def y(self) -> float:
        return self.get_y((self.left + self.right) / 2)

    def get_y(self, x: float) -> float:
        xs, ys = zip(*self.points, strict=True)
        return float(np.interp(x, xs, ys))


@dataclass(frozen=True)
class PageLines:
    lines: list[Line]
    width: int
    height: int
    rotation: int
    """The multiple of 90 degrees, counter-clockwise, that turns the photo upright."""


def measure_overlap(first: Line, second: Line) -> float:
    """Return the horizontal overlap of two lines; a negative value is the gap between them."""
    return min(first.right, second.right) - max(first.left, second.left)


def measure_drop(upper: Line, lower: Line) -> float:
    """Return how far `lower` is below `upper` where they are closest, which holds on a curved page."""
    x = (max(upper.left, lower.left) + min(upper.right, lower.right)) / 2
    return lower.get_y(x) - upper.get_y(x)


def join_lines(first: Line, second: Line, separator: str = " ") -> Line:
    return Line(
        text=f"{first.text}{separator}{second.text}",
        points=tuple(sorted(first.points + second.points)),
        height=max(first, second, key=lambda line: line.width).height,
        confidence=max(first, second, key=lambda line: line.width).confidence,
        min_confidence=min(first.min_confidence, second.min_confidence),
    )
