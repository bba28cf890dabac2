"""Reads one YAML content file into a Pydantic model."""

from collections.abc import Hashable, Sequence
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from myna.content.problems import Location, Problem

ModelT = TypeVar("ModelT", bound=BaseModel)

# By the start of PyYAML's own description.
_SYNTAX_HINTS = {
    "mapping values are not allowed": "quote a value that contains ': '",
    "found character that cannot start": "indent with spaces, and quote a value that starts with a symbol",
    "did not find expected": "check the indentation, brackets and quotation marks on this line and above",
}


class _ContentLoader(yaml.CBaseLoader):
    """Keeps every scalar a string, and records duplicate keys, which PyYAML would silently overwrite."""

    def __init__(self, text: str) -> None:
        super().__init__(text)
        self.duplicate_keys: list[yaml.Node] = []

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        if len(mapping) < len(node.value):
            seen_keys = set()
            for key_node, _ in node.value:
                if key_node.value in seen_keys:
                    self.duplicate_keys.append(key_node)
                seen_keys.add(key_node.value)
        return mapping


def read_yaml_file(directory: Path, file: str, model: type[ModelT]) -> tuple[ModelT | None, list[Problem]]:
    """Return the parsed `file`, or None if it is unreadable or does not match `model`, and its errors."""
    try:
        loader = _ContentLoader((directory / file).read_text(encoding="utf-8-sig"))
        document = loader.get_single_data()
    except OSError as error:
        return None, [Problem(Location(file), f"Cannot read the file: {error.strerror}")]
    except UnicodeDecodeError:
        return None, [Problem(Location(file), "The file is not UTF-8; save it with that encoding")]
    except yaml.MarkedYAMLError as error:
        entry = f"line {error.problem_mark.line + 1}" if error.problem_mark else ""
        return None, [Problem(Location(file, entry), _describe_syntax_error(error.problem or ""))]
    except yaml.YAMLError as error:
        return None, [Problem(Location(file), f"Invalid YAML: {error}")]

    errors = [
        Problem(Location(file, f"line {node.start_mark.line + 1}"), f"Duplicate key {node.value!r}")
        for node in loader.duplicate_keys
    ]
    if document is None:
        return None, [Problem(Location(file), "The file is empty")]
    try:
        return model.model_validate(document), errors
    except ValidationError as error:
        return None, errors + [
            Problem(Location(file, _describe_entry(document, detail["loc"])), _describe_schema_error(detail))
            for detail in error.errors()
        ]


def _describe_syntax_error(problem: str) -> str:
    hints = [hint for prefix, hint in _SYNTAX_HINTS.items() if problem.startswith(prefix)]
    return "; ".join([f"Invalid YAML: {problem}", *hints])


def _describe_schema_error(detail: ErrorDetails) -> str:
    match detail["type"]:
        case "missing":
            return "Missing key"
        case "extra_forbidden" if detail["input"] == "":
            # In `{text: Hello, Amy!}`, YAML reads `Amy!` as a key without a value.
            return "Unknown key; quote a value that contains a comma"
        case "extra_forbidden":
            return "Unknown key"
        case "string_pattern_mismatch":
            return (
                f"{detail['input']!r} is not an id; expected lower-case letters and digits joined by hyphens"
            )
        case _:
            return detail["msg"]


def _describe_entry(document: object, path: Sequence[int | str]) -> str:
    """Format a Pydantic error path, naming list items by id where they have one: `cards[w1].kind`."""
    description = ""
    node = document
    for step in path:
        if isinstance(step, int) and isinstance(node, list) and step < len(node):
            node = node[step]
            description += f"[{node.get('id', step) if isinstance(node, dict) else step}]"
        else:
            node = node.get(step) if isinstance(node, dict) else None
            description += f".{step}"
    return description.removeprefix(".")
