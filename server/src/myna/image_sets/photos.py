"""Validates and normalizes uploaded photos."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from myna.image_sets.errors import InvalidPhotoError, PhotoTooLargeError, TooManyPixelsError
from myna.image_sets.limits import MAX_LONG_EDGE, MAX_PHOTO_BYTES, MAX_PIXEL_COUNT

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 90


def decode_photo(file: BinaryIO, page_number: int) -> Image.Image:
    """Return the photo in RGB, at most `MAX_LONG_EDGE` pixels long, with its EXIF orientation applied."""
    data = file.read(MAX_PHOTO_BYTES + 1)
    if len(data) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"Photo {page_number} exceeds {MAX_PHOTO_BYTES} bytes.")
    too_many_pixels = TooManyPixelsError(f"Photo {page_number} exceeds {MAX_PIXEL_COUNT} pixels.")
    try:
        image: Image.Image = Image.open(BytesIO(data), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_many_pixels
        image.draft("RGB", (MAX_LONG_EDGE, MAX_LONG_EDGE))
        image = _remove_transparency(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(f"Photo {page_number} is not a complete JPEG, PNG or WebP image.") from error
    image.thumbnail((MAX_LONG_EDGE, MAX_LONG_EDGE))
    return image


def encode_photo(image: Image.Image) -> bytes:
    """Return a JPEG of the pixels alone, without EXIF, XMP or comments."""
    buffer = BytesIO()
    Image.frombytes(image.mode, image.size, image.tobytes()).save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _remove_transparency(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")
