import io
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from myna.media.storage import MediaStorage, get_storage
from tests.sample_content import SampleContent

BLUE_INK = (0x12, 0x3A, 0x6B)
TITLE_BOX = (60, 40, 340, 200)


def store_file(name: str) -> None:
    get_storage().write_file(name, b"0123456789")


def get_cover(client: TestClient) -> Image.Image:
    response = client.get(client.get("/textbooks/oak-3a").json()["coverUrl"])
    return Image.open(io.BytesIO(response.content)).convert("RGB")


def test_public_file_is_served_without_a_token_as_immutable(client: TestClient) -> None:
    store_file("public/clips/a.m4a")

    response = client.get(get_storage().get_url("public/clips/a.m4a"))

    assert response.content == b"0123456789"
    assert response.headers["Content-Type"] == "audio/mp4"
    assert "immutable" in response.headers["Cache-Control"]


def test_range_request_returns_part_of_the_file(client: TestClient) -> None:
    store_file("public/clips/a.m4a")

    response = client.get("/media/files/clips/a.m4a", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


@pytest.mark.parametrize(
    "path",
    [
        "/media/files/clips/missing.m4a",
        "/media/files/clips/a.json",
        "/media/files/sources/a.m4a",
        "/media/files/%2E%2E/sources/a.m4a",
        f"/media/images/{'0' * 32}.png",
        "/media/images/unknown.png",
    ],
)
def test_missing_or_private_file_is_not_found(client: TestClient, path: str) -> None:
    store_file("public/clips/a.json")
    store_file("sources/a.m4a")

    assert client.get(path).status_code == 404


def test_interrupted_write_leaves_no_file(tmp_path: Path) -> None:
    def write_partially() -> None:
        with MediaStorage(tmp_path).create_file("a.m4a") as path:
            path.write_bytes(b"01")
            raise OSError("No space left on device")

    with pytest.raises(OSError, match="No space"):
        write_partially()

    assert list(tmp_path.iterdir()) == []


@pytest.mark.parametrize("title", ["Oak & <Elm> 3A", "英语 三年级 上册"])
def test_cover_shows_a_title_without_a_worker(
    sample_content: SampleContent, signed_in_client: TestClient, title: str
) -> None:
    sample_content.textbook["title"] = title
    sample_content.load()

    cover = get_cover(signed_in_client)

    assert cover.size == (480, 640)
    assert BLUE_INK in [color for _, color in cover.crop(TITLE_BOX).getcolors(100_000) or []]


def test_cover_file_replaces_the_drawn_cover(
    sample_content: SampleContent, signed_in_client: TestClient
) -> None:
    Image.new("RGB", (30, 40)).save(sample_content.write_file("covers/Oak 3A.JPG", b""))
    sample_content.textbook["cover"] = {"file": "covers/Oak 3A.JPG"}
    sample_content.load()

    assert get_cover(signed_in_client).size == (30, 40)
