from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from PIL import ExifTags, Image
from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.image_sets.limits import MAX_PHOTO_BYTES, MAX_UPLOAD_BYTES
from myna.image_sets.models import ImageSetRecord
from myna.image_sets.settings import get_image_set_settings
from tests.image_sets.pages import encode_image
from tests.image_sets.uploads import BLANK_PHOTO, create_photo, post_photos, upload_photos
from tests.task_queue import TaskQueue


@pytest.mark.parametrize(
    ("photos", "status_code", "code"),
    [
        ([BLANK_PHOTO] * 8, 422, "invalid_photo_count"),
        ([], 422, "invalid_request"),
        ([BLANK_PHOTO, b"not an image"], 422, "invalid_photo"),
        ([b""], 422, "invalid_photo"),
        ([create_photo("apple")[:1500]], 422, "invalid_photo"),
        ([encode_image(Image.new("P", (9, 9)), "GIF")], 422, "invalid_photo"),
        ([encode_image(Image.new("1", (8000, 8000)), "PNG")], 422, "too_many_pixels"),
        ([BLANK_PHOTO + bytes(MAX_PHOTO_BYTES)], 413, "photo_too_large"),
    ],
    ids=["eight photos", "no photo", "text", "empty", "truncated", "GIF", "64 megapixels", "over 8 MB"],
)
def test_refused_upload_names_its_cause_and_creates_no_set(
    subscribed_client: TestClient, session: Session, photos: list[bytes], status_code: int, code: str
) -> None:
    response = post_photos(subscribed_client, *photos)

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert session.scalars(select(ImageSetRecord)).all() == []


def test_seven_photos_are_accepted(subscribed_client: TestClient) -> None:
    body = upload_photos(subscribed_client, *[BLANK_PHOTO] * 7).get_body()

    assert (body["status"], body["photoCount"]) == ("processing", 7)


def test_body_limit_applies_without_a_content_length(subscribed_client: TestClient) -> None:
    def stream_body() -> Iterator[bytes]:
        yield b'--x\r\nContent-Disposition: form-data; name="photos"; filename="page.jpg"\r\n\r\n'
        yield bytes(MAX_UPLOAD_BYTES)

    headers = {"Content-Type": "multipart/form-data; boundary=x", "Idempotency-Key": str(uuid4())}

    assert subscribed_client.post("/image-sets", content=stream_body(), headers=headers).status_code == 413


def post_watched_body(client: TestClient) -> tuple[str, bool]:
    """Return the error code of an upload, and whether the server read any of its body."""
    chunks = iter([b"--x--"])
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Idempotency-Key": str(uuid4())}
    response = client.post("/image-sets", content=(chunk for chunk in chunks), headers=headers)
    return response.json()["code"], next(chunks, None) is None


@pytest.fixture
def one_upload_limit(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(get_image_set_settings(), "image_set_limit_per_account", "1 per hour")


def test_upload_without_a_token_is_refused_unread(client: TestClient) -> None:
    assert post_watched_body(client) == ("unauthorized", False)


def test_upload_without_a_subscription_is_refused_unread(signed_in_client: TestClient) -> None:
    assert post_watched_body(signed_in_client) == ("subscription_required", False)


@pytest.mark.usefixtures("one_upload_limit")
def test_upload_past_the_rate_limit_is_refused_unread(subscribed_client: TestClient) -> None:
    upload_photos(subscribed_client, BLANK_PHOTO)

    assert post_watched_body(subscribed_client) == ("rate_limited", False)


@pytest.mark.usefixtures("one_upload_limit")
def test_upload_can_be_repeated_at_the_rate_limit(subscribed_client: TestClient) -> None:
    key = uuid4()
    post_photos(subscribed_client, BLANK_PHOTO, idempotency_key=key)

    assert post_photos(subscribed_client, BLANK_PHOTO, idempotency_key=key).status_code == 202


def test_repeated_uploads_make_one_set(subscribed_client: TestClient, task_queue: TaskQueue) -> None:
    key = uuid4()

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(post_photos, subscribed_client, BLANK_PHOTO, idempotency_key=key)
            for _ in range(3)
        ]

    assert {(future.result().status_code, future.result().text) for future in futures} == {
        (202, futures[0].result().text)
    }
    assert len(task_queue.discard_tasks()) == 1


def test_stored_photo_has_no_metadata(subscribed_client: TestClient) -> None:
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    photo = encode_image(Image.new("RGB", (64, 64)), exif=exif, comment="At home", xmp=b"<location/>")

    [page] = upload_photos(subscribed_client, photo).get_body()["pages"]

    stored_photo = Image.open(BytesIO(subscribed_client.get(page["photoUrl"]).content))
    assert stored_photo.info.keys().isdisjoint({"exif", "comment", "xmp"})


def test_large_photo_is_stored_at_2048_pixels(subscribed_client: TestClient) -> None:
    [page] = upload_photos(subscribed_client, encode_image(Image.new("RGB", (3000, 1500)))).get_body()[
        "pages"
    ]

    assert Image.open(BytesIO(subscribed_client.get(page["photoUrl"]).content)).size == (2048, 1024)
