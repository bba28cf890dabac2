"""A story's scenes without audio, which the API serves while the clips are locked or not rendered."""

from myna.library.schemas import Sentence, Token
from myna.speech.text import split_tokens, strip_overrides
from myna.stories.images import get_image_url
from myna.stories.inputs import ClipsResult, SceneInputs, StoryInputs
from myna.stories.schemas import StoryScene


def build_silent_clips(inputs: StoryInputs) -> ClipsResult:
    return ClipsResult(scenes=[_build_silent_scene(scene) for scene in inputs.scenes], words=[])


def _build_silent_scene(scene: SceneInputs) -> StoryScene:
    sentences = [
        Sentence(
            text=strip_overrides(sentence.text),
            translation=sentence.translation,
            speaker=None,
            tokens=[Token(text=token.text, word_id=None) for token in split_tokens(sentence.text)],
            audio=None,
        )
        for sentence in scene.sentences
    ]
    return StoryScene(image_url=get_image_url(scene.image_id), sentences=sentences, audio=None)
