"""Detects that a load has the same inputs as the last one, without reading the content."""

import hashlib
from pathlib import Path

from sqlalchemy import insert
from sqlalchemy.orm import Session

import myna
from myna.library.models import ContentLoad
from myna.media.storage import hash_file

_CONTENT_LOAD_ID = 1


def lock_content_load(session: Session) -> ContentLoad:
    """Wait for any other load to end, and return the record of the last one."""
    session.execute(insert(ContentLoad).prefix_with("IGNORE").values(id=_CONTENT_LOAD_ID, fingerprint=""))
    session.commit()
    return session.get_one(ContentLoad, _CONTENT_LOAD_ID, with_for_update=True)


def compute_fingerprint(directory: Path, emoji_directory: Path, font_file: Path) -> str:
    """Hash every input of a load. The server's code is one, since it derives tokens, covers and keys."""
    paths = [
        *sorted(path for path in directory.rglob("*") if path.is_file()),
        *sorted(Path(myna.__file__).parent.rglob("*.py")),
        emoji_directory / "icons.json",
        font_file,
    ]
    return hashlib.sha256(repr([(str(path), hash_file(path)) for path in paths]).encode()).hexdigest()
