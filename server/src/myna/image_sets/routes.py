from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path
from fastapi.responses import FileResponse

from myna.accounts.dependencies import CurrentAccount
from myna.accounts.errors import UnauthorizedError
from myna.database import DatabaseSession
from myna.errors import InvalidRequestError, NotFoundError, describe_errors
from myna.image_sets import access, errors, lifecycle, service
from myna.image_sets.files import get_photo_name
from myna.image_sets.models import ImageSetRecord
from myna.image_sets.schemas import ImageSet, ReplaceCardsRequest
from myna.image_sets.settings import get_image_set_settings
from myna.media.storage import get_storage
from myna.rate_limits import RateLimitedError, enforce_rate_limit
from myna.subscriptions.dependencies import SubscriptionRequiredError, require_subscription

router = APIRouter(prefix="/image-sets", tags=["image-sets"])

ImageSetId = Annotated[UUID, Path(alias="imageSetId")]
GATE_ERRORS = (UnauthorizedError, SubscriptionRequiredError, InvalidRequestError)
READ_ERRORS = (*GATE_ERRORS, errors.ImageSetNotFoundError, errors.NoEnglishTextError)


def require_image_set(
    session: DatabaseSession,
    _: CurrentAccount,
    image_set_id: ImageSetId,
    secret: Annotated[str, Header(alias="X-Image-Set-Secret")],
) -> ImageSetRecord:
    is_allowed = access.is_valid_secret(image_set_id, secret)
    image_set = lifecycle.lock_image_set(session, image_set_id) if is_allowed else None
    if image_set is None:
        raise errors.ImageSetNotFoundError
    lifecycle.fail_if_overdue(session, image_set)
    return image_set


def limit_edit_rate(account: CurrentAccount) -> None:
    limit = get_image_set_settings().image_set_edit_limit_per_account
    enforce_rate_limit("image-set-edit", str(account.id), limit)


LockedImageSet = Annotated[ImageSetRecord, Depends(require_image_set)]


@router.get(
    "/{imageSetId}", dependencies=[Depends(require_subscription)], responses=describe_errors(*READ_ERRORS)
)
def get_image_set(session: DatabaseSession, image_set: LockedImageSet) -> ImageSet:
    return service.describe_image_set(session, image_set)


@router.post(
    "/{imageSetId}/retry",
    dependencies=[Depends(require_subscription), Depends(limit_edit_rate)],
    responses=describe_errors(*READ_ERRORS, RateLimitedError),
)
def retry_image_set(session: DatabaseSession, image_set: LockedImageSet) -> ImageSet:
    """Restart unfinished recognition or failed audio, from the photos already uploaded."""
    service.retry_image_set(session, image_set)
    return service.describe_image_set(session, image_set)


@router.put(
    "/{imageSetId}/cards",
    dependencies=[Depends(require_subscription), Depends(limit_edit_rate)],
    responses=describe_errors(
        *GATE_ERRORS, errors.ImageSetNotFoundError, errors.ImageSetNotReadyError, RateLimitedError
    ),
)
def replace_image_set_cards(
    body: ReplaceCardsRequest, session: DatabaseSession, image_set: LockedImageSet
) -> ImageSet:
    """Replace all cards. Changed text gets new audio."""
    service.replace_cards(session, image_set, body.cards)
    return service.describe_image_set(session, image_set)


@router.delete(
    "/{imageSetId}",
    status_code=204,
    responses=describe_errors(UnauthorizedError, errors.ImageSetNotFoundError),
)
def delete_image_set(session: DatabaseSession, image_set: LockedImageSet) -> None:
    """Delete the set's photos, text and audio at once. Needs no subscription."""
    lifecycle.delete_image_set(session, image_set)


@router.get("/{imageSetId}/photos/{pageIndex}", include_in_schema=False)
def get_image_set_photo(
    image_set_id: ImageSetId,
    page_index: Annotated[int, Path(alias="pageIndex")],
    expires: int,
    signature: str,
) -> FileResponse:
    storage, name = get_storage(), get_photo_name(image_set_id, page_index)
    is_signed = access.is_valid_photo_signature(image_set_id, page_index, expires, signature)
    if not is_signed or not storage.has_file(name):
        raise NotFoundError
    return FileResponse(
        storage.get_path(name), media_type="image/jpeg", headers={"Cache-Control": "no-store"}
    )
