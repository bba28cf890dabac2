from pathlib import Path

from myna.library.card_sets import (
    CardSetSource,
    CardSource,
    build_card_set,
    create_card_set_source,
    render_card_set,
)
from myna.library.glossary import Definition
from myna.library.schemas import CardSet
from myna.media.storage import MediaStorage

GLOSSARY = {"apple": Definition(meaning="苹果", image_url="/apple.png"), "can": Definition(meaning="能")}


def create_card(text: str, **fields: object) -> CardSource:
    return CardSource.model_validate({"id": text, "kind": "sentence", "text": text, **fields})


def create_source(*cards: CardSource) -> CardSetSource:
    return create_card_set_source(cards, GLOSSARY, {})


def build_cards(*cards: CardSource) -> CardSet:
    return build_card_set(create_source(*cards), "pending")


def test_word_card_defaults_to_the_glossary() -> None:
    [card] = build_cards(create_card("apple", kind="word")).cards

    assert (card.translation, card.image_url) == ("苹果", "/apple.png")


def test_inflected_word_has_its_headwords_meaning() -> None:
    [word] = build_cards(create_card("Apples!")).words

    assert (word.text, word.meaning) == ("Apples", "苹果")


def test_word_cards_translation_takes_precedence_over_the_glossary() -> None:
    [word] = build_cards(create_card("can", kind="word", translation="罐子")).words

    assert word.meaning == "罐子"


def test_word_is_listed_once_in_lower_case() -> None:
    card_set = build_cards(create_card("Don’t! I don't."))

    assert [word.text for word in card_set.words] == ["don't", "I"]


def test_silent_token_has_no_word() -> None:
    [sentence] = build_cards(create_card("I ___ apples.")).cards[0].sentences

    assert [token.word_id for token in sentence.tokens] == ["i", None, "apples"]


def test_heteronym_is_two_words() -> None:
    card_set = build_cards(create_card("Let's read."), create_card("I read{red} it."))

    assert [word.text for word in card_set.words].count("read") == 2


def test_override_is_never_sent() -> None:
    card_set = build_cards(create_card("I read{red} it.", id="s1", passage_id="talk"))

    assert "read{" not in card_set.model_dump_json()


def test_translation_is_split_by_sentence() -> None:
    [card] = build_cards(create_card('He says, "Hi!" I run.', translation="他说：“嗨！”我跑。")).cards

    assert [sentence.translation for sentence in card.sentences] == ["他说：“嗨！”", "我跑。"]


def test_translation_with_another_sentence_count_is_not_split() -> None:
    [card] = build_cards(create_card("Hi! I run.", translation="嗨，我跑。")).cards

    assert [sentence.translation for sentence in card.sentences] == [None, None]


def test_passage_joins_its_cards_in_order() -> None:
    [passage] = build_cards(
        create_card("Hi!", translation="嗨！", passage_id="talk"),
        create_card("apple"),
        create_card("Bye.", translation="再见。", passage_id="talk"),
    ).passages

    assert (passage.text, passage.translation) == ("Hi! Bye.", "嗨！再见。")


def test_unused_glossary_entry_does_not_affect_the_version() -> None:
    cards = [create_card("apple")]
    larger_glossary = GLOSSARY | {"pear": Definition(meaning="梨")}

    assert create_card_set_source(cards, larger_glossary, {}) == create_source(*cards)


def test_passage_clip_has_one_timing_per_token(tmp_path: Path) -> None:
    source = create_source(
        create_card("It's 7:30.", passage_id="talk"), create_card("I ___.", passage_id="talk")
    )

    [passage] = render_card_set(source, MediaStorage(tmp_path)).passages

    assert passage.audio is not None
    tokens = [token.text for sentence in passage.sentences for token in sentence.tokens]
    assert [timing.word for timing in passage.audio.male.timings] == tokens


def test_stored_clip_is_not_rendered_again(tmp_path: Path) -> None:
    render_card_set(create_source(create_card("apple")), MediaStorage(tmp_path))
    inodes = {path: path.stat().st_ino for path in tmp_path.rglob("*.m4a")}

    render_card_set(create_source(create_card("apple", id="other")), MediaStorage(tmp_path))

    assert {path: path.stat().st_ino for path in tmp_path.rglob("*.m4a")} == inodes


def test_clips_stay_inside_the_given_directory(tmp_path: Path) -> None:
    storage = MediaStorage(tmp_path)
    render_card_set(create_source(create_card("Hi, apple.")), storage, "public/image-sets/one")

    storage.delete_directory("public/image-sets/one")

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []
