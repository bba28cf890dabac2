from pathlib import Path

import pytest

from myna.content.schemas import PublisherList
from myna.content.yaml_files import read_yaml_file


@pytest.mark.parametrize(
    ("publisher", "expected_message"),
    [
        ("{id: Oak Books, name: Oak, translation: 橡树}", "'Oak Books' is not an id"),
        ("{id: oak, name: Oak, Ltd, translation: 橡树}", "Unknown key; quote a value that contains a comma"),
        ("{id: oak, name: Oak}", "Missing key"),
    ],
)
def test_schema_error_names_its_cause(tmp_path: Path, publisher: str, expected_message: str) -> None:
    (tmp_path / "publishers.yaml").write_text(f"- {publisher}", encoding="utf-8")

    _, [problem] = read_yaml_file(tmp_path, "publishers.yaml", PublisherList)

    assert expected_message in problem.message
