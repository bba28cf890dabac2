from myna.content.coverage import measure_coverage
from tests.sample_content import SampleContent, create_textbook


def test_missing_inflections_are_counted_under_their_lemma() -> None:
    coverage = measure_coverage(["Cats see a cat."], {"see": "看见", "a": "一个"})

    assert coverage.missing_words == {"cat": 2}
    assert coverage.percentage == 50


def test_names_and_numbers_are_not_counted() -> None:
    coverage = measure_coverage(["Mia is 9.", "It is Mia's."], {"is": "是", "it": "它"})

    assert (coverage.word_count, coverage.percentage) == (3, 100)


def test_word_that_only_starts_sentences_is_not_a_name() -> None:
    coverage = measure_coverage(['Run! Go, "Jump"!'], {"go": "去"})

    assert set(coverage.missing_words) == {"run", "jump"}


def test_command_counts_only_the_given_files(sample_content: SampleContent) -> None:
    sample_content.textbooks.append(create_textbook("oak-3b"))

    result = sample_content.run_command("coverage", str(sample_content.directory / "textbooks/oak-3a.yaml"))

    assert result.stdout.splitlines() == [
        "     1 two",
        "Names, not counted: none",
        "Coverage: 75.00% of 4 words",
    ]
