"""Writes small content directories with stories, and reads or loads them."""

import json
import random
from pathlib import Path

import yaml
from typer.testing import CliRunner

from myna.content.cli import app as content_app
from myna.content.context import ContentContext
from myna.content.emoji import EmojiSet
from myna.content.validation import read_content

Entry = dict[str, object]

_WORDS = [
    *("cat", "dog", "hen", "fox", "pig", "bird", "fish", "tree", "hill", "sun"),
    *("sees", "likes", "finds", "helps", "big", "small", "red", "old", "happy", "good"),
]
_SENTENCES_PER_SCENE = {"short": 3, "medium": 5, "long": 7}


def draw_rectangle(width: int, height: int, color: str) -> str:
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {width} {height}">'
        f'<rect width="{width}" height="{height}" fill="{color}"/></svg>'
    )


def create_script(seed: str, level: str = "short") -> str:
    """Return three scenes of random eight-word sentences, within the limits of `level`."""
    generator = random.Random(seed)
    lines = []
    scene_lines = ["@ meadow fox", "@ meadow fox hen", "@ night hen"] + ["@ night"] * (level == "long")
    for scene_line in scene_lines:
        lines.append(scene_line)
        for _ in range(_SENTENCES_PER_SCENE[level]):
            lines.append(f"{' '.join(generator.sample(_WORDS, 8)).capitalize()}. | 一句话。")
    return "\n".join(lines)


def create_story(story_id: str, level: str = "short", **overrides: object) -> Entry:
    return {
        "id": story_id,
        "title": f"Tale {story_id}",
        "translation": f"故事 {story_id}",
        "level": level,
        "source": f"Tests, Tale {story_id}",
        "scenes": create_script(story_id, level),
    } | overrides


class StoryLibrary:
    """A content directory with two backgrounds, two sprites, two collections and no textbook."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.write_file("emoji/icons.json", json.dumps({"width": 32, "height": 32, "icons": {}}))
        self.write_file("font.ttf", "")
        self.write_file("publishers.yaml", "[]")
        self.write_file("glossary/words.yaml", "cat: 猫")
        self.write_file(
            "collections.yaml",
            "- {id: fables, title: Fables, translation: 寓言}\n"
            "- {id: myths, title: Myths, translation: 神话}",
        )
        self.write_file("backgrounds/index.yaml", "meadow: {}\nnight: {}")
        self.write_file("backgrounds/meadow.svg", draw_rectangle(960, 540, "#00c000"))
        self.write_file("backgrounds/night.svg", draw_rectangle(960, 540, "#000080"))
        self.write_file("sprites/index.yaml", "fox: {height: 0.6, facing: left}\nhen: {height: 0.4}")
        self.write_file("sprites/fox.svg", draw_rectangle(100, 100, "#ff0000"))
        self.write_file("sprites/hen.svg", draw_rectangle(100, 100, "#ffffff"))

    def write_file(self, name: str, text: str) -> None:
        path = self.directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(text, encoding="utf-8")

    def write_book(self, *stories: Entry, book_id: str = "animals", **overrides: object) -> None:
        book = {
            "id": book_id,
            "title": book_id.title(),
            "translation": "一本书",
            "collection": "fables",
            "cover": {"color": "yellow", "sprites": ["fox"]},
            "stories": list(stories),
        }
        self.write_file(f"stories/{book_id}.yaml", yaml.safe_dump(book | overrides, allow_unicode=True))

    def list_errors(self) -> list[str]:
        context = ContentContext(self.directory, EmojiSet(self.directory / "emoji"))
        read_content(context)
        return [str(problem) for problem in context.errors]

    def load(self) -> None:
        emoji_option = f"--emoji-directory={self.directory / 'emoji'}"
        font_option = f"--font-file={self.directory / 'font.ttf'}"
        result = CliRunner().invoke(content_app, ["load", str(self.directory), emoji_option, font_option])
        assert result.exit_code == 0, result.output
