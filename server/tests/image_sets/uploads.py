"""Drives the image set routes as the app does."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from httpx2 import Client, Response
from PIL import Image

from tests.image_sets.pages import compose_lines, encode_image

BLANK_PHOTO = encode_image(Image.new("RGB", (64, 64), "white"))


def create_photo(*lines: str) -> bytes:
    return encode_image(compose_lines(*lines))


def post_photos(client: Client, *photos: bytes, idempotency_key: UUID | None = None) -> Response:
    return client.post(
        "/image-sets",
        files=[("photos", ("page.jpg", photo, "image/jpeg")) for photo in photos],
        headers={"Idempotency-Key": str(idempotency_key or uuid4())},
    )


def create_card(text: str, **fields: object) -> dict[str, object]:
    return {
        "text": text,
        "translation": None,
        "speaker": None,
        "pageIndex": 0,
        "isUncertain": False,
        **fields,
    }


@dataclass
class Upload:
    client: Client
    id: str
    secret: str

    def send(self, method: str, suffix: str = "", json: object = None) -> Response:
        headers = {"X-Image-Set-Secret": self.secret}
        return self.client.request(method, f"/image-sets/{self.id}{suffix}", json=json, headers=headers)

    def get_body(self) -> Any:
        return self.send("GET").json()

    def put_cards(self, *cards: dict[str, object]) -> Response:
        return self.send("PUT", "/cards", {"cards": cards})


def upload_photos(client: Client, *photos: bytes) -> Upload:
    response = post_photos(client, *photos)
    assert response.status_code == 202, response.text
    return Upload(client, **response.json())
