"""Builds the API's sentences and words, for lessons, image sets and stories alike."""

import re
from collections.abc import Iterable, Mapping, Sequence

from myna.library.glossary import Definition, normalize_headword
from myna.library.schemas import Sentence, Speaker, Token, Word
from myna.media.clips import ClipRenderer, Utterance
from myna.media.schemas import VoiceClips
from myna.speech.text import split_tokens, strip_overrides
from myna.speech.transcription import Transcription, get_word_clip_text, transcribe_sentences


def list_words(texts: Iterable[str]) -> set[str]:
    """Return the distinct spoken words of `texts`, in lower case."""
    return {token.word.lower() for text in texts for token in split_tokens(text) if token.word}


class SentenceBuilder:
    """Builds sentences and collects their distinct words. Without `clip_renderer`, all audio is None.

    `definitions` is keyed by the exact lower-case word, as `find_definitions` returns it.
    """

    def __init__(
        self,
        definitions: Mapping[str, Definition],
        pronunciations: Mapping[str, str],
        clip_renderer: ClipRenderer | None,
    ) -> None:
        self._definitions = definitions
        self._pronunciations = pronunciations
        self._clip_renderer = clip_renderer
        self._word_texts: dict[str, str] = {}
        self._word_utterances: dict[str, Utterance] = {}

    def render_audio(self, utterances: Sequence[Utterance]) -> VoiceClips | None:
        return self._clip_renderer.render_clips(utterances) if self._clip_renderer else None

    def build_sentence(
        self, utterance: Utterance, translation: str | None, speaker: Speaker | None = None
    ) -> Sentence:
        [transcriptions] = transcribe_sentences([utterance.text], self._pronunciations)
        tokens = [Token(text=item.token.text, word_id=self._add_word(item)) for item in transcriptions]
        if utterance.recordings and len(tokens) == 1 and tokens[0].word_id:
            # An editor's recording of a single word is also that word's clip.
            self._word_utterances[tokens[0].word_id] = utterance
        return Sentence(
            text=strip_overrides(utterance.text),
            translation=translation,
            speaker=speaker,
            tokens=tokens,
            audio=self.render_audio([utterance]),
        )

    def build_words(self) -> list[Word]:
        """Return the words of all the sentences built so far, in order of first use."""
        words = []
        for word_id, text in self._word_texts.items():
            definition = self._definitions.get(normalize_headword(text))
            words.append(
                Word(
                    id=word_id,
                    text=text,
                    meaning=definition.meaning if definition else None,
                    image_url=definition.image_url if definition else None,
                    audio=self.render_audio([self._word_utterances[word_id]]),
                )
            )
        return words

    def _add_word(self, transcription: Transcription) -> str | None:
        word = transcription.token.word
        if word is None:
            return None
        clip_text = get_word_clip_text(transcription, self._pronunciations)
        # The two pronunciations of "read" are two words: "read" and "read/r-eh1-d".
        word_id = re.sub(r"\{(.*)\}", lambda match: f"/{match[1].replace(' ', '-')}", clip_text)
        self._word_utterances.setdefault(word_id, Utterance(clip_text))
        if word_id not in self._word_texts or word.islower():
            self._word_texts[word_id] = word
        return word_id
