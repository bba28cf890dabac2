import pytest

from tests.sample_content import Entry, SampleContent, create_lesson, create_textbook

TEXTBOOK_FILE = "textbooks/oak-3a.yaml"


def get_only_error(content: SampleContent) -> dict[str, str]:
    error: dict[str, str]
    [error] = content.validate()["errors"]
    return error


def test_valid_content_is_counted(sample_content: SampleContent) -> None:
    assert sample_content.validate() == {
        "publisherCount": 1,
        "textbookCount": 1,
        "lessonCount": 1,
        "cardCount": 2,
        "storyCount": 0,
        "errors": [],
        "warnings": [],
    }


def test_errors_are_printed_with_file_and_entry_and_fail_the_command(sample_content: SampleContent) -> None:
    del sample_content.cards[1]["translation"]

    result = sample_content.run_command("validate")

    assert result.exit_code == 1
    assert f"error: {TEXTBOOK_FILE}: hello.s1: Missing translation" in result.stdout


def test_one_run_reports_every_error(sample_content: SampleContent) -> None:
    sample_content.textbook["isbn"] = "123"
    sample_content.cards[0]["image"] = "nothing"
    sample_content.glossary["pear"] = "| pear"

    assert {error["entry"] for error in sample_content.validate()["errors"]} == {"isbn", "hello.w1", "pear"}


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"image": "red-aple"}, "Unknown image 'red-aple'; similar names: red-apple"),
        ({"speaker": "Tom"}, "Speaker 'Tom' is not in"),
        ({"kind": "grammar"}, "Missing explanation"),
        ({"text": "Hi, Zqxvork."}, "No known pronunciation for 'zqxvork'"),
        ({"text": "I read{q9} it."}, "Invalid override in 'read{q9}'"),
        ({"text": "I read{ it."}, "Unmatched brace"),
        ({"text": "你好"}, "has no English word"),
    ],
)
def test_invalid_card_is_reported(
    sample_content: SampleContent, fields: Entry, expected_message: str
) -> None:
    sample_content.cards[1].update(fields)

    error = get_only_error(sample_content)

    assert (error["file"], error["entry"]) == (TEXTBOOK_FILE, "hello.s1")
    assert expected_message in error["message"]


@pytest.mark.parametrize(
    ("fields", "expected_entry"),
    [
        ({"isbn": "9799000003013"}, "isbn"),
        ({"isbn": "6901234567892"}, "isbn"),
        ({"publisher": "elm"}, "publisher"),
        ({"grade": 7}, "grade"),
        ({"titel": "Typo"}, "titel"),
        ({"cover": {"file": "covers/missing.jpg"}}, "cover.file"),
        ({"cover": {"file": "publishers.yaml"}}, "cover.file"),
    ],
)
def test_invalid_textbook_field_is_reported(
    sample_content: SampleContent, fields: Entry, expected_entry: str
) -> None:
    sample_content.textbook.update(fields)

    error = get_only_error(sample_content)

    assert (error["file"], error["entry"]) == (TEXTBOOK_FILE, expected_entry)


def test_schema_error_names_list_items_by_id(sample_content: SampleContent) -> None:
    sample_content.cards[1]["kind"] = "song"

    assert get_only_error(sample_content)["entry"] == "units[0].lessons[hello].cards[s1].kind"


@pytest.mark.parametrize(
    ("data", "expected_entry", "expected_message"),
    [
        ("pear: 梨\nfig: 无花果\npear: 梨子\n", "line 3", "Duplicate key 'pear'"),
        ("pear: 梨\nfig: a: b\n", "line 2", "quote a value that contains ': '"),
        ("pear: 梨".encode("gbk"), "", "not UTF-8"),
        ("pear: \x00", "", "Invalid YAML"),
        ("", "", "empty"),
        ("Pear: 梨", "Pear", "Write the headword as 'pear'"),
    ],
)
def test_malformed_file_is_reported(
    sample_content: SampleContent, data: str | bytes, expected_entry: str, expected_message: str
) -> None:
    sample_content.write_file("glossary/fruit.yaml", data)

    error = get_only_error(sample_content)

    assert (error["file"], error["entry"]) == ("glossary/fruit.yaml", expected_entry)
    assert expected_message in error["message"]


def test_byte_order_mark_and_boolean_words_are_read_as_text(sample_content: SampleContent) -> None:
    sample_content.write_file("glossary/answers.yaml", "\ufeffno: 不\nyes: 是\n")

    assert sample_content.validate()["errors"] == []


def test_yml_extension_is_reported(sample_content: SampleContent) -> None:
    sample_content.write_file("textbooks/oak-3b.yml", "id: oak-3b")

    assert get_only_error(sample_content)["file"] == "textbooks/oak-3b.yml"


def test_duplicate_card_id_is_reported(sample_content: SampleContent) -> None:
    sample_content.cards[1]["id"] = "w1"

    assert "Duplicate card id 'hello.w1'" in get_only_error(sample_content)["message"]


def test_duplicate_lesson_id_names_both_files(sample_content: SampleContent) -> None:
    card = {"id": "w9", "kind": "word", "text": "apple"}
    sample_content.textbooks.append(create_textbook("oak-3b", create_lesson("hello", card)))

    error = get_only_error(sample_content)

    assert error["file"] == "textbooks/oak-3b.yaml"
    assert TEXTBOOK_FILE in error["message"]


def test_headword_in_two_files_is_reported(sample_content: SampleContent) -> None:
    sample_content.write_file("glossary/fruit.yaml", "apple: 苹果")

    assert "Duplicate headword 'apple'" in get_only_error(sample_content)["message"]


def test_pronunciation_entry_makes_a_word_known(sample_content: SampleContent) -> None:
    sample_content.cards[1]["text"] = "Hi, Zqxvork."
    sample_content.pronunciations["zqxvork"] = "z ao1 r k"

    assert sample_content.validate()["errors"] == []


def test_invalid_phones_are_reported(sample_content: SampleContent) -> None:
    sample_content.pronunciations["apple"] = "ae1 pp"

    assert "'pp' is not an ARPAbet phone" in get_only_error(sample_content)["message"]
