"""The state changes of an image set, shared by the API and the workers."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from myna.database import get_current_time, run_after_commit
from myna.events import publish_event
from myna.image_sets import limits
from myna.image_sets.cards import complete_card
from myna.image_sets.files import delete_files
from myna.image_sets.matching import find_matching_lesson_id
from myna.image_sets.models import ImageSetRecord
from myna.image_sets.schemas import CARD_INPUTS, IMAGE_SET_CARDS, CardInput
from myna.image_sets.types import ImageSetError
from myna.library.vocabulary import get_glossary


def lock_image_set(session: Session, image_set_id: UUID) -> ImageSetRecord | None:
    return session.get(ImageSetRecord, image_set_id, with_for_update=True)


def publish_change(session: Session, image_set: ImageSetRecord) -> None:
    run_after_commit(session, partial(publish_event, f"image-set:{image_set.id}"))


def fail_image_set(session: Session, image_set: ImageSetRecord, error: ImageSetError) -> None:
    image_set.status, image_set.error = "failed", error
    publish_change(session, image_set)


def fail_if_overdue(session: Session, image_set: ImageSetRecord) -> None:
    is_overdue = get_current_time() - image_set.started_at >= limits.GENERATION_TIMEOUT
    if image_set.status == "processing" and is_overdue:
        fail_image_set(session, image_set, "timeout")


def finish_recognition(session: Session, image_set: ImageSetRecord) -> None:
    """Make the set ready or failed, now that no page is pending."""
    page_cards = [CARD_INPUTS.validate_json(page.cards) for page in image_set.pages]
    if not any(page_cards):
        has_failed_page = any(page.status == "failed" for page in image_set.pages)
        fail_image_set(session, image_set, "recognition_failed" if has_failed_page else "no_english_text")
        return
    image_set.status, image_set.error = "ready", None
    image_set.title = next((page.title for page in image_set.pages if page.title), None)
    page_texts = [" ".join(card.text for card in cards) for cards in page_cards]
    image_set.matched_lesson_id = find_matching_lesson_id(session, page_texts)
    store_cards(session, image_set, [card for cards in page_cards for card in cards])


def store_cards(session: Session, image_set: ImageSetRecord, cards: Sequence[CardInput]) -> None:
    glossary = get_glossary(session)
    image_set.cards = IMAGE_SET_CARDS.dump_json([complete_card(card, glossary) for card in cards]).decode()


def delete_image_set(session: Session, image_set: ImageSetRecord) -> None:
    session.delete(image_set)
    run_after_commit(session, partial(delete_files, image_set.id))
