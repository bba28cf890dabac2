"""Compact notation for the word lists and tables in this package."""


def parse_words(text: str) -> frozenset[str]:
    """Parse `"a an the"`."""
    return frozenset(text.split())


def parse_table(text: str) -> dict[str, str]:
    """Parse `"b=b iy,c=s iy"`."""
    return dict(entry.split("=") for entry in text.split(","))
