"""Recognizes one stored photo. For workers only."""

import textwrap
from uuid import UUID

from PIL import Image

from myna.image_sets import limits
from myna.image_sets.files import get_photo_name
from myna.image_sets.photos import encode_photo
from myna.image_sets.recognition.cards import RecognizedCard, build_cards
from myna.image_sets.recognition.reading import read_lines
from myna.image_sets.schemas import CardInput
from myna.media.storage import get_storage


def read_page(image_set_id: UUID, page_index: int) -> tuple[str | None, list[CardInput]]:
    """Return the page's title and cards, and turn its stored photo upright for the preview."""
    storage, photo_name = get_storage(), get_photo_name(image_set_id, page_index)
    with Image.open(storage.get_path(photo_name)) as photo:
        lines = read_lines(photo)
        if lines.rotation:
            storage.write_file(photo_name, encode_photo(photo.rotate(lines.rotation, expand=True)))
    page = build_cards(lines)
    title = page.title[: limits.MAX_TITLE_LENGTH] if page.title else None
    return title, [item for card in page.cards for item in _fit_card(card, page_index)]


def _fit_card(card: RecognizedCard, page_index: int) -> list[CardInput]:
    """Keep `card` within the limits that an edit must meet, splitting its text if need be."""
    return [
        CardInput(
            text=text,
            translation=card.translation[: limits.MAX_TRANSLATION_LENGTH] if card.translation else None,
            speaker=card.speaker[: limits.MAX_SPEAKER_LENGTH] if card.speaker else None,
            page_index=page_index,
            is_uncertain=card.is_uncertain,
        )
        for text in textwrap.wrap(card.text, limits.MAX_TEXT_LENGTH)
        if any(character.isascii() and character.isalpha() for character in text)
    ]
