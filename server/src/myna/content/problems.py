"""Errors and warnings found in a content directory."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Location:
    """`file` is relative to the content directory; `entry` is empty for the whole file."""

    file: str
    entry: str = ""

    def __str__(self) -> str:
        return f"{self.file}: {self.entry}" if self.entry else self.file


@dataclass(frozen=True)
class Problem:
    location: Location
    message: str

    def __str__(self) -> str:
        return f"{self.location}: {self.message}"

    def to_json(self) -> dict[str, str]:
        return {"file": self.location.file, "entry": self.location.entry, "message": self.message}
