"""Times the scene changes and the emphasis of sprites from the narration."""

import re
from collections.abc import Sequence
from itertools import accumulate

from myna.stories.scenes.artwork import SpriteKind
from myna.stories.scenes.render import SceneLayers
from myna.stories.schemas import SentenceSpan
from myna.stories.video.animation import Emphasis, VideoScene

# A scene starts to change in the pause before its first sentence.
_SCENE_LEAD_MS = 900
_WORD = re.compile(r"[a-z]+")


def create_timeline(
    scene_layers: Sequence[SceneLayers],
    scene_sentence_counts: Sequence[int],
    sentences: Sequence[str],
    spans: Sequence[SentenceSpan],
) -> list[VideoScene]:
    scenes = []
    first_indexes = accumulate(scene_sentence_counts, initial=0)
    for layers, first_index, count in zip(scene_layers, first_indexes, scene_sentence_counts, strict=False):
        emphases = [
            Emphasis(spans[index].start_ms, sprite_index)
            for index in range(first_index, first_index + count)
            if (sprite_index := _find_subject(layers, sentences[index])) is not None
        ]
        start_ms = 0
        if first_index > 0:
            start_ms = max(spans[first_index - 1].end_ms, spans[first_index].start_ms - _SCENE_LEAD_MS)
        scenes.append(VideoScene(start_ms, layers, emphases))
    return scenes


def _find_subject(layers: SceneLayers, sentence: str) -> int | None:
    """Return the index of the first sprite that `sentence` names, or else of the scene's first character."""
    sprites = [layer.placement.sprite for layer in layers.sprites]
    # The last part of a name is its noun: "farmer" in "chinese-farmer".
    nouns = [sprite.name.rpartition("-")[2] for sprite in sprites]
    for word in _WORD.findall(sentence.lower()):
        if word in nouns:
            return nouns.index(word)
    return next((index for index, sprite in enumerate(sprites) if sprite.kind is SpriteKind.CHARACTER), None)
