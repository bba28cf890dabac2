"""Where a set's photos and audio are stored: under its id, apart from the shared renders."""

from datetime import datetime
from uuid import UUID

from myna.media.storage import PUBLIC_PREFIX, get_storage

PHOTO_ROOT = "image-sets"
AUDIO_ROOT = f"{PUBLIC_PREFIX}image-sets"


def get_photo_name(image_set_id: UUID, page_index: int) -> str:
    return f"{PHOTO_ROOT}/{image_set_id}/{page_index}.jpg"


def get_audio_directory(image_set_id: UUID) -> str:
    return f"{AUDIO_ROOT}/{image_set_id}"


def delete_files(image_set_id: UUID) -> None:
    for root in (PHOTO_ROOT, AUDIO_ROOT):
        get_storage().delete_directory(f"{root}/{image_set_id}")


def list_stored_ids(modified_before: datetime) -> set[UUID]:
    roots = (PHOTO_ROOT, AUDIO_ROOT)
    return {UUID(name) for root in roots for name in get_storage().list_directories(root, modified_before)}
