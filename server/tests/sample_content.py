"""A small content directory that tests edit, and the commands that read it."""

import json
from pathlib import Path
from typing import Any

import yaml
from typer.testing import CliRunner, Result

from myna.content.cli import app
from myna.content.options import DEFAULT_EMOJI_DIRECTORY, DEFAULT_FONT_FILE

REPOSITORY_ROOT = Path(__file__).parents[2]
EMOJI_OPTION = ["--emoji-directory", str(REPOSITORY_ROOT / DEFAULT_EMOJI_DIRECTORY)]
FONT_OPTION = ["--font-file", str(REPOSITORY_ROOT / DEFAULT_FONT_FILE)]
ISBN = "9799000003012"

Entry = dict[str, Any]


def create_lesson(lesson_id: str, *cards: Entry) -> Entry:
    default_card = {"id": "w1", "kind": "word", "text": "cat", "translation": "猫"}
    return {
        "id": lesson_id,
        "title": "Hello",
        "translation": "你好",
        "image": "cat",
        "cards": list(cards or [default_card]),
    }


def create_textbook(textbook_id: str, *lessons: Entry, **fields: object) -> Entry:
    return {
        "id": textbook_id,
        "publisher": "oak",
        "title": "Oak English 3A",
        "grade": 3,
        "term": "up",
        "startGrade": "g3",
        "isbn": ISBN,
        "cover": {"color": "blue", "image": "panda"},
        "speakers": {"Mia": "girl-light"},
        "units": [
            {
                "label": "Unit 1",
                "title": "Friends",
                "lessons": list(lessons or [create_lesson(f"{textbook_id}-1")]),
            }
        ],
        **fields,
    }


class SampleContent:
    """One publisher and one textbook, "oak-3a", whose lesson "hello" has `cards`.

    Edit the attributes, then call a command, which writes them to the directory first.
    """

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.publishers = [{"id": "oak", "name": "Oak Press", "translation": "橡树出版社"}]
        self.glossary = {"apple": "苹果 | red-apple", "hi": "嗨"}
        self.pronunciations: dict[str, str] = {}
        self.lesson = create_lesson(
            "hello",
            {"id": "w1", "kind": "word", "text": "apple"},
            {"id": "s1", "kind": "sentence", "text": "Hi! Two apples.", "translation": "嗨！两个苹果。"},
        )
        self.cards: list[Entry] = self.lesson["cards"]
        self.textbook = create_textbook("oak-3a", self.lesson)
        self.textbooks = [self.textbook]
        self._written_paths: list[Path] = []

    def write_file(self, path: str, data: str | bytes) -> Path:
        absolute_path = self.directory / path
        absolute_path.parent.mkdir(parents=True, exist_ok=True)
        absolute_path.write_bytes(data.encode() if isinstance(data, str) else data)
        return absolute_path

    def run_command(self, name: str, *arguments: str) -> Result:
        self._write_documents()
        all_arguments = [name, str(self.directory), *arguments, *EMOJI_OPTION]
        return CliRunner().invoke(app, all_arguments, catch_exceptions=False)

    def validate(self) -> dict[str, Any]:
        report: dict[str, Any] = json.loads(self.run_command("validate", "--json").stdout)
        return report

    def load(self) -> str:
        result = self.run_command("load", *FONT_OPTION)
        assert result.exit_code == 0, result.output
        return result.stdout

    def _write_documents(self) -> None:
        for path in self._written_paths:
            path.unlink()
        documents = {
            "publishers.yaml": self.publishers,
            "glossary/words.yaml": self.glossary,
            "pronunciations/words.yaml": self.pronunciations,
            **{f"textbooks/{textbook['id']}.yaml": textbook for textbook in self.textbooks},
        }
        self._written_paths = [
            self.write_file(path, yaml.dump(document, Dumper=yaml.CSafeDumper, allow_unicode=True))
            for path, document in documents.items()
        ]
