import re
from pathlib import Path as FilePath
from typing import Annotated

from fastapi import APIRouter, Depends, Path
from fastapi.responses import FileResponse

from myna.accounts.errors import UnauthorizedError
from myna.database import DatabaseSession
from myna.errors import NotFoundError, describe_errors
from myna.library.service import request_lesson_render, request_textbook_render
from myna.media import letters
from myna.media.images import render_image
from myna.media.schemas import LetterClips, RenderRequest, RenderResponse
from myna.media.storage import PUBLIC_PREFIX, get_storage
from myna.stories.images import ImageSize, render_story_image
from myna.stories.jobs import request_story_render
from myna.subscriptions.dependencies import SubscriptionRequiredError, require_subscription

MEDIA_TYPES = {
    ".jpg": "image/jpeg",
    ".m4a": "audio/mp4",
    ".mp4": "video/mp4",
    ".png": "image/png",
    ".webp": "image/webp",
}
FILE_NAME_PATTERN = re.compile(r"([a-z0-9-]{1,100}/){1,5}[a-z0-9-]{1,100}\.[a-z0-9]{3,4}")
IMAGE_ID_PATTERN = re.compile(r"[0-9a-f]{32}")

router = APIRouter(prefix="/media", tags=["media"])


@router.post(
    "/renders",
    status_code=202,
    dependencies=[Depends(require_subscription)],
    responses=describe_errors(UnauthorizedError, SubscriptionRequiredError, NotFoundError),
)
def request_render(body: RenderRequest, session: DatabaseSession) -> RenderResponse:
    """Queue the media that is missing or failed. `lesson:ID` and `story:ID` events announce the results."""
    if body.lesson_id is not None:
        return RenderResponse(media_status=request_lesson_render(session, body.lesson_id))
    if body.textbook_id is not None:
        return RenderResponse(media_status=request_textbook_render(session, body.textbook_id))
    return RenderResponse(media_status=request_story_render(session, body.story_id or ""))


@router.get(
    "/letters",
    dependencies=[Depends(require_subscription)],
    responses=describe_errors(UnauthorizedError, SubscriptionRequiredError),
)
def get_letter_clips(session: DatabaseSession) -> LetterClips:
    """Get the spoken letter names. The first request starts their render; poll while it is pending."""
    return letters.get_letter_clips(session)


@router.api_route("/files/{name:path}", methods=["GET", "HEAD"], include_in_schema=False)
def get_media_file(name: str) -> FileResponse:
    storage = get_storage()
    is_servable = FILE_NAME_PATTERN.fullmatch(name) and FilePath(name).suffix in MEDIA_TYPES
    if not is_servable or not storage.has_file(PUBLIC_PREFIX + name):
        raise NotFoundError
    return create_immutable_response(storage.get_path(PUBLIC_PREFIX + name))


@router.api_route("/images/{imageId}.png", methods=["GET", "HEAD"], include_in_schema=False)
def get_image(image_id: Annotated[str, Path(alias="imageId")]) -> FileResponse:
    path = render_image(get_storage(), image_id) if IMAGE_ID_PATTERN.fullmatch(image_id) else None
    if path is None:
        raise NotFoundError
    return create_immutable_response(path)


@router.api_route("/story-images/{size}/{imageId}.webp", methods=["GET", "HEAD"], include_in_schema=False)
def get_story_image(size: ImageSize, image_id: Annotated[str, Path(alias="imageId")]) -> FileResponse:
    storage = get_storage()
    name = render_story_image(storage, image_id, size) if IMAGE_ID_PATTERN.fullmatch(image_id) else None
    if name is None:
        raise NotFoundError
    return create_immutable_response(storage.get_path(name))


def create_immutable_response(path: FilePath) -> FileResponse:
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return FileResponse(path, media_type=MEDIA_TYPES[path.suffix], headers=headers)
