"""Runs the real models on composed pages."""

import json
from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image
from typer.testing import CliRunner

from myna.image_sets.cli import app
from myna.image_sets.photos import decode_photo
from myna.image_sets.recognition.cards import RecognizedCard, build_cards
from myna.image_sets.recognition.reading import read_lines
from tests.image_sets.pages import Page, compose_lines, encode_image, simulate_photo

SENTENCES = ["This is my little brother.", "He likes to play with our dog."]


def recognize_cards(data: bytes) -> list[RecognizedCard]:
    return build_cards(read_lines(decode_photo(BytesIO(data), 1))).cards


def recognize_texts(data: bytes) -> list[str]:
    return [card.text for card in recognize_cards(data)]


def test_bubbles_side_by_side_are_separate_texts_left_first() -> None:
    page = Page(font_size=28, size=(640, 200))
    page.write_bubble(40, 80, ["Is this your new", "yellow schoolbag?"])
    page.write_bubble(350, 80, ["Yes, and I like it", "very much."])

    assert recognize_texts(encode_image(page.image)) == [
        "Is this your new yellow schoolbag?",
        "Yes, and I like it very much.",
    ]


@pytest.mark.parametrize("angle", [0, 90, 180, 270, 35, 145])
def test_rotated_page_gives_the_upright_cards(angle: int) -> None:
    photo = compose_lines(*SENTENCES).rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="white")

    assert recognize_texts(encode_image(photo)) == SENTENCES


@pytest.mark.parametrize(("angle", "orientation"), [(90, 6), (180, 3)])
def test_exif_orientation_gives_the_upright_cards(angle: int, orientation: int) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    photo = compose_lines(*SENTENCES).rotate(angle, expand=True)

    assert recognize_texts(encode_image(photo, exif=exif)) == SENTENCES


def test_transparent_png_screenshot_gives_the_same_cards() -> None:
    page = compose_lines(*SENTENCES)
    screenshot = Image.new("RGBA", page.size)
    screenshot.putalpha(page.convert("L").point(lambda value: 255 - value))

    assert recognize_texts(encode_image(screenshot, "PNG")) == SENTENCES


def test_curved_and_shadowed_page_is_read() -> None:
    assert recognize_texts(encode_image(simulate_photo(compose_lines(*SENTENCES), seed=4))) == SENTENCES


def test_word_list_entry_keeps_only_its_word_and_translation() -> None:
    [card] = recognize_cards(encode_image(compose_lines("ruler /ˈruːlə(r)/ 尺子 p.12")))

    assert (card.kind, card.text, card.translation) == ("word", "ruler", "尺子")


@pytest.mark.parametrize(
    "lines",
    [("mā ma ài wǒ", "tiān shàng yǒu bái yún"), ("ni hao peng you", "wo men qu xue xiao"), ("春天来了。",)],
    ids=["pinyin", "pinyin without tones", "Chinese"],
)
def test_page_without_english_has_no_cards(lines: tuple[str, ...]) -> None:
    assert recognize_cards(encode_image(compose_lines(*lines))) == []


def test_extract_command_prints_the_cards_of_all_photos_in_order(tmp_path: Path) -> None:
    compose_lines("pencil 铅笔").save(tmp_path / "1.png")
    compose_lines("I like it.").save(tmp_path / "2.jpg")

    result = CliRunner().invoke(app, [str(tmp_path / "1.png"), str(tmp_path / "2.jpg"), "--json"])

    assert json.loads(result.stdout) == {
        "cards": [
            {"kind": "word", "text": "pencil", "translation": "铅笔"},
            {"kind": "sentence", "text": "I like it.", "translation": None},
        ]
    }


def test_extract_command_prints_an_empty_list_for_no_english(tmp_path: Path) -> None:
    Image.new("RGB", (1, 1)).save(tmp_path / "blank.png")

    result = CliRunner().invoke(app, [str(tmp_path / "blank.png"), "--json"])

    assert (result.exit_code, json.loads(result.stdout)) == (0, {"cards": []})


def test_extract_command_names_a_file_that_is_not_an_image(tmp_path: Path) -> None:
    (tmp_path / "notes.jpg").write_text("not an image")

    result = CliRunner().invoke(app, [str(tmp_path / "notes.jpg")])

    assert result.exit_code == 1
    assert "notes.jpg" in result.stderr
