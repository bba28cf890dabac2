from myna.errors import MynaError, NotFoundError
from myna.image_sets.limits import MAX_PHOTO_BYTES, MAX_PHOTO_COUNT, MAX_PIXEL_COUNT


class ImageSetNotFoundError(NotFoundError):
    message = "No image set has this id and secret."


class InvalidPhotoCountError(MynaError):
    status_code = 422
    code = "invalid_photo_count"
    message = f"An image set has 1 to {MAX_PHOTO_COUNT} photos."


class InvalidPhotoError(MynaError):
    status_code = 422
    code = "invalid_photo"
    message = "A photo is not a complete JPEG, PNG or WebP image."


class TooManyPixelsError(MynaError):
    status_code = 422
    code = "too_many_pixels"
    message = f"A photo exceeds {MAX_PIXEL_COUNT} pixels."


class PhotoTooLargeError(MynaError):
    status_code = 413
    code = "photo_too_large"
    message = f"A photo exceeds {MAX_PHOTO_BYTES} bytes."


class NoEnglishTextError(MynaError):
    status_code = 422
    code = "no_english_text"
    message = "No English text found"


class ImageSetNotReadyError(MynaError):
    status_code = 409
    code = "image_set_not_ready"
    message = "Cards can be replaced only when the status of the image set is ready."
