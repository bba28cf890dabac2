"""Turns a photo upright and recognizes its lines."""

import cmath
import math
from dataclasses import replace
from itertools import pairwise
from statistics import fmean

import numpy as np
from cv2.typing import MatLike
from PIL.Image import Image

from myna.image_sets.recognition.lines import Line, PageLines
from myna.image_sets.recognition.networks import Character, recognize_characters
from myna.image_sets.recognition.regions import (
    Region,
    crop_region,
    detect_cores,
    fit_region,
    measure_text_angle,
    rotate_image,
)

# Up to this skew, deskewing the lines' coordinates is enough.
MAX_SKEW_DEGREES = 12
ORIENTATION_SAMPLE_COUNT = 3
# The following lengths are multiples of the line height.
ORIENTATION_SAMPLE_WIDTH = 6
MIN_COLUMN_GAP = 1.3
CHARACTER_HALF_WIDTH = 0.2
POINT_COUNT = 7
# Bounds the time that one page takes. A dense word list has about 150.
MAX_REGION_COUNT = 300


def read_lines(photo: Image) -> PageLines:
    """Recognize the lines of an RGB `photo`, whatever its rotation."""
    image: MatLike = np.ascontiguousarray(np.asarray(photo)[:, :, ::-1])
    cores = detect_cores(image)
    angle = measure_text_angle(cores)
    quarter_turn = 90 * round(angle / 90)
    rotation = quarter_turn if abs(angle - quarter_turn) <= MAX_SKEW_DEGREES else angle
    if rotation:
        image = rotate_image(image, rotation)
        cores = detect_cores(image)
    height, width = image.shape[:2]
    if _is_upside_down(image, _fit_regions(cores)):
        rotation += 180
        image = rotate_image(image, 180)
        cores = [np.array([width, height], np.float32) - core for core in cores]
    skew = measure_text_angle(cores)
    lines = [
        _deskew_line(line, skew, complex(width, height) / 2)
        for region in _fit_regions(cores)
        for line in _read_region(image, region)
    ]
    return PageLines(lines, width, height, rotation=90 * round(rotation / 90) % 360)


def _fit_regions(cores: list[MatLike]) -> list[Region]:
    """Return the regions, widest first."""
    regions = filter(None, map(fit_region, cores))
    return sorted(regions, key=lambda region: region.left - region.right)[:MAX_REGION_COUNT]


def _is_upside_down(image: MatLike, regions: list[Region]) -> bool:
    """Compare how confidently the start of the widest lines is recognized either way up."""
    upright_score = inverted_score = 0.0
    for region in regions[:ORIENTATION_SAMPLE_COUNT]:
        crop = crop_region(image, region)[:, : round(ORIENTATION_SAMPLE_WIDTH * region.height)]
        upright_score += _score_crop(crop)
        inverted_score += _score_crop(rotate_image(crop, 180))
    return inverted_score > upright_score


def _score_crop(crop: MatLike) -> float:
    return sum(character.confidence**8 for character in recognize_characters(crop) if character.text != " ")


def _read_region(image: MatLike, region: Region) -> list[Line]:
    """Return the text of `region`, split wherever a gap is wide enough to separate columns."""
    characters = recognize_characters(crop_region(image, region))
    visible_indexes = [index for index, character in enumerate(characters) if character.text.strip()]
    if not visible_indexes:
        return []
    min_gap = MIN_COLUMN_GAP * region.height / (region.right - region.left)
    starts = [
        index
        for previous_index, index in pairwise(visible_indexes)
        if characters[index].position - characters[previous_index].position > min_gap
    ]
    boundaries = [visible_indexes[0], *starts, len(characters)]
    return [_create_line(characters[start:end], region) for start, end in pairwise(boundaries)]


def _create_line(characters: list[Character], region: Region) -> Line:
    visible = [character for character in characters if character.text.strip()]
    width, padding = region.right - region.left, CHARACTER_HALF_WIDTH * region.height
    xs = np.linspace(
        region.left + visible[0].position * width - padding,
        region.left + visible[-1].position * width + padding,
        POINT_COUNT,
    )
    ys = region.curve(np.clip(xs, *region.curve.domain))
    letters = [character for character in visible if character.text.isascii() and character.text.isalpha()]
    return Line(
        text="".join(character.text for character in characters).strip(),
        points=tuple(zip(xs.tolist(), ys.tolist(), strict=True)),
        height=region.height,
        confidence=fmean(character.confidence for character in visible),
        min_confidence=min((letter.confidence for letter in letters), default=1),
    )


def _deskew_line(line: Line, skew: float, centre: complex) -> Line:
    turn = cmath.rect(1, -math.radians(skew))
    points = [(complex(x, y) - centre) * turn + centre for x, y in line.points]
    return replace(line, points=tuple(sorted((point.real, point.imag) for point in points)))
