import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from myna.speech.text import split_sentences, split_tokens, strip_overrides

TEXTS = st.text(alphabet="aB1 .,!?\"'’—_你\n", max_size=40)


@pytest.mark.parametrize(
    "sentences",
    [
        ["Mr. Li gets up at 7 a.m.", '"Run!" he says.'],
        ['"Run!" Tom says.', "We run."],
        ['"Who is it?"', 'Tom says, "Me."'],
        ['"Help!"', "The fox said nothing."],
        ["Take the No. 5 bus.", "No.", "I can't."],
        ["It is 1.5 metres.", "Wow!"],
        ["I live on Park St.", "It is near St. Paul's."],
        ["J. K. Rowling wrote it."],
        ["I got an A.", "So did I.", "Good!"],
        ["We meet at 9 a.m. Monday."],
        ["1. Look and say."],
        ["Well... maybe.", "I read{r eh1 d} it."],
        ["‘Stop!’", "“Why?”"],
    ],
)
def test_split_sentences(sentences: list[str]) -> None:
    assert split_sentences(" ".join(sentences)) == sentences


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("It's a yo-yo.", ["It's", "a", "yo-yo"]),
        ("'It's the teachers' day', he said.", ["It's", "the", "teachers", "day", "he", "said"]),
        ("don’t don't", ["don't", "don't"]),
        ("It's 7:30, ¥10 or 1,000.", ["It's", "7:30", "¥10", "or", "1,000"]),
        ("Wait—no,thanks", ["Wait", "no", "thanks"]),
        ("P.E. at 2 p.m.", ["P.E.", "at", "2", "p.m."]),
        ("I ___ 苹果 ...", ["I", None, None, None]),
    ],
)
def test_split_tokens(sentence: str, expected: list[str | None]) -> None:
    assert [token.word for token in split_tokens(sentence)] == expected


def test_override_is_kept_apart_from_the_displayed_text() -> None:
    token = split_tokens("I read{r eh1 d}.")[1]

    assert (token.text, token.word, token.override) == ("read.", "read", "r eh1 d")


def test_strip_overrides() -> None:
    assert strip_overrides("I read{red} it.") == "I read it."


@settings(derandomize=True, deadline=None)
@given(TEXTS)
def test_sentences_keep_every_character(text: str) -> None:
    assert " ".join(split_sentences(text)) == " ".join(text.split())


@settings(derandomize=True, deadline=None)
@given(TEXTS)
def test_tokens_keep_every_character(text: str) -> None:
    assert "".join(token.text for token in split_tokens(text)) == "".join(text.split())
