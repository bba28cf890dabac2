"""Rewrites the PNG file at the given path with a 256-colour palette."""

import sys

from PIL import Image

path = sys.argv[1]
image = Image.open(path).convert("RGB")
image.quantize(method=Image.Quantize.MAXCOVERAGE, kmeans=3, dither=Image.Dither.NONE).save(
    path, optimize=True
)
