from datetime import timedelta

from sqlalchemy import delete

from myna.accounts.models import AccountSession, EmailCode
from myna.database import get_current_time, open_session
from myna.worker import register_periodic_task


@register_periodic_task(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_current_time()
    with open_session() as session:
        session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        session.execute(delete(AccountSession).where(AccountSession.expires_at <= now))
