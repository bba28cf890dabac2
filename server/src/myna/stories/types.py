"""Enumerations shared by the story format, the database and the API."""

from enum import StrEnum


class StoryLevel(StrEnum):
    SHORT = "short"
    MEDIUM = "medium"
    LONG = "long"
