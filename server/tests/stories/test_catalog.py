import io

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from tests.stories.library import StoryLibrary, create_story

FOX = create_story("fox", title="The Fox and the Grapes", translation="狐狸和葡萄")
HARE = create_story("hare", "medium", title="The Hare's Race", translation="龟兔赛跑")
CROW = create_story("crow", title="A Crow Meets a Fox", translation="乌鸦遇见狐狸")


@pytest.fixture(autouse=True)
def load_library(library: StoryLibrary, database: None) -> None:
    library.write_book(FOX, HARE, book_id="animals", collection="myths")
    library.write_book(CROW, book_id="birds")
    library.load()


def list_story_ids(client: TestClient, **parameters: str | list[str]) -> list[str]:
    response = client.get("/stories", params=parameters)
    assert response.status_code == 200
    return [story["id"] for story in response.json()["items"]]


def test_books_are_listed_in_collection_order_with_level_counts(signed_in_client: TestClient) -> None:
    birds, animals = signed_in_client.get("/books").json()["items"]

    assert (birds["collectionTitle"], birds["collectionTranslation"]) == ("Fables", "寓言")
    assert (animals["storyCount"], animals["levelCounts"]) == (2, {"short": 1, "medium": 1, "long": 0})


def test_books_are_paged(signed_in_client: TestClient) -> None:
    first_page = signed_in_client.get("/books?limit=1").json()
    last_page = signed_in_client.get(f"/books?limit=1&cursor={first_page['nextCursor']}").json()

    assert [book["id"] for book in first_page["items"] + last_page["items"]] == ["birds", "animals"]
    assert last_page["nextCursor"] is None


def test_cover_renders_on_first_request_without_a_token(
    client: TestClient, signed_in_client: TestClient
) -> None:
    response = client.get(signed_in_client.get("/books").json()["items"][0]["coverUrl"])

    assert "immutable" in response.headers["Cache-Control"]
    assert Image.open(io.BytesIO(response.content)).size == (480, 640)


def test_thumbnail_shows_the_first_scene(client: TestClient, signed_in_client: TestClient) -> None:
    response = client.get(signed_in_client.get("/stories").json()["items"][0]["thumbnailUrl"])

    image = Image.open(io.BytesIO(response.content))
    assert image.getpixel((5, 5)) == pytest.approx((0, 192, 0), abs=8)


@pytest.mark.parametrize("image_id", ["0" * 32, "not-an-id"])
def test_unknown_image_is_not_found(client: TestClient, image_id: str) -> None:
    assert client.get(f"/media/story-images/full/{image_id}.webp").status_code == 404


def test_stories_are_listed_by_book_then_position(signed_in_client: TestClient) -> None:
    assert list_story_ids(signed_in_client) == ["fox", "hare", "crow"]


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({"bookId": "birds"}, ["crow"]),
        ({"level": "short"}, ["fox", "crow"]),
        ({"ids": ["crow", "hare", "missing"]}, ["hare", "crow"]),
        ({"search": "fox", "bookId": "animals"}, ["fox"]),
    ],
)
def test_filters(
    signed_in_client: TestClient, parameters: dict[str, str | list[str]], expected_ids: list[str]
) -> None:
    assert list_story_ids(signed_in_client, **parameters) == expected_ids


@pytest.mark.parametrize("search", ["", "fox"])
def test_cursor_continues_after_the_previous_page(signed_in_client: TestClient, search: str) -> None:
    parameters = {"limit": "1", "level": "short", "search": search}
    first_page = signed_in_client.get("/stories", params=parameters).json()
    last_page = signed_in_client.get(
        "/stories", params=parameters | {"cursor": first_page["nextCursor"]}
    ).json()

    assert [page["items"][0]["id"] for page in (first_page, last_page)] == ["fox", "crow"]
    assert last_page["nextCursor"] is None


def test_search_matches_english_prefixes_and_chinese_substrings(signed_in_client: TestClient) -> None:
    expected_ids = {
        "FO": ["fox", "crow"],
        "grapes fox": ["fox"],
        "the crow": ["crow"],
        "hare’s": ["hare"],
        "ｆｏｘ": ["fox", "crow"],
        "狐狸": ["fox", "crow"],
        "兔": ["hare"],
        "和葡萄": ["fox"],
        "乌鸦 fox": ["crow"],
        "wolf": [],
    }

    assert {text: list_story_ids(signed_in_client, search=text) for text in expected_ids} == expected_ids


def test_search_text_has_no_wildcards_or_syntax(signed_in_client: TestClient) -> None:
    for text in ("%", "_", "f%x", "\\", "' OR '1'='1", "+fox -crow*x", "🦊"):
        assert list_story_ids(signed_in_client, search=text) == []


def test_reload_updates_search_after_a_rename_and_a_move(
    library: StoryLibrary, signed_in_client: TestClient
) -> None:
    library.write_book(HARE, FOX | {"title": "Sour Grapes"}, book_id="animals")
    library.load()

    assert list_story_ids(signed_in_client, search="fox") == ["crow"]
    assert list_story_ids(signed_in_client, search="sour") == ["fox"]
    assert list_story_ids(signed_in_client, search="hare") == ["hare"]


def test_removed_story_is_retired(library: StoryLibrary, signed_in_client: TestClient) -> None:
    library.write_book(HARE, book_id="animals")
    library.load()

    assert list_story_ids(signed_in_client) == ["hare", "crow"]
    assert list_story_ids(signed_in_client, search="grapes") == []
    assert signed_in_client.get("/stories/fox").json()["code"] == "story_not_found"
