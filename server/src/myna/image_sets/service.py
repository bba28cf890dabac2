from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.errors import InvalidRequestError
from myna.image_sets import lifecycle
from myna.image_sets.access import create_photo_url
from myna.image_sets.errors import ImageSetNotReadyError, InvalidPhotoCountError, NoEnglishTextError
from myna.image_sets.limits import MAX_PHOTO_COUNT, MAX_TOTAL_TEXT_LENGTH
from myna.image_sets.matching import get_library_match
from myna.image_sets.models import ImageSetRecord, PageRecord
from myna.image_sets.photos import decode_photo, encode_photo
from myna.image_sets.schemas import IMAGE_SET_CARDS, CardInput, ImageSet, ImageSetPage
from myna.image_sets.settings import get_image_set_settings
from myna.image_sets.tasks import enqueue_pending_pages, request_audio
from myna.library.schemas import CardSet
from myna.rate_limits import check_rate_limit, enforce_rate_limit

UPLOAD_SCOPE = "image-set"


def check_upload_rate(session: Session, account_id: UUID, image_set_id: UUID) -> None:
    """Raise `RateLimitedError` if `create_image_set` would. A repeated upload does not count."""
    if session.get(ImageSetRecord, image_set_id) is None:
        check_rate_limit(UPLOAD_SCOPE, str(account_id), get_image_set_settings().image_set_limit_per_account)


def create_image_set(
    session: Session, account_id: UUID, image_set_id: UUID, files: Sequence[BinaryIO]
) -> list[bytes]:
    """Create the set and return the JPEGs to store, or no JPEGs if a previous upload created it."""
    if not 1 <= len(files) <= MAX_PHOTO_COUNT:
        raise InvalidPhotoCountError
    now = get_current_time()
    row = {"id": image_set_id, "status": "processing", "created_at": now, "started_at": now, "cards": "[]"}
    # A concurrent upload of the same set waits here until the first commits or rolls back.
    if not session.connection().execute(insert(ImageSetRecord).prefix_with("IGNORE"), row).rowcount:
        return []
    enforce_rate_limit(UPLOAD_SCOPE, str(account_id), get_image_set_settings().image_set_limit_per_account)
    photos = [encode_photo(decode_photo(file, index + 1)) for index, file in enumerate(files)]
    image_set = session.get_one(ImageSetRecord, image_set_id)
    image_set.pages = [PageRecord(page_index=index, status="pending") for index in range(len(photos))]
    enqueue_pending_pages(session, image_set)
    return photos


def describe_image_set(session: Session, image_set: ImageSetRecord) -> ImageSet:
    if image_set.error == "no_english_text":
        raise NoEnglishTextError
    lesson_id = image_set.matched_lesson_id
    return ImageSet(
        id=image_set.id,
        status=image_set.status,
        error=image_set.error,
        photo_count=len(image_set.pages),
        created_at=image_set.created_at,
        title=image_set.title,
        pages=[
            ImageSetPage(status=page.status, photo_url=create_photo_url(image_set.id, page.page_index))
            for page in image_set.pages
        ],
        cards=IMAGE_SET_CARDS.validate_json(image_set.cards),
        library_match=get_library_match(session, lesson_id) if lesson_id else None,
        media_status=image_set.media_status,
        card_set=CardSet.model_validate_json(image_set.card_set) if image_set.card_set else None,
    )


def retry_image_set(session: Session, image_set: ImageSetRecord) -> None:
    """Restart whatever is unfinished or failed: the recognition of some pages, or the audio."""
    if image_set.media_status == "failed":
        request_audio(session, image_set)
    elif image_set.status != "ready" and image_set.error != "no_english_text":
        image_set.status, image_set.error, image_set.started_at = "processing", None, get_current_time()
        for page in image_set.pages:
            if page.status == "failed":
                page.status = "pending"
        enqueue_pending_pages(session, image_set)


def replace_cards(session: Session, image_set: ImageSetRecord, cards: Sequence[CardInput]) -> None:
    if image_set.status != "ready":
        raise ImageSetNotReadyError
    if any(card.page_index >= len(image_set.pages) for card in cards):
        raise InvalidRequestError(f"pageIndex must be less than the photo count, {len(image_set.pages)}.")
    previous_cards = image_set.cards
    previous_length = sum(len(card.text) for card in IMAGE_SET_CARDS.validate_json(previous_cards))
    if sum(len(card.text) for card in cards) > max(MAX_TOTAL_TEXT_LENGTH, previous_length):
        raise InvalidRequestError(f"The text of all cards exceeds {MAX_TOTAL_TEXT_LENGTH} characters.")
    lifecycle.store_cards(session, image_set, cards)
    if image_set.cards != previous_cards:
        request_audio(session, image_set)
