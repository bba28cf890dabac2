"""The one module that touches the media directory. A name is a relative POSIX path inside it."""

import hashlib
import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path

import aiofiles

from myna.hashing import compute_keyed_hash
from myna.settings import get_settings

PUBLIC_PREFIX = "public/"
"""Files under this prefix are served to anyone who knows their URL, at `/media/files/`."""


class MediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory.absolute()

    def derive_name(self, inputs: str) -> str:
        """Return a name that is stable for `inputs` and cannot be computed without the secret key."""
        return compute_keyed_hash("media", inputs)[:32]

    def get_path(self, name: str) -> Path:
        if name.startswith("/") or ".." in name.split("/"):
            raise ValueError(f"Media name {name!r} is outside the media directory")
        return self._directory / name

    def get_url(self, name: str) -> str:
        if not name.startswith(PUBLIC_PREFIX):
            raise ValueError(f"Media name {name!r} is not under {PUBLIC_PREFIX!r}")
        return f"/media/files/{name.removeprefix(PUBLIC_PREFIX)}"

    def has_file(self, name: str) -> bool:
        return self.get_path(name).is_file()

    def read_file(self, name: str) -> bytes:
        return self.get_path(name).read_bytes()

    @contextmanager
    def create_file(self, name: str) -> Iterator[Path]:
        """Yield a temporary path that becomes `name` on success, so no reader sees a partial file."""
        path = self.get_path(name)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f".{uuid.uuid4().hex}{path.suffix}")
        try:
            yield temporary_path
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)

    def write_file(self, name: str, data: bytes) -> None:
        with self.create_file(name) as path:
            path.write_bytes(data)

    async def write_file_async(self, name: str, data: bytes) -> None:
        with self.create_file(name) as path:
            async with aiofiles.open(path, "wb") as file:
                await file.write(data)

    def copy_file(self, source_path: Path, name: str) -> None:
        with self.create_file(name) as path:
            shutil.copyfile(source_path, path)

    def list_directories(self, name: str, modified_before: datetime) -> list[str]:
        """Return the base names of the directories in `name` that last changed before `modified_before`."""
        paths = self.get_path(name).glob("*/")
        return [path.name for path in paths if path.stat().st_mtime < modified_before.timestamp()]

    def delete_directory(self, name: str) -> None:
        if (path := self.get_path(name)).is_dir():
            shutil.rmtree(path)


def hash_file(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def get_storage() -> MediaStorage:
    return MediaStorage(get_settings().media_directory)
