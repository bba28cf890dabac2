import json
from pathlib import Path

import pytest
from typer.testing import CliRunner, Result

from myna.cli import app
from myna.media.audio import decode_audio, get_duration_ms
from myna.speech import flite


def run_synthesize(text: str, output: Path) -> Result:
    options = ["--output", str(output), "--directory", str(output.parent), "--voice", "male", "--json"]
    return CliRunner().invoke(app, ["speech", "synthesize", text, *options])


@pytest.mark.parametrize("file_name", ["line.wav", "line.m4a"])
def test_writes_audio_and_prints_tokens(tmp_path: Path, file_name: str) -> None:
    result = run_synthesize("Let's read.", tmp_path / file_name)

    token = json.loads(result.stdout)["tokens"][1]
    assert (token["word"], token["phones"]) == ("read.", ["r", "iy", "d"])
    assert token["startMs"] < token["endMs"] < get_duration_ms(decode_audio(tmp_path / file_name))


def test_uses_the_editors_pronunciations(tmp_path: Path) -> None:
    (tmp_path / "pronunciations").mkdir()
    (tmp_path / "pronunciations" / "words.yaml").write_text("tomato: t ax0 m aa1 t ow0")

    result = run_synthesize("tomato", tmp_path / "line.wav")

    assert json.loads(result.stdout)["tokens"][0]["phones"] == ["t", "ah", "m", "aa", "t", "ow"]


@pytest.mark.parametrize(
    ("text", "expected_message"), [("你好", "has no English word"), ("I read{red it.", "Unmatched brace")]
)
def test_unspeakable_text_is_rejected(tmp_path: Path, text: str, expected_message: str) -> None:
    result = run_synthesize(text, tmp_path / "line.wav")

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_missing_content_directory_is_rejected(tmp_path: Path) -> None:
    options = ["--output", str(tmp_path / "line.wav"), "--directory", str(tmp_path / "missing")]

    assert CliRunner().invoke(app, ["speech", "synthesize", "Hello.", *options]).exit_code == 2


def test_missing_flite_gives_one_line(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(flite, "_list_library_paths", lambda name: [str(tmp_path / name)])
    flite._load_libraries.cache_clear()

    result = run_synthesize("Hello.", tmp_path / "line.wav")

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [str(flite.FliteNotFoundError())]
