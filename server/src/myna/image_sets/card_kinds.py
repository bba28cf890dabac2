import re

from myna.image_sets.types import ImageCardKind
from myna.speech.text import split_sentences

MAX_PHRASE_WORD_COUNT = 4
_SENTENCE_PUNCTUATION = re.compile(r"[,!?]|(?<!\.[a-z])\.(?! ?\w)")


def classify_text(text: str) -> ImageCardKind:
    """A word card holds a word or a short phrase, such as "get up"."""
    if len(split_sentences(text)) > 1:
        return "paragraph"
    is_phrase = len(text.split()) <= MAX_PHRASE_WORD_COUNT and not _SENTENCE_PUNCTUATION.search(text)
    return "word" if is_phrase else "sentence"
