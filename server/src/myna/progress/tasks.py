from datetime import timedelta

from sqlalchemy import delete

from myna.database import get_current_time, open_session
from myna.progress.models import AppliedOperation
from myna.worker import register_periodic_task

# An operation replayed after this period is merged again, which cannot count anything twice.
OPERATION_RETENTION = timedelta(days=30)


@register_periodic_task(timedelta(hours=1))
def delete_expired_operations() -> None:
    expiry_time = get_current_time() - OPERATION_RETENTION
    with open_session() as session:
        session.execute(delete(AppliedOperation).where(AppliedOperation.applied_at < expiry_time))
