import re

_ISBN_PATTERN = re.compile(r"97[89][0-9]{10}")


def is_valid_isbn(isbn: str) -> bool:
    """Return whether `isbn` has 13 digits, the prefix 978 or 979, and a correct EAN-13 check digit."""
    if not _ISBN_PATTERN.fullmatch(isbn):
        return False
    return sum(int(digit) * (3 if index % 2 else 1) for index, digit in enumerate(isbn)) % 10 == 0
