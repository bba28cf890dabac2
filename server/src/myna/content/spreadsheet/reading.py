"""Reads an XLSX or CSV file into rows of text, keyed by column."""

import csv
import io
import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from pathlib import Path
from zipfile import BadZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from myna.content.spreadsheet.columns import Column, find_column
from myna.content.spreadsheet.errors import SpreadsheetError

Grid = Sequence[Sequence[object]]

_DELIMITERS = ",;\t"
_MIN_HEADER_COLUMN_COUNT = 3
_REQUIRED_COLUMNS = (
    Column.PUBLISHER,
    Column.TEXTBOOK,
    Column.GRADE,
    Column.TERM,
    Column.START_GRADE,
    Column.ISBN,
    Column.UNIT,
    Column.LESSON,
    Column.ENGLISH,
    Column.CHINESE,
)
_INVISIBLE_CHARACTERS = re.compile("[\0\u00ad\u200b\ufeff]")
_FORMULA_ERRORS = frozenset({"#N/A", "#NAME?", "#REF!", "#VALUE!", "#DIV/0!", "#NUM!", "#NULL!"})
_NO_HEADER_MESSAGE = "No header row found; expected headers such as Unit, Lesson, English or 单元, 课文, 英文"


@dataclass(frozen=True)
class Row:
    number: int
    """The row's number as a spreadsheet program shows it."""
    cells: dict[Column, str]

    def __getitem__(self, column: Column) -> str:
        return self.cells.get(column, "")


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_headers: list[str]


def read_table(path: Path, encoding: str = "utf-8-sig", sheet_name: str | None = None) -> Table:
    """Read the non-empty rows below the header. `encoding` applies to CSV, and `sheet_name` to XLSX."""
    suffix = path.suffix.lower()
    if suffix in (".xlsx", ".xlsm"):
        return _parse_grid(_read_workbook(path, sheet_name))
    if suffix in (".csv", ".tsv", ".txt"):
        return _parse_grid(_read_csv(path, encoding))
    raise SpreadsheetError(f"Unsupported file type {suffix!r}; save the sheet as .xlsx or .csv")


def _read_csv(path: Path, encoding: str) -> Grid:
    try:
        text = path.read_text(encoding=encoding)
    except (UnicodeError, LookupError) as error:
        raise SpreadsheetError(
            f"Cannot decode the file as {encoding}; save it as XLSX or CSV UTF-8, or pass e.g. --encoding gbk"
        ) from error
    lines = text.splitlines()
    for delimiter in _DELIMITERS:
        if any(_is_header(line.split(delimiter)) for line in lines):
            reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
            try:
                return list(reader)
            except csv.Error as error:
                raise SpreadsheetError(f"Line {reader.line_num}: invalid CSV quoting ({error})") from error
    raise SpreadsheetError(_NO_HEADER_MESSAGE)


def _read_workbook(path: Path, sheet_name: str | None) -> Grid:
    try:
        workbook = load_workbook(path, data_only=True)
    except (BadZipFile, KeyError, ValueError, OSError) as error:
        raise SpreadsheetError("The file is not a readable XLSX workbook; save it again as .xlsx") from error
    if sheet_name is not None and sheet_name not in workbook.sheetnames:
        raise SpreadsheetError(f"No sheet is named {sheet_name!r}; found {', '.join(workbook.sheetnames)}")
    grids = {
        sheet.title: _read_sheet(sheet)
        for sheet in workbook.worksheets
        if sheet.title == sheet_name or (sheet_name is None and sheet.sheet_state == "visible")
    }
    names = [name for name, grid in grids.items() if any(map(_is_header, grid))]
    if not names:
        raise SpreadsheetError(_NO_HEADER_MESSAGE)
    if len(names) > 1:
        raise SpreadsheetError(f"Several sheets hold cards ({', '.join(names)}); choose one with --sheet")
    return grids[names[0]]


def _read_sheet(sheet: Worksheet) -> Grid:
    grid = [list(row) for row in sheet.iter_rows(min_row=1, min_col=1, values_only=True)]
    # A merged range keeps its value in the top left cell. It applies to the rows below, not to other columns.
    for merged in sheet.merged_cells.ranges:
        for row in grid[merged.min_row : merged.max_row]:
            row[merged.min_col - 1] = grid[merged.min_row - 1][merged.min_col - 1]
    return grid


def _is_header(values: Sequence[object]) -> bool:
    columns = {find_column(value) for value in values if isinstance(value, str)} - {None}
    return len(columns) >= _MIN_HEADER_COLUMN_COUNT


def _parse_grid(grid: Grid) -> Table:
    header_index = next((index for index, values in enumerate(grid) if _is_header(values)), None)
    if header_index is None:
        raise SpreadsheetError(_NO_HEADER_MESSAGE)
    headers = [_format_cell(value) for value in grid[header_index]]
    columns = [find_column(header) for header in headers]
    _check_columns(columns, header_index + 1)
    rows = []
    for number, values in enumerate(grid[header_index + 1 :], start=header_index + 2):
        texts = [_format_cell(value) for value in values]
        if any(texts[len(headers) :]):
            raise SpreadsheetError(
                f"Row {number} has more cells than the header; quote text that has a comma"
            )
        if texts == headers:
            continue
        cells = {
            column: _parse_cell(value, number, column)
            for column, value in zip(columns, values, strict=False)
            if column
        }
        if any(cells.values()):
            rows.append(Row(number, cells))
    return Table(
        rows, [header for header, column in zip(headers, columns, strict=True) if header and not column]
    )


def _check_columns(columns: list[Column | None], row_number: int) -> None:
    if missing := [column for column in _REQUIRED_COLUMNS if column not in columns]:
        raise SpreadsheetError(f"Row {row_number}: the header lacks the columns {', '.join(missing)}")
    if repeated := [column for column in Column if columns.count(column) > 1]:
        raise SpreadsheetError(
            f"Row {row_number}: the header has more than one column for {', '.join(repeated)}"
        )


def _parse_cell(value: object, row_number: int, column: Column) -> str:
    if isinstance(value, date | time | timedelta):
        raise SpreadsheetError(
            f"Row {row_number}, {column}: the spreadsheet turned the text into the date or time {value}; "
            "format the cell as text and type it again"
        )
    text = _format_cell(value)
    if text in _FORMULA_ERRORS:
        raise SpreadsheetError(f"Row {row_number}, {column}: the cell holds the formula error {text}")
    return text


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value).lower()
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = unicodedata.normalize("NFC", str(value))
    return " ".join(_INVISIBLE_CHARACTERS.sub("", text).split())
