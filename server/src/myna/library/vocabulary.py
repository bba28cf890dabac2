"""Reads the loaded glossary and pronunciations, for text that is not part of the content."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from myna.library.glossary import Definition
from myna.library.models import GlossaryRecord, PronunciationRecord


def get_glossary(session: Session) -> dict[str, Definition]:
    query = select(GlossaryRecord.id, GlossaryRecord.meaning, GlossaryRecord.image_url)
    return {
        headword: Definition(meaning=meaning, image_url=image_url)
        for headword, meaning, image_url in session.execute(query.where(GlossaryRecord.retired_at.is_(None)))
    }


def get_pronunciations(session: Session) -> dict[str, str]:
    query = select(PronunciationRecord.id, PronunciationRecord.phones)
    return dict(session.execute(query.where(PronunciationRecord.retired_at.is_(None))).all())
