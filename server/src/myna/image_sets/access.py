"""Ids, secrets and signed URLs. All are derived from the server's key, so none is stored."""

import hmac
from uuid import UUID

from myna.database import get_current_time
from myna.hashing import compute_keyed_hash

PHOTO_URL_PERIOD_SECONDS = 3600


def derive_image_set_id(account_id: UUID, idempotency_key: UUID) -> UUID:
    """The server keeps no `idempotency_key`, so the id cannot be traced back to `account_id`."""
    return UUID(compute_keyed_hash("image-set-id", f"{account_id}/{idempotency_key}")[:32], version=4)


def derive_secret(image_set_id: UUID) -> str:
    return compute_keyed_hash("image-set-secret", str(image_set_id))


def is_valid_secret(image_set_id: UUID, secret: str) -> bool:
    return hmac.compare_digest(derive_secret(image_set_id).encode(), secret.encode())


def create_photo_url(image_set_id: UUID, page_index: int) -> str:
    """The expiry is rounded to a whole period, so that polling does not reload the photo."""
    period = int(get_current_time().timestamp()) // PHOTO_URL_PERIOD_SECONDS
    expires = (period + 2) * PHOTO_URL_PERIOD_SECONDS
    signature = _sign_photo(image_set_id, page_index, expires)
    return f"/image-sets/{image_set_id}/photos/{page_index}?expires={expires}&signature={signature}"


def is_valid_photo_signature(image_set_id: UUID, page_index: int, expires: int, signature: str) -> bool:
    expected = _sign_photo(image_set_id, page_index, expires)
    return (
        hmac.compare_digest(expected.encode(), signature.encode())
        and get_current_time().timestamp() < expires
    )


def _sign_photo(image_set_id: UUID, page_index: int, expires: int) -> str:
    return compute_keyed_hash("image-set-photo", f"{image_set_id}/{page_index}/{expires}")
