"""The columns of a textbook spreadsheet, and the headers that name them."""

import re
import unicodedata
from enum import StrEnum


class Column(StrEnum):
    TEXTBOOK_ID = "Textbook ID"
    PUBLISHER = "Publisher"
    TEXTBOOK = "Textbook"
    GRADE = "Grade"
    TERM = "Term"
    START_GRADE = "Start grade"
    ISBN = "ISBN"
    UNIT = "Unit"
    UNIT_TITLE = "Unit title"
    UNIT_TRANSLATION = "Unit translation"
    LESSON = "Lesson"
    LESSON_TRANSLATION = "Lesson translation"
    LESSON_IMAGE = "Lesson image"
    KIND = "Kind"
    ENGLISH = "English"
    CHINESE = "Chinese"
    EXPLANATION = "Explanation"
    IMAGE = "Image"
    SPEAKER = "Speaker"
    PASSAGE = "Passage"
    KEY_SENTENCE = "Key sentence"


_ALIASES = {
    Column.TEXTBOOK_ID: ("book id", "教材编号", "教材id"),
    Column.PUBLISHER: ("出版社",),
    Column.TEXTBOOK: ("book", "textbook title", "教材", "教材名称", "书名"),
    Column.GRADE: ("年级",),
    Column.TERM: ("semester", "学期", "册", "册次"),
    Column.START_GRADE: ("起点", "起始年级"),
    Column.ISBN: ("isbn13", "书号"),
    Column.UNIT: ("module", "单元", "模块"),
    Column.UNIT_TITLE: ("单元标题", "单元名称"),
    Column.UNIT_TRANSLATION: ("单元译名", "单元中文"),
    Column.LESSON: ("lesson title", "课", "课文", "课时", "课文标题"),
    Column.LESSON_TRANSLATION: ("课文译名", "课文中文"),
    Column.LESSON_IMAGE: ("课文图片",),
    Column.KIND: ("type", "类型"),
    Column.ENGLISH: ("text", "英文", "英语", "原文"),
    Column.CHINESE: ("translation", "中文", "翻译", "译文", "释义"),
    Column.EXPLANATION: ("讲解", "语法讲解"),
    Column.IMAGE: ("picture", "图片"),
    Column.SPEAKER: ("角色", "说话人"),
    Column.PASSAGE: ("dialogue", "篇章", "对话"),
    Column.KEY_SENTENCE: ("key", "重点句", "重点"),
}


def normalize_label(text: str) -> str:
    """Reduce a header or a choice to its letters and digits, in lower case and half width."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).lower())


_COLUMNS_BY_LABEL = {
    normalize_label(label): column for column, aliases in _ALIASES.items() for label in (column, *aliases)
}


def find_column(header: str) -> Column | None:
    """Return the column that `header` names in English, in Chinese or in both: "Unit 单元"."""
    label = normalize_label(header)
    if label in _COLUMNS_BY_LABEL:
        return _COLUMNS_BY_LABEL[label]
    english = _COLUMNS_BY_LABEL.get(re.sub(r"[^a-z0-9]", "", label))
    chinese = _COLUMNS_BY_LABEL.get(re.sub(r"[a-z0-9]", "", label))
    return english if english == chinese else None
