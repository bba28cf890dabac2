"""The length limits of each story level."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from myna.speech.text import split_tokens
from myna.stories.content.script import ScriptScene
from myna.stories.types import StoryLevel

MIN_SCENE_COUNT = 3
# A child recites one scene per recording, a recording stops at 60 s, and a slow reader manages 60 wpm.
MAX_SCENE_WORD_COUNT = 60


@dataclass(frozen=True)
class LevelLimits:
    min_word_count: int
    max_word_count: int
    max_sentence_word_count: int


LEVEL_LIMITS = {
    StoryLevel.SHORT: LevelLimits(50, 100, 8),
    StoryLevel.MEDIUM: LevelLimits(100, 200, 12),
    StoryLevel.LONG: LevelLimits(200, 400, 16),
}

SceneWords = list[list[str]]
"""The lower-case words of each sentence of one scene."""


def split_scene_words(scene: ScriptScene) -> SceneWords:
    return [
        [token.word.lower() for token in split_tokens(sentence.text) if token.word]
        for sentence in scene.sentences
    ]


def find_level_errors(
    level: StoryLevel, scenes: Sequence[ScriptScene], words_by_scene: Sequence[SceneWords]
) -> Iterator[str]:
    limits = LEVEL_LIMITS[level]
    if len(scenes) < MIN_SCENE_COUNT:
        yield f"The story has {len(scenes)} scenes; the minimum is {MIN_SCENE_COUNT}"

    word_count = 0
    for number, (scene, scene_words) in enumerate(zip(scenes, words_by_scene, strict=True), 1):
        for sentence, words in zip(scene.sentences, scene_words, strict=True):
            if len(words) > limits.max_sentence_word_count:
                yield (
                    f"Sentence has {len(words)} words; level {level} allows "
                    f"{limits.max_sentence_word_count}: {sentence.text!r}"
                )
        scene_word_count = sum(map(len, scene_words))
        if scene_word_count > MAX_SCENE_WORD_COUNT:
            yield f"Scene {number} has {scene_word_count} words; the maximum is {MAX_SCENE_WORD_COUNT}"
        word_count += scene_word_count

    if not limits.min_word_count <= word_count <= limits.max_word_count:
        yield (
            f"The story has {word_count} words; level {level} needs "
            f"{limits.min_word_count} to {limits.max_word_count}"
        )
