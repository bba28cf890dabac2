from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.feedback.models import Feedback
from myna.feedback.schemas import FeedbackSubmission


def create_feedback(session: Session, submission: FeedbackSubmission) -> None:
    statement = insert(Feedback).values(**submission.model_dump(), created_at=get_current_time())
    session.execute(statement.on_duplicate_key_update(id=Feedback.id))


def list_feedback(session: Session, limit: int) -> Sequence[Feedback]:
    return session.scalars(select(Feedback).order_by(Feedback.created_at.desc()).limit(limit)).all()
