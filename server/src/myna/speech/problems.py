"""Describes why a text cannot be spoken as its editor intends."""

from myna.speech.text import split_tokens, strip_overrides


def find_text_error(text: str) -> str | None:
    if not any(token.word for token in split_tokens(text)):
        return f"The text {text!r} has no English word"
    if {"{", "}"} & set(strip_overrides(text)):
        return f"Unmatched brace in {text!r}"
    return None


def describe_unknown_word(word: str) -> str:
    """`word` is a result of `find_unknown_words`."""
    if "{" in word:
        return f"Invalid override in {word!r}; expected a known word, or ARPAbet phones such as {{r eh1 d}}"
    return f"No known pronunciation for {word!r}; correct it, or add it to pronunciations/"
