from functools import partial

import pytest
from fastapi.testclient import TestClient

from tests.sample_content import ISBN, SampleContent, create_lesson, create_textbook
from tests.statements import count_statements

OTHER_ISBN = "9787107389245"
PATHS = [
    "/publishers",
    "/textbooks",
    "/textbooks/oak-3a",
    f"/textbooks/by-isbn/{ISBN}",
    "/lessons?textbookId=oak-3a",
    "/lessons/hello",
    "/cards?lessonId=hello",
]


@pytest.fixture(autouse=True)
def load_library(sample_content: SampleContent, database: None) -> None:
    sample_content.publishers.append({"id": "elm", "name": "Elm Press", "translation": "榆树出版社"})
    sample_content.textbook["units"].append(
        {"label": "Revision", "title": "Again", "translation": "复习", "lessons": [create_lesson("again")]}
    )
    sample_content.textbooks += [
        create_textbook("a-4a", grade=4, isbn="9799000003029"),
        create_textbook("b-3b", term="down", isbn="9799000003029"),
        create_textbook("elm-3b", publisher="elm", term="down"),
    ]
    sample_content.load()


def list_ids(client: TestClient, path: str) -> list[str]:
    return [item["id"] for item in client.get(path).json()]


def test_publishers_are_in_file_order_with_counts(signed_in_client: TestClient) -> None:
    publishers = signed_in_client.get("/publishers").json()

    assert [(item["id"], item["textbookCount"]) for item in publishers] == [("oak", 3), ("elm", 1)]


def test_textbooks_of_a_publisher_are_ordered_by_grade_then_term(signed_in_client: TestClient) -> None:
    assert list_ids(signed_in_client, "/textbooks?publisherId=oak") == ["oak-3a", "b-3b", "a-4a"]


def test_textbooks_are_filtered_by_grade(signed_in_client: TestClient) -> None:
    assert list_ids(signed_in_client, "/textbooks?publisherId=oak&grade=4") == ["a-4a"]


def test_next_textbook_is_the_next_volume_of_the_series(signed_in_client: TestClient) -> None:
    next_ids = {item["id"]: item["nextTextbookId"] for item in signed_in_client.get("/textbooks").json()}

    assert next_ids == {"oak-3a": "b-3b", "b-3b": "a-4a", "a-4a": None, "elm-3b": None}


def test_isbn_lists_every_edition(signed_in_client: TestClient) -> None:
    assert list_ids(signed_in_client, f"/textbooks/by-isbn/{ISBN}") == ["oak-3a", "elm-3b"]


def test_malformed_isbn_is_rejected(signed_in_client: TestClient) -> None:
    response = signed_in_client.get("/textbooks/by-isbn/6901234567892")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_isbn")


def test_lessons_are_numbered_across_units(signed_in_client: TestClient) -> None:
    lessons = signed_in_client.get("/lessons?textbookId=oak-3a").json()

    assert [(item["id"], item["order"], item["unitNo"], item["unitLabel"]) for item in lessons] == [
        ("hello", 1, 1, "Unit 1"),
        ("again", 2, 2, "Revision"),
    ]


def test_unit_translation_is_optional(signed_in_client: TestClient) -> None:
    lessons = signed_in_client.get("/lessons?textbookId=oak-3a").json()

    assert [item["unitTranslation"] for item in lessons] == [None, "复习"]


def test_card_text_needs_no_subscription(signed_in_client: TestClient) -> None:
    card_set = signed_in_client.get("/cards?lessonId=hello").json()

    assert card_set["mediaStatus"] == "locked"
    assert [(card["id"], card["text"]) for card in card_set["cards"]] == [
        ("hello.w1", "apple"),
        ("hello.s1", "Hi! Two apples."),
    ]


def test_lesson_and_its_cards_have_the_same_version(signed_in_client: TestClient) -> None:
    lesson = signed_in_client.get("/lessons/hello").json()

    assert signed_in_client.get("/cards?lessonId=hello").json()["contentVersion"] == lesson["contentVersion"]


def test_unknown_resources_are_not_found(signed_in_client: TestClient) -> None:
    paths = [
        f"/textbooks/by-isbn/{OTHER_ISBN}",
        "/textbooks/none",
        "/lessons?textbookId=none",
        "/lessons/课文🐼",
        "/cards?lessonId=none",
    ]

    assert {path: signed_in_client.get(path).status_code for path in paths} == dict.fromkeys(paths, 404)


def test_routes_require_a_token(client: TestClient) -> None:
    assert {path: client.get(path).status_code for path in PATHS} == dict.fromkeys(PATHS, 401)


def test_unchanged_responses_are_not_sent_again(signed_in_client: TestClient) -> None:
    for path in PATHS:
        etag = signed_in_client.get(path).headers["ETag"]

        response = signed_in_client.get(path, headers={"If-None-Match": etag})

        assert (response.status_code, response.content) == (304, b""), path


def test_changed_response_is_sent_again(signed_in_client: TestClient, sample_content: SampleContent) -> None:
    etag = signed_in_client.get("/lessons/hello").headers["ETag"]
    sample_content.lesson["title"] = "Changed"
    sample_content.load()

    assert signed_in_client.get("/lessons/hello", headers={"If-None-Match": etag}).status_code == 200


def test_statement_counts_do_not_grow_with_the_result(
    signed_in_client: TestClient, sample_content: SampleContent
) -> None:
    def count_all_statements() -> list[int]:
        return [count_statements(partial(signed_in_client.get, path)) for path in PATHS]

    small_counts = count_all_statements()
    sample_content.cards += [{"id": f"x{index}", "kind": "word", "text": "apple"} for index in range(5)]
    sample_content.textbook["units"][1]["lessons"] += [create_lesson(f"x{index}") for index in range(5)]
    sample_content.textbooks += [create_textbook(f"book-{index}") for index in range(5)]
    sample_content.load()

    assert count_all_statements() == small_counts
