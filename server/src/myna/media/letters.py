"""The spoken names of the letters, for phones that have no English system voice."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.media.models import Render
from myna.media.renders import RenderJob, request_renders
from myna.media.schemas import LetterClips
from myna.speech.synthesis import RENDERER_VERSION
from myna.worker import INTERACTIVE_QUEUE

LETTERS_RENDER_KIND = "letters"


def create_letters_render_job() -> RenderJob:
    return RenderJob(kind=LETTERS_RENDER_KIND, key=f"letters-{RENDERER_VERSION}", topic=None, inputs="")


def get_letter_clips(session: Session) -> LetterClips:
    """Return the clips, or request their render. A failure is reported once, and the render is retried."""
    job = create_letters_render_job()
    row = session.execute(select(Render.status, Render.result).where(Render.key == job.key)).first()
    if row and row.result is not None:
        return LetterClips.model_validate_json(row.result)
    request_renders(session, [job], INTERACTIVE_QUEUE)
    return LetterClips(media_status=row.status if row else "pending", letters={})
