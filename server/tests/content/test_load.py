import shutil

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from myna.content import loading
from myna.library.models import CardRecord
from myna.library.vocabulary import get_glossary, get_pronunciations
from myna.settings import get_settings
from tests.sample_content import FONT_OPTION, SampleContent, create_textbook
from tests.statements import count_statements
from tests.task_queue import TaskQueue

pytestmark = pytest.mark.usefixtures("database")


def test_first_load_reports_what_it_added(sample_content: SampleContent) -> None:
    assert sample_content.load().splitlines() == [
        "glossary_entries: 2 added (apple, hi)",
        "publishers: 1 added (oak)",
        "textbooks: 1 added (oak-3a)",
        "lessons: 1 added (hello)",
        "cards: 2 added (hello.w1, hello.s1)",
    ]


def test_repeated_load_changes_nothing(sample_content: SampleContent) -> None:
    sample_content.load()

    assert sample_content.load() == "No changes.\n"


def test_new_file_without_content_changes_nothing(sample_content: SampleContent) -> None:
    sample_content.load()
    sample_content.write_file("notes.txt", "To check: unit 2")

    assert sample_content.load() == "No changes.\n"


def test_edit_updates_only_the_card_and_its_lesson(sample_content: SampleContent) -> None:
    sample_content.load()
    sample_content.cards[1]["text"] = "Hi! Three apples."

    assert sample_content.load().splitlines() == ["lessons: 1 updated (hello)", "cards: 1 updated (hello.s1)"]


def test_pronunciation_updates_the_lessons_that_derive_a_word_from_it(sample_content: SampleContent) -> None:
    sample_content.textbooks.append(create_textbook("oak-3b"))
    sample_content.cards[1]["text"] = "Zqxvork's apple."
    sample_content.pronunciations["zqxvork"] = "z ao1 r k"
    sample_content.load()
    sample_content.pronunciations["zqxvork"] = "v ao1 r k"

    assert "lessons: 1 updated (hello)" in sample_content.load()


def test_removed_card_is_retired_and_its_row_stays(sample_content: SampleContent, session: Session) -> None:
    sample_content.load()
    sample_content.cards.pop()

    assert "cards: 1 retired (hello.s1)" in sample_content.load()
    assert session.get_one(CardRecord, "hello.s1").retired_at is not None


@pytest.mark.parametrize("path", ["/textbooks/oak-3a", "/lessons/hello", "/cards?lessonId=hello"])
def test_retired_textbook_is_not_served(
    sample_content: SampleContent, signed_in_client: TestClient, path: str
) -> None:
    sample_content.load()
    sample_content.textbooks.clear()
    sample_content.load()

    assert signed_in_client.get(path).status_code == 404


def test_retired_textbook_can_be_restored(
    sample_content: SampleContent, signed_in_client: TestClient
) -> None:
    sample_content.load()
    sample_content.textbooks.clear()
    sample_content.load()
    sample_content.textbooks.append(sample_content.textbook)
    sample_content.load()

    assert signed_in_client.get("/cards?lessonId=hello").status_code == 200


def test_invalid_content_loads_nothing(sample_content: SampleContent, signed_in_client: TestClient) -> None:
    sample_content.load()
    sample_content.lesson["title"] = "Changed"
    sample_content.textbooks.append(create_textbook("oak-3b", isbn="123"))

    result = sample_content.run_command("load", *FONT_OPTION)

    assert result.exit_code == 1
    assert "textbooks/oak-3b.yaml: isbn" in result.stdout
    assert signed_in_client.get("/lessons/hello").json()["title"] == "Hello"


def test_failure_midway_loads_nothing(
    sample_content: SampleContent, session: Session, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_disk_full(*_: object) -> None:
        raise OSError("No space left on device")

    monkeypatch.setattr(loading, "load_textbooks", raise_disk_full)

    with pytest.raises(OSError, match="No space"):
        sample_content.load()

    assert get_glossary(session) == {}


def test_workers_can_read_the_glossary_and_pronunciations(
    sample_content: SampleContent, session: Session
) -> None:
    sample_content.pronunciations["hi"] = "hh ay1"
    sample_content.load()

    assert get_glossary(session)["apple"].meaning == "苹果"
    assert get_pronunciations(session) == {"hi": "hh ay1"}


def test_statement_count_does_not_grow_with_the_content(sample_content: SampleContent) -> None:
    sample_content.load()
    sample_content.textbooks.append(create_textbook("one-more"))
    small_count = count_statements(sample_content.load)
    sample_content.textbooks += [create_textbook(f"book-{index}") for index in range(10)]

    assert count_statements(sample_content.load) == small_count


def test_load_recovers_from_an_emptied_media_directory(
    sample_content: SampleContent, subscribed_client: TestClient, task_queue: TaskQueue
) -> None:
    sample_content.load()
    subscribed_client.post("/media/renders", json={"lessonId": "hello"})
    task_queue.run_tasks()
    shutil.rmtree(get_settings().media_directory)

    sample_content.load()

    card_set = subscribed_client.get("/cards?lessonId=hello").json()
    assert card_set["mediaStatus"] == "pending"
    assert subscribed_client.get(card_set["cards"][0]["imageUrl"]).status_code == 200


def test_missing_setting_is_named(sample_content: SampleContent, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("MYNA_MEDIA_DIRECTORY")
    # The uncached function reads the environment again.
    monkeypatch.setattr("myna.settings.get_settings", get_settings.__wrapped__)

    result = sample_content.run_command("load", *FONT_OPTION)

    assert (result.exit_code, result.stderr) == (1, "MYNA_MEDIA_DIRECTORY: Field required\n")
