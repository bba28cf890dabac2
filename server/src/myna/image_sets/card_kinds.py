import re

from myna.image_sets.types import ImageCardKind
from myna.speech.text import split_sentences

MAX_PHRASE_WORD_COUNT = 4
# An abbreviation, or the ellipsis in a phrase such as "be good at ...".
_NON_FINAL_DOTS = re.compile(r"\b(?:Mrs?|Ms|Dr|St|(?:[A-Za-z]\.)+[A-Za-z])\.|\.\.\.")
# Songs and chants omit punctuation: "Open your book".
_UNPUNCTUATED_SENTENCE = re.compile(r"[A-Z][a-z']* [a-z]\S* \S")


def classify_text(text: str) -> ImageCardKind:
    """A word card holds a word or a short phrase, such as "get up"."""
    if len(split_sentences(text)) > 1:
        return "paragraph"
    is_sentence = re.search(r"[,.!?]", _NON_FINAL_DOTS.sub("", text)) or _UNPUNCTUATED_SENTENCE.match(text)
    return "sentence" if is_sentence or len(text.split()) > MAX_PHRASE_WORD_COUNT else "word"
