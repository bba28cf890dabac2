import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from myna.speech.phones import InvalidPhonesError, parse_phones, remove_stress
from myna.speech.text import split_sentences
from myna.speech.transcription import (
    LETTER_CLIP_TEXTS,
    find_unknown_words,
    get_word_clip_text,
    pin_pronunciations,
    transcribe_sentences,
)


def get_marked_phones(text: str, pronunciations: dict[str, str] | None = None) -> str:
    """Return the phones, without stress, of the token of `text` that is in square brackets."""
    index = len(text[: text.index("[")].split())
    sentences = transcribe_sentences(split_sentences(re.sub(r"[\[\]]", "", text)), pronunciations or {})
    return " ".join(remove_stress([token for tokens in sentences for token in tokens][index].phones))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[read]", "r iy d"),
        ("Let's [read].", "r iy d"),
        ("[Read] the book.", "r iy d"),
        ("I [read] books every day.", "r iy d"),
        ("Can your sister [read]?", "r iy d"),
        ("Did she [read] it?", "r iy d"),
        ("She wanted to sit and [read].", "r iy d"),
        ('He smiled. "We [read] in bed," he said.', "r iy d"),
        ("I [read] a book yesterday.", "r eh d"),
        ("Have you [read] it?", "r eh d"),
        ("The king [read] the letter.", "r eh d"),
        ("He went to bed and [read].", "r eh d"),
        ("A letter came. They [read] it.", "r eh d"),
        ("They [live] here.", "l ih v"),
        ("It is a [live] show.", "l ay v"),
        ("He [lives] in Beijing.", "l ih v z"),
        ("Cats have nine [lives].", "l ay v z"),
        ("[close]", "k l ow z"),
        ("[Close] your eyes.", "k l ow z"),
        ("My home is [close] to school.", "k l ow s"),
        ("Is it [close]?", "k l ow s"),
        ("They [close] at nine.", "k l ow z"),
        ("We [use] chopsticks.", "y uw z"),
        ("It is no [use].", "y uw s"),
        ("I [used] to swim.", "y uw s t"),
        ("It is [used] to cut paper.", "y uw z d"),
        ("The [wind] blows.", "w ih n d"),
        ("[Wind] up the clock.", "w ay n d"),
        ("A [tear] fell.", "t ih r"),
        ("Don't [tear] it.", "t eh r"),
        ("She has a yellow [bow].", "b ow"),
        ("They [bow] to the king.", "b aw"),
        ("Take a [bow]!", "b aw"),
        ("I will [lead] the way.", "l iy d"),
        ("It is made of [lead].", "l eh d"),
    ],
)
def test_heteronym_follows_its_context(text: str, expected: str) -> None:
    assert get_marked_phones(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[I'm] up.", "ay m"),
        ("It [isn’t].", "ih z ah n t"),
        ("I [haven't] got PE.", "hh ae v ah n t"),
        ("[We're] here.", "w iy r"),
        ("[Ms.] Zhang", "m ih z"),
        ("[Dr.] Wu", "d aa k t er"),
        ("on Green [St.]", "s t r iy t"),
        ("[No.] 5", "n ah m b er"),
        ("Bus [No.2]", "n ah m b er t uw"),
        ("It is [Sat.], my birthday.", "s ae t er d ey"),
        ("[Sat] on a wall", "s ae t"),
    ],
)
def test_contractions_and_abbreviations(text: str, expected: str) -> None:
    assert get_marked_phones(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("[A] is for apple.", "ey"),
        ("I got an [A] in maths.", "ey"),
        ("Part [A] Let's talk", "ey"),
        ("[A] cat is here.", "ah"),
        ("It's [a] ___.", "ah"),
        ("[a/an]", "ah ae n"),
        ("[A-P-E]", "ey p iy iy"),
        ("[Bb] is for ball.", "b iy"),
        ("I haven't got [PE].", "p iy iy"),
        ("I [AM] here.", "ae m"),
        ("at 7 [AM]", "ey eh m"),
        ("in the [US]", "y uw eh s"),
        ("COME WITH [US]!", "ah s"),
        ("two [CDs]", "s iy d iy z"),
    ],
)
def test_letters_and_capitals(text: str, expected: str) -> None:
    assert get_marked_phones(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ms. [Zhang]", "jh aa ng"),
        ("[Xiaoming's] bag", "sh y aw m ih ng z"),
        ("Wu [Jie]", "jh y eh"),
        ("[Qīng]", "ch ih ng"),
        ("[Chang'e]", "ch aa ng ah"),
        ("I like [jiaozi].", "jh y aw z ah"),
        ("Mr [He] is here.", "hh ah"),
        ("[He] is here.", "hh iy"),
        ("[Sun] Wukong", "s w ah n"),
        ("the [Sun]", "s ah n"),
        ("in [Hainan]", "hh ay n aa n"),
        ("[Mike] Zhang", "m ay k"),
    ],
)
def test_pinyin(text: str, expected: str) -> None:
    assert get_marked_phones(text) == expected


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("piglet", "p ih g l ih t"),
        ("practised", "p r ae k t ih s t"),
        ("colourful", "k ah l er f ah l"),
        ("schoolbags", "s k uw l b ae g z"),
        ("tortoise's", "t ao r t ah s ih z"),
        ("crossly", "k r ao s l iy"),
        ("sooo", "s ow"),
        ("putting", "p uh t ih ng"),
        ("Puss", "p uh s"),
        ("Monday", "m ah n d ey"),
        ("Fridays", "f r ay d ey z"),
    ],
)
def test_dictionary_and_derived_words(word: str, expected: str) -> None:
    assert get_marked_phones(f"[{word}]") == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7:30", "seven thirty"),
        ("7:05", "seven oh five"),
        ("8:00", "eight o'clock"),
        ("¥10", "ten yuan"),
        ("$1.50", "one dollar fifty"),
        ("105", "one hundred and five"),
        ("21st", "twenty first"),
        ("May 1", "may first"),
        ("in 1998", "in nineteen ninety eight"),
        ("1500 books", "one thousand five hundred books"),
        ("Room 302", "room three oh two"),
        ("-5°C", "minus five degrees celsius"),
        ("1.6 m", "one point six meters"),
        ("3/4", "three quarters"),
        ("2 + 2 = 4", "two plus two equals four"),
        ("5 - 2 = 3", "five minus two equals three"),
        ("5 x 2", "five times two"),
        ("5 ℃", "five degrees celsius"),
        ("at 8.30", "at eight thirty"),
        ("at 1.45 metres", "at one point four five metres"),
        ("1 Oct.", "first october"),
        ("1250 km", "one thousand two hundred and fifty kilometers"),
        ("the 301 bus", "the three oh one bus"),
        ("138 2468 1357", "one three eight two four six eight one three five seven"),
        ("$1.05", "one dollar oh five"),
        ("Part III", "part three"),
        ("Module II", "module two"),
        ("Queen Elizabeth II", "queen elizabeth the second"),
    ],
)
def test_numbers(text: str, expected: str) -> None:
    (tokens,) = transcribe_sentences([text], {})

    assert " ".join(word.spelling for token in tokens for word in token.words) == expected


def test_dot_in_an_address_is_spoken() -> None:
    [[token]] = transcribe_sentences(["amy@school.com"], {})

    assert [word.spelling for word in token.words] == ["amy", "at", "school", "dot", "com"]


@pytest.mark.parametrize("override", ["red", "r eh1 d", "R EH D"])
def test_override_replaces_one_occurrence(override: str) -> None:
    (tokens,) = transcribe_sentences([f"Let's read{{{override}}} and read."], {})

    assert [tokens[1].phones, tokens[3].phones] == [("r", "eh1", "d"), ("r", "iy1", "d")]


def test_editor_entry_covers_its_possessive() -> None:
    assert get_marked_phones("[Anansi's] web", {"anansi": "ax0 n aa1 n s iy0"}) == "ah n aa n s iy z"


@pytest.mark.parametrize("phones", ["", "r ee1 d", "r1 eh d"])
def test_invalid_phones_are_rejected(phones: str) -> None:
    with pytest.raises(InvalidPhonesError):
        parse_phones(phones)


def test_unknown_words_are_those_that_no_rule_covers() -> None:
    text = "Anansi's neighbours unzipped Xiaoming's schoolbags hete at 7:30. Anansi read{r xx d}."

    assert find_unknown_words(text, {}) == ["anansi", "hete", "read{r xx d}"]


def test_word_clip_text_has_an_override_only_where_context_matters() -> None:
    (tokens,) = transcribe_sentences(["She read US maps."], {})

    assert [get_word_clip_text(token, {}) for token in tokens] == ["she", "read{r eh1 d}", "US", "maps"]


def test_pinning_carries_the_tense_into_a_single_sentence() -> None:
    assert pin_pronunciations(["A letter came.", "They read it."], {}) == [
        "A letter came.",
        "They read{r eh1 d} it.",
    ]


def test_letter_clip_of_a_is_the_letter_name() -> None:
    assert get_marked_phones(f"[{LETTER_CLIP_TEXTS['a']}]") == "ey"


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.text(alphabet="aAbsezZ0159 .,:-/'’$¥%°#{}ßøé你_", max_size=24) | st.text(max_size=12))
def test_any_text_gives_only_valid_phones(text: str) -> None:
    (tokens,) = transcribe_sentences([text], {})

    for word in (word for token in tokens for word in token.words):
        assert parse_phones(" ".join(word.phones))
