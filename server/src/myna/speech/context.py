"""The words around a token, and the closed word classes that pronunciation rules test them against."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from myna.speech.text import Token
from myna.speech.word_lists import parse_words

DETERMINERS = parse_words("a an the my your his her its our their no every each another some any")
PREPOSITIONS = parse_words("of in on at with without for from by into like against through under about")
SUBJECT_PRONOUNS = parse_words("i you we they he she it who")
OBJECT_PRONOUNS = parse_words(
    "me you him her it us them em this that these those myself yourself himself herself itself "
    "ourselves themselves"
)
MODALS = parse_words(
    "can can't cannot could couldn't will won't would wouldn't shall should shouldn't may might must mustn't "
    "do don't does doesn't did didn't let's i'll you'll he'll she'll it'll we'll they'll"
)
BE_FORMS = parse_words(
    "am is isn't are aren't was wasn't were weren't be been being "
    "i'm it's that's he's she's we're you're they're"
)
HAVE_FORMS = parse_words("have haven't has hasn't had hadn't having i've you've we've they've")
TITLES = parse_words("mr mrs ms miss dr teacher uncle aunt master")

_ADVERBS = parse_words(
    "not never always often usually sometimes also just then still really all both only even ever already "
    "once soon now please seldom"
)
_PAST_MARKERS = parse_words(
    "yesterday ago last was wasn't were weren't had did didn't could couldn't said went came saw took sat "
    "gave made found ran told thought knew stood began ate drank wrote bought brought felt left heard slept "
    "woke fell grew held kept met sang spoke swam taught threw wore became lay sent spent flew drew got"
)
_REGULAR_PAST = re.compile(r"\w{2,}[^e]ed")
_ED_ADJECTIVES = parse_words("hundred tired bored excited interested scared worried wicked naked sacred")


@dataclass(frozen=True, slots=True)
class TokenContext:
    tokens: Sequence[Token]
    index: int
    is_past_narration: bool = False
    """Whether the neighbouring sentences are in the past tense."""

    @property
    def token(self) -> Token:
        return self.tokens[self.index]

    @property
    def words(self) -> list[str]:
        """The lower-case words of the sentence."""
        return [token.word.lower() for token in self.tokens if token.word]

    @property
    def preceding_words(self) -> list[str]:
        """The lower-case words back to the previous punctuation, nearest first."""
        tokens = takewhile(lambda token: not token.punctuation, reversed(self.tokens[: self.index]))
        return [token.word.lower() for token in tokens if token.word]

    @property
    def preceding_heads(self) -> list[str]:
        """`preceding_words` without adverbs."""
        return [word for word in self.preceding_words if word not in _ADVERBS and not _is_ly_adverb(word)]

    @property
    def previous_head(self) -> str:
        return next(iter(self.preceding_heads), "")

    @property
    def previous_word(self) -> str:
        return next(iter(self.preceding_words), "")

    @property
    def next_word(self) -> str:
        """The lower-case word that follows with no punctuation between, or ""."""
        return "" if self.token.punctuation else self.get_word(1).lower()

    @property
    def is_upper_case_sentence(self) -> bool:
        return len(self.tokens) > 1 and "".join(token.text for token in self.tokens).isupper()

    @property
    def is_quoted(self) -> bool:
        text = " ".join(token.text for token in self.tokens[: self.index + 1]).rstrip('"”')
        return text.count('"') % 2 == 1 or text.count("“") > text.count("”")

    def get_word(self, offset: int) -> str:
        """Return the word `offset` tokens away in its own case, or "" if there is none."""
        index = self.index + offset
        return (self.tokens[index].word or "") if 0 <= index < len(self.tokens) else ""


def is_past_marker(word: str) -> bool:
    return word in _PAST_MARKERS or (word not in _ED_ADJECTIVES and bool(_REGULAR_PAST.fullmatch(word)))


def _is_ly_adverb(word: str) -> bool:
    return word.endswith("ly") and word not in ("family", "lily", "emily", "sally", "billy", "molly", "fly")
