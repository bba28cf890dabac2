from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from myna.database import get_current_time
from myna.progress.models import AppliedOperation
from myna.progress.tasks import OPERATION_RETENTION, delete_expired_operations
from tests.progress.devices import Device, build_card_check, build_story_progress


def test_only_expired_operations_are_deleted(phone: Device, session: Session) -> None:
    phone.sync_records(build_card_check())
    session.execute(update(AppliedOperation).values(applied_at=get_current_time() - OPERATION_RETENTION))
    session.commit()
    phone.sync_records(build_story_progress())

    delete_expired_operations()

    assert session.scalar(select(func.count()).select_from(AppliedOperation)) == 1
