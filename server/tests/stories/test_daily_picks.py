from datetime import date, timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from myna.accounts.models import Account
from myna.children.models import ChildProfile
from tests.factories import create_child
from tests.stories.library import StoryLibrary, create_story

FIRST_DATE = date(2027, 3, 1)


def request_pick_id(client: TestClient, child: ChildProfile, day_offset: int = 0) -> str:
    local_date = FIRST_DATE + timedelta(days=day_offset)
    response = client.get("/daily-pick", params={"childId": str(child.id), "date": local_date.isoformat()})
    assert response.status_code == 200
    story_id: str = response.json()["story"]["id"]
    return story_id


@pytest.mark.parametrize(
    ("grade", "expected_ids"),
    [(3, {"short"}), (4, {"short", "medium"}), (5, {"short", "medium"}), (6, {"short", "medium", "long"})],
)
def test_grade_limits_the_level(
    library: StoryLibrary,
    signed_in_client: TestClient,
    session: Session,
    account: Account,
    grade: int,
    expected_ids: set[str],
) -> None:
    library.write_book(*(create_story(level, level) for level in ("short", "medium", "long")))
    library.load()
    child = create_child(session, account, grade)

    assert {request_pick_id(signed_in_client, child, day) for day in range(3)} == expected_ids


def test_pick_is_stable_across_a_content_load(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    library.write_book(create_story("a"))
    library.load()
    request_pick_id(signed_in_client, child)
    library.write_book(*(create_story(f"new-{number}") for number in range(10)), book_id="additions")
    library.load()

    assert request_pick_id(signed_in_client, child) == "a"


def test_no_story_repeats_within_60_days(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    library.write_book(*(create_story(f"tale-{number}") for number in range(61)))
    library.load()

    story_ids = [request_pick_id(signed_in_client, child, day) for day in range(65)]

    assert all(len(set(story_ids[day : day + 61])) == 61 for day in range(5))


def test_story_is_not_repeated_for_dates_requested_out_of_order(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    library.write_book(*(create_story(f"tale-{number}") for number in range(5)))
    library.load()

    assert len({request_pick_id(signed_in_client, child, day) for day in (2, 0, 4, 1, 3)}) == 5


def test_large_library_is_exhausted_before_any_repeat(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    """Picks 30 days apart leave only the last three in the history."""
    library.write_book(*(create_story(f"tale-{number}") for number in range(10)))
    library.load()

    assert len({request_pick_id(signed_in_client, child, 30 * month) for month in range(10)}) == 10


def test_child_who_returns_after_60_days_continues_with_another_story(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    library.write_book(*(create_story(f"tale-{number}") for number in range(5)))
    library.load()

    assert request_pick_id(signed_in_client, child, 0) != request_pick_id(signed_in_client, child, 90)


def test_pick_is_replaced_when_a_lower_grade_makes_it_too_hard(
    library: StoryLibrary, signed_in_client: TestClient, session: Session, account: Account
) -> None:
    library.write_book(create_story("hard", "long"))
    library.load()
    child = create_child(session, account, grade=6)
    request_pick_id(signed_in_client, child)
    library.write_book(create_story("hard", "long"), create_story("easy"))
    library.load()

    signed_in_client.patch(f"/children/{child.id}", json={"grade": 1})

    assert request_pick_id(signed_in_client, child) == "easy"


def test_small_library_repeats_the_least_recent_story(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    library.write_book(create_story("a"), create_story("b"), create_story("c"))
    library.load()

    story_ids = [request_pick_id(signed_in_client, child, day) for day in range(6)]

    assert story_ids[3:] == story_ids[:3]


def test_retired_pick_is_replaced(
    library: StoryLibrary, signed_in_client: TestClient, child: ChildProfile
) -> None:
    library.write_book(create_story("a"))
    library.load()
    request_pick_id(signed_in_client, child)
    library.write_book(create_story("b"))
    library.load()

    assert request_pick_id(signed_in_client, child) == "b"


def test_empty_library_has_no_pick(signed_in_client: TestClient, child: ChildProfile) -> None:
    response = signed_in_client.get("/daily-pick", params={"childId": str(child.id), "date": "2027-03-01"})

    assert (response.status_code, response.json()["code"]) == (404, "story_not_found")


def test_child_of_another_account_is_not_found(other_client: TestClient, child: ChildProfile) -> None:
    response = other_client.get("/daily-pick", params={"childId": str(child.id), "date": "2027-03-01"})

    assert (response.status_code, response.json()["code"]) == (404, "child_not_found")
