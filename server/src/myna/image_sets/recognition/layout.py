"""Groups a page's entries into blocks, and puts the blocks in reading order with a recursive XY cut."""

from collections.abc import Callable
from dataclasses import dataclass

from myna.image_sets.recognition.entries import Entry
from myna.image_sets.recognition.lines import PageLines, measure_drop, measure_overlap

# In multiples of the line height.
MAX_LINE_PITCH = 1.8
MIN_LINE_PITCH = 0.4
# A speech bubble has fewer lines than a column.
MIN_COLUMN_LINE_COUNT = 5
MIN_WORD_LIST_LENGTH = 3
MIN_SPREAD_ASPECT_RATIO = 1.2
# Only the upper part of a block decides its row, so that staggered bubbles read from top to bottom.
ROW_EXTENT = 0.6


@dataclass(frozen=True)
class Block:
    """Entries directly below one another."""

    entries: list[Entry]

    @property
    def left(self) -> float:
        return min(entry.line.left for entry in self.entries)

    @property
    def right(self) -> float:
        return max(entry.line.right for entry in self.entries)

    @property
    def top(self) -> float:
        return self.entries[0].line.y - self.entries[0].line.height / 2

    @property
    def bottom(self) -> float:
        return self.entries[-1].line.y + self.entries[-1].line.height / 2


def group_blocks(entries: list[Entry]) -> list[Block]:
    """Chain each entry to the one above it, unless that one spans columns or two entries share it."""
    blocks: list[Block] = []
    uppers = {entry: _list_entries_above(entry, entries) for entry in entries}
    for entry in sorted(entries, key=lambda item: item.line.y):
        siblings = [other for other in entries if uppers[other] == uppers[entry] and _is_beside(other, entry)]
        block = next((item for item in blocks if item.entries[-1:] == uppers[entry]), None)
        if block and len(siblings) == 1 and _measure_pitch(block.entries[-1], entry) < MAX_LINE_PITCH:
            block.entries.append(entry)
        else:
            blocks.append(Block([entry]))
    return blocks


def order_blocks(blocks: list[Block], page: PageLines) -> list[Block]:
    if len(blocks) <= 1:
        return blocks
    rows, columns = _split_rows(blocks), _split_columns(blocks)
    if len(columns) > 1 and (len(rows) == 1 or _is_read_by_column(columns, page)):
        groups = columns
    elif len(rows) > 1:
        groups = _merge_column_sections(rows, page)
    else:
        return sorted(blocks, key=lambda block: block.top)
    return [block for group in groups for block in order_blocks(group, page)]


def _list_entries_above(entry: Entry, entries: list[Entry]) -> list[Entry]:
    """Return the entries on the row directly above `entry`."""
    min_drop = MIN_LINE_PITCH * entry.line.height
    overlapping = [other for other in entries if measure_overlap(other.line, entry.line) > 0]
    drops = {
        other: drop for other in overlapping if (drop := measure_drop(other.line, entry.line)) > min_drop
    }
    nearest_drop = min(drops.values(), default=0)
    return [other for other, drop in drops.items() if drop < nearest_drop + min_drop]


def _is_beside(first: Entry, second: Entry) -> bool:
    return abs(_measure_pitch(first, second)) < 1


def _measure_pitch(upper: Entry, lower: Entry) -> float:
    return 2 * measure_drop(upper.line, lower.line) / (upper.line.height + lower.line.height)


def _split_rows(blocks: list[Block]) -> list[list[Block]]:
    return _split_at_gaps(
        blocks, lambda block: (block.top, block.top + ROW_EXTENT * (block.bottom - block.top))
    )


def _split_columns(blocks: list[Block]) -> list[list[Block]]:
    return _split_at_gaps(blocks, lambda block: (block.left, block.right))


def _split_at_gaps(
    blocks: list[Block], get_interval: Callable[[Block], tuple[float, float]]
) -> list[list[Block]]:
    groups: list[list[Block]] = []
    group_end = float("-inf")
    for block in sorted(blocks, key=get_interval):
        start, end = get_interval(block)
        if start > group_end:
            groups.append([])
        groups[-1].append(block)
        group_end = max(group_end, end)
    return groups


def _merge_column_sections(rows: list[list[Block]], page: PageLines) -> list[list[Block]]:
    """Merge each run of rows that is read by column, such as a word list under a full-width heading."""
    sections = []
    start = 0
    while start < len(rows):
        end = start + 1
        for candidate_end in range(len(rows), start + 1, -1):
            columns = _split_columns([block for row in rows[start:candidate_end] for block in row])
            if len(columns) > 1 and _is_read_by_column(columns, page):
                end = candidate_end
                break
        sections.append([block for row in rows[start:end] for block in row])
        start = end
    return sections


def _is_read_by_column(columns: list[list[Block]], page: PageLines) -> bool:
    """Prose columns, word lists and two facing pages are; grids of bubbles and of captions are not."""
    text_column_count = sum(_is_text_column(_select_side_by_side(column, columns)) for column in columns)
    return _is_spread(columns, page) or text_column_count >= len(columns) / 2


def _select_side_by_side(column: list[Block], columns: list[list[Block]]) -> list[Block]:
    """Return the blocks of `column` that are neither above nor below all of the other columns."""
    others = [block for other in columns if other is not column for block in other]
    top, bottom = min(block.top for block in others), max(block.bottom for block in others)
    return [block for block in column if block.top < bottom and block.bottom > top]


def _is_text_column(column: list[Block]) -> bool:
    entries = [entry for block in column for entry in block.entries]
    headword_count = sum(
        bool(entry.english and (entry.chinese or entry.has_transcription)) for entry in entries
    )
    is_word_list = headword_count >= max(MIN_WORD_LIST_LENGTH, len(entries) / 2)
    return is_word_list or any(len(block.entries) >= MIN_COLUMN_LINE_COUNT for block in column)


def _is_spread(columns: list[list[Block]], page: PageLines) -> bool:
    if len(columns) != 2 or page.width < MIN_SPREAD_ASPECT_RATIO * page.height:
        return False
    left_column, right_column = columns
    return (
        max(block.right for block in left_column) < page.width / 2 < min(block.left for block in right_column)
    )
