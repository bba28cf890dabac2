"""Finds the text lines of an image, and straightens each along its own curve."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.polynomial import Polynomial

from myna.image_sets.recognition.networks import detect_text

PIXEL_THRESHOLD = 0.3
REGION_THRESHOLD = 0.5
MIN_REGION_AREA = 12
# The detector marks a shrunken core of each line. This ratio restores the margin (DBNet's "unclip").
UNCLIP_RATIO = 1.6
MAX_CURVE_DEGREE = 4
# A curve gains one polynomial degree for each multiple of this aspect ratio.
ASPECT_RATIO_PER_DEGREE = 10


@dataclass(frozen=True)
class Region:
    """One text line, in image pixels."""

    left: float
    right: float
    height: float
    curve: Polynomial
    """The line's vertical centre at each x."""


def detect_cores(image: MatLike) -> list[MatLike]:
    """Return a contour around the core of each text line, in image pixels."""
    probabilities = detect_text(image)
    mask = (probabilities > PIXEL_THRESHOLD).astype(np.uint8)
    scale = np.array(image.shape[1::-1]) / probabilities.shape[::-1]
    cores = []
    for contour in cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)[0]:
        x, y, width, height = cv2.boundingRect(contour)
        interior = np.zeros((height, width), np.uint8)
        cv2.drawContours(interior, [contour], 0, (1,), cv2.FILLED, offset=(-x, -y))
        values = probabilities[y : y + height, x : x + width][interior > 0]
        if values.size >= MIN_REGION_AREA and values.mean() >= REGION_THRESHOLD:
            cores.append(((contour[:, 0] + 0.5) * scale).astype(np.float32))
    return cores


def measure_text_angle(cores: list[MatLike]) -> float:
    """Return the dominant direction of the lines, in degrees clockwise from horizontal, within ±90."""
    total = 0j
    for core in cores:
        first, second, third, _ = cv2.boxPoints(cv2.minAreaRect(core))
        short_edge, long_edge = sorted((complex(*(second - first)), complex(*(third - second))), key=abs)
        # Squaring doubles the angle, so that opposite directions add up.
        total += (long_edge / abs(long_edge)) ** 2 * (abs(long_edge) - abs(short_edge))
    return math.degrees(math.atan2(total.imag, total.real)) / 2


def fit_region(core: MatLike) -> Region | None:
    """Return the region around a horizontal `core`, or None if `core` is not horizontal."""
    columns, column_indexes = np.unique(core[:, 0], return_inverse=True)
    tops, bottoms = np.full(len(columns), np.inf), np.zeros(len(columns))
    np.minimum.at(tops, column_indexes, core[:, 1])
    np.maximum.at(bottoms, column_indexes, core[:, 1])
    if len(columns) < 3:
        return None
    pixel_size = float(columns[1] - columns[0])
    width = float(columns[-1] - columns[0]) + pixel_size
    thickness = float(np.median(bottoms - tops)) + 2 * pixel_size
    if thickness > 3 * width:
        return None
    margin = UNCLIP_RATIO * width * thickness / (2 * (width + thickness))
    aspect_ratio = width / thickness
    degree = 0 if aspect_ratio < 2 else min(MAX_CURVE_DEGREE, 1 + int(aspect_ratio / ASPECT_RATIO_PER_DEGREE))
    curve = Polynomial.fit(columns, (tops + bottoms) / 2, degree, w=bottoms - tops + pixel_size)
    return Region(float(columns[0]) - margin, float(columns[-1]) + margin, thickness + 2 * margin, curve)


def crop_region(image: MatLike, region: Region) -> MatLike:
    columns = np.arange(region.left, region.right)
    offsets = np.arange(region.height) - region.height / 2
    map_y = region.curve(np.clip(columns, *region.curve.domain)) + offsets[:, np.newaxis]
    map_x = np.broadcast_to(columns, map_y.shape)
    return cv2.remap(
        image,
        map_x.astype(np.float32),
        map_y.astype(np.float32),
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )


def rotate_image(image: MatLike, angle: float) -> MatLike:
    """Rotate `image` counter-clockwise by `angle` degrees, enlarging it to keep its corners."""
    if angle % 90 == 0:
        return np.ascontiguousarray(np.rot90(image, int(angle // 90)))
    height, width = image.shape[:2]
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), angle, 1)
    size = np.abs(matrix[:, :2]) @ (width, height)
    matrix[:, 2] += (size - (width, height)) / 2
    return cv2.warpAffine(image, matrix, size.astype(int).tolist(), borderValue=cv2.mean(image))
