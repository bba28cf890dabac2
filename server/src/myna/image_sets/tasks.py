"""No task holds a lock while it computes: each checks the row again before it stores its result."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from myna.database import get_current_time, open_session
from myna.image_sets import files, lifecycle
from myna.image_sets.cards import create_card_sources
from myna.image_sets.limits import RETENTION_PERIOD
from myna.image_sets.models import ImageSetRecord
from myna.image_sets.schemas import CARD_INPUTS, IMAGE_SET_CARDS, CardInput
from myna.image_sets.types import PageStatus
from myna.library.card_sets import create_card_set_source, render_card_set
from myna.library.vocabulary import get_glossary, get_pronunciations
from myna.media.storage import get_storage
from myna.worker import celery_app, enqueue_after_commit, register_periodic_task, register_requeue_handler

# How long work may be pending before its task is presumed lost.
RECOGNITION_REQUEUE_DELAY = timedelta(seconds=20)
RENDER_REQUEUE_DELAY = timedelta(seconds=60)
RENDER_TIMEOUT = timedelta(minutes=5)
DELETION_INTERVAL = timedelta(hours=1)

logger = structlog.get_logger()


def enqueue_pending_pages(session: Session, image_set: ImageSetRecord) -> None:
    for page in image_set.pages:
        if page.status == "pending":
            enqueue_after_commit(session, recognize_page, str(image_set.id), page.page_index)


def request_audio(session: Session, image_set: ImageSetRecord) -> None:
    """Discard the CardSet and render it again. A render in progress notices the new cards itself."""
    if image_set.media_status != "pending":
        enqueue_after_commit(session, render_audio, str(image_set.id))
    image_set.media_status, image_set.card_set, image_set.started_at = "pending", None, get_current_time()


@celery_app.task
def recognize_page(image_set_key: str, page_index: int) -> None:
    image_set_id = UUID(image_set_key)
    with open_session() as session:
        image_set = session.get(ImageSetRecord, image_set_id)
        if (
            not image_set
            or image_set.status != "processing"
            or image_set.pages[page_index].status != "pending"
        ):
            return

    status, title, cards = _read_page(image_set_id, page_index)

    with open_session() as session:
        if (image_set := lifecycle.lock_image_set(session, image_set_id)) is None:
            files.delete_files(image_set_id)
            return
        page = image_set.pages[page_index]
        if page.status != "pending":
            return
        page.status, page.title, page.cards = status, title, CARD_INPUTS.dump_json(cards).decode()
        lifecycle.publish_change(session, image_set)
        if all(page.status != "pending" for page in image_set.pages):
            lifecycle.finish_recognition(session, image_set)
            if image_set.status == "ready":
                request_audio(session, image_set)


@celery_app.task
def render_audio(image_set_key: str) -> None:
    image_set_id = UUID(image_set_key)
    with open_session() as session:
        image_set = session.get(ImageSetRecord, image_set_id)
        if not image_set or image_set.media_status != "pending":
            return
        rendered_cards = image_set.cards
        glossary, pronunciations = get_glossary(session), get_pronunciations(session)

    try:
        cards = create_card_sources(image_set_id, IMAGE_SET_CARDS.validate_json(rendered_cards))
        source = create_card_set_source(cards, glossary, pronunciations)
        card_set = render_card_set(source, get_storage(), files.get_audio_directory(image_set_id))
    except Exception:
        logger.exception("image_set_render_failed")
        card_set = None

    with open_session() as session:
        if (image_set := lifecycle.lock_image_set(session, image_set_id)) is None:
            files.delete_files(image_set_id)
        elif image_set.cards != rendered_cards:
            enqueue_after_commit(session, render_audio, image_set_key)
        elif image_set.media_status != "ready":
            image_set.media_status = "ready" if card_set else "failed"
            image_set.card_set = card_set.model_dump_json() if card_set else None
            lifecycle.publish_change(session, image_set)


@register_requeue_handler
def requeue_image_sets(session: Session) -> None:
    is_pending = or_(ImageSetRecord.status == "processing", ImageSetRecord.media_status == "pending")
    for image_set in session.scalars(
        select(ImageSetRecord).where(is_pending).with_for_update(skip_locked=True)
    ):
        lifecycle.fail_if_overdue(session, image_set)
        age = get_current_time() - image_set.started_at
        if image_set.status == "processing" and age >= RECOGNITION_REQUEUE_DELAY:
            enqueue_pending_pages(session, image_set)
        elif image_set.media_status == "pending" and age >= RENDER_TIMEOUT:
            image_set.media_status = "failed"
            lifecycle.publish_change(session, image_set)
        elif image_set.media_status == "pending" and age >= RENDER_REQUEUE_DELAY:
            enqueue_after_commit(session, render_audio, str(image_set.id))


@register_periodic_task(DELETION_INTERVAL)
def delete_expired_image_sets() -> None:
    """Delete every set that would outlive the retention period before the next run."""
    cutoff = get_current_time() - RETENTION_PERIOD + DELETION_INTERVAL
    with open_session() as session:
        expired_ids = session.scalars(
            select(ImageSetRecord.id).where(ImageSetRecord.created_at <= cutoff)
        ).all()
    for image_set_id in expired_ids:
        with open_session() as session:
            if image_set := lifecycle.lock_image_set(session, image_set_id):
                lifecycle.delete_image_set(session, image_set)


@register_periodic_task(DELETION_INTERVAL)
def delete_orphaned_files() -> None:
    """Delete the files that a crash left without a row."""
    stored_ids = files.list_stored_ids(modified_before=get_current_time() - DELETION_INTERVAL)
    with open_session() as session:
        orphaned_ids = stored_ids.difference(session.scalars(select(ImageSetRecord.id)))
    for image_set_id in orphaned_ids:
        files.delete_files(image_set_id)


def _read_page(image_set_id: UUID, page_index: int) -> tuple[PageStatus, str | None, list[CardInput]]:
    # The API process imports this module too, and does not need ONNX Runtime or OpenCV.
    from myna.image_sets.pages import read_page

    try:
        title, cards = read_page(image_set_id, page_index)
    except Exception:
        logger.exception("page_recognition_failed")
        return "failed", None, []
    return "ready" if cards else "blank", title, cards
