"""Parses the `scenes` block of a story: `@ background sprite...` lines and `English | Chinese` lines."""

import re
from dataclasses import dataclass, field

_SCENE_MARKER = "@"
_TRANSLATION_SEPARATOR = "|"
_CHINESE_CHARACTER = re.compile(r"[\u3400-\u9fff]")
_LATIN_LETTER = re.compile(r"[A-Za-z]")


@dataclass(frozen=True, slots=True)
class ScriptSentence:
    text: str
    translation: str


@dataclass(frozen=True, slots=True)
class ScriptScene:
    background: str
    sprites: list[str]
    sentences: list[ScriptSentence] = field(default_factory=list)


def has_chinese(text: str) -> bool:
    return _CHINESE_CHARACTER.search(text) is not None


def parse_script(script: str) -> tuple[list[ScriptScene], list[str]]:
    """Return the scenes of `script` and one message per syntax error."""
    scenes: list[ScriptScene] = []
    errors: list[str] = []
    for line in filter(None, map(str.strip, script.splitlines())):
        if line.startswith(_SCENE_MARKER):
            background, *sprites = line.removeprefix(_SCENE_MARKER).split() or [""]
            scenes.append(ScriptScene(background, sprites))
        elif not scenes:
            errors.append(f"Sentence before the first '@ background' line: {line!r}")
        else:
            text, _, translation = line.partition(_TRANSLATION_SEPARATOR)
            sentence = ScriptSentence(" ".join(text.split()), translation.strip())
            scenes[-1].sentences.append(sentence)
            if error := _find_sentence_error(sentence):
                errors.append(f"{error}: {line!r}")
    errors.extend(
        f"Scene {number} has no sentence" for number, scene in enumerate(scenes, 1) if not scene.sentences
    )
    return scenes, errors


def _find_sentence_error(sentence: ScriptSentence) -> str | None:
    if not _LATIN_LETTER.search(sentence.text) or has_chinese(sentence.text):
        return "Expected 'English | Chinese'"
    if not has_chinese(sentence.translation):
        return "Missing Chinese translation"
    if _TRANSLATION_SEPARATOR in sentence.translation:
        return "More than one '|'"
    return None
