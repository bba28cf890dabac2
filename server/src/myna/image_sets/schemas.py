import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, TypeAdapter

from myna.image_sets import limits
from myna.image_sets.types import ImageCardKind, ImageSetError, ImageSetStatus, PageStatus
from myna.library.schemas import CardSet
from myna.media.types import RenderStatus
from myna.schemas import ApiModel


def normalize_card_text(text: str) -> str:
    if not re.search("[A-Za-z]", text):
        raise ValueError("text must contain an English word")
    # Braces are the editors' syntax for pronunciation overrides.
    return " ".join(text.replace("{", "(").replace("}", ")").split())


CardText = Annotated[
    str,
    StringConstraints(min_length=1, max_length=limits.MAX_TEXT_LENGTH),
    AfterValidator(normalize_card_text),
]
Translation = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=limits.MAX_TRANSLATION_LENGTH)
]
SpeakerName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=limits.MAX_SPEAKER_LENGTH)
]


class CardInput(ApiModel):
    text: CardText
    translation: Translation | None = Field(description="Printed beside the text, or typed.")
    speaker: SpeakerName | None
    page_index: int = Field(ge=0, lt=limits.MAX_PHOTO_COUNT)
    is_uncertain: bool = Field(description="Recognized with low confidence, and not checked since.")


class ReplaceCardsRequest(ApiModel):
    cards: list[CardInput] = Field(min_length=1, max_length=limits.MAX_CARD_COUNT)


class Gloss(ApiModel):
    text: str
    meaning: str | None


class ImageSetCard(CardInput):
    kind: ImageCardKind
    image_url: str | None
    glosses: list[Gloss] = Field(
        description="The glossary's meaning of each token; one item for a word card."
    )


class ImageSetPage(ApiModel):
    status: PageStatus = Field(description="A blank page has no English text.")
    photo_url: str = Field(description="Signed; it expires after one to two hours.")


class LibraryMatch(ApiModel):
    lesson_id: str
    lesson_title: str
    textbook_title: str


class ImageSet(ApiModel):
    id: UUID
    status: ImageSetStatus
    error: ImageSetError | None
    photo_count: int
    created_at: datetime
    title: str | None = Field(description="The first heading on the pages.")
    pages: list[ImageSetPage]
    cards: list[ImageSetCard]
    library_match: LibraryMatch | None
    media_status: RenderStatus | None = Field(description="Null until the status is ready.")
    card_set: CardSet | None = Field(description="The cards with their audio, once `mediaStatus` is ready.")


class CreatedImageSet(ApiModel):
    id: UUID
    secret: str = Field(description="Send it in the X-Image-Set-Secret header.")


CARD_INPUTS = TypeAdapter(list[CardInput])
IMAGE_SET_CARDS = TypeAdapter(list[ImageSetCard])
