import pytest

from tests.stories.library import StoryLibrary, create_script, create_story

SCRIPT = create_script("base")


def test_valid_stories_of_each_level_have_no_errors(library: StoryLibrary) -> None:
    library.write_book(create_story("a"), create_story("b", "medium"), create_story("c", "long"))

    assert library.list_errors() == []


@pytest.mark.parametrize(
    ("scenes", "expected_message"),
    [
        (f"{SCRIPT}\nThe end.", "Missing Chinese translation: 'The end.'"),
        (f"{SCRIPT}\nThe end. | The end.", "Missing Chinese translation"),
        (f"{SCRIPT}\n完。 | The end.", "Expected 'English | Chinese'"),
        (f"{SCRIPT}\nThe end. | 完。 | 完。", "More than one '|'"),
        (f"Hello. | 你好。\n{SCRIPT}", "Sentence before the first '@ background' line"),
        (f"{SCRIPT}\n@ meadow", "Scene 4 has no sentence"),
        (SCRIPT.replace("@ night", "@ nights"), "Unknown background 'nights'; similar names: night"),
        (SCRIPT.replace("@ night hen", "@ night unicorn"), "Unknown sprite 'unicorn'"),
        (SCRIPT.replace("@ night hen", "@ night hen hen hen hen hen"), "more than 4 sprites"),
        (SCRIPT.replace("@ night hen\n", ""), "The story has 2 scenes; the minimum is 3"),
        (f"{SCRIPT}\nOne two three four five six seven eight nine. | 九。", "9 words; level short allows 8"),
        (create_script("base", "medium"), "The story has 120 words; level short needs 50 to 100"),
    ],
    ids=range(12),
)
def test_script_fault_is_reported_with_file_and_story(
    library: StoryLibrary, scenes: str, expected_message: str
) -> None:
    library.write_book(create_story("a", scenes=scenes))

    [error] = library.list_errors()

    assert error.startswith("stories/animals.yaml: a: ")
    assert expected_message in error


def test_scene_too_long_for_one_recording_is_reported(library: StoryLibrary) -> None:
    scenes = create_script("base", "medium").replace("@ night hen\n", "") + "\n@ night\nThe end. | 完。"
    library.write_book(create_story("a", "medium", scenes=scenes))

    assert library.list_errors() == ["stories/animals.yaml: a: Scene 2 has 80 words; the maximum is 60"]


@pytest.mark.parametrize(
    "source", ["Perry 15", "ATU 510A", "KHM 27; ATU 130", "守株待兔", "Andersen, Thumbelina"]
)
def test_checkable_source_is_accepted(library: StoryLibrary, source: str) -> None:
    library.write_book(create_story("a", source=source))

    assert library.list_errors() == []


@pytest.mark.parametrize("source", ["Traditional", "Perry 900", "KHM 27; folk tale"])
def test_uncheckable_source_is_reported(library: StoryLibrary, source: str) -> None:
    library.write_book(create_story("a", source=source))

    [error] = library.list_errors()

    assert "Source" in error


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"source": "KHM 27; ATU 130"}, {"source": "ATU 130"}),
        ({"title": "The Hare and the Tortoise"}, {"title": "Tortoise and Hare"}),
        ({"translation": "龟兔赛跑"}, {"translation": "龟兔赛跑"}),
    ],
)
def test_same_tale_in_two_books_is_reported(
    library: StoryLibrary, first: dict[str, str], second: dict[str, str]
) -> None:
    library.write_book(create_story("a") | first)
    library.write_book(create_story("b") | second, book_id="birds")

    [error] = library.list_errors()

    assert error.endswith("duplicates stories/animals.yaml: a")


def test_story_with_one_word_substituted_is_a_near_duplicate(library: StoryLibrary) -> None:
    library.write_book(
        create_story("a", scenes=SCRIPT), create_story("b", scenes=SCRIPT.replace("dog", "cow"))
    )

    [error] = library.list_errors()

    assert "b: Near-duplicate of stories/animals.yaml: a" in error


def test_every_story_made_from_one_template_is_reported(library: StoryLibrary) -> None:
    library.write_book(*(create_story(f"copy-{number}", scenes=SCRIPT) for number in range(20)))

    assert len(library.list_errors()) == 19


def test_duplicate_story_id_is_reported(library: StoryLibrary) -> None:
    library.write_book(create_story("a"))
    library.write_book(create_story("b", id="a"), book_id="birds")

    assert library.list_errors() == [
        "stories/birds.yaml: a: Duplicate story id 'a'; also in stories/animals.yaml: a"
    ]


def test_unknown_collection_is_reported(library: StoryLibrary) -> None:
    library.write_book(create_story("a"), collection="legends")

    assert library.list_errors() == [
        "stories/animals.yaml: Unknown collection 'legends'; see collections.yaml"
    ]


def test_malformed_sprite_file_is_reported(library: StoryLibrary) -> None:
    library.write_book(create_story("a"))
    library.write_file("sprites/fox.svg", "<svg>")

    [error] = library.list_errors()

    assert error.startswith("sprites/index.yaml: fox: sprites/fox.svg is not valid SVG")


def test_story_takes_its_reserved_title_by_id(library: StoryLibrary) -> None:
    library.write_file("story-titles/aesop.txt", "# Aesop\n\na | The Fox | Perry 15\nb | The Hen | Perry 58")
    library.write_book(create_story("a", title="The Fox", source="Perry 15"))

    assert library.list_errors() == []


def test_tale_reserved_in_two_lists_is_reported(library: StoryLibrary) -> None:
    library.write_file("story-titles/aesop.txt", "fox | The Fox | Perry 15")
    library.write_file("story-titles/first.txt", "grapes | Sour Grapes | Perry 15")

    assert library.list_errors() == [
        "story-titles/first.txt: grapes: Source 'Perry 15' duplicates story-titles/aesop.txt: fox"
    ]


def test_malformed_title_line_is_reported(library: StoryLibrary) -> None:
    library.write_file("story-titles/aesop.txt", "fox | The Fox")

    assert library.list_errors() == ["story-titles/aesop.txt: line 1: Expected 'id | title | source'"]
