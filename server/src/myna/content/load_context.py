"""The state that all content kinds share while valid content is written."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

from rich.progress import Progress
from sqlalchemy.orm import Session

from myna.content.emoji import EmojiSet
from myna.content.tables import Row, TableChanges, sync_table
from myna.library.glossary import Definition
from myna.library.models import ContentRecord
from myna.media.images import store_image
from myna.media.storage import MediaStorage


@dataclass
class LoadContext:
    session: Session
    storage: MediaStorage
    emoji: EmojiSet
    progress: Progress
    pronunciations: Mapping[str, str]
    used_pronunciations: Mapping[str, Mapping[str, str]]
    glossary: dict[str, Definition] = field(default_factory=dict)
    changes: list[TableChanges] = field(default_factory=list)
    _emoji_urls: dict[str, str] = field(default_factory=dict)

    def store_emoji(self, name: str) -> str:
        """Copy the emoji into media storage and return the URL of its image."""
        if name not in self._emoji_urls:
            self._emoji_urls[name] = store_image(self.storage, self.emoji.build_svg(name))
        return self._emoji_urls[name]

    def select_pronunciations(self, texts: Sequence[str]) -> dict[str, str]:
        """Return the entries that the registered `texts` depend on, without transcribing them again."""
        return dict(sorted({entry for text in texts for entry in self.used_pronunciations[text].items()}))

    def sync_table(self, model: type[ContentRecord], rows: Sequence[Row]) -> None:
        self.changes.append(sync_table(self.session, model, rows))
