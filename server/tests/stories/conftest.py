from pathlib import Path

import pytest

from tests.stories.library import StoryLibrary


@pytest.fixture
def library(tmp_path: Path) -> StoryLibrary:
    return StoryLibrary(tmp_path)
