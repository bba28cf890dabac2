import csv
import io
from datetime import time
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import Workbook
from typer.testing import CliRunner, Result

from myna.cli import app
from myna.content.schemas import CardEntry, TextbookEntry
from myna.content.spreadsheet.matching import match_cards
from myna.content.spreadsheet.parsing import CardDraft
from myna.content.yaml_files import read_yaml_file

SAMPLE = (Path(__file__).parents[4] / "docs/samples/textbook.csv").read_text(encoding="utf-8")
HEADER, *SAMPLE_LINES = SAMPLE.splitlines(keepends=True)
CHINESE_HEADER = (
    "教材编号,出版社,教材,年级,学期,起点,书号,单元,单元标题,单元译名,课文,课文译名,"
    "类型,英文,中文,讲解,图片,角色,篇章,重点句\n"
)


@pytest.fixture
def directory(tmp_path: Path) -> Path:
    (tmp_path / "publishers.yaml").write_text("- {id: myna, name: Myna Press, translation: 八哥}", "utf-8")
    return tmp_path


def run_import(path: Path, *options: str) -> Result:
    arguments = ["content", "import-textbook", str(path), "--directory", str(path.parent), *options]
    return CliRunner().invoke(app, arguments)


def run_csv_import(directory: Path, text: str, *options: str) -> Result:
    (directory / "sheet.csv").write_text(text, encoding="utf-8")
    return run_import(directory / "sheet.csv", *options)


def import_csv(directory: Path, text: str) -> TextbookEntry:
    result = run_csv_import(directory, text)
    assert result.exit_code == 0, result.stderr
    textbook, _ = read_yaml_file(directory, "textbooks/sample-3a.yaml", TextbookEntry)
    assert textbook
    return textbook


def get_ids_by_text(textbook: TextbookEntry) -> dict[str, str]:
    return {card.text: f"{lesson.id}.{card.id}" for lesson in textbook.lessons for card in lesson.cards}


def create_workbook() -> Workbook:
    workbook = Workbook()
    for row in csv.reader(io.StringIO(SAMPLE)):
        workbook.worksheets[0].append(row)
    return workbook


def use_semicolons(text: str) -> str:
    output = io.StringIO()
    csv.writer(output, delimiter=";").writerows(csv.reader(io.StringIO(text)))
    return output.getvalue()


def test_sample_becomes_a_textbook(directory: Path) -> None:
    textbook = import_csv(directory, SAMPLE)

    assert (textbook.isbn, textbook.grade, textbook.start_grade) == ("9799000099015", 3, "g3")
    assert [unit.label for unit in textbook.units] == ["Starter", "Unit 1", "Revision"]
    assert [len(lesson.cards) for lesson in textbook.lessons] == [3, 4, 2, 1]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"三年级上册\n\n{SAMPLE}", id="title above the header"),
        pytest.param(SAMPLE.replace("\n", "\n,,,\n"), id="empty rows"),
        pytest.param(f"\ufeff{use_semicolons(SAMPLE)}", id="semicolons and a byte order mark"),
        pytest.param(SAMPLE.replace(HEADER, CHINESE_HEADER), id="Chinese headers"),
        pytest.param(
            SAMPLE.replace("myna,", "八哥,").replace("3,up,3", "三年级,上册,三起"), id="Chinese values"
        ),
        pytest.param(SAMPLE.replace("Unit 1,,In my bag", ",,"), id="merged cells saved as blanks"),
        pytest.param(SAMPLE.replace("Unit 1,My things", "Unit 1: My things,"), id="title in the unit cell"),
        pytest.param(SAMPLE.replace("9799000099015", "979-9-000-09901-5"), id="hyphenated ISBN"),
        pytest.param(SAMPLE.replace(",word,", ",,").replace(",sentence,", ",,"), id="no kinds"),
        pytest.param(SAMPLE.replace("\n,,", "\n,MYNA,", 1), id="publisher repeated in capitals"),
    ],
)
def test_equivalent_csv_gives_the_same_textbook(directory: Path, text: str) -> None:
    assert (
        run_csv_import(directory, text, "--dry-run").stdout
        == run_csv_import(directory, SAMPLE, "--dry-run").stdout
    )


def test_abbreviation_without_a_kind_is_a_word(directory: Path) -> None:
    textbook = import_csv(directory, SAMPLE.replace(",word,morning,", ",,P.E.,"))

    assert textbook.lessons[0].cards[0].kind == "word"


def test_combining_accent_is_composed(directory: Path) -> None:
    textbook = import_csv(directory, SAMPLE.replace(",morning,", ",cafe\u0301,"))

    assert textbook.lessons[0].cards[0].text == "café"


def test_workbook_with_merged_cells_and_a_numeric_isbn(directory: Path) -> None:
    workbook = create_workbook()
    workbook.worksheets[0]["G2"] = 9799000099015.0
    workbook.worksheets[0].merge_cells("H5:H10")
    workbook.worksheets[0].merge_cells("S3:S4")
    workbook.save(directory / "sheet.xlsx")

    result = run_import(directory / "sheet.xlsx", "--dry-run")

    assert result.stdout == run_csv_import(directory, SAMPLE, "--dry-run").stdout


@pytest.mark.parametrize(
    ("old", "new", "expected"),
    [
        ("9799000099015", "9.799E+12", "Row 2, ISBN '9.799E+12': the spreadsheet rounded the ISBN"),
        ("9799000099015", "9799000099016", "valid check digit"),
        (",English,", ",Englsh,", "lacks the columns English"),
        (",word,cat,", ",noun,cat,", "Row 9, Kind 'noun'"),
        ("cat,猫", "猫,cat", "Row 9, English '猫': expected English text"),
        (",myna,", ",Other Press,", "Publisher 'Other Press' is not in"),
        ("Look back,回顾,Let's review", ",,", "Row 11: the card has no Lesson"),
        ("sample-3a", "../sample", "Textbook ID"),
    ],
)
def test_error_names_its_cause(directory: Path, old: str, new: str, expected: str) -> None:
    result = run_csv_import(directory, SAMPLE.replace(old, new))

    assert result.exit_code == 1
    assert expected in result.stderr


def test_text_converted_to_a_time_is_rejected(directory: Path) -> None:
    workbook = create_workbook()
    workbook.worksheets[0]["N2"] = time(7, 30)
    workbook.save(directory / "sheet.xlsx")

    assert "Row 2, English: the spreadsheet turned" in run_import(directory / "sheet.xlsx").stderr


def test_gbk_file_needs_the_encoding_option(directory: Path) -> None:
    (directory / "sheet.csv").write_text(SAMPLE, encoding="gbk")

    assert "--encoding gbk" in run_import(directory / "sheet.csv").stderr
    assert run_import(directory / "sheet.csv", "--encoding", "gbk").exit_code == 0


def test_corrected_card_keeps_its_id(directory: Path) -> None:
    before = get_ids_by_text(import_csv(directory, SAMPLE.replace("word,ruler", "word,rular")))

    assert get_ids_by_text(import_csv(directory, SAMPLE))["ruler"] == before["rular"]


def test_insertion_and_renamed_lesson_keep_all_ids(directory: Path) -> None:
    before = get_ids_by_text(import_csv(directory, "".join([HEADER, *SAMPLE_LINES[:4], *SAMPLE_LINES[5:]])))

    after = get_ids_by_text(import_csv(directory, SAMPLE.replace("In my bag", "School things")))

    assert before.items() < after.items()


def test_replaced_card_gets_a_new_id(directory: Path) -> None:
    before = get_ids_by_text(import_csv(directory, SAMPLE))

    after = get_ids_by_text(import_csv(directory, SAMPLE.replace("word,cat,猫", "word,cats,狗")))

    assert after["cats"] not in before.values()


def test_reimport_keeps_the_edited_cover(directory: Path) -> None:
    import_csv(directory, SAMPLE)
    path = directory / "textbooks/sample-3a.yaml"
    path.write_text(path.read_text("utf-8").replace("color: blue", "color: green"), "utf-8")

    assert import_csv(directory, SAMPLE).cover.color == "green"


def test_reimport_keeps_a_unit_translation_that_the_sheet_lacks(directory: Path) -> None:
    import_csv(directory, SAMPLE)

    assert import_csv(directory, SAMPLE.replace("欢迎", "")).units[0].translation == "欢迎"


def test_reimport_keeps_the_series(directory: Path) -> None:
    import_csv(directory, SAMPLE)
    path = directory / "textbooks/sample-3a.yaml"
    path.write_text(f"series: starter\n{path.read_text('utf-8')}", "utf-8")

    assert import_csv(directory, SAMPLE).series == "starter"


@settings(derandomize=True, deadline=None)
@given(st.permutations(["cat", "cats", "hat", "Hi!", "Hi, Tom!"]))
def test_reordered_cards_match_their_own_entries(texts: list[str]) -> None:
    entries = [CardEntry(id=f"w{index}", kind="word", text=text) for index, text in enumerate(sorted(texts))]
    drafts = [CardDraft(1, "word", text, "", "", "", "", "", False) for text in texts]

    assert [match and match.text for match in match_cards(drafts, entries)] == texts
