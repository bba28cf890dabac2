import pytest

from myna.library.glossary import find_headword

HEADWORDS = dict.fromkeys(
    [
        "box",
        "go",
        "teacher",
        "glass",
        "glasses",
        "do",
        "i'm",
        "ice cream",
        "corn",
        "sit",
        "site",
        "write",
        "writ",
        "draw",
        "fix",
        "mix",
        "grandma",
        "see",
        "travel",
        "thief",
        "calf",
        "loaf",
    ]
)


@pytest.mark.parametrize(
    ("text", "expected_headword"),
    [
        ("Boxes", "box"),
        ("went", "go"),
        ("teacher's", "teacher"),
        ("glasses", "glasses"),
        ("I’m", "i'm"),
        ("Ice  cream", "ice cream"),
        ("sitting", "sit"),
        ("writing", "write"),
        ("drawing", "draw"),
        ("fixed", "fix"),
        ("mixes", "mix"),
        ("grandmas", "grandma"),
        ("travelling", "travel"),
        ("thieves", "thief"),
        ("calves", "calf"),
        ("loaves", "loaf"),
        ("seed", None),
        ("don't", None),
        ("corner", None),
        ("'s", None),
    ],
)
def test_find_headword(text: str, expected_headword: str | None) -> None:
    assert find_headword(text, HEADWORDS) == expected_headword
