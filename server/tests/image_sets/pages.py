"""Composes printed pages and simulates phone photos of them. Fonts are found by file name."""

from io import BytesIO
from typing import Any

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from myna.image_sets.recognition.language import HAN_CHARACTER

PAGE_SIZE = (1200, 1600)
SANS_FONT = "LiberationSans-Regular.ttf"
SERIF_FONT = "LiberationSerif-Regular.ttf"
BOLD_FONT = "LiberationSans-Bold.ttf"
CHINESE_FONT = "NotoSansCJK-Regular.ttc"


class Page:
    def __init__(self, font_name: str = SANS_FONT, font_size: int = 40, size: tuple[int, int] = PAGE_SIZE):
        self.image = Image.new("RGB", size, "#fdfbf5")
        self.draw = ImageDraw.Draw(self.image)
        self.font = ImageFont.truetype(font_name, font_size)
        self.font_size = font_size

    def write_line(self, x: float, y: float, text: str, color: str = "#222") -> float:
        """Write `text` with its Chinese words in the Chinese font, and return the x of its end."""
        chinese_font = ImageFont.truetype(CHINESE_FONT, round(self.font_size * 0.9))
        for word in text.split(" "):
            font = chinese_font if HAN_CHARACTER.search(word) else self.font
            self.draw.text((x, y), word, color, font, anchor="ls")
            x += font.getlength(word) + self.font.getlength(" ")
        return x

    def write_lines(self, x: float, y: float, lines: list[str], spacing: float = 1.5) -> float:
        """Return the y of the line that would follow."""
        for line in lines:
            self.write_line(x, y, line)
            y += spacing * self.font_size
        return y

    def write_heading(self, x: float, y: float, text: str) -> None:
        font = ImageFont.truetype(BOLD_FONT, round(self.font_size * 1.5))
        self.draw.text((x, y), text, "#1660a8", font, anchor="ls")

    def write_bubble(self, x: float, y: float, lines: list[str]) -> None:
        width = max(self.font.getlength(line) for line in lines)
        box = (x - 20, y - self.font_size - 12, x + width + 20, y + (1.3 * len(lines) - 0.6) * self.font_size)
        self.draw.rounded_rectangle(box, 24, "white", "#888", 3)
        self.write_lines(x, y, lines, spacing=1.3)

    def wrap_text(self, text: str, width: float) -> list[str]:
        lines = [""]
        for word in text.split():
            if lines[-1] and self.font.getlength(f"{lines[-1]} {word}") > width:
                lines.append("")
            lines[-1] = f"{lines[-1]} {word}".strip()
        return lines


def compose_lines(*lines: str) -> Image.Image:
    """Return a small page, which is quick to recognize."""
    page = Page(font_size=28, size=(640, 96 + 42 * len(lines)))
    page.write_lines(32, 64, list(lines))
    return page.image


def simulate_photo(image: Image.Image, seed: int = 0) -> Image.Image:
    """Curve `image`, tilt it on a desk, and add a shadow, blur and sensor noise."""
    random = np.random.default_rng(seed)
    width, height = image.size
    xs, ys = np.meshgrid(np.arange(width, dtype=np.float32), np.arange(height, dtype=np.float32))
    sag = np.float32(random.uniform(-0.025, 0.025) * width) * np.sin(np.pi * (xs / width) ** 0.7)
    pixels = cv2.remap(np.asarray(image), xs, ys + sag, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    targets = corners * 0.9 + (0.05 + random.uniform(-0.035, 0.035, (4, 2))) * (width, height)
    matrix = cv2.getPerspectiveTransform(corners, targets.astype(np.float32))
    pixels = cv2.warpPerspective(pixels, matrix, (width, height), borderValue=(110, 80, 50))
    distances = np.hypot(xs / width - random.uniform(), ys / height - random.uniform())
    shadow = np.interp(distances, (0.3, 0.36), (random.uniform(0.45, 0.8), 0.95))
    noisy = cv2.GaussianBlur(pixels, (0, 0), 0.9) * shadow[..., np.newaxis] + random.normal(
        0, 4, pixels.shape
    )
    return Image.fromarray(noisy.clip(0, 255).astype(np.uint8))


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
