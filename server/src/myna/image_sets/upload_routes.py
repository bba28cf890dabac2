"""`POST /image-sets`, whose body is large enough that the caller is checked before it is read."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials

from myna.accounts.dependencies import CurrentAccount, read_credentials, require_account
from myna.accounts.errors import UnauthorizedError
from myna.database import DatabaseSession, get_request_engine, open_session
from myna.errors import BodyTooLargeError, InvalidRequestError, describe_errors
from myna.image_sets import access, errors, service
from myna.image_sets.files import get_photo_name
from myna.image_sets.limits import MAX_UPLOAD_BYTES
from myna.image_sets.schemas import CreatedImageSet
from myna.media.storage import get_storage
from myna.rate_limits import RateLimitedError
from myna.subscriptions.dependencies import SubscriptionRequiredError, require_subscription

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"


def authorize_upload(credentials: HTTPAuthorizationCredentials | None, idempotency_key: str) -> None:
    """Has a session of its own, so that no connection is held while the photos arrive."""
    with open_session(get_request_engine()) as session:
        account = require_account(session, credentials)
        require_subscription(session, account)
        try:
            image_set_id = access.derive_image_set_id(account.id, UUID(idempotency_key))
        except ValueError as error:
            raise InvalidRequestError(f"The {IDEMPOTENCY_KEY_HEADER} header must be a UUID.") from error
        service.check_upload_rate(session, account.id, image_set_id)


class UploadRoute(APIRoute):
    """Calls `authorize_upload` first. A dependency cannot, because FastAPI reads the form before them."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authorized_request(request: Request) -> Response:
            idempotency_key = request.headers.get(IDEMPOTENCY_KEY_HEADER, "")
            await run_in_threadpool(authorize_upload, await read_credentials(request), idempotency_key)
            return await handle_request(request)

        return handle_authorized_request


router = APIRouter(tags=["image-sets"], route_class=UploadRoute)


@router.post(
    "/image-sets",
    status_code=202,
    max_body_size=MAX_UPLOAD_BYTES,
    responses=describe_errors(
        UnauthorizedError,
        SubscriptionRequiredError,
        InvalidRequestError,
        errors.InvalidPhotoCountError,
        errors.InvalidPhotoError,
        errors.TooManyPixelsError,
        errors.PhotoTooLargeError,
        BodyTooLargeError,
        RateLimitedError,
    ),
)
async def create_image_set(
    session: DatabaseSession,
    account: CurrentAccount,
    idempotency_key: Annotated[UUID, Header(alias=IDEMPOTENCY_KEY_HEADER)],
    photos: list[UploadFile],
) -> CreatedImageSet:
    """Start recognizing 1 to 7 photos. `image-set:ID` events announce each page, and then the audio.

    An upload that repeats an `Idempotency-Key` returns the first upload's set.
    """
    image_set_id = access.derive_image_set_id(account.id, idempotency_key)
    files = [photo.file for photo in photos]
    jpegs = await run_in_threadpool(service.create_image_set, session, account.id, image_set_id, files)
    for page_index, jpeg in enumerate(jpegs):
        await get_storage().write_file_async(get_photo_name(image_set_id, page_index), jpeg)
    return CreatedImageSet(id=image_set_id, secret=access.derive_secret(image_set_id))
