from fastapi.testclient import TestClient
from typer.testing import CliRunner

from myna.content.cli import app
from tests.sample_content import SampleContent, create_textbook


def test_render_makes_the_selected_lessons_ready_once(
    sample_content: SampleContent, subscribed_client: TestClient
) -> None:
    sample_content.textbooks.append(create_textbook("oak-3b"))
    sample_content.load()
    arguments = ["render", "--prefix", "oak-3b", "--processes", "1"]

    first_result = CliRunner().invoke(app, arguments)
    second_result = CliRunner().invoke(app, arguments)

    assert first_result.stdout.startswith("Rendered: 1, already rendered: 0")
    assert second_result.stdout.startswith("Rendered: 0, already rendered: 1")
    assert subscribed_client.get("/cards?lessonId=oak-3b-1").json()["mediaStatus"] == "ready"
    assert subscribed_client.get("/cards?lessonId=hello").json()["mediaStatus"] == "pending"
