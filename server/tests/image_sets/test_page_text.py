"""The text steps, on lines laid out in a monospaced grid instead of recognized."""

import re
from collections import defaultdict

import pytest

from myna.image_sets.recognition.cards import RecognizedPage, build_cards
from myna.image_sets.recognition.lines import Line, PageLines

CHARACTER_WIDTH = 20
LINE_HEIGHT = 50


def read_grid(grid: str, confidences: dict[str, float] | None = None) -> RecognizedPage:
    """Two or more spaces separate the fragments of a row. `confidences` is keyed by fragment text."""
    confidences = defaultdict(lambda: 1.0, confidences or {})
    lines = [
        Line(
            text=match[0],
            points=tuple((column * CHARACTER_WIDTH, row * LINE_HEIGHT) for column in match.span()),
            height=LINE_HEIGHT,
            confidence=confidences[match[0]],
            min_confidence=confidences[match[0]],
        )
        for row, text in enumerate(grid.splitlines())
        for match in re.finditer(r"\S+(?: \S+)*", text)
    ]
    return build_cards(PageLines(lines, width=1500, height=2000, rotation=0))


def read_texts(grid: str) -> list[str]:
    return [card.text for card in read_grid(grid).cards]


@pytest.mark.parametrize(
    ("line", "text", "translation"),
    [
        ("ruler /'ru:lə(r)/ n. 尺子 p.12", "ruler", "尺子"),
        ("*orange /'ɒrindʒ橙子;橙色 (23)", "orange", "橙子；橙色"),
        ("pen [pen] 钢笔", "pen", "钢笔"),
        ("eleven /ɪ'levn/+—", "eleven", "十一"),
        ("get up          起床          p. 4", "get up", "起床"),
        ("3. I'm Amy. 我是Amy。", "I'm Amy.", "我是Amy。"),
        ("① How old are you ?(你几岁了?)", "How old are you?", "你几岁了？"),
        ("例：I like apples.", "I like apples.", None),
        ("Is he/she/it here?", "Is he/she/it here?", None),
        ("LoNG ago,there was a king.", "Long ago, there was a king.", None),
        ("I get up at 7:30.", "I get up at 7:30.", None),
        ("Let's play!", "Let's play!", None),
        ("20 May is my birthday.", "20 May is my birthday.", None),
        ("twelve 12", "twelve", None),
        ("z00 动物园", "zoo", "动物园"),
        ("Lost: a black bird.", "Lost: a black bird.", None),
        ("12 twelve", "twelve", None),
        ("went /went/ (go 的过去式) 去", "went", "（go的过去式）去"),
        ("T-shirt /'ti:ʃɜ:t/ T恤衫", "T-shirt", "T恤衫"),
        ("Where is Amy?    Amy在哪里？", "Where is Amy?", "Amy在哪里？"),
        ("Mr. Green格林先生", "Mr. Green", "格林先生"),
        ("be good at .… 擅长……", "be good at ...", "擅长……"),
        ("How about ...? ……怎么样？", "How about ...?", "……怎么样？"),
        ("mum (AmE mom) 妈妈", "mum", "妈妈"),
        ("can't = cannot 不能", "can't", "不能"),
        ("a group of —组", "a group of", "一组"),
        ("—How old are you?    ——你几岁了？", "How old are you?", "你几岁了？"),
        ("read aloud 朗读", "read aloud", "朗读"),
        ("II. The kite is red. (T)", "The kite is red.", None),
    ],
)
def test_line_is_separated_into_text_and_translation(line: str, text: str, translation: str | None) -> None:
    assert [(card.text, card.translation) for card in read_grid(line).cards] == [(text, translation)]


def test_chinese_below_a_sentence_is_its_translation() -> None:
    cards = read_grid("Hello! I like cats.\n你好！我喜欢猫。").cards

    assert [(card.text, card.translation) for card in cards] == [
        ("Hello!", "你好！"),
        ("I like cats.", "我喜欢猫。"),
    ]


@pytest.mark.parametrize("translation", ["猫在书桌下面。", "你能回答问题吗？", "Tom 是我的朋友。"])
def test_translation_below_a_sentence_is_not_taken_for_an_instruction_or_entry(translation: str) -> None:
    [card] = read_grid(f"This is the English.\n{translation}").cards

    assert card.translation == translation.replace(" ", "")


def test_numbered_chinese_heading_is_not_a_translation() -> None:
    assert read_grid("Who is your teacher?\n三、连词成句。").cards[0].translation is None


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("( ) 1. There      a book on the desk.", "There ___ a book on the desk."),
        ("2. She often      (go) to school.", "She often ___ (go) to school."),
        ("3.      is your teacher?", "___ is your teacher?"),
        ("4) I can      , but she can't.", "I can ___, but she can't."),
        ("5. I have two", "I have two"),
        ("6. is, this, my, classroom (.)", "is, this, my, classroom (.)"),
    ],
)
def test_exercise_is_one_uncertain_card(line: str, expected: str) -> None:
    assert [(card.text, card.is_uncertain) for card in read_grid(line).cards] == [(expected, True)]


def test_numbered_word_beside_a_sentence_is_not_an_exercise() -> None:
    assert read_texts("1. apple      It is red.") == ["apple", "It is red."]


def test_spelled_page_number_is_not_a_card() -> None:
    assert read_texts("This is my father.\n\n\n24 twenty-four") == ["This is my father."]


def test_field_label_is_not_a_speaker() -> None:
    assert read_grid("Tip: We say hello.").cards[0].speaker is None


def test_headings_instructions_and_page_numbers_are_not_cards() -> None:
    page = read_grid(
        "Unit 2 My family\nListen and say. 听一听，说一说。\nThis is my father.\n两人一组朗读。\n\n\n14"
    )

    assert page.title == "Unit 2 My family"
    assert [(card.text, card.translation) for card in page.cards] == [("This is my father.", None)]


def test_heading_is_not_joined_to_the_text_below() -> None:
    assert read_texts("My day\nI get up at six every day.") == ["I get up at six every day."]


@pytest.mark.parametrize("separator", [": ", ":    ", "     "], ids=["colon", "aligned", "no colon"])
def test_label_becomes_the_speaker(separator: str) -> None:
    turns = [("Amy", "Look!"), ("Tom", "What is it?"), ("Amy", "A bird."), ("Tom", "Great!")]

    cards = read_grid("\n".join(separator.join(turn) for turn in turns)).cards

    assert [(card.speaker, card.text) for card in cards] == turns


def test_line_end_hyphen_is_kept_only_in_a_compound() -> None:
    assert read_texts("My grand-\nmother has twenty-\nfive sheep.") == [
        "My grandmother has twenty-five sheep."
    ]


def test_wrapped_prose_is_one_paragraph_card() -> None:
    [card] = read_grid("I have a cat. It is black and\nwhite. It likes to sleep on my\nbed all day.").cards

    assert card.kind == "paragraph"


def test_unpunctuated_words_are_separate_word_cards() -> None:
    cards = read_grid("Monday\napple\nice cream\nplay football").cards

    assert [(card.kind, card.text) for card in cards] == [
        ("word", text) for text in ("Monday", "apple", "ice cream", "play football")
    ]


def test_abbreviations_in_a_word_list_are_word_cards() -> None:
    cards = read_grid("ruler 尺子\nTV 电视\nP.E. 体育\nMs. 女士").cards

    assert [(card.kind, card.text) for card in cards] == [
        ("word", text) for text in ("ruler", "TV", "P.E.", "Ms.")
    ]


def test_unpunctuated_chant_gives_a_sentence_card_per_line() -> None:
    lines = ["Open your book", "Clap your hands and stamp your feet", "Show me your pen"]

    assert [(card.kind, card.text) for card in read_grid("\n".join(lines)).cards] == [
        ("sentence", line) for line in lines
    ]


def test_page_of_two_letter_words_is_english() -> None:
    assert read_texts("go\nup\nit") == ["go", "up", "it"]


def test_word_list_is_read_by_column() -> None:
    grid = "cat 猫        red 红\n\ndog 狗        blue 蓝\n\npig 猪        green 绿"

    assert read_texts(grid) == ["cat", "dog", "pig", "red", "blue", "green"]


def test_captions_are_read_by_row() -> None:
    assert read_texts("apple      pear\n\n\n\nlemon      peach") == ["apple", "pear", "lemon", "peach"]


def test_long_text_below_a_grid_does_not_make_it_a_column() -> None:
    grid = "apple         pear\n\n\nlemon         peach\n\n\n" + "I like it.\n" * 5

    assert read_texts(grid)[:4] == ["apple", "pear", "lemon", "peach"]


def test_sentence_continues_in_the_next_column() -> None:
    grid = (
        "Last Sunday we all      Beijing by train and\n"
        "got up early and we     saw the Great Wall.\n"
        "went from here to"
    )

    assert read_texts(grid) == [
        "Last Sunday we all got up early and we went from here to Beijing by train and saw the Great Wall."
    ]


def test_pinyin_line_on_an_english_page_is_dropped() -> None:
    assert read_texts("Good morning, teacher!\nlǎo shī zǎo\nThank you, children.") == [
        "Good morning, teacher!",
        "Thank you, children.",
    ]


def test_page_in_another_language_has_no_cards() -> None:
    assert read_texts("Bonjour, je suis une petite fille.\nNous allons ensemble chez notre voisine.") == []


@pytest.mark.parametrize(
    ("text", "confidence", "is_uncertain"),
    [("I like cats.", 0.99, False), ("I like cats.", 0.8, True), ("I like my brothr.", 0.93, True)],
)
def test_low_confidence_marks_a_card(text: str, confidence: float, is_uncertain: bool) -> None:
    assert read_grid(text, {text: confidence}).cards[0].is_uncertain is is_uncertain


def test_low_confidence_headword_keeps_its_translation_and_is_marked() -> None:
    page = read_grid("pencil    铅笔\nruler     尺子\nbook      书", {"ruler": 0.6})

    assert [(card.text, card.translation, card.is_uncertain) for card in page.cards] == [
        ("pencil", "铅笔", False),
        ("ruler", "尺子", True),
        ("book", "书", False),
    ]
